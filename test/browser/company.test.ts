import { test } from 'vitest';
import { expect, expectAccessible, openShoal } from '../support/browser';
import { pressButton } from '../support/sign-up';

const shoal = await openShoal();

test('removing an approver hands over their assignments and signs out their open app', async () => {
  const { employer, assignment } = await shoal.working();
  const recruiter = await shoal.recruiter(employer);
  await employer.patch(`/assignments/${assignment.id}`, { approver_id: recruiter.id });
  const recruiterPage = await shoal.open(recruiter, '/company');
  await expect(recruiterPage.getByText('Rui Costa (you)')).toBeVisible();

  const page = await shoal.open(employer, '/company');
  await expect(page.getByText('Marta Reis (you)')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Actions for Rui Costa');
  await page.getByRole('menuitem', { name: 'Remove from company' }).click();
  await expect(page.getByRole('button', { name: 'Hand over to: Marta Reis' })).toBeVisible();
  await pressButton(page, 'Remove from company');

  await expect(recruiterPage).toHaveURL('/sign-in');
  expect(await employer.get(`/assignments/${assignment.id}`)).toMatchObject({ approver_id: employer.id });
});
