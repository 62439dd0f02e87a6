import type { Page } from '@shoal/core/contract/fields';
import type { Job, jobRoutes, ListedJob } from '@shoal/core/contract/jobs';
import type { Parsed } from '@shoal/core/contract/route';
import { LIMITS } from '@shoal/core/limits';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit, FIT_POINTS, fitScore } from '@shoal/core/rules/fit';
import { applicationStatus, type Stage } from '@shoal/core/rules/stages';
import { matchKey } from '@shoal/core/rules/text';
import { and, type SQL, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { matching, publishedTo } from './queries';
import { findSeeker, NEEDS_MET, openJobsFor, poolIdsOf, type Seeker } from './seeker';
import { completedBy } from './skill-gaps';

const COUNTS = Array.from({ length: LIMITS.jobSkills + 1 }, (_, count) => count);
const skillPoints = COUNTS.map((required) =>
  COUNTS.map((met) => fitScore({ required, met, available: false, located: false })),
);
const SKILL_POINTS = sql.raw(`(array${JSON.stringify(skillPoints)})`);
const BEST_WITH_NO_SKILL = fitScore({ required: 1, met: 0, available: true, located: true });

function scoreFor({ available_from, city, remote_ok }: Seeker): SQL {
  return sql`${SKILL_POINTS}[cardinality(jobs.needs) + 1][${NEEDS_MET} + 1]
    + case when jobs.start_date >= ${available_from} then ${FIT_POINTS.availability} else 0 end
    + case when jobs.city_key = ${matchKey(city)} or jobs.remote and ${remote_ok} then ${FIT_POINTS.location} else 0 end`;
}

const byFit = keyset('desc', sql`score`, sql`posted`, sql`job_id`);
const ORDER = sql.join(byFit.order, sql`, `);

type Row = ListedJob &
  Pick<Job, 'skills'> & { time_zone: string; stage: Stage; known_to_talent: boolean; position: string[] };

/** Requires `known_to_talent`: otherwise a missing job would reveal the rejection of an entry that staff created. */
function hasNoDecision(caller: Talent): SQL {
  return sql`jobs.id not in (
    select job_id from pipeline_entries where talent_id = ${caller.id} and known_to_talent and stage in ('hired', 'rejected'))`;
}

export async function listJobsByFit(
  db: Db,
  caller: Talent,
  { cursor, limit, ...filters }: Parsed<typeof jobRoutes.list>,
  now: Date,
): Promise<Page<ListedJob>> {
  const seeker = await findSeeker(db, caller);
  const poolIds = poolIdsOf(seeker).filter((id) => id === (filters.pool_id ?? id));
  const jobFilter = and(
    matching(filters),
    completedBy(filters),
    publishedTo(poolIds),
    hasNoDecision(caller).if(filters.exclude_decided),
  );
  const selectTopJobs = (condition: SQL): SQL => sql`
    select * from (
      select jobs.id as job_id, jobs.created_at as posted, ${scoreFor(seeker)} as score
      from ${openJobsFor(seeker, now)} where ${and(condition, jobFilter)}
    ) scored where ${byFit.after(cursor) ?? sql`true`} order by ${ORDER} limit ${limit + 1}`;
  const earnsSkillPoints = sql`(jobs.needs && seeker.meets or cardinality(jobs.needs) = 0)`;
  const { rows } = await db.execute<Row>(sql`
    with with_skill_points as (${selectTopJobs(earnsSkillPoints)}),
    without_skill_points as (${selectTopJobs(sql`not ${earnsSkillPoints} and (select count(*) from with_skill_points where score > ${BEST_WITH_NO_SKILL}) <= ${limit}`)})
    select jobs.id, company_id, title, city, remote, start_date, end_date, openings, filled, status, skills,
      company.name as company_name, company.time_zone, entry.*, ${byFit.position} as position
    from (table with_skill_points union all table without_skill_points order by ${ORDER} limit ${limit + 1}) ranked
    join jobs on jobs.id = job_id
    join companies company on company.id = company_id
    left join lateral (
      select stage, known_to_talent from pipeline_entries where talent_id = ${caller.id} and job_id = jobs.id
    ) entry on true
    order by ${ORDER}`);
  const page = toPage(rows, limit);
  const items = page.items.map((job) => ({
    ...job,
    fit: assessFit(job, seeker, dateIn(job.time_zone, now)),
    application: applicationStatus(job),
  }));
  return { ...page, items };
}
