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
