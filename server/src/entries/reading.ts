import type { entryRoutes } from '@shoal/core/contract/entries';
import type { Parsed } from '@shoal/core/contract/route';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { findAssignment } from '../assignments/queries';
import type { Context, Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { type EntryTable, entryVisibleTo } from './access';
import { expenseFields, timeEntryFields } from './queries';
import { expenses, timeEntries } from './schema';

type ListRoute = typeof entryRoutes.listTime;

async function wanted(
  { db, caller, now }: Context<ListRoute>,
  { assignment_id, from, to }: Parsed<ListRoute>,
  table: EntryTable,
  date: PgColumn,
): Promise<SQL | undefined> {
  const assignment = assignment_id ? await findAssignment(db, caller, assignment_id, now) : undefined;
  return and(
    entryVisibleTo(caller, table),
    assignment && eq(table.assignment_id, assignment.id),
    from ? gte(date, from) : undefined,
    to ? lte(date, to) : undefined,
  );
}

const latestTimeFirst = keyset('desc', timeEntries.work_date, timeEntries.created_at, timeEntries.id);
const latestExpenseFirst = keyset('desc', expenses.spent_on, expenses.created_at, expenses.id);

export const listTime: Handler<typeof entryRoutes.listTime> = async (context, input) => {
  const where = await wanted(context, input, timeEntries, timeEntries.work_date);
  const rows = await context.db
    .select({ ...timeEntryFields, position: latestTimeFirst.position })
    .from(timeEntries)
    .where(and(where, latestTimeFirst.after(input.cursor)))
    .orderBy(...latestTimeFirst.order)
    .limit(input.limit + 1);
  return toPage(rows, input.limit);
};

export const listExpenses: Handler<typeof entryRoutes.listExpenses> = async (context, input) => {
  const where = await wanted(context, input, expenses, expenses.spent_on);
  const rows = await context.db
    .select({ ...expenseFields, position: latestExpenseFirst.position })
    .from(expenses)
    .where(and(where, latestExpenseFirst.after(input.cursor)))
    .orderBy(...latestExpenseFirst.order)
    .limit(input.limit + 1);
  return toPage(rows, input.limit);
};
