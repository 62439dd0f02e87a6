import type { Role } from '@shoal/core/rules/access';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, initials } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/layout';
import { type Badges, listDestinations } from './destinations';
import { Mark } from './Mark';
import { TopLinks } from './TopLinks';

export interface TopBarProps {
  role: Role;
  name: string;
  badges: Badges;
  onSignOut: () => unknown;
}

const roleNames: Record<Role, string> = {
  talent: 'Talent',
  recruiter: 'Recruiter',
  admin: 'Company admin',
};

export function TopBar({ role, name, badges, onSignOut }: TopBarProps): ReactElement {
  const { hasBottomTabs } = useLayout();
  const { top } = useSafeAreaInsets();
  const menuDestinations = hasBottomTabs
    ? listDestinations(role, 'link', 'menu')
    : listDestinations(role, 'menu');
  return (
    <View role="banner" className="border-b border-line" style={{ paddingTop: top }}>
      <View className="h-14 flex-row items-center gap-1 pl-4 pr-2 md:h-16 md:pl-6 md:pr-4">
        <Tap
          href="/"
          aria-label="Shoal"
          className="mr-2 min-h-11 flex-row items-center gap-2.5 rounded-xl lg:mr-6"
        >
          <Mark />
          <Text variant="figure" maxFontSizeMultiplier={1.2}>
            Shoal
          </Text>
        </Tap>
        <View className="flex-1">{!hasBottomTabs && <TopLinks role={role} badges={badges} />}</View>
        <IconButton label="Inbox" icon={Bell} href="/inbox" badge={badges.notices} />
        <Menu
          label={`Account menu, ${initials(name)}`}
          className="px-1.5"
          items={[...menuDestinations, { label: 'Sign out', icon: LogOut, onPress: onSignOut }]}
          header={
            <>
              <Text variant="strong" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="small">{roleNames[role]}</Text>
            </>
          }
        >
          <Avatar name={name} size={32} tone="accent" />
          <Icon icon={ChevronDown} size={14} />
        </Menu>
      </View>
    </View>
  );
}
