import { type PoolInvitation, poolInvitationRoutes } from '@shoal/core/contract/imports';
import { profileRoutes } from '@shoal/core/contract/profiles';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { PoolInvitationPanel } from '@/components/imports/PoolInvitationPanel';
import { TalentInvitation } from '@/components/imports/TalentInvitation';
import { Identity } from '@/components/profiles/Identity';
import { SkillLevels } from '@/components/profiles/SkillLevels';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { LoadableRecord } from '@/components/ui/LoadableGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAllPages, useRead } from '@/hooks/reads';
import { useUser } from '@/stores/session';

interface Props {
  invitations: PoolInvitation[];
}

function TalentInvitations({ invitations }: Props): ReactElement {
  return (
    <Loadable query={useRead(profileRoutes.mine, {})}>
      {(profile) => (
        <>
          {invitations.map((invitation) => (
            <TalentInvitation key={invitation.id} invitation={invitation} ownProfile={profile} />
          ))}
          <Section title="Your profile" action={{ label: 'Edit', href: '/edit-profile' }}>
            <Identity person={profile} />
          </Section>
          <SkillLevels skills={profile.skills} />
        </>
      )}
    </Loadable>
  );
}

function StaffInvitations({ invitations }: Props): ReactElement[] {
  return invitations.map((invitation) => (
    <PoolInvitationPanel key={invitation.id} invitation={invitation}>
      <Banner message="This is an employer’s account, so it cannot join a pool." />
    </PoolInvitationPanel>
  ));
}

export default function Invitations(): ReactElement {
  const { role, email } = useUser();
  const query = useAllPages(poolInvitationRoutes.list, {});
  const InvitationList = role === 'talent' ? TalentInvitations : StaffInvitations;
  return (
    <Screen title="Invitations" back="/" onRefresh={query.refetch}>
      <LoadableRecord query={query}>
        {(invitations) =>
          invitations.length > 0 ? (
            <InvitationList invitations={invitations} />
          ) : (
            <EmptyState
              icon={MailOpen}
              title="No invitations are waiting"
              message={`You are signed in as ${email}. An invitation shows only for the address that it was sent to.`}
              action={{ label: 'See pools', href: '/pools' }}
            />
          )
        }
      </LoadableRecord>
    </Screen>
  );
}
