// Child process that reads one CSV or XLSX into sheets of `{ line, cells }` rows, omitting empty rows.
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { serveRequest } from './supervisor.js';

const FIRST_CHUNK_BYTES = 256 * 1024;
// Zero-width characters, lone surrogates, and control characters other than tab and line feed.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF\p{Cs}]|[^\P{Cc}\t\n]/gu;

class SpreadsheetError extends Error {
  constructor(code, line) {
    super(code);
    this.line = line;
  }
}

function formatCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return String(value ?? '')
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .trim();
}

function appendRow(rows, line, values, { maxRows, maxColumns, maxCellCharacters }) {
  if (values.findLastIndex(Boolean) >= maxColumns) throw new SpreadsheetError('too_many_columns', line);
  const cells = values.slice(0, maxColumns).map(formatCell);
  if (cells.some((cell) => cell.length > maxCellCharacters))
    throw new SpreadsheetError('cell_too_long', line);
  if (cells.some(Boolean)) rows.push({ line, cells });
  if (rows.length > maxRows) throw new SpreadsheetError('too_many_rows');
}

async function readXlsx(request) {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(Buffer.from(request.bytes));
  return sheets.map(({ data }) => {
    const rows = [];
    data.forEach((values, index) => appendRow(rows, index + 1, values, request));
    return rows;
  });
}

async function decodeText(bytes) {
  const { default: DecoderStream } = await import('autodetect-decoder-stream');
  // The decoder analyzes its whole first chunk, at about a second per megabyte.
  const chunks = [bytes.subarray(0, FIRST_CHUNK_BYTES), bytes.subarray(FIRST_CHUNK_BYTES)];
  return readText(Readable.from(chunks).pipe(new DecoderStream()));
}

async function readCsv(request) {
  const { default: Papa } = await import('papaparse');
  const text = (await decodeText(request.bytes)).replace(/\r\n?/g, '\n');
  const rows = [];
  let line = 0;
  let offset = 0;
  Papa.parse(text, {
    skipEmptyLines: true,
    step({ data, errors, meta }) {
      // `line` is the row number in a spreadsheet: skipped empty lines count, line breaks within a cell do not.
      const skippedLineCount = text.slice(offset, meta.cursor).search(/[^\n]/);
      line += skippedLineCount + 1;
      offset = meta.cursor;
      if (errors.some(({ type }) => type === 'Quotes')) throw new SpreadsheetError('unbalanced_quote', line);
      appendRow(rows, line, data, request);
    },
  });
  return [rows];
}

async function readSpreadsheet(request) {
  const { fileTypeFromBuffer } = await import('file-type');
  try {
    const fileType = await fileTypeFromBuffer(request.bytes);
    if (fileType?.ext === 'xlsx') return { sheets: await readXlsx(request) };
    // Audio types are not rejected, because the UTF-16 byte-order mark is also a valid MPEG frame header.
    if (/^(application|image)\//.test(fileType?.mime ?? '')) return { error: 'unsupported_type' };
    return { sheets: await readCsv(request) };
  } catch (error) {
    return error instanceof SpreadsheetError
      ? { error: error.message, line: error.line }
      : { error: 'malformed' };
  }
}

await serveRequest(import.meta.url, readSpreadsheet);
