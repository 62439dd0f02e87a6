import { notifyManager, type QueryFilters, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { Banner } from './Banner';
import { isUnavailable } from './ErrorState';
import { Loadable, LoadableGroupContext, type Read } from './Loadable';

const FAILED_QUERIES: QueryFilters = { type: 'active', predicate: ({ state }) => state.status === 'error' };

/** For a screen with many queries: one error banner, whose button refetches every active query that failed. */
export function LoadableGroup({ children }: { children: ReactNode }): ReactElement {
  const queryClient = useQueryClient();
  const queryCache = queryClient.getQueryCache();
  // The cache also emits events during render, so `batchCalls` defers the listener.
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  const error = useSyncExternalStore(subscribe, () => queryCache.findAll(FAILED_QUERIES)[0]?.state.error);
  return (
    <>
      {error && (
        <Banner
          tone="warn"
          message={`${error.message} This is what was last loaded.`}
          action={{ label: 'Try again', onPress: () => queryClient.refetchQueries(FAILED_QUERIES) }}
        />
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
