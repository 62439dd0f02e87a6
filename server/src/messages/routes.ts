import { blockRoutes, moderationRoutes, threadRoutes } from '@shoal/core/contract/messages';
import { type Area, implement } from '../platform/area';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { listMessages } from './history';
import { handleReport, listReports, reportMessage } from './moderation';
import { sendMessage } from './sending';
import { listThreads, openThread, readThread } from './threads';
import { countUnreadMessages, markThreadRead, sendUnreadReminders } from './unread';

export const messagesArea: Area = {
  endpoints: [
    ...implement(threadRoutes, {
      list: listThreads,
      open: openThread,
      read: readThread,
      history: listMessages,
      countUnread: countUnreadMessages,
    }),
    ...implement(blockRoutes, { list: listBlockedUsers, add: blockUser, remove: unblockUser }),
    ...implement(moderationRoutes, { report: reportMessage, list: listReports, handle: handleReport }),
  ],
  events: { 'message:send': sendMessage, 'message:read': markThreadRead },
  tasks: [sendUnreadReminders],
};
