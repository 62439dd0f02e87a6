import type { Role } from '@shoal/core/rules/access';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge, withUnread } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useKeyboardOpen } from '@/hooks/ui/keyboard';
import { type Badges, listDestinations, isCurrent } from './destinations';

export function BottomTabs({ role, badges }: { role: Role; badges: Badges }): ReactElement | null {
  const pathname = usePathname();
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardOpen();
  if (typing) return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      className="flex-row border-t border-line bg-page"
      style={{ paddingBottom: bottom }}
    >
      {listDestinations(role, 'tab').map((tab) => {
        const current = isCurrent(tab, pathname);
        const tone = current ? 'accent' : 'muted';
        const unread = tab.badge && badges[tab.badge];
        return (
          <Tap
            key={tab.href}
            href={tab.href}
            aria-label={withUnread(tab.label, unread)}
            aria-current={current ? 'page' : undefined}
            className="min-h-[58px] flex-1 items-center justify-center gap-1 pt-1"
          >
            {current && <View className="absolute top-0 h-[3px] w-8 rounded-b-full bg-accent-text" />}
            <Icon icon={tab.icon} size={22} tone={tone} />
            <Text
              variant="caption"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="font-heading"
            >
              {tab.label}
            </Text>
            <Badge count={unread} className="absolute left-1/2 top-1 ml-1" />
          </Tap>
        );
      })}
    </View>
  );
}
