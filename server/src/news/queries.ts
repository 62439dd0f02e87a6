import type { NewsPost } from '@shoal/core/contract/news';
import { found } from '@shoal/core/errors';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { keyset } from '../platform/db/keyset';
import { subquery } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { newsPosts } from './schema';

type SeenPost = typeof newsPosts.$inferSelect & Omit<NewsPost, 'published_at'> & { position: string };

export const feedOrder = keyset('desc', newsPosts.pinned, newsPosts.listed_at, newsPosts.id);

/** Matches the posts that target any pool returned by the `poolIds` subquery. */
export function buildPoolFilter(poolIds: SQL): SQL {
  return sql`${newsPosts.id} in (select post_id from news_pools where pool_id in ${poolIds})`;
}

export function postVisibleTo(caller: Talent | Staff): SQL {
  return caller.role === 'talent'
    ? sql`(${newsPosts.published_at} is not null and ${buildPoolFilter(poolsOf(caller))})`
    : eq(newsPosts.company_id, caller.company_id);
}

export function selectPosts(
  db: Db,
  caller: Talent | Staff,
  where: SQL | undefined,
  limit: number,
): Promise<SeenPost[]> {
  const itsPools = sql`
    from news_pools join pools on pools.id = news_pools.pool_id
    where post_id = ${newsPosts.id} and pools.id in ${poolsOf(caller)} order by pools.name, pools.id`;
  const unread = sql`not exists (select from news_reads where user_id = ${caller.id} and post_id = ${newsPosts.id})`;
  return db
    .select({
      ...getTableColumns(newsPosts),
      company_name: subquery<string>(sql`select name from companies where id = ${newsPosts.company_id}`),
      pool_ids: subquery<string[]>(sql`array(select pools.id ${itsPools})`),
      pool_names: subquery<string[]>(sql`array(select pools.name ${itsPools})`),
      unread: subquery<boolean>(caller.role === 'talent' ? unread : sql`false`),
      position: feedOrder.position,
    })
    .from(newsPosts)
    .where(and(postVisibleTo(caller), where))
    .orderBy(...feedOrder.order)
    .limit(limit);
}

export async function findPost(db: Db, caller: Talent | Staff, id: string): Promise<SeenPost> {
  const [post] = await selectPosts(db, caller, eq(newsPosts.id, id), 1);
  return found(post, 'post');
}

/** Reads after the lock is held, so that the pools are those that an edit under way leaves behind. */
export async function lockPost(tx: Db, caller: Staff, id: string): Promise<SeenPost> {
  await tx.execute(
    sql`select from news_posts where id = ${id} and ${postVisibleTo(caller)} for no key update`,
  );
  return findPost(tx, caller, id);
}
