import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import { found } from '@shoal/core/errors';
import { assignmentStatus, checkDatesHoldEntries, inDays, NOTICE_DAYS } from '@shoal/core/rules/assignments';
import { checkPeriod, dateIn, daysBetween, spellDate } from '@shoal/core/rules/dates';
import { dateOf } from '@shoal/core/rules/entries';
import {
  buildPage,
  defineEndpoint,
  matchesFilter,
  matchesSearch,
  type RequestContext,
  type ServerContext,
} from './endpoint';
import { sendNoticeOnce } from './notices';
import type { Row } from './store';

export function buildAssignmentResponse({ store, now }: ServerContext, row: Row<'assignments'>): Assignment {
  const company = store.companies.getRow(row.company_id);
  const talent = store.users.getRow(row.talent_id);
  return {
    ...row,
    job_title: store.jobs.getRow(row.job_id).title,
    company_name: company.name,
    week_starts_on: company.week_starts_on,
    talent_name: talent.display_name,
    approver_name: store.users.getRow(row.approver_id).display_name,
    rates: [],
    overtime: null,
    status: assignmentStatus(row, now),
    is_frozen: talent.email === null,
  };
}

/** The caller's own assignments for talent, and their company's for staff. */
export function listAssignments(context: RequestContext): Assignment[] {
  const { store, caller } = context;
  return store.assignments
    .listRows(({ talent_id, company_id }) => talent_id === caller.id || company_id === caller.company_id)
    .map((row) => buildAssignmentResponse(context, row));
}

export function getAssignment(context: RequestContext, assignmentId: string): Assignment {
  return found(
    listAssignments(context).find(({ id }) => id === assignmentId),
    'assignment',
  );
}

export function hasWorkedWithCaller(context: RequestContext, talentId: string): boolean {
  return listAssignments(context).some(
    ({ talent_id, status }) => talent_id === talentId && status !== 'scheduled',
  );
}

export function listBoundaries({
  start_date,
  end_date,
}: Assignment): { boundary: 'starts' | 'ends'; date: string }[] {
  return [
    { boundary: 'starts', date: start_date },
    { boundary: 'ends', date: end_date },
  ];
}

/** The daily job: notifies the talent and the approver `NOTICE_DAYS` before each start and end date, and on that date. */
export function sendAssignmentNotices(context: ServerContext): void {
  for (const row of context.store.assignments.listRows()) {
    const assignment = buildAssignmentResponse(context, row);
    for (const { boundary, date } of listBoundaries(assignment)) {
      const daysLeft = daysBetween(dateIn(row.time_zone, context.now), date);
      if (daysLeft !== NOTICE_DAYS && daysLeft !== 0) continue;
      const titleSuffix = `${boundary} ${inDays(daysLeft)}`;
      const notice = { topic: 'assignments', body: spellDate(date) } as const;
      sendNoticeOnce(context, row.talent_id, {
        ...notice,
        title: `${assignment.job_title} ${titleSuffix}`,
        link: `/work?assignment=${row.id}`,
      });
      sendNoticeOnce(context, row.approver_id, {
        ...notice,
        title: `${assignment.talent_name}’s assignment ${titleSuffix}`,
        link: `/assignments/${row.id}`,
      });
    }
  }
}

export const assignmentEndpoints = [
  defineEndpoint(assignmentRoutes.list, (input, context) => {
    const filterNames = ['status', 'job_id', 'approver_id', 'talent_id'] as const;
    const assignments = listAssignments(context)
      .filter((assignment) => filterNames.every((name) => matchesFilter(assignment[name], input[name])))
      .filter(({ talent_name }) => matchesSearch(talent_name, input.q));
    return buildPage(assignments, input);
  }),

  defineEndpoint(assignmentRoutes.get, ({ id }, context) => getAssignment(context, id)),

  defineEndpoint(assignmentRoutes.overlaps, (input, context) => {
    const overlaps = listAssignments(context)
      .filter(({ talent_id }) => input.talent_ids.includes(talent_id))
      .filter(({ start_date, end_date }) => start_date <= input.end_date && end_date >= input.start_date);
    return buildPage(overlaps, input);
  }),

  defineEndpoint(assignmentRoutes.update, ({ id, ...changes }, context) => {
    const updated = checkPeriod({ ...getAssignment(context, id), ...changes });
    for (const entry of context.store.entries.listRows(({ assignment_id }) => assignment_id === id)) {
      checkDatesHoldEntries(updated, { first: dateOf(entry), last: dateOf(entry) });
    }
    return buildAssignmentResponse(context, Object.assign(context.store.assignments.getRow(id), changes));
  }),
];
