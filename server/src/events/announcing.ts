import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { broadcast, type NoticeText } from '../notices/notify';
import type { Task } from '../platform/tasks/task';
import type { EventRow } from './queries';
import { buildRadiusFilter, membersWhere } from './radius';
import { events } from './schema';

function noticeOf(event: EventRow, heading: string, once: string): NoticeText {
  const when = event.starts_at.toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: event.time_zone,
    timeZoneName: 'short',
  });
  return {
    topic: 'events',
    title: `${heading}: ${event.title}`,
    body: `${when} at ${event.venue}, ${event.city}.`,
    link: `/events/${event.id}`,
    once,
  };
}

/** Tells the members inside the radius who do not know of the event yet, so it runs again when the circle changes. */
export const announceEvent: Task<{ id: string }> = {
  name: 'announce_event',
  run: async ({ db }, { id }) => {
    const [event] = await db.select().from(events).where(eq(events.id, id));
    if (!event || event.cancelled_at) return;
    const audience = membersWhere(
      event.pool_id,
      sql`${buildRadiusFilter(users, event)} and not exists (select from rsvps where event_id = ${id} and rsvps.user_id = users.id)`,
    );
    await db.transaction((tx) => broadcast(tx, audience, noticeOf(event, 'New event', `event:${id}`)));
  },
};

/** Tells those who may come how the event stands now. */
export const announceChange: Task<{ id: string }> = {
  name: 'announce_event_change',
  run: async ({ db }, { id }) => {
    const [event] = await db.select().from(events).where(eq(events.id, id));
    if (!event) return;
    const audience = membersWhere(
      event.pool_id,
      sql`users.id in (select user_id from rsvps where event_id = ${id} and answer <> 'no')`,
    );
    const notice = noticeOf(
      event,
      event.cancelled_at ? 'Cancelled' : 'Changed',
      `event:${id}:${event.revision}`,
    );
    // Worth an e-mail: someone who misses it turns up at the wrong time or place.
    await db.transaction((tx) => broadcast(tx, audience, { ...notice, needs_action: true }));
  },
};
