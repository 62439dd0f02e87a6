import { date, index, numeric, pgTable, uuid } from 'drizzle-orm/pg-core';
import { entryStatus } from '../entries/schema';

/**
 * The rows of one company, date and status add up to the hours of those `time_entries`. It has only submitted and approved ones.
 * Triggers only append rows, so that concurrent approvals never wait for each other.
 */
export const dailyHours = pgTable(
  'daily_hours',
  {
    company_id: uuid().notNull(),
    work_date: date().notNull(),
    status: entryStatus().notNull(),
    hours: numeric().notNull(),
  },
  (table) => [index().on(table.company_id, table.work_date)],
);
