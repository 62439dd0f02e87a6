import { setTimeout } from 'node:timers/promises';
import type { Pool, PoolClient } from 'pg';

const DRAIN_POLL_INTERVAL_MS = 10;

/**
 * Frees the pool slot of a checked-out client whose connection has closed. Socket.IO's adapter never releases such a
 * client, and neither does Drizzle when `begin` fails, so each outage would otherwise shrink `pool` permanently.
 */
export function releaseClosedClients(pool: Pool): void {
  const checkedOutClients = new WeakSet<PoolClient>();

  function releaseIfCheckedOut(client: PoolClient): void {
    if (!checkedOutClients.has(client)) return;
    client.release(true);
    // The holder may still call `release`, and the pool throws on a second call.
    client.release = (): void => undefined;
  }

  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_, client) => checkedOutClients.delete(client));
  // Deferred, so that a holder that handles the connection error releases the client first.
  pool.on('connect', (client) => client.once('end', () => setImmediate(releaseIfCheckedOut, client)));
}

/** Closes `pool` after its queries have finished. `Pool.end` alone drops those that are waiting for a client. */
export async function closePool(pool: Pool): Promise<void> {
  while (pool.waitingCount > 0) await setTimeout(DRAIN_POLL_INTERVAL_MS);
  await pool.end();
}
