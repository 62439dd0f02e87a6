import type { JobDetail } from '@shoal/core/contract/jobs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenThread } from '@/components/messages/MessageButton';
import { Button } from '@/components/ui/Button';
import { useWithdraw } from '@/hooks/applications';
import { useOutbox } from '@/hooks/messages/outbox';
import { createUuid } from '@/lib/uuid';
import { confirm } from '@/stores/confirm';

interface Props {
  job: JobDetail;
  contact: NonNullable<JobDetail['contact']>;
}

/** Only staff can hire, so accepting an offer sends a message to `contact`. */
export function OfferActions({ job, contact }: Props): ReactElement {
  const openThread = useOpenThread();
  const withdraw = useWithdraw();
  const outbox = useOutbox();

  async function acceptOffer(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Accept this offer?',
      message: `${contact.name} gets your answer as a message, and then confirms your dates and rate.`,
      confirmLabel: 'Accept',
    });
    if (!isConfirmed) return;
    const threadId = await openThread(contact.id);
    outbox.enqueueMessage({
      client_id: createUuid(),
      thread_id: threadId,
      body: `I accept your offer: ${job.title}.`,
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button variant="secondary" label="Decline" onPress={() => withdraw(job, 'offer')} className="grow" />
      <Button label="Accept offer" onPress={acceptOffer} className="grow-[20]" />
    </View>
  );
}
