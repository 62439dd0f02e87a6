import { found, invalid } from '@shoal/core/errors';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import type { Bindable } from '../platform/db/placeholders';
import { isAnyOf } from '../platform/db/sql';
import { pools } from './schema';

/** The ids of the pools that the caller belongs to, as a subquery. Staff share every pool of their company. */
export function poolsOf(caller: Bindable<Talent | Staff>): SQL {
  return caller.role === 'talent'
    ? sql`(select pool_id from pool_members where user_id = ${caller.id} and status = 'member')`
    : sql`(select id from pools where company_id = ${caller.company_id})`;
}

export async function findOwnPool(db: Db, caller: Staff, id: string): Promise<typeof pools.$inferSelect> {
  const [pool] = await db
    .select()
    .from(pools)
    .where(and(eq(pools.id, id), eq(pools.company_id, caller.company_id)));
  return found(pool, 'pool');
}

/** For pools that a form names in `field`. */
export async function checkOwnPools(db: Db, caller: Staff, field: string, ids: string[]): Promise<void> {
  const own = await db.$count(pools, and(isAnyOf(pools.id, ids), eq(pools.company_id, caller.company_id)));
  if (own < ids.length) throw invalid("Choose from your company's pools.", field);
}
