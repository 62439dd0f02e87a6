import Big from 'big.js';

/** Reads a number whose decimal mark is a point or a comma. Anything else, a thousands mark included, is null. */
export function readDecimal(typed: string | number): Big | null {
  const text = String(typed).trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? new Big(text) : null;
}

export function fitsPlaces(value: Big, places: number): boolean {
  return value.round(places).eq(value);
}

export function sum(values: readonly string[]): Big {
  return values.reduce((total, value) => total.plus(value), new Big(0));
}
