import { test } from 'vitest';
import { DESKTOP, expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day } from '../support/cast';
import { createImporter } from '../support/imports';

const shoal = await openShoal();
const employer = await shoal.admin();
const pool = await shoal.pool(employer);
const candidates = [
  await shoal.member(pool, { display_name: 'Ana Lopes' }),
  await shoal.member(pool, { display_name: 'Bruno Dias' }),
];

/** Opens the board of a new job on which both candidates are sourced. */
async function openBoard(jobFields = {}, device = DESKTOP) {
  const job = await shoal.openJob(employer, pool, { end_date: day(60), ...jobFields });
  const cards = await Promise.all(
    candidates.map(({ id }) => employer.post(`/jobs/${job.id}/pipeline`, { talent_id: id })),
  );
  const page = await shoal.open(employer, `/board/${job.id}`, device);
  await expect(page.getByText('Ana Lopes')).toBeVisible();
  return { page, job, cards };
}

const getColumn = (page, name) => page.getByRole('region', { name });

async function chooseCardAction(page, talentName, action) {
  await page.getByRole('button', { name: `Actions for ${talentName}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

async function submitTerms(page) {
  await page.getByLabel('Hourly rate').fill('21,50');
  await page.getByRole('button', { name: 'Create assignment' }).click();
}

test('a dragged card changes column before the response arrives', async () => {
  const { page } = await openBoard();
  await expectAccessible(page);
  await page.route('**/pipeline/moves', () => undefined);

  await page.getByText('Ana Lopes').dragTo(getColumn(page, 'Shortlisted'), { steps: 10 });

  await expect(getColumn(page, 'Shortlisted')).toContainText('Ana Lopes');
  await expect(page.getByRole('heading', { name: 'Shortlisted 1' })).toBeVisible();
});

test('on a phone, a card is dragged by its handle onto a stage tab', async () => {
  const { page, job } = await openBoard({}, PHONE);
  await expectAccessible(page);

  await page
    .getByTestId('drag-handle')
    .first()
    .dragTo(page.getByRole('tab', { name: 'Shortlisted' }), { steps: 10 });

  await expect
    .poll(() => employer.get(`/jobs/${job.id}/pipeline/counts`))
    .toMatchObject({ sourced: 1, shortlisted: 1 });
});

test('a move from a stale board is rolled back and the board refetches', async () => {
  const { page, cards } = await openBoard();
  await page.waitForLoadState('networkidle');
  await employer.patch(`/pipeline/${cards[0].id}`, { from_stage: 'sourced', stage: 'rejected' });

  await chooseCardAction(page, 'Ana Lopes', 'Move to Shortlisted');

  await expect(page.getByText('Someone else has moved this card.')).toBeVisible();
  await expect(getColumn(page, 'Rejected')).toContainText('Ana Lopes');
  await expect(getColumn(page, 'Shortlisted')).not.toContainText('Ana Lopes');
});

test('a move that notifies the talent needs confirmation', async () => {
  const { page } = await openBoard();

  await chooseCardAction(page, 'Ana Lopes', 'Move to Offered');
  await expect(page.getByText('Ana Lopes will be told at once.')).toBeVisible();
  await page.getByRole('button', { name: 'Make offer' }).click();

  await expect(page.getByText('Ana Lopes moved to Offered.')).toBeVisible();
});

test('a note written on a card is listed under its author', async () => {
  const { page } = await openBoard();
  await page.getByText('Ana Lopes').click();
  await page.getByRole('tab', { name: 'Notes' }).click();

  await page.getByLabel('New note').fill('Prefers early shifts.');
  await page.getByRole('button', { name: 'Add note' }).click();

  await expect(page.getByRole('dialog')).toContainText(/Marta Reis.*Prefers early shifts\./);
  await expectAccessible(page);
});

test('check 4: the hire for the only opening fills the job, and a second hire is rejected', async () => {
  const { page } = await openBoard({ openings: 1 });

  await chooseCardAction(page, 'Ana Lopes', 'Hire');
  await submitTerms(page);
  await expect(page.getByText('Filled · 1 of 1 opening filled')).toBeVisible();
  await chooseCardAction(page, 'Bruno Dias', 'Hire');

  await expect(page.getByText('This job is filled: it has no openings left.')).toBeVisible();
  await expect(getColumn(page, 'Sourced')).toContainText('Bruno Dias');
});

test('a hire that loses the race for the last opening shows the error', async () => {
  const { page, job } = await openBoard({ openings: 1 });
  await chooseCardAction(page, 'Ana Lopes', 'Hire');
  await shoal.hire(employer, job, candidates[1]);

  await submitTerms(page);

  await expect(page.getByText('This job is filled: it has no openings left.')).toBeVisible();
});

test('selected cards are hired as a crew on the same terms', async () => {
  const { page, job } = await openBoard({ openings: 2 });
  await page.getByRole('checkbox', { name: 'Select all in Sourced' }).click();
  await page.getByRole('button', { name: 'Hire 2' }).click();

  await submitTerms(page);

  await expect(page.getByRole('heading', { name: 'Hired 2' })).toBeVisible();
  expect(await employer.all('/assignments', { job_id: job.id })).toMatchObject([
    { hourly_rate: '21.50' },
    { hourly_rate: '21.50' },
  ]);
});

test('an imported person who has not joined is left out of a crew, and needs no opening', async () => {
  const { admin, pool: importPool, importPerson } = await createImporter(shoal);
  const people = [await importPerson(), await shoal.member(importPool)];
  const job = await shoal.openJob(admin, importPool, { openings: 1, end_date: day(60) });
  for (const { id } of people) await admin.post(`/jobs/${job.id}/pipeline`, { talent_id: id });
  const page = await shoal.open(admin, `/board/${job.id}`);
  await page.getByText('Zoë Müller').waitFor();
  await page.getByRole('checkbox', { name: 'Select all in Sourced' }).click();
  await page.getByRole('button', { name: 'Hire 2' }).click();
  await expect(page.getByText('Zoë Müller cannot be hired until they accept')).toBeVisible();

  await submitTerms(page);

  await expect(page.getByText('You hired Inês Araújo.')).toBeVisible();
});

test('the assignment creator warns of an overlapping assignment', async () => {
  await shoal.hire(employer, await shoal.openJob(employer, pool, { title: 'Dock repairs' }), candidates[0]);
  const { page } = await openBoard();

  await chooseCardAction(page, 'Ana Lopes', 'Hire');

  await expect(page.getByText('Ana Lopes is already on Dock repairs')).toBeVisible();
  await expectAccessible(page);
});

test('undoing a hire reopens the job', async () => {
  const job = await shoal.openJob(employer, pool, { openings: 1 });
  await shoal.hire(employer, job, candidates[0]);
  const page = await shoal.open(employer, `/board/${job.id}`);

  await chooseCardAction(page, 'Ana Lopes', 'Undo hire');
  await page.getByRole('button', { name: 'Undo hire' }).click();

  await expect(page.getByText('Open · 0 of 1 opening filled')).toBeVisible();
});
