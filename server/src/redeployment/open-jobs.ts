import type { Job } from '@shoal/core/contract/jobs';
import { type JobMatcher, jobMatcher } from '@shoal/core/rules/redeployment';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { jobs } from '../jobs/schema';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';

const { id, title, city, remote, start_date, skills } = jobs;
const columns = { id, title, city, remote, start_date, skills };

type Matcher = JobMatcher<Pick<Job, keyof typeof columns>>;

const MOST_KEPT_JOBS = 20_000;
const kept = new LRUCache<string, { version: string; matcher: Matcher }>({ maxSize: MOST_KEPT_JOBS });

/** Reading thousands of jobs takes far longer than matching them, so a matcher is kept for as long as it is current. */
export async function openJobMatcher(db: Db, companyId: string): Promise<Matcher> {
  const open = and(eq(jobs.company_id, companyId), eq(jobs.status, 'open'));
  // A row's xmin names the transaction that last wrote it, so any change by any process gives another version.
  const { version } = only(
    await db
      .select({ version: sql<string>`concat(count(*), ' ', sum(hashtext(xmin::text)))` })
      .from(jobs)
      .where(open),
  );
  const last = kept.get(companyId);
  if (last?.version === version) return last.matcher;

  const rows = await db.select(columns).from(jobs).where(open).orderBy(start_date, id);
  const matcher = jobMatcher(rows);
  kept.set(companyId, { version, matcher }, { size: rows.length + 1 });
  return matcher;
}
