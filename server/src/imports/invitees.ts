import { type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Db } from '../platform/db/connect';
import { isAnyOf, rowsOf } from '../platform/db/sql';
import { deleteMemberships } from '../pools/erase';
import { type Invitee, invitees } from './schema';

// Expressions for a query on `invitees`. An invitation ends when staff remove the invitee from their last pool.
const selectInvitedPools = sql`
  select pool.id, pool.name from pool_members membership join pools pool on pool.id = membership.pool_id
  where membership.user_id = ${invitees.user_id} and membership.status = 'invited' order by pool.name`;
export const invitedPools = rowsOf<{ id: string; name: string }>(selectInvitedPools);
// Without `offset 0`, statistics from before a large import make the planner start from all invited members.
export const isInvited = sql`exists (${selectInvitedPools} offset 0)`;

export function isAddressedTo(accountId: string): SQL {
  return sql`${invitees.email} = (select account.email from users account where account.id = ${accountId})`;
}

/** Serializes the import batches, accepts and declines of `companyId` until the transaction ends. */
export async function lockInvitees(tx: Db, companyId: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('shoal invitees'), hashtext(${companyId}))`);
}

/** Returns the invitee that matches `filter`, rechecked under the lock of its company. */
export async function lockInvitee(tx: Db, filter: SQL | undefined): Promise<Invitee | undefined> {
  const [candidate] = await tx.select().from(invitees).where(filter);
  if (!candidate) return undefined;
  await lockInvitees(tx, candidate.company_id);
  const [invitee] = await tx.select().from(invitees).where(filter);
  return invitee;
}

/** The address, profile, skills, pipeline entries and notes cascade from `users`. */
export async function deleteInvitees(tx: Db, userIds: string[], now: Date): Promise<void> {
  await deleteMemberships(tx, userIds, now);
  await tx.delete(users).where(isAnyOf(users.id, userIds));
}
