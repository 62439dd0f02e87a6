import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';

const shoal = await openShoal();

test('a wrong code shows beside the field, and the right one signs in for good', async () => {
  const { user } = await shoal.talent();
  const page = await shoal.open(null, '/', PHONE);
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await shoal.mailbox.takeCode(user.email);

  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await expect(page.getByRole('heading', { name: /Hello, Inês/ })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: /Hello, Inês/ })).toBeVisible();
});
