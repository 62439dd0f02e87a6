import { type Message, type ThreadDetail, threadRoutes } from '@shoal/core/contract/messages';
import { forbidden, found } from '@shoal/core/errors';
import { CLOSED_MESSAGES, type ClosedReason, closedReason } from '@shoal/core/rules/messaging';
import { buildPage, defineEndpoint, matchesSearch, type RequestContext } from './endpoint';
import { findSharedCompanyId } from './relationships';
import type { Row, Store } from './store';

function getOtherMemberId({ member_ids }: Row<'threads'>, userId: string): string {
  return found(
    member_ids.find((id) => id !== userId),
    'person',
  );
}

function getClosedReason(store: Store, senderId: string, recipientId: string): ClosedReason | null {
  return closedReason({
    company_id: findSharedCompanyId(store, senderId, recipientId),
    has_account: store.users.getRow(recipientId).email !== null,
    blocked_by_you: false,
    blocks_you: false,
  });
}

function validateCanMessage(store: Store, senderId: string, recipientId: string): void {
  const reason = getClosedReason(store, senderId, recipientId);
  if (reason) throw forbidden(CLOSED_MESSAGES[reason]);
}

export function validateMessage(store: Store, { thread_id, sender_id }: Message): void {
  validateCanMessage(store, sender_id, getOtherMemberId(store.threads.getRow(thread_id), sender_id));
}

function getOwnThread({ store, caller }: RequestContext, id: string): Row<'threads'> {
  return store.threads.getRow(id, ({ member_ids }) => member_ids.includes(caller.id));
}

function buildThreadResponse({ store, chat, caller }: RequestContext, thread: Row<'threads'>): ThreadDetail {
  const other = store.users.getRow(getOtherMemberId(thread, caller.id));
  const messages = chat.listMessages(thread.id);
  const lastMessage = messages.at(-1);
  return {
    ...thread,
    other: { ...other, company_name: other.company_id && store.companies.getRow(other.company_id).name },
    last_message_at: lastMessage?.sent_at ?? null,
    last_message: lastMessage ? { sender_id: lastMessage.sender_id, excerpt: lastMessage.body } : null,
    unread_count: messages.filter(({ sender_id, read_at }) => sender_id === other.id && !read_at).length,
    other_read_seq:
      messages.findLast(({ sender_id, read_at }) => sender_id === caller.id && read_at)?.seq ?? 0,
    closed_reason: getClosedReason(store, caller.id, other.id),
  };
}

function listThreads(context: RequestContext): ThreadDetail[] {
  return context.store.threads
    .listRows(({ member_ids }) => member_ids.includes(context.caller.id))
    .map((thread) => buildThreadResponse(context, thread));
}

export const messageEndpoints = [
  defineEndpoint(threadRoutes.list, (input, context) => {
    const threads = listThreads(context)
      .filter(({ other }) => matchesSearch(other.display_name, input.q))
      .filter(({ unread_count }) => !input.unread || unread_count > 0);
    return buildPage(threads.reverse(), input);
  }),

  defineEndpoint(threadRoutes.open, ({ user_id }, context) => {
    const { store, caller } = context;
    const existingThread = listThreads(context).find(({ other }) => other.id === user_id);
    if (existingThread) return existingThread;
    validateCanMessage(store, caller.id, user_id);
    return buildThreadResponse(context, store.threads.insertRow({ member_ids: [caller.id, user_id] }));
  }),

  defineEndpoint(threadRoutes.read, ({ id }, context) =>
    buildThreadResponse(context, getOwnThread(context, id)),
  ),

  defineEndpoint(threadRoutes.history, ({ id, after = 0, latest, ...paging }, context) => {
    const messages = context.chat.listMessages(getOwnThread(context, id).id).filter(({ seq }) => seq > after);
    if (!latest) return buildPage(messages, paging);
    const { items, next_cursor } = buildPage(messages.reverse(), paging);
    return { items: items.reverse(), next_cursor };
  }),

  defineEndpoint(threadRoutes.countUnread, (_input, context) => ({
    count: listThreads(context).reduce((total, { unread_count }) => total + unread_count, 0),
  })),
];
