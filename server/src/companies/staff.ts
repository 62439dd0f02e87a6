import type { companyRoutes } from '@shoal/core/contract/companies';
import { forbidden, invalid } from '@shoal/core/errors';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Caller, Staff } from '../accounts/caller';
import { lockAccount } from '../accounts/me';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { displayNameColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { isStaffMember } from './access';

export async function joinStaff(
  tx: Db,
  caller: Caller,
  membership: Pick<Staff, 'company_id' | 'role' | 'display_name'>,
): Promise<typeof users.$inferSelect> {
  const { role } = await lockAccount(tx, caller);
  if (role === 'talent')
    throw forbidden('This is a talent account. Use another address to work as an employer.');
  if (role) throw forbidden('This account already belongs to a company.');
  const columns = { ...membership, ...displayNameColumns(membership.display_name) };
  return only(await tx.update(users).set(columns).where(eq(users.id, caller.id)).returning());
}

/** Keeps the approver on the staff until the transaction ends. */
export async function holdApprover(tx: Db, companyId: string, approverId: string): Promise<void> {
  const [approver] = await tx
    .select({ id: users.id })
    .from(users)
    .where(isStaffMember(companyId, approverId))
    .for('share');
  if (!approver) throw invalid("Choose an approver from your company's staff.", 'approver_id');
}

const byName = keyset('asc', users.name_key, users.id);

export const listStaff: Handler<typeof companyRoutes.staff> = async ({ db, caller }, { cursor, limit }) => {
  const rows = await db
    .select({ ...getTableColumns(users), position: byName.position })
    .from(users)
    .where(and(eq(users.company_id, caller.company_id), byName.after(cursor)))
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};
