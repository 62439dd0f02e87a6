import type { entryRoutes } from '@shoal/core/contract/entries';
import type { Parsed } from '@shoal/core/contract/route';
import { stale } from '@shoal/core/errors';
import { weekOf } from '@shoal/core/rules/periods';
import { and, between, eq, inArray, type SQL } from 'drizzle-orm';
import { findAssignment, lockAssignment } from '../assignments/queries';
import type { Context, Handler, Result } from '../platform/area';
import { isAnyOf } from '../platform/db/sql';
import type { EntryTable } from './access';
import { recordHistory } from './history';
import { notifyApprovers } from './notices';
import { dateColumn, expenseFields, timeEntryFields } from './queries';
import { expenses, timeEntries } from './schema';

type WeekRoute = typeof entryRoutes.recallWeek;

interface Move {
  action: 'submitted' | 'recalled';
  buildFilter: (table: EntryTable) => SQL | undefined;
  columns: Pick<EntryTable['$inferInsert'], 'status' | 'submitted_at'>;
}

function moveWeek(
  { db, caller, now }: Context<WeekRoute>,
  { id, week_of }: Parsed<WeekRoute>,
  { action, buildFilter, columns }: Move,
): Promise<Result<WeekRoute>> {
  return db.transaction(async (tx) => {
    await lockAssignment(tx, caller, id);
    const assignment = await findAssignment(tx, caller, id, now);
    const week = weekOf(week_of, assignment.week_starts_on);
    // Decisions lock entries in the order of their ids too, so the two cannot deadlock.
    const lockMovedRows = (table: EntryTable): SQL =>
      inArray(
        table.id,
        tx
          .select({ id: table.id })
          .from(table)
          .where(
            and(
              eq(table.assignment_id, id),
              between(dateColumn(table), week.from, week.to),
              buildFilter(table),
            ),
          )
          .orderBy(table.id)
          .for('no key update'),
      );

    const movedTime = await tx
      .update(timeEntries)
      .set(columns)
      .where(lockMovedRows(timeEntries))
      .returning(timeEntryFields);
    const movedExpenses = await tx
      .update(expenses)
      .set(columns)
      .where(lockMovedRows(expenses))
      .returning(expenseFields);

    const entries = [...movedTime, ...movedExpenses];
    if (entries.length > 0) {
      const subjects = {
        time_entry_ids: movedTime.map((entry) => entry.id),
        expense_ids: movedExpenses.map((entry) => entry.id),
      };
      await recordHistory(tx, subjects, { action, actor_id: caller.id, at: now });
      await notifyApprovers(tx, assignment, { action, weekStart: week.from, entries }, now);
    }
    return { time_entries: movedTime, expenses: movedExpenses };
  });
}

export const submitWeek: Handler<typeof entryRoutes.submitWeek> = (context, { client_ids, ...week }) =>
  moveWeek(context, week, {
    action: 'submitted',
    buildFilter: (table) =>
      and(eq(table.status, 'draft'), client_ids && isAnyOf(table.client_id, client_ids)),
    columns: { status: 'submitted', submitted_at: context.now },
  });

export const recallWeek: Handler<WeekRoute> = async (context, week) => {
  const recalled = await moveWeek(context, week, {
    action: 'recalled',
    // What staff entered is not the talent's to take back.
    buildFilter: (table) => and(eq(table.status, 'submitted'), eq(table.entered_by, context.caller.id)),
    columns: { status: 'draft' },
  });
  if (recalled.time_entries.length + recalled.expenses.length === 0) {
    throw stale('Nothing that you submitted in this week is still waiting for a decision.');
  }
  return recalled;
};
