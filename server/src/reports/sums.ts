import type { Money } from '@shoal/core/rules/money';
import type { Work } from '@shoal/core/rules/pay';
import { type SQL, sql } from 'drizzle-orm';
import { rowsOf, subquery } from '../platform/db/sql';

// The `select` functions return a column for a query on `assignments`, over its entries that match `condition`.

export const HAS_FLAT_RATE = sql`(assignments.rates = '[]' and assignments.overtime is null)`;

/** Parallel arrays, which PostgreSQL serializes several times faster than an array of objects. */
export type PackedWork = [dates: string[] | null, hours: string[]];

export function unpackWork([dates, hours]: PackedWork): Work[] {
  return (dates ?? []).map((work_date, index) => ({ work_date, hours: hours[index] as string }));
}

/** With a flat rate the date does not affect pay, so all hours are summed into one item with the latest date. */
export function selectWork(condition: SQL | undefined): SQL<Work[]> {
  const entries = sql`time_entries where time_entries.assignment_id = assignments.id and ${condition}`;
  const total = sql`select max(work_date) as work_date, sum(hours) as hours from ${entries} having sum(hours) > 0`;
  const packedWork = sql`json_build_array(array_agg(work_date), array_agg(hours::text))`;
  return sql`case
    when ${HAS_FLAT_RATE} then (select ${packedWork} from (${total}) total)
    else (select ${packedWork} from ${entries})
  end`.mapWith(unpackWork);
}

export function selectTotalHours(condition: SQL | undefined): SQL<string> {
  return subquery(sql`
    select coalesce(sum(hours), 0.00) from time_entries
    where time_entries.assignment_id = assignments.id and ${condition}`);
}

export function selectExpenseTotals(condition: SQL | undefined): SQL<Money[]> {
  return rowsOf(sql`
    select expenses.currency, sum(amount)::text as amount from expenses
    where expenses.assignment_id = assignments.id and ${condition} group by 1`);
}
