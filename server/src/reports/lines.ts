import type { Page } from '@shoal/core/contract/fields';
import type { ReportFilter, ReportLine, reportRoutes } from '@shoal/core/contract/reports';
import { sumHours } from '@shoal/core/rules/hours';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { payOf } from '@shoal/core/rules/pay';
import { and } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isApproved } from '../approvals/states';
import { assignments } from '../assignments/schema';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import type { Paging } from '../platform/db/keyset';
import { isAmong, pageOfPayees, type Payee } from './payees';
import { approvedIn, reportedIn, timePricedIn } from './scope';
import { sumExpenses, sumWork } from './sums';

export async function linesOf(db: Db, payees: Payee[], filter: ReportFilter): Promise<ReportLine[]> {
  const [workOf, expensesOf] = await Promise.all([
    sumWork(db, and(isAmong(payees, assignments.id), timePricedIn(filter)), isApproved(timeEntries)),
    sumExpenses(db, and(isAmong(payees, expenses.assignment_id), approvedIn(expenses, filter))),
  ]);
  return payees.map((payee) => {
    const work = workOf(payee.assignment_id);
    const approved = work.filter(({ marked }) => marked);
    return {
      ...payee,
      ...payOf(payee, approved, filter.from),
      submitted_hours: sumHours(work.filter(({ marked }) => !marked).map(({ hours }) => hours)),
      expenses: totalsByCurrency(expensesOf(payee.assignment_id)),
    };
  });
}

export async function pageOfLines(
  db: Db,
  caller: Staff,
  filter: ReportFilter,
  paging: Paging,
): Promise<Page<ReportLine>> {
  const { items, next_cursor } = await pageOfPayees(db, reportedIn(caller, filter), paging);
  return { items: await linesOf(db, items, filter), next_cursor };
}

export const listLines: Handler<typeof reportRoutes.lines> = ({ db, caller }, input) =>
  pageOfLines(db, caller, input, input);
