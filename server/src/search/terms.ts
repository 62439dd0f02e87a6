import { addDays } from '@shoal/core/rules/dates';
import type { RequiredSkill } from '@shoal/core/rules/fit';
import { matchKey } from '@shoal/core/rules/text';
import { type SQL, sql } from 'drizzle-orm';

// A term is one fact about a person: "kind, name, value", joined by tabs, which no match key holds.
// Values sort as text, so "level 3 or more" and "expires today or later" are each one range of terms.

/** A date is indexed by its year, its month and its day, so that "before this date" reads a few dozen terms. */
const DATE_PRECISIONS = ['YYYY', 'YYYY-MM', 'YYYY-MM-DD'].map(({ length }) => length);
const AFTER_ANY_VALUE = '~';

function term(kind: string, name: string, value = `''`): SQL {
  return sql.raw(`concat_ws(E'\\t', '${kind}', ${name}, ${value})`);
}

/** The terms of the person in a query's `users` and `profiles`. */
export const termsOfPerson = sql`array(
  select ${term('skill', 'name_key', 'level')} from skills where user_id = users.id
  union select ${term('certification', 'name_key', `coalesce(expires_on::text, 'never')`)}
    from certifications where user_id = users.id
  union select ${term('pool', 'pool_id')} from pool_members where user_id = users.id and status in ('member', 'invited')
  union select ${term('available', 'digits', 'left(profiles.available_from::text, digits)')}
    from unnest(${sql.param(DATE_PRECISIONS)}::int[]) digits where profiles.available_from is not null
  union select ${term('city', 'users.city_key')} where users.city <> ''
  union select ${term('remote', `''`)} where profiles.remote_ok)`;

/** The term of the pool in a query's `pools`. */
export const termOfPool = term('pool', 'pools.id');

/** From the first term up to, but not including, the second. */
type TermRange = [from: string, until: string];

/** Holds for whoever has a term in any of its ranges. */
export type Criterion = TermRange[];

function range(kind: string, name: string, from = '', until = AFTER_ANY_VALUE): TermRange {
  return [`${kind}\t${name}\t${from}`, `${kind}\t${name}\t${until}`];
}

export function hasSkill({ name, min_level }: RequiredSkill, today: string): Criterion {
  const key = matchKey(name);
  return [range('skill', key, String(min_level)), range('certification', key, today)];
}

export function isAvailableBy(date: string): Criterion {
  const tooLate = addDays(date, 1);
  return DATE_PRECISIONS.map((digits, index) =>
    range(
      'available',
      String(digits),
      tooLate.slice(0, DATE_PRECISIONS[index - 1] ?? 0),
      tooLate.slice(0, digits),
    ),
  );
}

export function canWorkIn(city: string, remote: boolean): Criterion {
  return [range('city', matchKey(city)), ...(remote ? [range('remote', '')] : [])];
}

/** The criteria as a table of `(criterion, first, beyond)`, where `criterion` is the index in the list. */
export function rangesOf(criteria: Criterion[]): SQL {
  const ranges = criteria.flat();
  const indexes = criteria.flatMap((criterion, index) => criterion.map(() => index));
  return sql`unnest(
    ${sql.param(indexes)}::int[],
    ${sql.param(ranges.map(([from]) => from))}::text[],
    ${sql.param(ranges.map(([, until]) => until))}::text[]) ranges(criterion, first, beyond)`;
}
