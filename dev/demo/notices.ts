import type { RunningServer } from '@shoal/server/server';
import { sql } from 'drizzle-orm';

const UNREAD_NOTICE_COUNT = 3;
const MINUTES_BETWEEN_NOTICES = 317;

/** Seeding creates every notice within seconds. This spreads each user's over past days and marks the older ones read. */
export async function backdateNotices({ runtime: { db } }: RunningServer): Promise<void> {
  await db.execute(sql`
    update notices
    set created_at = created_at - make_interval(mins => ranked.newer_count * ${MINUTES_BETWEEN_NOTICES}::int),
      read_at = case when ranked.newer_count >= ${UNREAD_NOTICE_COUNT} then created_at else read_at end
    from (
      select user_id, seq, (row_number() over (partition by user_id order by seq desc) - 1)::int as newer_count
      from notices) ranked
    where (notices.user_id, notices.seq) = (ranked.user_id, ranked.seq)`);
}
