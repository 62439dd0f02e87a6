import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/ui/layout';
import { type ApprovalWeek, hasWarning, sumEntryHours } from '@/lib/approval-weeks';
import { formatDateRange, formatEntryCount, formatHours } from '@/lib/format';
import { DayTotals } from './DayTotals';
import { type QueueActions, WeekDecisionButtons } from './DecisionButtons';
import { QueuedEntryRow } from './QueuedEntryRow';

interface Props {
  week: ApprovalWeek;
  actions: QueueActions;
  defaultExpanded: boolean;
}

/** A collapsed card still lists expenses and entries with a warning, which the day totals do not explain. */
export function ApprovalWeekCard({ week, actions, defaultExpanded }: Props): ReactElement {
  const { isPhone, isWide } = useLayout();
  const [isExpanded, setIsExpanded] = useState(defaultExpanded);
  const dateRange = formatDateRange(week.from, week.to);
  const visibleEntries = week.entries.filter(
    (entry) => isExpanded || entry.kind === 'expense' || hasWarning(entry),
  );
  const toolbar = (
    <View className="flex-row flex-wrap items-center justify-between gap-1">
      <Tap
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-1 rounded-xl px-1 hover:bg-white/5 md:min-h-9 md:px-2 lg:min-w-28"
      >
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
        <Text variant="label">{formatEntryCount(week.entries.length)}</Text>
      </Tap>
      <WeekDecisionButtons entries={week.entries} actions={actions} />
    </View>
  );
  return (
    <Card aria-label={`${week.talent_name}, ${dateRange}`} className="gap-0 p-0">
      <View className="gap-1 p-2 lg:flex-row lg:items-center lg:gap-4 lg:pr-4">
        <Row
          title={week.talent_name}
          subtitle={[dateRange, week.job_title].join(isPhone ? '\n' : ' · ')}
          leading={<Avatar name={week.talent_name} size={36} />}
          trailing={<Text variant="subheading">{formatHours(sumEntryHours(week.entries))}</Text>}
          href={`/assignments/${week.assignment_id}`}
          className="lg:flex-1"
        />
        <DayTotals week={week} />
        {isWide && toolbar}
      </View>
      {visibleEntries.map((entry) => (
        <QueuedEntryRow key={entry.id} entry={entry} actions={actions} />
      ))}
      {!isWide && <View className="border-t border-line p-2">{toolbar}</View>}
    </Card>
  );
}
