import type { companyRoutes } from '@shoal/core/contract/companies';
import type { Parsed } from '@shoal/core/contract/route';
import { invalid } from '@shoal/core/errors';
import { validateDeparture, type Duties } from '@shoal/core/rules/departure';
import { and, eq, ne, or } from 'drizzle-orm';
import { sessions, users } from '../accounts/schema';
import { disconnectUser } from '../accounts/sessions';
import { substitutes } from '../approvals/schema';
import { lockForApproverChange } from '../assignments/reassigning';
import { assignments } from '../assignments/schema';
import { notify } from '../notices/notify';
import { notices } from '../notices/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { getRequiredAccess, lockColleague, lockCompany } from './access';
import { closeCompanyRecords } from './closing';
import { findDuties } from './duties';
import { assignRole } from './roles';
import type { CompanyRow } from './schema';

type Departure = Parsed<typeof companyRoutes.removeStaff>;

/** Returns the validated `successor_id`, or the oldest other admin when it is omitted. */
async function findSuccessor(tx: Db, company: CompanyRow, { id, successor_id }: Departure): Promise<string> {
  const candidateFilter = successor_id ? eq(users.id, successor_id) : eq(users.role, 'admin');
  const [successor] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.company_id, company.id), ne(users.id, id), candidateFilter))
    .orderBy(users.created_at)
    .limit(1);
  if (!successor) throw invalid("Choose someone who stays on your company's staff.", 'successor_id');
  return successor.id;
}

async function transferDuties(
  tx: Db,
  company: CompanyRow,
  departure: Departure,
  duties: Duties,
): Promise<void> {
  const successorId = await findSuccessor(tx, company, departure);
  if (duties.is_only_admin) await assignRole(tx, company, successorId, 'admin');
  // Ended assignments are reassigned too, because they still accept entries.
  const isReassigned = and(eq(assignments.approver_id, departure.id), eq(assignments.company_id, company.id));
  await lockForApproverChange(tx, isReassigned);
  await tx.update(assignments).set({ approver_id: successorId }).where(isReassigned);
  if (duties.running_assignments === 0 && duties.waiting_entries === 0) return;
  await notify(tx, [
    {
      user_id: successorId,
      topic: 'assignments',
      title: 'Assignments were handed over to you',
      body: 'A colleague has left. You now approve the time and expenses that they did.',
      link: duties.waiting_entries > 0 ? '/approvals' : '/assignments',
      needs_action: true,
    },
  ]);
}

/** Removes `departure.id` from the staff; removing the last member closes the company. `company` must be locked. */
export async function removeFromCompany(
  tx: Db,
  company: CompanyRow,
  departure: Departure,
  now: Date,
): Promise<void> {
  const { id } = await lockColleague(tx, company.id, departure.id);
  const duties = await findDuties(tx, company.id, id, now);
  validateDeparture(duties, departure.successor_id);
  if (duties.has_colleagues) await transferDuties(tx, company, departure, duties);
  else await closeCompanyRecords(tx, company, id, now);

  await tx.update(users).set({ role: null, company_id: null }).where(eq(users.id, id));
  await tx.delete(substitutes).where(or(eq(substitutes.approver_id, id), eq(substitutes.substitute_id, id)));
  // Notices and device caches contain company data. Ending a session clears its device's cache.
  await tx.delete(notices).where(eq(notices.user_id, id));
  await tx.delete(sessions).where(eq(sessions.user_id, id));
}

const countStaff = (tx: Db, company: CompanyRow): Promise<number> =>
  tx.$count(users, eq(users.company_id, company.id));

export const removeStaff: Handler<typeof companyRoutes.removeStaff> = async (
  { db, io, caller, now },
  departure,
) => {
  await db.transaction(async (tx) => {
    const company = await lockCompany(tx, caller, getRequiredAccess(caller, departure.id));
    if (departure.id === caller.id && (await countStaff(tx, company)) === 1)
      throw invalid('You are the last member of staff. Close the company instead.');
    await removeFromCompany(tx, company, departure, now);
  });
  disconnectUser(io, departure.id);
  return {};
};

export const closeCompany: Handler<typeof companyRoutes.close> = async ({ db, io, caller, now }) => {
  await db.transaction(async (tx) => {
    const company = await lockCompany(tx, caller, 'admin');
    if ((await countStaff(tx, company)) > 1)
      throw invalid('Only the last member of staff can close the company.');
    await removeFromCompany(tx, company, { id: caller.id }, now);
  });
  disconnectUser(io, caller.id);
  return {};
};
