import type { Route } from '@shoal/core/contract/route';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { useParts } from '@/lib/parts';
import type { ConnectionEvents, RealtimeConnection } from '@/services/realtime-connection';
import { useSession } from '@/stores/session';
import { keys } from './reads';

const ConnectionContext = createContext<RealtimeConnection | null>(null);

/** Owns the connection's lifecycle: it is open while this is mounted and a session exists. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactElement {
  const parts = useParts();
  const token = useSession(({ session }) => session?.access_token);
  const connection = useMemo(() => (token ? parts.createConnection(token) : null), [parts, token]);
  useEffect(() => {
    function reconnectIfActive(isActive: boolean): void {
      if (isActive) connection?.open();
    }
    connection?.open();
    const unsubscribeOnline = onlineManager.subscribe(reconnectIfActive);
    const unsubscribeFocus = focusManager.subscribe(reconnectIfActive);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      connection?.close();
    };
  }, [connection]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useRealtimeConnection(): RealtimeConnection {
  const connection = use(ConnectionContext);
  if (!connection)
    throw new Error('useRealtimeConnection requires a RealtimeProvider and an active session.');
  return connection;
}

export function useRealtimeEvent<Event extends keyof ConnectionEvents>(
  event: Event,
  listener: ConnectionEvents[Event],
): void {
  const connection = useRealtimeConnection();
  const handleEvent = useEffectEvent(listener as (...values: unknown[]) => void);
  useEffect(
    () => connection.on(event, (...values: unknown[]) => handleEvent(...values)),
    [connection, event],
  );
}

const BURST_MS = 150;

/** A function that refreshes the reads of these routes, or all reads, once for a burst of calls. */
export function useRefreshSoon(routes?: Route[]): () => void {
  const cache = useQueryClient();
  const isDue = useRef(false);
  return () => {
    if (isDue.current) return;
    isDue.current = true;
    setTimeout(() => {
      isDue.current = false;
      for (const queryKey of routes?.map(keys.all) ?? [[]]) void cache.invalidateQueries({ queryKey });
    }, BURST_MS);
  };
}
