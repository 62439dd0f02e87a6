import type { searchRoutes, SkillSupply } from '@shoal/core/contract/search';
import { LIMITS } from '@shoal/core/limits';
import { dateIn } from '@shoal/core/rules/dates';
import { and, eq, sql } from 'drizzle-orm';
import { jobs, jobSkills } from '../jobs/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { readDataVersion, VersionedCache } from '../platform/db/versioned-cache';
import { countSupply, estimateSupply, readWorkforce, type Workforce } from './supply';

type SkillDemand = Omit<SkillSupply, 'available'>;

const LISTED_SKILL_COUNT = 30;
const MAX_CACHED_SKILLS = 50_000;

const demandCache = new VersionedCache<SkillDemand[]>(MAX_CACHED_SKILLS, (skills) => skills.length + 1);
const shortageCache = new VersionedCache<SkillSupply[]>(MAX_CACHED_SKILLS, (skills) => skills.length + 1);

async function readDemand(db: Db, companyId: string): Promise<SkillDemand[]> {
  return db
    .select({
      name: sql<string>`min(${jobSkills.name} collate "C")`,
      min_level: jobSkills.min_level,
      openings: sql<number>`sum(${jobs.openings} - ${jobs.filled})::int`,
    })
    .from(jobs)
    .innerJoin(jobSkills, eq(jobSkills.job_id, jobs.id))
    .where(and(eq(jobs.company_id, companyId), eq(jobs.status, 'open')))
    .groupBy(jobSkills.name_key, jobSkills.min_level)
    .orderBy(jobSkills.name_key, jobSkills.min_level);
}

/** The `limit` skills with the fewest people per opening. `peopleCounts` is indexed like `skills`. */
function findScarcestSkills(skills: SkillDemand[], peopleCounts: number[], limit: number): SkillSupply[] {
  return skills
    .map(({ name, min_level, openings }, index) => ({
      name,
      min_level,
      openings,
      available: peopleCounts[index] ?? 0,
    }))
    .sort(
      (first, second) =>
        first.available * second.openings - second.available * first.openings ||
        second.openings - first.openings,
    )
    .slice(0, limit);
}

/** The skills to count exactly. Their order is fixed, so that cached counts survive a change of the estimates. */
async function findShortlist(db: Db, workforce: Workforce, demand: SkillDemand[]): Promise<SkillDemand[]> {
  if (demand.length <= LIMITS.poolHealthSkills) return demand;
  const estimates = await estimateSupply(db, workforce, demand);
  return findScarcestSkills(demand, estimates, LIMITS.poolHealthSkills).sort(
    (first, second) => first.name.localeCompare(second.name) || first.min_level - second.min_level,
  );
}

async function findShortages(db: Db, workforce: Workforce, demand: SkillDemand[]): Promise<SkillSupply[]> {
  const shortlist = await findShortlist(db, workforce, demand);
  return findScarcestSkills(shortlist, await countSupply(db, workforce, shortlist), LISTED_SKILL_COUNT);
}

export const readPoolHealth: Handler<typeof searchRoutes.poolHealth> = async ({ db, caller, now }) => {
  const { company_id } = caller;
  const today = dateIn(caller.company_zone, now);
  const jobsVersion = await readDataVersion(db, [jobs], company_id);
  const demand = await demandCache.getOrLoad(company_id, jobsVersion, () => readDemand(db, company_id));
  const workforce = await readWorkforce(db, company_id, today);
  const version = [jobsVersion, today, ...workforce.blocks.map((block) => block.version)].join();
  const skills = await shortageCache.getOrLoad(company_id, version, () =>
    findShortages(db, workforce, demand),
  );
  return { skills, needed: demand.length };
};
