import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';

/** A full profile is for its owner, and for a company that has the person in a pool, asking to join one, or in a pipeline. */
export function profileVisibleTo(caller: Talent | Staff, userId: SQLWrapper): SQL {
  if (caller.role === 'talent') return eq(userId, caller.id);
  return sql`(
    exists (
      select from pool_members link join pools pool on pool.id = link.pool_id
      where link.user_id = ${userId} and link.status <> 'removed' and pool.company_id = ${caller.company_id})
    or exists (
      select from pipeline_entries link join jobs job on job.id = link.job_id
      where link.talent_id = ${userId} and job.company_id = ${caller.company_id}))`;
}
