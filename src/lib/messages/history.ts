import type { Page } from '@shoal/core/contract/fields';
import type { Message } from '@shoal/core/contract/messages';

/** The cached messages of one thread. */
export interface MessageHistory {
  /** Sorted by `seq`, without duplicates. */
  messages: Message[];
  /** No message is missing between the first one and this `seq`. A catch-up request passes it as `after`. */
  syncedSeq: number;
  /** The cursor of the page before the first message, or null at the start of the thread. */
  olderCursor: string | null;
}

export function mergeMessages(history: MessageHistory, newMessages: Message[]): MessageHistory {
  const messagesBySeq = new Map(
    [...history.messages, ...newMessages].map((message) => [message.seq, message]),
  );
  let { syncedSeq } = history;
  while (messagesBySeq.has(syncedSeq + 1)) syncedSeq += 1;
  return { ...history, syncedSeq, messages: [...messagesBySeq.values()].sort((a, b) => a.seq - b.seq) };
}

export function getLastSeq(messages: Message[]): number {
  return messages.at(-1)?.seq ?? 0;
}

export function hasGap({ messages, syncedSeq }: MessageHistory): boolean {
  return getLastSeq(messages) > syncedSeq;
}

/** `missedMessages` is everything that the server has after `syncedSeq`, so a `seq` absent from it was deleted. */
export function mergeMissedMessages(history: MessageHistory, missedMessages: Message[]): MessageHistory {
  const syncedSeq = Math.max(history.syncedSeq, getLastSeq(missedMessages));
  return mergeMessages({ ...history, syncedSeq }, missedMessages);
}

export function createHistory(latestPage: Page<Message>): MessageHistory {
  const { items, next_cursor } = latestPage;
  return { messages: items, syncedSeq: getLastSeq(items), olderCursor: next_cursor };
}

export function mergeOlderPage(
  history: MessageHistory,
  { items, next_cursor }: Page<Message>,
): MessageHistory {
  return { ...mergeMessages(history, items), olderCursor: next_cursor };
}
