import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import {
  completeOnboarding,
  createCompanyOnScreen,
  fillAboutStep,
  pressButton,
  signInOnScreen,
} from '../support/sign-up';

const shoal = await openShoal();

const ABOUT = { name: 'Zoë Müller', city: 'Porto' };

async function openOnboarding(device = PHONE) {
  const user = await shoal.signIn();
  return { user, page: await shoal.open(user, '/onboarding', device) };
}

async function finishRemainingSteps(page) {
  await pressButton(page, 'Continue');
  await expect(page.getByText('Fill this in from your CV')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
  await expect(page.getByRole('heading', { name: /Hello, Zoë/ })).toBeVisible();
}

test('check 1: a new talent with two skills sees the empty pools prompt on Home', async () => {
  const page = await shoal.open(null, '/', PHONE);
  await signInOnScreen(shoal, page);
  await page.getByRole('link', { name: /looking for work/ }).click();
  await completeOnboarding(page, { ...ABOUT, skills: { Welding: 4, Rigging: 2 } });
  await expect(page.getByText('Join a pool to see jobs')).toBeVisible();
  await expectAccessible(page);
});

test('an invalid onboarding step shows its errors and keeps the input', async () => {
  const { page } = await openOnboarding();
  await page.getByLabel('Home city').fill('Porto');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByLabel('Home city')).toHaveValue('Porto');
  await expectAccessible(page);
});

test('onboarding stores the coordinates when location is granted', async () => {
  const { user, page } = await openOnboarding({
    ...PHONE,
    permissions: ['geolocation'],
    geolocation: { latitude: 0, longitude: -8.61 },
  });
  await fillAboutStep(page, ABOUT);
  await page.getByRole('switch', { name: 'Use my location' }).click();
  await expect(page.getByRole('switch', { name: 'Use my location' })).toBeChecked();
  await finishRemainingSteps(page);
  expect(await user.get('/me')).toMatchObject({ lat: 0, lng: -8.61 });
});

test('onboarding falls back to the typed city when location is denied', async () => {
  const { user, page } = await openOnboarding({ ...PHONE, permissions: [] });
  await fillAboutStep(page, ABOUT);
  await page.getByRole('switch', { name: 'Use my location' }).click();
  await expect(page.getByText('Shoal will use your city')).toBeVisible();
  await finishRemainingSteps(page);
  expect(await user.get('/me')).toMatchObject({ city: 'Porto', lat: null, lng: null });
});

test('creating a company makes the user its admin', async () => {
  const user = await shoal.signIn();
  const page = await shoal.open(user, '/');
  await createCompanyOnScreen(page, { name: 'Marta Reis', company: 'Douro Marine' });
  await expect(page.getByRole('heading', { name: /Hello, Marta/ })).toBeVisible();
  expect((await user.get('/me')).role).toBe('admin');
});

test('accepting an invitation makes the user a recruiter', async () => {
  const [admin, user] = await Promise.all([shoal.admin(), shoal.signIn()]);
  await admin.post('/company/invitations', { email: user.user.email });
  const page = await shoal.open(user, '/');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Rui Costa');
  await expectAccessible(page);
  await pressButton(page, 'Accept invitation');
  await expect(page.getByRole('heading', { name: /Hello, Rui/ })).toBeVisible();
  expect(await user.get('/me')).toMatchObject({ role: 'recruiter', company_id: admin.user.company_id });
});
