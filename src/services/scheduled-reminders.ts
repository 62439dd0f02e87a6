import type { Reminder } from '@shoal/core/rules/reminders';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

const CHANNEL_ID = 'reminders';

/** Includes every field, so that a changed reminder gets a new identifier and is rescheduled. */
function buildIdentifier({ triggerAt, link, title, body }: Reminder): string {
  return [CHANNEL_ID, triggerAt.getTime(), link, title, body].join('|');
}

/** Prompts only while the status is undetermined, so a user who has denied it is not asked again. */
async function ensurePermission(): Promise<boolean> {
  // Android 13 and later show the permission prompt only after a channel exists.
  await setNotificationChannelAsync(CHANNEL_ID, { name: 'Reminders', importance: AndroidImportance.HIGH });
  const { status, granted } = await getPermissionsAsync();
  return status === PermissionStatus.UNDETERMINED ? (await requestPermissionsAsync()).granted : granted;
}

async function reconcileReminders(reminders: Reminder[]): Promise<void> {
  const requests = await getAllScheduledNotificationsAsync();
  const scheduledIds = requests.map(({ identifier }) => identifier).filter((id) => id.startsWith(CHANNEL_ID));
  const expectedIds = reminders.map(buildIdentifier);
  for (const id of scheduledIds) {
    if (!expectedIds.includes(id)) await cancelScheduledNotificationAsync(id);
  }

  const newReminders = reminders.filter((reminder) => !scheduledIds.includes(buildIdentifier(reminder)));
  if (newReminders.length === 0 || !(await ensurePermission())) return;
  for (const reminder of newReminders) {
    await scheduleNotificationAsync({
      identifier: buildIdentifier(reminder),
      content: { title: reminder.title, body: reminder.body, data: { link: reminder.link } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: reminder.triggerAt, channelId: CHANNEL_ID },
    });
  }
}

let pendingUpdate = Promise.resolve();

/**
 * Replaces the scheduled reminders with `reminders`. Calls are serialised, so an earlier call cannot schedule
 * anything after the call that clears them at sign-out. Errors are ignored, because the next call reconciles again.
 */
export function scheduleReminders(reminders: Reminder[]): Promise<void> {
  pendingUpdate = pendingUpdate.then(() => reconcileReminders(reminders)).catch(() => undefined);
  return pendingUpdate;
}
