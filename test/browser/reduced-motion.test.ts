import { describe, test } from 'vitest';
import { expect, openShoal, PHONE } from '../support/browser';
import { pressButton } from '../support/sign-up';

const shoal = await openShoal();
const admin = await shoal.admin();

describe.each([
  { reducedMotion: 'reduce', isAnimated: false },
  { reducedMotion: 'no-preference', isAnimated: true },
])('with prefers-reduced-motion: $reducedMotion', ({ reducedMotion, isAnimated }) => {
  test(`a skeleton ${isAnimated ? 'pulses' : 'is static'}`, async () => {
    const page = await shoal.open(admin, '/pools', { ...PHONE, reducedMotion });
    await page.route(/\/v1\/notices(\?|$)/, () => undefined);
    await page.getByRole('link', { name: 'Inbox' }).click();
    await page.getByRole('heading', { name: 'Inbox' }).waitFor();

    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    expect(await skeleton.evaluate((element) => element.getAnimations().length > 0)).toBe(isAnimated);
  });

  test(`a sheet ${isAnimated ? 'slides in' : 'appears in its final position'}`, async () => {
    const page = await shoal.open(admin, '/pools', { ...PHONE, reducedMotion });
    await page.getByText('No pools yet').waitFor();
    await page.clock.pauseAt(Date.now() + 60_000);
    await pressButton(page, 'New pool');
    const title = page.getByRole('heading', { name: 'New pool' });
    await title.waitFor();

    await page.clock.runFor(50);
    const earlyBox = await title.boundingBox();
    await page.clock.runFor(1000);

    await expect.poll(async () => (await title.boundingBox()).y !== earlyBox.y).toBe(isAnimated);
  });
});
