import type { newsRoutes } from '@shoal/core/contract/news';
import { invalid } from '@shoal/core/errors';
import { validateAudience } from '@shoal/core/rules/audience';
import { validateRevision } from '@shoal/core/rules/revisions';
import { eq } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { validateImageAttachment } from '../files/access';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { enqueue } from '../platform/tasks/task';
import { checkOwnPools } from '../pools/access';
import { announcePost } from './announcing';
import { findPost, lockPost } from './queries';
import { newsPools, newsPosts } from './schema';

async function addPools(tx: Db, caller: Staff, post_id: string, poolIds: string[]): Promise<void> {
  if (poolIds.length === 0) return;
  await checkOwnPools(tx, caller, 'pool_ids', poolIds);
  await tx.insert(newsPools).values(poolIds.map((pool_id) => ({ post_id, pool_id })));
}

async function change<Changes extends Partial<typeof newsPosts.$inferSelect>>(
  tx: Db,
  id: string,
  changes: Changes,
): Promise<Changes> {
  await tx.update(newsPosts).set(changes).where(eq(newsPosts.id, id));
  return changes;
}

export const createPost: Handler<typeof newsRoutes.create> = ({ db, caller, now }, { pool_ids, ...fields }) =>
  db.transaction(async (tx) => {
    await validateImageAttachment(tx, caller, 'image_url', fields.image_url);
    const { id } = only(
      await tx
        .insert(newsPosts)
        .values({ ...fields, company_id: caller.company_id, listed_at: now })
        .returning({ id: newsPosts.id }),
    );
    await addPools(tx, caller, id, pool_ids);
    return findPost(tx, caller, id);
  });

export const updatePost: Handler<typeof newsRoutes.update> = (
  { db, caller },
  { id, revision, pool_ids, ...fields },
) =>
  db.transaction(async (tx) => {
    const post = await lockPost(tx, caller, id);
    validateRevision(post, revision, 'post');
    await validateImageAttachment(tx, caller, 'image_url', fields.image_url, post.image_url);
    if (post.published_at) {
      validateAudience({ pool_ids });
      if (pool_ids.some((pool) => !post.pool_ids.includes(pool))) await enqueue(tx, announcePost, { id });
    }
    await tx.delete(newsPools).where(eq(newsPools.post_id, id));
    await addPools(tx, caller, id, pool_ids);
    await change(tx, id, { ...fields, revision: post.revision + 1 });
    return findPost(tx, caller, id);
  });

export const publishPost: Handler<typeof newsRoutes.publish> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    const post = await lockPost(tx, caller, id);
    if (post.published_at) return post;
    validateAudience(post);
    await enqueue(tx, announcePost, { id });
    return { ...post, ...(await change(tx, id, { published_at: now, listed_at: now })) };
  });

export const takePostDown: Handler<typeof newsRoutes.takeDown> = ({ db, caller }, { id }) =>
  db.transaction(async (tx) => {
    const post = await lockPost(tx, caller, id);
    await enqueue(tx, announcePost, { id });
    return { ...post, ...(await change(tx, id, { published_at: null, pinned: false })) };
  });

export const pinPost: Handler<typeof newsRoutes.pin> = ({ db, caller }, { id, pinned }) =>
  db.transaction(async (tx) => {
    const post = await lockPost(tx, caller, id);
    if (pinned && !post.published_at) throw invalid('Publish this post before you pin it.');
    return { ...post, ...(await change(tx, id, { pinned })) };
  });

export const deleteDraft: Handler<typeof newsRoutes.remove> = ({ db, caller }, { id }) =>
  db.transaction(async (tx) => {
    const post = await lockPost(tx, caller, id);
    if (post.published_at) throw invalid('Take this post down before you delete it.');
    await tx.delete(newsPosts).where(eq(newsPosts.id, id));
    return {};
  });
