import { describe, test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day, JOB } from '../support/cast';
import { addSkill, pressButton } from '../support/sign-up';

const shoal = await openShoal();

const WELDING_AND_RIGGING = [
  { name: 'Welding', min_level: 3 },
  { name: 'Rigging', min_level: 2 },
];

const getLink = (page, namePrefix) => page.getByRole('link', { name: new RegExp(`^${namePrefix}`) });

/** An open job, "Hull welder", and a pool member who has Welding at level 4 and no other skill. */
async function createJobFixture() {
  const fixture = await shoal.sourcing();
  const job = await shoal.openJob(fixture.employer, fixture.pool, { skills: WELDING_AND_RIGGING });
  return { ...fixture, job };
}

describe('talent', () => {
  test('check 3: a job shows a fit of 65, with the second skill listed as missing', async () => {
    const { worker } = await createJobFixture();
    const page = await shoal.open(worker, '/', PHONE);
    await getLink(page, 'Hull welder').click();

    const breakdown = page.getByRole('group', { name: 'Fit breakdown' });
    await expect(breakdown.getByRole('img', { name: 'Fit 65 out of 100' })).toBeVisible();
    await expect(breakdown.getByRole('listitem')).toHaveText([
      /Welding.*you have level 4.*Matched/,
      /Rigging.*Needs level 2.*Missing/,
    ]);
    await expectAccessible(page);
  });

  test('"One skill away" links to the jobs that lack only that skill', async () => {
    const { employer, pool, worker } = await createJobFixture();
    await shoal.openJob(employer, pool, { title: 'Weld inspector' });
    const page = await shoal.open(worker, '/', PHONE);
    await expect(getLink(page, 'Weld inspector')).toBeVisible();
    await expectAccessible(page);

    await getLink(page, 'Rigging, level 2').click();
    await expect(page.getByText('This is the only skill that you lack')).toBeVisible();
    await expect(getLink(page, 'Hull welder')).toBeVisible();
    await expect(getLink(page, 'Weld inspector')).toBeHidden();
    await expectAccessible(page);
  });

  test('one retry on Home refetches every section that failed', async () => {
    const { worker } = await createJobFixture();
    const page = await shoal.open(worker, '/applications', PHONE);
    await page.route('**/v1/**', (route) => route.abort());
    await getLink(page, 'Home').click();
    await expect(page.getByText('This did not load.')).toHaveCount(4);

    await page.unroute('**/v1/**');
    await pressButton(page, 'Try again');
    await expect(getLink(page, 'Hull welder')).toBeVisible();
    await expect(page.getByText('This did not load.')).toHaveCount(0);
  });

  test('accepting an offer sends a message to the contact of the job', async () => {
    const { employer, worker, job } = await createJobFixture();
    const entry = await employer.post(`/jobs/${job.id}/pipeline`, { talent_id: worker.id });
    await employer.patch(`/pipeline/${entry.id}`, { from_stage: 'sourced', stage: 'offered' });
    const page = await shoal.open(worker, `/jobs/${job.id}`, PHONE);

    await pressButton(page, 'Accept offer');
    await pressButton(page, 'Accept');

    await expect
      .poll(() => employer.all('/threads'))
      .toMatchObject([{ last_message: { excerpt: 'I accept your offer: Hull welder.' } }]);
  });

  test('a filter survives a reload', async () => {
    const { employer, pool, worker } = await createJobFixture();
    await shoal.openJob(employer, pool, { title: 'Weld inspector', remote: true });
    const page = await shoal.open(worker, '/jobs', PHONE);
    await pressButton(page, 'Filters');
    await page.getByRole('radio', { name: 'Remote' }).click();
    await pressButton(page, 'Show jobs');
    await expect(page).toHaveURL(/remote=true/);

    await page.reload();
    await expect(getLink(page, 'Weld inspector')).toBeVisible();
    await expect(getLink(page, 'Hull welder')).toBeHidden();
  });

  test('a double tap on Express Interest creates one application', async () => {
    const { worker, job } = await createJobFixture();
    const page = await shoal.open(worker, `/jobs/${job.id}`, PHONE);
    await page.getByRole('button', { name: 'Express Interest' }).dblclick();

    await expect(page.getByText('You have applied')).toBeVisible();
    expect(await worker.all('/me/applications')).toHaveLength(1);
  });

  test('withdrawing removes the application from "My applications"', async () => {
    const { worker, job } = await createJobFixture();
    await worker.post(`/jobs/${job.id}/interest`);
    const page = await shoal.open(worker, '/applications', PHONE);
    await expect(page.getByRole('group', { name: 'Hull welder' })).toContainText('Applied');
    await expectAccessible(page);

    await pressButton(page, 'Withdraw');
    await pressButton(page.getByRole('dialog'), 'Withdraw');
    await expect(page.getByText('No applications yet')).toBeVisible();
  });
});

describe('staff', () => {
  async function openLastEditorStep(employer) {
    const page = await shoal.open(employer, '/', PHONE);
    await getLink(page, 'Publish a job').click();
    await page.getByLabel('Title').fill('Hull welder');
    await pressButton(page, 'Continue');
    await expect(page.getByLabel('City')).toHaveValue('Porto');
    await pressButton(page, 'Continue');
    return page;
  }

  async function selectJobAction(page, name) {
    await pressButton(page, 'Job actions');
    await page.getByRole('menuitem', { name }).click();
  }

  test('the editor counts the members who meet every skill', async () => {
    const { employer, pool } = await shoal.sourcing();
    await shoal.member(pool, { skills: [{ name: 'Welding', level: 3 }] });
    const page = await openLastEditorStep(employer);

    await addSkill(page, 'Required skills', 'Welding', 4);
    await expect(page.getByText('1 of 2 people meets every skill.')).toBeVisible();
    await expectAccessible(page);
  });

  test('publishing includes a skill that was typed but not added', async () => {
    const { employer } = await shoal.sourcing();
    const page = await openLastEditorStep(employer);
    await page.getByRole('textbox', { name: 'Required skills' }).fill('Rigging');
    await pressButton(page, 'Publish');

    await expect(getLink(page, 'Find people')).toBeVisible();
    const [{ id }] = await employer.all('/jobs');
    expect(await employer.get(`/jobs/${id}`)).toMatchObject({
      status: 'open',
      skills: [{ name: 'Rigging' }],
    });
  });

  test('a company without pools creates one inside the editor', async () => {
    const page = await shoal.open(await shoal.admin(), '/edit-job');
    await page.getByLabel('Title').fill('Hull welder');
    await pressButton(page, 'Continue');
    await page.getByLabel('City').fill('Porto');
    await pressButton(page, 'Continue');

    await pressButton(page, 'Create a pool');
    await page.getByLabel('Name', { exact: true }).fill('Riggers');
    await page.getByLabel('City').fill('Porto');
    await pressButton(page, 'Create pool');

    await expect(page.getByRole('checkbox', { name: 'Riggers' })).toBeChecked();
  });

  test('saving from the first step opens the step that has an invalid field', async () => {
    const { employer } = await shoal.sourcing();
    const draft = await employer.post('/jobs', { ...JOB, pool_ids: [] });
    const page = await shoal.open(employer, `/edit-job?id=${draft.id}`);
    await pressButton(page, 'Continue');
    await page.getByLabel('End date').fill(day(-3));
    await pressButton(page, 'Previous');
    await pressButton(page, 'Save draft');

    await expect(page.getByRole('alert')).toHaveText('The end date cannot be before the start date.');
  });

  test('Home links to the jobs that have new applicants', async () => {
    const { employer, pool, worker, job } = await createJobFixture();
    await shoal.openJob(employer, pool, { title: 'Weld inspector' });
    await worker.post(`/jobs/${job.id}/interest`);
    const page = await shoal.open(employer, '/');
    await expect(getLink(page, 'Weld inspector')).toBeVisible();
    await expectAccessible(page);

    await getLink(page, '1 New applicants').click();
    await expect(getLink(page, 'Weld inspector')).toBeHidden();
    await expect(getLink(page, 'Hull welder')).toContainText('1 interested');
  });

  test('closing a job updates the list beside it', async () => {
    const { employer, job } = await createJobFixture();
    const page = await shoal.open(employer, `/jobs/${job.id}`);
    await selectJobAction(page, 'Close job');
    await pressButton(page, 'Close job');

    await expect(getLink(page, 'Hull welder')).toContainText('Closed');
    await expectAccessible(page);
  });

  test('duplicating a job opens the copy as a draft', async () => {
    const { employer, job } = await createJobFixture();
    const page = await shoal.open(employer, `/jobs/${job.id}`);
    await selectJobAction(page, 'Duplicate');

    await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
    await expect(getLink(page, 'Hull welder')).toHaveText([/Draft/, /Open/]);
  });
});
