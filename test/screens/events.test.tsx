import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { AddToCalendar } from '@/components/events/AddToCalendar';
import { VenueMap } from '@/components/events/VenueMap';
import { eventFormSchema, toFormValues } from '@/lib/event-form';
import { formatEventTime } from '@/lib/event-time';
import { buildMonthWeeks } from '@/lib/months';
import { deviceZone } from '@/lib/today';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasMapsKey: true } } },
}));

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

afterEach(() => {
  Constants.expoConfig.extra.hasMapsKey = true;
});

test("the map has a marker at the venue's coordinates", () => {
  render(<VenueMap lat={EVENT.lat} lng={EVENT.lng} />);
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 41.15, longitude: -8.61 });
});

test('without a Google Maps key, only iOS renders the map', () => {
  Constants.expoConfig.extra.hasMapsKey = false;
  render(<VenueMap lat={EVENT.lat} lng={EVENT.lng} />);
  expect(screen.queryAllByLabelText('Map of the venue')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('"Add to calendar" opens the system form with the event', async () => {
  render(<AddToCalendar event={EVENT} />);
  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
  await waitFor(() =>
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Open evening',
      notes: 'Wear closed shoes.',
      location: 'Dock 2, Porto',
      startDate: new Date(EVENT.starts_at),
      endDate: new Date(EVENT.ends_at),
      timeZone: 'Europe/San_Marino',
    }),
  );
});

test("times are formatted in the event's time zone, which is named", () => {
  expect(formatEventTime(EVENT)).toMatch(/(18:00|6:00\sPM) – (20:00|8:00\sPM) \(San Marino time\)$/);
});

test("the device's own time zone is not named", () => {
  expect(formatEventTime({ ...EVENT, time_zone: deviceZone() })).not.toContain('time');
});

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
