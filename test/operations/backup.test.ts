import { mkdir, mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openThread, sendMessage } from '../support/chat';
import { listColumnsByTable, readRowsByTable } from '../support/database-snapshot';
import { createDeployment, runEntryPoint } from '../support/deployment';
import { createPdfContent, startLoad } from '../support/load';
import { Person } from '../support/person';
import { prepareSite } from '../support/site';

const SUCCESS = { exitCode: 0, stderr: '' };

const source = await createDeployment();
const target = await createDeployment();
const liveBackupTarget = await prepareSite();
const scratchDirectory = await mkdtemp(join(tmpdir(), 'shoal-backup-'));
afterAll(() => rm(scratchDirectory, { recursive: true }));

const runBackupCommand = (action, { settings }, backupName, PATH = process.env.PATH) =>
  runEntryPoint('backup', { ...settings, PATH }, [action, join(scratchDirectory, backupName)]);

const readAllRows = async ({ settings: { DATABASE_URL } }) =>
  readRowsByTable(DATABASE_URL, await listColumnsByTable(DATABASE_URL));

describe('a restored backup', () => {
  const receiptContent = createPdfContent();
  let worker, receipt;

  beforeAll(async () => {
    const server = await source.spawnProcess();
    try {
      const fixture = await server.working();
      worker = fixture.worker;
      receipt = await worker.upload('/files', receiptContent);
      await server.logExpense(worker, fixture.assignment, { receipt_url: receipt.url });
      await sendMessage(worker, await openThread(fixture.employer, worker), 'Até segunda 👋');
      await server.settle();
    } finally {
      await server.stop();
    }
    expect(await runBackupCommand('create', source, 'stopped')).toEqual(SUCCESS);
    expect(await runBackupCommand('restore', target, 'stopped')).toEqual(SUCCESS);
  });

  test('has the same rows in every table', async () => {
    const restoredRows = await readAllRows(target);

    expect(restoredRows.expenses).toHaveLength(1);
    expect(restoredRows).toEqual(await readAllRows(source));
  });

  test('serves the same file to an existing session', async () => {
    const server = await target.startProcess();
    expect(await new Person(server.url, worker.token).request('GET', receipt.url)).toBe(receiptContent);
  });

  test('accepts a new account, so its sequences and job queue work', async () => {
    const server = await target.startProcess();
    expect((await server.talent()).user).toMatchObject({ role: 'talent' });
  });

  test('is not overwritten by another restore', async () => {
    expect(await runBackupCommand('restore', target, 'stopped')).toEqual({
      exitCode: 1,
      stderr: 'DATABASE_URL must name an empty database.\n',
    });
  });

  test('came from a directory that only its owner can read', async () => {
    const { mode } = await stat(join(scratchDirectory, 'stopped'));
    expect(mode & 0o777).toBe(0o700);
  });
});

test('a backup taken under load has a file for every row of `files`', async () => {
  const load = await startLoad(await source.startProcess());
  expect(await runBackupCommand('create', source, 'live')).toEqual(SUCCESS);
  await load.stopAndVerify();

  expect(await runBackupCommand('restore', liveBackupTarget, 'live')).toEqual(SUCCESS);

  const rows = await liveBackupTarget.query('select url from files');
  const paths = await readdir(liveBackupTarget.settings.FILES_DIR, { recursive: true });
  expect(rows).not.toHaveLength(0);
  expect(paths.map((path) => basename(path))).toEqual(
    expect.arrayContaining(rows.map(({ url }) => basename(url))),
  );
});

test('a backup without pg_dump says what to install', async () => {
  expect(await runBackupCommand('create', source, 'no-tools', scratchDirectory)).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^pg_dump was not found\. Install the PostgreSQL client tools/),
  });
});

test('a backup with an older pg_dump says what to install', async () => {
  const toolsDirectory = join(scratchDirectory, 'bin');
  const script =
    '#!/bin/sh\necho "pg_dump: error: aborting because of server version mismatch" >&2\nexit 1\n';
  await mkdir(toolsDirectory);
  await writeFile(join(toolsDirectory, 'pg_dump'), script, { mode: 0o700 });

  expect(await runBackupCommand('create', source, 'old-tools', toolsDirectory)).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/version mismatch\nInstall the PostgreSQL client tools/),
  });
});

test('an incomplete backup is not restored', async () => {
  await mkdir(join(scratchDirectory, 'incomplete', 'files'), { recursive: true });

  expect(await runBackupCommand('restore', target, 'incomplete')).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('is not a complete backup'),
  });
});
