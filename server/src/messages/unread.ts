import type { threadRoutes } from '@shoal/core/contract/messages';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import dayjs from 'dayjs';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/queries';
import { markSubjectRead } from '../notices/inbox';
import { notify } from '../notices/notify';
import type { EventHandler, Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { userRoom } from '../platform/realtime/io';
import type { Task } from '../platform/tasks/task';
import { sideOf } from './access';
import { messages, threadMembers, threads } from './schema';

const REMINDER_DELAY_MINUTES = 10;

export const hasUnread = sql`${threadMembers.unread_count} > 0`;

export const getThreadLink = (id: string): string => `/messages/${id}`;

export const countUnreadMessages: Handler<typeof threadRoutes.countUnread> = async ({ db, caller }) => {
  const { rows } = await db.execute<{ count: number }>(sql`
    select least(coalesce(sum(unread_count), 0), ${LIMITS.unreadCounted})::int as count
    from (
      select unread_count from thread_members
      where user_id = ${caller.id} and ${hasUnread} limit ${LIMITS.unreadCounted}) unread`);
  return only(rows);
};

/** `read_seq` never decreases, and never exceeds the thread's `last_seq`. */
export const markThreadRead: EventHandler<'message:read'> = async ({ db, io, caller, now }, input) => {
  const { thread_id } = input;
  const { seq, senderId } = await db.transaction(async (tx) => {
    const [membership] = await tx
      .select({
        other_id: threadMembers.other_id,
        read_seq: threadMembers.read_seq,
        last_seq: threads.last_seq,
      })
      .from(threadMembers)
      .innerJoin(threads, eq(threads.id, threadMembers.thread_id))
      .where(sideOf(caller.id, thread_id))
      .for('update', { of: threadMembers });
    const { other_id, read_seq, last_seq } = found(membership, 'conversation');
    const newReadSeq = Math.min(input.seq, last_seq);
    if (newReadSeq <= read_seq) return { seq: read_seq };

    const { rowCount } = await tx
      .update(messages)
      .set({ read_at: now })
      .where(
        and(
          eq(messages.thread_id, thread_id),
          gt(messages.seq, read_seq),
          lte(messages.seq, newReadSeq),
          sql`sender_id <> ${caller.id}`,
        ),
      );
    await tx
      .update(threadMembers)
      .set({
        read_seq: newReadSeq,
        unread_count: sql`unread_count - ${rowCount}`,
        unread_since: sql`case when unread_count > ${rowCount} then unread_since end`,
      })
      .where(sideOf(caller.id, thread_id));
    await markSubjectRead(tx, caller.id, getThreadLink(thread_id), now);
    return { seq: newReadSeq, senderId: other_id };
  });

  const mark = { thread_id, user_id: caller.id, seq };
  if (senderId) io.to([caller.id, senderId].map(userRoom)).emit('message:read', mark);
  return mark;
};

/** Sends one notice (and so one e-mail) per thread until it is read. It names the sender but omits message bodies. */
export const sendUnreadReminders: Task<void> = {
  name: 'send_unread_reminders',
  cron: '*/5 * * * *',
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const dueReminders = await tx
        .update(threadMembers)
        .set({ unread_since: null })
        .where(
          lte(threadMembers.unread_since, dayjs(clock()).subtract(REMINDER_DELAY_MINUTES, 'minute').toDate()),
        )
        .returning({
          thread_id: threadMembers.thread_id,
          user_id: threadMembers.user_id,
          other_id: threadMembers.other_id,
          unreadCount: threadMembers.unread_count,
          senderName: nameOf(threadMembers.other_id),
        });
      await notify(
        tx,
        dueReminders.map(({ thread_id, user_id, other_id, unreadCount, senderName }) => ({
          user_id,
          topic: 'messages',
          title: `${senderName} sent you ${unreadCount === 1 ? 'a message' : `${unreadCount} messages`}`,
          body: 'Open the conversation to read and answer.',
          link: getThreadLink(thread_id),
          needs_action: true,
          about_user_id: other_id,
        })),
      );
    }),
};
