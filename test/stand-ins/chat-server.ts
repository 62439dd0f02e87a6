import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Message } from '@shoal/core/contract/messages';
import { parse } from '@shoal/core/contract/parse';
import { type Acknowledgement, type ClientEventName, clientEvents } from '@shoal/core/contract/socket';
import { ApiError, found } from '@shoal/core/errors';
import type { RealtimeConnection } from '@/services/realtime-connection';

type Thread = { id: string; member_ids: string[] };

interface ChatServerOptions {
  listThreads: () => Thread[];
  /** Throws an `ApiError` to reject a new message. */
  validateMessage?: (message: Message) => void;
}

export interface InMemoryConnection extends RealtimeConnection {
  /** The server processes the next event, but the connection drops before any response. */
  dropNextResponse(): void;
}

/** An in-process stand-in for the Socket.IO server, with the same event names and payloads. */
export function createInMemoryChatServer({ listThreads, validateMessage }: ChatServerOptions) {
  let messages: Message[] = [];
  const userRooms = new EventEmitter();

  function emitToUsers(userIds: string[], event: string, payload: unknown) {
    for (const userId of userIds) userRooms.emit(userId, event, payload);
  }

  const listMessages = (threadId: string) => messages.filter(({ thread_id }) => thread_id === threadId);

  function getOwnThread(userId: string, threadId: string) {
    const thread = listThreads().find(({ id, member_ids }) => id === threadId && member_ids.includes(userId));
    return found(thread, 'conversation');
  }

  function sendMessage(senderId: string, payload: unknown) {
    const { thread_id, body, client_id = null } = parse(clientEvents['message:send'].input, payload);
    const thread = getOwnThread(senderId, thread_id);
    const history = listMessages(thread.id);
    const duplicate =
      client_id &&
      history.find((message) => message.sender_id === senderId && message.client_id === client_id);
    if (duplicate) return { message: duplicate };

    const message = {
      id: randomUUID(),
      thread_id: thread.id,
      seq: (history.at(-1)?.seq ?? 0) + 1,
      sender_id: senderId,
      client_id,
      body,
      sent_at: new Date().toISOString(),
      read_at: null,
    };
    validateMessage?.(message);
    messages.push(message);
    emitToUsers(thread.member_ids, 'message:new', message);
    return { message };
  }

  function markRead(readerId: string, payload: unknown) {
    const { thread_id, seq } = parse(clientEvents['message:read'].input, payload);
    const thread = getOwnThread(readerId, thread_id);
    for (const message of listMessages(thread.id)) {
      if (message.seq <= seq && message.sender_id !== readerId) message.read_at ??= new Date().toISOString();
    }
    const readMark = { thread_id: thread.id, user_id: readerId, seq };
    emitToUsers(thread.member_ids, 'message:read', readMark);
    return readMark;
  }

  const handlers = { 'message:send': sendMessage, 'message:read': markRead };

  function deleteMessagesFrom(senderId: string) {
    messages = messages.filter(({ sender_id }) => sender_id !== senderId);
  }

  function createConnection(userId: string): InMemoryConnection {
    const listeners = new EventEmitter();
    const forwardEvent = (event: string, payload: unknown) => listeners.emit(event, payload);
    let isConnected = false;
    let shouldDropResponse = false;

    function open() {
      if (isConnected) return;
      isConnected = true;
      userRooms.on(userId, forwardEvent);
      listeners.emit('connect');
    }

    function close() {
      if (!isConnected) return;
      isConnected = false;
      shouldDropResponse = false;
      userRooms.off(userId, forwardEvent);
      listeners.emit('disconnect');
    }

    function assertConnected() {
      if (!isConnected) throw new ApiError(0, 'The connection is closed.');
    }

    return {
      open,
      close,
      dropNextResponse() {
        shouldDropResponse = true;
      },
      on(event, listener) {
        listeners.on(event, listener);
        return () => void listeners.off(event, listener);
      },
      async send<Name extends ClientEventName>(event: Name, payload: unknown) {
        assertConnected();
        if (shouldDropResponse) close();
        const response = handlers[event](userId, payload) as Acknowledgement<Name>;
        assertConnected();
        return response;
      },
    };
  }

  return { listMessages, deleteMessagesFrom, emitToUsers, createConnection };
}

export type InMemoryChatServer = ReturnType<typeof createInMemoryChatServer>;
