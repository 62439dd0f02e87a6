import { beforeEach, describe, expect, test } from '@jest/globals';
import { eventRoutes } from '@shoal/core/contract/events';
import { screen } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import Constants from 'expo-constants';
import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { formatEventTime } from '@/lib/events/time';
import { deviceZone } from '@/lib/today';
import { scheduleReminders } from '@/services/scheduled-reminders';
import { createInMemoryServer } from '../stand-ins/api/server';
import { createPoolFixture } from '../support/api-fixtures';
import { EVENT } from '../support/events';
import { renderApp, restartApp } from './support/app';
import { device } from './support/device';
import { pressButton, pressControl } from './support/interactions';

const server = createInMemoryServer();
const SCHEDULE = {
  starts_at: '2099-03-30T16:00:00.000Z',
  ends_at: '2099-03-30T18:00:00.000Z',
  time_zone: 'Europe/San_Marino',
};

const listScheduledTitles = () =>
  [...device.scheduledNotifications.values()].map(({ content }) => content.title);

describe('an event', () => {
  let talent, event;

  beforeEach(async () => {
    const fixture = await createPoolFixture(server);
    talent = fixture.talent;
    event = await fixture.admin.call(eventRoutes.create, {
      ...EVENT,
      ...SCHEDULE,
      description: 'Wear closed shoes.',
      pool_id: fixture.pool.id,
    });
  });

  function renderEvent({ hasMapsKey = true } = {}) {
    Constants.expoConfig.extra = { hasMapsKey };
    return renderApp(server, talent, `/events/${event.id}`);
  }

  test("has a map marker at the venue's coordinates", async () => {
    await renderEvent();

    expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 41.15, longitude: -8.61 });
  });

  test('has a map only on iOS if there is no Google Maps key', async () => {
    await renderEvent({ hasMapsKey: false });

    expect(screen.queryAllByLabelText('Map of the venue')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test("is passed to the system's calendar form", async () => {
    await renderEvent();

    await pressButton('Add to calendar');

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Open evening',
      notes: 'Wear closed shoes.',
      location: 'Dock 2, Porto',
      startDate: new Date(SCHEDULE.starts_at),
      endDate: new Date(SCHEDULE.ends_at),
      timeZone: 'Europe/San_Marino',
    });
  });

  test('is formatted in its own time zone, which is named', () => {
    expect(formatEventTime(event)).toMatch(/(18:00|6:00\sPM) – (20:00|8:00\sPM) \(San Marino time\)$/);
  });

  test("in the device's time zone does not name the zone", () => {
    expect(formatEventTime({ ...event, time_zone: deviceZone() })).not.toContain('time');
  });

  describe('that the user is going to', () => {
    beforeEach(async () => {
      await renderEvent();
      await pressControl('radio', 'Going');
    });

    test('has two scheduled reminders', () => {
      expect(listScheduledTitles()).toEqual(['Open evening', 'Open evening']);
    });

    test('opens when a tapped reminder starts the app', async () => {
      [device.tappedNotification] = device.scheduledNotifications.values();

      await restartApp(server);

      expect(screen.getPathname()).toBe(`/events/${event.id}`);
    });

    test('has no reminders after sign-out', async () => {
      await pressButton(/^Account menu/);
      await pressControl('menuitem', 'Sign out');

      expect(listScheduledTitles()).toEqual([]);
    });
  });
});

describe('scheduleReminders', () => {
  const buildReminder = (title) => ({
    triggerAt: new Date('2099-01-01'),
    title,
    body: 'Dock 2',
    link: '/events/1',
  });

  test('replaces the previous reminders', async () => {
    await scheduleReminders([buildReminder('Unchanged'), buildReminder('Removed')]);
    await scheduleReminders([buildReminder('Unchanged'), buildReminder('Added')]);
    expect(listScheduledTitles()).toEqual(['Unchanged', 'Added']);
  });

  test('does not reschedule an unchanged reminder', async () => {
    await scheduleReminders([buildReminder('Unchanged')]);
    await scheduleReminders([buildReminder('Unchanged')]);
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('applies concurrent calls in order', async () => {
    await Promise.all([scheduleReminders([buildReminder('Earlier')]), scheduleReminders([])]);
    expect(listScheduledTitles()).toEqual([]);
  });

  test('does not request permission for an empty list', async () => {
    await scheduleReminders([]);
    expect(device.shownPrompts).toEqual([]);
  });

  test('schedules nothing and does not prompt again once permission is denied', async () => {
    device.promptAnswer = 'denied';
    await scheduleReminders([buildReminder('First')]);
    await scheduleReminders([buildReminder('Second')]);
    expect(device.shownPrompts).toEqual(['notifications']);
    expect(listScheduledTitles()).toEqual([]);
  });
});
