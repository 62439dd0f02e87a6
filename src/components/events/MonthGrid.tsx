import { eventRoutes } from '@shoal/core/contract/events';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import type { CalendarFilters } from '@/hooks/events';
import { useRead } from '@/hooks/reads';
import {
  getMonthStart,
  getNextMonth,
  getPreviousMonth,
  getMonth,
  buildMonthWeeks,
} from '@/lib/events/months';
import { formatDate, formatWeekday } from '@/lib/format';
import { getFirstWeekday } from '@/lib/locale';
import { today } from '@/lib/today';
import { DayCell } from './DayCell';

const showMonth = (month: string): void => router.setParams({ month, day: undefined });

export function MonthGrid({ month, day: selectedDay, everywhere }: CalendarFilters): ReactElement {
  const { data } = useRead(eventRoutes.days, { month_of: getMonthStart(month), everywhere: !!everywhere });
  const eventCountByDay = new Map(data?.days.map(({ date, events }) => [date, events]));
  const weeks = buildMonthWeeks(month, getFirstWeekday());
  const currentDate = today();
  return (
    // Below 360 px the card spans the screen, so that each day is 44 px wide.
    <Card className="-mx-4 gap-0 px-1 py-2 min-[360px]:mx-0 min-[360px]:px-2">
      <View className="flex-row items-center pl-2">
        <Text variant="subheading" level={2} aria-live="polite" className="flex-1">
          {formatDate(getMonthStart(month), 'month')}
        </Text>
        {month !== getMonth(currentDate) && (
          <Button variant="ghost" small label="Today" onPress={() => showMonth(getMonth(currentDate))} />
        )}
        <IconButton
          label="Previous month"
          icon={ChevronLeft}
          onPress={() => showMonth(getPreviousMonth(month))}
        />
        <IconButton label="Next month" icon={ChevronRight} onPress={() => showMonth(getNextMonth(month))} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {formatWeekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((day) => (
            <View key={day} className="flex-1">
              {getMonth(day) === month && (
                <DayCell
                  day={day}
                  eventCount={eventCountByDay.get(day) ?? 0}
                  isToday={day === currentDate}
                  isSelected={day === selectedDay}
                  onPress={() => router.setParams({ month, day: day === selectedDay ? undefined : day })}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
