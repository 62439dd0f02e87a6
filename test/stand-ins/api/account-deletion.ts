import { accountRoutes, DELETED_NAME } from '@shoal/core/contract/accounts';
import { isStaff } from '@shoal/core/rules/access';
import { isEditable } from '@shoal/core/rules/entries';
import { listAssignments } from './assignments';
import { defineEndpoint } from './endpoint';
import { listEntries } from './entries';

export const accountDeletionEndpoints = [
  defineEndpoint(accountRoutes.previewDeletion, (_input, context) => {
    const entries = listEntries(context);
    return {
      running_assignments: listAssignments(context).filter(({ status }) => status !== 'ended').length,
      waiting_entries: entries.filter(({ status }) => status === 'submitted').length,
      unsubmitted_entries: entries.filter(({ status }) => isEditable(status)).length,
    };
  }),

  defineEndpoint(accountRoutes.deleteMe, (_input, context) => {
    const { store, chat, caller } = context;
    if (isStaff(caller.role))
      throw new Error(
        'The in-memory API does not implement the handover that DELETE /me requires for staff.',
      );
    for (const { id, status } of listEntries(context)) {
      if (status !== 'approved') store.entries.deleteRow(id);
    }
    for (const table of [store.sessions, store.profiles, store.memberships, store.notices]) {
      for (const { id } of table.listRows(({ user_id }) => user_id === caller.id)) table.deleteRow(id);
    }
    for (const { id } of store.pipelineEntries.listRows(({ talent_id }) => talent_id === caller.id)) {
      store.pipelineEntries.deleteRow(id);
    }
    chat.deleteMessagesFrom(caller.id);
    Object.assign(caller, {
      email: null,
      role: null,
      display_name: DELETED_NAME,
      city: '',
      lat: null,
      lng: null,
    });
    return {};
  }),
];
