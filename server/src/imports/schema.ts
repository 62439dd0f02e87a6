import { DATE_ORDERS, IMPORT_STATUSES, type ImportColumn } from '@shoal/core/contract/imports';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { instant, instantOfInsert, owner, primaryId } from '../platform/db/columns';
import { pools } from '../pools/schema';

export const importStatus = pgEnum('import_status', IMPORT_STATUSES);
export const dateOrder = pgEnum('date_order', DATE_ORDERS);

export const imports = pgTable(
  'imports',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    pool_id: owner(() => pools.id),
    file_name: text().notNull(),
    status: importStatus().notNull().default('preview'),
    columns: json().$type<ImportColumn[]>().notNull(),
    date_order: dateOrder(),
    ambiguous_date: text(),
    /** In the company's time zone. */
    uploaded_on: date().notNull(),
    row_count: integer().notNull(),
    problem_count: integer().notNull().default(0),
    added_count: integer().notNull().default(0),
    existing_count: integer().notNull().default(0),
    /** The job's cursor: rows up to this line are processed. */
    last_line: integer().notNull().default(0),
    created_at: instantOfInsert(),
    /** Null while `status` is "running". */
    expires_at: instant(),
  },
  (table) => [index().on(table.pool_id, table.created_at, table.id), index().on(table.company_id)],
);
export type ImportRecord = typeof imports.$inferSelect;

/** The file's rows. The job deletes each one that it imports, so a finished import retains only its failed rows. */
export const importRows = pgTable(
  'import_rows',
  {
    import_id: owner(() => imports.id),
    line: integer().notNull(),
    cells: json().$type<string[]>().notNull(),
    problem: text(),
  },
  (table) => [primaryKey({ columns: [table.import_id, table.line] })],
);
export type StoredRow = typeof importRows.$inferSelect;

/** A person whom a company imported. `user_id` is a `users` row with a null `email`, never their own account. */
export const invitees = pgTable(
  'invitees',
  {
    user_id: owner(() => users.id).primaryKey(),
    company_id: owner(() => companies.id),
    email: text().notNull(),
    decline_token: uuid().notNull().defaultRandom().unique(),
    is_mail_pending: boolean().notNull().default(true),
  },
  (table) => [
    unique().on(table.email, table.company_id),
    index()
      .on(table.company_id)
      .where(sql`is_mail_pending`),
  ],
);
export type Invitee = typeof invitees.$inferSelect;

export const declinedInvitations = pgTable(
  'declined_invitations',
  { company_id: owner(() => companies.id), address_hash: text().notNull() },
  (table) => [primaryKey({ columns: [table.company_id, table.address_hash] })],
);

/** The number of invitation mails that a company queued on `day`, a UTC date. */
export const invitationQuotas = pgTable('invitation_quotas', {
  company_id: owner(() => companies.id).primaryKey(),
  day: date().notNull(),
  mail_count: integer().notNull(),
});
