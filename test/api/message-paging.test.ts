import { expect, test } from 'vitest';
import { createChatFixture, insertMessages } from '../support/chat';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const { employer, worker, thread } = await createChatFixture(shoal);
await insertMessages(shoal, thread, employer, 50_000);

const getPage = (query) => worker.get(`/threads/${thread.id}/messages`, { limit: 2, ...query });
const getSeqs = (page) => page.items.map(({ seq }) => seq);

test('the history starts at the oldest message by default', async () => {
  expect(getSeqs(await getPage({}))).toEqual([1, 2]);
});

test('`after` pages forward to the newest message', async () => {
  const firstPage = await getPage({ after: 49_997 });
  const secondPage = await getPage({ after: 49_997, cursor: firstPage.next_cursor });

  expect(getSeqs(firstPage)).toEqual([49_998, 49_999]);
  expect(secondPage).toMatchObject({ items: [{ seq: 50_000 }], next_cursor: null });
});

test('`latest` pages backward from the newest message', async () => {
  const firstPage = await getPage({ latest: true });
  const secondPage = await getPage({ latest: true, cursor: firstPage.next_cursor });

  expect(getSeqs(firstPage)).toEqual([49_999, 50_000]);
  expect(getSeqs(secondPage)).toEqual([49_997, 49_998]);
});

test.each([{ after: '2026-01-01' }, { after: 1e12 }, { cursor: 'x' }])(
  'the query %j gets a 422',
  async (query) => {
    await expect(getPage(query)).rejects.toMatchObject({ status: 422 });
  },
);
