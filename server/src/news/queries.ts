import type { NewsPost } from '@shoal/core/contract/news';
import { found } from '@shoal/core/errors';
import { and, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { keyset, type Paging } from '../platform/db/keyset';
import type { Bindable, Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, type RawRow, select } from '../platform/db/prepared';
import { subquery } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { newsPosts } from './schema';

type SeenPost = RawRow<typeof newsPosts.$inferSelect> & NewsPost & { position: string };

const feedOrder = keyset('desc', newsPosts.pinned, newsPosts.listed_at, newsPosts.id);

/** Matches the posts that target any pool returned by the `poolIds` subquery. */
function buildPoolFilter(poolIds: SQL): SQL {
  return sql`${newsPosts.id} in (select post_id from news_pools where pool_id in ${poolIds})`;
}

export function postVisibleTo(caller: Bindable<Talent | Staff>): SQL {
  return caller.role === 'talent'
    ? sql`(${newsPosts.published_at} is not null and ${buildPoolFilter(poolsOf(caller))})`
    : eq(newsPosts.company_id, caller.company_id);
}

interface PostQuery extends Paging {
  caller: Talent | Staff;
  id?: string;
  poolId?: string;
  isDraft?: boolean;
}

export const queryPosts = definePreparedQuery(
  ({ caller, id, poolId, isDraft, cursor, limit }: Placeholders<PostQuery>) => {
    const itsPools = sql`
    from news_pools join pools on pools.id = news_pools.pool_id
    where post_id = ${newsPosts.id} and pools.id in ${poolsOf(caller)} order by pools.name, pools.id`;
    const unread = sql`not exists (select from news_reads where user_id = ${caller.id} and post_id = ${newsPosts.id})`;
    const hasStatus = isDraft ? isNull(newsPosts.published_at) : isNotNull(newsPosts.published_at);
    return select({
      ...getTableColumns(newsPosts),
      company_name: subquery<string>(sql`select name from companies where id = ${newsPosts.company_id}`),
      pool_ids: subquery<string[]>(sql`to_json(array(select pools.id ${itsPools}))`),
      pool_names: subquery<string[]>(sql`to_json(array(select pools.name ${itsPools}))`),
      unread: subquery<boolean>(caller.role === 'talent' ? unread : sql`false`),
      position: feedOrder.position,
    })
      .from(newsPosts)
      .where(
        and(
          postVisibleTo(caller),
          id && eq(newsPosts.id, id),
          poolId && buildPoolFilter(sql`(${poolsOf(caller)} intersect select ${poolId}::uuid)`),
          hasStatus.if(isDraft !== undefined),
          feedOrder.after(cursor),
        ),
      )
      .orderBy(...feedOrder.order)
      .limit(limit);
  },
);

export async function findPost(db: Db, caller: Talent | Staff, id: string): Promise<SeenPost> {
  const [post] = await queryPosts(db, { caller, id, limit: 1 });
  return found(post, 'post');
}

/** Reads after the lock is held, so that the pools are those that an edit under way leaves behind. */
export async function lockPost(tx: Db, caller: Staff, id: string): Promise<SeenPost> {
  await tx.execute(
    sql`select from news_posts where id = ${id} and ${postVisibleTo(caller)} for no key update`,
  );
  return findPost(tx, caller, id);
}
