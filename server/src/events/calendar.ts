import type { eventRoutes } from '@shoal/core/contract/events';
import type { Parsed } from '@shoal/core/contract/route';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { and, eq, gt, gte, isNull, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { type Bindable, type Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { hideFromPlanner } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { answerOf, EVENT_COLUMNS, eventVisibleTo, findEvent } from './queries';
import { buildRadiusFilter } from './radius';
import { events } from './schema';

/** An event that talent may go to stays on their calendar, wherever it is and even once it is cancelled. */
function buildCalendarFilter(caller: Bindable<Talent | Staff>, everywhere: boolean): SQL | undefined {
  if (caller.role !== 'talent') return undefined;
  // These subqueries do not refer to `events`, so each runs once instead of once per event.
  const selectOwn = (column: SQLWrapper): SQL => sql`(select ${column} from users where id = ${caller.id})`;
  const home = { lat: selectOwn(users.lat), lng: selectOwn(users.lng), city_key: selectOwn(users.city_key) };
  const isNear = everywhere ? sql`true` : buildRadiusFilter(home, events);
  const mayAttend = sql`${events.id} in (select event_id from rsvps where user_id = ${caller.id} and answer <> 'no')`;
  return sql`((${events.cancelled_at} is null and ${isNear}) or ${mayAttend})`;
}

const soonestFirst = keyset('asc', events.starts_at, events.id);

interface EventQuery extends Parsed<typeof eventRoutes.list> {
  caller: Talent | Staff;
  from: string;
  /** Restricts the list to the events that have not ended or been cancelled by then. */
  upcomingAt?: Date;
}

/** The first rows of the pool `pool.visible_id`, read in index order however many events its dates have. */
function selectPoolEvents(input: Placeholders<EventQuery>): SQL {
  const { caller, from, to, upcomingAt, everywhere, answer, cursor, limit } = input;
  const isInRange = and(
    eq(events.pool_id, sql`pool.visible_id`),
    gte(events.ends_on, from),
    to && lte(events.starts_on, to),
  );
  const condition = and(
    isInRange,
    // These two bound the index scan. A local date is within one day of the UTC date.
    sql`starts_at >= (select min(starts_on) - 1 from events where ${isInRange})`,
    to && sql`starts_at < ${hideFromPlanner(to, 'date')} + 2`,
    upcomingAt && and(gt(events.ends_at, upcomingAt), isNull(events.cancelled_at)),
    buildCalendarFilter(caller, everywhere),
    answer && eq(answerOf(caller), answer),
    soonestFirst.after(cursor),
  );
  return sql`select * from events where ${condition} order by ${sql.join(soonestFirst.order, sql`, `)} limit ${limit + 1}`;
}

const queryEvents = definePreparedQuery((input: Placeholders<EventQuery>) =>
  select({ ...EVENT_COLUMNS, answer: answerOf(input.caller), position: soonestFirst.position })
    .from(sql`${poolsOf(input.caller)} pool(visible_id), lateral (${selectPoolEvents(input)}) events`)
    .where(input.pool_id && sql`pool.visible_id = ${input.pool_id}`)
    .orderBy(...soonestFirst.order)
    .limit(input.limit + 1),
);

export const listEvents: Handler<typeof eventRoutes.list> = async (
  { db, caller, now },
  { from, ...input },
) => {
  // No zone is more than a day behind UTC.
  const period = from ? { from } : { from: addDays(dateIn('UTC', now), -1), upcomingAt: now };
  return toPage(await queryEvents(db, { caller, ...period, ...input }), input.limit);
};

export const countByDay: Handler<typeof eventRoutes.days> = async (
  { db, caller },
  { month_of, everywhere },
) => {
  const first = sql`date_trunc('month', ${month_of}::timestamp)::date`;
  const last = sql`(${first} + interval '1 month - 1 day')::date`;
  const where = and(
    eventVisibleTo(caller),
    buildCalendarFilter(caller, everywhere),
    gte(events.ends_on, first),
    lte(events.starts_on, last),
  );
  const { rows } = await db.execute<{ date: string; events: number }>(sql`
    select day::date::text as date, count(*)::int as events
    from events, generate_series(greatest(starts_on, ${first})::timestamp, least(ends_on, ${last}), '1 day') as day
    where ${where} group by day order by day`);
  return { days: rows };
};

export const readEvent: Handler<typeof eventRoutes.get> = ({ db, caller }, { id }) =>
  findEvent(db, caller, id);
