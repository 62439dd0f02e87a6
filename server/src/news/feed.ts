import type { newsRoutes } from '@shoal/core/contract/news';
import { eq } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { toPage } from '../platform/db/keyset';
import { findPost, queryPosts } from './queries';
import { newsReads } from './schema';

export const listPosts: Handler<typeof newsRoutes.list> = async (
  { db, caller },
  { pool_id, status, cursor, limit },
) => {
  const isDraft = status && status === 'draft';
  return toPage(await queryPosts(db, { caller, poolId: pool_id, isDraft, cursor, limit: limit + 1 }), limit);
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
