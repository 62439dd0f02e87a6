import type { EntrySpan } from '@shoal/core/rules/assignments';
import { sql } from 'drizzle-orm';
import { expenses, timeEntries } from '../entries/schema';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';

/** By assignment, for those that have an entry of any status. Lock the assignments first. */
export async function entrySpans(tx: Db, assignmentIds: string[]): Promise<Map<string, EntrySpan>> {
  const { rows } = await tx.execute<{ assignment_id: string; first: string; last: string }>(sql`
    select assignment_id, min(day) as first, max(day) as last from (
      select assignment_id, work_date as day from time_entries where ${isAnyOf(timeEntries.assignment_id, assignmentIds)}
      union all
      select assignment_id, spent_on from expenses where ${isAnyOf(expenses.assignment_id, assignmentIds)}
    ) entry group by assignment_id`);
  return new Map(rows.map(({ assignment_id, ...span }) => [assignment_id, span]));
}
