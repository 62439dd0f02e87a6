import type { searchRoutes, SkillSupply } from '@shoal/core/contract/search';
import { dateIn } from '@shoal/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import { jobs, jobSkills } from '../jobs/schema';
import type { Handler } from '../platform/area';
import { countAnywhere, countMembers } from './postings';
import { type Criterion, hasSkill, isAvailableBy } from './terms';

const MOST_SKILLS = 30;

type Need = Omit<SkillSupply, 'available'>;

function scarcestFirst(needs: Need[], people: number[]): SkillSupply[] {
  return needs
    .map((need, index) => ({ ...need, available: people[index] ?? 0 }))
    .sort((a, b) => a.available / a.openings - b.available / b.openings || b.openings - a.openings);
}

export const readPoolHealth: Handler<typeof searchRoutes.poolHealth> = async ({ db, caller, now }) => {
  const today = dateIn(caller.company_zone, now);
  const criteriaOf = (list: Need[]): Criterion[] => list.map((need) => hasSkill(need, today));
  const needs = await db
    .select({
      name: sql<string>`min(${jobSkills.name})`,
      min_level: jobSkills.min_level,
      openings: sql<number>`sum(${jobs.openings} - ${jobs.filled})::int`,
    })
    .from(jobs)
    .innerJoin(jobSkills, eq(jobSkills.job_id, jobs.id))
    .where(and(eq(jobs.company_id, caller.company_id), eq(jobs.status, 'open')))
    .groupBy(jobSkills.name_key, jobSkills.min_level)
    .orderBy(jobSkills.name_key, jobSkills.min_level);

  // Counting members exactly for thousands of skills is slow, so a rough count first picks the scarcest.
  const chosen =
    needs.length > MOST_SKILLS
      ? scarcestFirst(needs, await countAnywhere(db, criteriaOf(needs))).slice(0, MOST_SKILLS)
      : needs;
  const scope = { company_id: caller.company_id, pool_ids: [] };
  const available = await countMembers(db, scope, criteriaOf(chosen), isAvailableBy(today));
  return { skills: scarcestFirst(chosen, available), needed: needs.length };
};
