import type { approvalRoutes, Selection } from '@shoal/core/contract/approvals';
import { forbidden, notFound } from '@shoal/core/errors';
import { checkDecidable, checkUndoable, OUTCOMES, validateEntryUnchanged } from '@shoal/core/rules/approvals';
import type { EntryStatus } from '@shoal/core/rules/entries';
import { sql } from 'drizzle-orm';
import { type EntryTable, entryVisibleTo } from '../entries/access';
import { recordHistory } from '../entries/history';
import { dateColumn } from '../entries/queries';
import { expenses, timeEntries } from '../entries/schema';
import { notify } from '../notices/notify';
import type { Context, Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { addToBacklog } from '../search/indexing';
import { decidableBy } from './deciders';
import { type Decided, buildDecisionNotices, type Verdict } from './notices';

type StaffContext = Context<(typeof approvalRoutes)['decide' | 'undo']>;
type LockedEntry = Decided & {
  id: string;
  status: EntryStatus;
  submitted_at: string;
  pay_run_id: string | null;
  allowed: boolean;
};

interface Move extends Verdict {
  /** Refuses the whole request if one entry cannot make the move. */
  check: (entry: LockedEntry) => void;
  columns: { status: EntryStatus } & Pick<
    EntryTable['$inferInsert'],
    'reject_reason' | 'submitted_at' | 'decided_at' | 'decided_by'
  >;
}

/** Locks in the order of the ids, so that two people who decide the same entries cannot deadlock. */
async function lockEntries(
  tx: Db,
  { caller, now }: StaffContext,
  table: EntryTable,
  ids: string[],
): Promise<LockedEntry[]> {
  const { rows } = await tx.execute<Pick<LockedEntry, keyof LockedEntry>>(sql`
    select ${table.id}, ${table.status}, submitted_at, pay_run_id, assignment_id, talent_id,
      ${dateColumn(table)} as date, ${decidableBy(caller, now)} as allowed
    from ${table} join assignments on assignments.id = assignment_id
    where ${isAnyOf(table.id, ids)} and ${entryVisibleTo(caller, table)}
    order by ${table.id} for no key update of ${table}`);
  if (rows.length < ids.length) throw notFound('entry');
  if (!rows.every(({ allowed }) => allowed)) {
    throw forbidden("Only the assignment's approver, their substitute or an admin can decide its entries.");
  }
  return rows;
}

/** An entry that becomes submitted copies its assignment's `approver_id`, which must not change until the commit. */
async function lockApprovers(tx: Db, { caller }: StaffContext, selection: Selection): Promise<void> {
  await tx.execute(sql`
    select from assignments where company_id = ${caller.company_id} and id in (
      select assignment_id from time_entries where ${isAnyOf(timeEntries.id, selection.time_entry_ids)}
      union all select assignment_id from expenses where ${isAnyOf(expenses.id, selection.expense_ids)})
    order by id for share`);
}

function moveAll(context: StaffContext, selection: Selection, move: Move): Promise<{ changed: number }> {
  return context.db.transaction(async (tx) => {
    if (move.columns.status === 'submitted') await lockApprovers(tx, context, selection);

    async function moveIn(table: EntryTable, ids: string[]): Promise<LockedEntry[]> {
      if (ids.length === 0) return [];
      const lockedEntries = await lockEntries(tx, context, table, ids);
      lockedEntries.forEach(move.check);
      const moving = lockedEntries.filter(({ status }) => status !== move.columns.status);
      await tx
        .update(table)
        .set(move.columns)
        .where(isAnyOf(table.id, getEntryIds(moving)));
      return moving;
    }

    const time = await moveIn(timeEntries, selection.time_entry_ids);
    const spent = await moveIn(expenses, selection.expense_ids);
    await recordHistory(
      tx,
      { time_entry_ids: getEntryIds(time), expense_ids: getEntryIds(spent) },
      { action: move.action, actor_id: context.caller.id, at: context.now, detail: move.reason },
    );
    await addToBacklog(
      tx,
      time.map(({ talent_id }) => talent_id),
    );
    await notify(tx, buildDecisionNotices([...time, ...spent], move));
    return { changed: time.length + spent.length };
  });
}

const getEntryIds = (entries: LockedEntry[]): string[] => entries.map(({ id }) => id);

export const decideEntries: Handler<typeof approvalRoutes.decide> = (context, input) => {
  const status = OUTCOMES[input.decision];
  const reason = status === 'rejected' ? input.reason : null;
  return moveAll(context, input, {
    action: status,
    reason,
    check: (entry) => {
      checkDecidable(entry.status, input.decision);
      validateEntryUnchanged(entry, input.latest_since);
    },
    columns: { status, reject_reason: reason, decided_at: context.now, decided_by: context.caller.id },
  });
};

/** The entries' wait starts again, so that an old one brings no reminder at once. */
export const undoApproval: Handler<typeof approvalRoutes.undo> = (context, input) =>
  moveAll(context, input, {
    action: 'undone',
    reason: input.reason,
    check: checkUndoable,
    columns: { status: 'submitted', submitted_at: context.now, decided_at: null, decided_by: null },
  });
