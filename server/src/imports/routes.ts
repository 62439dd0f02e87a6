import { importRoutes, poolInvitationRoutes } from '@shoal/core/contract/imports';
import { type Area, implement } from '../platform/area';
import { acceptInvitation, listInvitations } from './accepting';
import { declineInvitation, readInvitationSender } from './declining';
import { downloadFailedRows, downloadTemplate, exportMembers } from './downloads';
import { importBatch } from './job';
import { mailPoolInvitation, queueInvitationMails, resumeInvitationMails } from './mail';
import {
  confirmImport,
  createImport,
  discardImport,
  listImports,
  readImport,
  updateImport,
} from './previews';
import { resendInvitation } from './resending';
import { deleteExpiredImports, deleteOrphanedInvitees } from './retention';

export const importsArea: Area = {
  endpoints: [
    ...implement(importRoutes, {
      create: createImport,
      list: listImports,
      get: readImport,
      update: updateImport,
      confirm: confirmImport,
      discard: discardImport,
      failedRows: downloadFailedRows,
      template: downloadTemplate,
      exportMembers,
    }),
    ...implement(poolInvitationRoutes, {
      list: listInvitations,
      accept: acceptInvitation,
      resend: resendInvitation,
      getSender: readInvitationSender,
      decline: declineInvitation,
    }),
  ],
  tasks: [importBatch, queueInvitationMails, mailPoolInvitation],
  daily: [deleteExpiredImports, deleteOrphanedInvitees, resumeInvitationMails],
};
