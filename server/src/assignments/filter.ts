import { and, eq, type SQL } from 'drizzle-orm';
import { isNamed } from '../accounts/queries';
import { assignments } from './schema';

interface AssignmentFilter {
  assignment_id?: string;
  job_id?: string;
  approver_id?: string;
  talent_id?: string;
  /** The talent's name. */
  name?: string;
}

/** A condition on `assignments`, or undefined if `filter` has no value. It includes no access check. */
export function buildAssignmentFilter(filter: AssignmentFilter): SQL | undefined {
  const { assignment_id, job_id, approver_id, talent_id, name } = filter;
  return and(
    job_id ? eq(assignments.job_id, job_id) : undefined,
    approver_id ? eq(assignments.approver_id, approver_id) : undefined,
    talent_id ? eq(assignments.talent_id, talent_id) : undefined,
    assignment_id ? eq(assignments.id, assignment_id) : undefined,
    isNamed(assignments.talent_id, name),
  );
}
