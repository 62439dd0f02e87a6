import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { FAILED_QUERIES, useRetryFailedQueries } from '@/hooks/ui/retry';
import { Banner } from './Banner';
import { isUnavailable } from './ErrorState';
import { Loadable, LoadableGroupContext, type Read } from './Loadable';
import { StaleDataBanner } from './StaleDataBanner';

/** For a screen with many queries: one error banner, whose button refetches every active query that failed. */
export function LoadableGroup({ children }: { children: ReactNode }): ReactElement {
  const retry = useRetryFailedQueries();
  const queryCache = useQueryClient().getQueryCache();
  // The cache also emits events during render, so `batchCalls` defers the listener.
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  const error = useSyncExternalStore(subscribe, () => queryCache.findAll(FAILED_QUERIES)[0]?.state.error);
  const hasCachedData = useSyncExternalStore(subscribe, () =>
    queryCache.findAll(FAILED_QUERIES).some(({ state }) => state.data !== undefined),
  );
  return (
    <>
      {error && hasCachedData && <StaleDataBanner error={error} />}
      {error && !hasCachedData && (
        <Banner tone="warn" message={error.message} action={{ label: 'Try again', onPress: retry }} />
      )}
      <LoadableGroupContext value>{children}</LoadableGroupContext>
    </>
  );
}

interface RecordProps<T> {
  query: Read<T>;
  children: (record: T) => ReactNode;
}

/** A `Loadable` for a record whose sections have their own queries. Once `query` has data, all share one error banner. */
export function LoadableRecord<T>({ query, children }: RecordProps<T>): ReactElement {
  if (query.data === undefined || isUnavailable(query.error))
    return <Loadable query={query}>{children}</Loadable>;
  return <LoadableGroup>{children(query.data)}</LoadableGroup>;
}
