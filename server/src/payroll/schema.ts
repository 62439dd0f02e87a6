import type { RunLine } from '@shoal/core/contract/payroll';
import type { PayBand, PayTerms } from '@shoal/core/rules/pay';
import type { Totals } from '@shoal/core/rules/totals';
import { date, index, integer, jsonb, pgTable, primaryKey, unique } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import { instant, owner, primaryId, reference } from '../platform/db/columns';

export const payRuns = pgTable(
  'pay_runs',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    number: integer().notNull(),
    through: date().notNull(),
    closed_at: instant().notNull(),
    closed_by: reference(() => users.id),
    people: integer().notNull(),
    totals: jsonb().$type<Totals>().notNull(),
  },
  (table) => [unique().on(table.company_id, table.number), index().on(table.closed_by)],
);

/** A line as it was closed. The person is read through the assignment, so that deleting them leaves no name here. */
export type Figures = Omit<RunLine, 'assignment_id' | 'talent_id' | 'talent_name'>;

export const payRunLines = pgTable(
  'pay_run_lines',
  {
    pay_run_id: owner(() => payRuns.id),
    number: integer().notNull(),
    assignment_id: reference(() => assignments.id),
    figures: jsonb().$type<Figures>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pay_run_id, table.number] }), index().on(table.assignment_id)],
);

/** What all runs together have paid for an assignment, and the terms by which the last of them reckoned it. */
export const payBalances = pgTable('pay_balances', {
  assignment_id: owner(() => assignments.id).primaryKey(),
  terms: jsonb().$type<PayTerms>().notNull(),
  bands: jsonb().$type<PayBand[]>().notNull(),
});
