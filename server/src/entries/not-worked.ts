import type { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import { invalid } from '@shoal/core/errors';
import { weekOf } from '@shoal/core/rules/periods';
import { and, between, eq, getTableColumns, ne } from 'drizzle-orm';
import { assignmentVisibleTo, findAssignment, lockAssignment } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { timeEntries, weeksNotWorked } from './schema';

const latestWeekFirst = keyset('desc', weeksNotWorked.week_start, weeksNotWorked.assignment_id);

export const listNotWorked: Handler<typeof missingTimeRoutes.listNotWorked> = async (
  { db, caller },
  { cursor, limit },
) => {
  const rows = await db
    .select({ ...getTableColumns(weeksNotWorked), position: latestWeekFirst.position })
    .from(weeksNotWorked)
    .innerJoin(assignments, eq(assignments.id, weeksNotWorked.assignment_id))
    .where(and(assignmentVisibleTo(caller), latestWeekFirst.after(cursor)))
    .orderBy(...latestWeekFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const markNotWorked: Handler<typeof missingTimeRoutes.markNotWorked> = (
  { db, caller, now },
  { id, week_of, not_worked },
) =>
  db.transaction(async (tx) => {
    await lockAssignment(tx, caller, id);
    const { start_date, end_date, week_starts_on } = await findAssignment(tx, caller, id, now);
    const { from: firstDate, to: lastDate } = weekOf(week_of, week_starts_on);
    const week = { assignment_id: id, week_start: firstDate };

    if (not_worked) {
      if (lastDate < start_date || firstDate > end_date)
        throw invalid('This week is outside the assignment.', 'week_of');
      const isLoggedInWeek = and(
        eq(timeEntries.assignment_id, id),
        between(timeEntries.work_date, firstDate, lastDate),
        ne(timeEntries.status, 'rejected'),
      );
      if (await tx.$count(timeEntries, isLoggedInWeek))
        throw invalid('This week has hours. Delete them first.', 'week_of');
      await tx.insert(weeksNotWorked).values(week).onConflictDoNothing();
    } else {
      await tx
        .delete(weeksNotWorked)
        .where(and(eq(weeksNotWorked.assignment_id, id), eq(weeksNotWorked.week_start, firstDate)));
    }
    return { ...week, not_worked };
  });
