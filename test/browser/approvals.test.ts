import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day } from '../support/cast';
import { march, SPRING, timesheet } from '../support/pay';

const shoal = await openShoal();

/** Counts the clicks that reach the page from now on, and returns a getter for the count. */
async function trackClicks(page) {
  await page.evaluate(() => {
    window.clickCount = 0;
    document.addEventListener('pointerdown', () => window.clickCount++, { capture: true });
  });
  return () => page.evaluate(() => window.clickCount);
}

/** Three people each submit one time entry and one expense. Returns their employer. */
async function submitTeamWeek() {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  const job = await shoal.openJob(employer, pool, { openings: 3 });
  for (const display_name of ['Ana Lima', 'Bruno Sá', 'Zoë Müller']) {
    const worker = await shoal.member(pool, { display_name });
    const assignment = await shoal.hire(employer, job, worker, SPRING);
    await shoal.logTime(worker, assignment, { work_date: march(9) });
    await shoal.logExpense(worker, assignment, { spent_on: march(10) });
    await worker.post(`/assignments/${assignment.id}/submit`, { week_of: march(9) });
  }
  return employer;
}

test("a team's week is approved in 3 clicks from Home", async () => {
  const employer = await submitTeamWeek();
  const page = await shoal.open(employer, '/');
  const getClickCount = await trackClicks(page);

  await page.getByRole('link', { name: /Entries to approve/ }).click();
  await page.getByRole('button', { name: 'Approve all (6)' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByText('6 entries approved')).toBeVisible();
  expect(await getClickCount()).toBe(3);
  expect(await employer.all('/approvals', { status: 'approved' })).toHaveLength(6);
});

test('"Approve all" covers only the filtered entries, also after a reload', async () => {
  const employer = await submitTeamWeek();
  const page = await shoal.open(employer, '/approvals', PHONE);
  const searchBox = page.getByRole('searchbox', { name: 'Search by name' });
  const approveAllButton = page.getByRole('button', { name: 'Approve all (2)' });
  await searchBox.fill('zoe');
  await expect(approveAllButton).toBeVisible();
  await expect(searchBox).toBeFocused();

  await page.reload();
  await approveAllButton.click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByText('2 entries approved')).toBeVisible();
  const approvedEntries = await employer.all('/approvals', { status: 'approved' });
  expect(approvedEntries.map(({ talent_name }) => talent_name)).toEqual(['Zoë Müller', 'Zoë Müller']);
});

test('"Approve all" includes the pages that are not loaded yet', async () => {
  const { employer, assignment } = await shoal.working({ start_date: day(-220) });
  for (let dayOffset = -210; dayOffset < 0; dayOffset++)
    await shoal.logTime(employer, assignment, { work_date: day(dayOffset) });
  const page = await shoal.open(employer, '/approvals', PHONE);

  await page.getByRole('button', { name: /^Approve all \(\d+\+\)$/ }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByText('210 entries approved')).toBeVisible();
});

test('check 8: a rejection needs a reason, and then the talent sees it and can edit the entry', async () => {
  const { employer, worker, assignment, submitTime } = await timesheet(shoal);
  await submitTime(march(9), '13');
  const staffPage = await shoal.open(employer, '/approvals', PHONE);
  await expect(staffPage.getByText('Over 12 hours: 13 h that day')).toBeVisible();
  await expectAccessible(staffPage);

  await staffPage.getByRole('button', { name: 'Reject 13 h on 9 Mar' }).click();
  await staffPage.getByRole('button', { name: 'Reject', exact: true }).click();
  await expect(staffPage.getByText('A reason is required.')).toBeVisible();
  await staffPage.getByRole('textbox', { name: 'Reason' }).fill('The shift ended at five');
  await staffPage.getByRole('button', { name: 'Reject', exact: true }).click();
  await expect(staffPage.getByText('1 entry rejected')).toBeVisible();

  const talentPage = await shoal.open(worker, `/work?assignment=${assignment.id}&week=${march(9)}`, PHONE);
  await expect(talentPage.getByText('The shift ended at five')).toBeVisible();
  await talentPage.getByRole('button', { name: /13 h.*Rejected/ }).click();
  await talentPage.getByRole('textbox', { name: 'Hours' }).fill('8');
  await talentPage.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => worker.all('/time-entries')).toMatchObject([{ hours: '8.00', status: 'draft' }]);
});

test('a double click approves only one week', async () => {
  const { employer, submitTime } = await timesheet(shoal);
  await submitTime(march(9), '8');
  const secondEntry = await submitTime(march(16), '8');
  const page = await shoal.open(employer, '/approvals');
  await page.clock.setFixedTime(new Date());

  await page.getByRole('button', { name: 'Approve week' }).first().dblclick({ delay: 100 });

  await expect(page.getByText('1 entry approved')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve 8 h on 16 Mar' })).toBeVisible();
  expect(await employer.all('/approvals')).toMatchObject([{ id: secondEntry.id }]);
});

test('an undone approval returns to the queue', async () => {
  const { employer, approveTime } = await timesheet(shoal);
  await approveTime(march(9), '8');
  const page = await shoal.open(employer, '/approvals?status=approved');

  await page.getByRole('button', { name: 'Undo week' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Approved the wrong week');
  await page.getByRole('button', { name: 'Undo approval', exact: true }).click();
  await page.getByRole('tab', { name: 'Waiting' }).click();

  await expect(page.getByRole('button', { name: 'Approve 8 h on 9 Mar' })).toBeVisible();
});

test("a new substitute receives the approver's entries", async () => {
  const { employer, submitTime } = await timesheet(shoal);
  const colleague = await shoal.recruiter(employer);
  const entry = await submitTime(march(9), '8');
  const page = await shoal.open(employer, '/approvals');

  await page.getByRole('button', { name: 'Substitutes' }).click();
  await page.getByRole('button', { name: 'Add a substitute' }).click();
  await page.getByRole('button', { name: /^Substitute:/ }).click();
  await page.getByRole('radio', { name: 'Rui Costa' }).click();
  await page.getByLabel('Last day').fill(day(7));
  await page.getByRole('button', { name: 'Save substitute' }).click();

  await expect(page.getByText('Rui Costa for Marta Reis')).toBeVisible();
  expect(await colleague.all('/approvals')).toMatchObject([{ id: entry.id }]);
});
