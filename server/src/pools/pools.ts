import type { Pool, poolRoutes } from '@shoal/core/contract/pools';
import type { Parsed } from '@shoal/core/contract/route';
import { found } from '@shoal/core/errors';
import { matchKey } from '@shoal/core/rules/text';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { companies } from '../companies/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { cityColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { poolMembers, pools } from './schema';

const byName = keyset('asc', pools.name, pools.id);

function listedFor(caller: Talent | Staff, { city, own }: Parsed<typeof poolRoutes.list>): SQL | undefined {
  if (caller.role !== 'talent') return undefined;
  const cityKey = city ? matchKey(city) : sql`(select city_key from users where id = ${caller.id})`;
  const nearby = sql`select id from pools where city_key = ${cityKey}`;
  const joined = sql`select pool_id from pool_members where user_id = ${caller.id} and status <> 'removed'`;
  if (own === undefined) return sql`${pools.id} in (${nearby} union ${joined})`;
  return sql`${pools.id} in (${own ? joined : sql`${nearby} except ${joined}`})`;
}

/** Talent may look at any pool, and staff only at their company's. */
function selectPools(
  db: Db,
  caller: Talent | Staff,
  filter: SQL | undefined,
  limit: number,
): Promise<(Pool & { position: string[] })[]> {
  return db
    .select({
      ...getTableColumns(pools),
      company_name: companies.name,
      status: poolMembers.status,
      position: byName.position,
    })
    .from(pools)
    .innerJoin(companies, eq(companies.id, pools.company_id))
    .leftJoin(poolMembers, and(eq(poolMembers.pool_id, pools.id), eq(poolMembers.user_id, caller.id)))
    .where(and(filter, caller.role === 'talent' ? undefined : eq(pools.company_id, caller.company_id)))
    .orderBy(...byName.order)
    .limit(limit);
}

export const listPools: Handler<typeof poolRoutes.list> = async ({ db, caller }, input) => {
  const filter = and(listedFor(caller, input), byName.after(input.cursor));
  return toPage(await selectPools(db, caller, filter, input.limit + 1), input.limit);
};

export const readPool: Handler<typeof poolRoutes.get> = async ({ db, caller }, { id }) => {
  const [pool] = await selectPools(db, caller, eq(pools.id, id), 1);
  return found(pool, 'pool');
};

export const createPool: Handler<typeof poolRoutes.create> = async ({ db, caller }, input) =>
  only(
    await db
      .insert(pools)
      .values({ ...input, ...cityColumns(input.city), company_id: caller.company_id })
      .returning(),
  );
