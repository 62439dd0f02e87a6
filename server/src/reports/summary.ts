import type { ReportFilter, reportRoutes, ReportSummary } from '@shoal/core/contract/reports';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { computeGroupPay, type FlatRateGroup, payOf, type PayTerms } from '@shoal/core/rules/pay';
import { addTotals, type Totals, totalsOf } from '@shoal/core/rules/totals';
import { and, desc, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { forEachBatch } from '../platform/db/cursor';
import { approvedIn, assignmentsIn, buildEntryScope, selectApprovedWork } from './scope';
import { HAS_FLAT_RATE, type PackedWork, unpackWork } from './sums';
import { sumHoursByWeek } from './weekly-hours';

/**
 * Most assignments have a flat rate. Grouping them leaves at most 100 rows per rate. `order by id` makes the
 * lookups follow the order of the entries' index.
 */
async function sumFlatRatePay(db: Db, caller: Staff, filter: ReportFilter): Promise<Totals> {
  const { rows } = await db.execute<FlatRateGroup & Record<string, unknown>>(sql`
    select hourly_rate, currency, hours % 1 as fractional_hours, sum(hours) as hours, count(*)::int as assignment_count
    from (
      select id, hourly_rate, currency from assignments
      where ${assignmentsIn(caller, filter)} and ${HAS_FLAT_RATE} order by id
    ) assignments, lateral (
      select sum(hours) as hours from time_entries
      where assignment_id = assignments.id and ${approvedIn(timeEntries, filter)}
    ) approved
    where hours > 0
    group by 1, 2, 3`);
  return totalsOf(
    rows.map((group) => {
      const { hours, currency } = group;
      return { hours, overtime_hours: '0', pay: computeGroupPay(group), currency, expenses: [] };
    }),
  );
}

async function sumVariableRatePay(db: Db, caller: Staff, filter: ReportFilter): Promise<Totals> {
  const query = sql<PayTerms & { work: PackedWork }>`
    select hourly_rate, rates, overtime, assignments.currency, week_starts_on, ${selectApprovedWork(filter)} as work
    from assignments join companies on companies.id = assignments.company_id
    where ${assignmentsIn(caller, filter)} and not ${HAS_FLAT_RATE}`;
  let totals = totalsOf([]);
  await forEachBatch(db, query, (rows) => {
    const lines = rows.flatMap((row) => {
      const { hours, overtime_hours, pay, bands } = payOf(row, unpackWork(row.work), filter.from);
      return bands.length > 0 ? { hours, overtime_hours, pay, currency: row.currency, expenses: [] } : [];
    });
    totals = addTotals([totals, totalsOf(lines)]);
  });
  return totals;
}

export function sumExpensesByCategory(
  db: Db,
  caller: Staff,
  filter: ReportFilter,
): Promise<ReportSummary['categories']> {
  const amount = sql<string>`sum(${expenses.amount})`;
  return db
    .select({ category: expenses.category, currency: expenses.currency, amount })
    .from(expenses)
    .where(and(buildEntryScope(expenses, caller, filter), approvedIn(expenses, filter)))
    .groupBy(expenses.currency, expenses.category)
    .orderBy(expenses.currency, desc(amount));
}

export const getSummary: Handler<typeof reportRoutes.summary> = async ({ db, caller }, filter) => {
  const [flatRateTotals, variableRateTotals, weeklyHours, categories] = await Promise.all([
    sumFlatRatePay(db, caller, filter),
    sumVariableRatePay(db, caller, filter),
    sumHoursByWeek(db, caller, filter),
    sumExpensesByCategory(db, caller, filter),
  ]);
  return {
    ...addTotals([flatRateTotals, variableRateTotals]),
    ...weeklyHours,
    expenses: totalsByCurrency(categories),
    categories,
  };
};
