import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  type ClientEventName,
  type EventPayload,
  unwrapAcknowledgement,
} from '@shoal/core/contract/socket';
import { io } from 'socket.io-client';
import { unreachable } from './api-error';
import type { RealtimeConnection } from './realtime-connection';

export function createSocketConnection(serverUrl: string, token: string): RealtimeConnection {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 15_000,
  });
  // Socket.IO does not reconnect after a server-side disconnect. If the session has ended, this one attempt is rejected.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });
  return {
    open() {
      // `disconnect` cancels a pending backoff timer.
      if (!socket.connected) socket.disconnect().connect();
    },
    close: () => void socket.disconnect(),
    async send<Name extends ClientEventName>(event: Name, payload: EventPayload<Name>) {
      // Socket.IO would buffer the event and send it on reconnection, in addition to the caller's own retry.
      if (!socket.connected) throw unreachable();
      const response: unknown = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event as string, payload)
        .catch(() => {
          throw unreachable();
        });
      return unwrapAcknowledgement<Name>(response);
    },
    on(event: string, listener) {
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },
  };
}
