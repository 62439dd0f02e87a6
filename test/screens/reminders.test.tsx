import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import {
  requestPermissionsAsync,
  scheduleNotificationAsync,
  useLastNotificationResponse,
} from 'expo-notifications';
import { router } from 'expo-router';
import { useReminders } from '@/hooks/reminders';
import { scheduleReminders } from '@/services/scheduled-reminders';
import { useSession } from '@/stores/session';

const mockScheduledRequests = new Map();
let mockPermissionStatus = 'granted';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  useLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: async () => ({
    status: mockPermissionStatus,
    granted: mockPermissionStatus === 'granted',
  }),
  requestPermissionsAsync: jest.fn(async () => {
    mockPermissionStatus = 'denied';
    return { granted: false };
  }),
  getAllScheduledNotificationsAsync: async () => [...mockScheduledRequests.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockScheduledRequests.delete(identifier),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockScheduledRequests.set(request.identifier, request),
  ),
}));

const mockResponses = {
  '/me/assignment-dates': { dates: [] },
  '/events': {
    items: [{ id: '1', title: 'Open evening', starts_at: '2099-01-01T18:00:00Z', answer: 'going' }],
  },
};
const mockAlertChoices = { assignments: { alert: true }, events: { alert: true } };

jest.mock('@/hooks/reads', () => ({ useRead: ({ path }) => ({ data: mockResponses[path] }) }));
jest.mock('@/hooks/notices', () => ({ useAlertChoices: () => mockAlertChoices }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const buildReminder = (title) => ({
  triggerAt: new Date('2099-01-01'),
  title,
  body: 'Dock 2',
  link: '/events/1',
});
const getScheduledTitles = () => [...mockScheduledRequests.values()].map(({ content }) => content.title);

beforeEach(() => {
  jest.clearAllMocks();
  mockScheduledRequests.clear();
  mockPermissionStatus = 'granted';
});

describe('scheduleReminders', () => {
  test('replaces the previous reminders', async () => {
    await scheduleReminders([buildReminder('Unchanged'), buildReminder('Removed')]);
    await scheduleReminders([buildReminder('Unchanged'), buildReminder('Added')]);
    expect(getScheduledTitles()).toEqual(['Unchanged', 'Added']);
  });

  test('does not reschedule an unchanged reminder', async () => {
    await scheduleReminders([buildReminder('Unchanged')]);
    await scheduleReminders([buildReminder('Unchanged')]);
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('applies concurrent calls in order', async () => {
    await Promise.all([scheduleReminders([buildReminder('Earlier')]), scheduleReminders([])]);
    expect(getScheduledTitles()).toEqual([]);
  });

  test('does not request permission for an empty list', async () => {
    mockPermissionStatus = 'undetermined';
    await scheduleReminders([]);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('schedules nothing and does not prompt again once permission is denied', async () => {
    mockPermissionStatus = 'undetermined';
    await scheduleReminders([buildReminder('First')]);
    await scheduleReminders([buildReminder('Second')]);
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(getScheduledTitles()).toEqual([]);
  });
});

describe('useReminders', () => {
  beforeEach(() => {
    useSession.setState({ session: { access_token: 'token', user: { id: '1' } } });
  });

  test('cancels the reminders at sign-out', async () => {
    renderHook(useReminders);
    await waitFor(() => expect(getScheduledTitles()).toEqual(['Open evening', 'Open evening']));
    await act(async () => useSession.setState({ session: null }));
    await waitFor(() => expect(getScheduledTitles()).toEqual([]));
  });

  test('opens the link of a tapped notification', () => {
    const content = { data: { link: '/events/1' } };
    jest.mocked(useLastNotificationResponse).mockReturnValueOnce({ notification: { request: { content } } });
    renderHook(useReminders);
    expect(router.push).toHaveBeenCalledWith('/events/1');
  });
});
