import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useWholeList } from '@/hooks/reads';
import { PoolInvitationPanel } from './PoolInvitationPanel';

/** The pool invitations of a user who has no role yet. Each one opens a prefilled onboarding. */
export function NewUserInvitations(): ReactElement | null {
  const invitations = useWholeList(poolInvitationRoutes.list, {});
  if (invitations.length === 0) return null;
  return (
    <>
      {invitations.map((invitation) => (
        <PoolInvitationPanel
          key={invitation.id}
          invitation={invitation}
          primaryAction={{ label: 'Check my profile', href: `/onboarding?invitation_id=${invitation.id}` }}
        >
          <Text variant="small">
            It has started a profile for you from its own records. You join once you have checked it.
          </Text>
        </PoolInvitationPanel>
      ))}
      <Text variant="overline" className="text-center">
        Or
      </Text>
    </>
  );
}
