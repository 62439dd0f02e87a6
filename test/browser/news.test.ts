import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { photo } from '../support/cast';
import { pressButton } from '../support/sign-up';

const shoal = await openShoal();

const POST = { title: 'New ferries', body: 'Three more are coming.' };

async function createPublishedFixture() {
  const { employer, worker, pool } = await shoal.sourcing();
  const { id } = await employer.post('/news', { ...POST, pool_ids: [pool.id] });
  await employer.post(`/news/${id}/publish`);
  return { employer, worker, path: `/news/${id}` };
}

test("a post published from its preview appears with its image in a member's open feed", async () => {
  const { employer, worker } = await shoal.sourcing();
  const [staffPage, talentPage] = await Promise.all([
    shoal.open(employer, '/news'),
    shoal.open(worker, '/news', PHONE),
  ]);
  await expect(talentPage.getByText('No news yet')).toBeVisible();

  await staffPage.getByRole('link', { name: 'Write a post' }).click();
  await staffPage.getByRole('textbox', { name: 'Title' }).fill(POST.title);
  await staffPage.getByRole('textbox', { name: 'Text' }).fill(POST.body);
  const [fileChooser] = await Promise.all([
    staffPage.waitForEvent('filechooser'),
    staffPage.getByRole('button', { name: /Choose an image/ }).click(),
  ]);
  await fileChooser.setFiles({ name: 'ferry.jpg', mimeType: 'image/jpeg', buffer: await photo().toBuffer() });
  await expect(staffPage.getByRole('button', { name: /^Remove/ })).toBeVisible();
  await expectAccessible(staffPage);
  await pressButton(staffPage, 'Preview');
  await expect(staffPage.getByRole('dialog').getByText(POST.body)).toBeVisible();
  await pressButton(staffPage.getByRole('dialog'), 'Publish');

  await talentPage.getByRole('link', { name: /New ferries/ }).click();
  await expect(talentPage.getByLabel('Picture for New ferries')).toBeVisible();
  await expectAccessible(talentPage);
});

test('a draft without pools cannot be previewed', async () => {
  const page = await shoal.open(await shoal.admin(), '/edit-news', PHONE);
  await page.getByRole('textbox', { name: 'Title' }).fill(POST.title);
  await page.getByRole('textbox', { name: 'Text' }).fill(POST.body);
  await pressButton(page, 'Save draft');
  await page.getByRole('link', { name: 'Choose pools' }).click();
  await pressButton(page, 'Preview');
  await expect(page.getByText('Choose at least one pool to publish to.')).toBeVisible();
});

test('opening a post increments the read count that staff see', async () => {
  const { employer, worker, path } = await createPublishedFixture();
  const [staffPage] = await Promise.all([shoal.open(employer, path), shoal.open(worker, path, PHONE)]);
  await expect(staffPage.getByText('Read it').locator('..')).toHaveText('1Read it');
  await expectAccessible(staffPage);
});

test('taking a post down makes it a draft', async () => {
  const { employer, path } = await createPublishedFixture();
  const page = await shoal.open(employer, path);
  await pressButton(page, 'More for this post');
  await page.getByRole('menuitem', { name: 'Take down' }).click();
  await pressButton(page, 'Take down');
  await expect(page.getByText('This is a draft.')).toBeVisible();
});
