import type { Page } from '@shoal/core/contract/fields';
import { type JsonRoute, type Reply, type Route, routeName, type Sent } from '@shoal/core/contract/route';
import { LIMITS } from '@shoal/core/limits';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useApi } from './api';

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
}

export function useRead<R extends JsonRoute>(
  route: R,
  input: Sent<R>,
  options: ReadOptions = {},
): UseQueryResult<Reply<R>> {
  const api = useApi();
  return useQuery({
    queryKey: keys.read(route, input),
    queryFn: () => api.call(route, input),
    enabled: options.enabled,
    refetchInterval: options.refetchInterval,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

function flatten<Item>({ pages }: CachedPages<Item>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** A list, a page at a time. Its `data` is the items loaded so far. */
export function usePages<R extends ListRoute>(
  route: R,
  input: Sent<R>,
  options: ReadOptions = {},
): UseInfiniteQueryResult<ItemOf<R>[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: keys.pages(route, input),
    queryFn: ({ pageParam, signal }): Promise<Page<ItemOf<R>>> =>
      api.call(route, { ...input, cursor: pageParam }, { signal }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next_cursor }) => next_cursor,
    select: flatten,
    refetchInterval: options.refetchInterval,
    enabled: options.enabled,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}

/** A short list, which goes on loading until it is whole. */
export function useAllPages<R extends ListRoute>(
  route: R,
  input: Sent<R>,
): UseInfiniteQueryResult<ItemOf<R>[]> {
  const query = usePages(route, { ...input, limit: LIMITS.largestPage });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/** Every item of a short list, for a picker. */
export function useWholeList<R extends ListRoute>(route: R, input: Sent<R>): ItemOf<R>[] {
  return useAllPages(route, input).data ?? [];
}
