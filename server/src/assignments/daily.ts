import { inDays, NOTICE_DAYS } from '@shoal/core/rules/assignments';
import { addDays, spellDate } from '@shoal/core/rules/dates';
import { sql } from 'drizzle-orm';
import { notifyFrom } from '../notices/notify';
import type { DailyStep } from '../platform/area';
import { STAFF_LINK, TALENT_LINK } from './notices';
import { todayByZone } from './zones';

/**
 * The dates that are near enough to be announced in a zone. All days ahead share one `occasion`, so a notice that
 * was missed goes out late but never twice; the date is part of it, so an assignment that moves is announced anew.
 */
function nearDays([time_zone, today]: [string, string]): object[] {
  return Array.from({ length: NOTICE_DAYS + 1 }, (_, days) => {
    const day = addDays(today, days);
    const occasion = `${day}:${days === 0 ? 'today' : 'ahead'}`;
    return { time_zone, day, occasion, spelled: spellDate(day), countdown: inDays(days) };
  });
}

export const announceStartsAndEnds: DailyStep = async ({ db, clock }) => {
  const days = (await todayByZone(db, clock())).flatMap(nearDays);
  const notices = sql`
    with near as (
      select * from json_to_recordset(${JSON.stringify(days)}::json)
        as near(time_zone text, day date, occasion text, spelled text, countdown text)
    ), due as (
      select id, job_id, company_id, talent_id, approver_id, near.*, 'starts' as verb, 'first' as edge
      from near join assignments on assignments.time_zone = near.time_zone and start_date = day
      union all
      select id, job_id, company_id, talent_id, approver_id, near.*, 'ends', 'last'
      from near join assignments on assignments.time_zone = near.time_zone and end_date = day
    )
    select reader.*, 'assignments'::notice_topic as topic, concat_ws(':', due.id, verb, occasion) as once
    from due
    join jobs on jobs.id = due.job_id
    join companies on companies.id = due.company_id
    join users talent on talent.id = due.talent_id and talent.deleted_at is null
    cross join lateral (values
      (talent.id, null::uuid, false, ${TALENT_LINK}::text || due.id,
        format('%s %s %s', jobs.title, verb, countdown),
        format('Your %s day with %s is %s.', edge, companies.name, spelled)),
      (due.approver_id, talent.id, verb = 'ends' and occasion like '%ahead', ${STAFF_LINK}::text || due.id,
        format('%s’s assignment %s %s', talent.display_name, verb, countdown),
        format('%s: the %s day is %s.', jobs.title, edge, spelled))
    ) reader(user_id, about_user_id, needs_action, link, title, body)`;
  await db.transaction(async (tx) => {
    // Two runs at once could write the same notices in different orders, and deadlock.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('announce starts and ends'))`);
    await notifyFrom(tx, notices);
  });
};
