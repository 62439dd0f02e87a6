import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useOutbox } from '@/hooks/messages/outbox';
import type { UnsentMessage } from '@/lib/messages/outbox-storage';
import { confirm } from '@/stores/confirm';
import { Bubble } from './Bubble';

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactElement {
  const outbox = useOutbox();
  const { client_id, body, error } = message;
  if (error === undefined) return <Bubble isOutgoing variant="pending" body={body} caption="Pending" />;

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It was never sent, so its text will be lost.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) outbox.removeMessage(client_id);
  }

  return (
    <View role="alert" className="gap-1">
      <Bubble isOutgoing variant="failed" body={body} caption={`Failed. ${error}`} />
      <View className="flex-row justify-end gap-1">
        <Button label="Delete" variant="ghost" small onPress={confirmDelete} />
        <Button label="Retry" variant="secondary" small onPress={() => outbox.enqueueMessage(message)} />
      </View>
    </View>
  );
}
