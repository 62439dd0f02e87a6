import { weekDays } from '@shoal/core/rules/dates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { type ApprovalWeek, hasWarning, sumEntryHours } from '@/lib/approval-weeks';
import { cn } from '@/lib/cn';
import { formatCount, formatWeekday } from '@/lib/format';

export function DayTotals({ week }: { week: ApprovalWeek }): ReactElement {
  return (
    <View role="list" aria-label="Hours by day" className="flex-row gap-1 lg:w-[340px]">
      {weekDays(week.from, week.week_starts_on).map((date) => {
        const entries = week.entries.filter((entry) => entry.kind === 'time' && entry.work_date === date);
        const isLongDay = entries.some(hasWarning);
        return (
          <View
            key={date}
            accessible
            role="listitem"
            className={cn(
              'flex-1 items-center rounded-lg py-1',
              entries.length > 0 && 'bg-white/5',
              isLongDay && 'bg-warn/15',
            )}
          >
            <Text variant="caption" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} numberOfLines={1}>
              {formatWeekday(date)}
            </Text>
            {entries.length === 0 ? (
              <Text variant="small" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
                –
              </Text>
            ) : (
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
                tone={isLongDay ? 'warn' : 'ink'}
              >
                {formatCount(Number(sumEntryHours(entries)))}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
