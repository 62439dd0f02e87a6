import {
  type AlertChoices,
  alertRoutes,
  type Notice,
  NOTICE_TOPICS,
  noticeRoutes,
} from '@shoal/core/contract/notices';
import { buildPage, defineEndpoint, type RequestContext, type ServerContext } from './endpoint';
import type { Row } from './store';

/** Does nothing if `userId` already has a notice with the same `title` and `link`. */
export function sendNoticeOnce(
  { store, chat, now }: ServerContext,
  userId: string,
  fields: Pick<Notice, 'topic' | 'title' | 'body' | 'link'>,
): void {
  const duplicate = store.notices.findRow(
    ({ user_id, title, link }) => user_id === userId && title === fields.title && link === fields.link,
  );
  if (duplicate) return;
  const notice = store.notices.insertRow({
    ...fields,
    user_id: userId,
    created_at: now.toISOString(),
    read_at: null,
  });
  chat.emitToUsers([userId], 'notice:new', notice);
}

function listOwnNotices({ store, caller }: RequestContext): Row<'notices'>[] {
  return store.notices.listRows(({ user_id }) => user_id === caller.id).reverse();
}

function getAlertChoices({ store, caller }: RequestContext): AlertChoices {
  const defaultChoices = Object.fromEntries(
    NOTICE_TOPICS.map((topic) => [topic, { alert: true, email: true }]),
  );
  return store.alertChoicesByUserId.get(caller.id) ?? (defaultChoices as AlertChoices);
}

export const noticeEndpoints = [
  defineEndpoint(noticeRoutes.list, (input, context) => buildPage(listOwnNotices(context), input)),

  defineEndpoint(noticeRoutes.countUnread, (_input, context) => ({
    count: listOwnNotices(context).filter(({ read_at }) => !read_at).length,
  })),

  defineEndpoint(noticeRoutes.markRead, ({ id }, { store, caller, now }) => {
    const notice = store.notices.getRow(id, ({ user_id }) => user_id === caller.id);
    notice.read_at ??= now.toISOString();
    return notice;
  }),

  defineEndpoint(alertRoutes.read, (_input, context) => getAlertChoices(context)),

  defineEndpoint(alertRoutes.set, ({ topic, channel, enabled }, context) => {
    const choices = getAlertChoices(context);
    choices[topic][channel] = enabled;
    context.store.alertChoicesByUserId.set(context.caller.id, choices);
    return choices;
  }),
];
