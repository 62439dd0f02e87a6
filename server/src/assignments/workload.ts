import type { EntryStatus } from '@shoal/core/rules/entries';
import { and, gte, type SQL, sql } from 'drizzle-orm';
import { isAnyOf, subquery } from '../platform/db/sql';
import { assignments } from './schema';

/** Scalar subquery: scheduled or active assignments matching `assignmentFilter`. `today` comes from `selectLocalToday`. */
export function countRunningAssignments(assignmentFilter: SQL | undefined, today: SQL<string>): SQL<number> {
  return subquery(
    sql`select count(*)::int from ${assignments} where ${and(assignmentFilter, gte(assignments.end_date, today))}`,
  );
}

/** Scalar subquery: time entries and expenses in `statuses`, on assignments matching `assignmentFilter`. */
export function countEntries(assignmentFilter: SQL | undefined, statuses: EntryStatus[]): SQL<number> {
  return subquery(sql`
    select count(*)::int
    from (select assignment_id, status from time_entries union all select assignment_id, status from expenses) entry
    join ${assignments} on ${assignments.id} = entry.assignment_id
    where ${and(assignmentFilter, isAnyOf(sql`entry.status`, statuses))}`);
}
