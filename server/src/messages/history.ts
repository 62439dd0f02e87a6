import type { threadRoutes } from '@shoal/core/contract/messages';
import { notFound } from '@shoal/core/errors';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { sideOf } from './access';
import { messages, threadMembers } from './schema';

const oldestFirst = keyset('asc', messages.seq);
const newestFirst = keyset('desc', messages.seq);

export const listMessages: Handler<typeof threadRoutes.history> = async (
  { db, caller },
  { id, after = 0, latest, cursor, limit },
) => {
  if ((await db.$count(threadMembers, sideOf(caller.id, id))) === 0) throw notFound('conversation');
  const ordering = latest ? newestFirst : oldestFirst;
  const rows = await db
    .select({ ...getTableColumns(messages), position: ordering.position })
    .from(messages)
    .where(and(eq(messages.thread_id, id), gt(messages.seq, after), ordering.after(cursor)))
    .orderBy(...ordering.order)
    .limit(limit + 1);
  const page = toPage(rows, limit);
  if (latest) page.items.reverse();
  return page;
};
