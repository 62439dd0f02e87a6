import type { Member } from '@shoal/core/contract/pools';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { type DecideMembers, getRemovalLabels } from '@/hooks/pools';
import { formatCount } from '@/lib/format';

interface Props {
  /** All must have the same status. */
  members: Member[];
  decide: DecideMembers;
  /** Appends `members.length` to the button labels. */
  showCount?: boolean;
}

export function MemberDecisions({ members, decide, showCount }: Props): ReactElement | null {
  const status = members[0]?.status;
  if (!status) return null;
  const formatLabel = (verb: string): string => (showCount ? `${verb} ${formatCount(members.length)}` : verb);
  return (
    <>
      <Button
        label={formatLabel(getRemovalLabels(status).verb)}
        variant="danger"
        small
        onPress={() => decide(members, 'removed')}
      />
      {status === 'requested' && (
        <Button label={formatLabel('Approve')} small onPress={() => decide(members, 'member')} />
      )}
    </>
  );
}
