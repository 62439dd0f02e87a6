import type { Page } from '@shoal/core/contract/fields';
import { invalid } from '@shoal/core/errors';
import { Column, is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { type Bindable, deriveParameter } from './placeholders';
import { hideFromPlanner } from './sql';

/** Paging by the last row's sort key, so that page 100 costs what page 1 does. */
export interface Keyset {
  /** The sort key as JSON text. Select this as `position`. */
  position: SQL<string>;
  order: SQL[];
  after: (cursor: Bindable | null | undefined) => SQL | undefined;
}

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<S extends z.ZodType>(cursor: string, position: S): z.output<S> {
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('This cursor does not belong to this list.', 'cursor');
  }
}

function buildBound(column: SQLWrapper, value: SQLWrapper): SQL {
  return is(column, Column) ? hideFromPlanner(value, column.getSQLType()) : sql`${value}`;
}

/** Types whose text has no character that JSON escapes. */
const PLAIN_TYPES = /^(uuid|date|timestamp|integer|bigint)/;

/** Concatenation is five times as fast as `to_json`, and runs for every row of a page. */
function toJsonString(column: SQLWrapper): SQL {
  return is(column, Column) && PLAIN_TYPES.test(column.getSQLType())
    ? sql`'"' || ${column}::text || '"'`
    : sql`to_json((${column})::text)::text`;
}

/** The columns must not be null, and must be unique together. */
export function keyset(direction: 'asc' | 'desc', ...columns: SQLWrapper[]): Keyset {
  const position = z.array(z.string()).length(columns.length);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    position: sql<string>`('[' || ${sql.join(columns.map(toJsonString), sql` || ',' || `)} || ']')`,
    order: columns.map((column) => sql`${column} ${sql.raw(direction)}`),
    after: (cursor) => {
      if (!cursor) return undefined;
      const bounds = columns.map((column, index) =>
        buildBound(
          column,
          deriveParameter(cursor, (encoded: string) => decodeCursor(encoded, position)[index]),
        ),
      );
      return sql`${columns} ${beyond} ${bounds}`;
    },
  };
}

/** Takes up to `limit + 1` rows: the extra one only shows that there is a next page. */
export function toPageBy<Row>(rows: Row[], limit: number, getPosition: (row: Row) => unknown): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next_cursor: lastRow ? encodeCursor(getPosition(lastRow)) : null };
}

/** `toPageBy` for rows that have a `Keyset`'s position. */
export function toPage<Row extends { position: string }>(rows: Row[], limit: number): Page<Row> {
  return toPageBy(rows, limit, (row) => JSON.parse(row.position));
}

export interface Paging {
  cursor?: string | null;
  limit: number;
}

const ROWS_AT_ONCE = 2000;

/** Walks a whole list, reading each page only when the one before has been taken. */
export async function* everyPage<Row>(read: (paging: Paging) => Promise<Page<Row>>): AsyncGenerator<Row[]> {
  let cursor: string | null = null;
  do {
    const page: Page<Row> = await read({ cursor, limit: ROWS_AT_ONCE });
    if (page.items.length > 0) yield page.items;
    cursor = page.next_cursor;
  } while (cursor);
}
