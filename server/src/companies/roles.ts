import type { companyRoutes } from '@shoal/core/contract/companies';
import { invalid } from '@shoal/core/errors';
import { and, eq, ne } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { lockColleague, lockCompany } from './access';
import type { CompanyRow } from './schema';

const ROLE_NOTICE_TEXT = {
  admin: { name: 'an admin', body: "You can change the company's details and manage its staff." },
  recruiter: { name: 'a recruiter', body: "You no longer manage the company's details or its staff." },
};

export async function assignRole(
  tx: Db,
  company: CompanyRow,
  id: string,
  role: Staff['role'],
): Promise<void> {
  const { rowCount } = await tx
    .update(users)
    .set({ role })
    .where(and(eq(users.id, id), ne(users.role, role)));
  if (!rowCount) return;
  const { name, body } = ROLE_NOTICE_TEXT[role];
  const title = `You are now ${name} at ${company.name}`;
  await notify(tx, [{ user_id: id, topic: 'account', title, body, link: '/company' }]);
}

export const setRole: Handler<typeof companyRoutes.setRole> = ({ db, caller }, { id, role }) =>
  db.transaction(async (tx) => {
    const company = await lockCompany(tx, caller, 'admin');
    const colleague = await lockColleague(tx, company.id, id);
    await assignRole(tx, company, id, role);
    const adminCount = await tx.$count(users, and(eq(users.company_id, company.id), eq(users.role, 'admin')));
    if (adminCount === 0) throw invalid('A company needs an admin. Make a colleague an admin first.', 'role');
    return { ...colleague, role };
  });
