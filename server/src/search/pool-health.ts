import type { searchRoutes, SkillSupply } from '@shoal/core/contract/search';
import { dateIn } from '@shoal/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import { jobs, jobSkills } from '../jobs/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { readDataVersion, VersionedCache } from '../platform/db/versioned-cache';
import { refreshIndex } from './indexing';
import { readSupply } from './supply';

type SkillDemand = Omit<SkillSupply, 'available'> & { name_key: string };

const LISTED_SKILL_COUNT = 30;
const MAX_CACHED_SKILLS = 50_000;

const demandCache = new VersionedCache<SkillDemand[]>(MAX_CACHED_SKILLS, (skills) => skills.length + 1);

async function getDemand(db: Db, companyId: string): Promise<SkillDemand[]> {
  return demandCache.getOrLoad(companyId, await readDataVersion(db, [jobs], companyId), () =>
    db
      .select({
        name: sql<string>`min(${jobSkills.name} collate "C")`,
        name_key: jobSkills.name_key,
        min_level: jobSkills.min_level,
        openings: sql<number>`sum(${jobs.openings} - ${jobs.filled})::int`,
      })
      .from(jobs)
      .innerJoin(jobSkills, eq(jobSkills.job_id, jobs.id))
      .where(and(eq(jobs.company_id, companyId), eq(jobs.status, 'open')))
      .groupBy(jobSkills.name_key, jobSkills.min_level)
      .orderBy(jobSkills.name_key, jobSkills.min_level)
      .execute(),
  );
}

/** Fewest people per opening first, then most openings. */
function compareShortages(first: SkillSupply, second: SkillSupply): number {
  return (
    first.available * second.openings - second.available * first.openings || second.openings - first.openings
  );
}

export const readPoolHealth: Handler<typeof searchRoutes.poolHealth> = async ({ db, caller, now }) => {
  await refreshIndex(db);
  const [demand, countAvailable] = await Promise.all([
    getDemand(db, caller.company_id),
    readSupply(db, caller.company_id, dateIn(caller.company_zone, now)),
  ]);
  const skills = demand.map(({ name, name_key, min_level, openings }) => ({
    name,
    min_level,
    openings,
    available: countAvailable(name_key, min_level),
  }));
  return { skills: skills.sort(compareShortages).slice(0, LISTED_SKILL_COUNT), needed: skills.length };
};
