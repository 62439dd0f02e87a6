import { stale } from '../errors';
import { addDays } from './dates';
import type { EntryStatus } from './entries';
import { sumHours } from './hours';
import type { Work } from './pay';

interface Period {
  start_date: string;
  end_date: string;
}

export function clampDate(date: string, { start_date, end_date }: Period): string {
  if (date < start_date) return start_date;
  return date > end_date ? end_date : date;
}

export function isInWeek(date: string, weekStart: string): boolean {
  return date >= weekStart && date <= addDays(weekStart, 6);
}

export function isLoggableDate(date: string, assignment: Period, today: string): boolean {
  return date <= today && date >= assignment.start_date && date <= assignment.end_date;
}

/** Returns null if `entries` has none on `date`. */
export function getDayTotal(date: string, entries: readonly Work[]): string | null {
  const dayEntries = entries.filter(({ work_date }) => work_date === date);
  return dayEntries.length > 0 ? sumHours(dayEntries.map(({ hours }) => hours)) : null;
}

/** For each of `dates` that has no entry, returns the total of 7 days earlier, excluding rejected hours. */
export function copyPreviousWeek(
  dates: readonly string[],
  entries: readonly (Work & { status: EntryStatus })[],
): Work[] {
  const unrejectedEntries = entries.filter(({ status }) => status !== 'rejected');
  return dates.flatMap((work_date) => {
    const hours = getDayTotal(addDays(work_date, -7), unrejectedEntries);
    return hours && !getDayTotal(work_date, entries) ? [{ work_date, hours }] : [];
  });
}

/** Returns the entry that `copy` duplicates, or undefined if `dayEntries` is empty. Throws if the day has other hours. */
export function findDuplicateOfCopy<Entry extends { hours: string; note: string; status: EntryStatus }>(
  copy: { hours: string; note?: string },
  dayEntries: readonly Entry[],
): Entry | undefined {
  const [entry] = dayEntries;
  if (!entry) return undefined;
  const hasEqualValues = entry.hours === copy.hours && (!copy.note || entry.note === copy.note);
  if (dayEntries.length === 1 && hasEqualValues && entry.status !== 'rejected') return entry;
  throw stale('This day already has other hours. Discard these, or retry to add them as well.');
}

const STATUS_PRECEDENCE: EntryStatus[] = ['rejected', 'draft', 'submitted', 'approved'];

/** Returns the status of the entry that is furthest from approval, or undefined if `entries` is empty. */
export function getWeekStatus(entries: readonly { status: EntryStatus }[]): EntryStatus | undefined {
  return STATUS_PRECEDENCE.find((status) => entries.some((entry) => entry.status === status));
}
