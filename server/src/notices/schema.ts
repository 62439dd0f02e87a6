import { NOTICE_TOPICS } from '@shoal/core/contract/notices';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { instant, instantOfInsert, owner } from '../platform/db/columns';

export const noticeTopic = pgEnum('notice_topic', NOTICE_TOPICS);

export const notices = pgTable(
  'notices',
  {
    id: uuid().notNull().defaultRandom(),
    user_id: owner(() => users.id),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Shared by the notices that one statement wrote, which are delivered together. */
    batch: uuid().notNull(),
    topic: noticeTopic().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    needs_action: boolean().notNull().default(false),
    once: text(),
    about_user_id: uuid(),
    created_at: instantOfInsert(),
    read_at: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.seq] }),
    index().on(table.batch),
    uniqueIndex()
      .on(table.once, table.user_id)
      .where(sql`once is not null`),
    index()
      .on(table.about_user_id)
      .where(sql`about_user_id is not null`),
  ],
);
