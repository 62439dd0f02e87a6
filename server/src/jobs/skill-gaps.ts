import type { JobFilters, jobRoutes } from '@shoal/core/contract/jobs';
import { TOP_LEVEL } from '@shoal/core/contract/skills';
import { groupBy } from '@shoal/core/rules/groups';
import type { JobWithMissingSkill } from '@shoal/core/rules/job-index';
import { matchKey } from '@shoal/core/rules/text';
import { TopList } from '@shoal/core/rules/top-list';
import { z } from 'zod';
import type { Handler } from '../platform/area';
import { decodeCursor, toPageBy } from '../platform/db/keyset';
import { type EmployerJobs, findJobCandidate, loadEmployerJobs } from './candidate';
import { findNewestSpelling, type OpenJob } from './open-jobs';

function findVisibleJobsMissingOneSkill(employers: EmployerJobs[]): JobWithMissingSkill<OpenJob>[] {
  return employers.flatMap(({ openJobs, skillIndex, isVisible }) =>
    openJobs.findJobsMissingOneSkill(skillIndex).filter(({ job }) => isVisible(job)),
  );
}

/** The jobs whose only missing skill is `gap_skill`, at `gap_level` or lower. Returns undefined without `gap_skill`. */
export function findJobIdsCompletedBy(
  employers: EmployerJobs[],
  { gap_skill, gap_level = TOP_LEVEL }: JobFilters,
): Set<string> | undefined {
  if (gap_skill === undefined) return undefined;
  const gapKey = matchKey(gap_skill);
  const completedJobs = findVisibleJobsMissingOneSkill(employers).filter(
    ({ skill }) => skill.minLevel <= gap_level && skill.key === gapKey,
  );
  return new Set(completedJobs.map(({ job }) => job.id));
}

const positionSchema = z.object({ jobs: z.number(), key: z.string(), min_level: z.number() });
type Position = z.output<typeof positionSchema>;

/** Most jobs first, then by skill and level. */
function isListedBefore(first: Position, second: Position): boolean {
  if (first.jobs !== second.jobs) return first.jobs > second.jobs;
  return first.key === second.key ? first.min_level < second.min_level : first.key < second.key;
}

export const listSkillGaps: Handler<typeof jobRoutes.skillGaps> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const lastPosition = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const candidate = await findJobCandidate(db, caller);
  const employers = await loadEmployerJobs(db, candidate, now);
  const jobsByKey = groupBy(findVisibleJobsMissingOneSkill(employers), ({ skill }) => skill.key);

  const topGaps = new TopList<Position>(limit + 1, isListedBefore);
  for (const [key, jobsOfKey] of jobsByKey) {
    if (jobsOfKey.length < (topGaps.cutoff?.jobs ?? 0)) continue;
    const levels = jobsOfKey.map(({ skill }) => skill.minLevel);
    for (const min_level of new Set(levels)) {
      // A level also completes the jobs that require a lower one.
      const jobs = levels.filter((level) => level <= min_level).length;
      const gap = { jobs, key, min_level };
      if (!lastPosition || isListedBefore(lastPosition, gap)) topGaps.add(gap);
    }
  }
  const page = toPageBy(topGaps.items, limit, (gap) => gap);
  const items = page.items.map((gap) => {
    const jobsWithSkill = jobsByKey.get(gap.key)?.map(({ job }) => job) ?? [];
    return { name: findNewestSpelling(jobsWithSkill, gap.key), ...gap };
  });
  return { ...page, items };
};
