import { poolInvitationRoutes } from '@shoal/core/contract/imports';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useRead } from '@/hooks/reads';
import { formatPoolNames } from './labels';

export function InvitationBanners(): ReactElement {
  const { data } = useRead(poolInvitationRoutes.list, { limit: 2 });
  return (
    <>
      {data?.items.map((invitation) => (
        <Banner
          key={invitation.id}
          tone="accent"
          icon={MailOpen}
          message={`${invitation.company_name} invites you to ${formatPoolNames(invitation)}.`}
          action={{ label: 'Answer', href: '/invitations' }}
        />
      ))}
    </>
  );
}
