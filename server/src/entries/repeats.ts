import type { Entry, entryRoutes, Expense, TimeEntry } from '@shoal/core/contract/entries';
import { id } from '@shoal/core/contract/fields';
import { stale } from '@shoal/core/errors';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Staff, Talent } from '../accounts/caller';
import type { Replay } from '../platform/area';
import type { Db } from '../platform/db/connect';
import type { Bindable } from '../platform/db/placeholders';
import { subquery } from '../platform/db/sql';
import { type EntryTable, entryVisibleTo } from './access';
import { expenseFields, timeEntryFields } from './queries';
import { deletedEntries, expenses, timeEntries } from './schema';

type Kind = (typeof deletedEntries.$inferSelect)['kind'];
type Author = Talent | Staff;

function buildTombstoneFilter(kind: Kind, authorId: Bindable, clientId: Bindable): SQL | undefined {
  return and(
    eq(deletedEntries.entered_by, authorId),
    eq(deletedEntries.client_id, clientId),
    eq(deletedEntries.kind, kind),
  );
}

/** Keeps only the figures: the words and the receipt go with the entry. */
export async function leaveTombstone(tx: Db, entry: Entry): Promise<void> {
  const { entered_by, client_id, assignment_id } = entry;
  await tx.insert(deletedEntries).values({
    entered_by,
    client_id,
    assignment_id,
    kind: 'hours' in entry ? 'time' : 'expense',
    entry: { ...entry, note: '', reject_reason: null, receipt_url: null },
  });
}

/** A column for the insert of an entry to return. */
export function wasDeleted(kind: Kind, authorId: Bindable, clientId: Bindable): SQL<boolean> {
  return subquery(
    sql`exists (select from ${deletedEntries} where ${buildTombstoneFilter(kind, authorId, clientId)})`,
  );
}

/** A repeat is rare, so an entry is inserted without asking first. The refusal rolls back, and a replay answers. */
export function unlessRepeated<Row extends { was_deleted: boolean }>([inserted]: Row[]): Row {
  if (!inserted || inserted.was_deleted) throw stale('This entry has been saved before.');
  return inserted;
}

const identified = z.object({ client_id: id });

async function findEarlier<Found extends Entry>(
  { db, caller }: { db: Db; caller: Author },
  fields: object,
  [kind, table]: [Kind, EntryTable],
  select: (where: SQL | undefined) => Promise<Found[]>,
): Promise<(Found & { deleted?: true }) | undefined> {
  const clientId = identified.safeParse(fields).data?.client_id;
  if (!clientId) return undefined;
  const [stored] = await select(
    and(eq(table.entered_by, caller.id), eq(table.client_id, clientId), entryVisibleTo(caller, table)),
  );
  if (stored) return stored;
  const [gone] = await db
    .select()
    .from(deletedEntries)
    .where(buildTombstoneFilter(kind, caller.id, clientId));
  return gone && { ...(gone.entry as Found), deleted: true };
}

export const replayTime: Replay<typeof entryRoutes.addTime> = (context, fields) =>
  findEarlier<TimeEntry>(context, fields, ['time', timeEntries], (where) =>
    context.db.select(timeEntryFields).from(timeEntries).where(where),
  );

export const replayExpense: Replay<typeof entryRoutes.addExpense> = (context, fields) =>
  findEarlier<Expense>(context, fields, ['expense', expenses], (where) =>
    context.db.select(expenseFields).from(expenses).where(where),
  );
