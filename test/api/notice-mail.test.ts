import { deliverNotices } from '@shoal/server/notices/delivery';
import { describe, expect, test } from 'vitest';
import { createNotice, OFFER_NOTICE } from '../support/notices';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function listDeliveredMails({ user }) {
  await shoal.settle();
  return shoal.mailbox.unread.filter(({ recipient }) => recipient === user.email);
}

test('a notice that needs action is mailed with a link to its subject in both parts', async () => {
  const worker = await shoal.talent();

  await createNotice(shoal, worker);

  const expectedLink = expect.stringContaining('https://shoal.example/applications');
  expect(await listDeliveredMails(worker)).toMatchObject([
    { subject: OFFER_NOTICE.title, text: expectedLink, html: expectedLink },
  ]);
});

test('a notice that needs no action is not mailed', async () => {
  const worker = await shoal.talent();

  await createNotice(shoal, worker, { needs_action: false });

  expect(await listDeliveredMails(worker)).toEqual([]);
});

test('running the delivery task again sends no second mail', async () => {
  const worker = await shoal.talent();
  await createNotice(shoal, worker);
  await shoal.settle();
  const [{ batch }] = await shoal.query('select batch from notices where user_id = $1', [worker.id]);

  await deliverNotices.run(shoal.runtime, { batch });

  expect(await listDeliveredMails(worker)).toHaveLength(1);
});

test('with e-mail off for its topic, a notice reaches only the inbox', async () => {
  const worker = await shoal.talent();
  await worker.patch('/me/alerts', { topic: 'jobs', channel: 'email', enabled: false });

  await createNotice(shoal, worker);

  expect(await listDeliveredMails(worker)).toEqual([]);
  expect(await worker.all('/notices')).toHaveLength(1);
});

test('turning e-mail back on resumes it', async () => {
  const worker = await shoal.talent();
  await worker.patch('/me/alerts', { topic: 'jobs', channel: 'email', enabled: false });
  await worker.patch('/me/alerts', { topic: 'jobs', channel: 'email', enabled: true });

  await createNotice(shoal, worker);

  expect(await listDeliveredMails(worker)).toHaveLength(1);
});

describe('one-click unsubscribe (RFC 8058)', () => {
  async function receiveUnsubscribeUrl(worker) {
    await createNotice(shoal, worker);
    const mail = await shoal.mailbox.take(worker.user.email);
    return new URL(mail.headers.get('list').unsubscribe.url);
  }

  const postOneClick = ({ pathname, search }) =>
    fetch(shoal.url + pathname + search, {
      method: 'POST',
      body: new URLSearchParams('List-Unsubscribe=One-Click'),
    });

  test("turns off only the e-mail channel of the notice's topic", async () => {
    const worker = await shoal.talent();

    await postOneClick(await receiveUnsubscribeUrl(worker));

    expect(await worker.get('/me/alerts')).toMatchObject({
      jobs: { alert: true, email: false },
      news: { email: true },
    });
  });

  test.each([
    ['topic', 'news'],
    ['signature', 'truncated'],
  ])('gets a 403 when the URL has a different %s', async (parameter, value) => {
    const url = await receiveUnsubscribeUrl(await shoal.talent());
    url.searchParams.set(parameter, value);

    expect((await postOneClick(url)).status).toBe(403);
  });
});
