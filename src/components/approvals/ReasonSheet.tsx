import { type QueuedEntry, withReason } from '@shoal/core/contract/approvals';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type QueueStatus, useDecisions } from '@/hooks/approvals';
import { useCheckedForm } from '@/hooks/form';
import { describeEntries } from '@/lib/approval-weeks';
import { formatEntryCount } from '@/lib/format';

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
  return (
    <FormSheet
      destructive
      title={title}
      form={form}
      submitLabel={buttonLabel}
      onSubmit={({ reason }) => sendRequest(entries, reason)}
      onClose={onClose}
    >
      <Text tone="soft">{describeEntries(entries)}.</Text>
      <TextField control={form.control} name="reason" label="Reason" hint={hint} multiline autoFocus />
    </FormSheet>
  );
}
