import { IsRestoringProvider, type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { watchDevice } from '@/lib/device-events';
import { createQueryClient, persistCache } from '@/lib/query-cache';
import { useSession } from '@/stores/session';

/** Gives each user a cache of their own, so that a late reply for one never shows to the next. */
export function CacheProvider({ userId, children }: { userId?: string; children: ReactNode }): ReactElement {
  const cache = useMemo(() => ({ userId, client: createQueryClient() }), [userId]);
  const [restored, setRestored] = useState<QueryClient>();

  useEffect(watchDevice, []);
  useEffect(() => {
    const [unsubscribe, restoring] = persistCache(cache.client, cache.userId);
    const markRestored = (): void => setRestored(cache.client);
    restoring.then(markRestored, markRestored);
    return () => {
      // Clearing before unsubscribing also erases the stored cache, which only a change of user may do.
      // The root layout also unmounts on a navigation reset, and when Android destroys the activity.
      const isSameUser = useSession.getState().session?.user.id === cache.userId;
      if (isSameUser) unsubscribe();
      cache.client.clear();
      if (!isSameUser) unsubscribe();
    };
  }, [cache]);

  return (
    <QueryClientProvider client={cache.client}>
      {/* Waits for the first restore, so that the first screen renders once, with its cached data. */}
      {restored && <IsRestoringProvider value={restored !== cache.client}>{children}</IsRestoringProvider>}
    </QueryClientProvider>
  );
}
