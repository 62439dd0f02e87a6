import { expect, test } from 'vitest';
import { createChatFixture, openThread, sendMessage } from '../support/chat';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function createBlockFixture() {
  const { employer: blockedUser, worker: blocker, thread } = await createChatFixture(shoal);
  await blocker.put(`/blocks/${blockedUser.id}`);
  return { blocker, blockedUser, thread };
}

test('a block stops messages in both directions', async () => {
  const { blocker, blockedUser, thread } = await createBlockFixture();

  expect(
    await statuses([sendMessage(blocker, thread, 'Hi'), sendMessage(blockedUser, thread, 'Hi')]),
  ).toEqual([403, 403]);
});

test('a block is visible only to the blocker', async () => {
  const { blocker, blockedUser, thread } = await createBlockFixture();

  expect(await blocker.get(`/threads/${thread.id}`)).toMatchObject({ closed_reason: 'blocked_by_you' });
  expect(await blocker.all('/blocks')).toEqual([{ user_id: blockedUser.id, display_name: 'Marta Reis' }]);
  expect(await blockedUser.get(`/threads/${thread.id}`)).toMatchObject({ closed_reason: 'unavailable' });
  expect(await blockedUser.all('/blocks')).toEqual([]);
});

test('the blocker can remove a block', async () => {
  const { blocker, blockedUser, thread } = await createBlockFixture();

  await blocker.delete(`/blocks/${blockedUser.id}`);

  expect(await sendMessage(blockedUser, thread, 'Hi')).toMatchObject({ seq: 1 });
});

test('the blocked user cannot remove a block', async () => {
  const { blocker, blockedUser, thread } = await createBlockFixture();

  await blockedUser.delete(`/blocks/${blocker.id}`);

  await expect(sendMessage(blockedUser, thread, 'Hi')).rejects.toMatchObject({ status: 403 });
});

test('a block prevents opening a new thread', async () => {
  const { employer, worker } = await shoal.sourcing();
  await worker.put(`/blocks/${employer.id}`);

  await expect(openThread(employer, worker)).rejects.toMatchObject({ status: 403 });
});

test('blocking an unrelated user gets a 404', async () => {
  const [worker, unrelatedUser] = await Promise.all([shoal.talent(), shoal.talent()]);

  await expect(worker.put(`/blocks/${unrelatedUser.id}`)).rejects.toMatchObject({ status: 404 });
});
