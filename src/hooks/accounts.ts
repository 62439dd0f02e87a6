import { accountRoutes } from '@shoal/core/contract/accounts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { endSession, rememberUser, useSession } from '@/stores/session';
import { useApi } from './api';
import { useRealtimeEvent } from './realtime';
import { keys, useRead } from './reads';

/** Keeps the stored user as the server has them. */
export function useCurrentAccount(): void {
  const { data, isFetchedAfterMount, refetch } = useRead(accountRoutes.me, {});
  useEffect(() => {
    if (data && isFetchedAfterMount) rememberUser(data);
  }, [data, isFetchedAfterMount]);
  // The server drops the line of a session that it has ended, and asking is how we find out.
  useRealtimeEvent('disconnect', () => void refetch());
}

/** Returns a function that refetches the user into the session, so that the route guards see a new `role`. */
export function useRefreshUser(): () => Promise<void> {
  const api = useApi();
  const cache = useQueryClient();
  return async () => {
    const user = await api.call(accountRoutes.me, {});
    cache.setQueryData(keys.read(accountRoutes.me, {}), user);
    rememberUser(user);
  };
}

/** Signs this device out at once, even if the server cannot be told. */
export function useSignOut(): () => void {
  const api = useApi();
  const token = useSession(({ session }) => session?.access_token);
  return () => {
    api.call(accountRoutes.signOut, {}).catch(() => undefined);
    if (token) endSession(token);
  };
}
