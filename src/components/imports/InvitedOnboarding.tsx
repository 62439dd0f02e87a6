import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import type { ReactElement } from 'react';
import { Onboarding } from '@/components/profiles/Onboarding';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useAllPages } from '@/hooks/reads';
import { showRefusal } from '@/hooks/ui/busy-press';
import { useWrite } from '@/hooks/writes';
import { today } from '@/lib/today';
import { rememberDestination } from '@/stores/session';
import { toast } from '@/stores/toast';
import { formatAcceptance } from './labels';

export function InvitedOnboarding({ invitationId }: { invitationId: string }): ReactElement {
  const query = useAllPages(poolInvitationRoutes.list, {});
  const acceptInvitation = useWrite(poolInvitationRoutes.accept);
  if (!query.data) return <PendingScreen title="Set up your profile" back="/welcome" query={query} />;
  const invitation = query.data.find(({ id }) => id === invitationId);
  if (!invitation) return <Onboarding />;

  const joinPools = async (): Promise<void> => {
    await acceptInvitation({ id: invitationId });
    rememberDestination(`/pools/${invitation.pools[0]?.id}`);
    toast(formatAcceptance(invitation));
  };

  return (
    <Onboarding
      initialValues={{ ...invitation.profile, available_from: invitation.profile.available_from ?? today() }}
      subtitle={`Prefilled by ${invitation.company_name}`}
      finishLabel="Finish and join"
      // A failure must not block sign-up: the profile is saved, and Home still lists the invitation.
      onSaved={() => joinPools().catch(showRefusal)}
    />
  );
}
