import { date } from '../../contract/fields';
import type { DateOrder } from '../../contract/imports';
import { addDays } from '../dates';
import { matchKey } from '../text';
import { type CellResult, createProblem } from './cell';

const MONTH_COUNT = 12;
const MAX_DATE_CHARACTERS = 60;
const EXCEL_EPOCH = '1899-12-30';

const TIME_SUFFIX = /(?:t|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLER_WORDS = /(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b/g;

// These match the output of `normalizeDate`.
const IMMEDIATELY = /^(?:now|available now|immediate|immediately|asap)$/;
const EXCEL_SERIAL = /^[3-6]\d{4}$/;
const YEAR_FIRST = /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]+) (?<day>\d{1,2})$/;
const COMPACT = /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/;
const DAY_AND_MONTH_NAME = /^(?<day>\d{1,2}) (?<month>[a-z]+) (?<year>\d{2}|\d{4})$/;
const MONTH_NAME_AND_DAY = /^(?<month>[a-z]+) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/;
const NUMERIC_PATTERNS: Record<DateOrder, RegExp> = {
  day_first: /^(?<day>\d{1,2}) (?<month>\d{1,2}) (?<year>\d{2}|\d{4})$/,
  month_first: /^(?<month>\d{1,2}) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
};

const MONTH_NAMES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl'].flatMap((locale) => {
  const formatter = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: MONTH_COUNT }, (_, index) => ({
    name: matchKey(formatter.format(Date.UTC(2000, index))),
    month: index + 1,
  }));
});

/** Reduces `cell` to lowercase tokens separated by spaces: "Mon, 1st Mar 2027 09:00" becomes "1 mar 2027". */
function normalizeDate(cell: string): string {
  const text = matchKey(cell.slice(0, MAX_DATE_CHARACTERS))
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(FILLER_WORDS, '');
  return text.match(/\d+|[a-z]+/g)?.join(' ') ?? '';
}

/** `token` is a number, a month's name, or a prefix of exactly one month's name. Returns NaN otherwise. */
function parseMonth(token: string): number {
  if (/^\d/.test(token)) return Number(token);
  const months = MONTH_NAMES.filter(({ name }) => name.startsWith(token)).map(({ month }) => month);
  return new Set(months).size === 1 ? Number(months[0]) : NaN;
}

function matchDate(text: string, order: DateOrder): string | null {
  const patterns = [YEAR_FIRST, NUMERIC_PATTERNS[order], COMPACT, DAY_AND_MONTH_NAME, MONTH_NAME_AND_DAY];
  const { year, month, day } = patterns.find((pattern) => pattern.test(text))?.exec(text)?.groups ?? {};
  if (!year || !month || !day) return null;
  const isoDate = `${year.padStart(4, '20')}-${String(parseMonth(month)).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return date.safeParse(isoDate).data ?? null;
}

/** While `order` is null, a `cell` that is a different date in each order has the value null and no problem. */
export function parseDateCell(
  cell: string,
  order: DateOrder | null,
  today: string,
): CellResult<string | null> {
  if (!cell) return { value: null };
  const text = normalizeDate(cell);
  if (IMMEDIATELY.test(text)) return { value: today };
  if (EXCEL_SERIAL.test(text)) return { value: addDays(EXCEL_EPOCH, Number(text)) };

  const cellOrder = order ?? classifyDateCell(cell) ?? 'day_first';
  if (cellOrder === 'ambiguous') return { value: null };
  const value = matchDate(text, cellOrder);
  return value ? { value } : createProblem(null, cell, 'is not a date. Write it like 2027-03-15.');
}

/** The order that `cell` implies, or null when the order makes no difference to it. */
function classifyDateCell(cell: string): DateOrder | 'ambiguous' | null {
  const match = NUMERIC_PATTERNS.day_first.exec(normalizeDate(cell));
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || Math.min(first, second) > MONTH_COUNT) return null;
  if (first > MONTH_COUNT) return 'day_first';
  return second > MONTH_COUNT ? 'month_first' : 'ambiguous';
}

/** Determines one order for all `cells`. When they imply neither order or both, returns an example to ask about. */
export function detectDateOrder(cells: string[]): { order: DateOrder | null; ambiguousDate: string | null } {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for (const cell of new Set(cells)) {
    const category = classifyDateCell(cell);
    if (category) examples[category] ??= cell;
  }
  if (examples.day_first && !examples.month_first) return { order: 'day_first', ambiguousDate: null };
  if (examples.month_first && !examples.day_first) return { order: 'month_first', ambiguousDate: null };
  return { order: null, ambiguousDate: examples.ambiguous ?? examples.day_first ?? null };
}
