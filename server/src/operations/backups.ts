import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, stat } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { throwConnectionError } from '../platform/db/migrate';
import { SetupError, type StorageSettings } from '../settings';

const DUMP_FILE_NAME = 'database.dump';
const FILES_DIRECTORY_NAME = 'files';

/** Passes the password in the environment, because other local users can read a process's arguments. */
async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...args], { env });
  } catch (error) {
    const { code, stderr = '' } = error as { code?: string; stderr?: string };
    const remedy = `Install the PostgreSQL client tools of the server's major version, and put ${tool} on PATH.`;
    if (code === 'ENOENT') throw new SetupError(`${tool} was not found. ${remedy}`);
    throw new SetupError(`${tool} failed:\n${stderr}${stderr.includes('version') ? remedy : ''}`.trim());
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A stored file never changes once it is complete, so an equal size means equal content. */
async function copyFileIfChanged(source: string, target: string): Promise<void> {
  const targetStats = await stat(target).catch(ignoreMissingFile);
  if (targetStats?.size === (await stat(source)).size) return;
  await mkdir(dirname(target), { recursive: true });
  await copyFile(source, target);
}

/** Skips a file that a running server deletes during the copy. */
async function copyDirectory(sourceDirectory: string, targetDirectory: string): Promise<void> {
  await mkdir(targetDirectory, { recursive: true, mode: 0o700 });
  for (const entry of await readdir(sourceDirectory, { recursive: true, withFileTypes: true })) {
    if (!entry.isFile()) continue;
    const source = join(entry.parentPath, entry.name);
    const target = join(targetDirectory, relative(sourceDirectory, source));
    await copyFileIfChanged(source, target).catch(ignoreMissingFile);
  }
}

/** Safe while the server runs. `database.dump` appears last, so a backup that has it is complete. */
export async function createBackup(settings: StorageSettings, backupDirectory: string): Promise<void> {
  const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
  const partialDumpPath = `${dumpPath}.partial`;
  const filesDirectory = join(backupDirectory, FILES_DIRECTORY_NAME);
  if (existsSync(dumpPath)) throw new SetupError(`${backupDirectory} already holds a backup.`);
  if (!existsSync(settings.FILES_DIR))
    throw new SetupError(`FILES_DIR (${settings.FILES_DIR}) does not exist.`);

  // The first copy has the files that are deleted during the dump, and the second those uploaded just before it.
  await copyDirectory(settings.FILES_DIR, filesDirectory);
  await runPostgresTool('pg_dump', settings.DATABASE_URL, ['--format=custom', `--file=${partialDumpPath}`]);
  await copyDirectory(settings.FILES_DIR, filesDirectory);
  await rename(partialDumpPath, dumpPath);
}

async function isDatabaseEmpty(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch(throwConnectionError);
  try {
    const { rowCount } = await client.query('select from pg_stat_user_tables');
    return rowCount === 0;
  } finally {
    await client.end();
  }
}

/** Never overwrites a database. The database is restored last and in one transaction, so a failed run can be repeated. */
export async function restoreBackup(settings: StorageSettings, backupDirectory: string): Promise<void> {
  const dumpPath = join(backupDirectory, DUMP_FILE_NAME);
  if (!existsSync(dumpPath))
    throw new SetupError(`${backupDirectory} is not a complete backup: it has no ${DUMP_FILE_NAME}.`);
  if (!(await isDatabaseEmpty(settings.DATABASE_URL)))
    throw new SetupError('DATABASE_URL must name an empty database.');

  await copyDirectory(join(backupDirectory, FILES_DIRECTORY_NAME), settings.FILES_DIR);
  const options = ['--single-transaction', '--no-owner', '--no-privileges'];
  await runPostgresTool('pg_restore', settings.DATABASE_URL, [...options, dumpPath]);
}
