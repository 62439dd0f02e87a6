import type { entryRoutes } from '@shoal/core/contract/entries';
import type { Parsed } from '@shoal/core/contract/route';
import { stale } from '@shoal/core/errors';
import { addDays, weekStart } from '@shoal/core/rules/dates';
import { and, between, eq, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { findAssignment, lockAssignment } from '../assignments/queries';
import type { Context, Handler, Result } from '../platform/area';
import { isAnyOf } from '../platform/db/sql';
import type { EntryTable } from './access';
import { recordHistory } from './history';
import { tellApprover } from './notices';
import { expenseFields, timeEntryFields } from './queries';
import { expenses, timeEntries } from './schema';

type WeekRoute = typeof entryRoutes.recallWeek;

interface Move {
  action: 'submitted' | 'recalled';
  takes: (table: EntryTable) => SQL | undefined;
  sets: Pick<EntryTable['$inferInsert'], 'status' | 'submitted_at'>;
}

function moveWeek(
  { db, caller, now }: Context<WeekRoute>,
  { id, week_of }: Parsed<WeekRoute>,
  { action, takes, sets }: Move,
): Promise<Result<WeekRoute>> {
  return db.transaction(async (tx) => {
    await lockAssignment(tx, caller, id);
    const assignment = await findAssignment(tx, caller, id, now);
    const first = weekStart(week_of, assignment.week_starts_on);
    // Decisions lock entries in the order of their ids too, so the two cannot deadlock.
    const taken = (table: EntryTable, date: PgColumn): SQL =>
      inArray(
        table.id,
        tx
          .select({ id: table.id })
          .from(table)
          .where(and(eq(table.assignment_id, id), between(date, first, addDays(first, 6)), takes(table)))
          .orderBy(table.id)
          .for('no key update'),
      );

    const time = await tx
      .update(timeEntries)
      .set(sets)
      .where(taken(timeEntries, timeEntries.work_date))
      .returning(timeEntryFields);
    const spent = await tx
      .update(expenses)
      .set(sets)
      .where(taken(expenses, expenses.spent_on))
      .returning(expenseFields);

    if (time.length + spent.length > 0) {
      const subjects = {
        time_entry_ids: time.map((entry) => entry.id),
        expense_ids: spent.map((entry) => entry.id),
      };
      await recordHistory(tx, subjects, { action, actor_id: caller.id, at: now });
      await tellApprover(tx, assignment, action, first, [...time, ...spent]);
    }
    return { time_entries: time, expenses: spent };
  });
}

export const submitWeek: Handler<typeof entryRoutes.submitWeek> = (context, { client_ids, ...week }) =>
  moveWeek(context, week, {
    action: 'submitted',
    takes: (table) => and(eq(table.status, 'draft'), client_ids && isAnyOf(table.client_id, client_ids)),
    sets: { status: 'submitted', submitted_at: context.now },
  });

export const recallWeek: Handler<WeekRoute> = async (context, week) => {
  const recalled = await moveWeek(context, week, {
    action: 'recalled',
    // What staff entered is not the talent's to take back.
    takes: (table) => and(eq(table.status, 'submitted'), eq(table.entered_by, context.caller.id)),
    sets: { status: 'draft' },
  });
  if (recalled.time_entries.length + recalled.expenses.length === 0) {
    throw stale('Nothing that you submitted in this week is still waiting for a decision.');
  }
  return recalled;
};
