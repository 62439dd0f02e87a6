import { TOP_LEVEL } from '@shoal/core/contract/skills';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { only, rowsOf, toLiteral } from '../platform/db/sql';
import { DUPLICATED_POOL_IDS, SEARCHABLE_POOL_IDS } from './terms';

// A company's supply of a skill is stored as dated changes: +1 when a member becomes available, and a move from the
// top level to their listed level when a certification expires. The supply on a date is the sum of the changes so far.

/** For a query on `users`: the companies whose supply includes the person. */
export const supplyCompanyIds = sql`array(
  select company_id from pools where id = any(array(${SEARCHABLE_POOL_IDS}))
  except select company_id from pools where id = any(array(${DUPLICATED_POOL_IDS})))`;

/** For a query on `users` and `profiles`: the person's changes, as JSON. */
export const supplyOfPerson = rowsOf(sql`
  with certified as (
    select name_key, greatest(profiles.available_from, max(coalesce(expires_on + 1, 'infinity'))) as end_date
    from certifications where user_id = users.id group by name_key)
  select * from (
    select name_key, level, coalesce(end_date, profiles.available_from) as date, 1 as delta
    from skills left join certified using (name_key) where user_id = users.id
    union all select name_key, ${toLiteral(TOP_LEVEL)}, profiles.available_from, 1 from certified
    union all select name_key, ${toLiteral(TOP_LEVEL)}, end_date, -1 from certified
  ) change where profiles.available_from is not null`);

/** Dates before this are past in every time zone, so their changes can share one row with the date `-infinity`. */
const MERGE_BEFORE_DATE = sql`current_date - 1`;

/** An array with the value of `buildElement` for each minimum level. */
function buildLevelArray(buildElement: (minLevel: SQL) => SQL): SQL {
  const elements = Array.from({ length: TOP_LEVEL }, (_, index) => buildElement(toLiteral(index + 1)));
  return sql`array[${sql.join(elements, sql`, `)}]`;
}

const SUM_OF_DELTAS = buildLevelArray((minLevel) => sql`sum(deltas[${minLevel}])`);

/** `changes` selects the columns of `search_supply`. Returns the `ctid` and `deltas` of each changed row. */
function buildUpsert(changes: SQL): SQL {
  const newDeltas = buildLevelArray(
    (minLevel) => sql`search_supply.deltas[${minLevel}] + excluded.deltas[${minLevel}]`,
  );
  return sql`
    insert into search_supply (company_id, date, name_key, deltas)
    select company_id, case when date < ${MERGE_BEFORE_DATE} then '-infinity' else date end, name_key, ${SUM_OF_DELTAS}
    from (${changes}) change group by 1, 2, 3 having 0 <> any(${SUM_OF_DELTAS})
    on conflict (company_id, date, name_key) do update set deltas = ${newDeltas}
    returning ctid, deltas`;
}

/** `people` selects `company_ids, supply, sign`, where a `sign` of -1 removes the person's changes. */
export function buildSupplyUpdate(people: SQL): SQL {
  const deltas = buildLevelArray(
    (minLevel) => sql`case when level >= ${minLevel} then delta * sign else 0 end`,
  );
  // `offset 0` builds `deltas` once per row, instead of once per use.
  return buildUpsert(sql`
    select company_id, date, name_key, ${deltas} as deltas
    from (${people}) person, unnest(company_ids) company_id,
      json_to_recordset(supply) as change(name_key text, level smallint, date date, delta integer) offset 0`);
}

export const mergePastChanges = sql`
  with past as (delete from search_supply where date > '-infinity' and date < ${MERGE_BEFORE_DATE} returning *)
  ${buildUpsert(sql`table past`)}`;

/** Returns the number of available members who meet the skill `nameKey` at `minLevel`. */
type SupplyLookup = (nameKey: string, minLevel: number) => number;

export async function readSupply(db: Db, companyId: string, date: string): Promise<SupplyLookup> {
  const { rows } = await db.execute<{ entries: [nameKey: string, counts: number[]][] | null }>(sql`
    select json_agg(entry) as entries from (
      select json_build_array(name_key, ${SUM_OF_DELTAS}) as entry from search_supply
      where company_id = ${companyId} and date <= ${date} group by name_key) skill`);
  const countsByKey = new Map(only(rows).entries);
  return (nameKey, minLevel) => countsByKey.get(nameKey)?.[minLevel - 1] ?? 0;
}
