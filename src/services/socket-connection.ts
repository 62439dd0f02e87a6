import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  type ClientEventName,
  type EventPayload,
  unwrapAcknowledgement,
} from '@shoal/core/contract/socket';
import type { Socket } from 'socket.io-client';
import { createUnreachableError } from './api-error';
import type { ConnectionEvents, RealtimeConnection } from './realtime-connection';

interface Subscription {
  event: string;
  listener: ConnectionEvents[keyof ConnectionEvents];
}

const SOCKET_OPTIONS = {
  transports: ['websocket'],
  autoConnect: false,
  forceNew: true,
  reconnectionDelayMax: 15_000,
};

export function createSocketConnection(serverUrl: string, token: string): RealtimeConnection {
  const subscriptions = new Set<Subscription>();
  let socket: Socket | undefined;
  let isOpen = false;

  /** Socket.IO does not reconnect after a server-side disconnect. If the session has ended, this one attempt is rejected. */
  function handleDisconnect(reason: Socket.DisconnectReason): void {
    if (reason === 'io server disconnect') socket?.connect();
  }

  async function connectSocket(): Promise<void> {
    // Imported on demand, so that the sign-in screen's bundle excludes it.
    const { io } = await import('socket.io-client');
    if (!socket) {
      socket = io(serverUrl, { ...SOCKET_OPTIONS, auth: { token } }).on('disconnect', handleDisconnect);
      for (const { event, listener } of subscriptions) socket.on(event, listener);
    }
    // `disconnect` cancels a pending backoff timer.
    if (isOpen && !socket.connected) socket.disconnect().connect();
  }

  return {
    open() {
      isOpen = true;
      // If the import fails, the next call retries it.
      connectSocket().catch(() => undefined);
    },
    close() {
      isOpen = false;
      socket?.disconnect();
    },
    async send<Name extends ClientEventName>(event: Name, payload: EventPayload<Name>) {
      // Socket.IO would buffer the event and send it on reconnection, in addition to the caller's own retry.
      if (!socket?.connected) throw createUnreachableError();
      const response: unknown = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event as string, payload)
        .catch(() => {
          throw createUnreachableError();
        });
      return unwrapAcknowledgement<Name>(response);
    },
    on(event: string, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      socket?.on(event, listener);
      return () => {
        subscriptions.delete(subscription);
        socket?.off(event, listener);
      };
    },
  };
}
