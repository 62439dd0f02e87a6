import { Readable } from 'node:stream';
import type { FileReply } from './area';

type Cell = string | number | null | undefined;

/** Each column's header, with the way to read its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;
type Batches<Row> = Iterable<readonly Row[]> | AsyncIterable<readonly Row[]>;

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

function write(cell: Cell): string {
  const value = String(cell ?? '');
  const text = FORMULA.test(value) ? `'${value}` : value;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

async function* chunks<Row>(columns: CsvColumns<Row>, batches: Batches<Row>): AsyncGenerator<string> {
  const readers = Object.values(columns);
  const line = (row: Row): string => `${readers.map((read) => write(read(row))).join(',')}\r\n`;
  yield `${BYTE_ORDER_MARK}${Object.keys(columns).map(write).join(',')}\r\n`;
  for await (const batch of batches) if (batch.length > 0) yield batch.map(line).join('');
}

/** Every export is written here. A batch is asked for only once the reader has taken the one before. */
export function csvFile<Row>(name: string, columns: CsvColumns<Row>, batches: Batches<Row>): FileReply {
  return { name, body: Readable.from(chunks(columns, batches), { objectMode: false }) };
}
