import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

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

/**
 * A subquery as a column. In a select from one table Drizzle drops the table's name from the columns at the top
 * level of an expression, which breaks a correlated subquery; nested here, they keep it.
 */
export function subquery<Value>(query: SQL): SQL<Value> {
  return sql<Value>`(${query})`;
}

/** The rows of a subquery as a column that holds an array of objects. */
export function rowsOf<Row>(query: SQL): SQL<Row[]> {
  return subquery(sql`select coalesce(json_agg(item), '[]') from (${query}) item`);
}
