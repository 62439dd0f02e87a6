import type { poolInvitationRoutes } from '@shoal/core/contract/imports';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { and, eq, sql } from 'drizzle-orm';
import { lockAccount } from '../accounts/me';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { pipelineEntries } from '../pipeline/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { scheduleHeadcountRefresh } from '../pools/headcounts';
import { poolMembers } from '../pools/schema';
import { candidateColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { deleteInvitees, invitedPools, isAddressedTo, isInvited, lockInvitee } from './invitees';
import { invitees } from './schema';

interface Merge {
  inviteeId: string;
  accountId: string;
  /** Restricts the merge to one membership. */
  poolId?: string;
}

const byCompany = keyset('asc', invitees.company_id);

/** Where both have an entry for one job, the account's entry is retained and receives the invitee's notes. */
async function movePipelineEntries(tx: Db, { inviteeId, accountId }: Merge): Promise<void> {
  // These locks block concurrent sourcing and new notes, which the merge would otherwise lose.
  await tx.select().from(profiles).where(eq(profiles.user_id, inviteeId)).for('update');
  await tx.select().from(pipelineEntries).where(eq(pipelineEntries.talent_id, inviteeId)).for('update');
  await tx.execute(sql`
    update pipeline_notes set entry_id = target.id
    from pipeline_entries source join pipeline_entries target using (job_id)
    where entry_id = source.id and source.talent_id = ${inviteeId} and target.talent_id = ${accountId}`);
  await tx.execute(sql`
    update pipeline_entries set talent_id = ${accountId}
    where talent_id = ${inviteeId} and job_id not in (select job_id from pipeline_entries where talent_id = ${accountId})`);
  await tx.delete(pipelineEntries).where(eq(pipelineEntries.talent_id, inviteeId));
}

async function moveMemberships(tx: Db, { inviteeId, accountId, poolId }: Merge, now: Date): Promise<void> {
  const poolFilter = poolId ? eq(poolMembers.pool_id, poolId) : undefined;
  const invitations = await tx
    .delete(poolMembers)
    .where(and(eq(poolMembers.user_id, inviteeId), eq(poolMembers.status, 'invited'), poolFilter))
    .returning();
  const membership = { status: 'member', joined_at: now } as const;
  for (const pool_id of invitations.map((invitation) => invitation.pool_id).sort()) {
    await tx
      .insert(poolMembers)
      .values({ ...membership, pool_id, user_id: accountId })
      .onConflictDoUpdate({
        target: [poolMembers.user_id, poolMembers.pool_id],
        set: membership,
        setWhere: eq(poolMembers.was_removed, false),
      });
    await scheduleHeadcountRefresh(tx, pool_id, now);
  }
}

async function copyMissingSkills(tx: Db, { inviteeId, accountId }: Merge): Promise<void> {
  await tx.execute(sql`
    with own as (select name_key from skills where user_id = ${accountId})
    insert into skills (user_id, name, name_key, level)
    select ${accountId}::uuid, name, name_key, level from skills
    where user_id = ${inviteeId} and name_key not in (select name_key from own)
    order by level desc, name_key limit ${LIMITS.profileSkills} - (select count(*) from own)`);
}

async function mergeInvitee(tx: Db, merge: Merge, now: Date): Promise<void> {
  await movePipelineEntries(tx, merge);
  await moveMemberships(tx, merge, now);
  const hasOtherInvitations = await tx.$count(
    invitees,
    and(eq(invitees.user_id, merge.inviteeId), isInvited),
  );
  if (!hasOtherInvitations) await deleteInvitees(tx, [merge.inviteeId], now);
}

/** Joining `poolId` directly accepts a pending invitation to it, so that the pool does not list one person twice. */
export async function acceptPendingInvitation(
  tx: Db,
  accountId: string,
  poolId: string,
  now: Date,
): Promise<boolean> {
  const isInvitedToPool = sql`exists (
    select from pool_members where user_id = ${invitees.user_id} and pool_id = ${poolId} and status = 'invited')`;
  const invitee = await lockInvitee(tx, and(isAddressedTo(accountId), isInvitedToPool));
  if (invitee) await mergeInvitee(tx, { inviteeId: invitee.user_id, accountId, poolId }, now);
  return invitee !== undefined;
}

export const listInvitations: Handler<typeof poolInvitationRoutes.list> = async (
  { db, caller },
  { cursor, limit },
) => {
  const rows = await db
    .select({
      id: invitees.user_id,
      decline_token: invitees.decline_token,
      company_name: companies.name,
      pools: invitedPools,
      profile: {
        ...candidateColumns,
        display_name: users.display_name,
        headline: profiles.headline,
        hours_per_week: profiles.hours_per_week,
      },
      position: byCompany.position,
    })
    .from(invitees)
    .innerJoin(companies, eq(companies.id, invitees.company_id))
    .innerJoin(users, eq(users.id, invitees.user_id))
    .innerJoin(profiles, eq(profiles.user_id, invitees.user_id))
    .where(and(isAddressedTo(caller.id), isInvited, byCompany.after(cursor)))
    .orderBy(...byCompany.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const acceptInvitation: Handler<typeof poolInvitationRoutes.accept> = (
  { db, caller, now },
  { id, add_skills },
) =>
  db.transaction(async (tx) => {
    await lockAccount(tx, caller);
    const invitee = await lockInvitee(tx, and(eq(invitees.user_id, id), isAddressedTo(caller.id), isInvited));
    const merge = { inviteeId: found(invitee, 'invitation').user_id, accountId: caller.id };
    if (add_skills) await copyMissingSkills(tx, merge);
    await mergeInvitee(tx, merge, now);
    return {};
  });
