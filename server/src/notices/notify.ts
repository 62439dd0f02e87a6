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

async function insertNotices(tx: Db, source: SQL): Promise<number> {
  const batch = randomUUID();
  const { rowCount } = await tx.execute(sql`
    insert into notices (batch, user_id, needs_action, ${COLUMNS})
    select ${batch}::uuid, user_id, coalesce(needs_action, false), ${COLUMNS} from ${source}
    on conflict (once, user_id) where once is not null do nothing`);
  if (rowCount) await enqueue(tx, deliverNotices, { batch });
  return rowCount ?? 0;
}

/**
 * Inserts `notices` and enqueues their delivery, so `tx` must be the transaction of the cause. Skips recipients whose
 * account is deleted. Returns the number inserted.
 */
export async function notify(tx: Db, notices: NoticeFor[]): Promise<number> {
  if (notices.length === 0) return 0;
  return insertNotices(
    tx,
    sql`
      json_to_recordset(${JSON.stringify(notices)}::json) as notice(user_id uuid, ${TYPES})
      where (select deleted_at is null from users where users.id = notice.user_id)`,
  );
}

/** Sends `notice` to `audience`, a query for the distinct `user_id`s of existing accounts. Use a job for a large one. */
export function broadcast(tx: Db, audience: SQLWrapper, notice: NoticeText): Promise<number> {
  // Sorting makes the index writes sequential, and gives two runs of one broadcast the same lock order.
  const sortedAudience = sql`select user_id from (${audience}) audience order by user_id`;
  return insertNotices(
    tx,
    sql`(${sortedAudience}) audience, json_to_record(${JSON.stringify(notice)}::json) as notice(${TYPES})`,
  );
}

/** Like `broadcast`, for notices whose text is built in SQL: `query` has a column for every field of `NoticeFor`. */
export function notifyFrom(tx: Db, query: SQLWrapper): Promise<number> {
  return insertNotices(tx, sql`(${query}) notice`);
}
