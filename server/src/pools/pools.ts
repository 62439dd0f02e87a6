import type { poolRoutes } from '@shoal/core/contract/pools';
import type { Parsed } from '@shoal/core/contract/route';
import { matchKey } from '@shoal/core/rules/text';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import type { Handler } from '../platform/area';
import { cityColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { findOwnPool } from './access';
import { findPool, findPoolPage } from './queries';
import { pools } from './schema';

function buildTalentPoolFilter(caller: Talent, { city, own }: Parsed<typeof poolRoutes.list>): SQL {
  const cityKey = city ? matchKey(city) : sql`(select city_key from users where id = ${caller.id})`;
  const nearby = sql`select id from pools where city_key = ${cityKey}`;
  const joined = sql`select pool_id from pool_members where user_id = ${caller.id} and status <> 'removed'`;
  if (own) return sql`${pools.id} in (${joined})`;
  return sql`${pools.id} in (${nearby} ${own === false ? sql`except` : sql`union`} ${joined})`;
}

export const listPools: Handler<typeof poolRoutes.list> = ({ db, caller }, input) =>
  findPoolPage(
    db,
    caller,
    caller.role === 'talent' ? buildTalentPoolFilter(caller, input) : undefined,
    input,
  );

export const readPool: Handler<typeof poolRoutes.get> = ({ db, caller }, { id }) => findPool(db, caller, id);

export const createPool: Handler<typeof poolRoutes.create> = async ({ db, caller }, input) => {
  const columns = { ...input, ...cityColumns(input.city), company_id: caller.company_id };
  const { id } = only(await db.insert(pools).values(columns).returning());
  return findPool(db, caller, id);
};

export const updatePool: Handler<typeof poolRoutes.update> = async ({ db, caller }, input) => {
  const { id } = await findOwnPool(db, caller, input.id);
  await db
    .update(pools)
    .set({ ...input, ...(input.city && cityColumns(input.city)) })
    .where(eq(pools.id, id));
  return findPool(db, caller, id);
};
