import { z } from 'zod';
import { checkAmount, ENTRY_STATUSES, EXPENSE_CATEGORIES } from '../rules/entries';
import { byId, byRule, date, decimal, id, optionalText, page, paging, typedNumber } from './fields';
import { fileUrl } from './files';
import { currency, hours } from './money';
import type { Routes } from './route';

const entry = z.object({
  id,
  assignment_id: id,
  client_id: id,
  entered_by: id,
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

const newEntry = z.object({ assignment_id: id, client_id: id, note: optionalText(500).optional() });

const entryFilter = z.object({
  assignment_id: id.optional(),
  from: date.optional(),
  to: date.optional(),
  ...paging,
});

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
    input: newEntry.extend({ work_date: date, hours }),
    output: timeEntry,
  },
  addExpense: {
    method: 'POST',
    path: '/expenses',
    summary: 'Log an expense; a repeated client_id gives the stored entry',
    access: 'any-role',
    input: newEntry
      .extend({
        spent_on: date,
        amount: typedNumber,
        currency,
        category: z.enum(EXPENSE_CATEGORIES),
        receipt_url: fileUrl.nullish(),
      })
      .transform(byRule(checkAmount)),
    output: expense,
  },
  submitWeek: {
    method: 'POST',
    path: '/assignments/:id/submit',
    summary: "Send a week's drafts for approval",
    access: 'talent',
    input: byId.extend({ week_of: date }),
    output: z.object({ time_entries: z.array(timeEntry), expenses: z.array(expense) }),
  },
} satisfies Routes;
