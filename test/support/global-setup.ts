import { join } from 'node:path';
import { connectDatabase } from '@shoal/server/platform/db/connect';
import { migrateDatabase } from '@shoal/server/platform/db/migrate';
import { pino } from 'pino';
import { bundleParsers } from '../../tools/bundle-server';
import { scratchDatabase } from '../../tools/postgres';
import { ROOT } from '../../tools/production';

let templateDatabase;

/** Bundles the parsers that an in-process server runs, and migrates one database for the test files to copy. */
export async function setup(project) {
  const parserDirectory = join(ROOT, 'server/.cache/test-parsers');
  await bundleParsers(parserDirectory);
  project.provide('parserDirectory', parserDirectory);

  templateDatabase = await scratchDatabase('template');
  const log = pino({ level: 'warn' });
  const { connections } = connectDatabase({ connectionString: templateDatabase.url }, log);
  await migrateDatabase(connections, log).finally(() => connections.end());
  project.provide('templateDatabaseName', templateDatabase.name);
}

export async function teardown() {
  await templateDatabase?.drop();
}
