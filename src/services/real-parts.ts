import type { AppParts } from '@/lib/parts';
import { httpClient } from './http-client';
import { serverUrl } from './server-url';
import { socketLine } from './socket-line';

export function realParts(): AppParts {
  const url = serverUrl();
  return {
    api: (token) => httpClient(url, token),
    line: (token) => socketLine(url, token),
  };
}
