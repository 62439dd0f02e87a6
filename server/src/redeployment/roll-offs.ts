import type { redeploymentRoutes, RollOff } from '@shoal/core/contract/redeployment';
import { dateIn } from '@shoal/core/rules/dates';
import type { Candidate } from '@shoal/core/rules/fit';
import { suggestJobs } from '@shoal/core/rules/redeployment';
import type { Stage } from '@shoal/core/rules/stages';
import { and, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { nextEndFirst } from '../assignments/queries';
import { selectLocalDate, todayByZone, type ZoneDate } from '../assignments/zones';
import { getOpenJobIndex } from '../jobs/open-jobs';
import { jobs } from '../jobs/schema';
import type { Handler } from '../platform/area';
import { type Paging, toPage } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { rowsOf } from '../platform/db/sql';
import { readDataVersion } from '../platform/db/versioned-cache';
import { buildRollOffFilter } from './filters';

type RollOffRow = Omit<RollOff, 'jobs'> &
  Omit<Candidate, 'skills'> & {
    /** Parallel arrays, which PostgreSQL serializes several times faster than an array of objects. */
    packed_skills: [names: string[] | null, levels: number[]];
    pipelines: { job_id: string; stage: Stage }[];
    position: string;
  };

interface RollOffQuery extends Paging {
  caller: Staff;
  zoneDates: ZoneDate[];
}

const queryRollOffs = definePreparedQuery(
  ({ caller, zoneDates, cursor, limit }: Placeholders<RollOffQuery>) => {
    const today = selectLocalDate(zoneDates);
    return sql<RollOffRow>`
    select assignments.id as assignment_id, talent_id, display_name as talent_name, city, remote_ok,
      end_date, end_date - ${today} as days_left, end_date + 1 as available_from,
      (select title from jobs where jobs.id = job_id) as job_title,
      (select json_build_array(array_agg(name), array_agg(level)) from skills where user_id = users.id) as packed_skills,
      ${rowsOf(sql`select name, expires_on from certifications where user_id = users.id`)} as certifications,
      ${rowsOf(sql`select job_id, stage from pipeline_entries where talent_id = users.id`)} as pipelines,
      ${nextEndFirst.position} as position
    from assignments join users on users.id = talent_id join profiles on profiles.user_id = talent_id
    where ${and(buildRollOffFilter(caller, zoneDates), nextEndFirst.after(cursor))}
    order by ${sql.join(nextEndFirst.order, sql`, `)} limit ${limit + 1}`;
  },
);

function toCandidate({
  packed_skills,
  certifications,
  available_from,
  city,
  remote_ok,
}: RollOffRow): Candidate {
  const [names, levels] = packed_skills;
  const skills = (names ?? []).map((name, index) => ({ name, level: levels[index] ?? 0 }));
  return { skills, certifications, available_from, city, remote_ok };
}

export const listRollOffs: Handler<typeof redeploymentRoutes.list> = async ({ db, caller, now }, paging) => {
  const [zoneDates, jobsVersion] = await Promise.all([
    todayByZone(db, now),
    readDataVersion(db, [jobs], caller.company_id),
  ]);
  const rows = await queryRollOffs(db, { caller, zoneDates, ...paging });
  const openJobs = await getOpenJobIndex(db, caller.company_id, jobsVersion);

  const today = dateIn(caller.company_zone, now);
  const rollOffs = rows.map((row) => {
    const hiredJobIds = row.pipelines.filter(({ stage }) => stage === 'hired').map(({ job_id }) => job_id);
    const suggestedJobs = suggestJobs(openJobs, toCandidate(row), today, hiredJobIds).map(({ job, fit }) => ({
      id: job.id,
      title: job.title,
      start_date: job.start_date,
      fit,
      stage: row.pipelines.find(({ job_id }) => job_id === job.id)?.stage ?? null,
    }));
    return { jobs: suggestedJobs, ...row };
  });
  return toPage(rollOffs, paging.limit);
};
