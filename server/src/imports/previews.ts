import type { importRoutes } from '@shoal/core/contract/imports';
import { invalid, stale } from '@shoal/core/errors';
import { LIMITS } from '@shoal/core/limits';
import { dateIn } from '@shoal/core/rules/dates';
import { remapColumns } from '@shoal/core/rules/imports/columns';
import { countValidRows, validateMapping } from '@shoal/core/rules/imports/confirmation';
import type { SheetRow } from '@shoal/core/rules/imports/table';
import dayjs from 'dayjs';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { everyPage, keyset, toPage } from '../platform/db/keyset';
import { only } from '../platform/db/sql';
import { enqueue } from '../platform/tasks/task';
import { findOwnPool } from '../pools/access';
import { importBatch } from './job';
import { buildImportResponse, findOwnImport, findRowPage } from './queries';
import { deleteExcessPreviews } from './retention';
import { type ImportRecord, imports } from './schema';
import { readTable } from './spreadsheet';
import { validateRows } from './validation';

const INSERT_BATCH_SIZE = 1000;
const MAX_FILE_NAME_CHARACTERS = 200;

const newestFirst = keyset('desc', imports.created_at, imports.id);

async function insertRows(tx: Db, importId: string, rows: SheetRow[]): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    const batch = JSON.stringify(rows.slice(offset, offset + INSERT_BATCH_SIZE));
    await tx.execute(sql`
      insert into import_rows (import_id, line, cells)
      select ${importId}::uuid, line, cells from json_to_recordset(${batch}::json) as sheet(line int, cells json)`);
  }
}

async function lockPreview(tx: Db, caller: Staff, id: string): Promise<ImportRecord> {
  const record = await findOwnImport(tx, caller, id, { lock: true });
  if (record.status !== 'preview') throw stale('This import has already been confirmed.');
  return record;
}

export const createImport: Handler<typeof importRoutes.create> = async (context, { id, encoding }) => {
  const { db, settings, caller, upload, now } = context;
  const pool = await findOwnPool(db, caller, id);
  const { columns, rows } = await readTable(context, upload.bytes, encoding);
  const values = {
    company_id: pool.company_id,
    pool_id: pool.id,
    file_name: upload.name.replace(/\p{Cc}/gu, '').slice(0, MAX_FILE_NAME_CHARACTERS),
    columns,
    row_count: rows.length,
    uploaded_on: dateIn(caller.company_zone, now),
    created_at: now,
    expires_at: dayjs(now).add(LIMITS.importPreviewHours, 'hour').toDate(),
  };
  return db.transaction(async (tx) => {
    const record = only(await tx.insert(imports).values(values).returning());
    await insertRows(tx, record.id, rows);
    const validated = await validateRows(tx, settings, record, rows);
    await deleteExcessPreviews(tx, pool.company_id);
    return buildImportResponse(tx, settings, validated);
  });
};

export const listImports: Handler<typeof importRoutes.list> = async (
  { db, caller },
  { id, cursor, limit },
) => {
  await findOwnPool(db, caller, id);
  const rows = await db
    .select({ ...getTableColumns(imports), position: newestFirst.position })
    .from(imports)
    .where(and(eq(imports.pool_id, id), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const readImport: Handler<typeof importRoutes.get> = async ({ db, settings, caller }, { id }) =>
  buildImportResponse(db, settings, await findOwnImport(db, caller, id));

export const updateImport: Handler<typeof importRoutes.update> = ({ db, settings, caller }, input) =>
  db.transaction(async (tx) => {
    const record = await lockPreview(tx, caller, input.id);
    const columns = input.column_fields ? remapColumns(record.columns, input.column_fields) : record.columns;
    // An order that the user chose is retained. A detected one belongs to the previous date column.
    const date_order = input.date_order ?? (record.ambiguous_date ? record.date_order : null);
    const rows: SheetRow[] = [];
    for await (const page of everyPage((paging) => findRowPage(tx, record.id, paging))) rows.push(...page);
    const validated = await validateRows(tx, settings, { ...record, columns, date_order }, rows);
    return buildImportResponse(tx, settings, validated);
  });

export const confirmImport: Handler<typeof importRoutes.confirm> = ({ db, settings, caller }, { id }) =>
  db.transaction(async (tx) => {
    const record = await findOwnImport(tx, caller, id, { lock: true });
    if (record.status !== 'preview') return buildImportResponse(tx, settings, record);
    validateMapping(record);
    if (countValidRows(record) === 0) throw invalid('Every row has a problem, so there is nobody to import.');
    const updated = await tx
      .update(imports)
      .set({ status: 'running', expires_at: null })
      .where(eq(imports.id, id))
      .returning();
    await enqueue(tx, importBatch, { id, company_id: record.company_id });
    return buildImportResponse(tx, settings, only(updated));
  });

export const discardImport: Handler<typeof importRoutes.discard> = ({ db, caller }, { id }) =>
  db.transaction(async (tx) => {
    await lockPreview(tx, caller, id);
    await tx.delete(imports).where(eq(imports.id, id));
    return {};
  });
