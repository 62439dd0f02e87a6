import type { PoolEvent } from '@shoal/core/contract/events';
import { dateIn } from '@shoal/core/rules/dates';
import { formatDate, formatTime } from './format';
import { deviceZone } from './today';

/** When an event runs, on the clocks of its own zone, which is named when it is not the reader's. */
export function whenOf({ starts_at, ends_at, starts_on, ends_on, time_zone }: PoolEvent): string {
  const start = `${formatDate(starts_on, 'weekday')}, ${formatTime(starts_at, time_zone)}`;
  const lastDay =
    starts_on === ends_on ? '' : `${formatDate(dateIn(time_zone, new Date(ends_at)), 'weekday')}, `;
  const place = time_zone.replace(/.*\//, '').replace(/_/g, ' ');
  const zone = time_zone === deviceZone() ? '' : ` (${place} time)`;
  return `${start} – ${lastDay}${formatTime(ends_at, time_zone)}${zone}`;
}

export function hasEnded(event: PoolEvent): boolean {
  return Date.parse(event.ends_at) <= Date.now();
}
