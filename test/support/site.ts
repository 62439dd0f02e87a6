import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { openMailbox } from '../../tools/mailbox';
import { query, scratchDatabase } from '../../tools/postgres';

/** Creates a database, an SMTP server and a files directory, and removes them after the test file. */
export async function prepareSite({ isMigrated = false, smtpOptions = {} } = {}) {
  const database = await scratchDatabase('test', isMigrated ? inject('templateDatabaseName') : undefined);
  // No test crashes PostgreSQL itself, so a commit need not wait for the disk.
  await query(database.url, `alter database ${database.name} set synchronous_commit = off`);
  const mailbox = await openMailbox(smtpOptions);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'shoal-files-'));
  afterAll(() =>
    Promise.all([database.drop(), mailbox.close(), rm(filesDirectory, { recursive: true, force: true })]),
  );
  return {
    mailbox,
    query: (text, values?) => query(database.url, text, values),
    settings: {
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Shoal <shoal@example.com>',
      APP_SECRET: 'a secret that only the tests ever use',
      FILES_DIR: filesDirectory,
    },
  };
}
