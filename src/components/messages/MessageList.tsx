import type { Message, ThreadDetail } from '@shoal/core/contract/messages';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { scrolling } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/Text';
import { useOlderMessages } from '@/hooks/messages/history';
import { useUnsentMessages } from '@/hooks/messages/outbox';
import { startsDay } from '@/lib/day-groups';
import { formatDayOf } from '@/lib/format';
import type { MessageHistory } from '@/lib/messages/history';
import type { UnsentMessage } from '@/lib/messages/outbox-storage';
import { colors } from '@/lib/theme';
import { SentBubble } from './SentBubble';
import { UnsentBubble } from './UnsentBubble';

const SCROLL_BUTTON_THRESHOLD_PX = 400;

const getTimestamp = (item: Message | UnsentMessage): string =>
  'seq' in item ? item.sent_at : new Date(item.queued_at).toISOString();

interface Props {
  thread: ThreadDetail;
  history: MessageHistory;
  onReport?: (message: Message) => void;
}

/** An inverted list: it opens at the newest message, and loading an older page keeps the scroll position. */
export function MessageList({ thread, history: { messages, olderCursor }, onReport }: Props): ReactElement {
  const listRef = useRef<FlatList<Message | UnsentMessage>>(null);
  const [isScrolledUp, setScrolledUp] = useState(false);
  const olderMessages = useOlderMessages(thread.id);
  // A message whose acknowledgement was lost may already be in the history.
  const unsentMessages = useUnsentMessages(thread.id).filter(
    ({ client_id }) => !messages.some((sent) => sent.client_id === client_id),
  );
  const newestFirst = [...messages, ...unsentMessages].reverse();

  const lastQueuedAt = unsentMessages.at(-1)?.queued_at;
  useEffect(() => {
    if (lastQueuedAt) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastQueuedAt]);

  function renderPagingStatus(): ReactElement | null {
    if (!olderCursor) return null;
    if (!olderMessages.isError)
      return <ActivityIndicator aria-label="Loading older messages" color={colors.muted} className="p-4" />;
    return (
      <Banner
        tone="warn"
        message="Older messages did not load."
        action={{ label: 'Load older', onPress: () => olderMessages.loadPage(olderCursor) }}
      />
    );
  }

  function renderMessage({ item, index }: { item: Message | UnsentMessage; index: number }): ReactElement {
    const previous = newestFirst[index + 1];
    return (
      <View className="pt-1.5">
        {startsDay(getTimestamp(item), previous && getTimestamp(previous)) && (
          <Text variant="overline" className="py-3 text-center">
            {formatDayOf(getTimestamp(item))}
          </Text>
        )}
        {'seq' in item ? (
          <SentBubble thread={thread} message={item} onReport={onReport} />
        ) : (
          <UnsentBubble message={item} />
        )}
      </View>
    );
  }

  return (
    <View
      role="log"
      aria-label="Messages"
      className="-mx-4 flex-1 justify-center border-t border-line md:-mx-6"
    >
      {newestFirst.length === 0 ? (
        <EmptyState
          icon={MessageCircle}
          title="No messages yet"
          message={`This conversation is between you and ${thread.other.display_name}.`}
        />
      ) : (
        <FlatList
          {...scrolling}
          ref={listRef}
          inverted
          className="flex-1"
          contentContainerClassName="px-4 py-3 md:px-6"
          data={newestFirst}
          keyExtractor={(item) => ('seq' in item ? item.id : item.client_id)}
          renderItem={renderMessage}
          initialNumToRender={20}
          windowSize={7}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) =>
            setScrolledUp(nativeEvent.contentOffset.y > SCROLL_BUTTON_THRESHOLD_PX)
          }
          onEndReachedThreshold={1}
          onEndReached={
            olderCursor && !olderMessages.isError ? () => olderMessages.loadPage(olderCursor) : undefined
          }
          ListFooterComponent={renderPagingStatus()}
        />
      )}
      {isScrolledUp && (
        <IconButton
          label="Go to the newest message"
          icon={ArrowDown}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          className="absolute bottom-3 self-center rounded-full border border-edge bg-field hover:bg-raised"
        />
      )}
    </View>
  );
}
