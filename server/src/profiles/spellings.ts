import { type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/caller';
import { poolsOf } from '../pools/access';

/** A spelling from profiles is offered once this many other people use it, so that it points to none of them. */
export const FEWEST_SHARERS = 3;

// A name is judged by a sample of its rows, so that a common one costs no more than a rare one.
const MOST_ROWS_READ = 500;
const MOST_PEOPLE_COUNTED = 20;
const MOST_KEYS_TRIED = 60;

/** Where profiles spell things: `user_id`, `name`, and a `key` that has an index in byte order. */
export const PROFILE_SKILLS = sql`(select user_id, name, name_key collate "C" as key from skills)`;
export const PROFILE_CITIES = sql`(select id as user_id, city as name, city_key collate "C" as key from users)`;

/** The distinct keys that begin with `prefix`. It leaps through the index from each to the next. */
export function keysStarting(source: SQL, prefix: string): SQL {
  const first = (from: SQL): SQL =>
    sql`(select min(key) from ${source} used where key ${from} and key < ${`${prefix}\u{10FFFF}`})`;
  return sql`(
    with recursive leap(reached) as (
      select ${first(sql`>= ${prefix}`)}
      union all
      select ${first(sql`> reached`)} from leap where reached is not null)
    select reached from leap where reached is not null limit ${sql.raw(String(MOST_KEYS_TRIED))})`;
}

/**
 * Those of `keys` that enough people share, as `key`, their usual `name`, and `weight`.
 * People whom a company imported have no address. They are its own records, and do not count.
 */
export function sharedSpellings(source: SQL, keys: SQL, caller: Caller): SQL {
  return sql`
    select tried.key collate "default" as key, shared.* from ${keys} tried(key), lateral (
      select mode() within group (order by name) as name, count(*) as weight
      from (
        select name from (
          select * from ${source} used where used.key = tried.key limit ${sql.raw(String(MOST_ROWS_READ))}) sample
        where user_id <> ${caller.id} and (select email is not null from users where id = sample.user_id)
        limit ${sql.raw(String(MOST_PEOPLE_COUNTED))}) counted
      having count(*) >= ${FEWEST_SHARERS}) shared`;
}

function jobsOf(caller: Caller): SQL {
  if (!caller.role) return sql`false`;
  if (caller.role !== 'talent') return sql`jobs.company_id = ${caller.company_id}`;
  return sql`jobs.status = 'open' and jobs.id in (select job_id from job_pools where pool_id in ${poolsOf(caller)})`;
}

/** What the jobs that the caller can see ask for, in the columns of `sharedSpellings`. These weigh more than any of those. */
export function jobSkillSpellings(caller: Caller, matches: (key: SQL) => SQL): SQL {
  return sql`
    select needed.name_key as key, mode() within group (order by needed.name) as name,
      count(*) + ${MOST_PEOPLE_COUNTED} as weight
    from jobs join job_skills needed on needed.job_id = jobs.id
    where ${jobsOf(caller)} and ${matches(sql`needed.name_key`)}
    group by needed.name_key`;
}

/** The cities of pools, which anyone can look up, in the same columns. */
export function poolCitySpellings(matches: (key: SQL) => SQL): SQL {
  return sql`
    select city_key as key, mode() within group (order by city) as name, count(*) + ${MOST_PEOPLE_COUNTED} as weight
    from pools where ${matches(sql`city_key`)} group by city_key`;
}
