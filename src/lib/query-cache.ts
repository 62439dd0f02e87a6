import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClient,
  type PersistQueryClientOptions,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

const KEPT_MS = 21 * 24 * 3600 * 1000;

// Android reads at most about 2 MB of one value, and the queue of unsent entries must always find room beside it.
const MOST_STORED_CHARACTERS = 600_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Always try: a failure then shows, with the cached data and a retry, where a pause would only spin.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: KEPT_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Keeps the freshest reads that fit. A read whose last refresh failed keeps its data and forgets the failure. */
function serialize({ clientState, ...rest }: PersistedClient): string {
  let room = MOST_STORED_CHARACTERS;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...rest, clientState: { queries, mutations: [] } });
}

function getPersistOptions(queryClient: QueryClient, userId: string | undefined): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'shoal.cache', serialize }),
    buster: `${userId} ${Constants.expoConfig?.version}`,
    maxAge: KEPT_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && !meta?.transient && (state.error?.isTemporary ?? true),
    },
  };
}

/**
 * Restores the cache and keeps storing it. The device holds one cache, marked with its user, and one with another
 * mark is erased: so signing out leaves nothing that was read. Gives the way to stop, and the end of the restore.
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
