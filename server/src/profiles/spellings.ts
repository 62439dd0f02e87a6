import { type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { toLiteral } from '../platform/db/sql';
import { poolsOf } from '../pools/access';

/** A spelling from profiles is suggested only when this many other users have it, so that it identifies nobody. */
const MIN_USER_COUNT = 3;

// Each key is ranked on a sample of its rows, so that a common key costs no more than a rare one.
const MAX_SAMPLE_ROWS = 500;
const MAX_COUNTED_USERS = 20;
const MAX_CANDIDATE_KEYS = 60;

/** Sources with the columns `user_id`, `name` and an indexed `key`. A prefix search needs `key` in the "C" collation. */
export const PROFILE_SKILLS = sql`(select user_id, name, name_key collate "C" as key from skills)`;
export const PROFILE_CERTIFICATIONS = sql`(select user_id, name, name_key as key from certifications)`;
export const PROFILE_CITIES = sql`(select id as user_id, city as name, city_key collate "C" as key from users)`;

export type KeyFilter = (key: SQL) => SQL;

/** Selects the distinct keys of `source` that start with `prefix`, with a loose index scan. */
export function selectKeysByPrefix(source: SQL, prefix: string): SQL {
  const selectNextKey = (lowerBound: SQL): SQL =>
    sql`(select min(key) from ${source} source where key ${lowerBound} and key < ${`${prefix}\u{10FFFF}`})`;
  return sql`(
    with recursive scan(last_key) as (
      select ${selectNextKey(sql`>= ${prefix}`)}
      union all
      select ${selectNextKey(sql`> last_key`)} from scan where last_key is not null)
    select last_key from scan where last_key is not null limit ${toLiteral(MAX_CANDIDATE_KEYS)})`;
}

/**
 * Selects `key`, the most frequent `name` and `weight` for the `keys` that at least `MIN_USER_COUNT` other users have.
 * Imported users (`email` is null) are private to one company and are not counted.
 */
export function selectSharedSpellings(source: SQL, keys: SQL, caller: Caller): SQL {
  return sql`
    select candidate.key collate "default" as key, shared.* from ${keys} candidate(key), lateral (
      select mode() within group (order by name) as name, count(*) as weight
      from (
        select user_id, name from (
          select * from ${source} source
          where source.key = candidate.key limit ${toLiteral(MAX_SAMPLE_ROWS)}) sample
        where user_id <> ${caller.id} and (select email is not null from users where id = sample.user_id)
        limit ${toLiteral(MAX_COUNTED_USERS)}) counted
      having count(distinct user_id) >= ${MIN_USER_COUNT}) shared`;
}

function buildVisibleJobFilter(caller: Caller): SQL {
  if (!caller.role) return sql`false`;
  if (caller.role !== 'talent') return sql`jobs.company_id = ${caller.company_id}`;
  return sql`jobs.status = 'open' and jobs.id in (select job_id from job_pools where pool_id in ${poolsOf(caller)})`;
}

/** Selects the same columns for the skills of the jobs that `caller` can see. They outrank profile spellings. */
export function selectJobSkillSpellings(caller: Caller, keyFilter: KeyFilter): SQL {
  return sql`
    select skill.name_key as key, mode() within group (order by skill.name) as name,
      count(*) + ${MAX_COUNTED_USERS} as weight
    from jobs join job_skills skill on skill.job_id = jobs.id
    where ${buildVisibleJobFilter(caller)} and ${keyFilter(sql`skill.name_key`)}
    group by skill.name_key`;
}

/** Selects the same columns for the cities of pools, which are public. */
export function selectPoolCitySpellings(keyFilter: KeyFilter): SQL {
  return sql`
    select city_key as key, mode() within group (order by city) as name, count(*) + ${MAX_COUNTED_USERS} as weight
    from pools where ${keyFilter(sql`city_key`)} group by city_key`;
}

/** Returns one name for each key in `queries`, by descending `weight`. */
export async function findTopSpellings(db: Db, limit: number, queries: SQL[]): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(sql`
    select name from (
      select distinct on (key) * from (${sql.join(queries, sql` union all `)}) spelling order by key, weight desc) top
    order by weight desc, key limit ${limit}`);
  return rows.map(({ name }) => name);
}
