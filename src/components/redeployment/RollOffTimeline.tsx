import type { RollOff } from '@shoal/core/contract/redeployment';
import { inDays } from '@shoal/core/rules/assignments';
import { addDays } from '@shoal/core/rules/dates';
import { ROLL_OFF_DAYS } from '@shoal/core/rules/redeployment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ENDING_SOON_DAYS } from '@/components/assignments/labels';
import { Text } from '@/components/ui/Text';
import { cn } from '@/lib/cn';
import { formatDate } from '@/lib/format';

const DAY_OFFSETS = Array.from({ length: ROLL_OFF_DAYS + 1 }, (_, dayOffset) => dayOffset);

/** One segment for each of the next `ROLL_OFF_DAYS` days, highlighted through `days_left`. */
export function RollOffTimeline({
  end_date,
  days_left,
}: Pick<RollOff, 'end_date' | 'days_left'>): ReactElement {
  const isEndingSoon = days_left <= ENDING_SOON_DAYS;
  return (
    <View className="gap-1.5">
      <Text variant="label" tone={isEndingSoon ? 'warn' : 'soft'}>
        {`Ends ${inDays(days_left)} · ${formatDate(end_date, 'weekday')}`}
      </Text>
      <View aria-hidden className="gap-1">
        <View className="h-3 flex-row gap-0.5">
          {DAY_OFFSETS.map((dayOffset) => (
            <View
              key={dayOffset}
              className={cn(
                'flex-1 rounded-sm bg-raised',
                dayOffset <= days_left && (isEndingSoon ? 'bg-warn' : 'bg-accent'),
              )}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption">Today</Text>
          <Text variant="caption">{formatDate(addDays(end_date, ROLL_OFF_DAYS - days_left), 'short')}</Text>
        </View>
      </View>
    </View>
  );
}
