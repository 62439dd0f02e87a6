import { found } from '@shoal/core/errors';
import { checkAccess } from '@shoal/core/rules/access';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { lockAccount } from '../accounts/me';
import { users } from '../accounts/schema';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { companies, type CompanyRow } from './schema';

export function isStaffMember(companyId: string, userId: string): SQL | undefined {
  return and(eq(users.id, userId), eq(users.company_id, companyId));
}

/** Staff can act on their own account; any other `colleagueId` requires an admin. */
export function getRequiredAccess(caller: Staff, colleagueId: string): 'staff' | 'admin' {
  return colleagueId === caller.id ? 'staff' : 'admin';
}

/**
 * Serializes changes to a company's staff. Rechecks `access` under the lock, because the previous
 * transaction may have changed the role of `caller`.
 */
export async function lockCompany(tx: Db, caller: Staff, access: 'staff' | 'admin'): Promise<CompanyRow> {
  const company = only(
    await tx.select().from(companies).where(eq(companies.id, caller.company_id)).for('no key update'),
  );
  checkAccess(access, await lockAccount(tx, caller));
  return company;
}

/** Locks user `id`, which blocks on any concurrent hire that sets them as approver. */
export async function lockColleague(
  tx: Db,
  companyId: string,
  id: string,
): Promise<typeof users.$inferSelect> {
  const [colleague] = await tx.select().from(users).where(isStaffMember(companyId, id)).for('no key update');
  return found(colleague, 'colleague');
}
