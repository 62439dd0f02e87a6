import type { Assignment } from '@shoal/core/contract/assignments';
import { weekDays, weekStart } from '@shoal/core/rules/dates';
import { dateOf, type EntryStatus } from '@shoal/core/rules/entries';
import { type Money, totalsByCurrency } from '@shoal/core/rules/money';
import { type Pay, payOf, type Work } from '@shoal/core/rules/pay';
import { copyPreviousWeek, getDayTotal, getWeekStatus, isLoggableDate } from '@shoal/core/rules/timesheets';
import type { EntryItem } from './queue/overlay';
import type { LocalEntry, LocalTimeEntry } from './queue/record';

export interface Day {
  date: string;
  hours: string | null;
  items: EntryItem[];
  /** True if `date` is inside the assignment and not in the future, and the assignment is not frozen. */
  isLoggable: boolean;
}

/** The view model of one week of one assignment. */
export interface Week {
  assignment: Assignment;
  start: string;
  days: Day[];
  status?: EntryStatus;
  hasHours: boolean;
  pay: Pay;
  expenseTotals: Money[];
  drafts: LocalEntry[];
  recallableEntries: LocalEntry[];
  /** The rejected entries that the talent can still edit. */
  rejectedItems: EntryItem[];
  /** The entries that "Same as last week" would add. */
  copyableHours: Work[];
}

export function getTimeEntries(items: readonly EntryItem[], assignmentId: string): LocalTimeEntry[] {
  return items.flatMap(({ entry, isCounted }) =>
    isCounted && entry.assignment_id === assignmentId && 'hours' in entry ? [entry] : [],
  );
}

/** Builds the week that contains `date`. Rejected entries are listed, but excluded from the totals. */
export function buildWeek(
  assignment: Assignment,
  allItems: readonly EntryItem[],
  date: string,
  today: string,
): Week {
  const dates = weekDays(date, assignment.week_starts_on);
  const loggableDates = dates.filter(
    (day) => !assignment.is_frozen && isLoggableDate(day, assignment, today),
  );
  const items = allItems.filter(
    ({ entry }) => entry.assignment_id === assignment.id && dates.includes(dateOf(entry)),
  );
  const countedItems = items.filter(({ entry, isCounted }) => isCounted && entry.status !== 'rejected');
  const timeEntries = getTimeEntries(countedItems, assignment.id);
  const actionableEntries = items
    .filter(({ record }) => !assignment.is_frozen && !record?.error)
    .map(({ entry }) => entry);
  return {
    assignment,
    start: weekStart(date, assignment.week_starts_on),
    days: dates.map((day) => ({
      date: day,
      hours: getDayTotal(day, timeEntries),
      items: items.filter(({ entry }) => dateOf(entry) === day),
      isLoggable: loggableDates.includes(day),
    })),
    status: getWeekStatus(items.map(({ entry }) => entry)),
    hasHours: timeEntries.length > 0,
    pay: payOf(assignment, timeEntries),
    expenseTotals: totalsByCurrency(countedItems.flatMap(({ entry }) => ('amount' in entry ? [entry] : []))),
    drafts: actionableEntries.filter(({ status }) => status === 'draft'),
    recallableEntries: actionableEntries.filter(
      (entry) => entry.status === 'submitted' && entry.entered_by === assignment.talent_id,
    ),
    rejectedItems: items.filter(({ entry }) => !assignment.is_frozen && entry.status === 'rejected'),
    copyableHours: copyPreviousWeek(loggableDates, getTimeEntries(allItems, assignment.id)),
  };
}

/** Finds an entry outside `week` that stays unpaid until the talent acts: a past week's draft, or a rejected entry. */
export function findUnresolvedEntry(
  week: Week,
  items: readonly EntryItem[],
  today: string,
): LocalEntry | undefined {
  const { assignment, days } = week;
  if (assignment.is_frozen) return undefined;
  const currentWeekStart = weekStart(today, assignment.week_starts_on);
  const otherEntries = items
    .filter(({ entry, isCounted }) => isCounted && entry.assignment_id === assignment.id)
    .map(({ entry }) => entry)
    .filter((entry) => !days.some(({ date }) => date === dateOf(entry)))
    .reverse();
  return (
    otherEntries.find((entry) => entry.status === 'draft' && dateOf(entry) < currentWeekStart) ??
    otherEntries.find(({ status }) => status === 'rejected')
  );
}
