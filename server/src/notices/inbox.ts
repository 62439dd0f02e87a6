import type { noticeRoutes } from '@shoal/core/contract/notices';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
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

const unreadBy = (userId: string): SQL | undefined =>
  and(eq(notices.user_id, userId), isNull(notices.read_at));

export const countUnreadNotices: Handler<typeof noticeRoutes.countUnread> = async ({ db, caller }) => ({
  count: await db.$count(
    sql`(select from notices where ${unreadBy(caller.id)} limit ${LIMITS.unreadCounted}) unread`,
  ),
});

export const markNoticeRead: Handler<typeof noticeRoutes.markRead> = async ({ db, caller, now }, { id }) => {
  const [notice] = await db
    .update(notices)
    .set({ read_at: sql`coalesce(read_at, ${now})` })
    .where(and(eq(notices.user_id, caller.id), eq(notices.id, id)))
    .returning();
  return found(notice, 'notice');
};

export const markInboxRead: Handler<typeof noticeRoutes.markAllRead> = async ({ db, caller, now }) => {
  await db.update(notices).set({ read_at: now }).where(unreadBy(caller.id));
  return {};
};

/** For someone who has seen a subject without going through its notices. */
export async function markSubjectRead(db: Db, userId: string, link: string, now: Date): Promise<void> {
  await db
    .update(notices)
    .set({ read_at: now })
    .where(and(unreadBy(userId), eq(notices.link, link)));
}
