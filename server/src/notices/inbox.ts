import type { noticeRoutes } from '@shoal/core/contract/notices';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { notices } from './schema';

const newestFirst = keyset('desc', notices.seq);

export const listNotices: Handler<typeof noticeRoutes.list> = async ({ db, caller }, { cursor, limit }) => {
  const rows = await db
    .select({ ...getTableColumns(notices), position: newestFirst.position })
    .from(notices)
    .where(and(eq(notices.user_id, caller.id), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};
