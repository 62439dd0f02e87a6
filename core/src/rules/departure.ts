import { invalid } from '../errors';

/** The responsibilities that a staff member must transfer before leaving. */
export interface Duties {
  has_colleagues: boolean;
  is_only_admin: boolean;
  /** Assignments that they approve and that have not ended. */
  running_assignments: number;
  /** Submitted entries on the assignments that they approve. */
  waiting_entries: number;
}

export function isSuccessorRequired(duties: Duties): boolean {
  const isApprover = duties.running_assignments > 0 || duties.waiting_entries > 0;
  return duties.has_colleagues && (duties.is_only_admin || isApprover);
}

/** Returns the message that blocks the last staff member from closing the company, if any. */
export function getClosureError(duties: Duties): string | undefined {
  return !duties.has_colleagues && duties.running_assignments > 0
    ? 'The company cannot close while an assignment is running. End its assignments, or invite a colleague to take over.'
    : undefined;
}

/** Enforces two invariants: a company has an admin, and a running assignment has an approver. */
export function validateDeparture(duties: Duties, successorId?: string | null): void {
  const closureError = getClosureError(duties);
  if (closureError) throw invalid(closureError);
  if (successorId || !isSuccessorRequired(duties)) return;
  throw invalid(
    `Choose a colleague to take over as ${duties.is_only_admin ? 'admin' : 'approver'}.`,
    'successor_id',
  );
}
