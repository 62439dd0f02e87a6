import type { JobFilters, jobRoutes, SkillGap } from '@shoal/core/contract/jobs';
import { TOP_LEVEL } from '@shoal/core/contract/skills';
import { type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { buildCandidateCte, findJobCandidate, IS_OPEN_AT_EMPLOYER, isPublishedToTalent } from './candidate';
import { needsUpTo } from './search-columns';

/** Matches jobs whose only unmet need is `gap_skill`, at `gap_level` or lower. Requires the `candidate` CTE. */
export function buildSkillGapFilter({ gap_skill, gap_level = TOP_LEVEL }: JobFilters): SQL | undefined {
  if (gap_skill === undefined) return undefined;
  const gapNeeds = sql.param(needsUpTo(gap_skill, gap_level));
  return sql`not jobs.needs <@ candidate.met_needs and jobs.needs <@ (candidate.met_needs || ${gapNeeds}::text[])`;
}

const mostJobsFirst = keyset('asc', sql`-jobs`, sql`name_key`, sql`min_level`);

/** A level also completes the jobs that need a lower one, so each level's count includes theirs. */
export const listSkillGaps: Handler<typeof jobRoutes.skillGaps> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const candidate = await findJobCandidate(db, caller);
  const { rows } = await db.execute<SkillGap & { position: string[] }>(sql`
    with ${buildCandidateCte(candidate, now)},
    unmet as materialized (
      select jobs.id, array(select need from unnest(jobs.needs) need where need <> all(candidate.met_needs)) as needs
      from candidate join jobs on ${IS_OPEN_AT_EMPLOYER}
      where (jobs.needs && candidate.met_needs or cardinality(jobs.needs) = 1) and ${isPublishedToTalent(caller)}
    ), by_need as (
      select left(needs[1], 1)::int as min_level, substr(needs[1], 3) as name_key, array_agg(id) as job_ids
      from unmet where cardinality(needs) = 1 group by needs[1]
    ), gaps as (
      select *, sum(cardinality(job_ids)) over (partition by name_key order by min_level)::int as jobs from by_need
    )
    select (select name from job_skills where job_id = job_ids[1] and name_key = gaps.name_key),
      min_level, jobs, ${mostJobsFirst.position} as position
    from gaps where ${mostJobsFirst.after(cursor) ?? sql`true`}
    order by ${sql.join(mostJobsFirst.order, sql`, `)} limit ${limit + 1}`);
  return toPage(rows, limit);
};
