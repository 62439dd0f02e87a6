import type { redeploymentRoutes } from '@shoal/core/contract/redeployment';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { PLACED_AGAIN_DAYS, ROLL_OFF_DAYS, suggestJobs } from '@shoal/core/rules/redeployment';
import type { Stage } from '@shoal/core/rules/stages';
import { and, between, countDistinct, eq, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { assignmentVisibleTo, nextEndFirst } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { selectLocalToday, selectLocalDate, todayByZone } from '../assignments/zones';
import { getOpenJobIndex } from '../jobs/open-jobs';
import { jobs } from '../jobs/schema';
import type { Handler, Result } from '../platform/area';
import { toPage } from '../platform/db/keyset';
import { only, rowsOf, subquery } from '../platform/db/sql';
import { readDataVersion, VersionedCache } from '../platform/db/versioned-cache';
import { selectFitColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';

const { id, company_id, job_id, talent_id, end_date } = assignments;

// Of two that end on one day, the id picks which counts as the later, so that nobody is listed twice.
const isFollowed = sql`exists (
  select from assignments later
  where later.talent_id = ${talent_id} and later.company_id = ${company_id}
    and (later.end_date, later.id) > (${end_date}, ${id}))`;

const isOutlasted = sql`exists (
  select from assignments later
  where later.talent_id = ${talent_id} and later.company_id = ${company_id} and later.end_date > ${end_date})`;

/** Matches the assignments that end from `minOffset` to `maxOffset` days after `today`. Excludes deleted talent. */
function buildEndDateFilter(
  caller: Staff,
  [minOffset, maxOffset]: [number, number],
  today: SQL,
  now: Date,
): SQL | undefined {
  // A local date is within one day of `utcDate`, so these constant bounds can use the index.
  const utcDate = dateIn('UTC', now);
  return and(
    assignmentVisibleTo(caller),
    isNull(assignments.frozen_at),
    between(end_date, addDays(utcDate, minOffset - 1), addDays(utcDate, maxOffset + 1)),
    // Without `coalesce` the planner expects 0.5% of the rows to match, and sorts them instead of using the index order.
    sql`coalesce(${end_date} - ${today} between ${minOffset} and ${maxOffset}, false)`,
  );
}

function buildRollOffFilter(caller: Staff, today: SQL, now: Date): SQL | undefined {
  return and(buildEndDateFilter(caller, [0, ROLL_OFF_DAYS], today, now), not(isFollowed));
}

export const listRollOffs: Handler<typeof redeploymentRoutes.list> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const today = await selectLocalToday(db, now);
  const people = db
    .select({
      ...selectFitColumns(),
      assignment_id: id,
      talent_id,
      talent_name: users.display_name,
      job_title: subquery<string>(sql`select title from jobs where jobs.id = ${job_id}`),
      end_date,
      days_left: sql<number>`${end_date} - ${today}`,
      available_from: sql<string>`(${end_date} + 1)::text`,
      pipelines: rowsOf<{ job_id: string; stage: Stage }>(
        sql`select job_id, stage from pipeline_entries entry where entry.talent_id = ${talent_id}`,
      ),
      position: nextEndFirst.position,
    })
    .from(assignments)
    .innerJoin(users, eq(users.id, talent_id))
    .innerJoin(profiles, eq(profiles.user_id, talent_id))
    .where(and(buildRollOffFilter(caller, today, now), nextEndFirst.after(cursor)))
    .orderBy(...nextEndFirst.order)
    .limit(limit + 1);
  const [rows, jobsVersion] = await Promise.all([people, readDataVersion(db, [jobs], caller.company_id)]);
  const openJobs = await getOpenJobIndex(db, caller.company_id, jobsVersion);

  const companyToday = dateIn(caller.company_zone, now);
  const rollOffs = rows.map((person) => {
    const { pipelines } = person;
    const hiredFor = pipelines.filter(({ stage }) => stage === 'hired').map((entry) => entry.job_id);
    const suggestedJobs = suggestJobs(openJobs, person, companyToday, hiredFor).map((job) => ({
      id: job.id,
      title: job.title,
      start_date: job.start_date,
      fit: job.fit,
      stage: pipelines.find((entry) => entry.job_id === job.id)?.stage ?? null,
    }));
    return { jobs: suggestedJobs, ...person };
  });
  return toPage(rollOffs, limit);
};

const MAX_CACHED_SUMMARIES = 1000;
const summaryCache = new VersionedCache<Result<typeof redeploymentRoutes.summary>>(MAX_CACHED_SUMMARIES);

/** The counts read every recent assignment, and depend only on `assignments` and on each time zone's date. */
export const getRedeploymentSummary: Handler<typeof redeploymentRoutes.summary> = async ({
  db,
  caller,
  now,
}) => {
  const dataVersion = await readDataVersion(db, [assignments], caller.company_id);
  const datesByZone = await todayByZone(db, now);
  return summaryCache.getOrLoad(caller.company_id, JSON.stringify([dataVersion, datesByZone]), async () => {
    const today = selectLocalDate(datesByZone);
    const rolling_off = await db.$count(assignments, buildRollOffFilter(caller, today, now));
    const recentCounts = await db
      .select({
        finished: countDistinct(talent_id),
        placed_again: sql<number>`(count(distinct ${talent_id}) filter (where ${isOutlasted}))::int`,
      })
      .from(assignments)
      .where(buildEndDateFilter(caller, [-PLACED_AGAIN_DAYS, -1], today, now));
    return { rolling_off, ...only(recentCounts) };
  });
};
