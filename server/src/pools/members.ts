import type { poolRoutes } from '@shoal/core/contract/pools';
import { notFound } from '@shoal/core/errors';
import type { MemberStatus } from '@shoal/core/rules/membership';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { nameMatches, toNameQuery } from '../accounts/queries';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Bindable, Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { hideFromPlanner, subquery } from '../platform/db/sql';
import { poolsOf } from './access';
import { poolMembers, pools } from './schema';

// Both orders match the (pool_id, status, joined_at, user_id) index.
const newestFirst = keyset('desc', poolMembers.joined_at, poolMembers.user_id);
const byStatus = keyset('asc', poolMembers.status, poolMembers.joined_at, poolMembers.user_id);
// A cursor exposes its sort key, and peers may not read `joined_at`.
const byUserId = keyset('asc', poolMembers.user_id);

interface MemberQuery extends Paging {
  caller: Talent | Staff;
  poolId: string;
  status?: MemberStatus;
  nameQuery?: string;
  isMultiWordName: boolean;
}

/**
 * The planner assumes that words are independent, so for two common words that rarely occur together it scans the
 * whole pool. `array(...)` forces a multi-word name through the name index.
 */
function buildNameFilter({ nameQuery, isMultiWordName }: Placeholders<MemberQuery>): SQL | undefined {
  if (!nameQuery) return undefined;
  return isMultiWordName
    ? sql`${users.id} = any(array(select id from users where ${nameMatches(nameQuery)}))`
    : nameMatches(nameQuery);
}

function buildAccessFilter(caller: Bindable<Talent | Staff>, poolId: Bindable): SQL {
  return sql`exists (select from ${poolsOf(caller)} pool(id) where pool.id = ${poolId})`;
}

const queryMembers = definePreparedQuery((input: Placeholders<MemberQuery>) => {
  const { caller, poolId, cursor, limit } = input;
  const isPeer = caller.role === 'talent';
  const status = isPeer ? 'member' : input.status;
  const staffOrder = status ? newestFirst : byStatus;
  const { position, after, order } = isPeer ? byUserId : staffOrder;
  return select({
    pool_id: poolMembers.pool_id,
    user_id: poolMembers.user_id,
    status: poolMembers.status,
    ...(!isPeer && { joined_at: poolMembers.joined_at }),
    display_name: users.display_name,
    city: users.city,
    headline: subquery<string>(
      sql`coalesce((select headline from profiles where user_id = ${users.id}), '')`,
    ),
    position,
  })
    .from(poolMembers)
    .innerJoin(users, eq(users.id, poolMembers.user_id))
    .where(
      and(
        buildAccessFilter(caller, poolId),
        // The best plan for a name depends on the size of the pool.
        eq(poolMembers.pool_id, input.nameQuery ? poolId : hideFromPlanner(poolId, 'uuid')),
        status && eq(poolMembers.status, status),
        buildNameFilter(input),
        after(cursor),
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
});

export const listMembers: Handler<typeof poolRoutes.members> = async (
  { db, caller },
  { id, name = '', cursor, limit, status },
) => {
  const nameFilter = { nameQuery: toNameQuery(name), isMultiWordName: /[\s-]/.test(name) };
  const rows = await queryMembers(db, { caller, poolId: id, status, cursor, limit, ...nameFilter });
  const hasAccess =
    rows.length > 0 || (await db.$count(pools, and(eq(pools.id, id), buildAccessFilter(caller, id))));
  if (!hasAccess) throw notFound('pool');
  return toPage(rows, limit);
};
