import { io } from 'socket.io-client';
import type { LiveLine } from './live-line';

export function socketLine(serverUrl: string, token: string): LiveLine {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 15_000,
  });
  return {
    open() {
      // Closing first ends the wait between two tries.
      if (!socket.connected) socket.disconnect().connect();
    },
    close: () => void socket.disconnect(),
    on(event: string, listener) {
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },
  };
}
