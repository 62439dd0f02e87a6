import Big from 'big.js';
import { invalid } from '../errors';
import { sum } from './decimals';
import { HOURS_IN_A_DAY } from './hours';
import { type Money, parseAmount } from './money';

export const ENTRY_STATUSES = ['draft', 'submitted', 'approved', 'rejected'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const EXPENSE_CATEGORIES = ['travel', 'meals', 'lodging', 'equipment', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** What can happen to an entry. `undone` takes an approval back. */
export const ENTRY_ACTIONS = [
  'created',
  'changed',
  'submitted',
  'recalled',
  'approved',
  'rejected',
  'undone',
] as const;
export type EntryAction = (typeof ENTRY_ACTIONS)[number];

export const RECEIPT_THRESHOLD = 25;

export function dateOf(entry: { work_date: string } | { spent_on: string }): string {
  return 'work_date' in entry ? entry.work_date : entry.spent_on;
}

export function isEditable(status: EntryStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

export function checkEntryDate(
  date: string,
  field: 'work_date' | 'spent_on',
  assignment: { start_date: string; end_date: string },
  today: string,
): void {
  if (date > today) throw invalid('This date is in the future.', field);
  if (date < assignment.start_date) throw invalid('This date is before the assignment starts.', field);
  if (date > assignment.end_date) throw invalid('This date is after the assignment ends.', field);
}

/** `others` are the day's other entries on the same assignment. */
export function checkDayTotal(
  hours: string,
  others: readonly { hours: string; status: EntryStatus }[],
): void {
  const counted = others.filter(({ status }) => status !== 'rejected');
  const total = sum([hours, ...counted.map((entry) => entry.hours)]);
  if (total.gt(HOURS_IN_A_DAY)) {
    throw invalid(`That takes the day over 24 hours, to ${total.toString()}.`, 'hours');
  }
}

export function needsReceipt(expense: Money, assignmentCurrency: string): boolean {
  return expense.currency !== assignmentCurrency || new Big(expense.amount).gt(RECEIPT_THRESHOLD);
}

export function checkReceipt(expense: Money, hasReceipt: boolean, assignmentCurrency: string): void {
  if (hasReceipt || !needsReceipt(expense, assignmentCurrency)) return;
  const when =
    expense.currency === assignmentCurrency
      ? `above ${RECEIPT_THRESHOLD} ${assignmentCurrency}`
      : `for an expense that is not in ${assignmentCurrency}`;
  throw invalid(`A receipt is required ${when}.`, 'receipt_url');
}

export function checkAmount<T extends { amount: string | number; currency: string }>(expense: T): T & Money {
  return { ...expense, amount: parseAmount(expense.amount, expense.currency, 'amount') };
}
