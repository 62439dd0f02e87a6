import { CHANNELS, NOTICE_TOPICS } from '@shoal/core/contract/notices';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { instant, instantOfInsert, owner } from '../platform/db/columns';

export const noticeTopic = pgEnum('notice_topic', NOTICE_TOPICS);
export const noticeChannel = pgEnum('notice_channel', CHANNELS);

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
    mailed_at: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.user_id, table.seq] }),
    index().on(table.batch, table.seq),
    index('notices_unread')
      .on(table.user_id)
      .where(sql`read_at is null`),
    uniqueIndex()
      .on(table.once, table.user_id)
      .where(sql`once is not null`),
    index()
      .on(table.about_user_id)
      .where(sql`about_user_id is not null`),
  ],
);

/** Everything is on until its owner turns it off. */
export const mutedTopics = pgTable(
  'muted_topics',
  {
    user_id: owner(() => users.id),
    topic: noticeTopic().notNull(),
    channel: noticeChannel().notNull(),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.topic, table.channel] })],
);

export const phones = pgTable('phones', {
  user_id: owner(() => users.id).primaryKey(),
  /** Null until a number is verified. */
  number: text(),
  /** Of the number that waits to be verified together with its code. */
  code_hash: text(),
  code_expires_at: instant().notNull(),
  tries: smallint().notNull(),
});
