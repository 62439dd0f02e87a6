import { matchKey } from '../text';

/** `header` holds the lines before the first heading. */
export type Sections = Record<'header' | 'summary' | 'certifications' | 'other', string[]>;

const splitWords = (text: string): string[] => text.split(/\s+/);

const CERTIFICATION_WORDS = splitWords(
  'certifications certification certificates licences licenses tickets accreditations',
);
const SUMMARY_WORDS = splitWords('profile summary about objective statement');
const OTHER_WORDS =
  splitWords(`experience employment history education skills competencies expertise languages
  projects references interests hobbies awards achievements publications volunteering training courses
  qualifications contact details information`);
const HEADING_WORDS = new Set([...CERTIFICATION_WORDS, ...SUMMARY_WORDS, ...OTHER_WORDS]);
const STOP_WORDS = splitWords(
  'and & / me my key core other additional personal professional relevant technical work career',
);

const KNOWN_WORD = new RegExp(
  `(${[...HEADING_WORDS, ...STOP_WORDS].sort((a, b) => b.length - a.length).join('|')})`,
);

/** PDF extraction returns letter-spaced text as "k e y s k i l l s", without the word boundaries. */
function splitTitle(key: string): string[] {
  const isLetterSpaced = /^(\S )+\S$/.test(key);
  return isLetterSpaced ? key.replaceAll(' ', '').split(KNOWN_WORD).filter(Boolean) : splitWords(key);
}

/** Returns null when `title` is not a heading. */
function classifyHeading(title: string): keyof Sections | null {
  const keywords = splitTitle(matchKey(title)).filter((word) => !STOP_WORDS.includes(word));
  if (keywords.length === 0 || !keywords.every((word) => HEADING_WORDS.has(word))) return null;
  if (keywords.some((word) => CERTIFICATION_WORDS.includes(word))) return 'certifications';
  return keywords.every((word) => SUMMARY_WORDS.includes(word)) ? 'summary' : 'other';
}

/** Groups `lines` by the preceding English heading. */
export function splitSections(lines: readonly string[]): Sections {
  const sections: Sections = { header: [], summary: [], certifications: [], other: [] };
  let currentSection = sections.header;
  for (const line of lines) {
    const [title = ''] = line.split(':');
    const heading = classifyHeading(title);
    if (!heading) {
      currentSection.push(line);
      continue;
    }
    currentSection = sections[heading];
    // A heading can have its content on the same line: "Certifications: First aid, IPAF".
    const inlineText = line.slice(title.length + 1).trim();
    const items = heading === 'certifications' ? inlineText.split(/[,;] /) : [inlineText];
    if (inlineText) currentSection.push(...items);
  }
  return sections;
}
