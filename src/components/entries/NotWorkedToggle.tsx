import { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useWholeList } from '@/hooks/reads';
import { patchPages, useWrite } from '@/hooks/writes';
import type { Week } from '@/lib/week';

const { listNotWorked, markNotWorked } = missingTimeRoutes;

export function NotWorkedToggle({ week }: { week: Week }): ReactElement | null {
  const weekKey = { assignment_id: week.assignment.id, week_start: week.start };
  const isSameWeek = (other: typeof weekKey): boolean =>
    other.assignment_id === weekKey.assignment_id && other.week_start === weekKey.week_start;
  const isMarked = useWholeList(listNotWorked, {}).some(isSameWeek);
  const saveMark = useWrite(markNotWorked, {
    refresh: [listNotWorked],
    optimistic: (cache, { not_worked }) =>
      patchPages(cache, listNotWorked, {}, (weeks) =>
        not_worked ? [weekKey, ...weeks] : weeks.filter((other) => !isSameWeek(other)),
      ),
  });
  const setNotWorked = (not_worked: boolean): Promise<unknown> =>
    saveMark({ id: week.assignment.id, week_of: week.start, not_worked });

  if (week.hasHours || week.rejectedItems.length > 0 || week.assignment.is_frozen) return null;
  return isMarked ? (
    <Banner
      icon={CalendarOff}
      message="Marked as not worked."
      action={{ label: 'Undo', onPress: () => setNotWorked(false) }}
    />
  ) : (
    <Button
      variant="ghost"
      small
      label="Mark as not worked"
      icon={CalendarOff}
      onPress={() => setNotWorked(true)}
      className="-mb-2 -ml-3 self-start"
    />
  );
}
