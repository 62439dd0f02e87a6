import Big from 'big.js';
import currencies from 'currency-codes';
import { invalid } from '../errors';
import { fitsPlaces, readDecimal, sum } from './decimals';

const LARGEST_AMOUNT = 100_000;

export interface Money {
  currency: string;
  amount: string;
}

export const CURRENCIES = currencies.data;

const DECIMALS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export function isCurrency(code: string): boolean {
  return DECIMALS.has(code);
}

/** By ISO 4217. A stored currency that the standard has since withdrawn keeps the usual two. */
export function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

/** Reads an amount or a rate, and gives it its currency's decimals. A refusal names `field`. */
export function parseAmount(typed: string | number, currency: string, field: string): string {
  const decimals = decimalsOf(currency);
  const amount = readDecimal(typed);
  // "1,200" would pass as 1.20, though its writer may mean 1200.
  const mayMeanThousands = decimals < 3 && /[.,]\d{3}$/.test(String(typed).trim());
  if (!amount) throw invalid('Enter an amount like 18.40, with no thousands separator.', field);
  if (mayMeanThousands || !fitsPlaces(amount, decimals)) {
    const allowed = decimals === 0 ? 'no' : `at most ${decimals}`;
    throw invalid(`An amount in ${currency} has ${allowed} decimals, and no thousands separator.`, field);
  }
  if (amount.lte(0)) throw invalid('The amount must be more than 0.', field);
  if (amount.gt(LARGEST_AMOUNT)) throw invalid('The amount can be at most 100,000.', field);
  return amount.toFixed(decimals);
}

/** `hours` is the whole sum worked at this rate, because pay is rounded only once. */
export function payFor(hours: string, rate: string, currency: string): string {
  return new Big(hours).times(rate).toFixed(decimalsOf(currency), Big.roundHalfUp);
}

export function totalsByCurrency(amounts: readonly Money[]): Money[] {
  return [...new Set(amounts.map(({ currency }) => currency))].sort().map((currency) => {
    const own = amounts.filter((money) => money.currency === currency);
    return { currency, amount: sum(own.map(({ amount }) => amount)).toFixed(decimalsOf(currency)) };
  });
}
