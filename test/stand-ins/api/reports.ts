import type { Assignment } from '@shoal/core/contract/assignments';
import {
  type NamedPayLine,
  type ReportFilter,
  type ReportLine,
  reportRoutes,
} from '@shoal/core/contract/reports';
import { weekStart } from '@shoal/core/rules/dates';
import { groupBy } from '@shoal/core/rules/groups';
import { sumHours } from '@shoal/core/rules/hours';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { payOf } from '@shoal/core/rules/pay';
import { totalsOf } from '@shoal/core/rules/totals';
import { stringify } from 'csv-stringify/sync';
import { getAssignment } from './assignments';
import { buildPage, defineEndpoint, type RequestContext } from './endpoint';
import { isExpense, isTimeEntry, listEntries } from './entries';
import { getOwnCompany } from './relationships';
import type { Row } from './store';

type EntryRow = Row<'entries'>;

const isApproved = ({ status }: EntryRow): boolean => status === 'approved';
const isSubmitted = ({ status }: EntryRow): boolean => status === 'submitted';
const sumEntryHours = (entries: EntryRow[]): string =>
  sumHours(entries.filter(isTimeEntry).map(({ hours }) => hours));

export function buildPayLine(assignment: Assignment, entries: EntryRow[]): NamedPayLine {
  return {
    ...assignment,
    ...payOf(assignment, entries.filter(isTimeEntry)),
    assignment_id: assignment.id,
    expenses: totalsByCurrency(entries.filter(isExpense)),
  };
}

function listReportLines(context: RequestContext, filter: ReportFilter): ReportLine[] {
  return [...groupBy(listEntries(context, filter), ({ assignment_id }) => assignment_id)].map(
    ([assignmentId, entries]) => ({
      ...buildPayLine(getAssignment(context, assignmentId), entries.filter(isApproved)),
      submitted_hours: sumEntryHours(entries.filter(isSubmitted)),
    }),
  );
}

export const reportEndpoints = [
  defineEndpoint(reportRoutes.lines, (input, context) => buildPage(listReportLines(context, input), input)),

  defineEndpoint(reportRoutes.summary, (filter, context) => {
    const entries = listEntries(context, filter);
    const approvedEntries = entries.filter(isApproved);
    const { week_starts_on } = getOwnCompany(context);
    const hoursByWeek = groupBy(approvedEntries.filter(isTimeEntry).reverse(), ({ work_date }) =>
      weekStart(work_date, week_starts_on),
    );
    const sumExpensesByCategory = groupBy(approvedEntries.filter(isExpense), ({ category }) => category);
    return {
      ...totalsOf(listReportLines(context, filter)),
      submitted_hours: sumEntryHours(entries.filter(isSubmitted)),
      weeks: [...hoursByWeek].map(([week_start, rows]) => ({ week_start, hours: sumEntryHours(rows) })),
      categories: [...sumExpensesByCategory].flatMap(([category, rows]) =>
        totalsByCurrency(rows).map((total) => ({ ...total, category })),
      ),
    };
  }),

  defineEndpoint(reportRoutes.linesCsv, (filter, context) => {
    const csv = stringify(listReportLines(context, filter), {
      header: true,
      columns: ['talent_name', 'job_title', 'hours', 'pay', 'currency'],
    });
    return { uri: `data:text/csv,${encodeURIComponent(csv)}`, name: 'report.csv', type: 'text/csv' };
  }),
];
