import { checkPeriod, dateIn } from './dates';
import { parseAmount } from './money';

export const ASSIGNMENT_STATUSES = ['scheduled', 'active', 'ended'] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

export interface AssignmentDates {
  start_date: string;
  end_date: string;
  time_zone: string;
}

/** Never stored, so it is right whether or not the daily job has run. */
export function assignmentStatus(assignment: AssignmentDates, now: Date): AssignmentStatus {
  const today = dateIn(assignment.time_zone, now);
  if (today < assignment.start_date) return 'scheduled';
  return today <= assignment.end_date ? 'active' : 'ended';
}

interface Terms {
  start_date: string;
  end_date: string;
  hourly_rate: string | number;
  currency: string;
}

export function checkTerms<T extends Terms>(terms: T): T & { hourly_rate: string } {
  return {
    ...checkPeriod(terms),
    hourly_rate: parseAmount(terms.hourly_rate, terms.currency, 'hourly_rate'),
  };
}
