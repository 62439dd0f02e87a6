import { fileIdOf } from '@shoal/core/contract/files';
import dayjs from 'dayjs';
import { and, inArray, lt, type SQL } from 'drizzle-orm';
import type { DailyStep } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { enqueue, type Task } from '../platform/tasks/task';
import { isUnattached } from './access';
import { files } from './schema';

/** A device can upload a receipt, go offline, and sync its expense weeks later. */
const UNATTACHED_RETENTION_DAYS = 90;

/** Runs as a queued job, because a rollback cannot restore deleted bytes. */
export const removeStoredFiles: Task<{ ids: string[] }> = {
  name: 'remove_stored_files',
  async run({ fileStore }, { ids }) {
    for (const id of ids) await fileStore.remove(id);
  },
};

/** Deletes files that match `fileFilter` and that no record references. Skips rows locked by a concurrent attach. */
export async function deleteUnattachedFiles(tx: Db, fileFilter: SQL | undefined): Promise<void> {
  const unattachedUrls = tx
    .select({ url: files.url })
    .from(files)
    .where(and(fileFilter, isUnattached))
    .for('update', { skipLocked: true });
  const deletedFiles = await tx
    .delete(files)
    .where(inArray(files.url, unattachedUrls))
    .returning({ url: files.url });
  if (deletedFiles.length > 0)
    await enqueue(tx, removeStoredFiles, { ids: deletedFiles.map(({ url }) => fileIdOf(url)) });
}

export const clearUnattachedFiles: DailyStep = ({ db, clock }) => {
  const cutoff = dayjs(clock()).subtract(UNATTACHED_RETENTION_DAYS, 'day').toDate();
  return db.transaction((tx) => deleteUnattachedFiles(tx, lt(files.created_at, cutoff)));
};
