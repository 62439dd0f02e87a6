import { invalid } from '../errors';
import { addDays, weekStart } from './dates';

/** Includes both of its ends. */
export interface DateRange {
  from: string;
  to: string;
}

export function checkRange<Range extends DateRange>(range: Range): Range {
  if (range.to < range.from) throw invalid('The last day cannot be before the first.', 'to');
  return range;
}

export function weekOf(date: string, firstDay: number): DateRange {
  const from = weekStart(date, firstDay);
  return { from, to: addDays(from, 6) };
}

const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

export function monthOf(date: string): DateRange {
  const from = firstOfMonth(date);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

export function yearOf(date: string): DateRange {
  return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
}
