import { ANSWERS } from '@shoal/core/rules/events';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { instant, owner, primaryId } from '../platform/db/columns';
import { pools } from '../pools/schema';

export const rsvpAnswer = pgEnum('rsvp_answer', ANSWERS);

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    pool_id: owner(() => pools.id),
    title: text().notNull(),
    description: text().notNull().default(''),
    starts_at: instant().notNull(),
    ends_at: instant().notNull(),
    time_zone: text().notNull(),
    /** The days that it takes up in its own zone, stored so that an index can find a month. */
    starts_on: date().notNull(),
    ends_on: date().notNull(),
    venue: text().notNull(),
    city: text().notNull(),
    city_key: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radius_km: smallint().notNull(),
    revision: integer().notNull().default(0),
    cancelled_at: instant(),
  },
  (table) => [
    index().on(table.pool_id, table.ends_on, table.starts_on),
    index().on(table.pool_id, table.starts_at, table.id),
    index().on(table.company_id),
    check('ends_after_start', sql`ends_at > starts_at`),
    check('radius_in_range', sql`radius_km between 1 and 200`),
  ],
);

export const rsvps = pgTable(
  'rsvps',
  {
    event_id: owner(() => events.id),
    user_id: owner(() => users.id),
    answer: rsvpAnswer().notNull(),
    answered_at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.event_id] }),
    index().on(table.event_id, table.answer, table.answered_at, table.user_id),
  ],
);
