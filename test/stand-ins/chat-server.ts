import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Message } from '@shoal/core/contract/messages';
import { parse } from '@shoal/core/contract/parse';
import { clientEvents } from '@shoal/core/contract/socket';
import { ApiError, notFound } from '@shoal/core/errors';
import type { RealtimeConnection } from '@/services/realtime-connection';

interface ChatServerOptions {
  threads?: { id: string; member_ids: string[] }[];
  /** Throws an `ApiError` to reject a new message. */
  validateMessage?: (message: Message) => void;
}

export interface InMemoryConnection extends RealtimeConnection {
  /** The server processes the next event, but the connection drops before any response. */
  dropNextResponse(): void;
}

/** An in-process stand-in for the Socket.IO server, with the same event names and payloads. */
export function createInMemoryChatServer({ threads = [], validateMessage }: ChatServerOptions = {}) {
  const messages: Message[] = [];
  const userRooms = new EventEmitter();

  function emitToUsers(userIds: string[], event: string, payload: unknown) {
    for (const userId of userIds) userRooms.emit(userId, event, payload);
  }

  const listMessages = (threadId: string) => messages.filter(({ thread_id }) => thread_id === threadId);

  function sendMessage(senderId, thread, { body, client_id = null }) {
    const history = listMessages(thread.id);
    const duplicate =
      client_id &&
      history.find((message) => message.sender_id === senderId && message.client_id === client_id);
    if (duplicate) return { message: duplicate };

    const message = {
      id: randomUUID(),
      thread_id: thread.id,
      seq: history.length + 1,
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

  function markRead(readerId, thread, { seq }) {
    for (const message of listMessages(thread.id)) {
      if (message.seq <= seq && message.sender_id !== readerId) message.read_at ??= new Date().toISOString();
    }
    const readMark = { thread_id: thread.id, user_id: readerId, seq };
    emitToUsers(thread.member_ids, 'message:read', readMark);
    return readMark;
  }

  const handlers = { 'message:send': sendMessage, 'message:read': markRead };

  function handleEvent(userId, event, payload) {
    const input = parse(clientEvents[event].input, payload);
    const thread = threads.find(
      ({ id, member_ids }) => id === input.thread_id && member_ids.includes(userId),
    );
    if (!thread) throw notFound('conversation');
    return handlers[event](userId, thread, input);
  }

  function createConnection(userId: string): InMemoryConnection {
    const listeners = new EventEmitter();
    const forwardEvent = (event, payload) => listeners.emit(event, payload);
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
      async send(event, payload) {
        assertConnected();
        if (shouldDropResponse) close();
        const response = handleEvent(userId, event, payload);
        assertConnected();
        return response;
      },
    };
  }

  return { listMessages, emitToUsers, createConnection };
}
