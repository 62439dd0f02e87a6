import type { EventEmitter } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient, QueryResult } from 'pg';
import type { Logger } from 'pino';

export type AdapterEvents = EventEmitter<{
  'listener:connected': [];
  'query:succeeded': [];
  'query:failed': [];
}>;

/**
 * Socket.IO's PostgreSQL adapter, with its database calls reported to `events`. The adapter itself reports neither a
 * reconnection nor every failed publish. It calls `connect` only for its LISTEN connection, and `query` for the rest.
 */
export function createObservedAdapter(
  pool: Pool,
  events: AdapterEvents,
  log: Logger,
): ReturnType<typeof createAdapter> {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    events.emit('listener:connected');
    return client;
  }

  async function query(text: string, values?: unknown[]): Promise<QueryResult> {
    const result = await pool.query(text, values).catch((error: unknown) => {
      events.emit('query:failed');
      throw error;
    });
    events.emit('query:succeeded');
    return result;
  }

  return createAdapter({ connect, query } as Pool, {
    errorHandler: (error) => log.warn({ reason: error.message }, 'could not reach the other processes'),
  });
}
