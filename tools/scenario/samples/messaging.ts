import { blockRoutes, moderationRoutes, threadRoutes } from '@shoal/core/contract/messages';
import { alertRoutes, noticeRoutes, phoneRoutes } from '@shoal/core/contract/notices';
import { found } from '@shoal/core/errors';
import { createMessage, createMessageReport } from '../records';
import { defineSample } from '../sample';

const PHONE_NUMBER = '+351912345678';
/** A server without an SMS sender rejects a valid request for a phone code, and so has no code to verify. */
const STATUS_WITHOUT_SMS = 422;

export const MESSAGING_SAMPLES = [
  defineSample(threadRoutes.list, ({ recruiter }) => [recruiter, {}]),
  defineSample(threadRoutes.open, ({ recruiter, owner }) => [recruiter, { user_id: owner.id }]),
  defineSample(threadRoutes.read, ({ recruiter, threadId }) => [recruiter, { id: threadId }]),
  defineSample(threadRoutes.history, ({ recruiter, threadId }) => [recruiter, { id: threadId }]),
  defineSample(threadRoutes.countUnread, ({ recruiter }) => [recruiter, {}]),

  defineSample(blockRoutes.list, ({ owner }) => [owner, {}]),
  defineSample(blockRoutes.add, ({ owner, peer }) => [owner, { user_id: peer.id }]),
  defineSample(blockRoutes.remove, ({ owner, peer }) => [owner, { user_id: peer.id }]),

  defineSample(moderationRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(moderationRoutes.report, async (scenario) => [
    scenario.owner,
    { id: await createMessage(scenario) },
  ]),
  defineSample(moderationRoutes.handle, async (scenario) => [
    scenario.admin,
    { id: await createMessageReport(scenario), outcome: 'removed' },
  ]),

  defineSample(noticeRoutes.list, ({ owner }) => [owner, {}]),
  defineSample(noticeRoutes.countUnread, ({ owner }) => [owner, {}]),
  defineSample(noticeRoutes.markRead, async ({ owner }) => {
    const { items } = await owner.call(noticeRoutes.list, { limit: 1 });
    return [owner, { id: found(items[0], 'notice').id }];
  }),
  defineSample(noticeRoutes.markAllRead, ({ owner }) => [owner, {}]),

  defineSample(alertRoutes.read, ({ owner }) => [owner, {}]),
  defineSample(alertRoutes.set, ({ owner }) => [owner, { topic: 'news', channel: 'email', enabled: false }]),
  defineSample(alertRoutes.registerPush, ({ owner }) => [owner, { token: 'device-token' }]),
  defineSample(alertRoutes.unsubscribe, ({ anonymous, unsubscribeUrl }) => {
    const query = Object.fromEntries(new URL(unsubscribeUrl).searchParams);
    return [anonymous, alertRoutes.unsubscribe.input.parse(query)];
  }),

  defineSample(phoneRoutes.read, ({ owner }) => [owner, {}]),
  defineSample(phoneRoutes.requestCode, ({ owner }) => [owner, { number: PHONE_NUMBER }], STATUS_WITHOUT_SMS),
  defineSample(
    phoneRoutes.verify,
    ({ owner }) => [owner, { number: PHONE_NUMBER, code: '012345' }],
    STATUS_WITHOUT_SMS,
  ),
  defineSample(phoneRoutes.remove, ({ owner }) => [owner, {}]),
];
