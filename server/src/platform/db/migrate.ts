import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../../paths';
import { SetupError } from '../../settings';
import { workerLogger } from '../tasks/worker';

/** Processes that start together take turns, so each migration runs once. */
export async function migrateDatabase(connections: Pool, log: Logger): Promise<void> {
  const client = await connections.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `DATABASE_URL names a database that cannot be opened: ${error.message || error.code}.`,
    );
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('shoal migrations'))`);
    await runMigrations({ pgPool: connections, logger: workerLogger(log) });
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Closing the connection gives the lock back.
    client.release(true);
  }
}
