import { threadRoutes } from '@shoal/core/contract/messages';
import { type Area, implement } from '../platform/area';
import { listThreads, openThread, readThread } from './threads';

export const messagesArea: Area = {
  endpoints: implement(threadRoutes, { list: listThreads, open: openThread, read: readThread }),
};
