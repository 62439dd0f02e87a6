import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day } from '../support/cast';

const shoal = await openShoal();

test('check 11: the daily job sends the talent and the approver a start notice 3 days ahead', async () => {
  const { employer, worker } = await shoal.working({ start_date: day(3) });

  await shoal.runDailyJob();

  const talentPage = await shoal.open(worker, '/inbox', PHONE);
  await expect(talentPage.getByText('Hull welder starts in 3 days')).toBeVisible();
  const approverPage = await shoal.open(employer, '/inbox');
  await expect(approverPage.getByText('Inês Araújo’s assignment starts in 3 days')).toBeVisible();
});

test('an assignment is extended from its end notice', async () => {
  const { employer, assignment } = await shoal.working({ end_date: day(3) });
  await shoal.runDailyJob();
  const page = await shoal.open(employer, '/inbox', PHONE);

  await page.getByText('assignment ends in 3 days').click();
  await page.getByRole('button', { name: 'Extend' }).click();
  await page.getByRole('radio', { name: '2 weeks', exact: true }).click();
  await page.getByRole('button', { name: 'Extend assignment' }).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect(await employer.get(`/assignments/${assignment.id}`)).toMatchObject({ end_date: day(17) });
});

/** Opens the list of a company with two assignments, and selects both. */
async function openSelectedCrew() {
  const { employer, pool } = await shoal.working();
  await shoal.hire(employer, await shoal.openJob(employer, pool), await shoal.member(pool));
  const page = await shoal.open(employer, '/assignments');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  return page;
}

test('selected assignments are ended together from the list', async () => {
  const page = await openSelectedCrew();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('menuitem', { name: 'End early' }).click();
  await page.getByLabel('New last day').fill(day(-1));
  await page.getByRole('button', { name: 'End 2 assignments' }).click();

  await expect(page.getByRole('cell', { name: 'Ended' })).toHaveCount(2);
});

test('overtime is set for all selected assignments', async () => {
  const page = await openSelectedCrew();

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('menuitem', { name: 'Set overtime' }).click();
  await page.getByRole('textbox', { name: 'Regular hours a day' }).fill('8');
  await page.getByRole('button', { name: 'Save overtime' }).click();

  await expect(page.getByRole('cell', { name: '1.5×' })).toHaveCount(2);
});

test('the approver is changed from the assignment detail', async () => {
  const { employer, assignment } = await shoal.working();
  await shoal.recruiter(employer, 'Rui Costa');
  const page = await shoal.open(employer, `/assignments/${assignment.id}`);

  await page.getByRole('button', { name: 'Edit dates or approver' }).click();
  await page.getByRole('button', { name: 'Approver:' }).click();
  await page.getByRole('radio', { name: 'Rui Costa' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Rui Costa approves')).toBeVisible();
});

test('a person who is rolling off is added to the pipeline of a suggested job', async () => {
  const { employer, pool, worker } = await shoal.working({ end_date: day(10) });
  const nextJob = await shoal.openJob(employer, pool, { title: 'Deck welder', start_date: day(11) });
  const page = await shoal.open(employer, '/');
  await page.getByRole('link', { name: 'Place people' }).click();

  await page.getByRole('button', { name: 'Add Inês Araújo to the pipeline for Deck welder' }).click();

  await expect(page.getByText('Sourced')).toBeVisible();
  await expectAccessible(page);
  expect(await employer.all(`/jobs/${nextJob.id}/pipeline`)).toMatchObject([{ talent_id: worker.id }]);
});

test('the paged list is one table in the accessibility tree', async () => {
  const { employer: admin, pool, worker } = await shoal.working();
  await shoal.hire(admin, await shoal.openJob(admin, pool), worker);

  const page = await shoal.open(admin, '/assignments');

  await expect(page.getByRole('row')).toHaveCount(3);
  const snapshot = await page.getByRole('table', { name: 'Assignments' }).ariaSnapshot();
  expect(snapshot.match(/- '?row "/g)).toHaveLength(3);
});

test("the job filter's sheet scrolls to its last option", async () => {
  const { employer: admin, pool } = await shoal.sourcing();
  await Promise.all(Array.from({ length: 30 }, () => shoal.openJob(admin, pool)));
  const page = await shoal.open(admin, '/assignments');
  await page.getByRole('button', { name: 'Job: All jobs' }).click();
  const options = page.getByRole('dialog').getByText('Hull welder');
  await options.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(options.nth(29)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
