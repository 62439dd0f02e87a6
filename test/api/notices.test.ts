import { broadcast, notify } from '@shoal/server/notices/notify';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const NOTICE = { topic: 'news', title: 'Yard closed', body: 'Until Monday.', link: '/news' };

test('a notice reaches the inbox and an open socket, once', async () => {
  const worker = await shoal.talent();
  const socket = await worker.connect();
  const audience = sql`select ${worker.id}::uuid as user_id`;
  expect(await broadcast(shoal.runtime.db, audience, { ...NOTICE, once: 'closure' })).toBe(1);
  expect(await broadcast(shoal.runtime.db, audience, { ...NOTICE, once: 'closure' })).toBe(0);

  const inbox = await worker.all('/notices');
  expect(inbox).toMatchObject([{ ...NOTICE, read_at: null }]);
  await expect.poll(() => socket.heard('notice:new')).toEqual(inbox);
});

test('the inbox pages, newest first', async () => {
  const worker = await shoal.talent();
  const titles = ['a', 'b', 'c', 'd', 'e'];
  await notify(
    shoal.runtime.db,
    titles.map((title) => ({ ...NOTICE, title, user_id: worker.id })),
  );
  expect((await worker.all('/notices', { limit: 2 })).map(({ title }) => title)).toEqual(titles.reverse());
});

async function createTalentWithNotices(noticeCount) {
  const worker = await shoal.talent();
  await notify(shoal.runtime.db, Array(noticeCount).fill({ ...NOTICE, user_id: worker.id }));
  return worker;
}

const getUnreadCount = async (person) => (await person.get('/notices/unread')).count;

test('the unread count is capped at 100', async () => {
  expect(await getUnreadCount(await createTalentWithNotices(101))).toBe(100);
});

test('marking a notice read twice lowers the unread count once', async () => {
  const worker = await createTalentWithNotices(3);
  const [notice] = await worker.all('/notices');

  await worker.post(`/notices/${notice.id}/read`);
  await worker.post(`/notices/${notice.id}/read`);

  expect(await getUnreadCount(worker)).toBe(2);
});

test("marking another user's notice read gets a 404", async () => {
  const [worker, otherUser] = await Promise.all([createTalentWithNotices(1), shoal.talent()]);
  const [notice] = await worker.all('/notices');

  await expect(otherUser.post(`/notices/${notice.id}/read`)).rejects.toMatchObject({ status: 404 });
});

test("marking all read affects only the caller's inbox", async () => {
  const [worker, otherUser] = await Promise.all([createTalentWithNotices(2), createTalentWithNotices(2)]);

  await worker.post('/notices/read');

  expect(await getUnreadCount(worker)).toBe(0);
  expect(await getUnreadCount(otherUser)).toBe(2);
});

test('SMS is unavailable on a server without an SmsSender', async () => {
  const worker = await shoal.talent();

  expect(await worker.get('/me/phone')).toEqual({ offered: false, number: null });
  await expect(worker.post('/me/phone/code', { number: '+351912345678' })).rejects.toMatchObject({
    status: 422,
  });
});
