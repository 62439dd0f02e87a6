import { groupBy } from './groups';
import { type Money, totalsByCurrency } from './money';
import { addBands, buildPayBands, type Pay, type PayTerms, splitDays, type Work } from './pay';
import { type DateRange, monthOf, weekOf } from './periods';
import { subtractBands } from './settlement';

/** How far an entry has come, the farthest first. `sent` is in a closed pay run. */
export const EARNING_STAGES = ['sent', 'approved', 'submitted'] as const;
export type EarningStage = (typeof EARNING_STAGES)[number];

export const EARNING_PERIODS = ['week', 'month'] as const;
export type EarningPeriod = (typeof EARNING_PERIODS)[number];

interface Earned {
  terms: PayTerms;
  /** The terms as the last pay run found them. */
  sentTerms: PayTerms;
  work: readonly (Work & { stage: EarningStage })[];
  expenses: readonly (Money & { spent_on: string; stage: EarningStage })[];
}

export interface Earning extends Pay, DateRange {
  stage: EarningStage;
  expenses: Money[];
}

/**
 * One assignment's earnings in each period. A stage is what its hours add to the stages ahead of it, so that sent and
 * approved together are the figures of the company's report, and a raise not yet in a run shows as approved.
 */
export function computeEarnings({ terms, sentTerms, work, expenses }: Earned, by: EarningPeriod): Earning[] {
  const getPeriod = (date: string): DateRange =>
    by === 'week' ? weekOf(date, terms.week_starts_on) : monthOf(date);
  const expensesByPeriod = groupBy(expenses, (expense) => getPeriod(expense.spent_on).from);
  const layers = EARNING_STAGES.map((stage, index) => {
    const stageTerms = stage === 'sent' ? sentTerms : terms;
    const cumulativeWork = work.filter((entry) => EARNING_STAGES.indexOf(entry.stage) <= index);
    return {
      stage,
      stageTerms,
      days: groupBy(splitDays(stageTerms, cumulativeWork), (day) => getPeriod(day.work_date).from),
    };
  });
  const periodStarts = new Set([
    ...layers.flatMap(({ days }) => [...days.keys()]),
    ...expensesByPeriod.keys(),
  ]);

  return [...periodStarts].flatMap((start) => {
    const cumulativeBands = layers.map(({ stageTerms, days }) =>
      buildPayBands(stageTerms, days.get(start) ?? []),
    );
    return EARNING_STAGES.map((stage, index) => ({
      ...getPeriod(start),
      ...addBands(
        subtractBands(cumulativeBands[index] ?? [], cumulativeBands[index - 1] ?? [], terms.currency),
        terms.currency,
      ),
      stage,
      expenses: totalsByCurrency(
        expensesByPeriod.get(start)?.filter((expense) => expense.stage === stage) ?? [],
      ),
    })).filter((earning) => earning.bands.length + earning.expenses.length > 0);
  });
}
