import type { Entry } from '@shoal/core/contract/entries';
import {
  ENTRY_ACTIONS,
  ENTRY_STATUSES,
  EXPENSE_CATEGORIES,
  type FieldChange,
} from '@shoal/core/rules/entries';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  type ExtraConfigColumn,
  index,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { assignments } from '../assignments/schema';
import { files } from '../files/schema';
import { instant, instantOfInsert, owner, primaryId, reference } from '../platform/db/columns';

export const entryStatus = pgEnum('entry_status', ENTRY_STATUSES);
export const entryAction = pgEnum('entry_action', ENTRY_ACTIONS);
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
  /** While `status` is "submitted", triggers keep this equal to the assignment's, so that a queue is one index range. */
  approver_id: uuid(),
  decided_at: instant(),
  decided_by: uuid(),
  /** No foreign key, whose check would double the time that closing a run takes. */
  pay_run_id: uuid(),
};

/** Approvals and pay runs read only what is still open, which stays small however long the history grows. */
function whileOpen(
  name: string,
  table: Record<keyof typeof entryColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    index(`${name}_waiting_index`)
      .on(table.company_id, table.submitted_at, table.assignment_id, table.id)
      .where(sql`status = 'submitted'`),
    index(`${name}_waiting_by_approver_index`)
      .on(table.approver_id, table.company_id, table.submitted_at, table.assignment_id, table.id)
      .where(sql`status = 'submitted'`),
    index(`${name}_unpaid_index`)
      .on(table.company_id, table.decided_at, table.assignment_id, table.id)
      .where(sql`status = 'approved' and pay_run_id is null`),
    check('paid_only_if_approved', sql`pay_run_id is null or status = 'approved'`),
  ];
}

export const timeEntries = pgTable(
  'time_entries',
  { ...entryColumns, work_date: date().notNull(), hours: numeric({ precision: 4, scale: 2 }).notNull() },
  (table) => [
    unique().on(table.entered_by, table.client_id),
    // The columns after `work_date` let reports and pay runs sum hours with index-only scans.
    index('time_entries_by_assignment_index').on(
      table.assignment_id,
      table.work_date,
      table.status,
      table.pay_run_id,
      table.hours,
    ),
    index('time_entries_by_company_index').on(table.company_id, table.work_date, table.status, table.hours),
    ...whileOpen('time_entries', table),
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
    index('expenses_by_assignment_index').on(
      table.assignment_id,
      table.spent_on,
      table.status,
      table.pay_run_id,
    ),
    index().on(table.company_id, table.spent_on),
    index()
      .on(table.receipt_url)
      .where(sql`receipt_url is not null`),
    ...whileOpen('expenses', table),
    check('amount_in_range', sql`amount > 0 and amount <= 100000`),
  ],
);

/** What happened to an entry after it was made. Its making is read from the entry itself, which keeps saving quick. */
export const entryHistory = pgTable(
  'entry_history',
  {
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    time_entry_id: uuid().references(() => timeEntries.id, { onDelete: 'cascade' }),
    expense_id: uuid().references(() => expenses.id, { onDelete: 'cascade' }),
    action: entryAction().notNull(),
    actor_id: uuid().notNull(),
    at: instant().notNull(),
    /** The reason for a rejection or an undo. */
    detail: text(),
    changes: jsonb().$type<FieldChange[]>(),
  },
  (table) => [
    index()
      .on(table.time_entry_id)
      .where(sql`time_entry_id is not null`),
    index()
      .on(table.expense_id)
      .where(sql`expense_id is not null`),
    index()
      .on(table.actor_id)
      .where(sql`detail is not null`),
    check('about_one_entry', sql`num_nonnulls(time_entry_id, expense_id) = 1`),
  ],
);

/** Answers a repeated `client_id` once its entry is deleted, so that a late retry cannot bring the entry back. */
export const deletedEntries = pgTable(
  'deleted_entries',
  {
    entered_by: reference(() => users.id),
    client_id: uuid().notNull(),
    kind: text({ enum: ['time', 'expense'] }).notNull(),
    assignment_id: owner(() => assignments.id),
    entry: jsonb().$type<Entry>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entered_by, table.client_id, table.kind] }),
    index().on(table.assignment_id),
  ],
);

export const weeksNotWorked = pgTable(
  'weeks_not_worked',
  { assignment_id: owner(() => assignments.id), week_start: date().notNull() },
  (table) => [primaryKey({ columns: [table.assignment_id, table.week_start] })],
);
