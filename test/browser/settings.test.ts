import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { pressButton } from '../support/sign-up';

const shoal = await openShoal();

test('turning location off erases the coordinates', async () => {
  const talent = await shoal.talent();
  await talent.patch('/me', { lat: 0, lng: 0 });
  const page = await shoal.open(await talent.refresh(), '/settings', PHONE);
  await expect(page.getByText('This device')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: /Use my location/, checked: true }).click();
  await expect.poll(() => talent.get('/me')).toMatchObject({ lat: null, lng: null });
});

test('the data export downloads as a ZIP archive', async () => {
  const talent = await shoal.talent();
  const page = await shoal.open(talent, '/settings');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export my data')]);
  const archive = unzipSync(await readFile(await download.path()));
  expect(strFromU8(archive['account.json'])).toContain(talent.user.email);
});

test('account deletion lists undecided entries, then clears the account from the device', async () => {
  const { employer, worker, assignment } = await shoal.working();
  await shoal.logTime(employer, assignment);
  const thread = await worker.post('/threads', { user_id: employer.id });
  const page = await shoal.open(worker, `/messages/${thread.id}`, PHONE);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.getByRole('textbox', { name: /message/i }).fill('An unsent draft');
  await expect.poll(readStorage).toContain('An unsent draft');

  await page.goto('/settings');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('1 entry waiting for approval')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Delete for good');

  await expect(page).toHaveURL('/sign-in');
  await expect.poll(readStorage).not.toMatch(/An unsent draft|Araújo/);
});

test('a user without a role deletes their account from the welcome screen', async () => {
  const page = await shoal.open(await shoal.signIn(), '/welcome', PHONE);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
});
