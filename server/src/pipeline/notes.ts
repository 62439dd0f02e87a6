import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { forbidden, found } from '@shoal/core/errors';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { nameOf } from '../accounts/queries';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { only } from '../platform/db/sql';
import { checkOwnEntry } from './access';
import { pipelineNotes } from './schema';

const latestFirst = keyset('desc', pipelineNotes.created_at, pipelineNotes.id);
const noteColumns = { ...getTableColumns(pipelineNotes), author_name: nameOf(pipelineNotes.author_id) };

export const listNotes: Handler<typeof pipelineRoutes.notes> = async (
  { db, caller },
  { id, cursor, limit },
) => {
  await checkOwnEntry(db, caller, id);
  const rows = await db
    .select({ ...noteColumns, position: latestFirst.position })
    .from(pipelineNotes)
    .where(and(eq(pipelineNotes.entry_id, id), latestFirst.after(cursor)))
    .orderBy(...latestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const addNote: Handler<typeof pipelineRoutes.addNote> = async ({ db, caller, now }, { id, body }) => {
  await checkOwnEntry(db, caller, id);
  const note = { entry_id: id, author_id: caller.id, body, created_at: now };
  return only(await db.insert(pipelineNotes).values(note).returning(noteColumns));
};

export const deleteNote: Handler<typeof pipelineRoutes.deleteNote> = async ({ db, caller }, { id }) => {
  const [note] = await db.select().from(pipelineNotes).where(eq(pipelineNotes.id, id));
  const { entry_id, author_id } = found(note, 'note');
  await checkOwnEntry(db, caller, entry_id, 'note');
  if (author_id !== caller.id && caller.role !== 'admin') {
    throw forbidden('Only its author or an admin can delete a note.');
  }
  await db.delete(pipelineNotes).where(eq(pipelineNotes.id, id));
  return {};
};
