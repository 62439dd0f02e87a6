import { randomUUID } from 'node:crypto';
import type { NoticeTopic } from '@shoal/core/contract/notices';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { enqueue } from '../platform/tasks/task';
import { deliverNotices } from './delivery';

export interface NoticeText {
  topic: NoticeTopic;
  title: string;
  body: string;
  /** The address of its subject in the app. */
  link: string;
  /** It waits for the reader to do something, so it is worth an e-mail. */
  needs_action?: boolean;
  /** Names the cause. Nobody gets two notices with the same `once`. */
  once?: string;
  /** Whom the text names. The notice goes when they delete their account. */
  about_user_id?: string;
}

export type NoticeFor = NoticeText & { user_id: string };

const COLUMNS = sql.raw('topic, title, body, link, once, about_user_id');
const TYPES = sql.raw(
  'topic notice_topic, title text, body text, link text, once text, about_user_id uuid, needs_action boolean',
);

async function write(db: Db, source: SQL): Promise<number> {
  const batch = randomUUID();
  const { rowCount } = await db.execute(sql`
    insert into notices (batch, user_id, needs_action, ${COLUMNS})
    select ${batch}::uuid, user_id, coalesce(needs_action, false), ${COLUMNS} from ${source}
    on conflict (once, user_id) where once is not null do nothing`);
  if (rowCount) await enqueue(db, deliverNotices, { batch });
  return rowCount ?? 0;
}

/** Writes inbox rows and queues their alerts. Give it the transaction of the cause. Returns how many were new. */
export async function notify(db: Db, list: NoticeFor[]): Promise<number> {
  if (list.length === 0) return 0;
  return write(db, sql`json_to_recordset(${JSON.stringify(list)}::json) as notice(user_id uuid, ${TYPES})`);
}

/** One notice for everyone in `audience`, a query that gives distinct `user_id`s. Call it from a job if they are many. */
export function broadcast(db: Db, audience: SQLWrapper, notice: NoticeText): Promise<number> {
  return write(
    db,
    sql`(${audience}) audience, json_to_record(${JSON.stringify(notice)}::json) as notice(${TYPES})`,
  );
}

/** Notices that the database words by itself: `query` gives a column for every field of `NoticeFor`. */
export function notifyFrom(db: Db, query: SQLWrapper): Promise<number> {
  return write(db, sql`(${query}) notice`);
}
