import Big from 'big.js';
import { getWeekIndex } from './dates';
import { sum } from './decimals';
import { groupBy } from './groups';
import { fromHundredths, sumHours, toHundredths } from './hours';
import { decimalsOf, payFor } from './money';

export interface DatedRate {
  from_date: string;
  hourly_rate: string;
}

/** Hours beyond either threshold are overtime. At least one of the two is set. */
export interface Overtime {
  daily_hours: string | null;
  weekly_hours: string | null;
  multiplier: string;
}

/** An assignment's record has all of these. */
export interface PayTerms {
  /** The rate agreed at the hire. It holds until the first of `rates`. */
  hourly_rate: string;
  /** Later changes of the rate, the earliest first. */
  rates: readonly DatedRate[];
  overtime: Overtime | null;
  currency: string;
  week_starts_on: number;
}

export interface Work {
  work_date: string;
  hours: string;
}

interface SplitHours {
  regular_hours: string;
  overtime_hours: string;
}

/** Hours at one rate, in hundredths of an hour. */
export interface RatedHours {
  hourly_rate: string;
  regularHundredths: number;
  overtimeHundredths: number;
}

export interface WorkDay extends RatedHours {
  work_date: string;
}

/** All the hours at one rate, and their pay. */
export interface PayBand extends SplitHours {
  hourly_rate: string;
  pay: string;
}

export interface Pay extends SplitHours {
  hours: string;
  pay: string;
  bands: PayBand[];
}

export function rateOn(terms: Pick<PayTerms, 'hourly_rate' | 'rates'>, date: string): string {
  return terms.rates.filter(({ from_date }) => from_date <= date).at(-1)?.hourly_rate ?? terms.hourly_rate;
}

interface DayTotal {
  work_date: string;
  hundredths: number;
}

/** The total for each date in `work`, in ascending date order. */
export function sumWorkByDate(work: readonly Work[]): DayTotal[] {
  const sortedWork = [...work].sort((first, second) => (first.work_date < second.work_date ? -1 : 1));
  const totals: DayTotal[] = [];
  for (const { work_date, hours } of sortedWork) {
    const lastTotal = totals.at(-1);
    if (lastTotal?.work_date === work_date) lastTotal.hundredths += toHundredths(hours);
    else totals.push({ work_date, hundredths: toHundredths(hours) });
  }
  return totals;
}

/**
 * Assigns each day its rate, and splits its hours into regular and overtime. `work` must contain each week from its
 * first day. Only regular hours count towards the weekly threshold, so that no hour is overtime twice.
 */
export function splitDays(terms: PayTerms, work: readonly Work[]): WorkDay[] {
  const { daily_hours, weekly_hours } = terms.overtime ?? {};
  const dailyThreshold = daily_hours ? toHundredths(daily_hours) : Infinity;
  const weeklyThreshold = weekly_hours ? toHundredths(weekly_hours) : Infinity;
  const regularTotalsByWeek = new Map<number, number>();
  return sumWorkByDate(work).map(({ work_date, hundredths }) => {
    const weekIndex = getWeekIndex(work_date, terms.week_starts_on);
    const weekTotal = regularTotalsByWeek.get(weekIndex) ?? 0;
    const regularHundredths = Math.min(hundredths, dailyThreshold, weeklyThreshold - weekTotal);
    regularTotalsByWeek.set(weekIndex, weekTotal + regularHundredths);
    return {
      work_date,
      hourly_rate: rateOn(terms, work_date),
      regularHundredths,
      overtimeHundredths: hundredths - regularHundredths,
    };
  });
}

type Prices = Pick<PayTerms, 'overtime' | 'currency'>;

function sumAmounts(amounts: readonly string[], currency: string): string {
  return sum(amounts).toFixed(decimalsOf(currency));
}

/** Sums the hours at each rate, then rounds once for the rate's regular hours and once for its overtime. */
export function buildPayBands({ overtime, currency }: Prices, days: readonly RatedHours[]): PayBand[] {
  return [...groupBy(days, (day) => day.hourly_rate)].map(([hourly_rate, daysAtRate]) => {
    const regular_hours = fromHundredths(daysAtRate.reduce((total, day) => total + day.regularHundredths, 0));
    const overtime_hours = fromHundredths(
      daysAtRate.reduce((total, day) => total + day.overtimeHundredths, 0),
    );
    const regularPay = payFor(regular_hours, hourly_rate, currency);
    if (!overtime) return { hourly_rate, regular_hours, overtime_hours, pay: regularPay };
    const overtimeRate = new Big(hourly_rate).times(overtime.multiplier).toFixed();
    const overtimePay = payFor(overtime_hours, overtimeRate, currency);
    return {
      hourly_rate,
      regular_hours,
      overtime_hours,
      pay: sumAmounts([regularPay, overtimePay], currency),
    };
  });
}

export function addBands(bands: PayBand[], currency: string): Pay {
  const regular_hours = sumHours(bands.map((band) => band.regular_hours));
  const overtime_hours = sumHours(bands.map((band) => band.overtime_hours));
  const amounts = bands.map((band) => band.pay);
  return {
    regular_hours,
    overtime_hours,
    hours: sumHours([regular_hours, overtime_hours]),
    pay: sumAmounts(amounts, currency),
    bands,
  };
}

/** The pay for one assignment's work. Days before `from` are left out, but still count towards their week's overtime. */
export function payOf(terms: PayTerms, work: readonly Work[], from = ''): Pay {
  const days = splitDays(terms, work).filter((day) => day.work_date >= from);
  return addBands(buildPayBands(terms, days), terms.currency);
}

/** Flat-rate assignments that have the same rate, and whose total hours have the same fractional part. */
export interface FlatRateGroup extends Pick<PayTerms, 'hourly_rate' | 'currency'> {
  assignment_count: number;
  /** The sum over all of the assignments. */
  hours: string;
  /** The fractional part of each assignment's hours. */
  fractional_hours: string;
}

/** Equals the sum of each assignment's rounded pay, because only the pay for a fraction of an hour needs rounding. */
export function computeGroupPay(group: FlatRateGroup): string {
  const { assignment_count, hours, fractional_hours, hourly_rate, currency } = group;
  const wholeHours = fromHundredths(toHundredths(hours) - assignment_count * toHundredths(fractional_hours));
  return new Big(payFor(fractional_hours, hourly_rate, currency))
    .times(assignment_count)
    .plus(payFor(wholeHours, hourly_rate, currency))
    .toFixed(decimalsOf(currency));
}
