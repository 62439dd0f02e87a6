import type { CvSuggestions } from '../../contract/profiles';
import { LIMITS } from '../../limits';
import { matchKey } from '../text';
import { parseCertificationSection } from './certifications';
import { extractHeadline } from './headline';
import { extractPhraseKeys } from './phrases';
import { splitSections } from './sections';
import { COMMON_CERTIFICATIONS, COMMON_SKILLS } from './vocabulary';

/** Names from jobs and profiles. Their spellings take precedence over the built-in ones. */
interface Vocabulary {
  skills: readonly string[];
  certifications: readonly string[];
}

/** Returns the `names` whose match key is in `phraseKeys`, in that order. The first spelling of a key is used. */
function matchNames(names: readonly string[], phraseKeys: readonly string[]): string[] {
  const namesByKey = new Map([...names].reverse().map((name) => [matchKey(name), name]));
  return phraseKeys.flatMap((key) => namesByKey.get(key) ?? []);
}

/** Parses `sectionLines`, then appends the `mentionedNames` that are not part of a parsed name. */
function extractCertifications(
  sectionLines: string[],
  mentionedNames: string[],
): CvSuggestions['certifications'] {
  const parsed = parseCertificationSection(sectionLines);
  const parsedKeys = new Set(extractPhraseKeys(parsed.map(({ name }) => name)));
  const mentioned = mentionedNames
    .filter((name) => !parsedKeys.has(matchKey(name)))
    .map((name) => ({ name, issuer: '', expires_on: null }));
  const byKey = new Map(
    [...parsed, ...mentioned].map((certification) => [matchKey(certification.name), certification]),
  );
  return [...byKey.values()];
}

export function buildCvSuggestions(lines: readonly string[], vocabulary: Vocabulary): CvSuggestions {
  const sections = splitSections(lines);
  const phraseKeys = extractPhraseKeys(lines);
  const skillNames = matchNames([...vocabulary.skills, ...COMMON_SKILLS], phraseKeys);
  const certificationNames = matchNames([...vocabulary.certifications, ...COMMON_CERTIFICATIONS], phraseKeys);
  const certifications = extractCertifications(sections.certifications, certificationNames);
  return {
    headline: extractHeadline(sections),
    skills: skillNames.slice(0, LIMITS.profileSkills).map((name) => ({ name })),
    certifications: certifications.slice(0, LIMITS.certifications),
  };
}
