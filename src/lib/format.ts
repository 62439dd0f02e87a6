import { decimalsOf } from '@shoal/core/rules/money';
import { createDateTimeFormat } from '@shoal/core/rules/time-zones';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { DATE_CONVENTIONS, DEVICE_LOCALE } from './locale';

dayjs.extend(relativeTime);

type Instant = string | Date;

const MAX_RELATIVE_DAYS = 7;

/** An Intl formatter is slow to build, and a table asks for the same one in every row. */
function remembered<Options, Format>(build: (options: Options) => Format): (options: Options) => Format {
  const built = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = built.get(key) ?? build(options);
    built.set(key, format);
    return format;
  };
}

const dates = remembered((options: Intl.DateTimeFormatOptions) =>
  createDateTimeFormat(DATE_CONVENTIONS.locale, options),
);
const numbers = remembered(
  (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(DEVICE_LOCALE, options),
);

const dayStyles = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const clock = { hour: 'numeric', minute: '2-digit', hourCycle: DATE_CONVENTIONS.hourCycle } as const;

/** A calendar day, `YYYY-MM-DD`. It is both read and written in UTC, so no zone can shift it. */
export function formatDate(
  day: string,
  style: keyof typeof dayStyles | Intl.DateTimeFormatOptions = 'medium',
): string {
  const options = typeof style === 'string' ? dayStyles[style] : style;
  return dates({ ...options, timeZone: 'UTC' }).format(new Date(day));
}

export function formatDateRange(from: string, to: string | null): string {
  if (!to) return `From ${formatDate(from)}`;
  if (from === to) return formatDate(from);
  // Hermes has no `formatRange`.
  return `${formatDate(from, dayjs(from).isSame(to, 'year') ? 'short' : 'medium')} – ${formatDate(to)}`;
}

export function formatWeekday(day: string, weekday: 'narrow' | 'short' | 'long' = 'short'): string {
  return formatDate(day, { weekday });
}

export function formatTime(instant: Instant, timeZone?: string): string {
  return dates({ ...clock, timeZone }).format(new Date(instant));
}

/** A day and time on the reader's clock, or in `timeZone`, which is then named. */
export function formatInstant(instant: Instant, timeZone?: string): string {
  const day = dayjs().isSame(instant, 'year') ? dayStyles.weekday : dayStyles.medium;
  return dates({ ...day, ...clock, timeZone, timeZoneName: timeZone ? 'short' : undefined }).format(
    new Date(instant),
  );
}

/** The day of an instant on the reader's calendar: "Today", "Yesterday" or its date. */
export function formatDayOf(instant: Instant): string {
  const day = dayjs(instant);
  if (dayjs().isSame(day, 'day')) return 'Today';
  if (dayjs().subtract(1, 'day').isSame(day, 'day')) return 'Yesterday';
  return dates(dayjs().isSame(day, 'year') ? dayStyles.weekday : dayStyles.medium).format(day.toDate());
}

/** "3 hours ago" or "in 2 days" within `MAX_RELATIVE_DAYS`, otherwise the date. */
export function formatRelative(instant: Instant): string {
  if (dayjs().diff(instant, 'minute') === 0) return 'just now';
  if (Math.abs(dayjs().diff(instant, 'day')) >= MAX_RELATIVE_DAYS)
    return dates(dayStyles.medium).format(new Date(instant));
  return dayjs(instant).fromNow();
}

export function formatCount(count: number): string {
  return numbers({ maximumFractionDigits: 2 }).format(count);
}

/** Formats `fraction` (0 to 1) as a whole percentage. */
export function formatPercent(fraction: number): string {
  return numbers({ style: 'percent' }).format(fraction);
}

export function formatHours(hours: string | number): string {
  return `${formatCount(Number(hours))} h`;
}

/** Uses the ISO 4217 decimals of `currency`, as stored amounts do. For some currencies Intl's default has fewer. */
export function formatMoney(amount: string | number, currency: string): string {
  return numbers({ style: 'currency', currency, minimumFractionDigits: decimalsOf(currency) }).format(
    Number(amount),
  );
}

/** The count with its noun: "1 job", "1,200 people". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function formatPersonCount(personCount: number): string {
  return plural(personCount, 'person', 'people');
}

export function formatEntryCount(entryCount: number): string {
  return plural(entryCount, 'entry', 'entries');
}

export function formatNameOrCount(records: readonly { talent_id: string; talent_name: string }[]): string {
  const [first] = records;
  const personCount = new Set(records.map(({ talent_id }) => talent_id)).size;
  return first && personCount === 1 ? first.talent_name : formatPersonCount(personCount);
}

/** A select-all checkbox covers only the loaded rows, so it says "all" only when there are no others. */
export function formatSelectAllLabel(loadedCount: number, hasNextPage: boolean): string {
  return hasNextPage ? `Select first ${formatCount(loadedCount)}` : 'Select all';
}
