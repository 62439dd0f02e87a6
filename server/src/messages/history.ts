import type { threadRoutes } from '@shoal/core/contract/messages';
import { notFound } from '@shoal/core/errors';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { sideOf } from './access';
import { messages, threadMembers } from './schema';

const oldestFirst = keyset('asc', messages.seq);
const newestFirst = keyset('desc', messages.seq);

interface MessageQuery extends Paging {
  userId: string;
  threadId: string;
  after?: number;
  latest?: boolean;
}

const queryMessages = definePreparedQuery(
  ({ userId, threadId, after, latest, cursor, limit }: Placeholders<MessageQuery>) => {
    const ordering = latest ? newestFirst : oldestFirst;
    const isMember = sql`exists (select from ${threadMembers} where ${sideOf(userId, threadId)})`;
    return select({ ...getTableColumns(messages), position: ordering.position })
      .from(messages)
      .where(
        and(isMember, eq(messages.thread_id, threadId), gt(messages.seq, after ?? 0), ordering.after(cursor)),
      )
      .orderBy(...ordering.order)
      .limit(limit + 1);
  },
);

export const listMessages: Handler<typeof threadRoutes.history> = async (
  { db, caller },
  { id, after, latest, cursor, limit },
) => {
  const rows = await queryMessages(db, { userId: caller.id, threadId: id, after, latest, cursor, limit });
  const isMember = rows.length > 0 || (await db.$count(threadMembers, sideOf(caller.id, id))) > 0;
  if (!isMember) throw notFound('conversation');
  const page = toPage(rows, limit);
  if (latest) page.items.reverse();
  return page;
};
