import type { JobFilters, jobRoutes, ListedJob } from '@shoal/core/contract/jobs';
import type { Page } from '@shoal/core/contract/fields';
import type { Parsed } from '@shoal/core/contract/route';
import { assessIndexedFit } from '@shoal/core/rules/fit';
import { applicationStatus } from '@shoal/core/rules/stages';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { decodeCursor, toPageBy } from '../platform/db/keyset';
import { isAnyOf } from '../platform/db/sql';
import { type EmployerJobs, findJobCandidate, type JobCandidate, loadEmployerJobs } from './candidate';
import type { OpenJob } from './open-jobs';
import { matching, publishedTo } from './queries';
import { jobs } from './schema';
import { findJobIdsCompletedBy } from './skill-gaps';

const positionSchema = z.object({ score: z.number(), sortKey: z.string() });
type Position = z.output<typeof positionSchema>;

/** Higher scores come first, then newer jobs. */
function isRankedBefore(position: Position, score: number, job: OpenJob): boolean {
  return position.score === score ? position.sortKey > job.sortKey : position.score > score;
}

/** Applies the text, city, remote and pool filters in SQL. Returns undefined when none of them is set. */
async function findMatchingJobIds(
  db: Db,
  { employers }: JobCandidate,
  filters: JobFilters,
): Promise<Set<string> | undefined> {
  const selectedPoolIds = employers
    .flatMap(({ pool_ids }) => pool_ids)
    .filter((id) => id === filters.pool_id);
  const condition = and(matching(filters), filters.pool_id ? publishedTo(selectedPoolIds) : undefined);
  if (!condition) return undefined;
  const companyIds = employers.map(({ id }) => id);
  const rows = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(isAnyOf(jobs.company_id, companyIds), eq(jobs.status, 'open'), condition));
  return new Set(rows.map(({ id }) => id));
}

async function createJobFilter(
  db: Db,
  candidate: JobCandidate,
  employers: EmployerJobs[],
  filters: JobFilters,
): Promise<(jobId: string) => boolean> {
  const matchingIds = await findMatchingJobIds(db, candidate, filters);
  const completedIds = findJobIdsCompletedBy(employers, filters);
  const excludedIds = candidate.applications
    .filter(({ stage }) => filters.exclude_decided && (stage === 'hired' || stage === 'rejected'))
    .map(({ job_id }) => job_id);
  return (jobId) =>
    (matchingIds?.has(jobId) ?? true) && (completedIds?.has(jobId) ?? true) && !excludedIds.includes(jobId);
}

export async function listJobsByFit(
  db: Db,
  caller: Talent,
  { cursor, limit, ...filters }: Parsed<typeof jobRoutes.list>,
  now: Date,
): Promise<Page<ListedJob>> {
  const lastPosition = cursor ? decodeCursor(cursor, positionSchema) : { score: Infinity, sortKey: '' };
  const candidate = await findJobCandidate(db, caller);
  const employers = await loadEmployerJobs(db, candidate, now);
  const passesFilters = await createJobFilter(db, candidate, employers, filters);
  const rankedJobs = employers
    .flatMap((employer) =>
      employer.openJobs
        .findBestJobs(
          candidate,
          employer.skillIndex,
          limit + 1,
          (job, score) =>
            isRankedBefore(lastPosition, score, job) && employer.isVisible(job) && passesFilters(job.id),
        )
        .map(({ job, score }) => ({ job, employer, position: { score, sortKey: job.sortKey } })),
    )
    .sort((first, second) => (isRankedBefore(first.position, second.position.score, second.job) ? -1 : 1));

  const page = toPageBy(rankedJobs, limit, ({ position }) => position);
  const items = page.items.map(({ job, employer }) => {
    const application = candidate.applications.find(({ job_id }) => job_id === job.id);
    return {
      company_name: employer.companyName,
      fit: assessIndexedFit(job, candidate, employer.skillIndex),
      application: application ? applicationStatus(application) : null,
      ...job,
    };
  });
  return { ...page, items };
}
