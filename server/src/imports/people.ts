import { randomUUID } from 'node:crypto';
import type { ImportedPerson } from '@shoal/core/contract/imports';
import { matchKey } from '@shoal/core/rules/text';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { cityColumns, displayNameColumns } from '../platform/db/match-keys';
import type { ImportRecord } from './schema';
import { mapWithoutBlocking } from './validation';

type Target = Pick<ImportRecord, 'company_id' | 'pool_id'>;
type Person = ImportedPerson & { id: string; isNew: boolean };

const DEFAULT_HOURS_PER_WEEK = 40;

const selectRecords = (records: object[]): SQL => sql`json_to_recordset(${JSON.stringify(records)}::json)`;
const selectIds = (people: Person[]): SQL => sql`${sql.param(people.map(({ id }) => id))}::uuid[]`;

/**
 * Gives each of `people` the id of the company's existing record, or a new one, and omits those whose own account is
 * in the pool. No other account is read, so the result cannot reveal that an address has one.
 */
async function assignIds(
  tx: Db,
  { company_id, pool_id }: Target,
  people: ImportedPerson[],
): Promise<Person[]> {
  const { rows } = await tx.execute<{ invitee_id: string | null; is_in_pool: boolean | null }>(sql`
    select
      (select user_id from invitees where email = address and company_id = ${company_id}) as invitee_id,
      (select true from pool_members
        where user_id = (select id from users where email = address) and pool_id = ${pool_id}) as is_in_pool
    from unnest(${sql.param(people.map(({ email }) => email))}::text[]) with ordinality as person(address, position)
    order by position`);
  return people
    .map((person, index) => {
      const inviteeId = rows[index]?.invitee_id;
      return { ...person, id: inviteeId ?? randomUUID(), isNew: !inviteeId };
    })
    .filter((_, index) => !rows[index]?.is_in_pool);
}

async function selectPeople(people: Person[]): Promise<SQL> {
  const records = await mapWithoutBlocking(people, (person) => ({
    ...person,
    ...displayNameColumns(person.display_name),
    ...cityColumns(person.city),
    skills: undefined,
  }));
  return sql`select * from ${selectRecords(records)} as person(
    id uuid, email text, display_name text, name_key text, city text, city_key text,
    headline text, available_from date, hours_per_week smallint, remote_ok boolean)`;
}

/** A plain insert: a conflicting one would consume a `users.seq`, which the search index needs dense. */
async function insertInvitees(tx: Db, companyId: string, people: Person[]): Promise<void> {
  await tx.execute(sql`
    with person as (${await selectPeople(people)}), new_users as (
      insert into users (id, role, display_name, name_key, city, city_key)
      select id, 'talent', display_name, name_key, city, city_key from person
    ), new_profiles as (
      insert into profiles (user_id, employment_status, headline, available_from, hours_per_week, remote_ok)
      select id, 'contracting', headline, available_from,
        coalesce(hours_per_week, ${DEFAULT_HOURS_PER_WEEK}), coalesce(remote_ok, false) from person
    )
    insert into invitees (user_id, company_id, email) select id, ${companyId}::uuid, email from person`);
}

/** An empty cell leaves the stored value unchanged. */
async function updateInvitees(tx: Db, people: Person[]): Promise<void> {
  if (people.length === 0) return;
  await tx.execute(sql`
    with person as (${await selectPeople(people)}), updated_users as (
      update users set display_name = person.display_name, name_key = person.name_key,
        city = coalesce(nullif(person.city, ''), users.city),
        city_key = coalesce(nullif(person.city_key, ''), users.city_key)
      from person where users.id = person.id
    )
    update profiles set headline = coalesce(nullif(person.headline, ''), profiles.headline),
      available_from = coalesce(person.available_from, profiles.available_from),
      hours_per_week = coalesce(person.hours_per_week, profiles.hours_per_week),
      remote_ok = coalesce(person.remote_ok, profiles.remote_ok)
    from person where profiles.user_id = person.id`);
}

/** An empty list leaves the stored skills unchanged. */
async function replaceSkills(tx: Db, people: Person[]): Promise<void> {
  const existingPeople = people.filter(({ isNew, skills }) => !isNew && skills.length > 0);
  if (existingPeople.length > 0)
    await tx.execute(sql`delete from skills where user_id = any(${selectIds(existingPeople)})`);
  const skillLists = await mapWithoutBlocking(people, ({ id, skills }) =>
    skills.map(({ name, level }) => ({ id, name, key: matchKey(name), level })),
  );
  await tx.execute(sql`
    insert into skills (user_id, name, name_key, level)
    select * from ${selectRecords(skillLists.flat())} as skill(id uuid, name text, key text, level smallint)`);
}

/** Stores `importedPeople` as invitees of `target`, and returns how many are new to the pool. Requires `lockInvitees`. */
export async function savePeople(
  tx: Db,
  target: Target,
  importedPeople: ImportedPerson[],
  now: Date,
): Promise<number> {
  const people = await assignIds(tx, target, importedPeople);
  await insertInvitees(
    tx,
    target.company_id,
    people.filter(({ isNew }) => isNew),
  );
  await updateInvitees(
    tx,
    people.filter(({ isNew }) => !isNew),
  );
  await replaceSkills(tx, people);
  const { rowCount } = await tx.execute(sql`
    insert into pool_members (pool_id, user_id, status, joined_at)
    select ${target.pool_id}::uuid, unnest(${selectIds(people)}), 'invited', ${now}::timestamptz
    on conflict do nothing`);
  return rowCount ?? 0;
}
