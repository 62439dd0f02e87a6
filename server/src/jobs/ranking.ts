import type { Page } from '@shoal/core/contract/fields';
import type { Job, jobRoutes, ListedJob } from '@shoal/core/contract/jobs';
import type { Parsed } from '@shoal/core/contract/route';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { dateIn } from '@shoal/core/rules/dates';
import { assessIndexedFit, FIT_POINTS, fitScore, indexSkills } from '@shoal/core/rules/fit';
import { applicationStatus, type Stage } from '@shoal/core/rules/stages';
import { matchKey } from '@shoal/core/rules/text';
import { and, type SQL, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import {
  buildCandidateCte,
  findJobCandidate,
  IS_OPEN_AT_EMPLOYER,
  isPublishedToTalent,
  type JobCandidate,
} from './candidate';
import { matching } from './queries';
import { buildSkillGapFilter } from './skill-gaps';

const SKILL_COUNTS = Array.from({ length: LIMITS.jobSkills + 1 }, (_, index) => index);
const skillPointsTable = SKILL_COUNTS.map((required) =>
  SKILL_COUNTS.map((met) => fitScore({ required, met, available: false, located: false })),
);
/** `fitScore` as a SQL lookup table, indexed by `[required + 1][met + 1]`, so that the formula stays in core. */
const SKILL_POINTS = sql.raw(`(array${JSON.stringify(skillPointsTable)})`);
const MAX_SCORE_WITHOUT_SKILLS = fitScore({ required: 1, met: 0, available: true, located: true });

const byFit = keyset('desc', sql`score`, sql`job_created_at`, sql`job_id`);
const FIT_ORDER = sql.join(byFit.order, sql`, `);

type RankedRow = Omit<Job, 'description' | 'pool_ids'> & {
  stage: Stage;
  known_to_talent: boolean;
  position: string[];
};

/** The sort key columns, with only the availability and location points in `score`. */
function buildSortColumns({ available_from, city, remote_ok }: JobCandidate): SQL {
  return sql`jobs.id as job_id, jobs.created_at as job_created_at,
    case when jobs.start_date >= ${available_from} then ${FIT_POINTS.availability} else 0 end
    + case when jobs.city_key = ${matchKey(city)} or jobs.remote and ${remote_ok} then ${FIT_POINTS.location} else 0 end as score`;
}

/** Scores the jobs that have a met need, or no needs. `offset 0` keeps the plan at one GIN lookup per need. */
function selectMatchedJobs(sortColumns: SQL, jobFilter: SQL | undefined): SQL {
  return sql`
    select job_id, job_created_at, score + ${SKILL_POINTS}[required_count + 1][count(*) + 1] as score
    from candidate, unnest(candidate.met_needs) need, lateral (
      select ${sortColumns}, cardinality(jobs.needs) as required_count
      from jobs where jobs.needs @> array[need] and ${IS_OPEN_AT_EMPLOYER} and ${jobFilter} offset 0
    ) need_match
    group by job_id, job_created_at, need_match.score, required_count
    union all
    select job_id, job_created_at, score + ${FIT_POINTS.skills} from (
      select ${sortColumns} from candidate join jobs on ${IS_OPEN_AT_EMPLOYER}
      where cardinality(jobs.needs) = 0 and ${jobFilter}
    ) without_needs`;
}

/** Requires `known_to_talent`: otherwise a missing job would reveal the rejection of an entry that staff created. */
function hasNoDecision(caller: Talent): SQL {
  return sql`jobs.id not in (
    select job_id from pipeline_entries where talent_id = ${caller.id} and known_to_talent and stage in ('hired', 'rejected'))`;
}

function buildListedJobs(
  rows: Omit<RankedRow, 'position'>[],
  candidate: JobCandidate,
  now: Date,
): ListedJob[] {
  const employersById = new Map(
    candidate.employers.map(({ id, name, time_zone }) => [
      id,
      { name, skillIndex: indexSkills(candidate, dateIn(time_zone, now)) },
    ]),
  );
  return rows.map((row) => {
    const { name, skillIndex } = found(employersById.get(row.company_id), 'company');
    return {
      ...row,
      company_name: name,
      fit: assessIndexedFit(row, candidate, skillIndex),
      application: applicationStatus(row),
    };
  });
}

export async function listJobsByFit(
  db: Db,
  caller: Talent,
  { cursor, limit, ...filters }: Parsed<typeof jobRoutes.list>,
  now: Date,
): Promise<Page<ListedJob>> {
  const candidate = await findJobCandidate(db, caller);
  const sortColumns = buildSortColumns(candidate);
  const jobFilter = and(
    matching(filters),
    buildSkillGapFilter(filters),
    isPublishedToTalent(caller, filters.pool_id),
    hasNoDecision(caller).if(filters.exclude_decided),
  );
  const selectPage = (scoredJobs: SQL): SQL =>
    sql`select * from (${scoredJobs}) scored where ${byFit.after(cursor) ?? sql`true`} order by ${FIT_ORDER} limit ${limit + 1}`;
  // The count is a one-time filter: the scan is skipped when matched jobs that outrank all of these fill the page.
  const unmatchedJobs = sql`
    select ${sortColumns} from candidate join jobs on ${IS_OPEN_AT_EMPLOYER}
    where (select count(*) from matched_page where score > ${MAX_SCORE_WITHOUT_SKILLS}) <= ${limit}
      and ${jobFilter} and jobs.id not in (select job_id from matched_jobs)`;
  const { rows } = await db.execute<RankedRow>(sql`
    with ${buildCandidateCte(candidate, now)},
    matched_jobs as (${selectMatchedJobs(sortColumns, jobFilter)}),
    matched_page as (${selectPage(sql`table matched_jobs`)}),
    unmatched_page as (${selectPage(unmatchedJobs)})
    select job.*, entry.*, ${byFit.position} as position
    from (${selectPage(sql`table matched_page union all table unmatched_page`)}) ranked
    cross join lateral (
      select id, company_id, title, city, remote, start_date, end_date, openings, filled, status, skills
      from jobs where id = ranked.job_id offset 0
    ) job
    left join lateral (
      select stage, known_to_talent from pipeline_entries where talent_id = ${caller.id} and job_id = job.id
    ) entry on true
    order by ${FIT_ORDER}`);
  const page = toPage(rows, limit);
  return { ...page, items: buildListedJobs(page.items, candidate, now) };
}
