import type { AppParts } from '@/lib/parts';
import { createHttpClient } from './http-client';
import { serverUrl } from './server-url';
import { createSocketConnection } from './socket-connection';

export function createRealParts(): AppParts {
  const url = serverUrl();
  return {
    api: (token) => createHttpClient(url, token),
    createConnection: (token) => createSocketConnection(url, token),
  };
}
