import type { companyRoutes } from '@shoal/core/contract/companies';
import { found } from '@shoal/core/errors';
import { checkAccess } from '@shoal/core/rules/access';
import type { Duties } from '@shoal/core/rules/departure';
import { and, eq, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { assignments } from '../assignments/schema';
import { countEntries, countRunningAssignments } from '../assignments/workload';
import { selectLocalToday } from '../assignments/zones';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { getRequiredAccess, isStaffMember } from './access';

export async function findDuties(db: Db, companyId: string, id: string, now: Date): Promise<Duties> {
  const colleagues = sql`select from users other where other.company_id = ${companyId} and other.id <> ${id}`;
  const isApprover = and(eq(assignments.approver_id, id), eq(assignments.company_id, companyId));
  const [duties] = await db
    .select({
      has_colleagues: sql<boolean>`exists (${colleagues})`,
      is_only_admin: sql<boolean>`not exists (${colleagues} and other.role = 'admin')`,
      running_assignments: countRunningAssignments(isApprover, await selectLocalToday(db, now)),
      waiting_entries: countEntries(isApprover, ['submitted']),
    })
    .from(users)
    .where(isStaffMember(companyId, id));
  return found(duties, 'colleague');
}

export const readDuties: Handler<typeof companyRoutes.duties> = ({ db, caller, now }, { id }) => {
  checkAccess(getRequiredAccess(caller, id), caller);
  return findDuties(db, caller.company_id, id, now);
};
