import type { JobDetail } from '@shoal/core/contract/jobs';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { cn } from '@/lib/cn';
import { formatCount, formatDateRange } from '@/lib/format';
import { describePlace } from './labels';

function OverviewItem({
  icon,
  label,
  value,
}: {
  icon: LucideIcon;
  label: string;
  value: string;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View className={cn('gap-0.5 pr-2', hasLargeText ? 'w-full md:w-1/2' : 'w-1/2 md:w-1/4')}>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} size={14} tone="accent" />
        <Text variant="overline">{label}</Text>
      </View>
      <Text variant="label" tone="ink" numberOfLines={4}>
        {value}
      </Text>
    </View>
  );
}

export function JobOverview({ job }: { job: JobDetail }): ReactElement {
  const poolNames = job.pools.map(({ name }) => name);
  return (
    <Card className="flex-row flex-wrap gap-x-0 gap-y-4 pr-2">
      <OverviewItem icon={MapPin} label="Where" value={describePlace(job)} />
      <OverviewItem icon={Calendar} label="When" value={formatDateRange(job.start_date, job.end_date)} />
      <OverviewItem
        icon={UserPlus}
        label="Openings"
        value={`${formatCount(job.openings - job.filled)} of ${formatCount(job.openings)} left`}
      />
      <OverviewItem
        icon={Users}
        label={poolNames.length === 1 ? 'Pool' : 'Pools'}
        value={poolNames.join(', ') || 'None'}
      />
    </Card>
  );
}
