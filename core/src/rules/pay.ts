import Big from 'big.js';
import { atMost, sum } from './decimals';
import { sumHours } from './hours';
import { decimalsOf, payFor } from './money';
import { weekOf } from './periods';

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

export interface SplitHours {
  regular_hours: string;
  overtime_hours: string;
}

export interface RatedHours extends SplitHours {
  hourly_rate: string;
}

export interface WorkDay extends RatedHours {
  work_date: string;
}

/** All the hours at one rate, and their pay. */
export interface PayBand extends RatedHours {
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

function dayTotals(work: readonly Work[]): [string, Big][] {
  const days = new Map<string, Big>();
  for (const { work_date, hours } of work) days.set(work_date, new Big(hours).plus(days.get(work_date) ?? 0));
  return [...days].sort(([one], [other]) => (one < other ? -1 : 1));
}

/**
 * Gives each day its rate and parts its hours into regular and overtime. `work` must hold each week from its first
 * day. Only regular hours count towards the weekly threshold, so that no hour is overtime twice.
 */
export function splitDays(terms: PayTerms, work: readonly Work[]): WorkDay[] {
  const { daily_hours, weekly_hours } = terms.overtime ?? {};
  let weekEnd = '';
  let leftOfWeek = new Big(0);
  return dayTotals(work).map(([work_date, hours]) => {
    let regular = daily_hours ? atMost(hours, new Big(daily_hours)) : hours;
    if (weekly_hours) {
      if (work_date > weekEnd) {
        weekEnd = weekOf(work_date, terms.week_starts_on).to;
        leftOfWeek = new Big(weekly_hours);
      }
      regular = atMost(regular, leftOfWeek);
      leftOfWeek = leftOfWeek.minus(regular);
    }
    return {
      work_date,
      hourly_rate: rateOn(terms, work_date),
      regular_hours: regular.toFixed(2),
      overtime_hours: hours.minus(regular).toFixed(2),
    };
  });
}

type Prices = Pick<PayTerms, 'overtime' | 'currency'>;

function addHours(parts: readonly SplitHours[]): SplitHours {
  return {
    regular_hours: sumHours(parts.map((part) => part.regular_hours)),
    overtime_hours: sumHours(parts.map((part) => part.overtime_hours)),
  };
}

function sumAmounts(amounts: readonly string[], currency: string): string {
  return sum(amounts).toFixed(decimalsOf(currency));
}

/** Adds up the hours at each rate, then rounds once for its regular hours and once for its overtime. */
export function bandsOf({ overtime, currency }: Prices, days: readonly RatedHours[]): PayBand[] {
  return [...new Set(days.map((day) => day.hourly_rate))].map((hourly_rate) => {
    const hours = addHours(days.filter((day) => day.hourly_rate === hourly_rate));
    const regularPay = payFor(hours.regular_hours, hourly_rate, currency);
    if (!overtime) return { hourly_rate, ...hours, pay: regularPay };
    const overtimeRate = new Big(hourly_rate).times(overtime.multiplier).toFixed();
    const overtimePay = payFor(hours.overtime_hours, overtimeRate, currency);
    return { hourly_rate, ...hours, pay: sumAmounts([regularPay, overtimePay], currency) };
  });
}

export function addBands(bands: PayBand[], currency: string): Pay {
  const split = addHours(bands);
  const pays = bands.map((band) => band.pay);
  return {
    ...split,
    hours: sumHours([split.regular_hours, split.overtime_hours]),
    pay: sumAmounts(pays, currency),
    bands,
  };
}

/** The pay for one assignment's work. Days before `from` are left out, but still count towards their week's overtime. */
export function payOf(terms: PayTerms, work: readonly Work[], from = ''): Pay {
  const days = splitDays(terms, work).filter((day) => day.work_date >= from);
  return addBands(bandsOf(terms, days), terms.currency);
}
