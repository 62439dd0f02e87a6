import { notify } from '@shoal/server/notices/notify';

export const OFFER_NOTICE = {
  topic: 'jobs',
  title: 'You have an offer',
  body: 'Hull welder',
  link: '/applications',
  needs_action: true,
};

export const createNotice = (shoal, recipient, fields = {}) =>
  notify(shoal.runtime.db, [{ ...OFFER_NOTICE, user_id: recipient.id, ...fields }]);
