import type { DatedRate, Overtime } from '@shoal/core/rules/pay';
import { sql } from 'drizzle-orm';
import { check, date, index, jsonb, numeric, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { jobs } from '../jobs/schema';
import { instant, instantOfInsert, primaryId, reference } from '../platform/db/columns';

export const assignments = pgTable(
  'assignments',
  {
    id: primaryId(),
    company_id: reference(() => companies.id),
    job_id: reference(() => jobs.id),
    talent_id: reference(() => users.id),
    approver_id: reference(() => users.id),
    start_date: date().notNull(),
    end_date: date().notNull(),
    /** With no scale of its own, the column keeps the currency's decimals as they were written. */
    hourly_rate: numeric().notNull(),
    rates: jsonb().$type<DatedRate[]>().notNull().default([]),
    overtime: jsonb().$type<Overtime>(),
    currency: text().notNull(),
    time_zone: text().notNull(),
    /** Set when the talent deletes their account or the company closes. Blocks entry writes and date changes. */
    frozen_at: instant(),
    created_at: instantOfInsert(),
  },
  (table) => [
    unique().on(table.talent_id, table.job_id),
    index().on(table.company_id, table.end_date, table.id),
    index().on(table.job_id, table.end_date, table.id),
    index().on(table.approver_id, table.end_date, table.id),
    index().on(table.start_date),
    index().on(table.time_zone, table.end_date),
    check('dates_in_order', sql`start_date <= end_date`),
  ],
);
