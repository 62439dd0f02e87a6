import type { Page } from '@shoal/core/contract/fields';
import { invalid } from '@shoal/core/errors';
import { Column, is, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { type Bindable, deriveParameter } from './placeholders';
import { hideFromPlanner } from './sql';

/** Paging by the last row's sort key, so that page 100 costs what page 1 does. */
export interface Keyset {
  /** Select this as `position`. */
  position: SQL<string[]>;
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

/** The columns must not be null, and must be unique together. */
export function keyset(direction: 'asc' | 'desc', ...columns: SQLWrapper[]): Keyset {
  const asText = columns.map((column) => sql`(${column})::text`);
  const position = z.array(z.string()).length(columns.length);
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    position: sql<string[]>`json_build_array(${sql.join(asText, sql`, `)})`,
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
export function toPage<Row extends { position: unknown }>(rows: Row[], limit: number): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, next_cursor: rows.length > limit ? encodeCursor(items.at(-1)?.position) : null };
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
