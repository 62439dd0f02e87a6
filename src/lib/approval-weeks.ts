import type { QueuedEntry } from '@shoal/core/contract/approvals';
import { LONG_DAY_HOURS } from '@shoal/core/rules/approvals';
import { weekStart } from '@shoal/core/rules/dates';
import { dateOf } from '@shoal/core/rules/entries';
import { groupBy } from '@shoal/core/rules/groups';
import { sumHours } from '@shoal/core/rules/hours';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { type DateRange, weekOf } from '@shoal/core/rules/periods';
import { formatHours, formatPersonCount } from './format';
import { formatAmounts } from './pay-format';

/** The queued entries of one assignment in one week. */
export interface ApprovalWeek
  extends DateRange, Pick<QueuedEntry, 'assignment_id' | 'talent_name' | 'job_title' | 'week_starts_on'> {
  key: string;
  entries: QueuedEntry[];
}

function getWeekKey(entry: QueuedEntry): string {
  return `${entry.assignment_id}:${weekStart(dateOf(entry), entry.week_starts_on)}`;
}

/** Time entries before expenses, each by date. */
function compareEntries(left: QueuedEntry, right: QueuedEntry): number {
  if (left.kind !== right.kind) return left.kind === 'time' ? -1 : 1;
  return dateOf(left).localeCompare(dateOf(right));
}

/**
 * Groups `entries` in queue order. If `hasNextPage`, the week of the last entry may continue on that page, so it is
 * omitted: approving it would approve only part of the week.
 */
export function groupByWeek(entries: readonly QueuedEntry[], hasNextPage: boolean): ApprovalWeek[] {
  const weeks = [...groupBy(entries, getWeekKey)].map(([key, group]): ApprovalWeek => {
    const { assignment_id, talent_name, job_title, week_starts_on } = group[0];
    return {
      key,
      assignment_id,
      talent_name,
      job_title,
      week_starts_on,
      ...weekOf(dateOf(group[0]), week_starts_on),
      entries: group.sort(compareEntries),
    };
  });
  const lastEntry = entries.at(-1);
  if (!hasNextPage || !lastEntry || weeks.length === 1) return weeks;
  return weeks.filter(({ key }) => key !== getWeekKey(lastEntry));
}

export function sumEntryHours(entries: readonly QueuedEntry[]): string {
  return sumHours(entries.filter((entry) => entry.kind === 'time').map((entry) => entry.hours));
}

/** The warning to show the approver, or null if nothing about `entry` is unusual. */
export function getEntryWarning(entry: QueuedEntry): string | null {
  if (entry.kind === 'expense') return entry.likely_duplicate ? 'Likely duplicate' : null;
  if (Number(entry.day_hours) <= LONG_DAY_HOURS) return null;
  return `Over ${LONG_DAY_HOURS} hours: ${formatHours(entry.day_hours)} that day`;
}

export function hasWarning(entry: QueuedEntry): boolean {
  return getEntryWarning(entry) !== null;
}

/** "40 h and €12.50 in expenses from Ana Lima", or "… from 3 people". */
export function describeEntries(entries: readonly QueuedEntry[]): string {
  const expenses = entries.filter((entry) => entry.kind === 'expense');
  const amounts = [
    expenses.length < entries.length && formatHours(sumEntryHours(entries)),
    expenses.length > 0 && `${formatAmounts(totalsByCurrency(expenses))} in expenses`,
  ];
  const personCount = new Set(entries.map((entry) => entry.talent_id)).size;
  const people = personCount === 1 ? entries[0]?.talent_name : formatPersonCount(personCount);
  return `${amounts.filter(Boolean).join(' and ')} from ${people}`;
}
