import { approvalRoutes } from '@shoal/core/contract/approvals';
import { found } from '@shoal/core/errors';
import { checkDecidable, OUTCOMES } from '@shoal/core/rules/approvals';
import { getDayTotal } from '@shoal/core/rules/timesheets';
import { getAssignment } from './assignments';
import { buildPage, defineEndpoint, matchesFilter, matchesSearch, type RequestContext } from './endpoint';
import { isTimeEntry, listEntries } from './entries';
import type { Row } from './store';

/** An admin decides any entry of the company, and a recruiter those of the assignments that they approve. */
export function listDecidableEntries(context: RequestContext): Row<'entries'>[] {
  const { id, role } = context.caller;
  return listEntries(context).filter(
    ({ assignment_id }) => role === 'admin' || getAssignment(context, assignment_id).approver_id === id,
  );
}

function buildQueuedEntry(context: RequestContext, entry: Row<'entries'>) {
  const { id, talent_id, talent_name, job_title, week_starts_on } = getAssignment(
    context,
    entry.assignment_id,
  );
  const queueFields = { talent_id, talent_name, job_title, week_starts_on, since: entry.updated_at };
  if (!isTimeEntry(entry))
    return { ...entry, ...queueFields, kind: 'expense' as const, likely_duplicate: false };
  const countedEntries = listEntries(context, { assignment_id: id }).filter(
    ({ status }) => status !== 'rejected',
  );
  const day_hours = getDayTotal(entry.work_date, countedEntries.filter(isTimeEntry)) ?? entry.hours;
  return { ...entry, ...queueFields, kind: 'time' as const, day_hours };
}

export const approvalEndpoints = [
  defineEndpoint(approvalRoutes.list, (input, context) => {
    const entries = listDecidableEntries(context)
      .filter(({ status, pay_run_id }) => status === input.status && pay_run_id === null)
      .filter(({ assignment_id }) => matchesFilter(assignment_id, input.assignment_id))
      .filter(({ assignment_id }) =>
        matchesFilter(getAssignment(context, assignment_id).job_id, input.job_id),
      )
      .map((entry) => buildQueuedEntry(context, entry))
      .filter(({ talent_name }) => matchesSearch(talent_name, input.name));
    return buildPage(entries.reverse(), input);
  }),

  defineEndpoint(approvalRoutes.decide, ({ time_entry_ids, expense_ids, decision, reason }, context) => {
    const decidableEntries = listDecidableEntries(context);
    const entries = [...time_entry_ids, ...expense_ids].map((entryId) =>
      found(
        decidableEntries.find(({ id }) => id === entryId),
        'entry',
      ),
    );
    for (const { status } of entries) checkDecidable(status, decision);

    const undecidedEntries = entries.filter(({ status }) => status === 'submitted');
    const changes = {
      status: OUTCOMES[decision],
      reject_reason: decision === 'reject' ? reason : null,
      updated_at: context.now,
    };
    for (const entry of undecidedEntries) Object.assign(entry, changes);
    return { changed: undecidedEntries.length };
  }),
];
