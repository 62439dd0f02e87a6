import { MEMBER_STATUSES, type MemberStatus } from '@shoal/core/rules/membership';
import { boolean, index, jsonb, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { instantOfInsert, owner, primaryId } from '../platform/db/columns';

export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);

export const pools = pgTable(
  'pools',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    name: text().notNull(),
    city: text().notNull(),
    city_key: text().notNull(),
    is_open: boolean().notNull(),
    invite_token: text().unique(),
    /** Membership count per status at the last refresh. Read it through `selectHeadcount`. */
    cached_headcounts: jsonb().$type<Partial<Record<MemberStatus, number>>>().notNull().default({}),
    created_at: instantOfInsert(),
  },
  (table) => [index().on(table.company_id), index().on(table.city_key)],
);

export const poolMembers = pgTable(
  'pool_members',
  {
    pool_id: owner(() => pools.id),
    user_id: owner(() => users.id),
    status: memberStatus().notNull(),
    /** Staff removed this person and have not let them back in. */
    was_removed: boolean().notNull().default(false),
    joined_at: instantOfInsert(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.pool_id] }),
    index().on(table.pool_id, table.status, table.joined_at, table.user_id),
    index().on(table.pool_id, table.status, table.user_id),
  ],
);

export type PoolRow = typeof pools.$inferSelect;
export type Membership = typeof poolMembers.$inferSelect;
