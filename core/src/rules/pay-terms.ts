import { invalid } from '../errors';
import { fitsPlaces, readDecimal } from './decimals';
import { HOURS_IN_A_DAY } from './hours';
import { parseAmount } from './money';
import type { DatedRate, Overtime } from './pay';

const MOST_RATES = 100;
const LARGEST_MULTIPLIER = 10;

type Typed = string | number;

interface Rated {
  talent_name: string;
  start_date: string;
  end_date: string;
  currency: string;
  rates: readonly DatedRate[];
}

/** The assignment's rates with one more, in the order of their dates. */
export function withRate(assignment: Rated, rate: { from_date: string; hourly_rate: Typed }): DatedRate[] {
  const { from_date } = rate;
  const hourly_rate = parseAmount(rate.hourly_rate, assignment.currency, 'hourly_rate');
  if (from_date < assignment.start_date)
    throw invalid('A rate cannot start before the assignment does.', 'from_date');
  if (from_date > assignment.end_date)
    throw invalid(`${assignment.talent_name}’s assignment ends before this date.`, 'from_date');
  if (assignment.rates.some((other) => other.from_date === from_date)) {
    throw invalid(
      `${assignment.talent_name} has another rate from this date, and rates cannot overlap. Remove it first.`,
      'from_date',
    );
  }
  if (assignment.rates.length >= MOST_RATES)
    throw invalid(`An assignment can have at most ${MOST_RATES} rates.`);
  return [...assignment.rates, { from_date, hourly_rate }].sort((one, other) =>
    one.from_date < other.from_date ? -1 : 1,
  );
}

function parseThreshold(typed: Typed | null | undefined, below: number, field: string): string | null {
  const text = String(typed ?? '').trim();
  if (text === '') return null;
  const hours = readDecimal(text);
  if (!hours || hours.lte(0) || hours.gte(below) || !fitsPlaces(hours, 2)) {
    throw invalid(`Enter hours above 0 and under ${below}, with at most 2 decimals.`, field);
  }
  return hours.toFixed(2);
}

export function checkOvertime(typed: {
  daily_hours?: Typed | null;
  weekly_hours?: Typed | null;
  multiplier: Typed;
}): Overtime {
  const daily_hours = parseThreshold(typed.daily_hours, HOURS_IN_A_DAY, 'daily_hours');
  const weekly_hours = parseThreshold(typed.weekly_hours, 7 * HOURS_IN_A_DAY, 'weekly_hours');
  if (!daily_hours && !weekly_hours)
    throw invalid('Set a daily threshold, a weekly one or both.', 'daily_hours');
  const multiplier = readDecimal(typed.multiplier);
  if (!multiplier || multiplier.lt(1) || multiplier.gt(LARGEST_MULTIPLIER) || !fitsPlaces(multiplier, 2)) {
    throw invalid(
      `The multiplier must be from 1 to ${LARGEST_MULTIPLIER}, with at most 2 decimals.`,
      'multiplier',
    );
  }
  return { daily_hours, weekly_hours, multiplier: multiplier.toString() };
}

/** "1.5× after 8 h a day or 40 h a week". */
export function overtimeInWords(overtime: Overtime, show: (value: number) => string = String): string {
  const thresholds = [
    overtime.daily_hours && `${show(Number(overtime.daily_hours))} h a day`,
    overtime.weekly_hours && `${show(Number(overtime.weekly_hours))} h a week`,
  ];
  return `${show(Number(overtime.multiplier))}× after ${thresholds.filter(Boolean).join(' or ')}`;
}
