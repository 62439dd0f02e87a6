import { type noticeRoutes, notice as noticeSchema } from '@shoal/core/contract/notices';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Bindable, Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { buildCappedCount, only, pickColumns } from '../platform/db/sql';
import { notices } from './schema';

const newestFirst = keyset('desc', notices.seq);

const queryNotices = definePreparedQuery(
  ({ userId, cursor, limit }: Placeholders<{ userId: string } & Paging>) =>
    select({ ...pickColumns(notices, noticeSchema), position: newestFirst.position })
      .from(notices)
      .where(and(eq(notices.user_id, userId), newestFirst.after(cursor)))
      .orderBy(...newestFirst.order)
      .limit(limit + 1),
);

export const listNotices: Handler<typeof noticeRoutes.list> = async ({ db, caller }, { cursor, limit }) =>
  toPage(await queryNotices(db, { userId: caller.id, cursor, limit }), limit);

const unreadBy = (userId: Bindable): SQL | undefined =>
  and(eq(notices.user_id, userId), isNull(notices.read_at));

const queryUnreadCount = definePreparedQuery(
  ({ userId }: Placeholders<{ userId: string }>) => sql<{ count: number }>`
    select ${buildCappedCount(sql`select from notices where ${unreadBy(userId)}`, LIMITS.unreadCounted)} as count`,
);

export const countUnreadNotices: Handler<typeof noticeRoutes.countUnread> = async ({ db, caller }) =>
  only(await queryUnreadCount(db, { userId: caller.id }));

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
