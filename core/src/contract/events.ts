import { z } from 'zod';
import { ANSWERS, validateEventTimes } from '../rules/events';
import { LARGEST_RADIUS_KM } from '../rules/radius';
import { latitude, longitude } from './accounts';
import {
  byId,
  byRule,
  city,
  date,
  flag,
  id,
  instant,
  nothing,
  optionalText,
  page,
  paging,
  sentInstant,
  storedId,
  text,
  timeZone,
  wholeNumber,
} from './fields';
import { csv, type Routes } from './route';

const answer = z.enum(ANSWERS);

const poolEvent = z.object({
  id: storedId,
  company_id: storedId,
  company_name: z.string(),
  pool_id: storedId,
  pool_name: z.string(),
  title: z.string(),
  description: z.string(),
  starts_at: instant,
  ends_at: instant,
  time_zone: z.string(),
  starts_on: z.string().describe("The first day, in the event's zone"),
  ends_on: z.string().describe("The last day, in the event's zone"),
  venue: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  radius_km: z.number(),
  revision: z.number().describe('Goes up with each change'),
  cancelled_at: instant.nullable(),
  answer: answer.nullable().describe("The caller's own RSVP"),
});
export type PoolEvent = z.output<typeof poolEvent>;

/** Whom an event is for. */
const eventAudience = z.object({
  pool_id: id,
  city,
  lat: latitude,
  lng: longitude,
  radius_km: wholeNumber(1, LARGEST_RADIUS_KM),
});

export const eventFields = eventAudience.extend({
  title: text(120),
  description: optionalText(4000).default(''),
  starts_at: sentInstant,
  ends_at: sentInstant,
  time_zone: timeZone.optional(),
  venue: text(200),
});

export const eventRoutes = {
  list: {
    method: 'GET',
    path: '/events',
    summary: 'List the events on your calendar, soonest first; without `from`, those that have not ended',
    access: 'any-role',
    input: z.object({
      from: date.optional(),
      to: date.optional(),
      pool_id: id.optional(),
      everywhere: flag.default(false).describe('Adds the events of your pools whose radius you are outside'),
      answer: answer.optional(),
      ...paging,
    }),
    output: page(poolEvent),
  },
  days: {
    method: 'GET',
    path: '/events/days',
    summary: 'Count the events on each day of a month of your calendar',
    access: 'any-role',
    input: z.object({ month_of: date, everywhere: flag.default(false) }),
    output: z.object({ days: z.array(z.object({ date: z.string(), events: z.number() })) }),
  },
  reach: {
    method: 'POST',
    path: '/events/reach',
    summary: 'Estimate how many members an event would reach',
    access: 'staff',
    input: eventAudience,
    output: z.object({ members: z.number().nullable().describe('To the nearest 5; null for fewer than 5') }),
  },
  create: {
    method: 'POST',
    path: '/events',
    summary: "Publish an event and tell the pool's members inside its radius",
    access: 'staff',
    input: eventFields.transform(byRule(validateEventTimes)),
    output: poolEvent,
  },
  get: {
    method: 'GET',
    path: '/events/:id',
    summary: 'Read an event of one of your pools',
    access: 'any-role',
    input: byId,
    output: poolEvent,
  },
  update: {
    method: 'PUT',
    path: '/events/:id',
    summary: 'Change an event and tell those who answered going or maybe',
    access: 'staff',
    input: eventFields
      .omit({ pool_id: true })
      .extend({ id, revision: z.int().optional().describe('The revision that you edited') })
      .transform(byRule(validateEventTimes)),
    output: poolEvent,
  },
  cancel: {
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel an event and tell those who answered going or maybe',
    access: 'staff',
    input: byId,
    output: poolEvent,
  },
  rsvp: {
    method: 'PUT',
    path: '/events/:id/rsvp',
    summary: 'Say whether you are going',
    access: 'talent',
    input: z.object({ id, answer }),
    output: z.object({ event_id: storedId, user_id: storedId, answer }),
  },
  turnout: {
    method: 'GET',
    path: '/events/:id/turnout',
    summary: 'Count the members who gave each answer',
    access: 'staff',
    input: byId,
    output: z.record(answer, z.number()),
  },
  attendees: {
    method: 'GET',
    path: '/events/:id/attendees',
    summary: 'List the members who gave an answer, the latest first',
    access: 'staff',
    input: z.object({ id, answer: answer.default('going'), ...paging }),
    output: page(
      z.object({ user_id: storedId, display_name: z.string(), city: z.string(), answered_at: instant }),
    ),
  },
  attendeesCsv: {
    method: 'GET',
    path: '/events/:id/attendees.csv',
    summary: 'Download the members who answered going or maybe, by name',
    access: 'staff',
    input: byId,
    output: csv,
  },
  assignmentDates: {
    method: 'GET',
    path: '/me/assignment-dates',
    summary:
      'List the upcoming start and end dates of the assignments that you work or approve, for reminders',
    access: 'any-role',
    input: nothing,
    output: z.object({
      dates: z.array(
        z.object({
          boundary: z.enum(['starts', 'ends']),
          date: z.string(),
          time_zone: z.string(),
          subject: z.string(),
          link: z.string(),
        }),
      ),
    }),
  },
  calendarFile: {
    method: 'GET',
    path: '/events/:id/calendar.ics',
    summary: 'Download an event as an iCalendar file',
    access: 'any-role',
    input: byId,
    output: { contentType: 'text/calendar' },
  },
} satisfies Routes;
