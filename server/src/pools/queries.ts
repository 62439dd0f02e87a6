import type { Page } from '@shoal/core/contract/fields';
import type { Pool } from '@shoal/core/contract/pools';
import { found } from '@shoal/core/errors';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { companies } from '../companies/schema';
import type { Db } from '../platform/db/connect';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import { selectHeadcount } from './headcounts';
import { poolMembers, pools } from './schema';

const byName = keyset('asc', sql`lower(${pools.name})`, pools.id);

/** Talent can read any pool; staff can read only their company's pools. */
export async function findPoolPage(
  db: Db,
  caller: Talent | Staff,
  where: SQL | undefined,
  { cursor, limit }: Paging,
): Promise<Page<Pool>> {
  const isTalent = caller.role === 'talent';
  const rows = await db
    .select({
      ...getTableColumns(pools),
      company_name: companies.name,
      logo_url: companies.logo_url,
      status: poolMembers.status,
      member_count: selectHeadcount('member'),
      request_count: isTalent ? sql<null>`null` : selectHeadcount('requested'),
      invited_count: isTalent ? sql<null>`null` : selectHeadcount('invited'),
      position: byName.position,
    })
    .from(pools)
    .innerJoin(companies, eq(companies.id, pools.company_id))
    .leftJoin(poolMembers, and(eq(poolMembers.pool_id, pools.id), eq(poolMembers.user_id, caller.id)))
    .where(and(isTalent ? undefined : eq(pools.company_id, caller.company_id), where, byName.after(cursor)))
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(rows, limit);
}

export async function findPool(db: Db, caller: Talent | Staff, id: string): Promise<Pool> {
  const { items } = await findPoolPage(db, caller, eq(pools.id, id), { limit: 1 });
  return found(items[0], 'pool');
}
