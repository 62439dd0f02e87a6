import { expect } from './browser';

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Opens the hours form, types `hours` and presses Save. */
export async function submitHoursForm(page, hours) {
  await clickButton(page, 'Add hours');
  await page.getByRole('textbox', { name: 'Hours' }).fill(hours);
  await clickButton(page, 'Save');
}

/** Like `submitHoursForm`, and waits until the entry is saved. */
export async function addHours(page, hours) {
  await submitHoursForm(page, hours);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillExpenseForm(page, amount) {
  await clickButton(page, 'Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
}
