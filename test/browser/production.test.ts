import { test } from 'vitest';
import { expect, openShoal } from '../support/browser';

const shoal = await openShoal();

test('the sign-in screen offers no test login', async () => {
  const page = await shoal.open(null, '/sign-in');

  await expect(page.getByRole('button')).toHaveText(['Send code']);
});

test('the test login endpoint returns 404', async () => {
  const response = await fetch(`${shoal.url}/dev/logins/Admin`, { method: 'POST' });

  expect(response.status).toBe(404);
});

test('the development mailbox is not served', async () => {
  const page = await shoal.open(null, '/dev/mailbox');

  await expect(page.getByRole('heading')).toHaveText('Page not found');
});
