import { CODE_MINUTES } from '@shoal/core/contract/accounts';
import { keyedHash } from '@shoal/server/platform/secrets';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { newAddress } from '../support/cast';
import { pressButton, requestCodeOnScreen, signInOnScreen } from '../support/sign-up';

const shoal = await openShoal();

const getCodeField = (page) => page.getByRole('textbox', { name: 'Code' });
const expectHeading = (page, name) => expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();

/** Opens the code step for a new address, and replaces its random code with 012345. */
async function openCodeStep() {
  const email = newAddress();
  const page = await shoal.open(null, '/', PHONE);
  await requestCodeOnScreen(shoal, page, email);
  await shoal.query('update sign_in_codes set code_hash = $1 where address_hash = $2', [
    keyedHash(shoal.settings, 'code', `${email} 012345`),
    keyedHash(shoal.settings, 'address', email),
  ]);
  return { page, email };
}

test('a wrong code shows an inline error', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).fill('999999');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);
});

test('typing after a wrong code starts a new code', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).fill('999999');
  await page.getByText('That code is wrong').waitFor();
  await page.keyboard.type('012345');
  await expectHeading(page, 'What brings you here?');
});

test('a code with a leading zero signs in when pasted after other digits', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).pressSequentially('99');
  await page.keyboard.insertText(' 012 345 ');
  await expectHeading(page, 'What brings you here?');
});

test('a code with a leading zero signs in after a corrected digit', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).pressSequentially('019');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('2345');
  await expectHeading(page, 'What brings you here?');
});

test('the code step survives a reload', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).waitFor();
  await page.reload();
  await getCodeField(page).fill('012345');
  await expectHeading(page, 'What brings you here?');
});

test('the code step keeps the address out of the URL', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).waitFor();
  await expect(page).toHaveURL('/sign-in');
});

test('a reload after the code has expired returns to the address step', async () => {
  const { page } = await openCodeStep();
  await getCodeField(page).waitFor();
  await page.clock.setSystemTime(Date.now() + (CODE_MINUTES + 1) * 60_000);
  await page.reload();
  await expectHeading(page, 'Welcome to Shoal');
});

test('a code stays valid when its address is submitted again within the resend cooldown', async () => {
  const { page } = await openCodeStep();
  await pressButton(page, 'Use another address');
  await pressButton(page, 'Send code');
  await getCodeField(page).fill('012345');
  await expectHeading(page, 'What brings you here?');
});

test('a new code can be requested after 60 seconds', async () => {
  const { page, email } = await openCodeStep();
  await expect(page.getByText(/You can ask again in \d+ s/)).toBeVisible();
  await shoal.query("update sign_in_codes set requested_at = requested_at - interval '61 seconds'");
  await page.clock.setFixedTime(Date.now() + 61_000);
  await pressButton(page, 'Send a new code');
  await expect(page.getByText('We sent a new code.')).toBeVisible();
  await getCodeField(page).fill(await shoal.mailbox.takeCode(email));
  await expectHeading(page, 'What brings you here?');
});

test('an unreachable server shows an error with a retry', async () => {
  const page = await shoal.open(null, '/', PHONE);
  await page.getByLabel('E-mail').fill(newAddress());
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await expect(page.getByText('Shoal cannot be reached.')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await pressButton(page, 'Try again');
  await expectHeading(page, 'Check your mail');
});

test('the session survives a reload', async () => {
  const { user } = await shoal.talent();
  const page = await shoal.open(null, '/', PHONE);
  await signInOnScreen(shoal, page, user.email);
  await expectHeading(page, /Hello, Inês/);
  await page.reload();
  await expectHeading(page, /Hello, Inês/);
});

test('sign-in returns to the requested URL', async () => {
  const { user } = await shoal.talent();
  const page = await shoal.open(null, '/jobs?q=hull', PHONE);
  await signInOnScreen(shoal, page, user.email);
  await expect(page).toHaveURL('/jobs?q=hull');
});

test('sign-in after a 401 returns to the requested URL', async () => {
  const talent = await shoal.talent();
  await talent.post('/auth/sign-out');
  const page = await shoal.open(talent, '/profile', PHONE);
  await signInOnScreen(shoal, page, talent.user.email);
  await expectHeading(page, 'Profile');
});

test("another role's URL redirects to Home", async () => {
  const page = await shoal.open(await shoal.talent(), '/approvals', PHONE);
  await expectHeading(page, /Hello, Inês/);
});

test('an unknown URL shows the not-found screen', async () => {
  const page = await shoal.open(await shoal.talent(), '/no/such/page', PHONE);
  await expectHeading(page, 'Page not found');
  await pressButton(page, 'Go to Home');
  await expectHeading(page, /Hello, Inês/);
});

test('a failed chunk download shows the error screen, which restarts the app at Home', async () => {
  const page = await shoal.open(await shoal.talent(), '/profile', PHONE);
  await page.route('**/edit-profile-*.js', (route) => route.abort());
  await page.getByRole('link', { name: 'Edit profile' }).click();
  await expectHeading(page, 'Something went wrong');

  await page.unrouteAll();
  await pressButton(page, 'Restart Shoal');
  await expectHeading(page, /Hello, Inês/);
});
