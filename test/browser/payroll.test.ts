import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { march, readCsv, timesheet } from '../support/pay';

const shoal = await openShoal();

const getTotals = (page) => page.getByRole('group', { name: 'Totals' });

async function downloadCsv(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return readCsv(await readFile(await download.path()));
}

async function closeRun(page, expectedNumber) {
  await page.getByRole('button', { name: 'Close pay run' }).click();
  await page.getByRole('button', { name: 'Close run' }).click();
  await expect(page.getByRole('heading', { name: `Pay run ${expectedNumber}` })).toBeVisible();
}

test('an entry approved after its month was closed goes into the next run', async () => {
  const { employer, approveTime, submitTime } = await timesheet(shoal);
  await approveTime(march(9), '8');
  await submitTime(march(17), '3');
  const page = await shoal.open(employer, '/payroll');

  await page.getByLabel('Pay work through').fill(march(31));
  await expect(page.getByText('1 assignment has entries that wait for a decision.')).toBeVisible();
  await expectAccessible(page);
  await closeRun(page, 1);
  await expect(getTotals(page)).toContainText('€160.00');

  await page.getByRole('link', { name: 'Approvals' }).click();
  await page.getByRole('button', { name: 'Approve week' }).click();
  await expect(page.getByText('1 entry approved')).toBeVisible();

  await page.goto(`/payroll/next?through=${march(31)}`);
  await expect(getTotals(page)).toContainText('€60.00');
  await closeRun(page, 2);
  await expectAccessible(page);
  expect(await downloadCsv(page, 'Export CSV')).toMatchObject([
    { talent_name: 'Inês Araújo', regular_hours: '3.00', pay: '60.00' },
  ]);
});

test('a new rate applies only to work from its date', async () => {
  const { employer, assignment, approveTime } = await timesheet(shoal);
  await approveTime(march(9), '8');
  await approveTime(march(10), '8');
  const page = await shoal.open(employer, `/assignments/${assignment.id}`);

  await page.getByRole('button', { name: 'Change rate' }).click();
  await page.getByRole('textbox', { name: 'New hourly rate (EUR)' }).fill('22,50');
  await page.getByLabel('For work from').fill(march(10));
  await page.getByRole('button', { name: 'Save rate' }).click();

  await expect(getTotals(page)).toContainText('€340.00');
});

test('overtime terms reprice the hours above the threshold', async () => {
  const { employer, assignment, approveTime } = await timesheet(shoal);
  await approveTime(march(9), '10');
  const page = await shoal.open(employer, `/assignments/${assignment.id}`, PHONE);

  await page.getByRole('button', { name: /^Overtime/ }).click();
  await page.getByRole('textbox', { name: 'Regular hours a day' }).fill('8');
  await page.getByRole('button', { name: 'Save overtime' }).click();

  await expect(getTotals(page)).toContainText('€220.00');
});

test('a report and its export follow the chosen dates', async () => {
  const { employer, approveTime } = await timesheet(shoal, { hourly_rate: '10.03' });
  await approveTime(march(9), '7.5');
  await approveTime(march(16), '8');
  const page = await shoal.open(employer, '/reports');

  await page.getByRole('button', { name: /^Period:/ }).click();
  await page.getByRole('radio', { name: 'Other dates' }).click();
  await page.getByLabel('From', { exact: true }).fill(march(9));
  await page.getByLabel('To', { exact: true }).fill(march(15));

  await expect(getTotals(page)).toContainText('€75.23');
  await expectAccessible(page);
  expect(await downloadCsv(page, 'Export totals CSV')).toMatchObject([{ hours: '7.50', pay: '75.23' }]);
});

test('earnings show the pay at each stage', async () => {
  const { employer, worker, approveTime, submitTime } = await timesheet(shoal);
  await approveTime(march(9), '8');
  await employer.post('/pay-runs', { through: march(9) });
  await approveTime(march(10), '4');
  await submitTime(march(11), '2');

  const page = await shoal.open(worker, '/earnings?by=month', PHONE);

  await expect(page.getByRole('group', { name: 'March 2026' })).toContainText(
    /€160\.00.*Sent to payroll.*€80\.00.*Approved.*€40\.00.*Submitted/,
  );
  await expectAccessible(page);
});
