import { REPORT_OUTCOMES } from '@shoal/core/contract/messages';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { companies } from '../companies/schema';
import { instant, instantOfInsert, owner, primaryId, reference } from '../platform/db/columns';

export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    /** In order, so that two people have one thread whoever starts it. */
    member_ids: uuid().array().notNull().unique(),
    started_by: reference(() => users.id),
    /** The company that last connected the two. Reports go to it, even once they share nothing. */
    company_id: uuid().references(() => companies.id, { onDelete: 'set null' }),
    last_seq: integer().notNull().default(0),
    last_message_at: instant(),
    created_at: instantOfInsert(),
  },
  (table) => [
    index().on(table.started_by, table.created_at),
    index().on(table.company_id),
    check('two_members_in_order', sql`cardinality(member_ids) = 2 and member_ids[1] < member_ids[2]`),
  ],
);

/** One person's side of a thread. */
export const threadMembers = pgTable(
  'thread_members',
  {
    thread_id: owner(() => threads.id),
    user_id: reference(() => users.id),
    other_id: reference(() => users.id),
    /** Orders the list. Null keeps out of it a thread that the other person opened and never wrote in. */
    active_at: instant(),
    read_seq: integer().notNull().default(0),
    unread_count: integer().notNull().default(0),
    /** When `unread_count` last rose from 0. Null once the thread is read or its reminder was sent. */
    unread_since: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.thread_id, table.user_id] }),
    index().on(table.user_id, table.active_at, table.thread_id),
    index('thread_members_unread')
      .on(table.user_id)
      .where(sql`unread_count > 0`),
    index()
      .on(table.unread_since)
      .where(sql`unread_since is not null`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    thread_id: owner(() => threads.id),
    seq: integer().notNull(),
    sender_id: owner(() => users.id),
    client_id: text(),
    body: text().notNull(),
    sent_at: instantOfInsert(),
    read_at: instant(),
  },
  (table) => [
    unique().on(table.thread_id, table.seq),
    unique().on(table.sender_id, table.client_id, table.thread_id),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    user_id: owner(() => users.id),
    blocked_id: owner(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.blocked_id] }), index().on(table.blocked_id)],
);

export const reportOutcome = pgEnum('report_outcome', REPORT_OUTCOMES);

export const messageReports = pgTable(
  'message_reports',
  {
    id: primaryId(),
    /** Unique, because only a message's one recipient can report it. */
    message_id: owner(() => messages.id).unique(),
    company_id: owner(() => companies.id),
    reporter_id: owner(() => users.id),
    /** A copy of `messages.body`, which is cleared when an admin removes the message. */
    body: text().notNull(),
    reason: text().notNull(),
    created_at: instantOfInsert(),
    outcome: reportOutcome(),
    handled_by: uuid().references(() => users.id),
  },
  (table) => [index().on(table.company_id, table.created_at, table.id), index().on(table.reporter_id)],
);
