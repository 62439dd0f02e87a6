import type { searchRoutes } from '@shoal/core/contract/search';
import { dateIn } from '@shoal/core/rules/dates';
import type { SkillWithJobs } from '@shoal/core/rules/job-postings';
import { TopList } from '@shoal/core/rules/top-list';
import { findNewestSpelling, getOpenJobIndex, type OpenJob } from '../jobs/open-jobs';
import { jobs } from '../jobs/schema';
import type { Handler } from '../platform/area';
import { readDataVersion } from '../platform/db/versioned-cache';
import { refreshIndex } from './indexing';
import { readSupply } from './supply';

const LISTED_SKILL_COUNT = 30;

interface Shortage extends SkillWithJobs<OpenJob> {
  openings: number;
  available: number;
}

/** Fewest people per opening first, then most openings, then by skill and level. */
function isScarcer(first: Shortage, second: Shortage): boolean {
  const difference =
    first.available * second.openings - second.available * first.openings || second.openings - first.openings;
  if (difference !== 0) return difference < 0;
  return first.key === second.key ? first.minLevel < second.minLevel : first.key < second.key;
}

export const readPoolHealth: Handler<typeof searchRoutes.poolHealth> = async ({ db, caller, now }) => {
  const { company_id, company_zone } = caller;
  const [jobsVersion] = await Promise.all([readDataVersion(db, [jobs], company_id), refreshIndex(db)]);
  const [countAvailable, requiredSkills] = await Promise.all([
    readSupply(db, company_id, dateIn(company_zone, now)),
    getOpenJobIndex(db, company_id, jobsVersion).then((openJobs) => openJobs.listRequiredSkills()),
  ]);

  const shortages = new TopList(LISTED_SKILL_COUNT, isScarcer);
  for (const { key, minLevel, jobs } of requiredSkills) {
    const openings = jobs.reduce((total, job) => total + job.openings - job.filled, 0);
    shortages.add({ key, minLevel, jobs, openings, available: countAvailable(key, minLevel) });
  }
  const skills = shortages.items.map(({ key, minLevel, jobs, openings, available }) => ({
    name: findNewestSpelling(jobs, key),
    min_level: minLevel,
    openings,
    available,
  }));
  return { skills, needed: requiredSkills.length };
};
