import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { invalid } from '../errors';
import { createDateTimeFormat } from './time-zones';

dayjs.extend(utc);

// A calendar date is a YYYY-MM-DD string, so two of them compare with < and >.
// Arithmetic runs in UTC, where every day has 24 hours.
const FORMAT = 'YYYY-MM-DD';

export const MONDAY = 1;

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, 'day').format(FORMAT);
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** `firstDay` counts from Sunday, which is 0. */
export function weekStart(date: string, firstDay: number): string {
  return addDays(date, -((dayjs.utc(date).day() - firstDay + 7) % 7));
}

export const MILLISECONDS_PER_DAY = 86_400_000;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 4;

// A report parses each of its few dates thousands of times.
const epochDaysByDate = new Map<string, number>();

function getEpochDay(date: string): number {
  let epochDay = epochDaysByDate.get(date);
  if (epochDay === undefined) {
    epochDay = Date.parse(date) / MILLISECONDS_PER_DAY;
    epochDaysByDate.set(date, epochDay);
  }
  return epochDay;
}

/** Equal for two dates that have the same `weekStart`, and cheap enough to call for every day of a large report. */
export function getWeekIndex(date: string, firstDay: number): number {
  return Math.floor((getEpochDay(date) + EPOCH_WEEKDAY - firstDay) / 7);
}

export function weekDays(date: string, firstDay: number): string[] {
  const start = weekStart(date, firstDay);
  return Array.from({ length: 7 }, (_, index) => addDays(start, index));
}

export function checkPeriod<Period extends { start_date: string; end_date?: string | null }>(
  period: Period,
): Period {
  if (period.end_date && period.end_date < period.start_date) {
    throw invalid('The end date cannot be before the start date.', 'end_date');
  }
  return period;
}

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    createDateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formatters.set(key, formatter);
  return formatter;
}

/** The date that a calendar in that zone shows at that instant. */
export function dateIn(timeZone: string, instant: Date): string {
  const [month, day, year] = getDateFormatter(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** IANA names only: JavaScript and PostgreSQL disagree about offsets and abbreviations. */
export function isTimeZone(name: string): boolean {
  if (!/^(UTC|GMT|[A-Za-z]+(\/[\w+-]+){1,2})$/.test(name)) return false;
  try {
    getDateFormatter(name);
    return true;
  } catch {
    return false;
  }
}

/** For notices and refusals, whose reader's locale the server does not know: "9 Mar 2026" reads one way everywhere. */
export function spellDate(date: string): string {
  return dayjs.utc(date).format('D MMM YYYY');
}
