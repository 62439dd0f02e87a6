import type { Message } from '@shoal/core/contract/messages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { toApiError } from '@/services/api-error';
import type { RealtimeConnection } from '@/services/realtime-connection';
import type { OutboxStorage, UnsentMessage } from './outbox-storage';

interface OutboxOptions {
  userId: string;
  connection: RealtimeConnection;
  storage: OutboxStorage;
  /** Called before a confirmed message is removed from the outbox, so that it never disappears from the screen. */
  onSent: (message: Message) => void;
  onFailed: (message: UnsentMessage) => void;
}

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

// A device with full storage must still send; it only loses the copy that would survive a restart.
const ignoreStorageError = (): void => undefined;

/** One user's unsent messages. They are sent one at a time, in order, and stay stored until the server confirms them. */
export class Outbox {
  readonly unsentMessages: StoreApi<UnsentMessage[]> = createStore<UnsentMessage[]>(() => []);
  private readonly options: OutboxOptions;
  private isRunning = false;
  private isRestored = false;
  private isSending = false;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(options: OutboxOptions) {
    this.options = options;
  }

  /** Restores the stored messages, and sends until the returned function is called. */
  start(): () => void {
    const { connection, userId } = this.options;
    this.isRunning = true;
    const unsubscribeConnect = connection.on('connect', () => void this.flushQueue());
    const unsubscribeMessages = connection.on('message:new', (message) => {
      if (message.sender_id === userId) this.confirmMessage(message);
    });
    void this.restoreMessages().then(() => this.flushQueue());
    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      unsubscribeConnect();
      unsubscribeMessages();
    };
  }

  /** Appends a message to the queue. Passing a failed message clears its `error` and retries it. */
  enqueueMessage({ client_id, thread_id, body }: Omit<UnsentMessage, 'queued_at'>): void {
    const lastQueuedAt = this.unsentMessages.getState().at(-1)?.queued_at ?? 0;
    this.saveMessage({ client_id, thread_id, body, queued_at: Math.max(Date.now(), lastQueuedAt + 1) });
    void this.flushQueue();
  }

  removeMessage(clientId: string): void {
    this.unsentMessages.setState(
      (messages) => messages.filter(({ client_id }) => client_id !== clientId),
      true,
    );
    this.options.storage.deleteMessage(clientId).catch(ignoreStorageError);
  }

  private upsertMessages(messages: UnsentMessage[]): void {
    const messagesById = new Map(
      [...this.unsentMessages.getState(), ...messages].map((message) => [message.client_id, message]),
    );
    this.unsentMessages.setState(
      [...messagesById.values()].sort((a, b) => a.queued_at - b.queued_at),
      true,
    );
  }

  private saveMessage(message: UnsentMessage): void {
    this.upsertMessages([message]);
    this.options.storage.saveMessage(message).catch(ignoreStorageError);
  }

  private async restoreMessages(): Promise<void> {
    const storedMessages = await this.options.storage.loadMessages().catch(ignoreStorageError);
    this.upsertMessages(storedMessages ?? []);
    this.isRestored = true;
  }

  /** The acknowledgement and the `message:new` event both confirm a message; the second to arrive is a no-op. */
  private confirmMessage(message: Message): void {
    const unsent = this.unsentMessages.getState().find(({ client_id }) => client_id === message.client_id);
    if (!unsent) return;
    this.options.onSent(message);
    this.removeMessage(unsent.client_id);
  }

  private async flushQueue(): Promise<void> {
    const nextMessage = this.unsentMessages.getState().find(({ error }) => error === undefined);
    if (!nextMessage || this.isSending || !this.isRunning || !this.isRestored) return;
    clearTimeout(this.retryTimer);
    this.isSending = true;
    const result = await this.sendMessage(nextMessage);
    this.isSending = false;
    if (result === 'retry') return this.scheduleRetry();
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
    return this.flushQueue();
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    this.retryTimer = setTimeout(() => void this.flushQueue(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private async sendMessage(unsent: UnsentMessage): Promise<'sent' | 'failed' | 'retry'> {
    const { client_id, thread_id, body } = unsent;
    try {
      const { message } = await this.options.connection.send('message:send', { client_id, thread_id, body });
      this.confirmMessage(message);
      return 'sent';
    } catch (cause) {
      const error = toApiError(cause);
      // After a 401 the message stays pending until its user signs in again.
      if (error.isTemporary || error.status === 401) return 'retry';
      this.saveMessage({ ...unsent, error: error.message });
      this.options.onFailed(unsent);
      return 'failed';
    }
  }
}
