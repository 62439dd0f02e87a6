import { newAddress } from './cast';

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Starts on /sign-in, and returns the code from the mailbox. */
export async function requestCodeOnScreen(shoal, page, email) {
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send code');
  return shoal.mailbox.takeCode(email);
}

/** Starts on /sign-in. Entering the last digit submits the code. */
export async function signInOnScreen(shoal, page, email = newAddress()) {
  const code = await requestCodeOnScreen(shoal, page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  return email;
}

export async function addSkill(page, label, name, level) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(name);
  await pressButton(page, 'Add skill');
  await page
    .getByRole('radiogroup', { name: `Level of ${name}`, exact: true })
    .getByRole('radio')
    .nth(level - 1)
    .click();
}

export async function fillAboutStep(page, { name, city }) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByLabel('Home city').fill(city);
  await page.getByRole('radio', { name: 'Contracting' }).click();
}

/** Starts on /onboarding. `skills` maps each name to its level. */
export async function completeOnboarding(page, { name, city, skills }) {
  await fillAboutStep(page, { name, city });
  await pressButton(page, 'Continue');
  for (const [skill, level] of Object.entries(skills)) await addSkill(page, 'Skills', skill, level);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
}

/** Starts on /welcome. */
export async function createCompanyOnScreen(page, { name, company }) {
  await page.getByRole('link', { name: /hiring/ }).click();
  await page.getByLabel('Company name').fill(company);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await pressButton(page, 'Create company');
}
