import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { files } from '../files/schema';
import { instant, instantOfInsert, owner, primaryId } from '../platform/db/columns';
import { pools } from '../pools/schema';

export const newsPosts = pgTable(
  'news_posts',
  {
    id: primaryId(),
    company_id: owner(() => companies.id),
    title: text().notNull(),
    body: text().notNull(),
    image_url: text().references(() => files.url),
    pinned: boolean().notNull().default(false),
    /** How many members were told of it. */
    reached: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    published_at: instant(),
    /** Orders the feed: when it was written, and then when it was last published. */
    listed_at: instantOfInsert(),
  },
  (table) => [
    index().on(table.company_id, table.pinned, table.listed_at, table.id),
    index()
      .on(table.image_url)
      .where(sql`image_url is not null`),
    check('drafts_are_not_pinned', sql`published_at is not null or not pinned`),
  ],
);

export const newsPools = pgTable(
  'news_pools',
  { post_id: owner(() => newsPosts.id), pool_id: owner(() => pools.id) },
  (table) => [
    primaryKey({ columns: [table.post_id, table.pool_id] }),
    index().on(table.pool_id, table.post_id),
  ],
);

export const newsReads = pgTable(
  'news_reads',
  { post_id: owner(() => newsPosts.id), user_id: owner(() => users.id) },
  (table) => [primaryKey({ columns: [table.user_id, table.post_id] }), index().on(table.post_id)],
);
