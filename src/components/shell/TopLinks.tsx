import type { Role } from '@shoal/core/rules/access';
import { usePathname } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge, withUnread } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Menu } from '@/components/ui/Menu';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { type Badges, listDestinations, isCurrent } from './destinations';

/** What the mark, the bell, the avatar and "More" take of the bar. */
const RESERVED_WIDTH = 360;
const LINK_WIDTH = 81;
const MIN_MENU_ITEM_COUNT = 2;

export function TopLinks({ role, badges }: { role: Role; badges: Badges }): ReactElement {
  const pathname = usePathname();
  const { width, fontScale } = useWindowDimensions();
  const links = listDestinations(role, 'tab', 'link');
  const fittingCount = Math.floor(Math.max(0, width - RESERVED_WIDTH) / (LINK_WIDTH * fontScale));
  const visibleCount =
    fittingCount >= links.length ? links.length : Math.min(fittingCount, links.length - MIN_MENU_ITEM_COUNT);
  const more = links.slice(visibleCount);
  const moreUnreadCount = more.reduce((total, { badge }) => total + (badge ? badges[badge] : 0), 0);
  const moreTone = more.some((link) => isCurrent(link, pathname)) ? 'accent' : 'muted';
  return (
    <View role="navigation" aria-label="Main" className="flex-row items-center">
      {links.slice(0, visibleCount).map((link) => {
        const current = isCurrent(link, pathname);
        const unread = link.badge && badges[link.badge];
        return (
          <Tap
            key={link.href}
            href={link.href}
            aria-label={withUnread(link.label, unread)}
            aria-current={current ? 'page' : undefined}
            className="h-11 flex-row items-center gap-1.5 rounded-xl px-3 hover:bg-white/5"
          >
            <Text variant="label" tone={current ? 'ink' : 'muted'} className="font-heading">
              {link.label}
            </Text>
            <Badge count={unread} />
            {current && (
              <View className="absolute -bottom-1.5 left-3 right-3 h-[3px] rounded-t-full bg-accent-text md:-bottom-2.5" />
            )}
          </Tap>
        );
      })}
      {more.length > 0 && (
        <Menu label={withUnread('More', moreUnreadCount)} items={more} className="px-3">
          <Text variant="label" tone={moreTone} className="font-heading">
            More
          </Text>
          <Badge count={moreUnreadCount} />
          <Icon icon={ChevronDown} size={14} tone={moreTone} />
        </Menu>
      )}
    </View>
  );
}
