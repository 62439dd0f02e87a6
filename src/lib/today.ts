import { dateIn } from '@shoal/core/rules/dates';

export function deviceZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The date on this device's calendar. */
export function today(): string {
  return dateIn(deviceZone(), new Date());
}
