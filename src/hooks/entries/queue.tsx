import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EntryQueue, type QueueState } from '@/lib/queue/queue';
import { receiptStore } from '@/lib/queue/receipt-store';
import { RecordStore } from '@/lib/queue/store';
import { runExclusive, subscribeToOtherTabs } from '@/lib/queue/tabs';
import { createUuid } from '@/lib/uuid';
import { useUser } from '@/stores/session';
import { useApi } from '../api';
import { useRealtimeEvent } from '../realtime';
import { createCacheUpdater, invalidateEntries } from './cache';

const QueueContext = createContext<EntryQueue | null>(null);

/** Runs the signed-in user's queue. Syncs on reconnection, on focus, and when another tab changes a record. */
export function QueueProvider({ children }: { children: ReactNode }): ReactElement {
  const userId = useUser().id;
  const api = useApi();
  const cache = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const queue = useMemo(() => {
    const listener = createCacheUpdater(cache, userId);
    return new EntryQueue({
      userId,
      api,
      storage: AsyncStorage,
      receiptStore,
      runExclusive,
      createUuid,
      listener,
    });
  }, [userId, api, cache]);

  useEffect(() => {
    // A confirmed entry is written into the cached lists, so they must be restored first.
    if (isRestoringCache) return;
    void queue.start();
    function syncIfActive(isActive: boolean): void {
      if (isActive) void queue.syncRecords();
    }
    const unsubscribers = [
      onlineManager.subscribe(syncIfActive),
      focusManager.subscribe(syncIfActive),
      subscribeToOtherTabs((isRecordRemoved) => {
        if (isRecordRemoved) invalidateEntries(cache);
        void queue.syncRecords();
      }),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    };
  }, [queue, cache, isRestoringCache]);
  useRealtimeEvent('connect', () => void queue.syncRecords());

  return <QueueContext value={queue}>{children}</QueueContext>;
}

/** Removes the unsent entries and receipts of `userId`. Call it only after that account has been deleted. */
export function deleteStoredQueue(userId: string): Promise<void> {
  return new RecordStore({ userId, storage: AsyncStorage, receiptStore, runExclusive }).deleteAllRecords();
}

export function useQueue(): EntryQueue {
  const queue = use(QueueContext);
  if (!queue) throw new Error('useQueue must be called inside a QueueProvider.');
  return queue;
}

export function useQueueState(): QueueState {
  return useStore(
    useQueue().state,
    useShallow((state) => state),
  );
}
