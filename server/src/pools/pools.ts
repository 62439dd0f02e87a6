import type { poolRoutes } from '@shoal/core/contract/pools';
import { matchKey } from '@shoal/core/rules/text';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { companies } from '../companies/schema';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { cityColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { poolMembers, pools } from './schema';

const byName = keyset('asc', pools.name, pools.id);

function listedFor(caller: Talent | Staff, city?: string): SQL {
  if (caller.role !== 'talent') return eq(pools.company_id, caller.company_id);
  const cityKey = city ? matchKey(city) : sql`(select city_key from users where id = ${caller.id})`;
  return sql`${pools.id} in (
    select id from pools where city_key = ${cityKey}
    union select pool_id from pool_members where user_id = ${caller.id} and status <> 'removed')`;
}

export const listPools: Handler<typeof poolRoutes.list> = async ({ db, caller }, { city, cursor, limit }) => {
  const rows = await db
    .select({
      ...getTableColumns(pools),
      company_name: companies.name,
      status: poolMembers.status,
      position: byName.position,
    })
    .from(pools)
    .innerJoin(companies, eq(companies.id, pools.company_id))
    .leftJoin(poolMembers, and(eq(poolMembers.pool_id, pools.id), eq(poolMembers.user_id, caller.id)))
    .where(and(listedFor(caller, city), byName.after(cursor)))
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const createPool: Handler<typeof poolRoutes.create> = async ({ db, caller }, input) =>
  only(
    await db
      .insert(pools)
      .values({ ...input, ...cityColumns(input.city), company_id: caller.company_id })
      .returning(),
  );
