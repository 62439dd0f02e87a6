import type { blockRoutes } from '@shoal/core/contract/messages';
import { notFound } from '@shoal/core/errors';
import { and, eq } from 'drizzle-orm';
import { nameOf } from '../accounts/queries';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { contactWith } from './access';
import { blocks, threadMembers } from './schema';

const byBlockedId = keyset('asc', blocks.blocked_id);

export const listBlockedUsers: Handler<typeof blockRoutes.list> = async (
  { db, caller },
  { cursor, limit },
) => {
  const rows = await db
    .select({
      user_id: blocks.blocked_id,
      display_name: nameOf(blocks.blocked_id),
      position: byBlockedId.position,
    })
    .from(blocks)
    .where(and(eq(blocks.user_id, caller.id), byBlockedId.after(cursor)))
    .orderBy(...byBlockedId.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

/** An unrelated `user_id` gets a 404; otherwise the block list would disclose the name of any user id. */
export const blockUser: Handler<typeof blockRoutes.add> = ({ db, caller }, { user_id }) =>
  db.transaction(async (tx) => {
    const callerMembership = and(eq(threadMembers.user_id, caller.id), eq(threadMembers.other_id, user_id));
    const [other] = await tx
      .select({ contact: contactWith(caller) })
      .from(users)
      .where(eq(users.id, user_id));
    const isRelated =
      Boolean(other?.contact.company_id) || (await tx.$count(threadMembers, callerMembership)) > 0;
    if (!isRelated || user_id === caller.id) throw notFound('person');

    await tx.insert(blocks).values({ user_id: caller.id, blocked_id: user_id }).onConflictDoNothing();
    await tx.update(threadMembers).set({ unread_since: null }).where(callerMembership);
    return {};
  });

export const unblockUser: Handler<typeof blockRoutes.remove> = async ({ db, caller }, { user_id }) => {
  await db.delete(blocks).where(and(eq(blocks.user_id, caller.id), eq(blocks.blocked_id, user_id)));
  return {};
};
