import { DELETED_NAME } from '@shoal/core/contract/accounts';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/db/connect';

/** Builds a case-sensitive PostgreSQL regular expression that matches `phrase` at word boundaries. */
export function buildExactPattern(phrase: string): string {
  const escapedPhrase = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return `(?<!\\w)${escapedPhrase}(?!\\w)`;
}

/** Ignores case, except for a one-word name such as "Will", which may also be a common word. */
export function buildPhrasePattern(phrase: string): string {
  const flags = /[ @]/.test(phrase) ? '(?i)' : '';
  return flags + buildExactPattern(phrase);
}

/** Ignores case, and does not match inside a longer address: "silva@example.com" in "ana.silva@example.com.br". */
export function buildAddressPattern(email: string): string {
  return `(?i)(?<!\\w[.+'-])${buildExactPattern(email)}(?![.-]\\w)`;
}

export async function redactColumn(tx: Db, column: PgColumn, rowFilter: SQL, pattern: string): Promise<void> {
  await tx.execute(sql`
    update ${column.table} set ${sql.identifier(column.name)} = regexp_replace(${column}, ${pattern}, ${DELETED_NAME}, 'g')
    where ${rowFilter} and ${column} ~ ${pattern}`);
}
