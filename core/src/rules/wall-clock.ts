import { dateIn, MILLISECONDS_PER_DAY } from './dates';
import { createDateTimeFormat } from './time-zones';

/** The `HH:mm` that a clock in that zone shows at that instant. */
export function timeIn(timeZone: string, instant: Date): string {
  return createDateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(instant);
}

const asUtc = (date: string, time: string): number => Date.parse(`${date}T${time}:00Z`);

function shownAt(timeZone: string, ms: number): number {
  return asUtc(dateIn(timeZone, new Date(ms)), timeIn(timeZone, new Date(ms)));
}

/** When clocks in that zone show that date and time: the first time if they do so twice, null if they skip it. */
export function instantAt(timeZone: string, date: string, time: string): Date | null {
  const target = asUtc(date, time);
  // The offset is either the day before's or the day after's.
  const match = [target - MILLISECONDS_PER_DAY, target + MILLISECONDS_PER_DAY]
    .map((nearby) => target - (shownAt(timeZone, nearby) - nearby))
    .find((candidate) => shownAt(timeZone, candidate) === target);
  return match === undefined ? null : new Date(match);
}
