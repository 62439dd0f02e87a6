import { expense, timeEntry } from '@shoal/core/contract/entries';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pickColumns, subquery } from '../platform/db/sql';
import type { EntryTable } from './access';
import { expenses, timeEntries } from './schema';

export function dateColumn(table: EntryTable): PgColumn {
  return 'work_date' in table ? table.work_date : table.spent_on;
}

/** The name of `entered_by`, or null if that is the assignment's talent. */
function selectEnteredByName(table: EntryTable): SQL<string | null> {
  return subquery(sql`
    select author.display_name from assignments worked, users author
    where worked.id = ${table.assignment_id} and worked.talent_id <> ${table.entered_by}
      and author.id = ${table.entered_by}`);
}

export const timeEntryFields = {
  ...pickColumns(timeEntries, timeEntry),
  entered_by_name: selectEnteredByName(timeEntries),
};
export const expenseFields = {
  ...pickColumns(expenses, expense),
  entered_by_name: selectEnteredByName(expenses),
};
