import type { profileRoutes } from '@shoal/core/contract/profiles';
import { matchKey } from '@shoal/core/rules/text';
import { type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import {
  jobSkillSpellings,
  keysStarting,
  poolCitySpellings,
  PROFILE_CITIES,
  PROFILE_SKILLS,
  sharedSpellings,
} from './spellings';

const MOST_SUGGESTED = 10;

const hasWordStarting =
  (typed: string) =>
  (key: SQL): SQL =>
    sql`strpos(' ' || ${key}, ${` ${typed}`}) > 0`;

async function bestOf(db: Db, typed: string, sources: SQL[]): Promise<{ names: string[] }> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select name from (
      select distinct on (key) * from (${sql.join(sources, sql` union all `)}) spelling order by key, weight desc) best
    order by key = ${typed} desc, weight desc, key limit ${MOST_SUGGESTED}`);
  return { names: rows.map(({ name }) => name) };
}

export const suggestSkills: Handler<typeof profileRoutes.suggestSkills> = ({ db, caller }, { q }) => {
  const typed = matchKey(q);
  return bestOf(db, typed, [
    jobSkillSpellings(caller, hasWordStarting(typed)),
    sharedSpellings(PROFILE_SKILLS, keysStarting(PROFILE_SKILLS, typed), caller),
  ]);
};

export const suggestCities: Handler<typeof profileRoutes.suggestCities> = ({ db, caller }, { q }) => {
  const typed = matchKey(q);
  return bestOf(db, typed, [
    poolCitySpellings(hasWordStarting(typed)),
    sharedSpellings(PROFILE_CITIES, keysStarting(PROFILE_CITIES, typed), caller),
  ]);
};
