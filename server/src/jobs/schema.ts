import type { RequiredSkill } from '@shoal/core/rules/fit';
import { JOB_STATUSES } from '@shoal/core/rules/stages';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { instant, instantOfInsert, owner, primaryId } from '../platform/db/columns';
import { pools } from '../pools/schema';

export const jobStatus = pgEnum('job_status', JOB_STATUSES);

export const jobs = pgTable(
  'jobs',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    title: text().notNull(),
    description: text().notNull(),
    city: text().notNull(),
    city_key: text().notNull(),
    remote: boolean().notNull(),
    start_date: date().notNull(),
    end_date: date(),
    openings: integer().notNull(),
    filled: integer().notNull().default(0),
    status: jobStatus().notNull().default('draft'),
    /** As they were typed, so that a list reads them with the row. `job_skills` has them for joins. */
    skills: json().$type<RequiredSkill[]>().notNull(),
    /** The match key of all the job's words. */
    search_key: text().notNull(),
    /** Whom talent write to. An admin stands in for a contact who has left. */
    contact_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    revision: integer().notNull().default(0),
    created_at: instantOfInsert(),
    published_at: instant(),
  },
  (table) => [
    index().on(table.company_id, table.created_at, table.id),
    index().on(table.company_id, table.status, table.created_at, table.id),
    index().on(table.contact_id),
    check('filled_within_openings', sql`openings >= 1 and filled between 0 and openings`),
  ],
);

export const jobSkills = pgTable(
  'job_skills',
  {
    job_id: owner(() => jobs.id),
    name: text().notNull(),
    name_key: text().notNull(),
    min_level: smallint().notNull(),
    position: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.job_id, table.name_key] })],
);

/** A trigger adds a row for each write to `jobs`, in commit order. `version` is the data version that the write set. */
export const jobChanges = pgTable(
  'job_changes',
  {
    company_id: uuid().notNull(),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    job_id: uuid().notNull(),
    version: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.company_id, table.seq] })],
);

export const jobPools = pgTable(
  'job_pools',
  { job_id: owner(() => jobs.id), pool_id: owner(() => pools.id) },
  (table) => [
    primaryKey({ columns: [table.job_id, table.pool_id] }),
    index().on(table.pool_id, table.job_id),
  ],
);
