import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PUSH_NAMESPACE } from '../../dev/push';
import { createLocalPushGateway } from '../../dev/server/push';
import { createNotice, OFFER_NOTICE } from '../support/notices';
import { startShoal } from '../support/server';

const push = createLocalPushGateway();
const shoal = await startShoal({ push });
push.attachServer(shoal.runtime);

test('the local gateway delivers a notice to a registered device', async () => {
  const worker = await shoal.talent();
  const deviceSocket = io(shoal.url + PUSH_NAMESPACE, {
    auth: { token: 'device-1' },
    transports: ['websocket'],
  });
  onTestFinished(() => void deviceSocket.close());
  await once(deviceSocket, 'connect');
  await worker.put('/me/push-token', { token: 'device-1' });
  const pushEvent = once(deviceSocket, 'push');

  await createNotice(shoal, worker);

  expect(await pushEvent).toEqual([{ title: OFFER_NOTICE.title, body: OFFER_NOTICE.body }]);
});

test.each([
  ['push is denied', (device) => device.put('/me/push-token', { token: null })],
  [
    'alerts are off for its topic',
    (device) => device.patch('/me/alerts', { topic: 'jobs', channel: 'alert', enabled: false }),
  ],
  ['the device has signed out', (device) => device.post('/auth/sign-out')],
])('a notice reaches the inbox without a push when %s', async (_, disablePush) => {
  const sendPush = vi.spyOn(push, 'send');
  const phoneSession = await shoal.talent();
  const laptopSession = await shoal.signIn(phoneSession.user.email);
  await phoneSession.put('/me/push-token', { token: 'device-2' });
  await disablePush(phoneSession);

  await createNotice(shoal, phoneSession);
  await shoal.settle();

  expect(sendPush).not.toHaveBeenCalledWith(phoneSession.id, OFFER_NOTICE.title, OFFER_NOTICE.body);
  expect(await laptopSession.all('/notices')).toHaveLength(1);
});
