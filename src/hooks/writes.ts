import type { DownloadRoute, JsonRoute, Reply, Route, Sent } from '@shoal/core/contract/route';
import {
  matchQuery,
  notifyManager,
  type QueryClient,
  type QueryKey,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { handOver } from '@/services/local-files';
import { useApi } from './api';
import { type CachedPages, type ItemOf, keys, type ListRoute } from './reads';

interface WriteOptions<R extends JsonRoute> {
  /** Shows the result in the cache before the reply. A refusal puts back what was there. */
  optimistic?: (cache: QueryClient, input: Sent<R>) => void;
  /** The reads to refresh afterwards. By default all that are on screen, so that none is forgotten. */
  refresh?: Route[];
  /** The keys of the reads that a successful call with `input` cannot change. The default refresh skips them. */
  getUnaffectedKeys?: (input: Sent<R>) => QueryKey[];
  /** Sends calls one at a time, so that the server applies them in the order that the user made them. */
  sequential?: boolean;
}

/** Gives the way to take the change back. */
function change(cache: QueryClient, apply: () => void): () => void {
  const before = cache.getQueriesData({});
  notifyManager.batch(apply);
  const changed = before.filter(([key, data]) => cache.getQueryData(key) !== data);
  // A read that began earlier would paint over the change.
  for (const [queryKey] of changed) void cache.cancelQueries({ queryKey, exact: true });
  return () => changed.forEach(([key, data]) => cache.setQueryData(key, data));
}

/** Refetches the mounted reads, except `unaffectedKeys`. Any other read is refetched when it is next mounted. */
export function refreshAfterWrite(cache: QueryClient, unaffectedKeys: QueryKey[] = []): void {
  void cache.invalidateQueries({
    predicate: (query) =>
      !query.meta?.skipDefaultRefresh && !unaffectedKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  });
}

/** A function that calls the route and rejects with its refusal. A button or a form shows that by itself. */
export function useWrite<R extends JsonRoute>(
  route: R,
  options: WriteOptions<R> = {},
): (input: Sent<R>) => Promise<Reply<R>> {
  const api = useApi();
  const cache = useQueryClient();
  const { optimistic, refresh, getUnaffectedKeys } = options;
  const hasDeferredRefresh = useRef(false);
  const mutationKey = keys.all(route);
  return useMutation({
    mutationKey,
    scope: options.sequential ? { id: route.path } : undefined,
    mutationFn: (input: Sent<R>) => api.call(route, input),
    onMutate: (input) => optimistic && change(cache, () => optimistic(cache, input)),
    onError: (_error, _input, takeBack) => takeBack?.(),
    onSettled: (_reply, error, input) => {
      // `input` does not describe the changes of an earlier call, nor the conflict that caused an error.
      const isInputComplete = !error && !hasDeferredRefresh.current;
      // A refetch now would overwrite the optimistic updates of the calls that are still pending.
      hasDeferredRefresh.current = cache.isMutating({ mutationKey }) > 1;
      if (hasDeferredRefresh.current) return;
      if (!refresh) return refreshAfterWrite(cache, isInputComplete ? getUnaffectedKeys?.(input) : []);
      for (const queryKey of refresh.map(keys.all)) void cache.invalidateQueries({ queryKey });
    },
  }).mutateAsync;
}

/** Rewrites each cached page of the lists whose input includes `input`. */
export function patchPages<R extends ListRoute>(
  cache: QueryClient,
  route: R,
  input: Partial<Sent<R>>,
  patch: (items: ItemOf<R>[], pageIndex: number) => ItemOf<R>[],
): void {
  cache.setQueriesData<CachedPages<ItemOf<R>>>(
    { queryKey: keys.pages(route, input) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: patch(page.items, index) })),
      },
  );
}

/** A function that fetches the route's file and gives it to the user. */
export function useDownload<R extends DownloadRoute>(route: R): (input: Sent<R>) => Promise<void> {
  const api = useApi();
  return async (input) => handOver(await api.download(route, input));
}
