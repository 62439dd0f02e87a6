import { IsRestoringProvider, type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { watchDevice } from '@/lib/device-events';
import { createQueryClient, persistCache } from '@/lib/query-cache';

/** Gives each user a cache of their own, so that a late reply for one never shows to the next. */
export function CacheProvider({ userId, children }: { userId?: string; children: ReactNode }): ReactElement {
  const cache = useMemo(() => ({ userId, client: createQueryClient() }), [userId]);
  const [restored, setRestored] = useState<QueryClient>();

  useEffect(watchDevice, []);
  useEffect(() => {
    const [stop, restoring] = persistCache(cache.client, cache.userId);
    const finish = (): void => setRestored(cache.client);
    restoring.then(finish, finish);
    return () => {
      // Emptied while it is still being stored, so that a write that is waiting stores nothing.
      cache.client.clear();
      stop();
    };
  }, [cache]);

  return (
    <QueryClientProvider client={cache.client}>
      <IsRestoringProvider value={restored !== cache.client}>{children}</IsRestoringProvider>
    </QueryClientProvider>
  );
}
