import { addDays, MONDAY, weekDays } from '@shoal/core/rules/dates';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day } from '../support/cast';
import { reject, SPRING } from '../support/pay';
import { addHours, clickButton, fillExpenseForm, submitHoursForm } from '../support/work-screen';

const shoal = await openShoal();

async function createSubmittedEntry() {
  const { employer, worker, assignment } = await shoal.working();
  const entry = await shoal.logTime(worker, assignment, { work_date: day(0) });
  await worker.post(`/assignments/${assignment.id}/submit`, { week_of: day(0) });
  return { employer, worker, entry };
}

test('check 5: 20 h and then 5 h on one day shows the over-24-hours message', async () => {
  const { worker } = await shoal.working();
  const page = await shoal.open(worker, '/work', PHONE);
  await addHours(page, '20');
  await submitHoursForm(page, '5');
  await expect(page.getByText('That takes the day over 24 hours, to 25.')).toBeVisible();
  await expectAccessible(page);
});

test('check 7: an expense of 40 without a receipt is blocked', async () => {
  const { worker } = await shoal.working();
  const page = await shoal.open(worker, '/work', PHONE);
  await fillExpenseForm(page, '40');
  await clickButton(page, 'Save');
  await expect(page.getByText('A receipt is required above 25 EUR.')).toBeVisible();
  await expectAccessible(page);
});

test('a usual week is logged and submitted in 4 taps from Home', async () => {
  const { employer, worker, assignment } = await shoal.working();
  const workdays = weekDays(day(0), MONDAY).slice(0, 5);
  for (const date of workdays) await shoal.logTime(worker, assignment, { work_date: addDays(date, -7) });
  await worker.post(`/assignments/${assignment.id}/submit`, { week_of: day(-7) });
  const page = await shoal.open(worker, '/', PHONE);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });

  await page.getByRole('link', { name: 'Log this week' }).click();
  await clickButton(page, 'Same as last week');
  await clickButton(page, 'Submit week');
  await clickButton(page, 'Submit');

  const expectedEntries = workdays
    .filter((date) => date <= day(0))
    .map((work_date) => ({ work_date, hours: '8.00', status: 'submitted' }));
  await expect
    .poll(() => employer.all('/time-entries', { from: workdays[0] }))
    .toMatchObject(expectedEntries.toReversed());
  expect(await page.evaluate(() => window.tapCount)).toBe(4);
});

test('an entry for 2026-03-09 keeps its date in America/Denver', async () => {
  const { worker } = await shoal.working(SPRING);
  const page = await shoal.open(worker, '/work?week=2026-03-09', { ...PHONE, timezoneId: 'America/Denver' });
  const monday = page.getByRole('group', { name: /Monday,? 9 March 2026/ });
  await monday.getByRole('button').click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('7:30');
  await clickButton(page, 'Save');

  await expect(monday).toContainText('7.5 h');
  await expect.poll(() => worker.all('/time-entries')).toMatchObject([{ work_date: '2026-03-09' }]);
});

test('a recalled week returns to draft', async () => {
  const { worker } = await createSubmittedEntry();
  const page = await shoal.open(worker, '/work');
  await clickButton(page, 'Recall week');
  await expect(page.getByRole('button', { name: 'Submit week' })).toBeVisible();
  expect(await worker.all('/time-entries')).toMatchObject([{ status: 'draft' }]);
  await expectAccessible(page);
});

test('a rejected entry shows its reason and can be edited', async () => {
  const { employer, worker, entry } = await createSubmittedEntry();
  await reject(employer, 'You left at three.', entry);
  const page = await shoal.open(worker, '/work', PHONE);
  await expect(page.getByText('You left at three.')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Fix');
  await page.getByRole('textbox', { name: 'Hours' }).fill('6,5');
  await clickButton(page, 'Save');
  await expect.poll(() => worker.all('/time-entries')).toMatchObject([{ hours: '6.50', status: 'draft' }]);
});

test("an entry's history names who created and submitted it", async () => {
  const { employer, entry } = await createSubmittedEntry();
  const page = await shoal.open(employer, `/assignments/${entry.assignment_id}`);
  await page.getByRole('button', { name: /^8 h/ }).click();
  await expect(page.getByRole('dialog').getByText(/by Inês Araújo$/)).toHaveText([/^Submitted/, /^Created/]);
  await expectAccessible(page);
});

test('staff enter hours for a talent', async () => {
  const { employer, worker, assignment } = await shoal.working();
  const page = await shoal.open(employer, `/assignments/${assignment.id}`);
  await addHours(page, '7.5');
  await expect(page.getByText('Entered by Marta Reis')).toBeVisible();
  expect(await worker.all('/time-entries')).toMatchObject([{ hours: '7.50', status: 'submitted' }]);
});

test('staff nudge a talent from the missing-time list in one click', async () => {
  const { employer } = await shoal.working();
  const page = await shoal.open(employer, '/approvals?missing=open');
  await clickButton(page, 'Nudge Inês Araújo');
  await expect.poll(() => employer.all('/missing-time')).toMatchObject([{ nudged_today: true }]);
  await expectAccessible(page);
});

test('the assignment of a closed company is read-only', async () => {
  const { employer, worker, assignment } = await shoal.working(SPRING);
  await shoal.logTime(worker, assignment, { work_date: SPRING.end_date });
  await employer.delete('/company');

  const page = await shoal.open(worker, '/work', PHONE);

  await expect(page.getByText('Douro Marine has left Shoal, so these entries')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Add|Submit|Message)/ })).toHaveCount(0);
});
