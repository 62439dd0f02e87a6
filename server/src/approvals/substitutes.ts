import type { approvalRoutes } from '@shoal/core/contract/approvals';
import { forbidden, found, invalid } from '@shoal/core/errors';
import { dateIn, spellDate } from '@shoal/core/rules/dates';
import { and, eq, getTableColumns, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { nameOf } from '../accounts/queries';
import { users } from '../accounts/schema';
import { notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { isAnyOf, only } from '../platform/db/sql';
import { substitutes } from './schema';

const fields = {
  ...getTableColumns(substitutes),
  approver_name: nameOf(substitutes.approver_id),
  substitute_name: nameOf(substitutes.substitute_id),
};

/** A substitution lapses when the substitute leaves the company. */
function inForceAt(companyId: string): SQL {
  return sql`${substitutes.company_id} = ${companyId}
    and ${substitutes.substitute_id} in (select id from users where company_id = ${companyId})`;
}

function checkMayArrange(caller: Staff, approverId: string): void {
  if (approverId !== caller.id && caller.role !== 'admin') {
    throw forbidden("Only an admin can arrange a colleague's substitute.");
  }
}

const soonestFirst = keyset('asc', substitutes.start_date, substitutes.id);

export const listSubstitutes: Handler<typeof approvalRoutes.substitutes> = async (
  { db, caller, now },
  { cursor, limit },
) => {
  const notOver = gte(substitutes.end_date, dateIn(caller.company_zone, now));
  const rows = await db
    .select({ ...fields, position: soonestFirst.position })
    .from(substitutes)
    .where(and(inForceAt(caller.company_id), notOver, soonestFirst.after(cursor)))
    .orderBy(...soonestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const addSubstitute: Handler<typeof approvalRoutes.addSubstitute> = ({ db, caller, now }, input) =>
  db.transaction(async (tx) => {
    const { approver_id = caller.id, substitute_id, start_date, end_date } = input;
    const { company_id } = caller;
    checkMayArrange(caller, approver_id);
    if (substitute_id === approver_id)
      throw invalid('Choose someone other than the approver.', 'substitute_id');
    if (end_date < dateIn(caller.company_zone, now)) throw invalid('This date has passed.', 'end_date');

    // The lock on the approver also keeps two requests from both finding the dates free.
    const staff = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(isAnyOf(users.id, [approver_id, substitute_id]), eq(users.company_id, company_id)))
      .orderBy(users.id)
      .for('no key update');
    for (const [field, id] of Object.entries({ approver_id, substitute_id })) {
      if (!staff.some((person) => person.id === id))
        throw invalid("Choose one of your company's staff.", field);
    }
    const overlapping = and(
      inForceAt(company_id),
      eq(substitutes.approver_id, approver_id),
      lte(substitutes.start_date, end_date),
      gte(substitutes.end_date, start_date),
    );
    if (await tx.$count(substitutes, overlapping))
      throw invalid("These dates overlap another substitute's.", 'start_date');

    const added = only(
      await tx
        .insert(substitutes)
        .values({ company_id, approver_id, substitute_id, start_date, end_date })
        .returning(fields),
    );
    await notify(tx, [
      {
        user_id: substitute_id,
        topic: 'entries',
        title: `You approve for ${added.approver_name}`,
        body: `From ${spellDate(start_date)} to ${spellDate(end_date)}, their entries come to you too.`,
        link: '/approvals',
        about_user_id: approver_id,
      },
    ]);
    return added;
  });

export const removeSubstitute: Handler<typeof approvalRoutes.removeSubstitute> = async (
  { db, caller },
  { id },
) => {
  const own = and(eq(substitutes.id, id), eq(substitutes.company_id, caller.company_id));
  const [stored] = await db.select().from(substitutes).where(own);
  checkMayArrange(caller, found(stored, 'substitute').approver_id);
  await db.delete(substitutes).where(own);
  return {};
};
