import { setImmediate } from 'node:timers/promises';
import type { PreviewRow } from '@shoal/core/contract/imports';
import { detectDateOrder } from '@shoal/core/rules/imports/dates';
import { createRowParser, getFieldText } from '@shoal/core/rules/imports/rows';
import type { SheetRow } from '@shoal/core/rules/imports/table';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { isAnyOf, only } from '../platform/db/sql';
import type { Settings } from '../settings';
import { loadDeclineCheck } from './declining';
import { hasProblem } from './queries';
import { type ImportRecord, importRows, imports } from './schema';

type RowProblem = Pick<PreviewRow, 'line' | 'problem'>;

const TIME_SLICE_MS = 0.25;

/** Like `items.map`, but yields to the event loop every `TIME_SLICE_MS`, so that other requests are served. */
export async function mapWithoutBlocking<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = performance.now();
  for (const item of items) {
    results.push(transform(item));
    if (performance.now() - sliceStart < TIME_SLICE_MS) continue;
    await setImmediate();
    sliceStart = performance.now();
  }
  return results;
}

/** Returns a parser for consecutive rows of `record`, which also reports people who declined an invitation. */
export async function loadRowParser(
  db: Db,
  settings: Settings,
  record: ImportRecord,
): Promise<(row: SheetRow) => PreviewRow> {
  const parseNextRow = createRowParser(record);
  const hasDeclined = await loadDeclineCheck(db, settings, record.company_id);
  return (sheetRow) => {
    const row = parseNextRow(sheetRow);
    return hasDeclined(row.email) ? { ...row, problem: 'This person declined an earlier invitation.' } : row;
  };
}

/** Stores the problems of `rows`, and returns their number. */
export async function saveProblems(tx: Db, importId: string, rows: RowProblem[]): Promise<number> {
  const failedRows = rows.filter(({ problem }) => problem);
  if (failedRows.length === 0) return 0;
  const problemsByLine = Object.fromEntries(failedRows.map(({ line, problem }) => [line, problem]));
  await tx
    .update(importRows)
    .set({ problem: sql`${JSON.stringify(problemsByLine)}::jsonb ->> ${importRows.line}::text` })
    .where(and(eq(importRows.import_id, importId), isAnyOf(importRows.line, Object.keys(problemsByLine))));
  return failedRows.length;
}

/**
 * Validates all `rows` against `record.columns`, and stores the mapping and the problems.
 * `record.date_order` applies only if the dates do not determine an order.
 */
export async function validateRows(
  tx: Db,
  settings: Settings,
  record: ImportRecord,
  rows: SheetRow[],
): Promise<ImportRecord> {
  const { id, columns } = record;
  const dateCells = await mapWithoutBlocking(rows, (row) => getFieldText(row, columns, 'available_from'));
  const { order, ambiguousDate } = detectDateOrder(dateCells);
  const mapping = {
    columns,
    date_order: ambiguousDate ? record.date_order : order,
    ambiguous_date: ambiguousDate,
  };

  const parseNextRow = await loadRowParser(tx, settings, { ...record, ...mapping });
  const problems = await mapWithoutBlocking(rows, (row) => ({
    line: row.line,
    problem: parseNextRow(row).problem,
  }));
  await tx
    .update(importRows)
    .set({ problem: null })
    .where(and(eq(importRows.import_id, id), hasProblem));
  const problem_count = await saveProblems(tx, id, problems);
  return only(
    await tx
      .update(imports)
      .set({ ...mapping, problem_count })
      .where(eq(imports.id, id))
      .returning(),
  );
}
