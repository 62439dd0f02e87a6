import { and, eq, inArray, or } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { blocks, messageReports, messages, threadMembers } from './schema';

/** Removes what a person wrote, with the reports on it, and their blocks. The other side keeps its own messages. */
export async function eraseMessagesOf(tx: Db, userId: string): Promise<void> {
  const theirThreads = tx
    .select({ id: threadMembers.thread_id })
    .from(threadMembers)
    .where(eq(threadMembers.user_id, userId));
  await tx
    .update(threadMembers)
    .set({ unread_count: 0, unread_since: null })
    .where(and(inArray(threadMembers.thread_id, theirThreads), eq(threadMembers.other_id, userId)));
  await tx.delete(messages).where(eq(messages.sender_id, userId));
  await tx.delete(messageReports).where(eq(messageReports.reporter_id, userId));
  await tx.delete(blocks).where(or(eq(blocks.user_id, userId), eq(blocks.blocked_id, userId)));
}
