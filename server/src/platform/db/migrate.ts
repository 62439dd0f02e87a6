import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../../paths';
import { SetupError } from '../../settings';
import { createWorkerLogger } from '../tasks/worker';

export function throwConnectionError(error: NodeJS.ErrnoException): never {
  throw new SetupError(
    `DATABASE_URL names a database that cannot be opened: ${error.message || error.code}.`,
  );
}

/** Holds an advisory lock, so that each migration runs once when several processes start together. */
export async function migrateDatabase(
  connections: Pool,
  log: Logger,
  migrationsDirectory = MIGRATIONS_DIR,
): Promise<void> {
  const client = await connections.connect().catch(throwConnectionError);
  try {
    // Migrating a large table, or waiting for the process that does, can exceed the pool's statement timeout.
    await client.query('set statement_timeout = 0');
    await client.query(`select pg_advisory_lock(hashtext('shoal migrations'))`);
    await runMigrations({ pgPool: connections, logger: createWorkerLogger(log) });
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
