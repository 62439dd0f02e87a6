import { DELETED_NAME } from '@shoal/core/contract/accounts';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { entryHistory, expenses, timeEntries } from '../../entries/schema';
import { messages } from '../../messages/schema';
import { pipelineNotes } from '../../pipeline/schema';
import type { Db } from '../../platform/db/connect';
import type { users } from '../schema';

/** Builds a PostgreSQL regular expression that matches any of `phrases` at word boundaries. */
function buildPhrasePattern(phrases: string[]): string {
  const literals = phrases.map((phrase) => phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return `(?<!\\w)(${literals.join('|')})(?!\\w)`;
}

/** Redacts `display_name` and `email` in retained free text that the user wrote or received. */
export async function redactMentions(
  tx: Db,
  { id, email, display_name }: typeof users.$inferSelect,
): Promise<void> {
  const pattern = buildPhrasePattern([email ?? '', display_name].filter(Boolean));
  const isOwnAssignment = sql`assignment_id in (select id from assignments where talent_id = ${id})`;
  const isOwnEntry = sql`(
    time_entry_id = any(array(select id from time_entries where ${isOwnAssignment}))
    or expense_id = any(array(select id from expenses where ${isOwnAssignment})))`;
  const targets: [column: PgColumn, rowFilter: SQL][] = [
    [timeEntries.note, isOwnAssignment],
    [expenses.note, isOwnAssignment],
    [entryHistory.detail, isOwnEntry],
    [messages.body, sql`thread_id in (select thread_id from thread_members where user_id = ${id})`],
    [pipelineNotes.body, sql`author_id = ${id}`],
  ];
  for (const [column, rowFilter] of targets) {
    await tx.execute(sql`
      update ${column.table} set ${sql.identifier(column.name)} = regexp_replace(${column}, ${pattern}, ${DELETED_NAME}, 'gi')
      where ${rowFilter} and ${column} ~* ${pattern}`);
  }
  // `changes` stores previous values of the note.
  await tx
    .update(entryHistory)
    .set({ changes: null })
    .where(sql`${isOwnEntry} and changes::text ~* ${pattern}`);
}
