import type { ImportColumn } from '../../contract/imports';
import { LIMITS } from '../../limits';
import { detectFields } from './columns';

export interface SheetRow {
  line: number;
  cells: string[];
}

export interface ImportTable {
  columns: ImportColumn[];
  rows: SheetRow[];
}

const MAX_LABEL_CHARACTERS = 100;

const isEmailLike = (cell = ''): boolean => /^[^\s@,;|]+@[^\s@,;|]+$/.test(cell);
const hasEmail = ({ cells }: SheetRow): boolean => cells.some(isEmailLike);

/** The row with the most known headers, else the one above the first address. Negative when there is neither. */
function findHeaderIndex(rows: SheetRow[]): number {
  const fieldCounts = rows.map((row) => (hasEmail(row) ? 0 : detectFields(row.cells).filter(Boolean).length));
  const maxFieldCount = Math.max(...fieldCounts);
  // A single match can be a title or a data cell, such as "Employee".
  return maxFieldCount > 1 ? fieldCounts.indexOf(maxFieldCount) : rows.findIndex(hasEmail) - 1;
}

/** Locates the header and the data in `sheet`. Returns null when no column holds e-mail addresses. */
export function findTable(sheet: SheetRow[]): ImportTable | null {
  const headerIndex = findHeaderIndex(sheet.slice(0, LIMITS.importHeaderRows));
  const headers = sheet[headerIndex]?.cells ?? sheet[0]?.cells.map(() => '') ?? [];
  // Concatenated or paginated exports repeat the header.
  const isHeader = ({ cells }: SheetRow): boolean =>
    headers.every((header, index) => header === cells[index]);
  const rows = sheet.filter((row, index) => index > headerIndex && !isHeader(row));
  const sampleRows = rows.slice(0, LIMITS.importHeaderRows);

  const fields = detectFields(headers);
  if (!fields.includes('email')) {
    const emailIndex = headers.findIndex((_, index) =>
      sampleRows.some(({ cells }) => isEmailLike(cells[index])),
    );
    if (emailIndex < 0) return null;
    fields[emailIndex] = 'email';
  }

  const columns = headers.map((header, index) => ({
    header: header.slice(0, MAX_LABEL_CHARACTERS) || `Column ${index + 1}`,
    field: fields[index] ?? null,
  }));
  return { columns, rows };
}

/** The first non-empty cell of `rows` at `columnIndex`. */
export function findExample(rows: SheetRow[], columnIndex: number): string {
  const cell = rows.map(({ cells }) => cells[columnIndex]).find(Boolean) ?? '';
  return cell.slice(0, MAX_LABEL_CHARACTERS);
}
