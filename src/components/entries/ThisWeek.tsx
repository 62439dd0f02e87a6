import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { MAX_TILE_FONT_SCALE, Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useOwnAssignments, useOwnEntries } from '@/hooks/entries/timesheet';
import { cn } from '@/lib/cn';
import { formatCount, formatWeekday } from '@/lib/format';
import { today } from '@/lib/today';
import { type Day, type Week, buildWeek } from '@/lib/week';
import { UnresolvedWeekBanner } from './UnresolvedWeekBanner';
import { WeekTotals } from './WeekTotals';

function DayTile({ day: { date, hours } }: { day: Day }): ReactElement {
  return (
    <View
      className={cn(
        'flex-1 items-center rounded-xl border py-1.5',
        hours ? 'bg-accent/15' : 'bg-field',
        date === today() ? 'border-accent' : 'border-transparent',
      )}
    >
      <Text variant="caption" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE} numberOfLines={1}>
        {formatWeekday(date)}
      </Text>
      <Text
        variant="label"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        tone={hours ? 'ink' : 'muted'}
        numberOfLines={1}
      >
        {hours ? formatCount(Number(hours)) : '–'}
      </Text>
    </View>
  );
}

/** Omits the totals until `isLoaded`, because a false "0 h" would prompt the user to log the week twice. */
function WeekCard({ week, isLoaded }: { week: Week; isLoaded: boolean }): ReactElement {
  const { id, job_title } = week.assignment;
  const actionLabel = week.rejectedItems.length > 0 ? 'Fix this week' : 'Log this week';
  return (
    <Card aria-label={`This week on ${job_title}`} className="gap-3">
      <WrappingRow trailing={<Button small label={actionLabel} href={`/work?assignment=${id}`} />}>
        <Text variant="subheading" numberOfLines={2}>
          {job_title}
        </Text>
      </WrappingRow>
      {isLoaded && (
        <>
          <View className="flex-row gap-1">
            {week.days.map((day) => (
              <DayTile key={day.date} day={day} />
            ))}
          </View>
          <WeekTotals week={week} />
        </>
      )}
    </Card>
  );
}

/** The Home section for talent. Its queries also cache the data that the Work tab needs offline. */
export function ThisWeek(): ReactElement {
  const { data: assignments = [] } = useOwnAssignments();
  const { items, isComplete } = useOwnEntries(today());
  const weeks = assignments.map((assignment) => buildWeek(assignment, items, today(), today()));
  const activeWeeks = weeks.filter(({ days }) => days.some(({ isLoggable }) => isLoggable));
  return (
    <>
      {weeks.map((week) => (
        <UnresolvedWeekBanner key={week.assignment.id} week={week} items={items} />
      ))}
      {activeWeeks.length > 0 && (
        <Section title="This week">
          {activeWeeks.map((week) => (
            <WeekCard key={week.assignment.id} week={week} isLoaded={isComplete} />
          ))}
        </Section>
      )}
    </>
  );
}
