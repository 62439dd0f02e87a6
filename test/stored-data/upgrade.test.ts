import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIGRATIONS_DIR } from '@shoal/server/paths';
import { connectDatabase } from '@shoal/server/platform/db/connect';
import { migrateDatabase } from '@shoal/server/platform/db/migrate';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import journal from '../../server/migrations/meta/_journal.json';
import { listColumnsByTable, readRowsByTable } from '../support/database-snapshot';
import { createDeployment } from '../support/deployment';
import { Person } from '../support/person';
import { FIXTURES_DIRECTORY, syncPhone } from './fixture';

const MIGRATION_TAGS = journal.entries.map(({ tag }) => tag);
/** Columns that held no user data, and that a migration drops deliberately. */
const DROPPED_COLUMNS = [
  'jobs.needs',
  'search_postings.bits',
  'search_postings.people',
  'thread_members.reminded',
];
const log = pino({ level: 'warn' });

/** Applies the migrations up to and including `lastTag`. */
async function migrateThrough(databaseUrl, lastTag) {
  const directory = await mkdtemp(join(tmpdir(), 'shoal-migrations-'));
  const entries = journal.entries.slice(0, MIGRATION_TAGS.indexOf(lastTag) + 1);
  const { connections } = connectDatabase({ connectionString: databaseUrl }, log);
  try {
    await cp(MIGRATIONS_DIR, directory, { recursive: true });
    await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ ...journal, entries }));
    await migrateDatabase(connections, log, directory);
  } finally {
    await Promise.all([connections.end(), rm(directory, { recursive: true })]);
  }
}

/** Loads the fixture `tag` at its own schema version, migrates it, and returns its rows before and after. */
async function upgradeFixture({ settings, query }, tag) {
  const { DATABASE_URL, FILES_DIR } = settings;
  await migrateThrough(DATABASE_URL, tag);
  await query(await readFile(join(FIXTURES_DIRECTORY, tag, 'database.sql'), 'utf8'));
  await cp(join(FIXTURES_DIRECTORY, tag, 'files'), FILES_DIR, { recursive: true });
  // The fixture's sessions would otherwise expire 30 days after it was created.
  await query('update sessions set last_used_at = now()');

  const originalColumns = await listColumnsByTable(DATABASE_URL, DROPPED_COLUMNS);
  const originalRows = await readRowsByTable(DATABASE_URL, originalColumns);
  await migrateThrough(DATABASE_URL, MIGRATION_TAGS.at(-1));
  return { originalRows, migratedRows: await readRowsByTable(DATABASE_URL, originalColumns) };
}

describe.each(await readdir(FIXTURES_DIRECTORY))('data stored at migration %s', async (tag) => {
  const manifest = JSON.parse(await readFile(join(FIXTURES_DIRECTORY, tag, 'manifest.json'), 'utf8'));
  const deployment = await createDeployment();
  let upgrade, server;

  beforeAll(async () => {
    upgrade = await upgradeFixture(deployment, tag);
    server = await deployment.spawnProcess();
  });
  afterAll(() => server?.stop());

  test('keeps every row of every table', () => {
    expect(upgrade.originalRows.time_entries).not.toHaveLength(0);
    for (const [table, rows] of Object.entries(upgrade.originalRows)) {
      expect(upgrade.migratedRows[table], table).toEqual(expect.arrayContaining(rows));
    }
  });

  test('gives its sessions the same records, reports and files', async () => {
    for (const { token, url, body } of manifest.responses) {
      expect({ body: await new Person(server.url, token).request('GET', url) }, url).toMatchObject({ body });
    }
  });

  test('is searchable', async () => {
    const admin = new Person(server.url, manifest.admin.token);
    const filters = { skills: [{ name: 'Welding', min_level: 3 }], worked_with_us: true };
    const { items } = await admin.post('/talent/search', filters);
    expect(items).toMatchObject([{ talent_id: manifest.phone.userId, fit: { missing: [] } }]);
  });

  test('has its queued mail sent', async () => {
    const mail = await deployment.mailbox.take(manifest.admin.email, /submitted a week/);
    expect(mail.text).toContain('4 hours');
  });

  test("accepts the phone's stored entries, receipt and messages", async () => {
    expect(await syncPhone(server.url, manifest.phone)).toMatchObject(manifest.syncResult);
  });
});
