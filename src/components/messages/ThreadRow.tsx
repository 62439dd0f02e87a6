import type { Thread } from '@shoal/core/contract/messages';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { Filters } from '@/hooks/filters';
import { useUnsentMessages } from '@/hooks/messages/outbox';
import { cn } from '@/lib/cn';
import { formatDayOf, formatTime } from '@/lib/format';
import type { UnsentMessage } from '@/lib/messages/outbox-storage';

function formatPreview({ last_message, other }: Thread, unsentMessage?: UnsentMessage): string {
  if (unsentMessage) return `${unsentMessage.error ? 'Failed' : 'Pending'}: ${unsentMessage.body}`;
  if (!last_message) return 'No messages yet';
  if (last_message.excerpt === '') return 'Message removed';
  return `${last_message.sender_id === other.id ? '' : 'You: '}${last_message.excerpt}`;
}

interface Props {
  thread: Thread;
  selected?: boolean;
  filters?: Filters<string>;
}

export function ThreadRow({ thread, selected, filters }: Props): ReactElement {
  const { id, other, last_message_at, unread_count } = thread;
  const isUnread = unread_count > 0;
  const unsentMessages = useUnsentMessages(id);
  const failedMessage = unsentMessages.find(({ error }) => error !== undefined);
  const preview = formatPreview(thread, failedMessage ?? unsentMessages.at(-1)).replace(/\s+/g, ' ');
  return (
    <Tap
      href={{ pathname: `/messages/${id}`, params: filters }}
      aria-current={selected}
      className={cn(
        'flex-row items-center gap-3 rounded-xl px-2 py-2.5',
        selected ? 'bg-accent/15 hover:bg-accent/20' : 'hover:bg-white/5',
      )}
    >
      <Avatar name={other.display_name} size={44} />
      <View className="flex-1">
        <WrappingRow
          className="gap-x-2 gap-y-0"
          trailing={
            !!last_message_at && (
              <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
                {dayjs().isSame(last_message_at, 'day')
                  ? formatTime(last_message_at)
                  : formatDayOf(last_message_at)}
              </Text>
            )
          }
        >
          <Text variant="strong" numberOfLines={1}>
            {other.display_name}
            {!!other.company_name && <Text variant="small"> · {other.company_name}</Text>}
          </Text>
        </WrappingRow>
        <View className="flex-row items-center gap-2">
          <Text
            variant={isUnread ? 'label' : 'small'}
            tone={failedMessage && 'bad'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {isUnread && (
            <View role="img" aria-label={`${unread_count} unread`}>
              <Badge count={unread_count} />
            </View>
          )}
        </View>
      </View>
    </Tap>
  );
}
