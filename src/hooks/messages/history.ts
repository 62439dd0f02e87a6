import { type Message, threadRoutes } from '@shoal/core/contract/messages';
import { LIMITS } from '@shoal/core/limits';
import {
  type QueryClient,
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import {
  createHistory,
  getLastSeq,
  hasGap,
  mergeMessages,
  mergeMissedMessages,
  mergeOlderPage,
  type MessageHistory,
} from '@/lib/messages/history';
import { useApi } from '../api';
import { keys } from '../reads';
import { useRealtimeEvent } from '../realtime';

const getHistoryKey = (threadId: string): QueryKey => keys.read(threadRoutes.history, { id: threadId });

/** Adds a message from the socket to its thread's cached history, and refetches if its `seq` reveals a gap. */
export function cacheMessage(cache: QueryClient, message: Message): void {
  const queryKey = getHistoryKey(message.thread_id);
  const history = cache.setQueryData<MessageHistory>(
    queryKey,
    (cached) => cached && mergeMessages(cached, [message]),
  );
  if (history && !hasGap(history)) return;
  // An in-flight request is cancelled, because its response may predate `message`.
  void cache.cancelQueries({ queryKey }).then(() => cache.invalidateQueries({ queryKey }));
}

/** A thread's messages. The first fetch after mount loads the latest page; later ones fetch only missed messages. */
export function useMessageHistory(threadId: string): UseQueryResult<MessageHistory> {
  const api = useApi();
  const cache = useQueryClient();
  const queryKey = getHistoryKey(threadId);
  const hasLatestPage = useRef(false);
  const getCachedHistory = (): MessageHistory | undefined => cache.getQueryData(queryKey);

  async function fetchHistory({ signal }: { signal: AbortSignal }): Promise<MessageHistory> {
    const previous = getCachedHistory();
    if (previous && hasLatestPage.current) {
      const request = { id: threadId, after: previous.syncedSeq, limit: LIMITS.largestPage };
      const missedPage = await api.call(threadRoutes.history, request, { signal });
      // With more than one page missed, the history restarts from the latest page instead.
      if (!missedPage.next_cursor)
        return mergeMissedMessages(getCachedHistory() ?? previous, missedPage.items);
    }
    const latestPage = await api.call(threadRoutes.history, { id: threadId, latest: true }, { signal });
    hasLatestPage.current = true;
    const previousSeq = getLastSeq(previous?.messages ?? []);
    const receivedDuringRequest = getCachedHistory()?.messages.filter(({ seq }) => seq > previousSeq) ?? [];
    return mergeMessages(createHistory(latestPage), receivedDuringRequest);
  }

  // A catch-up request returns only new messages, so a removal needs the latest page again.
  useRealtimeEvent('message:removed', ({ thread_id }) => {
    if (thread_id !== threadId) return;
    hasLatestPage.current = false;
    void cache.invalidateQueries({ queryKey });
  });

  return useQuery({ queryKey, queryFn: fetchHistory, refetchOnMount: 'always' });
}

interface OlderMessages {
  loadPage: (cursor: string) => void;
  isError: boolean;
}

export function useOlderMessages(threadId: string): OlderMessages {
  const api = useApi();
  const cache = useQueryClient();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (cursor: string) => api.call(threadRoutes.history, { id: threadId, latest: true, cursor }),
    onSuccess: (page, cursor) =>
      cache.setQueryData<MessageHistory>(getHistoryKey(threadId), (cached) =>
        cached?.olderCursor === cursor ? mergeOlderPage(cached, page) : cached,
      ),
  });
  function loadPage(cursor: string): void {
    if (!isPending) mutate(cursor);
  }
  return { loadPage, isError };
}
