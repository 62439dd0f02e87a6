import type { PayLine } from '@shoal/core/contract/reports';
import type { Money } from '@shoal/core/rules/money';
import { type CsvColumns, fieldColumns } from '../platform/csv';
import { expenseColumns } from '../reports/exports';

export type AtOneRate<Line extends PayLine> = Line & { hourly_rate?: string };

/** A row for each of a line's rates, so that every row can be checked by hand. The expenses go on the first. */
export function rowsByRate<Line extends PayLine>(line: Line): AtOneRate<Line>[] {
  if (line.bands.length === 0) return [line];
  return line.bands.map((band, index) => ({ ...line, ...band, expenses: index === 0 ? line.expenses : [] }));
}

export function figureColumns(spent: readonly Money[]): CsvColumns<AtOneRate<PayLine>> {
  return {
    ...fieldColumns('regular_hours', 'overtime_hours', 'hourly_rate', 'pay', 'currency'),
    ...expenseColumns(spent),
  };
}
