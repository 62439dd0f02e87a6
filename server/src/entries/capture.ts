import type { entryRoutes } from '@shoal/core/contract/entries';
import { dateIn } from '@shoal/core/rules/dates';
import { checkDayTotal, checkEntryDate, checkReceipt } from '@shoal/core/rules/entries';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import { lockAssignment } from '../assignments/queries';
import { checkAttachable } from '../files/access';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import type { EntryTable } from './access';
import { expenseFields, timeEntryFields } from './queries';
import { expenses, timeEntries } from './schema';

type Origin = Pick<EntryTable['$inferInsert'], 'company_id' | 'entered_by' | 'status' | 'submitted_at'>;

/** What staff enter for a talent starts as submitted. */
function origin(caller: Caller, company_id: string, now: Date): Origin {
  const entered = { company_id, entered_by: caller.id };
  return caller.role === 'talent' ? entered : { ...entered, status: 'submitted', submitted_at: now };
}

function sentBefore(table: EntryTable, caller: Caller, clientId: string): SQL | undefined {
  return and(eq(table.entered_by, caller.id), eq(table.client_id, clientId));
}

export const addTime: Handler<typeof entryRoutes.addTime> = ({ db, caller, now, deviceZone }, input) =>
  db.transaction(async (tx) => {
    const assignment = await lockAssignment(tx, caller, input.assignment_id);
    const [stored] = await tx
      .select(timeEntryFields)
      .from(timeEntries)
      .where(sentBefore(timeEntries, caller, input.client_id));
    if (stored) return stored;

    checkEntryDate(input.work_date, 'work_date', assignment, dateIn(deviceZone ?? assignment.time_zone, now));
    const sameDay = and(
      eq(timeEntries.assignment_id, assignment.id),
      eq(timeEntries.work_date, input.work_date),
    );
    checkDayTotal(input.hours, await tx.select().from(timeEntries).where(sameDay));
    return only(
      await tx
        .insert(timeEntries)
        .values({ ...input, ...origin(caller, assignment.company_id, now) })
        .returning(timeEntryFields),
    );
  });

export const addExpense: Handler<typeof entryRoutes.addExpense> = ({ db, caller, now, deviceZone }, input) =>
  db.transaction(async (tx) => {
    const assignment = await lockAssignment(tx, caller, input.assignment_id);
    const [stored] = await tx
      .select(expenseFields)
      .from(expenses)
      .where(sentBefore(expenses, caller, input.client_id));
    if (stored) return stored;

    checkEntryDate(input.spent_on, 'spent_on', assignment, dateIn(deviceZone ?? assignment.time_zone, now));
    checkReceipt(input, Boolean(input.receipt_url), assignment.currency);
    await checkAttachable(tx, caller, 'receipt_url', [input.receipt_url]);
    return only(
      await tx
        .insert(expenses)
        .values({ ...input, ...origin(caller, assignment.company_id, now) })
        .returning(expenseFields),
    );
  });
