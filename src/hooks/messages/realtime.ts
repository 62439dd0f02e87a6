import { type ThreadDetail, threadRoutes } from '@shoal/core/contract/messages';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';
import { useApi } from '../api';
import { useIsForeground } from '../foreground';
import { INBOX_READS, useAlertChoices } from '../notices';
import { keys, useRead } from '../reads';
import { useRealtimeConnection, useRealtimeEvent, useRefreshSoon } from '../realtime';
import { cacheMessage } from './history';

const THREAD_LIST_ROUTES = [threadRoutes.list, threadRoutes.countUnread];

export function useUnreadMessageCount(): number {
  return useRead(threadRoutes.countUnread, {}, { skipDefaultRefresh: true }).data?.count ?? 0;
}

/** Applies chat events to the query cache, and shows a toast for an incoming message that is not on screen. */
export function useLiveMessages(): void {
  const api = useApi();
  const cache = useQueryClient();
  const userId = useUser().id;
  const pathname = usePathname();
  const isAlertEnabled = useAlertChoices()?.messages.alert ?? true;
  const refreshThreadList = useRefreshSoon(THREAD_LIST_ROUTES);
  const refreshInbox = useRefreshSoon(INBOX_READS);
  const refreshChat = useRefreshSoon([...THREAD_LIST_ROUTES, threadRoutes.read, threadRoutes.history]);

  async function showMessageAlert(threadId: string): Promise<void> {
    const { other } = await api.call(threadRoutes.read, { id: threadId });
    const action = { label: 'Open', onPress: (): void => router.push(`/messages/${threadId}`) };
    toast(`New message from ${other.display_name}`, { tone: 'accent', action });
  }

  useRealtimeEvent('connect', refreshChat);
  useRealtimeEvent('message:new', (message) => {
    cacheMessage(cache, message);
    refreshThreadList();
    // A new message in a closed thread means that the thread was reopened.
    const threadKey = keys.read(threadRoutes.read, { id: message.thread_id });
    if (cache.getQueryData<ThreadDetail>(threadKey)?.closed_reason) refreshChat();
    const isVisible = ['/messages', `/messages/${message.thread_id}`].includes(pathname);
    if (isAlertEnabled && !isVisible && message.sender_id !== userId) {
      // If the request fails, the unread badge still reports the message.
      showMessageAlert(message.thread_id).catch(() => undefined);
    }
  });
  useRealtimeEvent('message:read', ({ thread_id, user_id, seq }) => {
    if (user_id === userId) {
      refreshThreadList();
      refreshInbox();
      return;
    }
    cache.setQueryData<ThreadDetail>(
      keys.read(threadRoutes.read, { id: thread_id }),
      (thread) => thread && { ...thread, other_read_seq: Math.max(thread.other_read_seq, seq) },
    );
  });
}

/** Marks the thread read up to `seq` while it is on screen. A failed mark is sent again on reconnection. */
export function useReadMark(threadId: string, seq: number): void {
  const connection = useRealtimeConnection();
  const isForeground = useIsForeground();
  // A screen stays mounted under a modal route, so being mounted does not imply being visible.
  const isVisible = usePathname() === `/messages/${threadId}` && isForeground;

  function sendReadMark(): void {
    if (seq > 0 && isVisible)
      connection.send('message:read', { thread_id: threadId, seq }).catch(() => undefined);
  }

  const handleViewChange = useEffectEvent(sendReadMark);
  useEffect(() => handleViewChange(), [threadId, seq, isVisible]);
  useRealtimeEvent('connect', sendReadMark);
}
