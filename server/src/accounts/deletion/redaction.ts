import { DELETED_NAME } from '@shoal/core/contract/accounts';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/db/connect';

/** Builds a PostgreSQL regular expression that matches `phrase` at word boundaries. */
export function buildPhrasePattern(phrase: string): string {
  const escapedPhrase = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  // A one-word name such as "Will" may also be a common word, so it is matched case-sensitively.
  const flags = /[ @]/.test(phrase) ? '(?i)' : '';
  return `${flags}(?<!\\w)${escapedPhrase}(?!\\w)`;
}

export async function redactColumn(tx: Db, column: PgColumn, rowFilter: SQL, pattern: string): Promise<void> {
  await tx.execute(sql`
    update ${column.table} set ${sql.identifier(column.name)} = regexp_replace(${column}, ${pattern}, ${DELETED_NAME}, 'g')
    where ${rowFilter} and ${column} ~ ${pattern}`);
}
