import type { Assignment } from '@shoal/core/contract/assignments';
import { addDays, daysBetween, weekStart } from '@shoal/core/rules/dates';
import { clampDate } from '@shoal/core/rules/timesheets';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatDateRange } from '@/lib/format';
import { today } from '@/lib/today';

const WEEK_LABELS: Record<number, string> = { [-1]: 'Last week', 0: 'This week', 1: 'Next week' };

function formatWeekOffset(offset: number): string {
  return WEEK_LABELS[offset] ?? (offset < 0 ? `${-offset} weeks ago` : `In ${offset} weeks`);
}

interface Props {
  assignment: Assignment;
  start: string;
  /** A null `date` selects the current week. */
  onChange: (date: string | null) => void;
}

const ARROW_CLASSES = 'border border-line bg-card';

export function WeekPicker({ assignment, start, onChange }: Props): ReactElement {
  const end = addDays(start, 6);
  const offset = daysBetween(weekStart(today(), assignment.week_starts_on), start) / 7;
  const isActiveToday = clampDate(today(), assignment) === today();
  return (
    <WrappingRow
      className="gap-x-2"
      trailing={
        <View className="flex-row items-center gap-2">
          {offset !== 0 && isActiveToday && (
            <Button variant="ghost" small label="Today" onPress={() => onChange(null)} />
          )}
          <IconButton
            label="Previous week"
            icon={ChevronLeft}
            disabled={start <= assignment.start_date}
            onPress={() => onChange(addDays(start, -7))}
            className={ARROW_CLASSES}
          />
          <IconButton
            label="Next week"
            icon={ChevronRight}
            disabled={end >= assignment.end_date}
            onPress={() => onChange(addDays(start, 7))}
            className={ARROW_CLASSES}
          />
        </View>
      }
    >
      <View aria-live="polite">
        <Text variant="heading">{formatWeekOffset(offset)}</Text>
        <Text variant="small">{formatDateRange(start, end)}</Text>
      </View>
    </WrappingRow>
  );
}
