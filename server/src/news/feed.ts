import type { newsRoutes } from '@shoal/core/contract/news';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { toPage } from '../platform/db/keyset';
import { poolsOf } from '../pools/access';
import { buildPoolFilter, feedOrder, findPost, selectPosts } from './queries';
import { newsPosts, newsReads } from './schema';

const HAS_STATUS = { draft: isNull(newsPosts.published_at), published: isNotNull(newsPosts.published_at) };

export const listPosts: Handler<typeof newsRoutes.list> = async (
  { db, caller },
  { pool_id, status, cursor, limit },
) => {
  const where = and(
    pool_id ? buildPoolFilter(sql`(${poolsOf(caller)} intersect select ${pool_id}::uuid)`) : undefined,
    status && HAS_STATUS[status],
    feedOrder.after(cursor),
  );
  return toPage(await selectPosts(db, caller, where, limit + 1), limit);
};

export const readPost: Handler<typeof newsRoutes.get> = ({ db, caller }, { id }) => findPost(db, caller, id);

export const markPostRead: Handler<typeof newsRoutes.markRead> = async ({ db, caller }, { id }) => {
  await findPost(db, caller, id);
  await db.insert(newsReads).values({ post_id: id, user_id: caller.id }).onConflictDoNothing();
  return {};
};

export const countReadership: Handler<typeof newsRoutes.readership> = async ({ db, caller }, { id }) => {
  const { reached } = await findPost(db, caller, id);
  return { reached, read: await db.$count(newsReads, eq(newsReads.post_id, id)) };
};
