import { sumHours } from './hours';
import { type Money, totalsByCurrency } from './money';

/** What a line of a report, of a pay run and of someone's earnings have in common. */
export interface Line {
  hours: string;
  overtime_hours: string;
  pay: string;
  currency: string;
  expenses: readonly Money[];
}

export interface Totals {
  hours: string;
  overtime_hours: string;
  pay: Money[];
  expenses: Money[];
}

export function totalsOf(lines: readonly Line[]): Totals {
  return {
    hours: sumHours(lines.map((line) => line.hours)),
    overtime_hours: sumHours(lines.map((line) => line.overtime_hours)),
    pay: totalsByCurrency(lines.map(({ currency, pay }) => ({ currency, amount: pay }))),
    expenses: totalsByCurrency(lines.flatMap((line) => line.expenses)),
  };
}

export function addTotals(subtotals: readonly Totals[]): Totals {
  return {
    hours: sumHours(subtotals.map((subtotal) => subtotal.hours)),
    overtime_hours: sumHours(subtotals.map((subtotal) => subtotal.overtime_hours)),
    pay: totalsByCurrency(subtotals.flatMap((subtotal) => subtotal.pay)),
    expenses: totalsByCurrency(subtotals.flatMap((subtotal) => subtotal.expenses)),
  };
}
