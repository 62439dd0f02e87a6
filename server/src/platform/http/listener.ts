import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SetupError } from '../../settings';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Binds `server` and returns its port. `settingNames` names the settings behind `host` and `port` in the error. */
export async function bindServer(
  server: Server,
  host: string,
  port: number,
  settingNames: string,
): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new SetupError(`${settingNames} name an address that cannot be used: ${error.message}.`);
  });
  return (server.address() as AddressInfo).port;
}

/** `Server.close` waits for every connection, and a busy keep-alive connection would otherwise never end. */
export function disableKeepAlive(server: Server): void {
  server.prependListener('request', (_, response) => response.setHeader('Connection', 'close'));
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  server.once('close', () => clearInterval(timer));
}
