import { MONDAY } from '@shoal/core/rules/dates';
import { sql } from 'drizzle-orm';
import { type AnyPgColumn, index, pgTable, smallint, text, unique } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { files } from '../files/schema';
import { instant, instantOfInsert, owner, primaryId, reference } from '../platform/db/columns';

export const companies = pgTable(
  'companies',
  {
    id: primaryId(),
    name: text().notNull(),
    logo_url: text().references((): AnyPgColumn => files.url),
    time_zone: text().notNull(),
    currency: text().notNull(),
    /** Counts from Sunday, which is 0. */
    week_starts_on: smallint().notNull().default(MONDAY),
    created_by: reference((): AnyPgColumn => users.id),
    created_at: instantOfInsert(),
    closed_at: instant(),
  },
  (table) => [
    index()
      .on(table.logo_url)
      .where(sql`logo_url is not null`),
  ],
);
export type CompanyRow = typeof companies.$inferSelect;

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    email: text().notNull(),
    expires_at: instant().notNull(),
  },
  (table) => [
    unique().on(table.email, table.company_id),
    index().on(table.company_id, table.expires_at, table.id),
  ],
);
