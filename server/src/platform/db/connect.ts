import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  connections: pg.Pool;
}

const MAX_PREPARED_STATEMENTS = 1000;

/** As a statement's name, this has it prepared even if it has no parameters. */
export const AUTOMATIC_NAME = 'automatic';

/** Names each of Drizzle's statements that has parameters, so that PostgreSQL parses it once a connection and can keep its plan. */
class PreparingClient extends pg.Client {
  private readonly statementNames = new Map<string, string>();

  override query = ((...args: [query: string | pg.QueryConfig, values?: unknown[]]): unknown => {
    const [query, values] = args;
    const hasParameters = Array.isArray(values) && values.length > 0;
    if (typeof query === 'object' && (query.name ? query.name === AUTOMATIC_NAME : hasParameters)) {
      args[0] = { ...query, name: this.getStatementName(query.text) };
    }
    // `args` can also hold the pool's callback.
    return super.query(...args);
  }) as pg.Client['query'];

  /** Undefined beyond `MAX_PREPARED_STATEMENTS`. An unnamed statement is parsed at every execution. */
  private getStatementName(text: string): string | undefined {
    const { statementNames } = this;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
      statementNames.set(text, `shoal_${statementNames.size}`);
    }
    return statementNames.get(text);
  }
}

export function connectDatabase(config: pg.PoolConfig, log: Logger): Database {
  const connections = new pg.Pool({
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
    // Compiling a plan takes longer than any of our queries. The default `random_page_cost` is for rotating disks.
    options: '-c jit=off -c random_page_cost=1.1 -c TimeZone=UTC -c DateStyle=ISO',
    ...config,
  });
  // Without these listeners a lost connection would end the process. The pool opens another when it needs one.
  const logError = (error: Error): void => {
    if (!connections.ending) log.warn({ reason: error.message }, 'lost a database connection');
  };
  connections.on('error', logError).on('connect', (client) => client.on('error', logError));
  return { db: drizzle(connections), connections };
}
