import type { PoolInvitation } from '@shoal/core/contract/imports';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDeclineInvitation } from '@/hooks/imports';
import { formatPoolNames } from './labels';

interface Props {
  invitation: PoolInvitation;
  primaryAction?: Action;
  children: ReactNode;
}

export function PoolInvitationPanel({ invitation, primaryAction, children }: Props): ReactElement {
  const declineInvitation = useDeclineInvitation(invitation);
  return (
    <Card selected className="gap-4">
      <View className="flex-row items-center gap-4">
        <IconTile icon={MailOpen} size={48} />
        <View className="flex-1">
          <Text variant="subheading">{invitation.company_name}</Text>
          <Text variant="small">{`invites you to ${formatPoolNames(invitation)}.`}</Text>
        </View>
      </View>
      {children}
      <View className="flex-row flex-wrap gap-2">
        <Button variant="secondary" label="Decline" onPress={declineInvitation} className="grow" />
        {primaryAction && <Button {...primaryAction} className="grow-[20]" />}
      </View>
    </Card>
  );
}
