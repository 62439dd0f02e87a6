import type { PoolEvent } from '@shoal/core/contract/events';
// The legacy entry point opens the system's event form with no calendar permission (Android, and iOS 17 or later).
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { offerSettings } from '@/services/permissions';
import { toast } from '@/stores/toast';

async function openCalendarForm(event: PoolEvent): Promise<void> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
    return offerSettings('your calendar');
  await createEventInCalendarAsync({
    title: event.title,
    notes: event.description,
    location: `${event.venue}, ${event.city}`,
    startDate: new Date(event.starts_at),
    endDate: new Date(event.ends_at),
    timeZone: event.time_zone,
  }).catch(() => toast('No calendar could be opened on this phone.', { tone: 'bad' }));
}

export function useAddToCalendar(): (event: PoolEvent) => Promise<void> {
  return openCalendarForm;
}
