import { invalid } from '../errors';
import { addDays, checkPeriod, dateIn, spellDate } from './dates';
import { parseAmount } from './money';

export const ASSIGNMENT_STATUSES = ['scheduled', 'active', 'ended'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

interface AssignmentDates {
  start_date: string;
  end_date: string;
  time_zone: string;
}

/** Never stored, so it is right whether or not the daily job has run. */
export function assignmentStatus(assignment: AssignmentDates, now: Date): AssignmentStatus {
  const today = dateIn(assignment.time_zone, now);
  if (today < assignment.start_date) return 'scheduled';
  return today <= assignment.end_date ? 'active' : 'ended';
}

interface Terms {
  start_date: string;
  end_date: string;
  hourly_rate: string | number;
  currency: string;
}

export function checkTerms<T extends Terms>(terms: T): T & { hourly_rate: string } {
  return {
    ...checkPeriod(terms),
    hourly_rate: parseAmount(terms.hourly_rate, terms.currency, 'hourly_rate'),
  };
}

/** The first and the last date on which an assignment has an entry. */
export interface EntrySpan {
  first: string;
  last: string;
}

export function checkDatesHoldEntries(
  assignment: { talent_name: string; start_date: string; end_date: string },
  entries: EntrySpan | undefined,
): void {
  if (!entries) return;
  const entryOn = (date: string): string => `${assignment.talent_name} has an entry on ${spellDate(date)}`;
  if (assignment.start_date > entries.first) {
    throw invalid(`${entryOn(entries.first)}, so the assignment cannot start after it.`, 'start_date');
  }
  if (assignment.end_date < entries.last) {
    throw invalid(`${entryOn(entries.last)}, so the assignment cannot end before it.`, 'end_date');
  }
}

export const END_CHANGES = ['extend', 'end'] as const;
export type EndChange = (typeof END_CHANGES)[number];

/** Extending a group never shortens one of them, and ending a group never lengthens one. */
export function affectedByEndChange<A extends { talent_name: string; start_date: string; end_date: string }>(
  group: readonly A[],
  change: EndChange,
  date: string,
): A[] {
  const affected = group.filter(({ end_date }) => (change === 'extend' ? end_date < date : end_date > date));
  if (affected.length === 0) {
    throw invalid(
      `Choose a date ${change === 'extend' ? 'after' : 'before'} the present last day.`,
      'end_date',
    );
  }
  const later = affected.find(({ start_date }) => start_date > date);
  if (later) {
    throw invalid(`${later.talent_name} does not start until ${spellDate(later.start_date)}.`, 'end_date');
  }
  return affected;
}

/** How many days ahead of a start or an end people are told. */
export const NOTICE_DAYS = 3;

export function inDays(days: number): string {
  if (days === 0) return 'today';
  return days === 1 ? 'in 1 day' : `in ${days} days`;
}

/** Dates for an assignment terminated at `now`: `end_date` is yesterday, or `entries.last` if that is later. */
export function getTerminationDates(
  assignment: AssignmentDates,
  entries: EntrySpan | undefined,
  now: Date,
): Pick<AssignmentDates, 'start_date' | 'end_date'> {
  const yesterday = addDays(dateIn(assignment.time_zone, now), -1);
  const end_date = entries && entries.last > yesterday ? entries.last : yesterday;
  return { start_date: assignment.start_date < end_date ? assignment.start_date : end_date, end_date };
}
