import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { subquery } from '../platform/db/sql';

/** Whether the company has approved any of the person's hours. For a select or a where. */
export function workedWithUs(companyId: string, userId: SQLWrapper): SQL<boolean> {
  return subquery(sql`exists (
    select from assignments stint join time_entries worked on worked.assignment_id = stint.id
    where stint.talent_id = ${userId} and stint.company_id = ${companyId} and worked.status = 'approved')`);
}
