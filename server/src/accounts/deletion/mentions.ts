import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { deletedEntries, entryHistory, expenses, timeEntries } from '../../entries/schema';
import { messages } from '../../messages/schema';
import { notices } from '../../notices/schema';
import { pipelineNotes } from '../../pipeline/schema';
import type { Db } from '../../platform/db/connect';
import { isAnyOf } from '../../platform/db/sql';
import type { users } from '../schema';
import { buildAddressPattern, buildPhrasePattern, redactColumn } from './redaction';

/** The assignments on which `userId` worked, entered an entry, or gave a reason for a decision. */
async function findRelatedAssignmentIds(tx: Db, userId: string): Promise<string[]> {
  const isOwnReason = sql`actor_id = ${userId} and detail is not null`;
  const { rows } = await tx.execute<{ id: string }>(sql`
    select id from assignments where talent_id = ${userId}
    union select assignment_id from time_entries where entered_by = ${userId}
    union select assignment_id from expenses where entered_by = ${userId}
    union select assignment_id from deleted_entries where entered_by = ${userId}
    union select assignment_id from entry_history join time_entries on id = time_entry_id where ${isOwnReason}
    union select assignment_id from entry_history join expenses on id = expense_id where ${isOwnReason}`);
  return rows.map(({ id }) => id);
}

/** Redacts `display_name` and `email` in retained free text that user `id` wrote or received. */
export async function redactMentions(
  tx: Db,
  { id, email, display_name }: typeof users.$inferSelect,
): Promise<void> {
  const assignmentIds = await findRelatedAssignmentIds(tx, id);
  const isRelatedEntry = isAnyOf(sql`assignment_id`, assignmentIds);
  const isRelatedHistory = sql`(
    time_entry_id = any(array(select id from time_entries where ${isRelatedEntry}))
    or expense_id = any(array(select id from expenses where ${isRelatedEntry})))`;
  const talentIds = sql`select talent_id from assignments where ${isAnyOf(sql`id`, assignmentIds)}`;
  const isOwnThread = sql`thread_id in (select thread_id from thread_members where user_id = ${id})`;
  const textColumns: [column: PgColumn, rowFilter: SQL][] = [
    [timeEntries.note, isRelatedEntry],
    [timeEntries.reject_reason, isRelatedEntry],
    [expenses.note, isRelatedEntry],
    [expenses.reject_reason, isRelatedEntry],
    [entryHistory.detail, isRelatedHistory],
    [notices.body, sql`topic = 'entries' and user_id in (${talentIds})`],
    [messages.body, isOwnThread],
    [pipelineNotes.body, sql`author_id = ${id}`],
  ];

  // `email` is first, because it may contain `display_name`.
  const patterns = email ? [buildAddressPattern(email)] : [];
  if (display_name) patterns.push(buildPhrasePattern(display_name));
  for (const pattern of patterns) {
    for (const [column, rowFilter] of textColumns) await redactColumn(tx, column, rowFilter, pattern);
    // `changes` stores previous values of the note.
    const hasMention = sql`exists (select from jsonb_path_query(changes, '$[*].*') value where value #>> '{}' ~ ${pattern})`;
    await tx
      .update(entryHistory)
      .set({ changes: null })
      .where(sql`${isRelatedHistory} and ${hasMention}`);
  }

  // In a one-to-one thread, a first or last name alone also identifies the user. Particles such as "de" do not.
  const nameParts = display_name.split(' ').filter((word) => /^\p{Lu}\p{L}/u.test(word));
  for (const namePart of nameParts)
    await redactColumn(tx, messages.body, isOwnThread, buildPhrasePattern(namePart));

  const clearedFields = JSON.stringify({ note: '', reject_reason: null, entered_by_name: null });
  await tx
    .update(deletedEntries)
    .set({ entry: sql`entry || ${clearedFields}::jsonb` })
    .where(isRelatedEntry);
}
