import { type AlertChoices, alertRoutes, type Notice, noticeRoutes } from '@shoal/core/contract/notices';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useParts } from '@/lib/parts';
import { toast } from '@/stores/toast';
import { useApi } from './api';
import { useRealtimeEvent, useRefreshSoon } from './realtime';
import { useRead } from './reads';
import { patchPages, useWrite } from './writes';

export const INBOX_READS = [noticeRoutes.list, noticeRoutes.countUnread];

export function useUnreadNotices(): number {
  return useRead(noticeRoutes.countUnread, {}, { skipDefaultRefresh: true }).data?.count ?? 0;
}

/** The user's toggles by topic, once they are known. */
export function useAlertChoices(): AlertChoices | undefined {
  return useRead(alertRoutes.read, {}, { skipDefaultRefresh: true }).data;
}

const asRead = (notice: Notice): Notice => ({
  ...notice,
  read_at: notice.read_at ?? new Date().toISOString(),
});

export function useMarkRead(): (notice: Notice) => Promise<unknown> {
  const markRead = useWrite(noticeRoutes.markRead, {
    refresh: INBOX_READS,
    optimistic: (cache, { id }) =>
      patchPages(cache, noticeRoutes.list, {}, (page) =>
        page.map((each) => (each.id === id ? asRead(each) : each)),
      ),
  });
  return ({ id }) => markRead({ id });
}

export function useMarkAllRead(): () => Promise<unknown> {
  const markAllRead = useWrite(noticeRoutes.markAllRead, {
    refresh: INBOX_READS,
    optimistic: (cache) => patchPages(cache, noticeRoutes.list, {}, (page) => page.map(asRead)),
  });
  return () => markAllRead({});
}

export function useOpenNotice(): (notice: Notice) => void {
  const markRead = useMarkRead();
  return (notice) => {
    // With no connection the notice stays unread, which is no reason to keep the reader from its subject.
    if (!notice.read_at) markRead(notice).catch(() => undefined);
    router.push(notice.link);
  };
}

/** A notice means that something changed, and so may a gap in the line: both refresh what is on screen. */
export function useLiveNotices(): void {
  const cache = useQueryClient();
  const choices = useAlertChoices();
  const open = useOpenNotice();
  const refreshAll = useRefreshSoon();
  const refreshInbox = useRefreshSoon(INBOX_READS);
  const wasCut = useRef(false);

  useRealtimeEvent('notice:new', (notice) => {
    refreshAll();
    if (choices?.[notice.topic].alert === false) return;
    toast(notice.title, { tone: 'accent', action: { label: 'Open', onPress: () => open(notice) } });
  });
  useRealtimeEvent('disconnect', () => {
    wasCut.current = true;
  });
  useRealtimeEvent('connect', () => {
    const failed = cache
      .getQueryCache()
      .findAll({ type: 'active', predicate: ({ state }) => state.status === 'error' });
    if (wasCut.current || failed.length > 0) refreshAll();
    else refreshInbox();
  });
}

/** Tells the server at each start whether this device takes push. If that fails, the inbox has everything all the same. */
export function usePushRegistration(): void {
  const api = useApi();
  const { requestPushToken } = useParts();
  useEffect(() => {
    requestPushToken?.()
      .then((token) => api.call(alertRoutes.registerPush, { token }))
      .catch(() => undefined);
  }, [api, requestPushToken]);
}
