import type { poolRoutes } from '@shoal/core/contract/pools';
import type { Parsed } from '@shoal/core/contract/route';
import { found } from '@shoal/core/errors';
import { validateMemberDecision, isDecisionApplicable } from '@shoal/core/rules/membership';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { findOwnPool } from './access';
import { scheduleHeadcountRefresh } from './headcounts';
import { matchMembership } from './membership';
import { notifyOfDecision } from './notices';
import { poolMembers } from './schema';

/** Returns the number of memberships updated. */
async function applyDecision(
  tx: Db,
  caller: Staff,
  { id, user_ids, status, from_status }: Parsed<typeof poolRoutes.setMembers>,
  now: Date,
): Promise<number> {
  const pool = await findOwnPool(tx, caller, id);
  const matchUsers = (userIds: string[]): SQL | undefined =>
    and(eq(poolMembers.pool_id, id), isAnyOf(poolMembers.user_id, userIds));
  const memberships = await tx
    .select()
    .from(poolMembers)
    .where(and(matchUsers(user_ids), from_status && eq(poolMembers.status, from_status)))
    .orderBy(poolMembers.user_id)
    .for('update');
  const applicable = memberships.filter((membership) => isDecisionApplicable(membership.status, status));
  await tx
    .update(poolMembers)
    .set({ status, was_removed: status === 'removed', joined_at: now })
    .where(matchUsers(applicable.map(({ user_id }) => user_id)));
  await notifyOfDecision(tx, pool, applicable, status);
  await scheduleHeadcountRefresh(tx, id, now);
  return applicable.length;
}

export const setMembers: Handler<typeof poolRoutes.setMembers> = ({ db, caller, now }, input) =>
  db.transaction(async (tx) => ({ changed_count: await applyDecision(tx, caller, input, now) }));

export const setMember: Handler<typeof poolRoutes.setMember> = (
  { db, caller, now },
  { id, user_id, status },
) =>
  db.transaction(async (tx) => {
    await applyDecision(tx, caller, { id, user_ids: [user_id], status }, now);
    const [row] = await tx.select().from(poolMembers).where(matchMembership(id, user_id));
    const membership = found(row, 'member');
    validateMemberDecision(membership.status, status);
    return membership;
  });
