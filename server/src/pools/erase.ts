import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { scheduleHeadcountRefresh } from './headcounts';
import { poolMembers } from './schema';

export async function deleteMemberships(tx: Db, userIds: string[], now: Date): Promise<void> {
  const memberships = await tx.delete(poolMembers).where(isAnyOf(poolMembers.user_id, userIds)).returning();
  // Sorted, so that two concurrent deletions lock the refresh jobs in the same order.
  const poolIds = new Set(memberships.map(({ pool_id }) => pool_id).sort());
  for (const poolId of poolIds) await scheduleHeadcountRefresh(tx, poolId, now);
}
