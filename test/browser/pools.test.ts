import jsQR from 'jsqr';
import sharp from 'sharp';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { completeOnboarding, pressButton, signInOnScreen } from '../support/sign-up';

const shoal = await openShoal();

async function decodeQrCode(locator) {
  const { data, info } = await sharp(await locator.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('check 2: talent in the city of a new open pool see it and join immediately', async () => {
  const staffPage = await shoal.open(await shoal.admin(), '/pools');
  await pressButton(staffPage, 'Create a pool');
  await staffPage.getByLabel('Name', { exact: true }).fill('Riggers');
  await staffPage.getByLabel('City', { exact: true }).fill('Aveiro');
  await pressButton(staffPage, 'Create pool');
  await expect(staffPage.getByText('Nobody has joined yet.')).toBeVisible();
  await expectAccessible(staffPage);

  const talentPage = await shoal.open(await shoal.talent({ city: 'Aveiro' }), '/pools', PHONE);
  await pressButton(talentPage, 'Join Riggers');
  await expect(talentPage.getByRole('link', { name: /Riggers.*Member/ })).toBeVisible();
  await expectAccessible(talentPage);
});

test('staff approve all selected requests at once', async () => {
  const admin = await shoal.admin();
  const pool = await shoal.pool(admin, { is_open: false });
  await Promise.all([shoal.member(pool), shoal.member(pool, { display_name: 'Bo Lind' })]);
  const page = await shoal.open(admin, `/pools/${pool.id}?tab=requested`);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Approve 2');

  await expect(page.getByText('Approved 2 people.')).toBeVisible();
  expect(await admin.get(`/pools/${pool.id}`)).toMatchObject({ member_count: 2, request_count: 0 });
});

test('the QR code of an invite link leads through sign-up into the pool', async () => {
  const admin = await shoal.admin();
  const pool = await shoal.pool(admin);
  const staffPage = await shoal.open(admin, `/pools/${pool.id}`);
  await pressButton(staffPage, 'Invite people');
  await pressButton(staffPage, 'Create link');
  const url = await decodeQrCode(staffPage.getByRole('img', { name: 'QR code of the invite link' }));

  const page = await shoal.open(null, new URL(url).pathname, PHONE);
  await expect(page.getByText('Douro Marine invites you')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Join');
  await signInOnScreen(shoal, page);
  await completeOnboarding(page, { name: 'Ana Sousa', city: 'Braga', skills: { Welding: 3 } });

  await expect(page).toHaveURL(`/pools/${pool.id}`);
  expect(await admin.all(`/pools/${pool.id}/members`)).toMatchObject([
    { display_name: 'Ana Sousa', status: 'member' },
  ]);
});

test('a withdrawn invite link says that it no longer works', async () => {
  const admin = await shoal.admin();
  const pool = await shoal.pool(admin);
  const { url } = await admin.post(`/pools/${pool.id}/invite-link`);
  const page = await shoal.open(admin, `/pools/${pool.id}?invite=link`);
  await pressButton(page, 'Withdraw link');
  await pressButton(page, 'Withdraw');
  await expect(page.getByText('This pool has no invite link')).toBeVisible();

  await page.goto(new URL(url).pathname);
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
});
