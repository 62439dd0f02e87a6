import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import type { Read } from '@/components/ui/Loadable';
import { useRead } from './reads';

/** The preselected pool of a new job, event, post or import: `poolId` if given, else the company's only pool. */
export function useDefaultPool(poolId: string | undefined): Read<{ pool?: Pool }> {
  const poolQuery = useRead(poolRoutes.get, { id: poolId ?? '' }, { enabled: !!poolId });
  const listQuery = useRead(poolRoutes.list, { limit: 2 }, { enabled: !poolId });
  if (poolId) return { ...poolQuery, data: poolQuery.data && { pool: poolQuery.data } };
  // A cached list may predate the newest pool.
  const pools = listQuery.isFetchedAfterMount ? listQuery.data?.items : undefined;
  return { ...listQuery, data: pools && { pool: pools.length === 1 ? pools[0] : undefined } };
}
