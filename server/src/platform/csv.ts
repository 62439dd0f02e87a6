import { Readable } from 'node:stream';
import type { FileReply } from './area';

type Cell = string | number | null | undefined;

/** Each column's header, with the way to read its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;
type Batches<Row> = Iterable<Iterable<Row>> | AsyncIterable<Iterable<Row>>;

/** Columns that show a row's fields under their own names. */
export function fieldColumns<Field extends string>(
  ...fields: Field[]
): CsvColumns<Partial<Record<NoInfer<Field>, Cell>>> {
  return Object.fromEntries(fields.map((field) => [field, (row) => row[field]]));
}

/** Without it a spreadsheet guesses the encoding, and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run. A negative number is no formula, and has to stay a number. */
const FORMULA = /^(?:[=+@\t\r\n]|-(?!\d+(?:\.\d+)?$))/;
/** In many locales a spreadsheet parts cells at a semicolon or a tab too. */
const NEEDS_QUOTES = /[",;\t\r\n]/;
/** Larger strings would go to V8's large-object space, which is collected late. */
const MAX_CHUNK_LENGTH = 32_768;

/** Not `csv-stringify`, which takes as long to format a million rows as the whole export takes without it. */
function formatCell(cell: Cell): string {
  const value = String(cell ?? '');
  const text = FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Most cells of a large export equal the cell above them, so the last result is reused. */
function createColumnFormatter<Row>(readCell: (row: Row) => Cell): (row: Row) => string {
  let lastCell: Cell = '';
  let lastText = '';
  return (row) => {
    const cell = readCell(row);
    if (cell !== lastCell) lastText = formatCell(cell);
    lastCell = cell;
    return lastText;
  };
}

async function* generateChunks<Row>(columns: CsvColumns<Row>, batches: Batches<Row>): AsyncGenerator<string> {
  const formatters = Object.values(columns).map(createColumnFormatter);
  let chunk = `${BYTE_ORDER_MARK}${Object.keys(columns).map(formatCell).join(',')}\r\n`;
  for await (const batch of batches) {
    for (const row of batch) {
      chunk += `${formatters.map((formatColumn) => formatColumn(row)).join(',')}\r\n`;
      if (chunk.length < MAX_CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

/** Every export is written here. A batch is asked for only once the reader has taken the one before. */
export function createCsvFile<Row>(name: string, columns: CsvColumns<Row>, batches: Batches<Row>): FileReply {
  return { name, body: Readable.from(generateChunks(columns, batches), { objectMode: false }) };
}
