import AsyncStorage from '@react-native-async-storage/async-storage';
import { threadRoutes } from '@shoal/core/contract/messages';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { Outbox } from '@/lib/messages/outbox';
import { createOutboxStorage, type UnsentMessage } from '@/lib/messages/outbox-storage';
import { useUser } from '@/stores/session';
import { keys } from '../reads';
import { useRealtimeConnection } from '../realtime';
import { cacheMessage } from './history';

const OutboxContext = createContext<Outbox | null>(null);

/** Mounted above every screen, so that unsent messages are sent whichever screen is open. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactElement {
  const userId = useUser().id;
  const connection = useRealtimeConnection();
  const cache = useQueryClient();
  const outbox = useMemo(
    () =>
      new Outbox({
        userId,
        connection,
        storage: createOutboxStorage(AsyncStorage, userId),
        onSent: (message): void => cacheMessage(cache, message),
        // A rejection usually means that the thread's `closed_reason` has changed.
        onFailed: ({ thread_id }): void =>
          void cache.invalidateQueries({ queryKey: keys.read(threadRoutes.read, { id: thread_id }) }),
      }),
    [userId, connection, cache],
  );
  useEffect(() => outbox.start(), [outbox]);
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox(): Outbox {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires an OutboxProvider.');
  return outbox;
}

/** The pending and failed messages of `threadId`, oldest first. */
export function useUnsentMessages(threadId: string): UnsentMessage[] {
  return useStore(useOutbox().unsentMessages).filter(({ thread_id }) => thread_id === threadId);
}
