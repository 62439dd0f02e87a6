import type { Entry, TimeEntry } from '@shoal/core/contract/entries';
import { dateIn } from '@shoal/core/rules/dates';
import { checkEntry, type EntryStatus, statusAfterSaving } from '@shoal/core/rules/entries';
import { sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { LockedAssignment } from '../assignments/queries';
import { rowsOf } from '../platform/db/sql';
import { timeEntries } from './schema';

export interface Saving {
  caller: Talent | Staff;
  now: Date;
  deviceZone?: string;
}

type DayMate = Pick<TimeEntry, 'hours' | 'status'>;

/** The day's other entries, as a column that the write of an entry returns. That saves a round trip. */
export const sameDay = rowsOf<DayMate>(sql`
  select other.hours::text, other.status from time_entries other
  where other.assignment_id = ${timeEntries.assignment_id} and other.work_date = ${timeEntries.work_date}
    and other.id <> ${timeEntries.id}`);

/** Checks an entry as it was written, under its assignment's lock. An error rolls the write back. */
export function checkWritten(
  { caller, now, deviceZone }: Saving,
  assignment: LockedAssignment,
  entry: Entry & { same_day?: DayMate[] },
): void {
  checkEntry(entry, {
    assignment,
    today: dateIn(deviceZone ?? assignment.time_zone, now),
    sameDay: entry.same_day ?? [],
    hasReceipt: 'receipt_url' in entry && entry.receipt_url !== null,
    canSeeDrafts: caller.role === 'talent',
  });
}

export function savedStatus({ caller, now }: Saving): { status: EntryStatus; submitted_at?: Date } {
  const status = statusAfterSaving(caller.role);
  return status === 'submitted' ? { status, submitted_at: now } : { status };
}
