import type { searchRoutes } from '@shoal/core/contract/search';
import { LIMITS } from '@shoal/core/limits';
import { dateIn } from '@shoal/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import { jobs, jobSkills } from '../jobs/schema';
import type { Handler } from '../platform/area';
import { countMembers } from './postings';
import { hasSkill, isAvailableBy, isSkillTerm } from './terms';

const LISTED_SKILL_COUNT = 30;

const openings = sql<number>`sum(${jobs.openings} - ${jobs.filled})::int`;

/** An estimate that reads no bitmap: the number of people in any company who list the skill at that level. */
const estimatedSupply = sql`(
  select coalesce(sum(people), 0)::float from search_postings where ${isSkillTerm(jobSkills.name_key, jobSkills.min_level)})`;

export const readPoolHealth: Handler<typeof searchRoutes.poolHealth> = async ({ db, caller, now }) => {
  const today = dateIn(caller.company_zone, now);
  const requiredSkills = await db
    .select({
      name: sql<string>`min(${jobSkills.name} collate "C")`,
      min_level: jobSkills.min_level,
      openings,
      totalCount: sql<number>`(count(*) over ())::int`,
    })
    .from(jobs)
    .innerJoin(jobSkills, eq(jobSkills.job_id, jobs.id))
    .where(and(eq(jobs.company_id, caller.company_id), eq(jobs.status, 'open')))
    .groupBy(jobSkills.name_key, jobSkills.min_level)
    .orderBy(sql`${estimatedSupply} / greatest(${openings}, 1)`, jobSkills.name_key, jobSkills.min_level)
    .limit(LIMITS.poolHealthSkills);
  const availableCounts = await countMembers(
    db,
    { company_id: caller.company_id, pool_ids: [] },
    requiredSkills.map((skill) => hasSkill(skill, today)),
    isAvailableBy(today),
  );
  const skills = requiredSkills
    .map((skill, index) => ({ ...skill, available: availableCounts[index] ?? 0 }))
    .sort((a, b) => a.available / a.openings - b.available / b.openings || b.openings - a.openings);
  return { skills: skills.slice(0, LISTED_SKILL_COUNT), needed: requiredSkills[0]?.totalCount ?? 0 };
};
