import type { poolRoutes } from '@shoal/core/contract/pools';
import { found } from '@shoal/core/errors';
import { statusAfterJoining } from '@shoal/core/rules/membership';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { lockAccount } from '../accounts/me';
import { acceptPendingInvitation } from '../imports/accepting';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { scheduleHeadcountRefresh } from './headcounts';
import { notifyOfRequest } from './notices';
import { type Membership, poolMembers, type PoolRow, pools } from './schema';

export function matchMembership(poolId: string, userId: string): SQL | undefined {
  return and(eq(poolMembers.pool_id, poolId), eq(poolMembers.user_id, userId));
}

/** Locks the account of `caller`, the pool matching `poolFilter`, and their membership row if it exists. */
async function lockMembership(
  tx: Db,
  caller: Talent,
  poolFilter: SQL,
): Promise<{ pool: PoolRow; membership?: Membership }> {
  await lockAccount(tx, caller);
  const [row] = await tx.select().from(pools).where(poolFilter).for('key share');
  const pool = found(row, 'pool');
  const [membership] = await tx
    .select()
    .from(poolMembers)
    .where(matchMembership(pool.id, caller.id))
    .for('update');
  return { pool, membership };
}

export function upsertMembership(db: Db, caller: Talent, poolFilter: SQL, now: Date): Promise<Membership> {
  return db.transaction(async (tx) => {
    const { pool, membership } = await lockMembership(tx, caller, poolFilter);
    if (await acceptPendingInvitation(tx, caller.id, pool.id, now))
      return only(await tx.select().from(poolMembers).where(matchMembership(pool.id, caller.id)));
    const status = statusAfterJoining(pool, membership);
    if (membership?.status === status) return membership;
    if (status === 'requested') await notifyOfRequest(tx, caller, pool, now);
    const rows = await tx
      .insert(poolMembers)
      .values({ pool_id: pool.id, user_id: caller.id, status, joined_at: now })
      .onConflictDoUpdate({
        target: [poolMembers.user_id, poolMembers.pool_id],
        set: { status, joined_at: now },
      })
      .returning();
    await scheduleHeadcountRefresh(tx, pool.id, now);
    return only(rows);
  });
}

export const joinPool: Handler<typeof poolRoutes.join> = ({ db, caller, now }, { id }) =>
  upsertMembership(db, caller, eq(pools.id, id), now);

export const leavePool: Handler<typeof poolRoutes.leave> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    const { membership } = await lockMembership(tx, caller, eq(pools.id, id));
    const isOwnMembership = matchMembership(id, caller.id);
    // Deleting the row would reset `was_removed` and let the user rejoin without approval.
    if (membership?.was_removed)
      await tx.update(poolMembers).set({ status: 'removed' }).where(isOwnMembership);
    else await tx.delete(poolMembers).where(isOwnMembership);
    await scheduleHeadcountRefresh(tx, id, now);
    return {};
  });
