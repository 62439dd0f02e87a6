import type { CsvEncoding } from '@shoal/core/contract/imports';
import { type ApiError, invalid } from '@shoal/core/errors';
import { LIMITS, MB } from '@shoal/core/limits';
import { findTable, type ImportTable } from '@shoal/core/rules/imports/table';
import type { SpreadsheetResult } from '../parsers/spreadsheet';
import { runIsolatedParser } from '../platform/isolated-parser';
import type { Parts } from '../platform/parts';

const MAX_MEMORY_BYTES = 512 * MB;
const MAX_SHEETS = 20;
const ROW_LIMIT = `An import can have at most ${LIMITS.importRows.toLocaleString('en')} rows`;

const ERROR_MESSAGES = {
  unsupported_type:
    'Choose a CSV or an Excel file (.xlsx) that has no password. Save other formats as one of these.',
  malformed: 'This file is damaged. Save it again as a CSV or an Excel file (.xlsx).',
  wrong_encoding:
    'This file does not say how its accents and other letters are stored. Choose its encoding, or save it as “CSV UTF-8” or as an Excel file (.xlsx).',
  too_large: `This file holds too much to read. ${ROW_LIMIT} and ${LIMITS.importColumns} columns.`,
  too_many_rows: `${ROW_LIMIT}. Split the file, and import each part.`,
  too_many_columns: `A row can have at most ${LIMITS.importColumns} columns.`,
  cell_too_long: `A cell can have at most ${LIMITS.importCellCharacters.toLocaleString('en')} characters.`,
  unbalanced_quote: 'A cell starts with a quotation mark (") and does not end with one.',
  empty: 'This file is empty.',
  no_addresses: 'This file has no e-mail addresses. It needs a row for each person, with their address.',
  no_email_column: 'No column of e-mail addresses was found. Call one column “Email”.',
  no_rows: 'This file has a header, but no people below it.',
};

type ErrorCode = keyof typeof ERROR_MESSAGES;

function createFileError({ error, line }: { error: ErrorCode; line?: number }): ApiError {
  const field = error === 'wrong_encoding' ? 'encoding' : 'file';
  return invalid(line ? `Line ${line}: ${ERROR_MESSAGES[error]}` : ERROR_MESSAGES[error], field);
}

/** Returns the table of the first sheet in `bytes` that has a column of e-mail addresses and data rows. */
export async function readTable(parts: Parts, bytes: Buffer, encoding?: CsvEncoding): Promise<ImportTable> {
  const result = await runIsolatedParser<SpreadsheetResult>(parts, 'spreadsheet', {
    bytes,
    encoding,
    maxMemoryBytes: MAX_MEMORY_BYTES,
  });
  if ('error' in result) throw createFileError(result);

  const sheets = result.sheets.filter((rows) => rows.length > 0).slice(0, MAX_SHEETS);
  if (sheets.length === 0) throw createFileError({ error: 'empty' });
  const tables = sheets.flatMap((sheet) => findTable(sheet) ?? []);
  if (tables.length === 0) throw createFileError({ error: 'no_email_column' });
  const table = tables.find(({ rows }) => rows.length > 0);
  if (!table) throw createFileError({ error: 'no_rows' });
  if (table.rows.length > LIMITS.importRows) throw createFileError({ error: 'too_many_rows' });
  return table;
}
