import type { ReportFilter } from '@shoal/core/contract/reports';
import type { Work } from '@shoal/core/rules/pay';
import type { DateRange } from '@shoal/core/rules/periods';
import { and, between, eq, gte, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { toNameQuery } from '../accounts/queries';
import { isApproved, isClaimed } from '../approvals/states';
import { buildAssignmentFilter } from '../assignments/filter';
import { assignments } from '../assignments/schema';
import type { EntryTable } from '../entries/access';
import { dateColumn } from '../entries/queries';
import { expenses, timeEntries } from '../entries/schema';
import type { PayeeFilter } from './payees';
import { selectWork } from './sums';

function buildOptionalFilter({ name, ...filter }: ReportFilter): SQL | undefined {
  return buildAssignmentFilter({ nameQuery: toNameQuery(name), ...filter });
}

export function isCompanyWide(filter: ReportFilter): boolean {
  return !buildOptionalFilter(filter);
}

export function assignmentsIn(caller: Staff, filter: ReportFilter): SQL | undefined {
  return and(
    eq(assignments.company_id, caller.company_id),
    lte(assignments.start_date, filter.to),
    gte(assignments.end_date, filter.from),
    buildOptionalFilter(filter),
  );
}

/** Matches the entries of the filter's assignments. As an array, their ids are selected once per statement. */
export function buildEntryScope(table: EntryTable, caller: Staff, filter: ReportFilter): SQL {
  if (isCompanyWide(filter)) return eq(table.company_id, caller.company_id);
  return sql`${table.assignment_id} = any(array(select id from assignments where ${assignmentsIn(caller, filter)}))`;
}

export function approvedIn(table: EntryTable, { from, to }: DateRange): SQL | undefined {
  return and(isApproved(table), between(dateColumn(table), from, to));
}

function timeClaimedIn({ from, to }: DateRange): SQL | undefined {
  return and(isClaimed(timeEntries), between(timeEntries.work_date, from, to));
}

/** With overtime, includes the six days before `from`, which count towards the first week's threshold. */
export function selectApprovedWork({ from, to }: DateRange): SQL<Work[]> {
  const firstDate = sql`${from}::date - case when ${assignments.overtime} is null then 0 else 6 end`;
  return selectWork(and(isApproved(timeEntries), between(timeEntries.work_date, firstDate, to)));
}

/** `offset 0` keeps this an index probe per assignment. Without it the planner may scan every company's entries. */
function hasEntry(table: EntryTable, condition: SQL | undefined): SQL {
  return sql`exists (select from ${table} where ${table.assignment_id} = ${assignments.id} and ${condition} offset 0)`;
}

/** Matches the assignments that have a line in the report. */
export function buildReportPayeeFilter(caller: Staff, filter: ReportFilter): PayeeFilter {
  return {
    scope: assignmentsIn(caller, filter),
    postFilter: or(
      hasEntry(timeEntries, timeClaimedIn(filter)),
      hasEntry(expenses, approvedIn(expenses, filter)),
    ),
  };
}
