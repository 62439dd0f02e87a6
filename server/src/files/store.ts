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

export async function folderStore(folder: string): Promise<FileStore> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch {
    throw new SetupError(`FILES_DIR must name a folder that can be written to, and ${folder} is not one.`);
  }

  // Spread over 256 folders, since one with a million files is slow to list and back up.
  const pathOf = (id: string): string => join(folder, id.slice(0, 2), id);
  return {
    async put(id, bytes) {
      await mkdir(dirname(pathOf(id)), { recursive: true });
      await writeFile(pathOf(id), bytes, { flush: true, mode: 0o600 });
    },
    read: async (id) => (await open(pathOf(id))).createReadStream(),
    remove: (id) => rm(pathOf(id), { force: true }),
  };
}
