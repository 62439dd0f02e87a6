import { importRoutes } from '@shoal/core/contract/imports';
import { type Pool, poolRoutes } from '@shoal/core/contract/pools';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useState } from 'react';
import { buildImportAction } from '@/components/imports/labels';
import { type Action, Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useLayout } from '@/hooks/ui/layout';
import { useDownload, useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { InviteLinkSheet } from './InviteLinkSheet';
import { PoolEditor } from './PoolEditor';

/** Opens `InviteLinkSheet` through a URL parameter, so any component on the pool page can use it. */
export const INVITE_ACTION = {
  label: 'Invite people',
  icon: QrCode,
  onPress: (): void => router.setParams({ invite: 'link' }),
} satisfies Action;

export function StaffPoolActions({ pool }: { pool: Pool }): ReactElement {
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const { isPhone } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const exportMembers = useDownload(importRoutes.exportMembers);
  const importAction = buildImportAction(pool.id);
  return (
    <>
      {!isPhone && <Button {...importAction} variant="secondary" small />}
      {isPhone ? <IconButton {...INVITE_ACTION} /> : <Button {...INVITE_ACTION} variant="secondary" small />}
      <Menu
        label="Pool actions"
        items={[
          { label: 'Edit pool', icon: Pencil, onPress: () => setIsEditing(true) },
          { label: 'Search by skill', icon: UserSearch, href: `/talent?pool_id=${pool.id}` },
          isPhone && importAction,
          { label: 'Export members', icon: Download, onPress: () => exportMembers({ id: pool.id }) },
        ]}
      />
      {isEditing && <PoolEditor pool={pool} onClose={() => setIsEditing(false)} />}
      {!!invite && <InviteLinkSheet pool={pool} onClose={() => router.setParams({ invite: undefined })} />}
    </>
  );
}

export function MemberPoolActions({ pool }: { pool: Pool }): ReactElement {
  const leave = useWrite(poolRoutes.leave);

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Leave ${pool.name}?`,
      message: `You will no longer see its jobs, events and news.${pool.is_open ? '' : ' Coming back needs approval.'} Your assignments carry on.`,
      confirmLabel: 'Leave pool',
      destructive: true,
    });
    if (!isConfirmed) return;
    await leave({ id: pool.id });
    toast(`You left ${pool.name}.`);
  }

  return (
    <Menu
      label="Pool actions"
      items={[{ label: 'Leave pool', icon: LogOut, destructive: true, onPress: confirmLeave }]}
    />
  );
}
