import type { JobFilters, jobRoutes, SkillGap } from '@shoal/core/contract/jobs';
import { TOP_LEVEL } from '@shoal/core/contract/skills';
import { groupBy } from '@shoal/core/rules/groups';
import type { JobWithMissingSkill } from '@shoal/core/rules/job-index';
import { matchKey } from '@shoal/core/rules/text';
import { z } from 'zod';
import type { Handler } from '../platform/area';
import { decodeCursor, toPage } from '../platform/db/keyset';
import { type EmployerJobs, findJobCandidate, loadEmployerJobs } from './candidate';
import type { OpenJob } from './open-jobs';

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
    ({ missingSkill }) => missingSkill.min_level <= gap_level && missingSkill.key === gapKey,
  );
  return new Set(completedJobs.map(({ job }) => job.id));
}

const positionSchema = z.object({ jobs: z.number(), key: z.string(), min_level: z.number() });
type Position = z.output<typeof positionSchema>;

/** Most jobs first, then by skill and level. */
function comparePositions(first: Position, second: Position): number {
  if (first.jobs !== second.jobs) return second.jobs - first.jobs;
  if (first.key !== second.key) return first.key < second.key ? -1 : 1;
  return first.min_level - second.min_level;
}

export const listSkillGaps: Handler<typeof jobRoutes.skillGaps> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const lastPosition = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const candidate = await findJobCandidate(db, caller);
  const employers = await loadEmployerJobs(db, candidate, now);
  const missingSkills = findVisibleJobsMissingOneSkill(employers).map(({ missingSkill }) => missingSkill);

  const gaps: (SkillGap & { position: Position })[] = [];
  for (const [key, skills] of groupBy(missingSkills, (skill) => skill.key)) {
    for (const min_level of new Set(skills.map((skill) => skill.min_level))) {
      // A level also completes the jobs that require a lower one.
      const jobs = skills.filter((skill) => skill.min_level <= min_level).length;
      gaps.push({ name: skills[0].name, min_level, jobs, position: { jobs, key, min_level } });
    }
  }
  const remainingGaps = gaps.filter(
    ({ position }) => !lastPosition || comparePositions(lastPosition, position) < 0,
  );
  return toPage(
    remainingGaps.sort((first, second) => comparePositions(first.position, second.position)),
    limit,
  );
};
