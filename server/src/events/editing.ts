import type { eventRoutes } from '@shoal/core/contract/events';
import type { Parsed } from '@shoal/core/contract/route';
import { invalid } from '@shoal/core/errors';
import { daysOf } from '@shoal/core/rules/events';
import { validateRevision } from '@shoal/core/rules/revisions';
import { eq, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { cityColumns } from '../platform/db/match-keys';
import type { Placeholders } from '../platform/db/placeholders';
import { aliasFields, definePreparedQuery } from '../platform/db/prepared';
import { only } from '../platform/db/sql';
import { buildEnqueueColumn, enqueue } from '../platform/tasks/task';
import { findOwnPool } from '../pools/access';
import { announceChange, announceEvent } from './announcing';
import { EVENT_COLUMNS, type EventRow, findEvent, type SeenEvent } from './queries';
import { events } from './schema';

const PLACE = ['city_key', 'lat', 'lng'] as const;
const CIRCLE = [...PLACE, 'radius_km'] as const;
const SHOWN = [...PLACE, 'title', 'description', 'starts_at', 'ends_at', 'venue'] as const;

type Fields = Omit<Parsed<typeof eventRoutes.create>, 'pool_id'>;
type Columns = Omit<EventRow, 'id' | 'company_id' | 'pool_id' | 'revision' | 'cancelled_at'>;

function toColumns(fields: Fields, usualZone: string): Columns {
  const time_zone = fields.time_zone ?? usualZone;
  return {
    ...fields,
    ...cityColumns(fields.city),
    ...daysOf(fields, time_zone),
    time_zone,
    starts_at: new Date(fields.starts_at),
    ends_at: new Date(fields.ends_at),
  };
}

async function revise(tx: Db, event: SeenEvent, changes: Partial<EventRow>): Promise<SeenEvent> {
  const revised = { ...changes, revision: event.revision + 1 };
  await tx.update(events).set(revised).where(eq(events.id, event.id));
  return { ...event, ...revised };
}

const insertEvent = definePreparedQuery(
  (event: Placeholders<Columns & Pick<EventRow, 'company_id' | 'pool_id'>>, db) => {
    // Returning this column is what enqueues the job.
    const announcement_job_id = buildEnqueueColumn(announceEvent, sql`json_build_object('id', ${events.id})`);
    return db
      .insert(events)
      .values(event)
      .returning(aliasFields({ ...EVENT_COLUMNS, announcement_job_id }));
  },
);

export const createEvent: Handler<typeof eventRoutes.create> = async (
  { db, caller },
  { pool_id, ...fields },
) => {
  const { company_id } = await findOwnPool(db, caller, pool_id);
  const event = only(
    await insertEvent(db, { company_id, pool_id, ...toColumns(fields, caller.company_zone) }),
  );
  return { answer: null, ...event };
};

export const updateEvent: Handler<typeof eventRoutes.update> = (
  { db, caller },
  { id, revision, ...fields },
) =>
  db.transaction(async (tx) => {
    const event = await findEvent(tx, caller, id, { lock: true });
    if (event.cancelled_at) throw invalid('A cancelled event cannot be changed.');
    validateRevision(event, revision, 'event');
    const columns = toColumns(fields, event.time_zone);
    const differs = (name: keyof Columns): boolean => columns[name].valueOf() !== event[name].valueOf();
    if (SHOWN.some(differs)) await enqueue(tx, announceChange, { id });
    if (CIRCLE.some(differs)) await enqueue(tx, announceEvent, { id });
    return revise(tx, event, columns);
  });

export const cancelEvent: Handler<typeof eventRoutes.cancel> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    const event = await findEvent(tx, caller, id, { lock: true });
    if (event.cancelled_at) return event;
    await enqueue(tx, announceChange, { id });
    return revise(tx, event, { cancelled_at: now });
  });
