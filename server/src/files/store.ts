import { access, constants, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { SetupError } from '../settings';

export interface FileStore {
  /** Resolves once the bytes are on the disk. */
  put(id: string, bytes: Buffer): Promise<void>;
  read(id: string): Promise<Readable>;
  remove(id: string): Promise<void>;
}

export async function openDirectoryStore(directory: string): Promise<FileStore> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch {
    throw new SetupError(`FILES_DIR must name a writable directory, and ${directory} is not one.`);
  }

  // 256 subdirectories, because one directory with a million files is slow to list and back up.
  const getPath = (id: string): string => join(directory, id.slice(0, 2), id);
  const removeFile = (id: string): Promise<void> => rm(getPath(id), { force: true });
  return {
    async put(id, bytes) {
      await mkdir(dirname(getPath(id)), { recursive: true });
      try {
        await writeFile(getPath(id), bytes, { flush: true, mode: 0o600 });
      } catch (error) {
        // A full disk leaves a partial file.
        await removeFile(id);
        throw error;
      }
    },
    read: async (id) => (await open(getPath(id))).createReadStream(),
    remove: removeFile,
  };
}
