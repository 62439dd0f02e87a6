import { blockRoutes, type ThreadDetail } from '@shoal/core/contract/messages';
import { isStaff } from '@shoal/core/rules/access';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Menu } from '@/components/ui/Menu';
import { useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';
import { useUser } from '@/stores/session';

interface Props {
  thread: ThreadDetail;
  canReport: boolean;
  onReport: () => void;
}

export function ConversationMenu({
  thread: { other, closed_reason },
  canReport,
  onReport,
}: Props): ReactElement {
  const blockUser = useWrite(blockRoutes.add);
  const unblockUser = useWrite(blockRoutes.remove);
  const canViewProfile = isStaff(useUser().role) && other.role === 'talent' && !closed_reason;

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Block ${other.display_name}?`,
      message:
        'Neither of you will be able to write to the other. They get no notice of it, and you can undo it.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isConfirmed) await blockUser({ user_id: other.id });
  }

  return (
    <Menu
      label="Conversation options"
      items={[
        canViewProfile && { label: 'View profile', icon: User, href: `/talent/${other.id}` },
        canReport && { label: 'Report a message', icon: Flag, onPress: onReport },
        closed_reason === 'blocked_by_you'
          ? { label: 'Unblock', icon: Ban, onPress: () => unblockUser({ user_id: other.id }) }
          : { label: 'Block', icon: Ban, destructive: true, onPress: confirmBlock },
      ]}
    />
  );
}
