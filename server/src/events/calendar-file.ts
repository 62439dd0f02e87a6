import type { eventRoutes } from '@shoal/core/contract/events';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Handler } from '../platform/area';
import { findEvent } from './queries';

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
