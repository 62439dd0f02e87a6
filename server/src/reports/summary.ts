import type { ReportFilter, reportRoutes, ReportSummary } from '@shoal/core/contract/reports';
import { weekStart } from '@shoal/core/rules/dates';
import { groupBy } from '@shoal/core/rules/groups';
import { sumHours } from '@shoal/core/rules/hours';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { payOf } from '@shoal/core/rules/pay';
import { addTotals, type Totals, totalsOf } from '@shoal/core/rules/totals';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isApproved } from '../approvals/states';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { listIds, readInBatches } from './batches';
import { PAY_TERMS_COLUMNS } from './payees';
import { approvedIn, assignmentsIn, entriesIn, selectApprovedWork, timeClaimedIn } from './scope';

async function sumBatchPay(db: Db, assignmentIds: string[], filter: ReportFilter): Promise<Totals> {
  const rows = await db
    .select({ ...PAY_TERMS_COLUMNS, work: selectApprovedWork(filter) })
    .from(assignments)
    .innerJoin(companies, eq(companies.id, assignments.company_id))
    .where(isAnyOf(assignments.id, assignmentIds));
  return totalsOf(
    rows.map((row) => {
      const { hours, overtime_hours, pay } = payOf(row, row.work, filter.from);
      return { hours, overtime_hours, pay, currency: row.currency, expenses: [] };
    }),
  );
}

async function sumPay(db: Db, caller: Staff, filter: ReportFilter): Promise<Totals> {
  const assignmentIds = await listIds(
    db,
    sql`select id from assignments where ${assignmentsIn(caller, filter)}`,
  );
  const subtotals = readInBatches(assignmentIds, (batchIds) => sumBatchPay(db, batchIds, filter));
  let totals = totalsOf([]);
  for await (const subtotal of subtotals) totals = addTotals([totals, subtotal]);
  return totals;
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

export const getSummary: Handler<typeof reportRoutes.summary> = async ({ db, caller }, filter) => {
  const [totals, weeklyHours, categories] = await Promise.all([
    sumPay(db, caller, filter),
    hoursByWeek(db, caller, filter),
    expensesByCategory(db, caller, filter),
  ]);
  return { ...totals, ...weeklyHours, expenses: totalsByCurrency(categories), categories };
};
