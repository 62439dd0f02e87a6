import { eventRoutes } from '@shoal/core/contract/events';
import { MAX_REMINDERS, buildReminders } from '@shoal/core/rules/reminders';
import {
  clearLastNotificationResponse,
  setNotificationHandler,
  useLastNotificationResponse,
} from 'expo-notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { scheduleReminders } from '@/services/scheduled-reminders';
import { useSession } from '@/stores/session';
import { useAlertChoices } from './notices';
import { useRead } from './reads';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function useNotificationLink(): void {
  const link = useLastNotificationResponse()?.notification.request.content.data?.link;
  useEffect(() => {
    if (typeof link !== 'string') return;
    clearLastNotificationResponse();
    router.push(link);
  }, [link]);
}

/** Synchronises the scheduled local notifications with the user's assignments, RSVPs and alert settings. */
export function useReminders(): void {
  const choices = useAlertChoices();
  const { data, dataUpdatedAt } = useRead(eventRoutes.assignmentDates, {});
  const events = useRead(eventRoutes.list, { answer: 'going', limit: MAX_REMINDERS }).data?.items;
  useNotificationLink();

  // `dataUpdatedAt` reruns this after every refetch, because delivered reminders free slots for later ones.
  useEffect(() => {
    if (!data || !events || !choices || !useSession.getState().session) return;
    void scheduleReminders(buildReminders({ dates: data.dates, events, choices }, new Date()));
  }, [data, dataUpdatedAt, events, choices]);

  useEffect(() => {
    setNotificationHandler({ handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR) });
    return useSession.subscribe(({ session }) => {
      if (!session) void scheduleReminders([]);
    });
  }, []);
}
