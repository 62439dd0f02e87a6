import type { MemberStatus } from '@shoal/core/rules/membership';
import dayjs from 'dayjs';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { subquery } from '../platform/db/sql';
import { enqueue, type Task } from '../platform/tasks/task';
import { pools } from './schema';

const LIVE_COUNT_LIMIT = sql.raw('1000');

/**
 * Scalar subquery on `pools`: the number of memberships with `status`. Counts live up to `LIVE_COUNT_LIMIT`;
 * above that it reads `cached_headcounts`, which lags by up to a minute.
 */
export function selectHeadcount(status: MemberStatus): SQL<number> {
  // The `order by` makes the planner use the index instead of a sequential scan.
  return subquery(sql`
    select case when count(*) < ${LIVE_COUNT_LIMIT} then count(*)::int
      else greatest(${LIVE_COUNT_LIMIT}, (${pools.cached_headcounts} ->> ${status}::text)::int) end
    from (
      select from pool_members counted where counted.pool_id = ${pools.id} and counted.status = ${status}
      order by counted.joined_at limit ${LIVE_COUNT_LIMIT}) sample`);
}

export const refreshHeadcounts: Task<{ id: string }> = {
  name: 'refresh_pool_headcounts',
  async run({ db }, { id }) {
    const cached_headcounts = sql`(
      select coalesce(jsonb_object_agg(status, row_count), '{}')
      from (select status, count(*) as row_count from pool_members where pool_id = ${id} group by status) counts)`;
    await db.update(pools).set({ cached_headcounts }).where(eq(pools.id, id));
  },
};

/** Call on every membership change. The job key coalesces the changes of one minute into one refresh. */
export function scheduleHeadcountRefresh(tx: Db, poolId: string, now: Date): Promise<void> {
  return enqueue(
    tx,
    refreshHeadcounts,
    { id: poolId },
    { key: poolId, runAt: dayjs(now).endOf('minute').toDate() },
  );
}
