import { MONDAY } from '@shoal/core/rules/dates';
import { getCalendars, getLocales } from 'expo-localization';

export const DEVICE_LOCALE = getLocales()[0].languageTag;

interface DateConventions {
  locale: string;
  hourCycle?: 'h12' | 'h23';
}

function getDateConventions(): DateConventions {
  if (DEVICE_LOCALE.split('-')[0] === 'en') return { locale: DEVICE_LOCALE };
  const deviceFormat = new Intl.DateTimeFormat(DEVICE_LOCALE, {
    day: 'numeric',
    month: 'numeric',
    hour: 'numeric',
  });
  const partTypes = deviceFormat.formatToParts(0).map(({ type }) => type);
  return {
    locale: partTypes.indexOf('month') < partTypes.indexOf('day') ? 'en-US' : 'en-GB',
    hourCycle: partTypes.includes('dayPeriod') ? 'h12' : 'h23',
  };
}

/** Dates appear inside English sentences, so they use English words with the device's field order and hour cycle. */
export const DATE_CONVENTIONS = getDateConventions();

/** The first day of the week in the device's calendar, with 0 for Sunday. */
export function getFirstWeekday(): number {
  // `firstWeekday` is 1 for Sunday, and null where the platform does not report it.
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}
