import { sql } from 'drizzle-orm';
import { check, date, index, pgTable } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { owner, primaryId } from '../platform/db/columns';

export const substitutes = pgTable(
  'substitutes',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    approver_id: owner(() => users.id),
    substitute_id: owner(() => users.id),
    start_date: date().notNull(),
    end_date: date().notNull(),
  },
  (table) => [
    index().on(table.company_id, table.end_date),
    index().on(table.approver_id),
    index().on(table.substitute_id),
    check('substitute_dates_in_order', sql`start_date <= end_date`),
    check('substitute_is_another', sql`approver_id <> substitute_id`),
  ],
);
