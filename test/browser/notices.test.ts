import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { pressButton, signInOnScreen } from '../support/sign-up';

const shoal = await openShoal();

async function createClosedPool() {
  const admin = await shoal.admin();
  return { admin, pool: await shoal.pool(admin, { name: 'Divers', is_open: false }) };
}

/** A request to join a closed pool is mailed to its admin. Returns the URL that follows `linkLabel` in the mail. */
async function receiveJoinRequestLink({ admin, pool }, linkLabel) {
  await shoal.member(pool);
  const mail = await shoal.mailbox.take(admin.user.email);
  const linkLine = mail.text.split('\n').find((line) => line.startsWith(linkLabel));
  return linkLine.split(' ').at(-1);
}

test('a new notice raises the bell count until it is opened from the inbox', async () => {
  const { admin, pool } = await createClosedPool();
  const page = await shoal.open(admin, '/inbox', PHONE);
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  const unreadBell = page.getByRole('link', { name: /1 unread/ });

  await shoal.member(pool);
  await expect(unreadBell).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('main')
    .getByRole('button', { name: /Divers/ })
    .first()
    .click();

  await expect(page).toHaveURL(`/pools/${pool.id}?tab=requested`);
  await expect(unreadBell).toBeHidden();
});

test("a mail's link opens its subject after sign-in", async () => {
  const fixture = await createClosedPool();
  const url = await receiveJoinRequestLink(fixture, 'Open in Shoal');
  const page = await shoal.open(null, url, PHONE);

  await signInOnScreen(shoal, page, fixture.admin.user.email);

  await expect(page).toHaveURL(`/pools/${fixture.pool.id}?tab=requested`);
});

test("a mail's unsubscribe link works while signed out", async () => {
  const fixture = await createClosedPool();
  const page = await shoal.open(null, await receiveJoinRequestLink(fixture, 'Turn off'), PHONE);

  await pressButton(page, 'Turn off');

  await expect(page.getByRole('heading', { name: 'E-mail turned off' })).toBeVisible();
  await expectAccessible(page);
  expect(await fixture.admin.get('/me/alerts')).toMatchObject({ pools: { email: false } });
});
