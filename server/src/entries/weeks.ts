import type { entryRoutes } from '@shoal/core/contract/entries';
import { addDays, weekStart } from '@shoal/core/rules/dates';
import { and, between, eq, type SQL, type SQLWrapper } from 'drizzle-orm';
import { findAssignment, lockAssignment } from '../assignments/queries';
import type { Handler } from '../platform/area';
import type { EntryTable } from './access';
import { expenseFields, timeEntryFields } from './queries';
import { expenses, timeEntries } from './schema';

export const submitWeek: Handler<typeof entryRoutes.submitWeek> = ({ db, caller, now }, { id, week_of }) =>
  db.transaction(async (tx) => {
    await lockAssignment(tx, caller, id);
    const assignment = await findAssignment(tx, caller, id, now);
    const first = weekStart(week_of, assignment.week_starts_on);
    const drafts = (table: EntryTable, date: SQLWrapper): SQL | undefined =>
      and(eq(table.assignment_id, id), eq(table.status, 'draft'), between(date, first, addDays(first, 6)));

    const submitted = { status: 'submitted', submitted_at: now } as const;
    return {
      time_entries: await tx
        .update(timeEntries)
        .set(submitted)
        .where(drafts(timeEntries, timeEntries.work_date))
        .returning(timeEntryFields),
      expenses: await tx
        .update(expenses)
        .set(submitted)
        .where(drafts(expenses, expenses.spent_on))
        .returning(expenseFields),
    };
  });
