import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { Outbox } from '@/services/outbox';
import { createOutboxStorage } from '@/services/outbox-storage';
import { useUser } from '@/stores/session';
import { cacheMessage } from './message-history';
import { useRealtimeConnection } from './realtime';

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
