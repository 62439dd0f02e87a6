import type { companyRoutes } from '@shoal/core/contract/companies';
import { eq } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { companies } from './schema';
import { joinStaff } from './staff';

export const createCompany: Handler<typeof companyRoutes.create> = ({ db, caller, deviceZone }, input) =>
  db.transaction(async (tx) => {
    const { name, currency, display_name, time_zone = deviceZone ?? 'UTC' } = input;
    const company = only(
      await tx.insert(companies).values({ name, currency, time_zone, created_by: caller.id }).returning(),
    );
    await joinStaff(tx, caller, { company_id: company.id, role: 'admin', display_name });
    return company;
  });

export const readCompany: Handler<typeof companyRoutes.get> = async ({ db, caller }) =>
  only(await db.select().from(companies).where(eq(companies.id, caller.company_id)));
