import { blockRoutes, type ThreadDetail } from '@shoal/core/contract/messages';
import { CLOSED_MESSAGES } from '@shoal/core/rules/messaging';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useWrite } from '@/hooks/writes';
import { Composer } from './Composer';

interface Props {
  thread: ThreadDetail;
  isSelectingMessage: boolean;
  onCancelSelection: () => void;
}

export function ConversationFooter({ thread, isSelectingMessage, onCancelSelection }: Props): ReactElement {
  const { id, other, closed_reason } = thread;
  const unblockUser = useWrite(blockRoutes.remove);

  function renderContent(): ReactElement {
    if (isSelectingMessage) {
      return (
        <Banner
          icon={Flag}
          message="Choose the message to report."
          action={{ label: 'Cancel', onPress: onCancelSelection }}
        />
      );
    }
    if (!closed_reason) return <Composer threadId={id} recipientName={other.display_name} />;
    const unblockAction = {
      label: 'Unblock',
      onPress: (): Promise<unknown> => unblockUser({ user_id: other.id }),
    };
    return (
      <Banner
        tone="neutral"
        icon={Lock}
        message={CLOSED_MESSAGES[closed_reason]}
        action={closed_reason === 'blocked_by_you' ? unblockAction : undefined}
      />
    );
  }

  return <View className="md:flex-1">{renderContent()}</View>;
}
