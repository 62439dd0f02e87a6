import { ApiError } from '@shoal/core/errors';
import { useMemo } from 'react';
import { useParts } from '@/lib/parts';
import type { ApiClient } from '@/services/api-client';
import { endSession, useSession } from '@/stores/session';

/** The client for whoever is signed in. A 401, and nothing else, ends their session. */
export function useApi(): ApiClient {
  const { api } = useParts();
  const token = useSession(({ session }) => session?.access_token ?? null);
  return useMemo(() => {
    const client = api(token);
    const handleError = (error: unknown): never => {
      if (token && error instanceof ApiError && error.status === 401) endSession(token, { isExpired: true });
      throw error;
    };
    return {
      call: (route, input, options) => client.call(route, input, options).catch(handleError),
      download: (route, input) => client.download(route, input).catch(handleError),
    };
  }, [api, token]);
}
