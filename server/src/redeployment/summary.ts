import type { redeploymentRoutes } from '@shoal/core/contract/redeployment';
import { PLACED_AGAIN_DAYS } from '@shoal/core/rules/redeployment';
import { countDistinct, sql } from 'drizzle-orm';
import { assignments } from '../assignments/schema';
import { todayByZone } from '../assignments/zones';
import type { Handler, Result } from '../platform/area';
import { only } from '../platform/db/sql';
import { readDataVersion, VersionedCache } from '../platform/db/versioned-cache';
import { buildEndDateFilter, buildRollOffFilter } from './filters';

const { company_id, talent_id, end_date } = assignments;

const isOutlasted = sql`exists (
  select from assignments later
  where later.talent_id = ${talent_id} and later.company_id = ${company_id} and later.end_date > ${end_date})`;

const MAX_CACHED_SUMMARIES = 1000;
const summaryCache = new VersionedCache<Result<typeof redeploymentRoutes.summary>>(MAX_CACHED_SUMMARIES);

/** The counts read every recent assignment, and depend only on `assignments` and on each time zone's date. */
export const getRedeploymentSummary: Handler<typeof redeploymentRoutes.summary> = async ({
  db,
  caller,
  now,
}) => {
  const dataVersion = await readDataVersion(db, [assignments], caller.company_id);
  const zoneDates = await todayByZone(db, now);
  return summaryCache.getOrLoad(caller.company_id, JSON.stringify([dataVersion, zoneDates]), async () => {
    const rolling_off = await db.$count(assignments, buildRollOffFilter(caller, zoneDates));
    const recentCounts = await db
      .select({
        finished: countDistinct(talent_id),
        placed_again: sql<number>`(count(distinct ${talent_id}) filter (where ${isOutlasted}))::int`,
      })
      .from(assignments)
      .where(buildEndDateFilter(caller, [-PLACED_AGAIN_DAYS, -1], zoneDates));
    return { rolling_off, ...only(recentCounts) };
  });
};
