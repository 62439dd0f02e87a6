import type { AppParts } from '@/lib/parts';
import { httpClient } from './http-client';
import { serverUrl } from './server-url';
import { createSocketConnection } from './socket-connection';

export function realParts(): AppParts {
  const url = serverUrl();
  return {
    api: (token) => httpClient(url, token),
    createConnection: (token) => createSocketConnection(url, token),
  };
}
