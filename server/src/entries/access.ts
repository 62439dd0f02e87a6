import { type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Bindable } from '../platform/db/placeholders';
import type { expenses, timeEntries } from './schema';

export type EntryTable = typeof timeEntries | typeof expenses;

/** Talent see their own entries. Staff see their company's, but for drafts. */
export function entryVisibleTo(caller: Bindable<Talent | Staff>, table: EntryTable): SQL {
  return caller.role === 'talent'
    ? sql`${table.assignment_id} in (select id from assignments where talent_id = ${caller.id})`
    : sql`(${table.company_id} = ${caller.company_id} and ${table.status} <> 'draft')`;
}
