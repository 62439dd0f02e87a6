import { z } from 'zod';
import {
  checkAmount,
  EDITABLE_FIELDS,
  ENTRY_ACTIONS,
  ENTRY_STATUSES,
  EXPENSE_CATEGORIES,
} from '../rules/entries';
import {
  byId,
  byRule,
  date,
  decimal,
  id,
  ids,
  instant,
  nothing,
  optionalText,
  page,
  paging,
  storedId,
  typedNumber,
} from './fields';
import { fileUrl } from './files';
import { currency, hours } from './money';
import type { Routes } from './route';

const entry = z.object({
  id: storedId,
  assignment_id: storedId,
  client_id: storedId,
  entered_by: storedId,
  entered_by_name: z
    .string()
    .nullable()
    .describe('The member of staff who entered it, or null if the talent did'),
  note: z.string(),
  status: z.enum(ENTRY_STATUSES),
  reject_reason: z.string().nullable(),
});

export const timeEntry = entry.extend({ work_date: z.string(), hours: decimal });
export type TimeEntry = z.output<typeof timeEntry>;

export const expense = entry.extend({
  spent_on: z.string(),
  amount: decimal,
  currency: z.string(),
  category: z.enum(EXPENSE_CATEGORIES),
  receipt_url: z.string().nullable(),
});
export type Expense = z.output<typeof expense>;

export type Entry = TimeEntry | Expense;

export const LONGEST_NOTE = 500;

const note = optionalText(LONGEST_NOTE)
  .nullable()
  .transform((typed) => typed ?? '')
  .optional();

/** What a person fills in. */
export const typedTime = z.object({ work_date: date, hours, note });
export const typedExpense = z.object({
  spent_on: date,
  amount: typedNumber,
  currency,
  category: z.enum(EXPENSE_CATEGORIES),
  receipt_url: fileUrl.nullish(),
  note,
});

const origin = { assignment_id: id, client_id: id };
const perhapsDeleted = {
  deleted: z
    .literal(true)
    .optional()
    .describe('Set when the entry of a repeated client_id has since been deleted'),
};

const entryFilter = z.object({
  assignment_id: id.optional(),
  from: date.optional(),
  to: date.optional(),
  ...paging,
});

export const oneWeek = byId.extend({ week_of: date.describe('Any date in the week') });
const movedEntries = z.object({ time_entries: z.array(timeEntry), expenses: z.array(expense) });

const historyStep = z.object({
  action: z.enum(ENTRY_ACTIONS),
  actor_name: z.string(),
  at: instant,
  detail: z.string().nullable().describe('The reason for a rejection or an undo'),
  changes: z.array(
    z.object({ field: z.enum(EDITABLE_FIELDS), from: z.string().nullable(), to: z.string().nullable() }),
  ),
});
export type HistoryStep = z.output<typeof historyStep>;

export const entryRoutes = {
  listTime: {
    method: 'GET',
    path: '/time-entries',
    summary: 'List hours, the latest day first; staff see no drafts',
    access: 'any-role',
    input: entryFilter,
    output: page(timeEntry),
  },
  listExpenses: {
    method: 'GET',
    path: '/expenses',
    summary: 'List expenses, the latest day first; staff see no drafts',
    access: 'any-role',
    input: entryFilter,
    output: page(expense),
  },
  addTime: {
    method: 'POST',
    path: '/time-entries',
    summary: 'Log hours; a repeated client_id gives the stored entry',
    access: 'any-role',
    input: typedTime.extend({
      ...origin,
      only_if_day_empty: z
        .boolean()
        .optional()
        .describe('If the day already has hours, adds none: gives its one equal entry, or else answers 409'),
    }),
    output: timeEntry.extend(perhapsDeleted),
  },
  addExpense: {
    method: 'POST',
    path: '/expenses',
    summary: 'Log an expense; a repeated client_id gives the stored entry',
    access: 'any-role',
    input: typedExpense.extend(origin).transform(byRule(checkAmount)),
    output: expense.extend(perhapsDeleted),
  },
  changeTime: {
    method: 'PATCH',
    path: '/time-entries/:id',
    summary: 'Change draft or rejected hours; staff correct the undecided hours that they entered',
    access: 'any-role',
    input: typedTime.partial().extend({ id }),
    output: timeEntry,
  },
  changeExpense: {
    method: 'PATCH',
    path: '/expenses/:id',
    summary: 'Change a draft or rejected expense; staff correct an undecided one that they entered',
    access: 'any-role',
    input: typedExpense.partial().extend({ id }),
    output: expense,
  },
  deleteTime: {
    method: 'DELETE',
    path: '/time-entries/:id',
    summary: 'Delete hours that you may change',
    access: 'any-role',
    input: byId,
    output: nothing,
  },
  deleteExpense: {
    method: 'DELETE',
    path: '/expenses/:id',
    summary: 'Delete an expense that you may change',
    access: 'any-role',
    input: byId,
    output: nothing,
  },
  timeHistory: {
    method: 'GET',
    path: '/time-entries/:id/history',
    summary: 'List who did what to these hours, the latest step first',
    access: 'any-role',
    input: byId.extend(paging),
    output: page(historyStep),
  },
  expenseHistory: {
    method: 'GET',
    path: '/expenses/:id/history',
    summary: 'List who did what to this expense, the latest step first',
    access: 'any-role',
    input: byId.extend(paging),
    output: page(historyStep),
  },
  submitWeek: {
    method: 'POST',
    path: '/assignments/:id/submit',
    summary: "Send a week's drafts for approval",
    access: 'talent',
    input: oneWeek.extend({
      client_ids: ids()
        .optional()
        .describe('Only these drafts, so that a late retry takes no newer ones along'),
    }),
    output: movedEntries,
  },
  recallWeek: {
    method: 'POST',
    path: '/assignments/:id/recall',
    summary: "Take a week's undecided entries back as drafts",
    access: 'talent',
    input: oneWeek,
    output: movedEntries,
  },
} satisfies Routes;
