import Big from 'big.js';
import { invalid } from '../errors';
import { fitsPlaces, readDecimal } from './decimals';

export const HOURS_IN_A_DAY = 24;

function readClockTime(typed: string): Big | null {
  const [, hours, minutes] = /^(\d*):([0-5]\d)$/.exec(typed.trim()) ?? [];
  return minutes ? new Big(minutes).div(60).plus(Number(hours)).round(2, Big.roundHalfUp) : null;
}

/** `7.5`, `7,5` and `7:30` all give `7.50`. */
export function parseHours(typed: string | number): string {
  const hours = readClockTime(String(typed)) ?? readDecimal(typed);
  if (!hours) throw invalid('Enter hours like 7.5 or 7:30.');
  if (hours.lte(0)) throw invalid('Hours must be more than 0.');
  if (hours.gt(HOURS_IN_A_DAY)) throw invalid('A day has at most 24 hours. Enter them like 7.5 or 7:30.');
  if (!fitsPlaces(hours, 2)) throw invalid('Hours can have at most 2 decimals.');
  return hours.toFixed(2);
}

/** Hours have at most two decimals, so arithmetic on integer hundredths is exact, and much faster than `Big`. */
export function toHundredths(hours: string): number {
  return Math.round(Number(hours) * 100);
}

export function fromHundredths(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

export function sumHours(hours: readonly string[]): string {
  return fromHundredths(hours.reduce((total, value) => total + toHundredths(value), 0));
}
