import { moderationRoutes } from '@shoal/core/contract/messages';
import { found } from '@shoal/core/errors';
import { buildPage, defineEndpoint } from './endpoint';
import { createCompanyFilter, findSharedCompanyId } from './relationships';

export const moderationEndpoints = [
  defineEndpoint(moderationRoutes.report, ({ id, reason }, { store, chat, caller, now }) => {
    const visibleMessages = store.threads
      .listRows(({ member_ids }) => member_ids.includes(caller.id))
      .flatMap((thread) => chat.listMessages(thread.id));
    const message = found(
      visibleMessages.find((candidate) => candidate.id === id),
      'message',
    );
    store.messageReports.insertRow({
      ...message,
      company_id: findSharedCompanyId(store, caller.id, message.sender_id),
      sender_name: store.users.getRow(message.sender_id).display_name,
      reporter_id: caller.id,
      reporter_name: caller.display_name,
      reason,
      created_at: now.toISOString(),
      outcome: null,
      handled_by_name: null,
    });
    return {};
  }),

  defineEndpoint(moderationRoutes.list, (input, { store, caller }) =>
    buildPage(input.handled ? [] : store.messageReports.listRows(createCompanyFilter(caller)), input),
  ),
];
