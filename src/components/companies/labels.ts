import { weekDays } from '@shoal/core/rules/dates';
import { formatWeekday } from '@/lib/format';

/** Indexed from Sunday = 0. The reference date is arbitrary. */
export const WEEKDAYS = weekDays('2000-01-01', 0).map((day, value) => ({
  value,
  label: formatWeekday(day, 'long'),
}));

export const formatTimeZone = (zone: string): string => zone.replaceAll('_', ' ');

export function getDepartureLabel({
  isSelf,
  isOnlyStaffMember,
}: {
  isSelf: boolean;
  isOnlyStaffMember: boolean;
}): string {
  if (!isSelf) return 'Remove from company';
  return isOnlyStaffMember ? 'Close company' : 'Leave company';
}
