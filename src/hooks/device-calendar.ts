import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import { useDownload } from './writes';

/** The web has no calendar API, so the event is downloaded as an .ics file. */
export function useAddToCalendar(): (event: PoolEvent) => Promise<void> {
  const downloadFile = useDownload(eventRoutes.calendarFile);
  return ({ id }) => downloadFile({ id });
}
