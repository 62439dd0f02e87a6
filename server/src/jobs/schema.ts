import { JOB_STATUSES } from '@shoal/core/rules/stages';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { companies } from '../companies/schema';
import { instantOfInsert, owner, primaryId } from '../platform/db/columns';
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
    created_at: instantOfInsert(),
  },
  (table) => [
    index().on(table.company_id, table.created_at, table.id),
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

export const jobPools = pgTable(
  'job_pools',
  { job_id: owner(() => jobs.id), pool_id: owner(() => pools.id) },
  (table) => [
    primaryKey({ columns: [table.job_id, table.pool_id] }),
    index().on(table.pool_id, table.job_id),
  ],
);
