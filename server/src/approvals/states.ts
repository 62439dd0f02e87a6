import { type SQL, sql } from 'drizzle-orm';
import type { EntryTable } from '../entries/access';

// The statuses are written out, not bound: a prepared statement can use a partial index only then.

export const isWaiting = (table: EntryTable): SQL => sql`${table.status} = 'submitted'`;

export const isApproved = (table: EntryTable): SQL => sql`${table.status} = 'approved'`;

export const isClaimed = (table: EntryTable): SQL => sql`${table.status} in ('submitted', 'approved')`;

export const isUnpaid = (table: EntryTable): SQL =>
  sql`(${isApproved(table)} and ${table.pay_run_id} is null)`;
