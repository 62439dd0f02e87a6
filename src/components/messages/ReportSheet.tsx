import {
  blockRoutes,
  type Message,
  moderationRoutes,
  type ThreadDetail,
} from '@shoal/core/contract/messages';
import type { Parsed } from '@shoal/core/contract/route';
import { type ReactElement, useState } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';
import { QuotedMessage } from './QuotedMessage';

interface Props {
  thread: ThreadDetail;
  message: Message;
  onClose: () => void;
}

export function ReportSheet({ thread: { other, closed_reason }, message, onClose }: Props): ReactElement {
  const reportMessage = useWrite(moderationRoutes.report);
  const blockUser = useWrite(blockRoutes.add);
  const [shouldBlock, setShouldBlock] = useState(false);
  const form = useCheckedForm(moderationRoutes.report.input, { id: message.id, reason: '' });

  async function sendReport(values: Parsed<typeof moderationRoutes.report>): Promise<void> {
    await reportMessage(values);
    if (shouldBlock) await blockUser({ user_id: other.id });
    toast('Report sent.');
  }

  return (
    <FormSheet
      title="Report this message"
      form={form}
      submitLabel="Send report"
      onSubmit={sendReport}
      onClose={onClose}
    >
      <QuotedMessage body={message.body} maxLines={5} />
      <Text variant="small">
        The admins of the company that connects you will see this message and both your names, but not the
        rest of the conversation.
      </Text>
      <TextField control={form.control} name="reason" label="What is wrong with it? (optional)" multiline />
      {closed_reason !== 'blocked_by_you' && (
        <Checkbox label={`Also block ${other.display_name}`} value={shouldBlock} onChange={setShouldBlock} />
      )}
    </FormSheet>
  );
}
