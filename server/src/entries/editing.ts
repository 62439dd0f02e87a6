import type { Entry, entryRoutes, Expense, TimeEntry } from '@shoal/core/contract/entries';
import { found } from '@shoal/core/errors';
import { changesBetween, checkAmount, checkMayEdit, type FieldChange } from '@shoal/core/rules/entries';
import { and, eq } from 'drizzle-orm';
import { lockAssignment, type LockedAssignment } from '../assignments/queries';
import { checkAttachable } from '../files/access';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { type EntryTable, entryVisibleTo } from './access';
import { checkWritten, sameDay, savedStatus, type Saving } from './checks';
import { recordHistory } from './history';
import { notifyTalent } from './notices';
import { expenseFields, timeEntryFields } from './queries';
import { leaveTombstone } from './repeats';
import { expenses, timeEntries } from './schema';

type Stored<E extends Entry = Entry> = E & { submitted_at: Date | null };

interface Kind<E extends Entry> {
  table: EntryTable;
  lock: (tx: Db, id: string) => Promise<Stored<E>[]>;
}

const TIME: Kind<TimeEntry> = {
  table: timeEntries,
  lock: (tx, id) =>
    tx
      .select({ ...timeEntryFields, submitted_at: timeEntries.submitted_at })
      .from(timeEntries)
      .where(eq(timeEntries.id, id))
      .for('update'),
};

const EXPENSE: Kind<Expense> = {
  table: expenses,
  lock: (tx, id) =>
    tx
      .select({ ...expenseFields, submitted_at: expenses.submitted_at })
      .from(expenses)
      .where(eq(expenses.id, id))
      .for('update'),
};

/** Holds the assignment, for the rules over several rows, and the entry itself, so that no decision slips in. */
function withEditable<E extends Entry, Result>(
  { db, caller }: Saving & { db: Db },
  { table, lock }: Kind<E>,
  id: string,
  edit: (tx: Db, entry: Stored<E>, assignment: LockedAssignment) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const visible = and(eq(table.id, id), entryVisibleTo(caller, table));
    const [seen] = await tx.select({ assignment_id: table.assignment_id }).from(table).where(visible);
    const assignment = await lockAssignment(tx, caller, found(seen, 'entry').assignment_id);
    const entry = found((await lock(tx, id))[0], 'entry');
    checkMayEdit(entry, caller);
    return edit(tx, entry, assignment);
  });
}

/** Staff read the history too, so it keeps no words, and no figures of a draft that was never submitted. */
function recordable(before: Stored, after: Entry): FieldChange[] {
  return changesBetween(before, after).map((change) =>
    before.submitted_at && change.field !== 'note' && change.field !== 'receipt_url'
      ? change
      : { field: change.field, from: null, to: null },
  );
}

const UNDECIDED = { reject_reason: null, decided_at: null, decided_by: null };
type Reopened = typeof UNDECIDED & ReturnType<typeof savedStatus>;

function changeEntry<E extends Entry>(
  context: Saving & { db: Db },
  kind: Kind<E>,
  id: string,
  update: (tx: Db, reopened: Reopened, before: E) => Promise<NoInfer<E>[]>,
): Promise<E> {
  const { caller, now } = context;
  return withEditable(context, kind, id, async (tx, before, assignment) => {
    const after = only(await update(tx, { ...UNDECIDED, ...savedStatus(context) }, before));
    checkWritten(context, assignment, after);
    const changes = recordable(before, after);
    // A retry changes nothing, and so leaves no trace.
    if (changes.length === 0 && after.status === before.status) return after;

    const subject = 'hours' in after ? { time_entry_ids: [id] } : { expense_ids: [id] };
    await recordHistory(tx, subject, { action: 'changed', actor_id: caller.id, at: now, changes });
    await notifyTalent(tx, caller, assignment, 'corrected', after);
    return after;
  });
}

export const changeTime: Handler<typeof entryRoutes.changeTime> = (context, { id, ...fields }) =>
  changeEntry(context, TIME, id, (tx, reopened) =>
    tx
      .update(timeEntries)
      .set({ ...fields, ...reopened })
      .where(eq(timeEntries.id, id))
      .returning({ ...timeEntryFields, same_day: sameDay }),
  );

export const changeExpense: Handler<typeof entryRoutes.changeExpense> = (context, { id, ...fields }) =>
  changeEntry(context, EXPENSE, id, async (tx, reopened, before) => {
    const { amount } = checkAmount({ ...before, ...fields });
    await checkAttachable(tx, context.caller, 'receipt_url', [fields.receipt_url], [before.receipt_url]);
    return tx
      .update(expenses)
      .set({ ...fields, amount, ...reopened })
      .where(eq(expenses.id, id))
      .returning(expenseFields);
  });

function createDeleteHandler(kind: Kind<Entry>): Handler<typeof entryRoutes.deleteTime> {
  return (context, { id }) =>
    withEditable(context, kind, id, async (tx, entry, assignment) => {
      await tx.delete(kind.table).where(eq(kind.table.id, id));
      await leaveTombstone(tx, entry);
      await notifyTalent(tx, context.caller, assignment, 'deleted', entry);
      return {};
    });
}

export const deleteTime = createDeleteHandler(TIME);
export const deleteExpense = createDeleteHandler(EXPENSE);
