import { EMPLOYMENT_STATUSES } from '@shoal/core/contract/profiles';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { files } from '../files/schema';
import { owner, primaryId } from '../platform/db/columns';

export const employmentStatus = pgEnum('employment_status', EMPLOYMENT_STATUSES);

export const profiles = pgTable('profiles', {
  user_id: owner(() => users.id).primaryKey(),
  employment_status: employmentStatus().notNull(),
  headline: text().notNull().default(''),
  available_from: date(),
  hours_per_week: smallint().notNull(),
  remote_ok: boolean().notNull(),
  shares_work_record: boolean().notNull().default(false),
  /** The key of the last declined availability offer. */
  declined_offer_key: text(),
});

export const skills = pgTable(
  'skills',
  {
    user_id: owner(() => profiles.user_id),
    name: text().notNull(),
    name_key: text().notNull(),
    level: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.name_key] }),
    index().on(table.name_key, table.level, table.user_id),
    index('skills_by_prefix').on(sql`name_key collate "C"`),
    check('level_in_range', sql`level between 1 and 5`),
  ],
);

export const certifications = pgTable(
  'certifications',
  {
    id: primaryId(),
    user_id: owner(() => profiles.user_id),
    name: text().notNull(),
    name_key: text().notNull(),
    issuer: text().notNull(),
    expires_on: date(),
    file_url: text().references(() => files.url),
  },
  (table) => [
    index().on(table.user_id),
    index().on(table.name_key),
    index().on(table.expires_on, table.id),
    index()
      .on(table.file_url)
      .where(sql`file_url is not null`),
  ],
);
