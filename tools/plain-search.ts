import type { Requirements } from '@shoal/core/rules/fit';
import { matchKey } from '@shoal/core/rules/text';

interface PlainSearch extends Requirements {
  pool_ids: string[];
  today: string;
  limit: number;
}

/**
 * One well-indexed query that scores every member and sorts. The tests hold the real search to its rows, and the
 * benchmark to its time, so it states the fit rule by itself and shares nothing with the index.
 */
export function plainSearch(search: PlainSearch): { text: string; values: unknown[] } {
  return {
    text: `
      with needed as (select * from unnest($1::text[], $2::int[]) needed(name_key, min_level)),
      met as (
        select user_id, count(*) as skills from (
          select user_id, name_key from needed join skills using (name_key) where level >= min_level
          union
          select user_id, name_key from needed join certifications using (name_key) where expires_on is null or expires_on >= $3
        ) held group by user_id
      )
      select users.id as talent_id, round(
        coalesce(70.0 * coalesce(met.skills, 0) / nullif(cardinality($1), 0), 70)
        + case when available_from <= $4 then 20 else 0 end
        + case when $5::text is null or city_key = $5 or ($6 and remote_ok) then 10 else 0 end)::int as score
      from users
      join profiles on profiles.user_id = users.id
      left join met on met.user_id = users.id
      where users.id in (select user_id from pool_members where pool_id = any($7) and status in ('member', 'invited'))
      order by score desc, users.seq limit $8`,
    values: [
      search.skills.map(({ name }) => matchKey(name)),
      search.skills.map(({ min_level }) => min_level),
      search.today,
      search.start_date,
      search.city === null ? null : matchKey(search.city),
      search.remote,
      search.pool_ids,
      search.limit,
    ],
  };
}
