import { test } from 'vitest';
import { expect, openShoal, PHONE } from '../support/browser';
import { openThread, sendMessage } from '../support/chat';
import { createEventFixture } from '../support/events';

const shoal = await openShoal();

const MARKUP = '<b id="injected">bold</b>';

test('markup in a job, an event, a post and a message is displayed as text', async () => {
  const { employer, pool, worker, event } = await createEventFixture(shoal, { description: MARKUP });
  const job = await shoal.openJob(employer, pool, { description: MARKUP });
  const post = await employer.post('/news', { title: 'New ferries', body: MARKUP, pool_ids: [pool.id] });
  await employer.post(`/news/${post.id}/publish`);
  const thread = await openThread(employer, worker);
  await sendMessage(employer, thread, MARKUP);

  const page = await shoal.open(worker, '/', PHONE);
  for (const path of [
    `/jobs/${job.id}`,
    `/events/${event.id}`,
    `/news/${post.id}`,
    `/messages/${thread.id}`,
  ]) {
    await page.goto(path);
    await expect(page.getByText(MARKUP).last(), path).toBeVisible();
    await expect(page.locator('#injected'), path).toHaveCount(0);
  }
});
