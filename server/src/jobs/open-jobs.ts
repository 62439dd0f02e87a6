import type { Job } from '@shoal/core/contract/jobs';
import { JobIndex } from '@shoal/core/rules/job-index';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { VersionedCache } from '../platform/db/versioned-cache';
import { jobColumns, listedJobColumns } from './queries';
import { jobs } from './schema';

export interface OpenJob extends Omit<Job, 'description' | 'revision'> {
  /** Unique, and greater for a newer job. */
  sortKey: string;
}

const MAX_CACHED_JOBS = 30_000;
const cache = new VersionedCache<JobIndex<OpenJob>>(MAX_CACHED_JOBS, (index) => index.jobs.length + 1);

const sortKey = sql<string>`concat(${jobs.created_at}, ${jobs.id}) collate "C"`;

/** The company's open jobs, newest first. `version` is the company's current data version of `jobs`. */
export function getOpenJobIndex(db: Db, companyId: string, version: string): Promise<JobIndex<OpenJob>> {
  return cache.getOrLoad(companyId, version, async () => {
    const rows = await db
      .select({ ...listedJobColumns, skills: jobs.skills, pool_ids: jobColumns.pool_ids, sortKey })
      .from(jobs)
      .where(and(eq(jobs.company_id, companyId), eq(jobs.status, 'open')))
      .orderBy(desc(sortKey));
    return new JobIndex(rows);
  });
}
