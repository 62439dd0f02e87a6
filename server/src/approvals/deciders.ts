import { dateIn } from '@shoal/core/rules/dates';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import type { Db } from '../platform/db/connect';
import type { Bindable } from '../platform/db/placeholders';
import { only } from '../platform/db/sql';

function coversOn(date: Bindable, companyId: Bindable): SQL {
  return sql`cover.company_id = ${companyId} and ${date}::date between cover.start_date and cover.end_date`;
}

/** An array of the caller's id and the ids of the approvers for whom the caller substitutes today. */
export function selectApproverIds(caller: Bindable<Staff>, today: Bindable): SQL {
  return sql`(${caller.id}::uuid || array(
    select cover.approver_id from substitutes cover
    where cover.substitute_id = ${caller.id} and ${coversOn(today, caller.company_id)}))`;
}

/** Of their company's assignments, those whose entries the caller may decide. */
export function decidableBy(caller: Staff, now: Date): SQL {
  return caller.role === 'admin'
    ? sql`true`
    : sql`${assignments.approver_id} = any(${selectApproverIds(caller, dateIn(caller.company_zone, now))})`;
}

/** Whom to tell that entries wait: the approver and today's substitute, so long as they are on the company's staff. */
export async function decidersOf(
  db: Db,
  { company_id, approver_id }: { company_id: string; approver_id: string },
  now: Date,
): Promise<string[]> {
  const { time_zone } = only(await db.select().from(companies).where(eq(companies.id, company_id)));
  const { rows } = await db.execute<{ id: string }>(sql`
    select id from users where company_id = ${company_id} and id = any(${approver_id}::uuid || array(
      select cover.substitute_id from substitutes cover
      where cover.approver_id = ${approver_id} and ${coversOn(dateIn(time_zone, now), company_id)}))`);
  return rows.map(({ id }) => id);
}
