import { matchKey } from '@shoal/core/rules/text';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Bindable } from '../platform/db/placeholders';
import { subquery } from '../platform/db/sql';
import { users } from './schema';

/** A person's name as a column. Records hold ids and never names, so a deleted account's name is gone from all of them. */
export function nameOf(userId: SQLWrapper): SQL<string> {
  return subquery(sql`select display_name from users named where named.id = ${userId}`);
}

/** A text search query in which each word of `typed` begins a word of the name. Undefined if `typed` has no word. */
export function toNameQuery(typed = ''): string | undefined {
  const words = matchKey(typed).split(/[ -]/).filter(Boolean);
  return words.map((word) => `'${word.replace(/['\\]/g, '$&$&')}':*`).join(' & ') || undefined;
}

/** A condition on `users` for the result of `toNameQuery`. Uses `users_name_words_index`. */
export function nameMatches(nameQuery: Bindable): SQL {
  return sql`array_to_tsvector(array_remove(regexp_split_to_array(${users.name_key}, '[ -]'), '')) @@ ${nameQuery}::tsquery`;
}

/** `nameMatches` as an optional filter, for a query that does not join `users`. */
export function isNamed(userId: SQLWrapper, nameQuery: Bindable | undefined): SQL | undefined {
  return nameQuery ? sql`${userId} in (select id from users where ${nameMatches(nameQuery)})` : undefined;
}
