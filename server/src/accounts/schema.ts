import { ROLES } from '@shoal/core/rules/access';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies } from '../companies/schema';
import { instant, instantOfInsert, owner, primaryId } from '../platform/db/columns';

export const role = pgEnum('role', ROLES);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** Counts people in the order that they came. It is their place in the search index. */
    seq: integer().generatedAlwaysAsIdentity().unique(),
    /** Null for a person who cannot sign in: one whom a company imported, or who deleted their account. */
    email: text().unique(),
    role: role(),
    company_id: uuid().references((): AnyPgColumn => companies.id),
    display_name: text().notNull().default(''),
    name_key: text().notNull().default(''),
    city: text().notNull().default(''),
    city_key: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    created_at: instantOfInsert(),
    /** The row stays, emptied, because approved entries still point to it. */
    deleted_at: instant(),
  },
  (table) => [
    index()
      .on(table.company_id)
      .where(sql`company_id is not null`),
    index('cities_by_prefix').on(sql`city_key collate "C"`),
    index('users_name_words_index').using(
      'gin',
      sql`array_to_tsvector(array_remove(regexp_split_to_array(name_key, '[ -]'), ''))`,
    ),
    check('only_staff_have_a_company', sql`(company_id is not null) = coalesce(role <> 'talent', false)`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    user_id: owner(() => users.id),
    token_hash: text().notNull().unique(),
    /** Kept with the session, so that a device that signs out gets no more push. */
    push_token: text(),
    user_agent: text().notNull().default(''),
    created_at: instantOfInsert(),
    last_used_at: instantOfInsert(),
  },
  (table) => [index().on(table.user_id)],
);

export const signInCodes = pgTable('sign_in_codes', {
  address_hash: text().primaryKey(),
  /** Null until the job that mails the code has made it. */
  code_hash: text(),
  wrong_tries: integer().notNull().default(0),
  requested_at: instant().notNull(),
});
