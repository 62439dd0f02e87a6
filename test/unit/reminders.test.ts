import { addDays } from '@shoal/core/rules/dates';
import { buildReminders } from '@shoal/core/rules/reminders';
import { expect, test } from 'vitest';

const START_DATE = {
  boundary: 'starts',
  date: '2026-03-30',
  time_zone: 'Europe/Berlin',
  subject: 'Welder',
  link: '/work',
};
const EVENT = {
  id: '1',
  title: 'Open evening',
  venue: 'Dock 2',
  starts_at: '2026-03-29T16:00:00Z',
  cancelled_at: null,
  answer: 'going',
};
const ALL_ALERTS = { assignments: { alert: true }, events: { alert: true } };

function getReminders({ dates = [], events = [], choices = ALL_ALERTS, now = '2026-03-01' }) {
  return buildReminders({ dates, events, choices }, new Date(now));
}

test('assignment reminders keep their local times across a DST change', () => {
  expect(getReminders({ dates: [START_DATE] })).toMatchObject([
    { triggerAt: new Date('2026-03-27T08:00Z'), title: 'Assignment starts in 3 days' },
    { triggerAt: new Date('2026-03-30T05:00Z'), title: 'Assignment starts today' },
  ]);
});

test('event reminders trigger 24 hours and 1 hour before the start', () => {
  expect(getReminders({ events: [EVENT] })).toMatchObject([
    { triggerAt: new Date('2026-03-28T16:00Z'), body: 'Tomorrow, at Dock 2' },
    { triggerAt: new Date('2026-03-29T15:00Z'), body: 'In an hour, at Dock 2' },
  ]);
});

test('reminders in the past are omitted', () => {
  expect(getReminders({ dates: [START_DATE], now: '2026-03-28' })).toMatchObject([
    { title: 'Assignment starts today' },
  ]);
});

test.each([{ answer: 'maybe' }, { cancelled_at: '2026-03-02T00:00:00Z' }])(
  'an event with %j has no reminders',
  (fields) => {
    expect(getReminders({ events: [{ ...EVENT, ...fields }] })).toEqual([]);
  },
);

test.each([
  ['assignments', '/events/1'],
  ['events', '/work'],
])('disabling alerts for %s leaves only the reminders for %s', (topic, link) => {
  const choices = { ...ALL_ALERTS, [topic]: { alert: false } };
  expect(getReminders({ dates: [START_DATE], events: [EVENT], choices })).toMatchObject([{ link }, { link }]);
});

test('only the nearest 50 of 80 reminders are kept', () => {
  const events = Array.from({ length: 40 }, (_, index) => ({
    ...EVENT,
    starts_at: `${addDays('2026-05-10', -index)}T16:00:00Z`,
  }));
  const reminders = getReminders({ events });
  expect(reminders).toHaveLength(50);
  expect(reminders.at(-1).triggerAt).toEqual(new Date('2026-04-25T15:00Z'));
});
