import type { poolRoutes } from '@shoal/core/contract/pools';
import { notFound } from '@shoal/core/errors';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { nameMatches } from '../accounts/queries';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { subquery } from '../platform/db/sql';
import { poolsOf } from './access';
import { poolMembers, pools } from './schema';

// Both orders match the (pool_id, status, joined_at, user_id) index.
const newestFirst = keyset('desc', poolMembers.joined_at, poolMembers.user_id);
const byStatus = keyset('asc', poolMembers.status, poolMembers.joined_at, poolMembers.user_id);
// A cursor exposes its sort key, and peers may not read `joined_at`.
const byUserId = keyset('asc', poolMembers.user_id);

/**
 * The planner assumes that words are independent, so for two common words that rarely occur together it scans the
 * whole pool. `array(...)` forces a multi-word `name` through the name index.
 */
function buildNameFilter(name: string): SQL {
  const isMultiWord = /[\s-]/.test(name);
  return isMultiWord
    ? sql`${users.id} = any(array(select id from users where ${nameMatches(name)}))`
    : nameMatches(name);
}

export const listMembers: Handler<typeof poolRoutes.members> = async (
  { db, caller },
  { id, name, cursor, limit, status: statusFilter },
) => {
  const hasAccess = await db.$count(pools, sql`${pools.id} = ${id} and ${pools.id} in ${poolsOf(caller)}`);
  if (!hasAccess) throw notFound('pool');

  const isPeer = caller.role === 'talent';
  const status = isPeer ? 'member' : statusFilter;
  const staffOrder = status ? newestFirst : byStatus;
  const { position, after, order } = isPeer ? byUserId : staffOrder;
  const rows = await db
    .select({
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
        eq(poolMembers.pool_id, id),
        status && eq(poolMembers.status, status),
        name ? buildNameFilter(name) : undefined,
        after(cursor),
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit);
};
