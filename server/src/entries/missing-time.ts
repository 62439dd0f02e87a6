import type { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import { notFound } from '@shoal/core/errors';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/queries';
import { assignmentVisibleTo, nextEndFirst } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { selectLocalToday } from '../assignments/zones';
import { companies } from '../companies/schema';
import { jobs } from '../jobs/schema';
import { notifyFrom } from '../notices/notify';
import type { DailyStep, Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { toPage } from '../platform/db/keyset';
import { isAnyOf, subquery } from '../platform/db/sql';

// The SQL fragments in this file require `assignments` joined to `companies`.

function getWeekStart(date: SQL): SQL {
  return sql`(${date} - (extract(dow from ${date})::int - companies.week_starts_on + 7) % 7)`;
}

/** True if the week has no submitted or approved hours. A "not worked" mark exempts it, unless it has draft hours. */
function isWeekMissing(weekStart: SQL): SQL {
  // `offset 0` keeps this an index probe. As an anti-join, the planner may hash all time entries.
  const hasHours = (statuses: SQL): SQL => sql`exists (
    select from time_entries logged
    where logged.assignment_id = assignments.id and logged.work_date between ${weekStart} and ${weekStart} + 6
      and logged.status in (${statuses}) offset 0)`;
  return sql`
    assignments.start_date <= ${weekStart} + 6 and assignments.end_date >= ${weekStart}
    and not ${hasHours(sql`'submitted', 'approved'`)}
    and not exists (
      select from weeks_not_worked marked
      where marked.assignment_id = assignments.id and marked.week_start = ${weekStart}
        and not ${hasHours(sql`'draft'`)})
    and assignments.frozen_at is null`;
}

/**
 * Selects `assignment_id, talent_id, week_start` for each missing week of the assignments that match `filter`,
 * from the week that contains `fromDate` to the last week that ends on or before `throughDate`.
 */
export function selectMissingWeeks(filter: SQL, fromDate: string, throughDate: string): SQL {
  return sql`
    select assignments.id as assignment_id, assignments.talent_id, week::date as week_start
    from assignments join companies on companies.id = assignments.company_id,
      generate_series(${getWeekStart(sql`${fromDate}::date`)}::timestamp, ${throughDate}::date - 6, '7 days') week
    where ${filter} and assignments.end_date >= ${fromDate}::date - 6 and ${isWeekMissing(sql`week::date`)}`;
}

/** SQL expressions for each assignment's previous week, in its own time zone. */
interface PreviousWeek {
  start: SQL<string>;
  isMissing: SQL;
  /** Notice deduplication keys: one reminder per week, one nudge per day. */
  reminderKey: SQL;
  nudgeKey: SQL;
}

/** The upper bound, over all time zones, on the days from the start of the previous week to today in UTC. */
const MAX_LOOKBACK_DAYS = 14;

async function getPreviousWeek(db: Db, now: Date): Promise<PreviousWeek> {
  const today = await selectLocalToday(db, now);
  const start = sql<string>`(${getWeekStart(today)} - 7)`;
  const earliestStart = addDays(dateIn('UTC', now), -MAX_LOOKBACK_DAYS);
  return {
    start,
    // The constant bound lets an index skip assignments that ended earlier.
    isMissing: sql`assignments.end_date >= ${earliestStart} and ${isWeekMissing(start)}`,
    reminderKey: sql`concat('missing-week:', assignments.id, ':', ${start})`,
    nudgeKey: sql`concat('nudge:', assignments.id, ':', ${today})`,
  };
}

interface MissingTimeNotice {
  title: string;
  deduplicationKey: SQL;
  senderId: string | null;
}

/** Notifies the talent of each assignment that matches `filter` and is missing `week`. Returns the notice count. */
function sendNotices(db: Db, week: PreviousWeek, filter: SQL, notice: MissingTimeNotice): Promise<number> {
  const notices = sql`
    select assignments.talent_id as user_id, 'entries'::notice_topic as topic, true as needs_action,
      ${notice.title}::text as title, ${notice.deduplicationKey} as once, ${notice.senderId}::uuid as about_user_id,
      format('Submit your hours for %s, or mark the week as not worked.', jobs.title) as body,
      format('/work?assignment=%s&week=%s', assignments.id, ${week.start}) as link
    from assignments
    join companies on companies.id = assignments.company_id
    join jobs on jobs.id = assignments.job_id
    where ${filter} and ${week.isMissing}`;
  return db.transaction((tx) => notifyFrom(tx, notices));
}

export const listMissingTime: Handler<typeof missingTimeRoutes.list> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const week = await getPreviousWeek(db, now);
  const rows = await db
    .select({
      assignment_id: assignments.id,
      week_start: week.start,
      talent_id: assignments.talent_id,
      talent_name: nameOf(assignments.talent_id),
      job_title: jobs.title,
      nudged_today: subquery<boolean>(
        sql`exists (select from notices where once = ${week.nudgeKey} and user_id = assignments.talent_id)`,
      ),
      position: nextEndFirst.position,
    })
    .from(assignments)
    .innerJoin(companies, eq(companies.id, assignments.company_id))
    .innerJoin(jobs, eq(jobs.id, assignments.job_id))
    .where(and(assignmentVisibleTo(caller), week.isMissing, nextEndFirst.after(cursor)))
    .orderBy(...nextEndFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const sendNudges: Handler<typeof missingTimeRoutes.sendNudges> = async (
  { db, caller, now },
  { assignment_ids },
) => {
  const week = await getPreviousWeek(db, now);
  const filter = sql`${assignmentVisibleTo(caller)} and ${isAnyOf(assignments.id, assignment_ids)}`;
  if ((await db.$count(assignments, filter)) < assignment_ids.length) throw notFound('assignment');
  const sent_count = await sendNotices(db, week, filter, {
    title: `${caller.display_name} is waiting for last week's hours`,
    deduplicationKey: week.nudgeKey,
    senderId: caller.id,
  });
  return { sent_count };
};

export const sendMissingTimeReminders: DailyStep = async ({ db, clock }) => {
  const now = clock();
  const week = await getPreviousWeek(db, now);
  // A backdated assignment gets a grace period of one day before its first reminder.
  const filter = sql`assignments.created_at < ${now}::timestamptz - interval '1 day'`;
  await sendNotices(db, week, filter, {
    title: "Last week's hours are missing",
    deduplicationKey: week.reminderKey,
    senderId: null,
  });
};
