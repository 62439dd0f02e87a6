import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { date } from '../../contract/fields';
import type { CvSuggestions } from '../../contract/profiles';

dayjs.extend(customParseFormat);

type ParsedCertification = CvSuggestions['certifications'][number];

const DAY_FORMATS = ['D MMM YYYY', 'MMM D YYYY', 'D M YYYY', 'M D YYYY', 'YYYY M D'];
const MONTH_FORMATS = ['MMM YYYY', 'M YYYY', 'YYYY M'];

const EXPIRY_PREFIX = /\b(?:valid (?:until|to|through|till)|until|expir\w+(?: date| on| in)?|exp\b\.?)/i;
const FIELD_SEPARATOR = /\s[-–—|·]\s|[,;()\t]/;
const ISSUE_DATE =
  /^(issued |obtained |completed )?(in )?(\d+ )?((jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)\w* )?\d{4}$/i;
const ISSUER_PREFIX = /^issued by /i;
const MAX_SECTION_LINES = 200;
const MAX_NAME_WORDS = 8;
const MAX_NAME_LENGTH = 80;

/** Strict parsing accepts only "3" for "03", and only "Mar" for "MARCH". */
function normalizeDateToken(token: string): string {
  if (/\d/.test(token)) return String(Number(token));
  return token.charAt(0).toUpperCase() + token.slice(1, 3).toLowerCase();
}

/** Returns the last day of the `period` that `tokens` name, once for each of the `formats` that matches. */
function parsePeriodEnds(tokens: string[], formats: string[], period: 'day' | 'month' | 'year'): string[] {
  return formats
    .map((format) => dayjs(tokens.join(' '), format, true))
    .filter((parsed) => parsed.isValid())
    .map((parsed) => parsed.endOf(period).format('YYYY-MM-DD'));
}

/** Returns null when `text` is not a date, or is ambiguous like 03/04/2028. */
function parseExpiryDate(text: string): string | null {
  const tokens = (text.match(/\d+|\p{L}{3,}/gu) ?? []).map(normalizeDateToken);
  const candidates = [
    ...parsePeriodEnds(tokens.slice(0, 3), DAY_FORMATS, 'day'),
    ...parsePeriodEnds(tokens, MONTH_FORMATS, 'month'),
    ...parsePeriodEnds(tokens, ['YYYY'], 'year'),
  ];
  const distinctDates = [...new Set(candidates)];
  if (distinctDates.length !== 1) return null;
  return date.safeParse(distinctDates[0]).data ?? null;
}

function isName(field: string): boolean {
  return (
    /\p{L}{2}/u.test(field) &&
    field.length <= MAX_NAME_LENGTH &&
    field.split(' ').length <= MAX_NAME_WORDS &&
    !ISSUE_DATE.test(field)
  );
}

/**
 * Parses a line such as "First aid – Red Cross, valid until 1 March 2028".
 * Returns null when `line` has no name, and an empty `issuer` when it has no issuer.
 */
export function parseCertificationLine(line: string): ParsedCertification | null {
  const [description = '', expiryText = ''] = line.split(EXPIRY_PREFIX);
  const [name, issuer = ''] = description
    .split(FIELD_SEPARATOR)
    .map((field) => field.trim().replace(ISSUER_PREFIX, ''))
    .filter(isName);
  return name ? { name, issuer, expires_on: parseExpiryDate(expiryText) } : null;
}

/** Joins the lines of each multi-line entry with tabs. */
function joinEntryLines(lines: string[]): string[] {
  const entries: string[] = [];
  for (const line of lines) {
    const isDateLine = parseCertificationLine(line) === null;
    if (!isDateLine && !ISSUER_PREFIX.test(line)) {
      entries.push(line);
      continue;
    }
    // A common layout has three lines: the name, the issuer, and "Issued <date> · Expires <date>".
    const isThirdLine = isDateLine && /^issued /i.test(line) && !entries.slice(-2).join().includes('\t');
    const previousLines = entries.splice(isThirdLine ? -2 : -1);
    entries.push([...previousLines, line].join('\t'));
  }
  return entries;
}

export function parseCertificationSection(lines: string[]): ParsedCertification[] {
  const entries = joinEntryLines(lines.slice(0, MAX_SECTION_LINES));
  return entries.flatMap((entry) => parseCertificationLine(entry) ?? []);
}
