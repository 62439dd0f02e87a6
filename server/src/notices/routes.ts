import { alertRoutes, noticeRoutes, phoneRoutes } from '@shoal/core/contract/notices';
import { type Area, implement } from '../platform/area';
import { deliverNotices, listenForNotices } from './delivery';
import { countUnreadNotices, listNotices, markInboxRead, markNoticeRead } from './inbox';
import { mailNotice } from './mail';
import { pushNotices, registerPush } from './push';
import { readPhone, removePhone, requestPhoneCode, verifyPhone } from './sms';
import { readAlerts, setAlert, unsubscribe } from './toggles';

export const noticesArea: Area = {
  endpoints: [
    ...implement(noticeRoutes, {
      list: listNotices,
      countUnread: countUnreadNotices,
      markRead: markNoticeRead,
      markAllRead: markInboxRead,
    }),
    ...implement(alertRoutes, { read: readAlerts, set: setAlert, unsubscribe, registerPush }),
    ...implement(phoneRoutes, {
      read: readPhone,
      requestCode: requestPhoneCode,
      verify: verifyPhone,
      remove: removePhone,
    }),
  ],
  tasks: [deliverNotices, pushNotices, mailNotice],
  listen: listenForNotices,
};
