import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { DESKTOP, expect, openShoal, PHONE } from '../support/browser';
import { newAddress } from '../support/cast';
import { readCsv } from '../support/pay';
import { KeyboardUser, PointerUser } from '../support/screen-user';

const PATH_TIMEOUT_MS = 300_000;
const START_DATE = `${new Date().getFullYear() - 1}-12-12`;
const END_DATE = `${new Date().getFullYear() + 1}-02-02`;

const shoal = await openShoal();

async function signIn(user) {
  const email = newAddress();
  await user.enterText('E-mail', email);
  await user.pressButton('Send code');
  await user.enterText('Code', await shoal.mailbox.takeCode(email));
}

async function signUpEmployer(employer) {
  await signIn(employer);
  await employer.followLink(/hiring/);
  await employer.enterText('Company name', 'Douro Marine');
  await employer.enterText('Your name', 'Marta Reis');
  await employer.pressButton(/^Currency:/);
  await employer.enterText('Search the list', 'EUR');
  await employer.activateControl('radio', 'EUR · Euro');
  await employer.pressButton('Create company');
}

async function createPool(employer, city) {
  await employer.followLink(/^Create a pool/);
  await employer.enterText('Name', 'Yard crew');
  await employer.enterText('City', city);
  await employer.pressButton('Create pool');
  await expect(employer.getControl('heading', 'Yard crew')).toBeVisible();
}

async function signUpTalent(talent, city) {
  await signIn(talent);
  await talent.followLink(/looking for work/);
  await talent.enterText('Your name', 'Ana Sousa');
  await talent.enterText('Home city', city);
  await talent.activateControl('radio', 'Contracting');
  await talent.pressButton('Continue');
  await talent.enterText('Skills', 'Welding');
  await talent.pressButton('Add skill');
  await talent.activateControl('radio', /^4,/);
  await talent.pressButton('Continue');
  await talent.pressButton('Finish');
}

async function joinPool(talent) {
  await talent.followLink('Find a pool');
  await talent.pressButton('Join Yard crew');
  await expect(talent.getControl('link', /Yard crew.*Member/)).toBeVisible();
}

async function publishJob(employer) {
  await employer.followLink('Home');
  await employer.followLink(/^Publish a job/);
  await employer.enterText('Title', 'Hull welder');
  await employer.pressButton('Continue');
  await employer.enterDate('End date', END_DATE);
  await employer.pressButton('Continue');
  for (const skill of ['Welding', 'Rigging']) {
    await employer.enterText('Required skills', skill);
    await employer.pressButton('Add skill');
  }
  await employer.pressButton('Publish');
  await expect(employer.getControl('link', 'Find people')).toBeVisible();
}

async function expressInterest(talent) {
  await talent.followLink('Jobs');
  await talent.followLink(/^Hull welder.*Fit 65 out of 100/);
  await expect(talent.getControl('group', 'Fit breakdown')).toContainText(/Rigging.*Missing/);
  await talent.pressButton('Express Interest');
  await expect(talent.page.getByText('You have applied')).toBeVisible();
}

async function hireApplicant(employer) {
  await employer.followLink('Find people');
  await employer.followLink(/^Ana Sousa.*Fit 65 out of 100/);
  await employer.followLink('Open pipeline');
  await employer.pressButton('Actions for Ana Sousa');
  await employer.activateControl('menuitem', 'Hire');
  await employer.enterDate('Start date', START_DATE);
  await employer.enterText('Hourly rate', '21.50');
  await employer.pressButton('Create assignment');
  await expect(employer.page.getByText('Filled · 1 of 1 opening filled')).toBeVisible();
}

async function saveHours(talent, hours) {
  await talent.enterText('Hours', hours);
  await talent.pressButton('Save');
  await expect(talent.page.getByRole('dialog')).toBeHidden();
}

async function submitWeek(talent) {
  await talent.pressButton('Submit week');
  await Promise.all([talent.page.waitForResponse('**/submit'), talent.pressButton('Submit')]);
}

async function logLastWeek(talent, hoursByWeekday) {
  await talent.followLink('Work');
  await talent.pressButton('Previous week');
  for (const [weekday, hours] of Object.entries(hoursByWeekday)) {
    await talent.pressButton(new RegExp(`Add hours on ${weekday}`));
    await saveHours(talent, hours);
  }
  await submitWeek(talent);
}

async function rejectEntry(employer, hours, reason) {
  await employer.followLink('Approvals');
  await employer.pressButton(new RegExp(`^Reject ${hours} h`));
  await employer.enterText('Reason', reason);
  await employer.pressButton('Reject');
}

async function correctRejectedEntry(talent, hours) {
  await talent.pressButton(/ h Rejected$/);
  await saveHours(talent, hours);
  await submitWeek(talent);
}

async function approveEntries(employer, entryCount) {
  await employer.pressButton(`Approve all (${entryCount})`);
  await employer.pressButton('Approve');
  await expect(employer.page.getByText(`${entryCount} entries approved`)).toBeVisible();
}

async function downloadReport(employer) {
  await employer.followLink('Reports');
  const [download] = await Promise.all([
    employer.page.waitForEvent('download'),
    employer.pressButton('Export totals CSV'),
  ]);
  return readCsv(await readFile(await download.path()));
}

// Each run has its own `city`, so that its talent finds only its own pool.
test.each([
  { input: 'pointer', User: PointerUser, city: 'Porto' },
  { input: 'keyboard', User: KeyboardUser, city: 'Aveiro' },
])(
  'the main path runs from sign-up to a CSV of hours and pay, by $input',
  async ({ User, city }) => {
    const employer = new User(await shoal.open(null, '/', DESKTOP));
    const talent = new User(await shoal.open(null, '/', PHONE));

    await signUpEmployer(employer);
    await createPool(employer, city);
    await signUpTalent(talent, city);
    await joinPool(talent);
    await publishJob(employer);
    await expressInterest(talent);
    await hireApplicant(employer);
    await logLastWeek(talent, { Mon: '8', Tue: '7:30', Wed: '13' });
    await rejectEntry(employer, '13', 'The shift ended at two.');
    await correctRejectedEntry(talent, '6,25');
    await approveEntries(employer, 3);

    // 21.75 h at 21.50 is 467.625, which rounds half up.
    expect(await downloadReport(employer)).toMatchObject([
      { talent_name: 'Ana Sousa', job_title: 'Hull welder', hours: '21.75', pay: '467.63', currency: 'EUR' },
    ]);
  },
  PATH_TIMEOUT_MS,
);
