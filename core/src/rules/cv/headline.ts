import { LIMITS } from '../../limits';
import type { Sections } from './sections';

const DOCUMENT_TITLE = /^(cv|curriculum vitae|r[eé]sum[eé])$/i;
const CONTACT_DETAIL = /@|https?:|www\.|\.com\b|\d{3}|:/;
const CITY_AND_COUNTRY = /^\p{Lu}\S*( \p{Lu}\S*)?, \p{Lu}\S*( \p{Lu}\S*)?$/u;
const MAX_HEADER_LINES = 5;

function hasHeadlineLength(line: string): boolean {
  return line.length > 2 && line.length <= LIMITS.headlineCharacters;
}

/** Returns the job title below the name in `header`, or else the first sentence of `summary`. */
export function extractHeadline({ header, summary }: Sections): string | null {
  const linesAfterName = header.filter((line) => !DOCUMENT_TITLE.test(line)).slice(1, MAX_HEADER_LINES);
  const titles = linesAfterName.filter((line) => !CONTACT_DETAIL.test(line) && !CITY_AND_COUNTRY.test(line));
  const [firstSentence = ''] = summary.join(' ').split(/[.!](?: |$)/);
  return [...titles, firstSentence].find(hasHeadlineLength)?.replace(/\s+/g, ' ') ?? null;
}
