import type { profileRoutes } from '@shoal/core/contract/profiles';
import { matchKey } from '@shoal/core/rules/text';
import { sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import {
  findTopSpellings,
  type KeyFilter,
  selectJobSkillSpellings,
  selectKeysByPrefix,
  selectPoolCitySpellings,
  PROFILE_CITIES,
  PROFILE_SKILLS,
  selectSharedSpellings,
} from './spellings';

const MAX_SUGGESTIONS = 10;

function createWordPrefixFilter(prefix: string): KeyFilter {
  return (key) => sql`strpos(' ' || ${key}, ${` ${prefix}`}) > 0`;
}

export const suggestSkills: Handler<typeof profileRoutes.suggestSkills> = async ({ db, caller }, { q }) => ({
  names: await findTopSpellings(db, MAX_SUGGESTIONS, [
    selectJobSkillSpellings(caller, createWordPrefixFilter(matchKey(q))),
    selectSharedSpellings(PROFILE_SKILLS, selectKeysByPrefix(PROFILE_SKILLS, matchKey(q)), caller),
  ]),
});

export const suggestCities: Handler<typeof profileRoutes.suggestCities> = async ({ db, caller }, { q }) => ({
  names: await findTopSpellings(db, MAX_SUGGESTIONS, [
    selectPoolCitySpellings(createWordPrefixFilter(matchKey(q))),
    selectSharedSpellings(PROFILE_CITIES, selectKeysByPrefix(PROFILE_CITIES, matchKey(q)), caller),
  ]),
});
