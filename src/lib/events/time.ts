import type { PoolEvent } from '@shoal/core/contract/events';
import { dateIn } from '@shoal/core/rules/dates';
import { formatDate, formatTime } from '../format';
import { deviceZone } from '../today';

/** Formats the start and end in the event's `time_zone`, and names that zone if it differs from the device's. */
export function formatEventTime({ starts_at, ends_at, starts_on, ends_on, time_zone }: PoolEvent): string {
  const start = `${formatDate(starts_on, 'weekday')}, ${formatTime(starts_at, time_zone)}`;
  const endDayPrefix =
    starts_on === ends_on ? '' : `${formatDate(dateIn(time_zone, new Date(ends_at)), 'weekday')}, `;
  const zoneCity = time_zone.replace(/.*\//, '').replace(/_/g, ' ');
  const zoneSuffix = time_zone === deviceZone() ? '' : ` (${zoneCity} time)`;
  return `${start} – ${endDayPrefix}${formatTime(ends_at, time_zone)}${zoneSuffix}`;
}

export function hasEnded(event: PoolEvent): boolean {
  return Date.parse(event.ends_at) <= Date.now();
}

/** True for an event that is upcoming or in progress, and not cancelled. */
export function isActive(event: PoolEvent): boolean {
  return !event.cancelled_at && !hasEnded(event);
}
