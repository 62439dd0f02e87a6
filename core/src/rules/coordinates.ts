import { invalid } from '../errors';

const DEGREES = /^[+-]?\d{1,3}([.,]\d+)?$/;

const tidy = (typed: string): string => typed.replace(/−/g, '-').replace(/[°()]/g, '').trim();

/** A latitude (`most` is 90) or a longitude (180), with a decimal point or a decimal comma. */
export function parseDegrees(typed: string, most: 90 | 180): number {
  const text = tidy(typed);
  const degrees = Number(text.replace(',', '.'));
  if (!DEGREES.test(text) || Math.abs(degrees) > most) {
    throw invalid(`Enter a number from -${most} to ${most}.`);
  }
  return degrees;
}

/** The two halves of "lat, lng" as a map copies it. `41,15` is one number, so it is no pair. */
export function splitPair(typed: string): [string, string] | null {
  const text = tidy(typed);
  if (DEGREES.test(text)) return null;
  const [, lat, lng] = /^([+-]?\d+(?:[.,]\d+)?)(?:\s*[,;]\s*|\s+)([+-]?\d+(?:[.,]\d+)?)$/.exec(text) ?? [];
  return lat && lng ? [lat, lng] : null;
}

/** Six decimals place a point to a hand's breadth, and never come out with an exponent. */
export function writeDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}
