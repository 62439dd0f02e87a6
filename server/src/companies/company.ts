import type { companyRoutes } from '@shoal/core/contract/companies';
import { eq } from 'drizzle-orm';
import { validateImageAttachment } from '../files/access';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { lockCompany } from './access';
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

export const updateCompany: Handler<typeof companyRoutes.update> = ({ db, caller }, changes) =>
  db.transaction(async (tx) => {
    const { id, name, logo_url } = await lockCompany(tx, caller, 'admin');
    await validateImageAttachment(tx, caller, 'logo_url', changes.logo_url, logo_url);
    return only(
      await tx
        .update(companies)
        .set({ name, ...changes })
        .where(eq(companies.id, id))
        .returning(),
    );
  });
