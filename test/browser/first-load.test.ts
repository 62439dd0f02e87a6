import { test } from 'vitest';
import { expect, openShoal, PHONE } from '../support/browser';

const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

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

test.each(['js', 'css'])('a .%s file is compressed and cached for a year', async (extension) => {
  const page = await shoal.open(null, 'about:blank', PHONE);

  const [response] = await Promise.all([page.waitForResponse(`**/*.${extension}`), openSignIn(page)]);

  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': IMMUTABLE_CACHE_CONTROL,
  });
});

test('the sign-in screen downloads only the Latin font subsets, cached for a year', async () => {
  const page = await shoal.open(null, 'about:blank', PHONE);
  const cacheControlByFont = {};
  page.on('response', (response) => {
    const fontName = /\/fonts\/([\w-]+)/.exec(response.url())?.[1];
    if (fontName) cacheControlByFont[fontName] = response.headers()['cache-control'];
  });

  await openSignIn(page);
  await page.waitForFunction(() => document.fonts.status === 'loaded');

  expect(cacheControlByFont).toEqual({
    'outfit-latin': IMMUTABLE_CACHE_CONTROL,
    'source-sans-3-latin': IMMUTABLE_CACHE_CONTROL,
  });
});

test('the sign-in screen renders while its fonts are still loading', async () => {
  const page = await shoal.open(null, 'about:blank', PHONE);
  await page.route('**/*.woff2', () => undefined);

  await page.goto('/sign-in', { waitUntil: 'commit' });

  await expect(page.getByLabel('E-mail')).toBeVisible();
  expect(await page.evaluate(() => document.fonts.status)).toBe('loading');
});

test('a list can be retried after the download of its chunk failed', async () => {
  const page = await shoal.open(await shoal.admin(), 'about:blank', PHONE);
  await page.route('**/ThreadList-*.js', (route) => route.abort());
  // The background preload requests this chunk last, so after it only the button requests the list again.
  await Promise.all([page.waitForResponse('**/+not-found-*.js'), page.goto('/messages')]);
  await page.unroute('**/ThreadList-*.js');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
});

test("a spinner is shown while a route's chunk is loading", async () => {
  const page = await shoal.open(await shoal.talent(), 'about:blank', PHONE);
  await page.route('**/work-*.js', () => undefined);

  await page.goto('/work', { waitUntil: 'commit' });
  await page.getByRole('link', { name: 'Work' }).waitFor();

  const container = page.locator('.route-container:empty');
  expect(await container.evaluate((element) => getComputedStyle(element, '::after').content)).not.toBe(
    'none',
  );
});
