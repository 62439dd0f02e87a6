import type { Member } from '@shoal/core/contract/pools';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { DecideMembers } from '@/hooks/pools';
import { useLayout } from '@/hooks/ui/layout';
import { formatRelative } from '@/lib/format';
import { MEMBER_PILLS } from './labels';

export function MemberRow({ member, decide }: { member: Member; decide?: DecideMembers }): ReactElement {
  const { user_id, display_name: name, status, joined_at } = member;
  const { isPhone } = useLayout();
  return (
    <Row
      className="flex-1 gap-0"
      title={name}
      subtitle={[member.city, member.headline].filter(Boolean).join(' · ')}
      // On a phone, the checkbox of a row with `decide` takes the avatar's width.
      leading={!(isPhone && decide) && <Avatar name={name} />}
      onPress={status === 'removed' ? undefined : () => router.setParams({ person: user_id })}
      trailing={
        <>
          {!isPhone && !!joined_at && <Text variant="caption">{formatRelative(joined_at)}</Text>}
          {status === 'invited' && <Pill {...MEMBER_PILLS.invited} />}
        </>
      }
      actions={
        <View className="min-w-11 flex-row justify-end">
          {status === 'member' && <MessageButton userId={user_id} name={name} iconOnly />}
          {status === 'requested' && decide && (
            <>
              <IconButton
                label={`Decline ${name}`}
                icon={X}
                tone="bad"
                onPress={() => decide([member], 'removed')}
              />
              <IconButton
                label={`Approve ${name}`}
                icon={Check}
                tone="good"
                onPress={() => decide([member], 'member')}
              />
            </>
          )}
        </View>
      }
    />
  );
}
