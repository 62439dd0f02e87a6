import { weekStart } from '@shoal/core/rules/dates';
import { dateOf } from '@shoal/core/rules/entries';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { formatDate } from '@/lib/format';
import type { EntryItem } from '@/lib/queue/overlay';
import { today } from '@/lib/today';
import { findUnresolvedEntry, type Week } from '@/lib/week';

/** Links to a week other than `week` that has unsubmitted or rejected entries. */
export function UnresolvedWeekBanner({
  week,
  items,
}: {
  week: Week;
  items: readonly EntryItem[];
}): ReactElement | null {
  const entry = findUnresolvedEntry(week, items, today());
  if (!entry) return null;
  const start = weekStart(dateOf(entry), week.assignment.week_starts_on);
  const description = entry.status === 'rejected' ? 'a rejected entry' : 'entries to submit';
  return (
    <Banner
      tone="warn"
      message={`The week of ${formatDate(start, 'short')} has ${description}.`}
      action={{ label: 'Open', href: `/work?assignment=${entry.assignment_id}&week=${start}` }}
    />
  );
}
