import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { Sheet } from '@/components/ui/Sheet';
import { useRead } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { InviteLink } from './InviteLink';

export function InviteLinkSheet({ pool, onClose }: { pool: Pool; onClose: () => void }): ReactElement {
  const link = useRead(poolRoutes.inviteLink, { id: pool.id });
  const create = useWrite(poolRoutes.createInviteLink);
  return (
    <Sheet open title={`Invite people to ${pool.name}`} onClose={onClose}>
      <Loadable query={link}>
        {({ url }) =>
          url ? (
            <InviteLink pool={pool} url={url} />
          ) : (
            <EmptyState
              icon={QrCode}
              title="This pool has no invite link"
              message="A link leads people through sign-up into the pool. It comes with a QR code and a poster."
              action={{ label: 'Create link', onPress: () => create({ id: pool.id }) }}
            />
          )
        }
      </Loadable>
    </Sheet>
  );
}
