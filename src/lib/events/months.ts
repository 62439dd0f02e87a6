import { addDays, daysBetween, weekDays, weekStart } from '@shoal/core/rules/dates';
import { monthOf } from '@shoal/core/rules/periods';

// A month is a YYYY-MM string.

export const getMonth = (day: string): string => day.slice(0, 7);
export const getMonthStart = (month: string): string => `${month}-01`;
export const getPreviousMonth = (month: string): string => getMonth(addDays(getMonthStart(month), -1));
export const getNextMonth = (month: string): string => getMonth(addDays(getMonthEnd(month), 1));
export const getMonthEnd = (month: string): string => monthOf(getMonthStart(month)).to;

/** Returns the full weeks that cover `month`. `firstDay` is the first weekday, with 0 for Sunday. */
export function buildMonthWeeks(month: string, firstDay: number): string[][] {
  const start = weekStart(getMonthStart(month), firstDay);
  const weekCount = Math.floor(daysBetween(start, getMonthEnd(month)) / 7) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    weekDays(addDays(start, weekIndex * 7), firstDay),
  );
}
