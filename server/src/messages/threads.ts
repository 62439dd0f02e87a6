import type { Thread, threadRoutes } from '@shoal/core/contract/messages';
import { found, invalid, tooOften } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { closedReason } from '@shoal/core/rules/messaging';
import dayjs from 'dayjs';
import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { lockAccount } from '../accounts/me';
import { nameMatches, toNameQuery } from '../accounts/queries';
import { users } from '../accounts/schema';
import type { Handler, Result } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { only, subquery } from '../platform/db/sql';
import { checkRightToMessage, contactWith, sideOf } from './access';
import { threadMembers, threads } from './schema';
import { hasUnread } from './unread';

const threadColumns = {
  id: threads.id,
  member_ids: sql<string[]>`to_json(${threads.member_ids})`,
  last_message_at: threads.last_message_at,
  unread_count: threadMembers.unread_count,
  other: sql<Thread['other']>`json_build_object(
    'id', ${users.id}, 'display_name', ${users.display_name}, 'role', ${users.role},
    'company_name', (select name from companies where id = ${users.company_id}))`,
  last_message: subquery<Thread['last_message']>(sql`
    select json_build_object('sender_id', sender_id, 'excerpt', left(body, 140))
    from messages where thread_id = ${threads.id} order by seq desc limit 1`),
};

const recentFirst = keyset('desc', threadMembers.active_at, threadMembers.thread_id);

interface ThreadQuery extends Paging {
  userId: string;
  nameQuery?: string;
  unread?: boolean;
}

const queryThreads = definePreparedQuery(
  ({ userId, nameQuery, unread, cursor, limit }: Placeholders<ThreadQuery>) =>
    select({ ...threadColumns, position: recentFirst.position })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.thread_id))
      .innerJoin(users, eq(users.id, threadMembers.other_id))
      .where(
        and(
          eq(threadMembers.user_id, userId),
          isNotNull(threadMembers.active_at),
          nameQuery && nameMatches(nameQuery),
          unread ? hasUnread : undefined,
          recentFirst.after(cursor),
        ),
      )
      .orderBy(...recentFirst.order)
      .limit(limit + 1),
);

export const listThreads: Handler<typeof threadRoutes.list> = async (
  { db, caller },
  { q, unread, cursor, limit },
) => {
  const rows = await queryThreads(db, {
    userId: caller.id,
    nameQuery: toNameQuery(q),
    unread,
    cursor,
    limit,
  });
  return toPage(rows, limit);
};

async function findThread(
  db: Db,
  caller: Talent | Staff,
  id: string,
): Promise<Result<typeof threadRoutes.read>> {
  const [row] = await db
    .select({
      ...threadColumns,
      contact: contactWith(caller),
      other_read_seq: subquery<number>(
        sql`select read_seq from thread_members side where side.thread_id = ${threads.id} and side.user_id = ${users.id}`,
      ),
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.thread_id))
    .innerJoin(users, eq(users.id, threadMembers.other_id))
    .where(sideOf(caller.id, id));
  const thread = found(row, 'conversation');
  return { ...thread, closed_reason: closedReason(thread.contact) };
}

export const readThread: Handler<typeof threadRoutes.read> = ({ db, caller }, { id }) =>
  findThread(db, caller, id);

async function checkDailyLimit(tx: Db, caller: Talent, now: Date): Promise<void> {
  await lockAccount(tx, caller);
  const since = dayjs(now).subtract(24, 'hour').toDate();
  const started = await tx.$count(
    threads,
    and(eq(threads.started_by, caller.id), gt(threads.created_at, since)),
  );
  if (started >= LIMITS.newThreadsDaily) {
    throw tooOften(`You can start ${LIMITS.newThreadsDaily} conversations a day. Try again tomorrow.`);
  }
}

const memberIds = (...ids: [string, string]): string[] => ids.sort();

async function startThread(tx: Db, caller: Talent | Staff, otherId: string, now: Date): Promise<void> {
  const [other] = await tx
    .select({ contact: contactWith(caller) })
    .from(users)
    .where(eq(users.id, otherId));
  const { contact } = found(other, 'person');
  checkRightToMessage(contact);
  if (caller.role === 'talent') await checkDailyLimit(tx, caller, now);

  const [started] = await tx
    .insert(threads)
    .values({
      member_ids: memberIds(caller.id, otherId),
      started_by: caller.id,
      company_id: contact.company_id,
      created_at: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!started) return;
  await tx.insert(threadMembers).values([
    { thread_id: started.id, user_id: caller.id, other_id: otherId },
    { thread_id: started.id, user_id: otherId, other_id: caller.id },
  ]);
}

export const openThread: Handler<typeof threadRoutes.open> = ({ db, caller, now }, { user_id }) =>
  db.transaction(async (tx) => {
    if (user_id === caller.id) throw invalid('Choose someone other than yourself.', 'user_id');
    const theirs = (): Promise<{ id: string }[]> =>
      tx
        .select({ id: threads.id })
        .from(threads)
        .where(eq(threads.member_ids, memberIds(caller.id, user_id)));
    if ((await theirs()).length === 0) await startThread(tx, caller, user_id, now);

    const { id } = only(await theirs());
    await tx
      .update(threadMembers)
      .set({ active_at: now })
      .where(and(sideOf(caller.id, id), isNull(threadMembers.active_at)));
    return findThread(tx, caller, id);
  });
