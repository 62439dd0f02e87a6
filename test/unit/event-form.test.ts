import { expect, test } from 'vitest';
import { eventFormSchema, toFormValues } from '@/lib/events/form';
import { buildMonthWeeks } from '@/lib/events/months';

const EVENT = {
  id: '1',
  pool_id: '00000000-0000-4000-8000-000000000001',
  title: 'Open evening',
  description: 'Wear closed shoes.',
  starts_at: '2031-03-30T16:00:00.000Z',
  ends_at: '2031-03-30T18:00:00.000Z',
  starts_on: '2031-03-30',
  ends_on: '2031-03-30',
  time_zone: 'Europe/San_Marino',
  venue: 'Dock 2',
  city: 'Porto',
  lat: 41.15,
  lng: -8.61,
  radius_km: 10,
};

test('an unedited form reproduces the stored instants', () => {
  expect(eventFormSchema.parse(toFormValues(EVENT))).toMatchObject({
    starts_at: EVENT.starts_at,
    ends_at: EVENT.ends_at,
  });
});

test.each([
  ['start_time', '02:30', 'The clocks go forward that day and skip this time.'],
  ['end_time', '17:00', 'The event must end after it starts.'],
])('the form rejects %s = %s while later steps are empty', (field, value, message) => {
  const { error } = eventFormSchema.safeParse({ ...toFormValues(EVENT), venue: '', [field]: value });
  expect(error.issues).toContainEqual(expect.objectContaining({ path: [field], message }));
});

test.each([
  ['2027-02', 1, 4, '2027-02-01'],
  ['2027-02', 0, 5, '2027-01-31'],
  ['2026-03', 1, 6, '2026-02-23'],
])('%s with first weekday %i has %i weeks from %s', (month, firstDay, weekCount, firstDate) => {
  const weeks = buildMonthWeeks(month, firstDay);
  expect(weeks).toHaveLength(weekCount);
  expect(weeks[0][0]).toBe(firstDate);
});
