import { MONDAY } from '@shoal/core/rules/dates';
import { getCalendars, getLocales } from 'expo-localization';

export const DEVICE_LOCALE = getLocales()[0].languageTag;

interface DateConventions {
  locale: string;
  hourCycle?: 'h12' | 'h23';
}

/** Formatted and searched, because `formatToParts` is incorrect or missing in Hermes on iOS. */
const SAMPLE_DATE = { month: 11, day: 23, hour: 15 };

function getDateConventions(): DateConventions {
  if (DEVICE_LOCALE.split('-')[0] === 'en') return { locale: DEVICE_LOCALE };
  const sampleText = new Intl.DateTimeFormat(DEVICE_LOCALE, {
    day: 'numeric',
    month: 'numeric',
    hour: 'numeric',
  }).format(new Date(2020, SAMPLE_DATE.month - 1, SAMPLE_DATE.day, SAMPLE_DATE.hour));
  const findIndex = (value: number): number => sampleText.indexOf(value.toLocaleString(DEVICE_LOCALE));
  return {
    locale: findIndex(SAMPLE_DATE.month) < findIndex(SAMPLE_DATE.day) ? 'en-US' : 'en-GB',
    hourCycle: findIndex(SAMPLE_DATE.hour) >= 0 ? 'h23' : 'h12',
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
