import type { JobFilters, jobRoutes, SkillGap } from '@shoal/core/contract/jobs';
import { TOP_LEVEL } from '@shoal/core/contract/skills';
import { type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { publishedTo } from './queries';
import { needsUpTo } from './search-columns';
import { findSeeker, openJobsFor, poolIdsOf } from './seeker';

/** Of `openJobsFor`, those for which the seeker lacks only this skill. */
export function completedBy({ gap_skill, gap_level = TOP_LEVEL }: JobFilters): SQL | undefined {
  if (gap_skill === undefined) return undefined;
  const gained = sql.param(needsUpTo(gap_skill, gap_level));
  return sql`not jobs.needs <@ seeker.meets and jobs.needs <@ (seeker.meets || ${gained}::text[])`;
}

const mostJobsFirst = keyset('asc', sql`-jobs`, sql`name_key`, sql`min_level`);

/** A level also completes the jobs that need a lower one, so each level's count includes theirs. */
export const listSkillGaps: Handler<typeof jobRoutes.skillGaps> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const seeker = await findSeeker(db, caller);
  const { rows } = await db.execute<SkillGap & { position: string[] }>(sql`
    with lacking as materialized (
      select jobs.id, array(select need from unnest(jobs.needs) need where need <> all(seeker.meets)) as needs
      from ${openJobsFor(seeker, now)}
      where (jobs.needs && seeker.meets or cardinality(jobs.needs) = 1) and ${publishedTo(poolIdsOf(seeker))}
    ), by_need as (
      select left(needs[1], 1)::int as min_level, substr(needs[1], 3) as name_key, array_agg(id) as job_ids
      from lacking where cardinality(needs) = 1 group by needs[1]
    ), gaps as (
      select *, sum(cardinality(job_ids)) over (partition by name_key order by min_level)::int as jobs from by_need
    )
    select (select name from job_skills where job_id = job_ids[1] and name_key = gaps.name_key),
      min_level, jobs, ${mostJobsFirst.position} as position
    from gaps where ${mostJobsFirst.after(cursor) ?? sql`true`}
    order by ${sql.join(mostJobsFirst.order, sql`, `)} limit ${limit + 1}`);
  return toPage(rows, limit);
};
