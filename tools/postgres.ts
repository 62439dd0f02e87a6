import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { SetupError } from '@shoal/server/settings';
import pg from 'pg';

const me = encodeURIComponent(userInfo().username);

/** How Docker, Homebrew and Debian set up a local server. */
const USUAL_ADDRESSES = [
  'postgres://postgres:postgres@127.0.0.1/postgres',
  `postgres://${me}@127.0.0.1/postgres`,
  `postgres://${me}@localhost/postgres?host=/var/run/postgresql`,
];

function withDatabase(address: string, name: string): string {
  return Object.assign(new URL(address), { pathname: `/${name}` }).href;
}

export async function query<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function findServer(): Promise<string> {
  const given = process.env.DATABASE_URL;
  let refusal: string | undefined;
  for (const address of given ? [given, withDatabase(given, 'postgres')] : USUAL_ADDRESSES) {
    try {
      const able = await query(
        address,
        'select from pg_roles where rolname = user and (rolcreatedb or rolsuper)',
      );
      if (able.length > 0) return address;
      refusal ??= 'it may not create databases';
    } catch (error) {
      const answered = error instanceof Error && !('syscall' in error || error instanceof AggregateError);
      if (answered) refusal ??= error.message;
    }
  }
  const example = 'DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres';
  throw new SetupError(
    refusal
      ? `PostgreSQL refused the login (${refusal}). Give one that may create databases: ${example}`
      : `No PostgreSQL server answered. Start one, or give its address: ${example}`,
  );
}

export interface Database {
  name: string;
  url: string;
  exists(): Promise<boolean>;
  /** Creates a copy of the database `templateName`, or by default an empty database. */
  create(templateName?: string): Promise<unknown>;
  drop(): Promise<unknown>;
}

/** The database `name` on the server at `DATABASE_URL`, or on the first reachable default server. It need not exist yet. */
export async function locateDatabase(name: string): Promise<Database> {
  const server = await findServer();
  const identifier = pg.escapeIdentifier(name);
  return {
    name,
    url: withDatabase(server, name),
    exists: async () =>
      (await query(server, 'select from pg_database where datname = $1', [name])).length > 0,
    create: (templateName = 'template0') =>
      query(
        server,
        `create database ${identifier} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      ),
    async drop() {
      // `with (force)` fails for a role that is not a superuser whenever an autovacuum worker is connected.
      await query(
        server,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
        [name],
      );
      await query(server, `drop database if exists ${identifier}`);
    },
  };
}

export async function scratchDatabase(purpose: string, templateName?: string): Promise<Database> {
  const scratch = await locateDatabase(`shoal_${purpose}_${randomBytes(6).toString('hex')}`);
  await scratch.create(templateName);
  return scratch;
}
