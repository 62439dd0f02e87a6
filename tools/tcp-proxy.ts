import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

export interface TcpProxy {
  port: number;
  /** The number of data chunks received from clients. For PostgreSQL, that is the number of round trips. */
  getRequestCount: () => number;
  /** Closes every connection, and each new one until `restore`. */
  startOutage: () => void;
  /** Until `restore`, a chunk that matches `pattern` is not forwarded, and its connection is closed. */
  dropRequests: (pattern: RegExp) => void;
  /** The number of chunks dropped since the last call of `dropRequests`. */
  getDroppedCount: () => number;
  restore: () => void;
  close: () => Promise<void>;
}

/** Forwards connections from a free loopback port to `upstream`. */
export async function startTcpProxy(upstream: NetConnectOpts): Promise<TcpProxy> {
  const clients = new Set<Socket>();
  let requestCount = 0;
  let droppedCount = 0;
  let isDown = false;
  let dropPattern: RegExp | undefined;

  const server = createServer({ noDelay: true }, (client) => {
    if (isDown) return void client.destroy();
    const upstreamSocket = connect(upstream).setNoDelay();
    clients.add(client);
    // Registered before the pipeline's listener, so that it can drop a chunk before it is forwarded.
    client.on('data', (chunk) => {
      requestCount++;
      if (!dropPattern?.test(chunk.toString())) return;
      droppedCount++;
      upstreamSocket.destroy();
    });
    pipeline(client, upstreamSocket, client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage(): void {
    isDown = true;
    for (const client of clients) client.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    getRequestCount: () => requestCount,
    getDroppedCount: () => droppedCount,
    startOutage,
    dropRequests(pattern) {
      dropPattern = pattern;
      droppedCount = 0;
    },
    restore() {
      isDown = false;
      dropPattern = undefined;
    },
    async close() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}

/** A proxy in front of the database at `databaseUrl`. Its `url` connects through the proxy. */
export async function startDatabaseProxy(databaseUrl: string): Promise<TcpProxy & { url: string }> {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}
