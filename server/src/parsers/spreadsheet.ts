// Child process that reads one CSV or XLSX into sheets of rows, omitting empty rows.
import { LIMITS } from '@shoal/core/limits';
import type { SheetRow } from '@shoal/core/rules/imports/table';
import { serveRequest } from './supervisor';

interface SpreadsheetFailure {
  error:
    | 'unsupported_type'
    | 'malformed'
    | 'wrong_encoding'
    | 'no_addresses'
    | 'too_large'
    | 'too_many_rows'
    | 'too_many_columns'
    | 'cell_too_long'
    | 'unbalanced_quote';
  line?: number;
}
export type SpreadsheetResult = { sheets: SheetRow[][] } | SpreadsheetFailure;

/** A decoder emits this for bytes that are invalid in its encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';
const EXCEL_MAX_ROWS = 2 ** 20;
// Zero-width characters, lone surrogates, and control characters other than tab and line feed.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF\p{Cs}]|[^\P{Cc}\t\n]/gu;

class SpreadsheetError extends Error {
  constructor(readonly failure: SpreadsheetFailure) {
    super(failure.error);
  }
}

function formatCell(value: unknown): string {
  if (value === null) return '';
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return `${value as string | number | boolean}`.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

function appendRow(rows: SheetRow[], line: number, values: unknown[]): void {
  if (values.findLastIndex(Boolean) >= LIMITS.importColumns)
    throw new SpreadsheetError({ error: 'too_many_columns', line });
  const cells = values.slice(0, LIMITS.importColumns).map(formatCell);
  if (cells.some((cell) => cell.length > LIMITS.importCellCharacters))
    throw new SpreadsheetError({ error: 'cell_too_long', line });
  if (cells.some(Boolean)) rows.push({ line, cells });
  if (rows.length > LIMITS.importRows + LIMITS.importHeaderRows || line > EXCEL_MAX_ROWS)
    throw new SpreadsheetError({ error: 'too_many_rows' });
}

async function readXlsx(bytes: Buffer): Promise<SheetRow[][]> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(bytes);
  return sheets.map(({ data }) => {
    const rows: SheetRow[] = [];
    data.forEach((values, index) => appendRow(rows, index + 1, values));
    return rows;
  });
}

async function decodeText(bytes: Buffer, encoding?: string): Promise<string> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding.js');
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes(REPLACEMENT_CHARACTER) && !bytes.includes(REPLACEMENT_CHARACTER))
    throw new SpreadsheetError({ error: 'wrong_encoding' });
  return text;
}

/** Returns `text` from its header, the line above the first address. A title would mislead the delimiter guess. */
function skipTitleLines(text: string): string {
  const firstRowOffset = text.lastIndexOf('\n', text.indexOf('@')) + 1;
  return text.slice(text.slice(0, firstRowOffset).trimEnd().lastIndexOf('\n') + 1);
}

async function readCsv(bytes: Buffer, encoding?: string): Promise<SheetRow[]> {
  const { default: Papa } = await import('papaparse');
  const text = (await decodeText(bytes, encoding)).replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(skipTitleLines(text), { preview: 1, skipEmptyLines: true }).meta;
  const rows: SheetRow[] = [];
  let line = 0;
  let offset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    skipEmptyLines: true,
    step({ data, errors, meta }) {
      // `line` is the row number in a spreadsheet: skipped empty lines count, line breaks within a cell do not.
      const skippedLineCount = text.slice(offset, meta.cursor).search(/[^\n]/);
      line += skippedLineCount + 1;
      offset = meta.cursor;
      if (errors.some(({ type }) => type === 'Quotes'))
        throw new SpreadsheetError({ error: 'unbalanced_quote', line });
      appendRow(rows, line, data);
    },
  });
  return rows;
}

async function readSpreadsheet(bytes: Buffer, encoding?: string): Promise<SpreadsheetResult> {
  if (bytes.length === 0) return { sheets: [] };
  const { fileTypeFromBuffer } = await import('file-type');
  try {
    const fileType = await fileTypeFromBuffer(bytes);
    if (fileType?.ext === 'xlsx') return { sheets: await readXlsx(bytes) };
    // Audio types are not rejected, because the UTF-16 byte-order mark is also a valid MPEG frame header.
    if (/^(application|image)\//.test(fileType?.mime ?? '')) return { error: 'unsupported_type' };
    // Rejects a large unusable file before the cost of parsing it.
    if (!bytes.includes('@')) return { error: 'no_addresses' };
    return { sheets: [await readCsv(bytes, encoding)] };
  } catch (error) {
    return error instanceof SpreadsheetError ? error.failure : { error: 'malformed' };
  }
}

await serveRequest(import.meta.url, readSpreadsheet);
