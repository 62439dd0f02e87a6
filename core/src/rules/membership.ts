import { invalid, stale } from '../errors';

/** "invited" is a person whom the company imported, and who has not agreed to join yet. */
export const MEMBER_STATUSES = ['invited', 'requested', 'member', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** Someone whom staff removed needs approval to return, even to an open pool, however often they ask. */
export function statusAfterJoining(
  pool: { is_open: boolean },
  membership: { status: MemberStatus; was_removed: boolean } | undefined,
): MemberStatus {
  if (membership?.status === 'member') return 'member';
  return pool.is_open && !membership?.was_removed ? 'member' : 'requested';
}

/** The statuses that staff can set. Declining a request sets "removed". */
export const MEMBER_DECISIONS = ['member', 'removed'] as const;
export type MemberDecision = (typeof MEMBER_DECISIONS)[number];

/** Staff can remove from any `status`, but can approve only from "requested". */
export function isDecisionApplicable(status: MemberStatus, decision: MemberDecision): boolean {
  return decision === 'member' ? status === 'requested' : status !== 'removed';
}

/** Throws unless `decision` applies to `status`. Repeating a decision is idempotent. */
export function validateMemberDecision(status: MemberStatus, decision: MemberDecision): void {
  if (status === decision || isDecisionApplicable(status, decision)) return;
  throw status === 'invited'
    ? invalid('An invited person becomes a member only by accepting.', 'status')
    : stale('This person is not asking to join now.');
}
