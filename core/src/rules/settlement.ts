import Big from 'big.js';
import { groupBy } from './groups';
import { toHundredths } from './hours';
import { decimalsOf } from './money';
import {
  addBands,
  buildPayBands,
  type Pay,
  type PayBand,
  type PayTerms,
  type RatedHours,
  splitDays,
  sumWorkByDate,
  type Work,
  type WorkDay,
} from './pay';

export const LINE_KINDS = ['work', 'adjustment', 'rounding'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** One assignment, as a pay run finds it. */
export interface Account {
  /** The work that is in earlier runs, and all that they paid for it. */
  paidWork: readonly Work[];
  paidBands: readonly PayBand[];
  newWork: readonly Work[];
  /** True if `paidBands` were priced with the current terms. `paidWork` may then omit the weeks before `newWork`. */
  hasSameTerms?: boolean;
}

export interface Settlement {
  work: Pay;
  /** What has changed in the work that is already paid. */
  correction: (Pay & { kind: Exclude<LineKind, 'work'> }) | null;
  /** All that is paid once this run is: the next run's `paidBands`. */
  balance: PayBand[];
}

const isZero = (value: string): boolean => new Big(value).eq(0);
const hasHours = (band: PayBand): boolean => !isZero(band.regular_hours) || !isZero(band.overtime_hours);
const negative = (value: string): string => new Big(value).neg().toFixed();

/** What `bands` hold beyond `less`, rate by rate. */
export function subtractBands(
  bands: readonly PayBand[],
  less: readonly PayBand[],
  currency: string,
): PayBand[] {
  const taken = less.map((band) => ({
    hourly_rate: band.hourly_rate,
    regular_hours: negative(band.regular_hours),
    overtime_hours: negative(band.overtime_hours),
    pay: negative(band.pay),
  }));
  return [...groupBy([...taken, ...bands], (band) => band.hourly_rate)]
    .map(([hourly_rate, atRate]) => {
      const { regular_hours, overtime_hours, pay } = addBands(atRate, currency);
      return { hourly_rate, regular_hours, overtime_hours, pay };
    })
    .filter((band) => hasHours(band) || !isZero(band.pay));
}

/** The share of each day that `newWork` adds. New hours follow the day's paid hours, so they take its overtime first. */
function extractNewHours(days: readonly WorkDay[], newWork: readonly Work[]): WorkDay[] {
  const newHundredthsByDate = new Map(
    sumWorkByDate(newWork).map((total) => [total.work_date, total.hundredths]),
  );
  return days.flatMap((day) => {
    const newHundredths = newHundredthsByDate.get(day.work_date);
    if (newHundredths === undefined) return [];
    const overtimeHundredths = Math.min(newHundredths, day.overtimeHundredths);
    return { ...day, regularHundredths: newHundredths - overtimeHundredths, overtimeHundredths };
  });
}

/** A band is rounded twice at most, for regular hours and for overtime, so rounding moves it by two minor units at most. */
function isRounding(band: PayBand, currency: string): boolean {
  return !hasHours(band) && new Big(band.pay).abs().lte(`2e-${decimalsOf(currency)}`);
}

/** The hours of `paidBands`, followed by the negated hours of `paidWork`. Their sum is what `paidWork` omits. */
function findOmittedHours(terms: PayTerms, { paidWork, paidBands }: Account): RatedHours[] {
  const paidHours = paidBands.map((band) => ({
    hourly_rate: band.hourly_rate,
    regularHundredths: toHundredths(band.regular_hours),
    overtimeHundredths: toHundredths(band.overtime_hours),
  }));
  const negatedDays = splitDays(terms, paidWork).map((day) => ({
    hourly_rate: day.hourly_rate,
    regularHundredths: -day.regularHundredths,
    overtimeHundredths: -day.overtimeHundredths,
  }));
  return [...paidHours, ...negatedDays];
}

/**
 * Prices `newWork`, and adds the correction that makes the sum of all runs equal the pay for all of their work. That
 * one difference covers back-dated rates, changed overtime terms, late hours that fill a paid week, and rounding.
 */
export function settleAccount(terms: PayTerms, account: Account): Settlement {
  const { paidWork, paidBands, newWork, hasSameTerms } = account;
  const { currency } = terms;
  const days = splitDays(terms, [...paidWork, ...newWork]);
  const omittedHours = hasSameTerms ? findOmittedHours(terms, account) : [];
  const balance = buildPayBands(terms, [...omittedHours, ...days]);
  const work = addBands(buildPayBands(terms, extractNewHours(days, newWork)), currency);
  const rest = subtractBands(balance, [...paidBands, ...work.bands], currency);
  if (rest.length === 0) return { work, correction: null, balance };
  const kind = rest.every((band) => isRounding(band, currency)) ? 'rounding' : 'adjustment';
  return { work, correction: { ...addBands(rest, currency), kind }, balance };
}
