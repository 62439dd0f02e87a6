import { companyRoutes, type StaffInvitation } from '@shoal/core/contract/companies';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Loadable } from '@/components/ui/Loadable';
import { Menu } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAllPages } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatRelative } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { InviteRecruiter, useInviteRecruiter } from './InviteRecruiter';

function InvitationRow({
  invitation: { id, email, expires_at },
}: {
  invitation: StaffInvitation;
}): ReactElement {
  const invite = useInviteRecruiter();
  const withdraw = useWrite(companyRoutes.withdrawInvitation);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Withdraw this invitation?',
      message: `${email} will no longer be able to join your company.`,
      confirmLabel: 'Withdraw',
      destructive: true,
    });
    if (isConfirmed) await withdraw({ id });
  }

  return (
    <Row
      title={email}
      subtitle={`Expires ${formatRelative(expires_at)}`}
      leading={<IconTile icon={Mail} tone="info" />}
      actions={
        <Menu
          label={`Actions for ${email}`}
          items={[
            { label: 'Send again', icon: Send, onPress: () => invite(email) },
            { label: 'Withdraw', icon: X, destructive: true, onPress: confirmWithdrawal },
          ]}
        />
      }
    />
  );
}

export function PendingInvitations(): ReactElement {
  const query = useAllPages(companyRoutes.invitations, {});
  return (
    <Section title="Invitations">
      <InviteRecruiter />
      <Loadable query={query} skeleton={<Skeleton rows={1} />}>
        {(invitations) =>
          invitations.length > 0 && (
            <Card className="gap-0 p-2">
              {invitations.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </Card>
          )
        }
      </Loadable>
    </Section>
  );
}
