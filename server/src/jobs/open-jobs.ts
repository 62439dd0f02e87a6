import type { Job } from '@shoal/core/contract/jobs';
import { groupBy } from '@shoal/core/rules/groups';
import { JobIndex } from '@shoal/core/rules/job-index';
import type { IndexableJob } from '@shoal/core/rules/job-postings';
import { matchKey } from '@shoal/core/rules/text';
import { and, eq, sql } from 'drizzle-orm';
import type { DailyStep } from '../platform/area';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { type CacheEntry, VersionedCache } from '../platform/db/versioned-cache';
import { jobColumns, listedJobColumns } from './queries';
import { jobChanges, jobs } from './schema';

export type OpenJob = Omit<Job, 'description' | 'revision'> & Pick<IndexableJob, 'sortKey'>;

const MAX_CACHED_JOBS = 30_000;
const RETAINED_CHANGE_COUNT = 10_000;

const cache = new VersionedCache<JobIndex<OpenJob>>(MAX_CACHED_JOBS, (index) => index.jobCount + 1);

const sortKey = sql<string>`concat(${jobs.created_at}, ${jobs.id})`;

const queryOpenJobs = definePreparedQuery(
  ({ companyId, ids }: Placeholders<{ companyId: string; ids?: string[] }>) =>
    select({ ...listedJobColumns, skills: jobs.skills, pool_ids: jobColumns.pool_ids, sortKey })
      .from(jobs)
      .where(
        and(eq(jobs.company_id, companyId), eq(jobs.status, 'open'), ids && sql`${jobs.id} = any(${ids})`),
      ),
);

/** Jobs with the same pools share one `pool_ids` array, which stays in the CPU's cache while thousands are filtered. */
async function loadOpenJobs(db: Db, companyId: string, ids?: string[]): Promise<OpenJob[]> {
  const rowsByPools = groupBy(await queryOpenJobs(db, { companyId, ids }), ({ pool_ids }) => pool_ids.join());
  return [...rowsByPools.values()].flatMap((rows) =>
    rows.map((row) => ({ ...row, pool_ids: rows[0].pool_ids })),
  );
}

/** Includes the last change of `version` itself, so no rows means that `version` is no longer in the log. */
const queryChangedJobs = definePreparedQuery(
  ({ companyId, version }: Placeholders<{ companyId: string; version: string }>) => sql<{ job_id: string }>`
    select distinct job_id from job_changes where company_id = ${companyId} and seq >= (
      select seq from job_changes where company_id = ${companyId} and version = ${version} order by seq desc limit 1)`,
);

/** Waits for `previous` before it reads the changes, so that updates of one index apply in order. */
async function updateIndex(
  db: Db,
  companyId: string,
  previous: CacheEntry<JobIndex<OpenJob>>,
): Promise<JobIndex<OpenJob> | undefined> {
  const index = await previous.value;
  const changes = await queryChangedJobs(db, { companyId, version: previous.version });
  if (changes.length === 0) return undefined;
  const ids = changes.map(({ job_id }) => job_id);
  index.replaceJobs(ids, await loadOpenJobs(db, companyId, ids));
  return index;
}

/** `version` is the company's current data version of `jobs`. */
export function getOpenJobIndex(db: Db, companyId: string, version: string): Promise<JobIndex<OpenJob>> {
  return cache.getOrLoad(companyId, version, async (previous) => {
    const updatedIndex = previous && (await updateIndex(db, companyId, previous));
    return updatedIndex ?? new JobIndex(await loadOpenJobs(db, companyId));
  });
}

/** How the newest of `jobsWithSkill` spells the skill whose match key is `key`. */
export function findNewestSpelling(jobsWithSkill: OpenJob[], key: string): string {
  const newestJob = jobsWithSkill.reduce((first, second) =>
    first.sortKey > second.sortKey ? first : second,
  );
  return newestJob.skills.find(({ name }) => matchKey(name) === key)?.name ?? key;
}

export const pruneJobChanges: DailyStep = async ({ db }) => {
  await db
    .delete(jobChanges)
    .where(sql`seq <= (select max(seq) from job_changes) - ${RETAINED_CHANGE_COUNT}`);
};
