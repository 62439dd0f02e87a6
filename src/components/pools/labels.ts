import type { PublicPool } from '@shoal/core/contract/pools';
import type { MemberStatus } from '@shoal/core/rules/membership';
import type { Tone } from '@/lib/theme';

export const MEMBER_PILLS: Record<MemberStatus, { label: string; tone: Tone }> = {
  invited: { label: 'Invited', tone: 'info' },
  requested: { label: 'Requested', tone: 'warn' },
  member: { label: 'Member', tone: 'good' },
  removed: { label: 'Removed', tone: 'neutral' },
};

export function getJoinLabel(pool: PublicPool & { status?: MemberStatus | null }): string {
  return pool.is_open && pool.status !== 'removed' ? 'Join' : 'Request to join';
}

export function formatJoinResult(pool: PublicPool, status: MemberStatus): string {
  return status === 'member' ? `You are in ${pool.name}.` : `Your request went to ${pool.company_name}.`;
}
