import type { Assignment } from '@shoal/core/contract/assignments';
import { type AssignmentStatus, inDays } from '@shoal/core/rules/assignments';
import { dateIn, daysBetween } from '@shoal/core/rules/dates';
import { rateOn } from '@shoal/core/rules/pay';
import { formatMoney } from '@/lib/format';
import type { Tone } from '@/lib/theme';

export const ENDING_SOON_DAYS = 7;

interface StatusPill {
  label: string;
  tone: Tone;
}

export const ASSIGNMENT_STATUS_PILLS: Record<AssignmentStatus, StatusPill> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  active: { label: 'Active', tone: 'good' },
  ended: { label: 'Ended', tone: 'neutral' },
};

/** The status or, within `ENDING_SOON_DAYS` of `end_date`, the number of days left. */
export function getStatusPill({ status, end_date, time_zone }: Assignment): StatusPill {
  const daysLeft = daysBetween(dateIn(time_zone, new Date()), end_date);
  const isEndingSoon = status === 'active' && daysLeft >= 0 && daysLeft <= ENDING_SOON_DAYS;
  return isEndingSoon ? { label: `Ends ${inDays(daysLeft)}`, tone: 'warn' } : ASSIGNMENT_STATUS_PILLS[status];
}

/** Today's rate, or that of the assignment's nearest day. */
export function formatCurrentRate(assignment: Assignment): string {
  const { status, start_date, end_date, time_zone, currency } = assignment;
  const day = { scheduled: start_date, active: dateIn(time_zone, new Date()), ended: end_date }[status];
  return formatMoney(rateOn(assignment, day), currency);
}
