import { test } from 'vitest';
import { expect, openShoal, PHONE } from '../support/browser';

const shoal = await openShoal();

async function openSignIn(page) {
  await page.goto('/sign-in');
  await expect(page.getByLabel('E-mail')).toBeVisible();
}

test('the sign-in screen violates no Content-Security-Policy directive', async () => {
  const page = await shoal.open(null, 'about:blank', PHONE);
  await page.addInitScript(() => {
    window.violations = [];
    window.addEventListener('securitypolicyviolation', (event) =>
      window.violations.push(event.violatedDirective),
    );
  });

  await openSignIn(page);

  expect(await page.evaluate(() => window.violations)).toEqual([]);
});

test.each(['js', 'css', 'ttf'])('a .%s file is compressed and cached for a year', async (extension) => {
  const page = await shoal.open(null, 'about:blank', PHONE);

  const [response] = await Promise.all([page.waitForResponse(`**/*.${extension}`), openSignIn(page)]);

  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});

test('a request can be retried after the download of the HTTP client failed', async () => {
  const page = await shoal.open(null, '/sign-in', PHONE);
  await page.route('**/http-client-*.js', (route) => route.abort(), { times: 1 });
  await page.getByLabel('E-mail').fill('ines@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('textbox', { name: /code/i })).toBeVisible();
});

test('a list can be retried after the download of its chunk failed', async () => {
  const page = await shoal.open(await shoal.admin(), '/', PHONE);
  await page.route('**/ThreadList-*.js', (route) => route.abort(), { times: 1 });
  await page.waitForLoadState('networkidle');
  await page.getByRole('link', { name: 'Messages' }).click();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
});
