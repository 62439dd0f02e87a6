import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

export interface TcpProxy {
  port: number;
  /** The number of data chunks received from clients. For PostgreSQL, that is the number of round trips. */
  getRequestCount: () => number;
  close: () => Promise<void>;
}

/** Forwards connections from a free loopback port to `upstream`. */
export async function startTcpProxy(upstream: NetConnectOpts): Promise<TcpProxy> {
  const clients = new Set<Socket>();
  let requestCount = 0;
  const server = createServer({ noDelay: true }, (client) => {
    clients.add(client);
    pipeline(client, connect(upstream).setNoDelay(), client, () => clients.delete(client));
    client.on('data', () => requestCount++);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    getRequestCount: () => requestCount,
    async close() {
      for (const client of clients) client.destroy();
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
