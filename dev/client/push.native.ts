import { randomUUID } from 'expo-crypto';
import {
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { io, type Socket } from 'socket.io-client';
import { serverUrl } from '../../src/services/server-url';
import { PUSH_NAMESPACE, type PushEvents } from '../push';

let socket: Socket<PushEvents> | undefined;

/** The client of the local push gateway: shows each `push` event as a local notification. */
export async function requestPushToken(): Promise<string | null> {
  socket?.disconnect();
  if (!(await requestPermissionsAsync()).granted) return null;

  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  const token = randomUUID();
  socket = io(serverUrl() + PUSH_NAMESPACE, { auth: { token }, transports: ['websocket'], forceNew: true });
  socket.on('push', (content) => void scheduleNotificationAsync({ content, trigger: null }));
  return token;
}
