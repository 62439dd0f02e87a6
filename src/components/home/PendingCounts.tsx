import { type Home, MAX_PENDING_COUNT } from '@shoal/core/contract/home';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hand from 'lucide-react-native/icons/hand';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';

/** Three columns unless the text is large, so that the job list starts inside a phone's viewport. */
export function PendingCounts({ home }: { home: Home }): ReactElement {
  const hasLargeText = useHasLargeText();
  const { applicants, approvals, requests, requests_pool_id } = home;
  const figures = [
    {
      label: 'New applicants',
      count: applicants,
      icon: Hand,
      tone: 'info',
      href: applicants > 0 ? '/jobs?status=open&applicants=true' : '/jobs',
    },
    {
      label: 'Entries to approve',
      count: approvals,
      icon: ClipboardCheck,
      tone: 'accent',
      href: '/approvals',
    },
    {
      label: 'Requests to join',
      count: requests,
      icon: UserPlus,
      tone: 'good',
      href: requests_pool_id ? `/pools/${requests_pool_id}?tab=requested` : '/pools',
    },
  ] as const;
  return (
    <Section title="Waiting for you">
      <View className={cn('gap-2 md:gap-4', !hasLargeText && 'flex-row')}>
        {figures.map(({ label, count, icon, tone, href }) => (
          <Card
            key={label}
            href={href}
            className={cn(
              'p-3 md:flex-row md:items-center md:gap-4 md:p-4',
              hasLargeText ? 'flex-row items-center gap-4' : 'flex-1',
            )}
          >
            <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />
            <View className="shrink md:flex-1">
              <Text variant="figure" tone={count > 0 ? 'ink' : 'muted'}>
                {count < MAX_PENDING_COUNT ? count : `${MAX_PENDING_COUNT - 1}+`}
              </Text>
              <Text variant="small">{label}</Text>
            </View>
            <View className="hidden md:flex">
              <Icon icon={ChevronRight} />
            </View>
          </Card>
        ))}
      </View>
    </Section>
  );
}
