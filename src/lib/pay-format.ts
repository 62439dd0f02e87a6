import type { PayLine } from '@shoal/core/contract/reports';
import type { Money } from '@shoal/core/rules/money';
import type { PayBand } from '@shoal/core/rules/pay';
import { formatHours, formatMoney } from './format';

export function isNonZero(decimal: string): boolean {
  return Number(decimal) !== 0;
}

/** "€20.00 + $20.00": amounts in different currencies are listed, never summed. */
export function formatAmounts(amounts: readonly Money[]): string {
  return amounts.map(({ amount, currency }) => formatMoney(amount, currency)).join(' + ');
}

function formatBand({ regular_hours, overtime_hours, hourly_rate }: PayBand, currency: string): string {
  const hours = [
    isNonZero(regular_hours) && formatHours(regular_hours),
    isNonZero(overtime_hours) && `${formatHours(overtime_hours)} overtime`,
  ].filter(Boolean);
  // A rounding line, or an adjustment for a changed multiplier, has pay but no hours.
  return `${hours.join(' and ') || 'Earlier hours'} at ${formatMoney(hourly_rate, currency)}`;
}

/** One text line per rate, such as "40 h and 2.5 h overtime at €21.00". */
export function formatBands({ bands, currency }: PayLine): string {
  return bands.map((band) => formatBand(band, currency)).join('\n');
}
