import { type Query, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type PgColumn, PgDialect, type PgSelectBuilder, QueryBuilder } from 'drizzle-orm/pg-core';
import { LRUCache } from 'lru-cache';
import { AUTOMATIC_NAME, type Db } from './connect';
import { createPlaceholders, type Placeholders, splitInput } from './placeholders';

const MAX_SHAPES_PER_QUERY = 64;
const dialect = new PgDialect();

/** `Row` as the driver returns it, with timestamps as text. */
export type RawRow<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | string : Row[Key];
};

/** A SQL template whose type argument is its row, or a builder from `select`. */
type Statement<Row> = SQL<Row> | (SQLWrapper & { _: { result: Row[] } });

type Fields = Record<string, PgColumn | SQL>;

/** Names each of `fields` after its key, because a prepared query's rows are keyed by column name. */
export function aliasFields<Selection extends Fields>(fields: Selection): Selection {
  const aliasedEntries = Object.entries(fields).map(([name, field]) => [name, sql`${field}`.as(name)]);
  return Object.fromEntries(aliasedEntries) as Selection;
}

/** `db.select` for a prepared query. */
export function select<Selection extends Fields>(fields: Selection): PgSelectBuilder<Selection, 'qb'> {
  return new QueryBuilder(dialect).select(aliasFields(fields));
}

/**
 * Defines a frequent query. Drizzle takes longer to build SQL and to map rows than PostgreSQL takes to run most
 * queries, so `build` runs once per shape of the input (see `Placeholders`), and the rows are not mapped.
 */
export function definePreparedQuery<Input extends object, Row>(
  build: (input: Placeholders<Input>, db: Db) => Statement<Row>,
): (db: Db, input: Input) => Promise<RawRow<Row>[]> {
  const queriesByShape = new LRUCache<string, Query, Db>({
    max: MAX_SHAPES_PER_QUERY,
    // Only constants are inlined, which lets a cached plan use them. A request's text is always a placeholder.
    memoMethod: (shape, _, { context: db }) =>
      dialect.sqlToQuery(sql`${build(createPlaceholders(shape), db).getSQL()}`.inlineParams()),
  });
  return async (db, input) => {
    const { shape, valuesByName } = splitInput(input);
    const query = queriesByShape.memo(shape, { context: db });
    // A builder's own `prepare` is bound to one `db`, and each transaction is a new one.
    const statement = db._.session.prepareQuery(query, undefined, AUTOMATIC_NAME, false);
    const result = await statement.execute(valuesByName);
    return (result as { rows: RawRow<Row>[] }).rows;
  };
}
