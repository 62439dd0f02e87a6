import type { ReportLine, reportRoutes } from '@shoal/core/contract/reports';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { payOf } from '@shoal/core/rules/pay';
import type { DateRange } from '@shoal/core/rules/periods';
import { and, between } from 'drizzle-orm';
import { isWaiting } from '../approvals/states';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { readPayeeIdPage, readPayees } from './payees';
import { approvedIn, buildReportPayeeFilter, selectApprovedWork } from './scope';
import { selectExpenseTotals, selectTotalHours } from './sums';

export async function readReportLines(
  db: Db,
  assignmentIds: string[],
  dateRange: DateRange,
): Promise<ReportLine[]> {
  const { from, to } = dateRange;
  const payees = await readPayees(db, assignmentIds, {
    work: selectApprovedWork(dateRange),
    submitted_hours: selectTotalHours(and(isWaiting(timeEntries), between(timeEntries.work_date, from, to))),
    expenses: selectExpenseTotals(approvedIn(expenses, dateRange)),
  });
  return payees.map((payee) => ({
    assignment_id: payee.assignment_id,
    talent_id: payee.talent_id,
    talent_name: payee.talent_name,
    job_title: payee.job_title,
    currency: payee.currency,
    submitted_hours: payee.submitted_hours,
    expenses: totalsByCurrency(payee.expenses),
    ...payOf(payee, payee.work, from),
  }));
}

export const listLines: Handler<typeof reportRoutes.lines> = async ({ db, caller }, input) => {
  const { items, next_cursor } = await readPayeeIdPage(db, buildReportPayeeFilter(caller, input), input);
  return { items: await readReportLines(db, items, input), next_cursor };
};
