import Big from 'big.js';
import { forbidden, invalid } from '../errors';
import type { Role } from './access';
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

interface Authored {
  status: EntryStatus;
  entered_by: string;
}

interface Editor {
  id: string;
  role: Role | null;
}

/** What staff enter is never a draft, so they may correct it until it is approved. */
export function mayEdit(entry: Authored, editor: Editor): boolean {
  if (editor.role === 'talent') return isEditable(entry.status);
  return entry.entered_by === editor.id && entry.status !== 'approved';
}

export function checkMayEdit(entry: Authored, editor: Editor): void {
  if (mayEdit(entry, editor)) return;
  if (editor.role !== 'talent' && entry.entered_by !== editor.id) {
    throw forbidden('You can change only the entries that you entered.');
  }
  throw invalid(
    entry.status === 'approved'
      ? 'This entry is approved, so it cannot be changed.'
      : 'This entry is waiting for approval. Recall its week to change it.',
  );
}

/** The status of an entry that has just been made or changed. */
export function statusAfterSaving(role: Role): EntryStatus {
  return role === 'talent' ? 'draft' : 'submitted';
}

export const EDITABLE_FIELDS = [
  'work_date',
  'hours',
  'spent_on',
  'amount',
  'currency',
  'category',
  'receipt_url',
  'note',
] as const;
export type EntryField = (typeof EDITABLE_FIELDS)[number];

type FieldValues = Partial<Record<EntryField, string | null>>;

export interface FieldChange {
  field: EntryField;
  from: string | null;
  to: string | null;
}

export function changesBetween(before: FieldValues, after: FieldValues): FieldChange[] {
  return EDITABLE_FIELDS.map((field) => ({
    field,
    from: before[field] ?? null,
    to: after[field] ?? null,
  })).filter(({ from, to }) => from !== to);
}

function checkEntryDate(
  date: string,
  field: 'work_date' | 'spent_on',
  assignment: { start_date: string; end_date: string },
  today: string,
): void {
  if (date > today) throw invalid('This date is in the future.', field);
  if (date < assignment.start_date) throw invalid('This date is before the assignment starts.', field);
  if (date > assignment.end_date) throw invalid('This date is after the assignment ends.', field);
}

/** `others` are the day's other entries on the same assignment. The error states the total only if `canSeeDrafts`. */
export function checkDayTotal(
  hours: string,
  others: readonly { hours: string; status: EntryStatus }[],
  canSeeDrafts = true,
): void {
  const countedEntries = others.filter(({ status }) => status !== 'rejected');
  const total = sum([hours, ...countedEntries.map((entry) => entry.hours)]);
  if (total.gt(HOURS_IN_A_DAY)) {
    const totalText = canSeeDrafts ? `, to ${total.toString()}` : '';
    throw invalid(`That takes the day over 24 hours${totalText}.`, 'hours');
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

interface Circumstances {
  assignment: { start_date: string; end_date: string; currency: string };
  /** In the zone of the device. */
  today: string;
  /** The day's other hours on the same assignment. */
  sameDay: readonly { hours: string; status: EntryStatus }[];
  hasReceipt: boolean;
  /** False for staff. Defaults to true. */
  canSeeDrafts?: boolean;
}

/** Every rule that an entry must meet besides those of its single fields. */
export function checkEntry(
  entry: { work_date: string; hours: string } | ({ spent_on: string } & Money),
  { assignment, today, sameDay, hasReceipt, canSeeDrafts }: Circumstances,
): void {
  if ('hours' in entry) {
    checkEntryDate(entry.work_date, 'work_date', assignment, today);
    checkDayTotal(entry.hours, sameDay, canSeeDrafts);
  } else {
    checkEntryDate(entry.spent_on, 'spent_on', assignment, today);
    checkReceipt(entry, hasReceipt, assignment.currency);
  }
}
