import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { createChatFixture, insertMessages, openThread, sendMessage } from '../support/chat';

/** Engine.IO's MESSAGE type, then Socket.IO's CONNECT type. */
const CONNECT_PACKET_PREFIX = '40';

const shoal = await openShoal();

const getMessageLog = (page) => page.getByRole('log', { name: 'Messages' });
const getComposer = (page) => page.getByRole('textbox', { name: /^Message to/ });

async function submitMessage(page, body) {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** `expectedBodies` is oldest first. The list is inverted, so its DOM order is newest first. */
const expectBubbles = (page, expectedBodies) =>
  expect(page.getByTestId('message-body')).toHaveText(expectedBodies.toReversed());

/** Opens `path` with a socket that the test can disconnect, while HTTP requests keep working. */
async function openWithSocketControl(person, path) {
  const page = await shoal.open(person, 'about:blank', PHONE);
  const sockets = [];
  let unblocked = Promise.resolve();
  let resolveUnblocked;
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    await unblocked;
    socket.connectToServer().onMessage((packet) => {
      socket.send(packet);
      if (String(packet).startsWith(CONNECT_PACKET_PREFIX)) sockets.push(socket);
    });
  });
  await page.goto(path);
  await expect(getMessageLog(page)).toBeVisible();
  // If a socket is closed during its handshake, Socket.IO reconnects only after its 20 s timeout.
  await expect.poll(() => sockets.length).toBe(1);
  return {
    page,
    async blockSocket() {
      unblocked = new Promise((resolve) => (resolveUnblocked = resolve));
      await Promise.all(sockets.map((socket) => socket.close()));
    },
    unblockSocket: () => resolveUnblocked(),
  };
}

test("check 10: a message appears in the other user's open thread", async () => {
  const { employer, worker, thread } = await createChatFixture(shoal);
  const path = `/messages/${thread.id}`;
  const [workerPage, employerPage] = await Promise.all([
    shoal.open(worker, path, PHONE),
    shoal.open(employer, path),
  ]);
  await expect(getMessageLog(employerPage)).toContainText('No messages yet');

  await submitMessage(workerPage, 'Is the job still open?');
  await expectBubbles(employerPage, ['Is the job still open?']);
  await submitMessage(employerPage, 'It is.');

  await expectBubbles(workerPage, ['Is the job still open?', 'It is.']);
  await expect(getMessageLog(workerPage)).toContainText('Read');
  await expectAccessible(workerPage);
  await expectAccessible(employerPage);
});

test('three messages sent offline survive a reload and reach both users in order', async () => {
  const { employer, worker, thread } = await createChatFixture(shoal);
  const employerPage = await shoal.open(employer, `/messages/${thread.id}`);
  const { page, blockSocket, unblockSocket } = await openWithSocketControl(worker, `/messages/${thread.id}`);
  const bodies = ['One', 'Two', 'Three'];
  await blockSocket();

  for (const body of bodies) await submitMessage(page, body);
  await page.reload();
  await expect(getMessageLog(page).getByText('Pending')).toHaveCount(3);
  unblockSocket();

  await expectBubbles(employerPage, bodies);
  await expect(getMessageLog(page).getByText('Pending')).toHaveCount(0);
  await expectBubbles(page, bodies);
});

test('a reconnecting client fetches the messages that it missed', async () => {
  const { employer, worker, thread } = await createChatFixture(shoal);
  await sendMessage(employer, thread, 'Before');
  const { page, blockSocket, unblockSocket } = await openWithSocketControl(worker, `/messages/${thread.id}`);
  await blockSocket();
  await sendMessage(employer, thread, 'Missed');

  const catchUpRequest = page.waitForRequest(/\/messages\?after=/);
  unblockSocket();

  await catchUpRequest;
  await expectBubbles(page, ['Before', 'Missed']);
});

test('a rejected message is marked failed until a retry succeeds', async () => {
  const { employer, worker, thread } = await createChatFixture(shoal);
  const { page, blockSocket, unblockSocket } = await openWithSocketControl(worker, `/messages/${thread.id}`);
  await blockSocket();
  await submitMessage(page, 'Hello');
  await employer.put(`/blocks/${worker.id}`);
  unblockSocket();
  await expect(getMessageLog(page)).toContainText('Failed. This person cannot be messaged.');

  await employer.delete(`/blocks/${worker.id}`);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getMessageLog(page)).toContainText('Sent');
  await expectBubbles(page, ['Hello']);
});

test('scrolling up loads older messages', async () => {
  const { employer, worker, thread } = await createChatFixture(shoal);
  await insertMessages(shoal, thread, employer, 120);
  const page = await shoal.open(worker, `/messages/${thread.id}`, PHONE);
  await getMessageLog(page).getByText('Message 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    expect(await page.getByText('Message 1', { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('a reported message that an admin removes disappears from the open thread', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const sender = await shoal.member(pool, { display_name: 'Ivo Pinto' });
  const thread = await openThread(sender, worker);
  await sendMessage(sender, thread, 'Cheap safety cards');
  const [workerPage, adminPage] = await Promise.all([
    shoal.open(worker, `/messages/${thread.id}`, PHONE),
    shoal.open(employer, '/moderation'),
  ]);
  await expectBubbles(workerPage, ['Cheap safety cards']);

  await workerPage.getByRole('button', { name: 'Conversation options' }).click();
  await workerPage.getByText('Report a message').click();
  await workerPage.getByRole('button', { name: 'Report: Cheap safety cards' }).click();
  await workerPage.getByRole('button', { name: 'Send report' }).click();
  await expect(adminPage.getByText('Cheap safety cards')).toBeVisible();
  await expectAccessible(adminPage);
  await adminPage.getByRole('button', { name: 'Remove message' }).click();
  await adminPage.getByRole('button', { name: 'Remove', exact: true }).click();

  await expectBubbles(workerPage, ['Removed by an admin']);
});
