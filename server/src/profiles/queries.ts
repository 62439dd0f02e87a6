import type { Profile } from '@shoal/core/contract/profiles';
import { isExpired, type RequiredSkill } from '@shoal/core/rules/fit';
import { matchKey } from '@shoal/core/rules/text';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Db } from '../platform/db/connect';
import { type Bindable, deriveParameter } from '../platform/db/placeholders';
import { hideFromPlanner, rowsOf } from '../platform/db/sql';
import { profiles } from './schema';

/** All that `assessFit` needs to know of a person, for a select that joins `users` and `profiles`. */
export const candidateColumns = {
  city: users.city,
  available_from: profiles.available_from,
  remote_ok: profiles.remote_ok,
  skills: rowsOf<Profile['skills'][number]>(
    sql`select name, level from skills where user_id = ${users.id} order by level desc, name_key`,
  ),
  certifications: rowsOf<Omit<Profile['certifications'][number], 'expired'>>(
    sql`select id, name, issuer, expires_on, file_url from certifications where user_id = ${users.id} order by name_key`,
  ),
};

/** `candidateColumns` with only the skills and certifications that can meet `requiredSkills`: far less to read for a page of people. */
export function selectFitColumns(
  requiredSkills: Bindable<readonly RequiredSkill[]>,
): typeof candidateColumns {
  const keys = deriveParameter(requiredSkills, (skills: readonly RequiredSkill[]) =>
    skills.map(({ name }) => matchKey(name)),
  );
  // `is true` makes this a filter on one index scan, instead of one index scan per key.
  const condition = sql`user_id = users.id and (name_key = any(${hideFromPlanner(keys, 'text[]')})) is true`;
  return {
    ...candidateColumns,
    skills: rowsOf(sql`select name, level from skills where ${condition}`),
    certifications: rowsOf(
      sql`select id, name, issuer, expires_on, file_url from certifications where ${condition}`,
    ),
  };
}

export async function findProfiles(db: Db, where: SQL | undefined, today: string): Promise<Profile[]> {
  const rows = await db
    .select({ ...getTableColumns(profiles), ...candidateColumns, display_name: users.display_name })
    .from(users)
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .where(where);
  return rows.map((row) => ({
    ...row,
    certifications: row.certifications.map((held) => ({ ...held, expired: isExpired(held, today) })),
  }));
}
