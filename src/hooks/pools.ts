import { type Member, type Pool, poolRoutes } from '@shoal/core/contract/pools';
import { LIMITS } from '@shoal/core/limits';
import type { MemberDecision, MemberStatus } from '@shoal/core/rules/membership';
import { formatPersonCount } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { patchPages, useWrite } from './writes';

export type DecideMembers = (members: Member[], decision: MemberDecision) => Promise<void>;

export function getRemovalLabels(status: MemberStatus): { verb: string; pastTense: string } {
  return status === 'requested'
    ? { verb: 'Decline', pastTense: 'Declined' }
    : { verb: 'Remove', pastTense: 'Removed' };
}

/** Approves, declines or removes members whose current status is `status`. */
export function useMemberDecision(pool: Pool, status: MemberStatus): DecideMembers {
  const setMembers = useWrite(poolRoutes.setMembers, {
    optimistic: (cache, { id, user_ids }) =>
      patchPages(cache, poolRoutes.members, { id, status }, (members) =>
        members.filter(({ user_id }) => !user_ids.includes(user_id)),
      ),
  });
  const { verb, pastTense } = getRemovalLabels(status);

  return async (members, decision) => {
    const user_ids = members.slice(0, LIMITS.batch).map(({ user_id }) => user_id);
    const subject = members.length === 1 ? members[0]?.display_name : formatPersonCount(user_ids.length);
    const confirmation = {
      title: `${verb} ${subject}?`,
      message:
        status === 'invited'
          ? `Their invitation to ${pool.name} ends.`
          : `They are told, and will need your approval to join ${pool.name} later.`,
      confirmLabel: verb,
      destructive: true,
    };
    if (decision === 'removed' && !(await confirm(confirmation))) return;

    const { changed_count } = await setMembers({
      id: pool.id,
      user_ids,
      status: decision,
      from_status: status,
    });
    const outcome = decision === 'member' ? 'Approved' : pastTense;
    if (changed_count === user_ids.length) toast(`${outcome} ${subject}.`);
    else
      toast(
        `${outcome} ${changed_count} of ${user_ids.length}. The rest had left, or a colleague decided first.`,
        {
          tone: 'warn',
        },
      );
  };
}
