import type { MemberStatus } from '@shoal/core/rules/membership';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { INVITE_ACTION } from './PoolActions';

const SHARE_ACTION = { ...INVITE_ACTION, label: 'Share the invite link' };

const EMPTY_STATES = {
  member: {
    title: 'No members yet',
    message: 'People join from their list of pools, or through your link.',
    action: SHARE_ACTION,
  },
  requested: {
    title: 'No requests are waiting',
    message: 'You are told when someone asks to join.',
    action: SHARE_ACTION,
  },
  invited: { title: 'No invitations are waiting', action: SHARE_ACTION },
  removed: { title: 'Nobody was removed', message: 'People whom you remove or decline are listed here.' },
};

export function NoMembers({
  status,
  onClearSearch,
}: {
  status: MemberStatus;
  onClearSearch?: () => void;
}): ReactElement {
  return onClearSearch ? (
    <EmptyState
      icon={Search}
      tone="neutral"
      title="Nobody here has that name"
      action={{ label: 'Show everyone', onPress: onClearSearch }}
    />
  ) : (
    <EmptyState icon={Users} tone="neutral" {...EMPTY_STATES[status]} />
  );
}
