import { inDays, NOTICE_DAYS } from './assignments';
import { addDays } from './dates';
import type { Answer } from './events';
import { instantAt } from './wall-clock';

/** iOS keeps 64 scheduled notifications per app and silently drops the rest. */
export const MAX_REMINDERS = 50;

const HOUR_MS = 3_600_000;

const ASSIGNMENT_OFFSETS = [
  { daysBefore: NOTICE_DAYS, localTime: '09:00' },
  { daysBefore: 0, localTime: '07:00' },
];

const EVENT_OFFSETS = [
  { hoursBefore: 24, label: 'Tomorrow' },
  { hoursBefore: 1, label: 'In an hour' },
];

export type AssignmentDate = {
  boundary: 'starts' | 'ends';
  date: string;
  time_zone: string;
  subject: string;
  link: string;
};

interface ReminderEvent {
  id: string;
  title: string;
  venue: string;
  starts_at: string;
  cancelled_at: string | null;
  answer: Answer | null;
}

export interface Reminder {
  triggerAt: Date;
  title: string;
  body: string;
  link: string;
}

interface ReminderSources {
  dates: AssignmentDate[];
  events: ReminderEvent[];
  choices: Record<'assignments' | 'events', { alert: boolean }>;
}

function buildAssignmentReminders({ boundary, date, time_zone, subject, link }: AssignmentDate): Reminder[] {
  return ASSIGNMENT_OFFSETS.flatMap(({ daysBefore, localTime }) => {
    const triggerAt = instantAt(time_zone, addDays(date, -daysBefore), localTime);
    if (!triggerAt) return [];
    return { triggerAt, title: `Assignment ${boundary} ${inDays(daysBefore)}`, body: subject, link };
  });
}

function buildEventReminders(event: ReminderEvent): Reminder[] {
  if (event.answer !== 'going' || event.cancelled_at) return [];
  return EVENT_OFFSETS.map(({ hoursBefore, label }) => ({
    triggerAt: new Date(Date.parse(event.starts_at) - hoursBefore * HOUR_MS),
    title: event.title,
    body: `${label}, at ${event.venue}`,
    link: `/events/${event.id}`,
  }));
}

/** Returns the first `MAX_REMINDERS` reminders after `now`, in ascending `triggerAt` order. */
export function buildReminders({ dates, events, choices }: ReminderSources, now: Date): Reminder[] {
  const assignmentReminders = choices.assignments.alert ? dates.flatMap(buildAssignmentReminders) : [];
  const eventReminders = choices.events.alert ? events.flatMap(buildEventReminders) : [];
  return [...assignmentReminders, ...eventReminders]
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((a, b) => a.triggerAt.getTime() - b.triggerAt.getTime())
    .slice(0, MAX_REMINDERS);
}
