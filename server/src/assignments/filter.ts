import { and, eq, type SQL } from 'drizzle-orm';
import { isNamed } from '../accounts/queries';
import type { Bindable } from '../platform/db/placeholders';
import { assignments } from './schema';

interface AssignmentFilter {
  assignment_id?: Bindable;
  job_id?: Bindable;
  approver_id?: Bindable;
  talent_id?: Bindable;
  /** From `toNameQuery`, for the talent's name. */
  nameQuery?: Bindable;
}

/** A condition on `assignments`, or undefined if `filter` has no value. It includes no access check. */
export function buildAssignmentFilter(filter: AssignmentFilter): SQL | undefined {
  const { assignment_id, job_id, approver_id, talent_id, nameQuery } = filter;
  return and(
    job_id ? eq(assignments.job_id, job_id) : undefined,
    approver_id ? eq(assignments.approver_id, approver_id) : undefined,
    talent_id ? eq(assignments.talent_id, talent_id) : undefined,
    assignment_id ? eq(assignments.id, assignment_id) : undefined,
    isNamed(assignments.talent_id, nameQuery),
  );
}
