import type { profileRoutes } from '@shoal/core/contract/profiles';
import { COMMON_SKILLS } from '@shoal/core/rules/cv/vocabulary';
import { matchKey } from '@shoal/core/rules/text';
import { sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import {
  findTopSpellings,
  type KeyFilter,
  PROFILE_CITIES,
  PROFILE_SKILLS,
  selectJobSkillSpellings,
  selectKeysByPrefix,
  selectPoolCitySpellings,
  selectSharedSpellings,
} from './spellings';

const MAX_SUGGESTIONS = 10;

function createWordPrefixFilter(prefix: string): KeyFilter {
  return (key) => sql`strpos(' ' || ${key}, ${` ${prefix}`}) > 0`;
}

/** Appends the built-in skills that match `prefix`, so that the first users of a server also agree on spellings. */
function appendCommonSkills(names: string[], prefix: string): string[] {
  const existingKeys = new Set(names.map(matchKey));
  const commonNames = COMMON_SKILLS.filter((name) => {
    const key = matchKey(name);
    return ` ${key}`.includes(` ${prefix}`) && !existingKeys.has(key);
  });
  return [...names, ...commonNames].slice(0, MAX_SUGGESTIONS);
}

export const suggestSkills: Handler<typeof profileRoutes.suggestSkills> = async ({ db, caller }, { q }) => {
  const prefix = matchKey(q);
  const names = await findTopSpellings(db, MAX_SUGGESTIONS, [
    selectJobSkillSpellings(caller, createWordPrefixFilter(prefix)),
    selectSharedSpellings(PROFILE_SKILLS, selectKeysByPrefix(PROFILE_SKILLS, prefix), caller),
  ]);
  return { names: appendCommonSkills(names, prefix) };
};

export const suggestCities: Handler<typeof profileRoutes.suggestCities> = async ({ db, caller }, { q }) => {
  const prefix = matchKey(q);
  const names = await findTopSpellings(db, MAX_SUGGESTIONS, [
    selectPoolCitySpellings(createWordPrefixFilter(prefix)),
    selectSharedSpellings(PROFILE_CITIES, selectKeysByPrefix(PROFILE_CITIES, prefix), caller),
  ]);
  return { names };
};
