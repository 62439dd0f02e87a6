import type { eventRoutes } from '@shoal/core/contract/events';
import { invalid } from '@shoal/core/errors';
import type { Answer } from '@shoal/core/rules/events';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { users } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { createCsvFile, fieldColumns } from '../platform/csv';
import { everyPage, keyset, toPage } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { only } from '../platform/db/sql';
import { type EventRow, eventVisibleTo, findEvent } from './queries';
import { rsvps } from './schema';

const latestFirst = keyset('desc', rsvps.answered_at, rsvps.user_id);
const nameOrder = keyset('asc', users.name_key, users.id);

interface NewAnswer {
  caller: Talent | Staff;
  eventId: string;
  answer: Answer;
  now: Date;
}

/** The lock makes a cancellation wait for this answer, so that its notice cannot miss the caller. */
const upsertAnswer = definePreparedQuery(
  ({ caller, eventId, answer, now }: Placeholders<NewAnswer>) => sql`
    insert into rsvps (event_id, user_id, answer, answered_at)
    select id, ${caller.id}::uuid, ${answer}::rsvp_answer, ${now}::timestamptz from events
    where id = ${eventId} and cancelled_at is null and ${eventVisibleTo(caller)} for share of events
    on conflict (user_id, event_id) do update set answer = excluded.answer, answered_at = excluded.answered_at
    returning event_id`,
);

export const answerEvent: Handler<typeof eventRoutes.rsvp> = async ({ db, caller, now }, { id, answer }) => {
  const [saved] = await upsertAnswer(db, { caller, eventId: id, answer, now });
  if (saved) return { event_id: id, user_id: caller.id, answer };
  await findEvent(db, caller, id);
  throw invalid('This event has been cancelled.');
};

/** The answer of someone who has left the pool no longer counts. */
function answersTo(event: EventRow): SQL {
  return sql`rsvps.event_id = ${event.id} and exists (
    select from pool_members where user_id = rsvps.user_id and pool_id = ${event.pool_id} and status = 'member')`;
}

const countOf = (answer: Answer): SQL<number> => sql`(count(*) filter (where answer = ${answer}))::int`;

export const countTurnout: Handler<typeof eventRoutes.turnout> = async ({ db, caller }, { id }) => {
  const event = await findEvent(db, caller, id);
  const counts = { going: countOf('going'), maybe: countOf('maybe'), no: countOf('no') };
  return only(await db.select(counts).from(rsvps).where(answersTo(event)));
};

export const listAttendees: Handler<typeof eventRoutes.attendees> = async (
  { db, caller },
  { id, answer, cursor, limit },
) => {
  const event = await findEvent(db, caller, id);
  const rows = await db
    .select({
      user_id: users.id,
      display_name: users.display_name,
      city: users.city,
      answered_at: rsvps.answered_at,
      position: latestFirst.position,
    })
    .from(rsvps)
    .innerJoin(users, eq(users.id, rsvps.user_id))
    .where(and(answersTo(event), eq(rsvps.answer, answer), latestFirst.after(cursor)))
    .orderBy(...latestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const exportAttendees: Handler<typeof eventRoutes.attendeesCsv> = async ({ db, caller }, { id }) => {
  const event = await findEvent(db, caller, id);
  const batches = everyPage(async ({ cursor, limit }) => {
    const rows = await db
      .select({
        name: users.display_name,
        city: users.city,
        answer: rsvps.answer,
        position: nameOrder.position,
      })
      .from(rsvps)
      .innerJoin(users, eq(users.id, rsvps.user_id))
      .where(and(answersTo(event), ne(rsvps.answer, 'no'), nameOrder.after(cursor)))
      .orderBy(...nameOrder.order)
      .limit(limit + 1);
    return toPage(rows, limit);
  });
  return createCsvFile(
    `shoal-guest-list-${event.starts_on}.csv`,
    fieldColumns('name', 'city', 'answer'),
    batches,
  );
};
