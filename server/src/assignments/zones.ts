import { dateIn } from '@shoal/core/rules/dates';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { type Bindable, deriveParameter } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { assignments } from './schema';

/** A loose index scan, because `distinct` would read every row. */
const queryZones = definePreparedQuery(
  () => sql<{ name: string }>`
  with recursive zones(name) as (
    select min(time_zone) from assignments
    union all
    select (select min(time_zone) from assignments where time_zone > name) from zones where name is not null
  )
  select name from zones where name is not null`,
);

export type ZoneDate = [timeZone: string, date: string];

/**
 * Today's date in each zone that an assignment has. It is worked out here and not with `at time zone`, because
 * PostgreSQL may lack a name that devices send, such as Asia/Calcutta, and one such row would fail the whole query.
 */
export async function todayByZone(db: Db, now: Date): Promise<ZoneDate[]> {
  const rows = await queryZones(db, {});
  return rows.map(({ name }) => [name, dateIn(name, now)]);
}

/** For a query on `assignments`: the date that `zoneDates` has for each row's `time_zone`. */
export function selectLocalDate(zoneDates: Bindable<ZoneDate[]>): SQL<string> {
  const datesByZone = deriveParameter(zoneDates, (entries: ZoneDate[]) =>
    JSON.stringify(Object.fromEntries(entries)),
  );
  return sql`(${datesByZone}::jsonb ->> ${assignments.time_zone})::date`;
}

/** For a query on `assignments`: today's date in each row's own zone. */
export async function selectLocalToday(db: Db, now: Date): Promise<SQL<string>> {
  return selectLocalDate(await todayByZone(db, now));
}
