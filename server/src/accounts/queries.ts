import { matchKey } from '@shoal/core/rules/text';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { subquery } from '../platform/db/sql';
import { users } from './schema';

/** A person's name as a column. Records hold ids and never names, so a deleted account's name is gone from all of them. */
export function nameOf(userId: SQLWrapper): SQL<string> {
  return subquery(sql`select display_name from users named where named.id = ${userId}`);
}

/** Each typed word begins a word of the name, in any order, case and accents. Uses `users_name_words_index`. */
export function nameMatches(typed: string): SQL {
  const words = matchKey(typed).split(/[ -]/).filter(Boolean);
  if (words.length === 0) return sql`true`;
  const prefixes = words.map((word) => `'${word.replace(/['\\]/g, '$&$&')}':*`).join(' & ');
  return sql`array_to_tsvector(array_remove(regexp_split_to_array(${users.name_key}, '[ -]'), '')) @@ ${prefixes}::tsquery`;
}

/** `nameMatches` as an optional filter, for a query that does not join `users`. */
export function isNamed(userId: SQLWrapper, typed: string | undefined): SQL | undefined {
  return typed ? sql`${userId} in (select id from users where ${nameMatches(typed)})` : undefined;
}
