import { mkdir, readdir, rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { KB, MB } from '@shoal/core/limits';
import { expect, test } from 'vitest';
import { createDeployment, waitForEmptyQueue } from '../support/deployment';
import { createPdfContent, startLoad } from '../support/load';
import { startPartialUpload } from '../support/partial-upload';

/** Like a full disk, a file size limit (128 blocks, at most 128 KB) fails a write partway. It needs no privileges. */
const SIZE_LIMITED_LAUNCHER = ['sh', '-c', 'ulimit -f 128 && exec "$@"', 'sh', process.execPath];

const deployment = await createDeployment();
const getPath = (name) => join(deployment.settings.FILES_DIR, name);

/** Atomically points the server's FILES_DIR, which is a symbolic link, at `targetName`. */
async function linkFilesDirectory(targetName) {
  await symlink(targetName, getPath('new-link'));
  await rename(getPath('new-link'), getPath('link'));
}

await mkdir(getPath('volume'));
await linkFilesDirectory('volume');
const server = await deployment.startSharedProcess({ FILES_DIR: getPath('link') }, SIZE_LIMITED_LAUNCHER);
const uploader = await server.signIn();

/** Returns the stored files that have no row in `files`. */
async function listOrphanedFiles() {
  const entries = await readdir(getPath('volume'), { recursive: true, withFileTypes: true });
  const rows = await deployment.query('select url from files');
  return entries.filter((entry) => entry.isFile() && !rows.some(({ url }) => url.endsWith(entry.name)));
}

test('a write that runs out of space under load answers 503 and leaves no partial file', async () => {
  const load = await startLoad(server);

  await expect(uploader.upload('/files', createPdfContent(MB))).rejects.toMatchObject({ status: 503 });

  await load.stopAndVerify();
  expect(await listOrphanedFiles()).toEqual([]);
});

test('an upload whose connection closes under load stores nothing', async () => {
  const load = await startLoad(server);
  const upload = await startPartialUpload(uploader, createPdfContent(50 * KB));

  await upload.closeConnection();

  await load.waitForProgress();
  await load.stopAndVerify();
  expect(await deployment.query('select url from files where uploader_id = $1', [uploader.id])).toEqual([]);
  expect(await listOrphanedFiles()).toEqual([]);
});

test('an upload whose multipart body is truncated answers 422', async () => {
  const upload = await startPartialUpload(uploader, createPdfContent(50 * KB));
  expect(await upload.endWithoutRemainder()).toBe(422);
});

test('a file whose row was never committed is removed by a delayed job', async () => {
  deployment.databaseProxy.dropRequests(/commit\0/);
  await expect(uploader.upload('/files', createPdfContent())).rejects.toMatchObject({ status: 503 });
  deployment.databaseProxy.restore();
  expect(await listOrphanedFiles()).toHaveLength(1);

  await deployment.query(`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'remove_stored_files'), run_at => now())`);
  await waitForEmptyQueue(deployment);

  expect(await listOrphanedFiles()).toEqual([]);
});

test('an unwritable FILES_DIR under load fails only uploads, until it is restored', async () => {
  const load = await startLoad(server);

  // Permissions do not restrict root, so the link points at a regular file instead.
  await writeFile(getPath('regular-file'), '');
  await linkFilesDirectory('regular-file');
  await expect(uploader.upload('/files', createPdfContent())).rejects.toMatchObject({ status: 503 });
  await load.waitForProgress(['entries', 'messages', 'posts']);
  await linkFilesDirectory('volume');

  await load.waitForProgress();
  await load.stopAndVerify();
});
