import type { Assignment } from '@shoal/core/contract/assignments';
import { found } from '@shoal/core/errors';
import { spellDate } from '@shoal/core/rules/dates';
import { type Overtime, rateOn } from '@shoal/core/rules/pay';
import { overtimeInWords, withRate } from '@shoal/core/rules/pay-terms';

export interface TermChange {
  /** The assignment with its new `rates` and `overtime`. */
  assignment: Assignment;
  /** The body of the talent's notice. */
  message: string;
}

function buildRateChange(assignment: Assignment, fromDate: string): TermChange {
  const rate = `${rateOn(assignment, fromDate)} ${assignment.currency}`;
  return { assignment, message: `From ${spellDate(fromDate)} your rate is ${rate} an hour.` };
}

export function buildRateAddition(assignment: Assignment, rate: Parameters<typeof withRate>[1]): TermChange {
  return buildRateChange({ ...assignment, rates: withRate(assignment, rate) }, rate.from_date);
}

export function buildRateRemoval(assignment: Assignment, fromDate: string): TermChange {
  const removedRate = found(
    assignment.rates.find((rate) => rate.from_date === fromDate),
    'rate',
  );
  const rates = assignment.rates.filter((rate) => rate !== removedRate);
  return buildRateChange({ ...assignment, rates }, fromDate);
}

export function buildOvertimeChange(assignment: Assignment, overtime: Overtime | null): TermChange {
  return {
    assignment: { ...assignment, overtime },
    message: overtime
      ? `Overtime is ${overtimeInWords(overtime)}.`
      : 'Overtime is off: every hour is paid at your rate.',
  };
}
