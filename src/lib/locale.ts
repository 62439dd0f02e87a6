import { MONDAY } from '@shoal/core/rules/dates';
import { getCalendars, getLocales } from 'expo-localization';

export const DEVICE_LOCALE = getLocales()[0].languageTag;

/** The first day of the week in the device's calendar, with 0 for Sunday. */
export function getFirstWeekday(): number {
  // `firstWeekday` is 1 for Sunday, and null where the platform does not report it.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}
