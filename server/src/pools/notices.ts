import { dateIn } from '@shoal/core/rules/dates';
import type { MemberDecision } from '@shoal/core/rules/membership';
import { and, eq, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { broadcast, type NoticeText, notify } from '../notices/notify';
import type { Db } from '../platform/db/connect';
import { type Membership, poolMembers, type PoolRow } from './schema';

/** Call before inserting the request, so that it is not counted as already pending. */
export async function notifyOfRequest(tx: Db, caller: Talent, pool: PoolRow, now: Date): Promise<void> {
  const [pendingRequest] = await tx
    .select()
    .from(poolMembers)
    .where(and(eq(poolMembers.pool_id, pool.id), eq(poolMembers.status, 'requested')))
    .limit(1);
  await broadcast(tx, sql`select id as user_id from users where company_id = ${pool.company_id}`, {
    topic: 'pools',
    title: `${caller.display_name} asks to join ${pool.name}`,
    body: 'Look at their profile, then approve or decline.',
    link: `/pools/${pool.id}?tab=requested`,
    // Only the first pending request triggers an e-mail, to avoid one per request during a burst.
    needs_action: !pendingRequest,
    once: `pool-request:${pool.id}:${caller.id}:${dateIn('UTC', now)}`,
    about_user_id: caller.id,
  });
}

function buildDecisionText(
  { name }: PoolRow,
  membership: Membership,
  decision: MemberDecision,
): Pick<NoticeText, 'title' | 'body'> {
  if (decision === 'member')
    return { title: `You are now a member of ${name}`, body: 'Its jobs, events and news are open to you.' };
  return {
    title:
      membership.status === 'requested'
        ? `Your request to join ${name} was declined`
        : `You were removed from ${name}`,
    body: 'You can ask to join again later.',
  };
}

export async function notifyOfDecision(
  tx: Db,
  pool: PoolRow,
  memberships: Membership[],
  decision: MemberDecision,
): Promise<void> {
  const recipients = memberships.filter(({ status }) => status !== 'invited');
  await notify(
    tx,
    recipients.map((membership) => ({
      ...buildDecisionText(pool, membership, decision),
      user_id: membership.user_id,
      topic: 'pools',
      link: `/pools/${pool.id}`,
    })),
  );
}
