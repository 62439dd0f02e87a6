import type { z } from 'zod';
import { city, email, personName } from '../../contract/fields';
import type { DateOrder, ImportColumn, ImportField, PreviewRow } from '../../contract/imports';
import { headline, MAX_HOURS_PER_WEEK } from '../../contract/profiles';
import { type CellResult, collapseWhitespace, createProblem, isPlaceholder, unescapeFormula } from './cell';
import { parseDateCell } from './dates';
import { parseSkillsCell } from './skills';
import type { SheetRow } from './table';

const REPLACEMENT_CHARACTER = '\uFFFD';

interface RowFormat {
  columns: ImportColumn[];
  date_order: DateOrder | null;
  /** The date that "now" or "immediately" stands for. */
  uploaded_on: string;
}

/** Also reads "Ana Silva <ana@example.com>" and "mailto:ana@example.com". */
function parseEmailCell(cell: string): CellResult<string> {
  if (!cell) return { value: '', problem: 'The e-mail address is missing.' };
  const value = email.safeParse(cell.replace(/^[^<]*<([^<>]+)>$/, '$1').replace(/^mailto:/i, '')).data;
  return value
    ? { value }
    : createProblem(parseTextCell(cell, email).value, cell, 'is not an e-mail address.');
}

function parseTextCell(cell: string, { maxLength }: z.ZodString): CellResult<string> {
  const value = collapseWhitespace(cell);
  if (maxLength === null || value.length <= maxLength) return { value };
  return createProblem(value.slice(0, maxLength), value, `is longer than ${maxLength} characters.`);
}

function parseNameCell(cell: string): CellResult<string> {
  return cell.trim() ? parseTextCell(cell, personName) : { value: '', problem: 'The name is missing.' };
}

/** Rounds, because a profile stores whole hours. */
function parseHoursCell(cell: string): CellResult<number | null> {
  if (!cell) return { value: null };
  const hours = Number(/^(\d+(?:[.,]\d{1,2})?) ?(?:h|hrs?|hours)?$/i.exec(cell)?.[1]?.replace(',', '.'));
  if (hours <= MAX_HOURS_PER_WEEK) return { value: Math.round(hours) };
  return createProblem(null, cell, `is not a number of hours from 0 to ${MAX_HOURS_PER_WEEK}.`);
}

function parseRemoteCell(cell: string): CellResult<boolean | null> {
  if (!cell) return { value: null };
  if (/^(?:yes|y|true|1|x|ja|oui|s[iíì]|sim)$/i.test(cell)) return { value: true };
  if (/^(?:no|n|false|0|nein|nee|non|não)$/i.test(cell)) return { value: false };
  return createProblem(null, cell, 'does not say yes or no to remote work.');
}

/** The text of `field` in `row`. The cells of several columns are joined by line breaks. */
export function getFieldText(row: SheetRow, columns: ImportColumn[], field: ImportField): string {
  const isName = field.endsWith('_name');
  return row.cells
    .filter((cell, index) => columns[index]?.field === field && (isName || !isPlaceholder(cell)))
    .map(unescapeFormula)
    .join('\n');
}

/** Returns `row` as it will be stored, with the problems that can be found without reading other rows. */
export function parseRow(row: SheetRow, { columns, date_order, uploaded_on }: RowFormat): PreviewRow {
  const getText = (field: ImportField): string => getFieldText(row, columns, field);
  const results = {
    email: parseEmailCell(getText('email')),
    name: parseNameCell(getText('display_name') || `${getText('first_name')} ${getText('last_name')}`),
    city: parseTextCell(getText('city'), city),
    skills: parseSkillsCell(getText('skills')),
    date: parseDateCell(getText('available_from'), date_order, uploaded_on),
    headline: parseTextCell(getText('headline'), headline),
    hours: parseHoursCell(getText('hours_per_week')),
    remote: parseRemoteCell(getText('remote_ok')),
  };
  const problems = Object.values(results).flatMap(({ problem }) => problem ?? []);
  // An unquoted separator shifts every later cell into the wrong column.
  if (row.cells.slice(columns.length).some(Boolean))
    problems.unshift('This row has more cells than the header.');
  if (row.cells.some((cell, index) => columns[index]?.field && cell.includes(REPLACEMENT_CHARACTER)))
    problems.push('Some letters could not be read. Save the file as “CSV UTF-8”.');
  return {
    line: row.line,
    email: results.email.value,
    display_name: results.name.value,
    city: results.city.value,
    skills: results.skills.value,
    available_from: results.date.value,
    headline: results.headline.value,
    hours_per_week: results.hours.value,
    remote_ok: results.remote.value,
    problem: problems.join(' ') || null,
  };
}

/** Returns a stateful `parseRow` for consecutive rows, which also reports an address that an earlier valid row has. */
export function createRowParser(format: RowFormat): (row: SheetRow) => PreviewRow {
  const firstLineByEmail = new Map<string, number>();
  return (sheetRow) => {
    const row = parseRow(sheetRow, format);
    if (row.problem) return row;
    const firstLine = firstLineByEmail.get(row.email);
    if (firstLine) return { ...row, problem: `This address repeats line ${firstLine}.` };
    firstLineByEmail.set(row.email, row.line);
    return row;
  };
}
