import { invalid } from '../errors';
import { dateIn } from './dates';

export const ANSWERS = ['going', 'maybe', 'no'] as const;
export type Answer = (typeof ANSWERS)[number];

interface Timed {
  starts_at: string;
  ends_at: string;
}

export function validateEventTimes<Times extends Timed>(times: Times, errorField = 'ends_at'): Times {
  if (Date.parse(times.ends_at) <= Date.parse(times.starts_at)) {
    throw invalid('The event must end after it starts.', errorField);
  }
  return times;
}

/** The first and last day that an event takes up in its own zone. One that ends at midnight leaves the next day free. */
export function daysOf(
  { starts_at, ends_at }: Timed,
  timeZone: string,
): { starts_on: string; ends_on: string } {
  return {
    starts_on: dateIn(timeZone, new Date(starts_at)),
    ends_on: dateIn(timeZone, new Date(Date.parse(ends_at) - 1)),
  };
}
