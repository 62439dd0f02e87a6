import type { poolRoutes } from '@shoal/core/contract/pools';
import { found } from '@shoal/core/errors';
import { statusAfterJoining } from '@shoal/core/rules/membership';
import { and, eq, type SQL } from 'drizzle-orm';
import { lockAccount } from '../accounts/me';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { findOwnPool } from './access';
import { poolMembers, pools } from './schema';

function membershipOf(poolId: string, userId: string): SQL | undefined {
  return and(eq(poolMembers.pool_id, poolId), eq(poolMembers.user_id, userId));
}

export const joinPool: Handler<typeof poolRoutes.join> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, caller);
    const [pool] = await tx.select().from(pools).where(eq(pools.id, id));
    const [membership] = await tx.select().from(poolMembers).where(membershipOf(id, caller.id)).for('update');
    const status = statusAfterJoining(found(pool, 'pool'), membership);
    if (membership?.status === status) return membership;
    return only(
      await tx
        .insert(poolMembers)
        .values({ pool_id: id, user_id: caller.id, status, joined_at: now })
        .onConflictDoUpdate({
          target: [poolMembers.user_id, poolMembers.pool_id],
          set: { status, joined_at: now },
        })
        .returning(),
    );
  });

export const setMember: Handler<typeof poolRoutes.setMember> = async (
  { db, caller },
  { id, user_id, status },
) => {
  await findOwnPool(db, caller, id);
  const [membership] = await db
    .update(poolMembers)
    .set({ status, was_removed: status === 'removed' })
    .where(membershipOf(id, user_id))
    .returning();
  return found(membership, 'member');
};
