import type { Page } from '@shoal/core/contract/fields';
import { type JsonRoute, type Reply, type Route, routeName, type Sent } from '@shoal/core/contract/route';
import { LIMITS } from '@shoal/core/limits';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useApi } from './api';
import { useRenderOnForeground } from './foreground';
import { useStableCallback } from './ui/stable-callback';

export type ListRoute = Route & { output: z.ZodType<Page<unknown>> };
export type ItemOf<R extends ListRoute> = Reply<R>['items'][number];
export type CachedPages<Item> = InfiniteData<Page<Item>, string | null>;

/** Every cache key comes from its route. `all` matches each read of that route. */
export const keys = {
  all: (route: Route): QueryKey => [routeName(route)],
  read: <R extends Route>(route: R, input: Partial<Sent<R>>): QueryKey => [routeName(route), 'read', input],
  pages: <R extends Route>(route: R, input: Partial<Sent<R>>): QueryKey => [routeName(route), 'pages', input],
};

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last input's result while the next loads, as a search does between keystrokes. */
  keepPrevious?: boolean;
  /** Polling interval in milliseconds, for data that changes without a socket event. */
  refetchInterval?: number;
  /**
   * For the shell's reads, which are mounted on every screen: a write refetches it only if it names the route in
   * `refresh`. Mounting, focus, reconnection and socket events still refetch it.
   */
  skipDefaultRefresh?: boolean;
}

export function useRead<R extends JsonRoute>(
  route: R,
  input: Sent<R>,
  options: ReadOptions = {},
): UseQueryResult<Reply<R>> {
  useRenderOnForeground();
  const api = useApi();
  return useQuery({
    queryKey: keys.read(route, input),
    queryFn: () => api.call(route, input),
    meta: { skipDefaultRefresh: options.skipDefaultRefresh },
    enabled: options.enabled,
    refetchInterval: options.refetchInterval,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

function flatten<Item>({ pages }: CachedPages<Item>): Item[] {
  return pages.flatMap(({ items }) => items);
}

interface PagesOptions<Item> extends Omit<ReadOptions, 'skipDefaultRefresh'> {
  /** While this returns true for the loaded `items`, the next page is fetched automatically. */
  needsNextPage?: (items: Item[]) => boolean;
}

export interface PagesState<Item> {
  /** The items of the loaded pages. */
  data: Item[] | undefined;
  error: UseQueryResult['error'];
  hasNextPage: boolean;
}

/** It omits the fetch status, so a refetch that returns the same items renders nothing. */
export interface PagesResult<Item> extends PagesState<Item> {
  isError: boolean;
  isLoadingError: boolean;
  isRefetchError: boolean;
  isPlaceholderData: boolean;
  refetch: () => Promise<unknown>;
  fetchNextPage: () => Promise<PagesState<Item>>;
}

/** A list, a page at a time. */
export function usePages<R extends ListRoute>(
  route: R,
  input: Sent<R>,
  options: PagesOptions<ItemOf<R>> = {},
): PagesResult<ItemOf<R>> {
  useRenderOnForeground();
  const api = useApi();
  const cache = useQueryClient();
  const queryKey = keys.pages(route, input);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }): Promise<Page<ItemOf<R>>> =>
      api.call(route, { ...input, cursor: pageParam }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next_cursor }) => next_cursor,
    select: flatten,
    refetchInterval: options.refetchInterval,
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
  const { data, error, isError, isLoadingError, isRefetchError, isPlaceholderData, hasNextPage, refetch } =
    query;

  const fetchNextPage = useStableCallback(async () => {
    // During another fetch, the first call only waits for it. Cancelling a refetch would keep stale items.
    if (cache.isFetching({ queryKey, exact: true }) > 0) await query.fetchNextPage({ cancelRefetch: false });
    return query.fetchNextPage({ cancelRefetch: false });
  });

  // `isFetching` is last, because reading it subscribes the component to it.
  const shouldFetchNextPage =
    hasNextPage && !isError && options.needsNextPage?.(data ?? []) && !query.isFetching;
  useEffect(() => {
    if (shouldFetchNextPage) void fetchNextPage();
  }, [shouldFetchNextPage, data, fetchNextPage]);

  return {
    data,
    error,
    isError,
    isLoadingError,
    isRefetchError,
    isPlaceholderData,
    hasNextPage,
    refetch,
    fetchNextPage,
  };
}

/** A short list, which goes on loading until it is whole. */
export function useAllPages<R extends ListRoute>(route: R, input: Sent<R>): PagesResult<ItemOf<R>> {
  return usePages(route, { ...input, limit: LIMITS.largestPage }, { needsNextPage: () => true });
}

/** Every item of a short list, for a picker. */
export function useWholeList<R extends ListRoute>(route: R, input: Sent<R>): ItemOf<R>[] {
  return useAllPages(route, input).data ?? [];
}
