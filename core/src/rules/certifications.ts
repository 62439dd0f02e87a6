import { addDays } from './dates';

export const EXPIRY_WARNING_DAYS = 30;

export function isExpiringSoon({ expires_on }: { expires_on: string | null }, today: string): boolean {
  return expires_on !== null && expires_on >= today && expires_on <= addDays(today, EXPIRY_WARNING_DAYS);
}
