import type { ReportFilter, reportRoutes, ReportSummary } from '@shoal/core/contract/reports';
import { weekStart } from '@shoal/core/rules/dates';
import { groupBy } from '@shoal/core/rules/groups';
import { sumHours } from '@shoal/core/rules/hours';
import { payFor, totalsByCurrency } from '@shoal/core/rules/money';
import { type Line, totalsOf } from '@shoal/core/rules/totals';
import { and, desc, not, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isApproved } from '../approvals/states';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { linesOf } from './lines';
import { batchesOfPayees } from './payees';
import { approvedIn, assignmentsIn, entriesIn, timeClaimedIn } from './scope';
import { HAS_ONE_PRICE } from './sums';

/** Most assignments have one price, and need no more than one sum each. */
async function linesAtOnePrice(db: Db, caller: Staff, filter: ReportFilter): Promise<Line[]> {
  const { rows } = await db.execute<{ hours: string; hourly_rate: string; currency: string }>(sql`
    select hours, hourly_rate, currency from (
      select assignment_id, sum(hours) as hours from time_entries
      where ${and(entriesIn(timeEntries, caller, filter), approvedIn(timeEntries, filter))} group by 1
    ) worked join assignments on assignments.id = assignment_id where ${HAS_ONE_PRICE}`);
  return rows.map(({ hours, hourly_rate, currency }) => ({
    hours,
    overtime_hours: '0',
    pay: payFor(hours, hourly_rate, currency),
    currency,
    expenses: [],
  }));
}

async function linesPricedByDay(db: Db, caller: Staff, filter: ReportFilter): Promise<Line[]> {
  const lines: Line[] = [];
  for await (const payees of batchesOfPayees(db, and(assignmentsIn(caller, filter), not(HAS_ONE_PRICE)))) {
    lines.push(...(await linesOf(db, payees, filter)));
  }
  return lines;
}

async function hoursByWeek(
  db: Db,
  caller: Staff,
  filter: ReportFilter,
): Promise<Pick<ReportSummary, 'weeks' | 'submitted_hours'>> {
  const { rows } = await db.execute<{
    work_date: string;
    approved: boolean;
    hours: string;
    week_starts_on: number;
  }>(sql`
    select work_date, ${isApproved(timeEntries)} as approved, sum(hours) as hours,
      (select week_starts_on from companies where id = ${caller.company_id})
    from time_entries where ${and(entriesIn(timeEntries, caller, filter), timeClaimedIn(filter))}
    group by 1, 2 order by 1`);
  const total = (days: typeof rows): string => sumHours(days.map(({ hours }) => hours));
  const weeks = groupBy(
    rows.filter(({ approved }) => approved),
    (day) => weekStart(day.work_date, day.week_starts_on),
  );
  return {
    weeks: [...weeks].map(([week_start, days]) => ({ week_start, hours: total(days) })),
    submitted_hours: total(rows.filter(({ approved }) => !approved)),
  };
}

export function expensesByCategory(
  db: Db,
  caller: Staff,
  filter: ReportFilter,
): Promise<ReportSummary['categories']> {
  const amount = sql<string>`sum(${expenses.amount})`;
  return db
    .select({ category: expenses.category, currency: expenses.currency, amount })
    .from(expenses)
    .where(and(entriesIn(expenses, caller, filter), approvedIn(expenses, filter)))
    .groupBy(expenses.currency, expenses.category)
    .orderBy(expenses.currency, desc(amount));
}

export const summarise: Handler<typeof reportRoutes.summary> = async ({ db, caller }, filter) => {
  const [atOnePrice, pricedByDay, hours, categories] = await Promise.all([
    linesAtOnePrice(db, caller, filter),
    linesPricedByDay(db, caller, filter),
    hoursByWeek(db, caller, filter),
    expensesByCategory(db, caller, filter),
  ]);
  return {
    ...totalsOf([...atOnePrice, ...pricedByDay]),
    ...hours,
    expenses: totalsByCurrency(categories),
    categories,
  };
};
