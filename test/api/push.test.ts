import { expect, test, vi } from 'vitest';
import { createNotice, OFFER_NOTICE } from '../support/notices';
import { startShoal } from '../support/server';

const push = { register: vi.fn().mockResolvedValue(), send: vi.fn().mockResolvedValue() };
const shoal = await startShoal({ push });

test("a device's token is registered with the gateway", async () => {
  const worker = await shoal.talent();

  await worker.put('/me/push-token', { token: 'device-1' });

  expect(push.register).toHaveBeenCalledWith('device-1');
});

test('a notice for a user with a registered device is sent to the gateway', async () => {
  const worker = await shoal.talent();
  await worker.put('/me/push-token', { token: 'device-2' });

  await createNotice(shoal, worker);
  await shoal.settle();

  expect(push.send).toHaveBeenCalledWith(worker.id, OFFER_NOTICE.title, OFFER_NOTICE.body);
});

test.each([
  ['push is denied', (device) => device.put('/me/push-token', { token: null })],
  [
    'alerts are off for its topic',
    (device) => device.patch('/me/alerts', { topic: 'jobs', channel: 'alert', enabled: false }),
  ],
  ['the device has signed out', (device) => device.post('/auth/sign-out')],
])('a notice reaches the inbox without a push when %s', async (_, disablePush) => {
  const phoneSession = await shoal.talent();
  const laptopSession = await shoal.signIn(phoneSession.user.email);
  await phoneSession.put('/me/push-token', { token: 'device-3' });
  await disablePush(phoneSession);

  await createNotice(shoal, phoneSession);
  await shoal.settle();

  expect(push.send).not.toHaveBeenCalledWith(phoneSession.id, OFFER_NOTICE.title, OFFER_NOTICE.body);
  expect(await laptopSession.all('/notices')).toHaveLength(1);
});
