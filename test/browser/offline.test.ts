import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day, photo } from '../support/cast';
import { addHours, clickButton, fillExpenseForm } from '../support/work-screen';

const shoal = await openShoal();

const getSyncBanner = (page) => page.getByText(/unsynced entr/);

/** Opens the Work tab, waits until the app and its assignments are cached, and disconnects the browser. */
async function openWorkOffline(worker) {
  const page = await shoal.open(worker, '/work', { ...PHONE, serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('shoal.cache') ?? ''))
    .toContain('Hull welder');
  await page.context().setOffline(true);
  return page;
}

test('check 6: two entries added offline sync exactly once, and the banner clears', async () => {
  const { worker } = await shoal.working();
  const page = await openWorkOffline(worker);
  await addHours(page, '7:30');
  await addHours(page, '2');
  await expect(getSyncBanner(page)).toContainText('2 unsynced entries');
  await expectAccessible(page);
  expect(await worker.all('/time-entries')).toEqual([]);

  await page.context().setOffline(false);
  await expect(getSyncBanner(page)).toBeHidden();
  expect(await worker.all('/time-entries')).toMatchObject([{ hours: '2.00' }, { hours: '7.50' }]);
});

test("the cache survives the browser's Back button after a reload", async () => {
  const { worker } = await shoal.working();
  const page = await openWorkOffline(worker);
  await page.getByRole('link', { name: 'Earnings' }).click();
  await page.waitForURL('/earnings');
  await page.reload();
  await page.getByRole('heading', { name: 'Earnings' }).waitFor();

  await page.goBack();

  await expect(page.getByRole('button', { name: 'Add hours', exact: true })).toBeVisible();
});

test('an expense and its receipt survive a reload while offline', async () => {
  const { worker } = await shoal.working();
  const page = await openWorkOffline(worker);
  await fillExpenseForm(page, '38,40');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Gallery');
  await (
    await fileChooser
  ).setFiles({ name: 'taxi.jpg', mimeType: 'image/jpeg', buffer: await photo().toBuffer() });
  await expect(page.getByRole('button', { name: 'Enlarge: Receipt' })).toBeVisible();
  await clickButton(page, 'Save');
  await expect(getSyncBanner(page)).toBeVisible();

  await page.reload();
  await expect(page.getByText('€38.40 · Travel')).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => worker.all('/expenses'))
    .toMatchObject([{ amount: '38.40', receipt_url: expect.any(String) }]);
});

test('an entry is in the persisted cache before its queue record is removed', async () => {
  const { worker } = await shoal.working();
  const page = await shoal.open(worker, '/work', PHONE);
  await page.evaluate(() => {
    const { removeItem } = Storage.prototype;
    Storage.prototype.removeItem = function (key) {
      if (key.startsWith('shoal.queue.')) window.cacheAtRemoval = this.getItem('shoal.cache');
      removeItem.call(this, key);
    };
  });
  await addHours(page, '7.25');
  await expect.poll(() => page.evaluate(() => window.cacheAtRemoval ?? '')).toContain('"hours":"7.25"');
});

test('two tabs share one queue and sync each entry once', async () => {
  const { worker } = await shoal.working();
  const firstTab = await openWorkOffline(worker);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/work');
  await addHours(firstTab, '3');
  await addHours(secondTab, '4');
  await expect(getSyncBanner(firstTab)).toContainText('2 unsynced entries');

  await firstTab.context().setOffline(false);
  await expect(getSyncBanner(firstTab)).toBeHidden();
  for (const tab of [firstTab, secondTab])
    await expect(tab.getByRole('group', { name: 'Logged' })).toContainText('7 h');
  expect(await worker.all('/time-entries')).toHaveLength(2);
});

test('an entry that the server refuses is fixed under "Needs attention"', async () => {
  const { employer, worker, assignment } = await shoal.working();
  const page = await openWorkOffline(worker);
  await addHours(page, '5');
  await shoal.logTime(employer, assignment, { work_date: day(0), hours: '20' });
  await page.context().setOffline(false);

  await page.getByRole('link', { name: 'Review' }).click();
  await expect(page.getByText('That takes the day over 24 hours, to 25.')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Fix');
  await page.getByRole('textbox', { name: 'Hours' }).fill('4');
  await clickButton(page, 'Save');
  await expect.poll(() => worker.all('/time-entries')).toMatchObject([{ hours: '4.00' }, { hours: '20.00' }]);
});
