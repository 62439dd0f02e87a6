import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ApiError } from '@shoal/core/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  onlineManager,
  type Query,
  QueryClient,
  type QueryState,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClient,
  type PersistQueryClientOptions,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const RETENTION_MS = 21 * 24 * 3600 * 1000;

// Android reads at most about 2 MB of one value, and the offline queue must always find room beside it.
const MAX_STORED_CHARACTERS = 600_000;

/** Bounds the cost of each save in a long session, in which every search term adds a query. */
const MAX_STORED_QUERY_COUNT = 200;

/** A refetch requests every cached page in sequence, so a list that is not on screen retains only this many. */
const RETAINED_PAGE_COUNT = 2;

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 200;

/** A weak signal drops single requests, so a read that got no response is retried before its error is shown. */
function shouldRetryQuery(failureCount: number, error: ApiError): boolean {
  return failureCount < MAX_RETRY_COUNT && error.status === 0 && onlineManager.isOnline();
}

function hasExcessPages(data: unknown): data is InfiniteData<unknown> {
  const pageParams = (data as Partial<InfiniteData<unknown>> | undefined)?.pageParams ?? [];
  return pageParams.length > RETAINED_PAGE_COUNT;
}

function dropExcessPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, RETAINED_PAGE_COUNT), pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT) };
}

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // With `networkMode: 'always'` an offline request fails and shows a retry button. By default it would pause.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
        gcTime: RETENTION_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
  client.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const { data, dataUpdatedAt } = query.state;
    if (event.type === 'observerRemoved' && query.getObserversCount() === 0 && hasExcessPages(data))
      client.setQueryData(query.queryKey, dropExcessPages(data), { updatedAt: dataUpdatedAt });
  });
  return client;
}

/** A query whose last refetch failed is stored with its data and without the error. */
function createStoredState(state: QueryState): QueryState {
  const data = hasExcessPages(state.data) ? dropExcessPages(state.data) : state.data;
  return { ...state, data, status: 'success', error: null, fetchFailureReason: null };
}

/** Keeps the most recently updated queries that fit in `MAX_STORED_CHARACTERS`. */
function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  let remainingCharacters = MAX_STORED_CHARACTERS;
  const queries = clientState.queries
    .map((query) => ({ ...query, state: createStoredState(query.state) }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCharacters) return false;
      remainingCharacters -= characterCount;
      return true;
    });
  return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
}

function getPersistOptions(queryClient: QueryClient, userId: string | undefined): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'shoal.cache',
      serialize: serializeCache,
    }),
    buster: `${userId} ${Constants.expoConfig?.version}`,
    maxAge: RETENTION_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.transient && (state.error?.isTemporary ?? true),
    },
  };
}

/**
 * Restores the cache, then persists its changes. The stored cache is tagged with `userId`, and one with another tag is
 * discarded, so a sign-out leaves no cached data. Returns the unsubscribe function and the promise of the restore.
 */
export function persistCache(
  queryClient: QueryClient,
  userId: string | undefined,
): [() => void, Promise<void>] {
  return persistQueryClient(getPersistOptions(queryClient, userId));
}

/** Writes the cache to storage immediately, whereas `persistCache` throttles its writes to one a second. */
export function flushCache(queryClient: QueryClient, userId: string): Promise<void> {
  return persistQueryClientSave(getPersistOptions(queryClient, userId));
}
