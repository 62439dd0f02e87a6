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
