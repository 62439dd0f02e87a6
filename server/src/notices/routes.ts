import { noticeRoutes } from '@shoal/core/contract/notices';
import { type Area, implement } from '../platform/area';
import { deliverNotices, listenForNotices } from './delivery';
import { listNotices } from './inbox';

export const noticesArea: Area = {
  endpoints: implement(noticeRoutes, { list: listNotices }),
  tasks: [deliverNotices],
  listen: listenForNotices,
};
