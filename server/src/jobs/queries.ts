import type { Job } from '@shoal/core/contract/jobs';
import { found } from '@shoal/core/errors';
import type { RequiredSkill } from '@shoal/core/rules/fit';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { rowsOf, subquery } from '../platform/db/sql';
import { jobs } from './schema';

export const jobColumns = {
  ...getTableColumns(jobs),
  skills: rowsOf<RequiredSkill>(
    sql`select name, min_level from job_skills where job_id = ${jobs.id} order by position`,
  ),
  pool_ids: subquery<string[]>(sql`array(select pool_id from job_pools where job_id = ${jobs.id})`),
};

/** With `lock`, nobody else can change the job or hire for it until the transaction ends. */
export async function findOwnJob(db: Db, caller: Staff, id: string, { lock = false } = {}): Promise<Job> {
  const query = db
    .select(jobColumns)
    .from(jobs)
    .where(and(eq(jobs.id, id), eq(jobs.company_id, caller.company_id)));
  const [job] = await (lock ? query.for('no key update') : query);
  return found(job, 'job');
}
