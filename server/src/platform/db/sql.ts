import { getTableColumns, type SQL, sql, type SQLWrapper, type Table } from 'drizzle-orm';
import type { z } from 'zod';

type PickedColumns<T extends Table, Shape> = Pick<T['_']['columns'], keyof T['_']['columns'] & keyof Shape>;

/** The columns of `table` that `schema` has a field for. */
export function pickColumns<T extends Table, Shape extends z.ZodRawShape>(
  table: T,
  schema: z.ZodObject<Shape>,
): PickedColumns<T, Shape> {
  const entries = Object.entries(getTableColumns(table)).filter(([name]) => name in schema.shape);
  return Object.fromEntries(entries) as PickedColumns<T, Shape>;
}

/** The row of a statement that always gives one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement gave no row.');
  return row;
}

/** Like `inArray`, but one parameter whatever the length, so that the statement is prepared once. */
export function isAnyOf(column: SQLWrapper, values: readonly unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** Inlines `value`. With a parameter as its limit, PostgreSQL may plan a query again at every execution. */
export function toLiteral(value: number): SQL {
  return sql.raw(String(value));
}

/** Wraps `value` in a subquery. If the planner sees a short array or a cursor, it may plan again at every execution. */
export function hideFromPlanner(value: SQLWrapper, type: string): SQL {
  return sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;
}

/**
 * A subquery as a column. In a select from one table Drizzle drops the table's name from the columns at the top
 * level of an expression, which breaks a correlated subquery; nested here, they keep it.
 */
export function subquery<Value>(query: SQL): SQL<Value> {
  return sql<Value>`(${query})`;
}

/** The number of `rows` as a column. Counts no further than `maxCount`. */
export function buildCappedCount(rows: SQL, maxCount: number): SQL<number> {
  return subquery(sql`select count(*)::int from (${rows} limit ${maxCount}) capped_rows`);
}

/** The rows of a subquery as a column that holds an array of objects. */
export function rowsOf<Row>(query: SQL): SQL<Row[]> {
  return subquery(sql`select coalesce(json_agg(item), '[]') from (${query}) item`);
}
