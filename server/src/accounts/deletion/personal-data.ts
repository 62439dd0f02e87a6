import { and, eq, inArray, ne } from 'drizzle-orm';
import { rsvps } from '../../events/schema';
import { deleteUnattachedFiles } from '../../files/cleanup';
import { files } from '../../files/schema';
import { eraseMessagesOf } from '../../messages/erase';
import { newsReads } from '../../news/schema';
import { eraseNoticesOf } from '../../notices/erase';
import { pipelineEntries, pipelineNotes } from '../../pipeline/schema';
import type { Db } from '../../platform/db/connect';
import type { Task } from '../../platform/tasks/task';
import { deleteMemberships } from '../../pools/erase';
import { profiles } from '../../profiles/schema';
import { sessions } from '../schema';

/** Retains hired entries, without their notes, because `jobs.filled` counts them. */
async function deletePipelineEntries(tx: Db, id: string): Promise<void> {
  const isOwnEntry = eq(pipelineEntries.talent_id, id);
  const entryIds = tx.select({ id: pipelineEntries.id }).from(pipelineEntries).where(isOwnEntry);
  await tx.delete(pipelineNotes).where(inArray(pipelineNotes.entry_id, entryIds));
  await tx.delete(pipelineEntries).where(and(isOwnEntry, ne(pipelineEntries.stage, 'hired')));
}

/** Deletes the rows that user `id` owns. Skills and certifications cascade from the profile. */
export async function erasePersonalData(tx: Db, id: string, now: Date): Promise<void> {
  for (const table of [sessions, profiles, rsvps, newsReads])
    await tx.delete(table).where(eq(table.user_id, id));
  await deletePipelineEntries(tx, id);
  await deleteMemberships(tx, [id], now);
  await eraseMessagesOf(tx, id);
  await eraseNoticesOf(tx, id);
  await deleteUnattachedFiles(tx, eq(files.uploader_id, id));
}

/** Second pass, for rows written by an upload or broadcast that was in flight during the deletion. */
export const erasePersonalDataTask: Task<{ id: string }> = {
  name: 'erase_personal_data',
  run: ({ db, clock }, { id }) => db.transaction((tx) => erasePersonalData(tx, id, clock())),
};
