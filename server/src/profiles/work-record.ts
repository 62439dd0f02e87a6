import type { profileRoutes, WorkRecord } from '@shoal/core/contract/profiles';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import type { Bindable } from '../platform/db/placeholders';
import { only, rowsOf, subquery } from '../platform/db/sql';

/** Whether the company has approved any of the person's hours. For a select or a where. */
export function workedWithUs(companyId: Bindable, userId: SQLWrapper): SQL<boolean> {
  return subquery(sql`exists (
    select from assignments stint join time_entries worked on worked.assignment_id = stint.id
    where stint.talent_id = ${userId} and stint.company_id = ${companyId} and worked.status = 'approved')`);
}

/** Assumes that `caller` may read the profile of `userId`. An hour counts towards every skill that its job required. */
export async function findWorkRecord(db: Db, caller: Talent | Staff, userId: string): Promise<WorkRecord> {
  const isVisible = caller.role === 'talent' ? sql`true` : sql`worked.company_id = ${caller.company_id}`;
  const { rows } = await db.execute<WorkRecord>(sql`
    with worked as (
      select assignments.*, approved.hours from assignments, lateral (
        select sum(hours) as hours from time_entries
        where assignment_id = assignments.id and status = 'approved') approved
      where talent_id = ${userId} and approved.hours > 0)
    select shares_work_record as shared,
      (select coalesce(sum(hours), 0.00) from worked where ${isVisible}) as hours,
      ${rowsOf(sql`
        select worked.id, jobs.title as job_title, companies.name as company_name,
          worked.start_date, worked.end_date, worked.hours::text
        from worked join jobs on jobs.id = worked.job_id join companies on companies.id = worked.company_id
        where ${isVisible} order by worked.end_date desc, worked.id`)} as assignments,
      ${rowsOf(sql`
        select min(skill.name) as name, sum(worked.hours)::text as hours
        from worked join job_skills skill on skill.job_id = worked.job_id
        where ${isVisible} or shares_work_record
        group by skill.name_key order by sum(worked.hours) desc, skill.name_key`)} as skills
    from profiles where user_id = ${userId}`);
  return only(rows);
}

export const readOwnWorkRecord: Handler<typeof profileRoutes.workRecord> = ({ db, caller }) =>
  findWorkRecord(db, caller, caller.id);
