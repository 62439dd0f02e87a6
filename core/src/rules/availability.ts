import { addDays, daysBetween } from './dates';

export const OFFER_REASONS = ['hired', 'ending'] as const;

const ENDING_WINDOW_DAYS = 14;

export interface AvailabilityOffer {
  available_from: string;
  reason: (typeof OFFER_REASONS)[number];
}

/**
 * Offers the day after `endDate` when it differs from `profileDate`, the profile's `available_from`.
 * A later `profileDate` may be a planned break, so it gets an offer only within `ENDING_WINDOW_DAYS` of `endDate`.
 */
export function getAvailabilityOffer(
  profileDate: string | null,
  endDate: string,
  today: string,
): AvailabilityOffer | null {
  const available_from = addDays(endDate, 1);
  if (endDate < today || profileDate === available_from) return null;
  if (daysBetween(today, endDate) <= ENDING_WINDOW_DAYS) return { available_from, reason: 'ending' };
  const hasPlannedBreak = profileDate !== null && profileDate > available_from;
  return hasPlannedBreak ? null : { available_from, reason: 'hired' };
}
