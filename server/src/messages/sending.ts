import { message as publicMessage } from '@shoal/core/contract/messages';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { and, eq, sql } from 'drizzle-orm';
import { lockAccount } from '../accounts/me';
import { users } from '../accounts/schema';
import type { EventHandler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { type RateLimit, spend } from '../platform/rate-limit';
import { userRoom } from '../platform/realtime/io';
import { checkRightToMessage, contactWith, sideOf } from './access';
import { messages, threadMembers, threads } from './schema';

const SEND_RATE_LIMIT: RateLimit = {
  name: 'messages',
  uses: LIMITS.messagesPerMinute,
  seconds: 60,
  refusal: `You can send ${LIMITS.messagesPerMinute} messages a minute. Wait a moment.`,
};

type MessageRow = typeof messages.$inferSelect;

/** The `threads` row stays locked until commit, so `seq` values become visible in order and `after` skips none. */
async function appendMessage(
  tx: Db,
  message: Omit<MessageRow, 'id' | 'seq' | 'read_at'>,
  company_id: string | null,
): Promise<MessageRow> {
  const { thread_id, sender_id, sent_at } = message;
  const { last_seq } = only(
    await tx
      .update(threads)
      .set({ last_seq: sql`last_seq + 1`, last_message_at: sent_at, company_id })
      .where(eq(threads.id, thread_id))
      .returning({ last_seq: threads.last_seq }),
  );
  const isRecipient = sql`(user_id <> ${sender_id})`;
  await tx
    .update(threadMembers)
    .set({
      active_at: sent_at,
      unread_count: sql`unread_count + ${isRecipient}::int`,
      unread_since: sql`case when ${isRecipient} and unread_count = 0 then ${sent_at} else unread_since end`,
    })
    .where(eq(threadMembers.thread_id, thread_id));
  return only(
    await tx
      .insert(messages)
      .values({ ...message, seq: last_seq })
      .returning(),
  );
}

export const sendMessage: EventHandler<'message:send'> = async (
  context,
  { thread_id, body, client_id = null },
) => {
  const { db, io, caller, now } = context;
  await spend(context, SEND_RATE_LIMIT, caller.id);

  const { message, recipientId } = await db.transaction(async (tx) => {
    // Serializes concurrent sends of one `client_id`, so that the later ones find the stored message.
    await lockAccount(tx, caller);
    const [membership] = await tx
      .select({ other_id: users.id, contact: contactWith(caller), duplicate: messages })
      .from(threadMembers)
      .innerJoin(users, eq(users.id, threadMembers.other_id))
      .leftJoin(
        messages,
        and(
          eq(messages.sender_id, caller.id),
          sql`${messages.client_id} = ${client_id}`,
          eq(messages.thread_id, thread_id),
        ),
      )
      .where(sideOf(caller.id, thread_id));
    const { other_id, contact, duplicate } = found(membership, 'conversation');
    if (duplicate) return { message: duplicate };

    checkRightToMessage(contact);
    const fields = { thread_id, sender_id: caller.id, client_id, body, sent_at: now };
    return { message: await appendMessage(tx, fields, contact.company_id), recipientId: other_id };
  });

  if (recipientId)
    io.to([caller.id, recipientId].map(userRoom)).emit('message:new', publicMessage.parse(message));
  return { message };
};
