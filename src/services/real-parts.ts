import type { AppParts } from '@/lib/parts';
import type { ApiClient } from './api-client';
import { createUnreachableError } from './api-error';
import { serverUrl } from './server-url';
import { createSocketConnection } from './socket-connection';

/** Imports axios at the first request, so that the sign-in screen renders without it. */
function createLazyHttpClient(url: string, token: string | null): ApiClient {
  async function loadClient(): Promise<ApiClient> {
    const { createHttpClient } = await import('./http-client').catch(() => {
      throw createUnreachableError();
    });
    return createHttpClient(url, token);
  }
  return {
    call: async (route, input, options) => (await loadClient()).call(route, input, options),
    download: async (route, input) => (await loadClient()).download(route, input),
  };
}

export function createRealParts(): AppParts {
  const url = serverUrl();
  return {
    api: (token) => createLazyHttpClient(url, token),
    createConnection: (token) => createSocketConnection(url, token),
  };
}
