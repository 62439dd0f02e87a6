import { addDays } from '@shoal/core/rules/dates';
import type { RequiredSkill } from '@shoal/core/rules/fit';
import { matchKey } from '@shoal/core/rules/text';
import { type SQL, sql } from 'drizzle-orm';

// A term is one fact about a person: "kind, name, value", joined by tabs, which no match key holds.
// Values sort as text, so "level 3 or more" is one range of terms.

/** A date is indexed by its year, its month and its day, so that a comparison with any date reads a few dozen terms. */
const DATE_PRECISIONS = ['YYYY', 'YYYY-MM', 'YYYY-MM-DD'].map(({ length }) => length);
const DATE_PRECISION_ROWS = sql.raw(`unnest(array[${DATE_PRECISIONS.join()}]) digits`);
const AFTER_ANY_VALUE = '~';

function term(kind: string, name: string, value = `''`): SQL {
  return sql.raw(`concat_ws(E'\\t', '${kind}', ${name}, ${value})`);
}

/** For a query on `users`: the pools whose searches include the person. */
export const SEARCHABLE_POOL_IDS = sql`
  select pool_id from pool_members where user_id = users.id and status in ('member', 'invited')`;

/** For an imported record in `users`: the pools of which the account with the same address is a member. */
export const DUPLICATED_POOL_IDS = sql`
  select pool_id from invitees invitee
  join users account on account.email = invitee.email
  join pool_members membership on membership.user_id = account.id and membership.status = 'member'
  where invitee.user_id = users.id`;

/** The terms of the person in a query's `users` and `profiles`. */
export const termsOfPerson = sql`array(
  select ${term('skill', 'name_key', 'level')} from skills where user_id = users.id
  union select ${term('certification', `digits || ' ' || name_key`, `left(coalesce(expires_on, '9999-12-31')::text, digits)`)}
    from certifications, ${DATE_PRECISION_ROWS} where user_id = users.id
  union select ${term('employer', 'hire.company_id')} from assignments hire
    where talent_id = users.id and exists (select from time_entries where assignment_id = hire.id and status = 'approved')
  union select ${term('pool', 'pool_id')} from (${SEARCHABLE_POOL_IDS}) pool
  union select ${term('duplicate', 'pool_id')} from (${DUPLICATED_POOL_IDS}) pool
  union select ${term('available', 'digits', 'left(profiles.available_from::text, digits)')}
    from ${DATE_PRECISION_ROWS} where profiles.available_from is not null
  union select ${term('city', 'users.city_key')} where users.city <> ''
  union select ${term('remote', `''`)} where profiles.remote_ok)`;

/** From the first term up to, but not including, the second. */
type TermRange = [from: string, until: string];

/** Holds for whoever has a term in any of its ranges. */
export type Criterion = TermRange[];

function range(kind: string, name: string, from = '', until = AFTER_ANY_VALUE): TermRange {
  return [`${kind}\t${name}\t${from}`, `${kind}\t${name}\t${until}`];
}

export function hasSkill({ name, min_level }: RequiredSkill, today: string): Criterion {
  const key = matchKey(name);
  const yesterday = addDays(today, -1);
  // Expires in a later year, in a later month of this year, or on a later day of this month.
  const validCertifications = DATE_PRECISIONS.map((digits, index) =>
    range(
      'certification',
      `${digits} ${key}`,
      yesterday.slice(0, digits) + AFTER_ANY_VALUE,
      yesterday.slice(0, DATE_PRECISIONS[index - 1] ?? 0) + AFTER_ANY_VALUE,
    ),
  );
  return [range('skill', key, String(min_level)), ...validCertifications];
}

export function isInAnyPool(poolIds: string[]): Criterion {
  return poolIds.map((poolId) => range('pool', poolId));
}

/** Holds for an imported record whose person's own account is a member of one of `poolIds`. */
export function duplicatesPoolMember(poolIds: string[]): Criterion {
  return poolIds.map((poolId) => range('duplicate', poolId));
}

export function hasWorkedFor(companyId: string): Criterion {
  return [range('employer', companyId)];
}

/** A person is available by `date` if they meet either criterion. The first is large, and the same for a whole month. */
export function isAvailableBy(date: string): [earlierMonths: Criterion, sameMonth: Criterion] {
  const tooLate = addDays(date, 1);
  const ranges = DATE_PRECISIONS.map((digits, index) =>
    range(
      'available',
      String(digits),
      tooLate.slice(0, DATE_PRECISIONS[index - 1] ?? 0),
      tooLate.slice(0, digits),
    ),
  );
  return [ranges.slice(0, -1), ranges.slice(-1)];
}

export function livesIn(city: string): Criterion {
  return [range('city', matchKey(city))];
}

export const ACCEPTS_REMOTE_WORK: Criterion = [range('remote', '')];
