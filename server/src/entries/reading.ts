import type { entryRoutes } from '@shoal/core/contract/entries';
import type { Page } from '@shoal/core/contract/fields';
import type { Parsed } from '@shoal/core/contract/route';
import { and, eq, gte, lte, type SQL } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { findAssignment } from '../assignments/queries';
import type { Context, Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { type EntryTable, entryVisibleTo } from './access';
import { dateColumn, expenseFields, timeEntryFields } from './queries';
import { expenses, timeEntries } from './schema';

type ListRoute = typeof entryRoutes.listTime;
type EntryQuery = Parsed<ListRoute> & { caller: Talent | Staff };

function buildEntryFilter(
  table: EntryTable,
  { caller, assignment_id, from, to }: Placeholders<EntryQuery>,
): SQL | undefined {
  return and(
    entryVisibleTo(caller, table),
    assignment_id && eq(table.assignment_id, assignment_id),
    from && gte(dateColumn(table), from),
    to && lte(dateColumn(table), to),
  );
}

const latestTimeFirst = keyset('desc', timeEntries.work_date, timeEntries.created_at, timeEntries.id);
const latestExpenseFirst = keyset('desc', expenses.spent_on, expenses.created_at, expenses.id);

const queryTimeEntries = definePreparedQuery((input: Placeholders<EntryQuery>) =>
  select({ ...timeEntryFields, position: latestTimeFirst.position })
    .from(timeEntries)
    .where(and(buildEntryFilter(timeEntries, input), latestTimeFirst.after(input.cursor)))
    .orderBy(...latestTimeFirst.order)
    .limit(input.limit + 1),
);

const queryExpenses = definePreparedQuery((input: Placeholders<EntryQuery>) =>
  select({ ...expenseFields, position: latestExpenseFirst.position })
    .from(expenses)
    .where(and(buildEntryFilter(expenses, input), latestExpenseFirst.after(input.cursor)))
    .orderBy(...latestExpenseFirst.order)
    .limit(input.limit + 1),
);

async function listEntries<Row extends { position: string }>(
  queryEntries: (db: Db, input: EntryQuery) => Promise<Row[]>,
  { db, caller, now }: Context<ListRoute>,
  input: Parsed<ListRoute>,
): Promise<Page<Row>> {
  const rows = await queryEntries(db, { caller, ...input });
  // An empty page is a 404 if the caller cannot see the assignment.
  if (rows.length === 0 && input.assignment_id) await findAssignment(db, caller, input.assignment_id, now);
  return toPage(rows, input.limit);
}

export const listTime: Handler<typeof entryRoutes.listTime> = (context, input) =>
  listEntries(queryTimeEntries, context, input);

export const listExpenses: Handler<typeof entryRoutes.listExpenses> = (context, input) =>
  listEntries(queryExpenses, context, input);
