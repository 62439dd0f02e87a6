import type { Page } from '@shoal/core/contract/fields';
import type { PoolImport, PreviewRow } from '@shoal/core/contract/imports';
import { found } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { parseRow } from '@shoal/core/rules/imports/rows';
import { findExample } from '@shoal/core/rules/imports/table';
import { and, eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Settings } from '../settings';
import { type ImportRecord, importRows, imports, type StoredRow } from './schema';

const byLine = keyset('asc', importRows.line);

export const hasProblem = isNotNull(importRows.problem);

export async function findOwnImport(
  db: Db,
  caller: Staff,
  id: string,
  { lock = false } = {},
): Promise<ImportRecord> {
  const query = db
    .select()
    .from(imports)
    .where(and(eq(imports.id, id), eq(imports.company_id, caller.company_id)));
  const [record] = await (lock ? query.for('update') : query);
  return found(record, 'import');
}

export async function findRowPage(
  db: Db,
  importId: string,
  { cursor, limit }: Paging,
  filter?: SQL,
): Promise<Page<StoredRow>> {
  const rows = await db
    .select({ ...getTableColumns(importRows), position: byLine.position })
    .from(importRows)
    .where(and(eq(importRows.import_id, importId), filter, byLine.after(cursor)))
    .orderBy(...byLine.order)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function buildImportResponse(
  db: Db,
  settings: Settings,
  record: ImportRecord,
): Promise<PoolImport> {
  const findFirstRows = async (filter?: SQL): Promise<StoredRow[]> =>
    (await findRowPage(db, record.id, { limit: LIMITS.importPreviewRows }, filter)).items;
  const parseStoredRow = (row: StoredRow): PreviewRow => ({ ...parseRow(row, record), problem: row.problem });
  // Clients poll a running import, so that response reads no rows.
  const rows = record.status === 'preview' ? await findFirstRows() : [];
  const problemRows =
    record.status !== 'running' && record.problem_count > 0 ? await findFirstRows(hasProblem) : [];
  return {
    ...record,
    columns: record.columns.map((column, index) => ({ ...column, example: findExample(rows, index) })),
    rows: rows.map(parseStoredRow),
    problem_rows: problemRows.map(parseStoredRow),
    daily_invitation_limit: settings.IMPORT_INVITATIONS_DAILY,
  };
}
