import { eq, sql } from 'drizzle-orm';
import { companies } from '../companies/schema';
import { broadcast } from '../notices/notify';
import { notices } from '../notices/schema';
import type { Task } from '../platform/tasks/task';
import { newsPosts } from './schema';

/** Brings inboxes in line with a post: one notice for each member while it is published, and none otherwise. */
export const announcePost: Task<{ id: string }> = {
  name: 'announce_post',
  run: ({ db }, { id }) =>
    db.transaction(async (tx) => {
      const once = `news:${id}`;
      const thisPost = eq(newsPosts.id, id);
      // Two runs take turns. A lock on the row would also hold up staff for as long as the broadcast takes.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${once}))`);
      const [post] = await tx
        .select({ title: newsPosts.title, published_at: newsPosts.published_at, company: companies.name })
        .from(newsPosts)
        .innerJoin(companies, eq(companies.id, newsPosts.company_id))
        .where(thisPost);
      if (!post?.published_at) {
        await tx.delete(notices).where(eq(notices.once, once));
        await tx.update(newsPosts).set({ reached: 0 }).where(thisPost);
        return;
      }
      const told = await broadcast(
        tx,
        sql`select distinct user_id from news_pools join pool_members using (pool_id) where post_id = ${id} and status = 'member'`,
        { topic: 'news', title: post.title, body: `News from ${post.company}`, link: `/news/${id}`, once },
      );
      await tx
        .update(newsPosts)
        .set({ reached: sql`reached + ${told}` })
        .where(thisPost);
    }),
};
