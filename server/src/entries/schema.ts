import { ENTRY_STATUSES, EXPENSE_CATEGORIES } from '@shoal/core/rules/entries';
import { sql } from 'drizzle-orm';
import { check, date, index, numeric, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { assignments } from '../assignments/schema';
import { files } from '../files/schema';
import { instant, instantOfInsert, primaryId, reference } from '../platform/db/columns';

export const entryStatus = pgEnum('entry_status', ENTRY_STATUSES);
export const expenseCategory = pgEnum('expense_category', EXPENSE_CATEGORIES);

const entryColumns = {
  id: primaryId(),
  assignment_id: reference(() => assignments.id),
  /** The assignment's company, repeated so that approvals and reports read one index. */
  company_id: uuid().notNull(),
  client_id: uuid().notNull(),
  entered_by: reference(() => users.id),
  note: text().notNull().default(''),
  status: entryStatus().notNull().default('draft'),
  reject_reason: text(),
  created_at: instantOfInsert(),
  submitted_at: instant(),
  decided_at: instant(),
  decided_by: uuid(),
};

export const timeEntries = pgTable(
  'time_entries',
  { ...entryColumns, work_date: date().notNull(), hours: numeric({ precision: 4, scale: 2 }).notNull() },
  (table) => [
    unique().on(table.entered_by, table.client_id),
    index().on(table.assignment_id, table.work_date),
    index().on(table.company_id, table.work_date),
    check('hours_in_a_day', sql`hours > 0 and hours <= 24`),
  ],
);

export const expenses = pgTable(
  'expenses',
  {
    ...entryColumns,
    spent_on: date().notNull(),
    /** With no scale of its own, the column keeps the currency's decimals as they were written. */
    amount: numeric().notNull(),
    currency: text().notNull(),
    category: expenseCategory().notNull(),
    receipt_url: text().references(() => files.url),
  },
  (table) => [
    unique().on(table.entered_by, table.client_id),
    index().on(table.assignment_id, table.spent_on),
    index().on(table.company_id, table.spent_on),
    index()
      .on(table.receipt_url)
      .where(sql`receipt_url is not null`),
    check('amount_in_range', sql`amount > 0 and amount <= 100000`),
  ],
);
