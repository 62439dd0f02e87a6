import { type QueuedEntry, withReason } from '@shoal/core/contract/approvals';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type QueueStatus, useDecisions } from '@/hooks/approvals';
import { useCheckedForm } from '@/hooks/form';
import { describeEntries, formatEntryCount } from '@/lib/approval-weeks';

interface Props {
  status: QueueStatus;
  entries: QueuedEntry[];
  onClose: () => void;
}

/** Asks for a reason, then rejects submitted `entries` or undoes the approval of approved ones. */
export function ReasonSheet({ status, entries, onClose }: Props): ReactElement {
  const { rejectEntries, undoApprovals } = useDecisions();
  const entryCount = formatEntryCount(entries.length);
  const { title, hint, buttonLabel, sendRequest } = {
    submitted: {
      title: `Reject ${entryCount}`,
      hint: 'They see this, and can correct their entry and submit it again.',
      buttonLabel: 'Reject',
      sendRequest: rejectEntries,
    },
    approved: {
      title: `Undo approval of ${entryCount}`,
      hint: 'They see this. What you undo waits for a new decision.',
      buttonLabel: 'Undo approval',
      sendRequest: undoApprovals,
    },
  }[status];
  const form = useCheckedForm(withReason, { reason: '' });
  const submitForm = form.submit(({ reason }) => sendRequest(entries, reason).then(onClose));
  return (
    <Sheet
      open
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button variant="danger" label={buttonLabel} onPress={submitForm} />}
    >
      <Text tone="soft">{describeEntries(entries)}.</Text>
      <TextField control={form.control} name="reason" label="Reason" hint={hint} multiline autoFocus />
    </Sheet>
  );
}
