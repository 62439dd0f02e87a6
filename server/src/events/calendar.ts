import type { eventRoutes } from '@shoal/core/contract/events';
import type { Parsed } from '@shoal/core/contract/route';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { and, eq, gt, gte, isNull, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Staff, Talent } from '../accounts/caller';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';
import { type Bindable, deriveParameter, type Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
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

function buildUpcomingFilter(now: Bindable<Date>): SQL | undefined {
  // This bound is for the index: no zone is more than a day behind UTC.
  const earliestDate = deriveParameter(now, (instant: Date) => addDays(dateIn('UTC', instant), -1));
  return and(gte(events.ends_on, earliestDate), gt(events.ends_at, now), isNull(events.cancelled_at));
}

const soonestFirst = keyset('asc', events.starts_at, events.id);

type EventQuery = Parsed<typeof eventRoutes.list> & { caller: Talent | Staff; now: Date };

const queryEvents = definePreparedQuery(
  ({ caller, now, from, to, pool_id, everywhere, answer, cursor, limit }: Placeholders<EventQuery>) =>
    select({ ...EVENT_COLUMNS, answer: answerOf(caller), position: soonestFirst.position })
      .from(events)
      .where(
        and(
          eventVisibleTo(caller),
          buildCalendarFilter(caller, everywhere),
          from ? gte(events.ends_on, from) : buildUpcomingFilter(now),
          to && lte(events.starts_on, to),
          pool_id && eq(events.pool_id, pool_id),
          answer && eq(answerOf(caller), answer),
          soonestFirst.after(cursor),
        ),
      )
      .orderBy(...soonestFirst.order)
      .limit(limit + 1),
);

export const listEvents: Handler<typeof eventRoutes.list> = async ({ db, caller, now }, input) =>
  toPage(await queryEvents(db, { caller, now, ...input }), input.limit);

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

/** RFC 5545 forbids control characters other than tabs. ical-generator escapes only line breaks. */
const CONTROL_CHARACTERS = /(?![\t\r\n])\p{Cc}/gu;

export const writeCalendarFile: Handler<typeof eventRoutes.calendarFile> = async (
  { db, caller, now },
  { id },
) => {
  const event = await findEvent(db, caller, id);
  const calendar = ical({ prodId: { company: 'Shoal', product: 'Shoal' } });
  calendar.createEvent({
    id,
    sequence: event.revision,
    stamp: now,
    start: event.starts_at,
    end: event.ends_at,
    summary: event.title,
    description: event.description || null,
    location: { title: `${event.venue}, ${event.city}`, geo: { lat: event.lat, lon: event.lng } },
    status: event.cancelled_at ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { name: 'event.ics', body: `${calendar.toString().replace(CONTROL_CHARACTERS, '')}\r\n` };
};
