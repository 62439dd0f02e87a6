import dayjs from 'dayjs';

/** Whether a list needs a day's heading between the item before and this one. */
export function startsDay(instant: string, before: string | undefined): boolean {
  return before === undefined || !dayjs(instant).isSame(before, 'day');
}
