import { groupBy } from '@shoal/core/rules/groups';
import type { Money } from '@shoal/core/rules/money';
import type { Work } from '@shoal/core/rules/pay';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';

/** Sums for many assignments, read at once and then asked for one by one. */
export type ByAssignment<Sum> = (assignmentId: string) => Sum[];

export async function byAssignment<Sum>(db: Db, query: SQL): Promise<ByAssignment<Sum>> {
  const { rows } = await db.execute<{ assignment_id: string }>(query);
  const groups = groupBy(rows, (row) => row.assignment_id);
  return (assignmentId) => (groups.get(assignmentId) ?? []) as Sum[];
}

export const HAS_ONE_PRICE = sql`(assignments.rates = '[]' and assignments.overtime is null)`;

/**
 * Hours in two heaps: those that `mark` holds for, and the rest. They are summed by day only where the day decides
 * the price; an assignment with one price gives one sum for each heap, under its last date.
 */
export function sumWork(
  db: Db,
  where: SQL | undefined,
  mark: SQL,
): Promise<ByAssignment<Work & { marked: boolean }>> {
  return byAssignment(
    db,
    sql`
    select assignment_id, ${mark} as marked, max(work_date) as work_date, sum(hours) as hours
    from time_entries join assignments on assignments.id = assignment_id
    where ${where}
    group by 1, 2, case when not ${HAS_ONE_PRICE} then work_date end`,
  );
}

export function sumExpenses(db: Db, where: SQL | undefined): Promise<ByAssignment<Money>> {
  return byAssignment(
    db,
    sql`select assignment_id, currency, sum(amount) as amount from expenses where ${where} group by 1, 2`,
  );
}
