import type { Message, ThreadDetail } from '@shoal/core/contract/messages';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { formatTime } from '@/lib/format';
import { Bubble } from './Bubble';

interface Props {
  thread: ThreadDetail;
  message: Message;
  /** Set while the user is selecting a message to report. */
  onReport?: (message: Message) => void;
}

export function SentBubble({ thread, message, onReport }: Props): ReactElement {
  const { body, seq, sender_id, sent_at } = message;
  const isOutgoing = sender_id !== thread.other.id;
  const time = formatTime(sent_at);
  if (body === '')
    return <Bubble isOutgoing={isOutgoing} variant="removed" body="Removed by an admin" caption={time} />;
  if (isOutgoing)
    return (
      <Bubble
        isOutgoing
        variant="outgoing"
        body={body}
        caption={`${time} · ${seq <= thread.other_read_seq ? 'Read' : 'Sent'}`}
      />
    );
  return (
    <Bubble
      isOutgoing={false}
      variant="incoming"
      body={body}
      caption={time}
      action={
        onReport && (
          <IconButton
            label={`Report: ${body.slice(0, 40)}`}
            icon={Flag}
            tone="warn"
            onPress={() => onReport(message)}
          />
        )
      }
    />
  );
}
