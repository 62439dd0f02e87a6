import { MB } from '@shoal/core/limits';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day, PROFILE } from '../support/cast';
import { buildScannedPdf, buildTextPdf, CV_LINES, DOCX_BUILDERS } from '../support/documents';
import { addSkill, pressButton } from '../support/sign-up';

const shoal = await openShoal();

async function openEditor() {
  const talent = await shoal.talent();
  return { talent, page: await shoal.open(talent, '/edit-profile', PHONE) };
}

async function chooseFile(page, buttonName, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function saveProfile(page) {
  await pressButton(page, 'Save');
  await expect(page).toHaveURL('/profile');
}

test('the profile shows an added skill after a save', async () => {
  const { page } = await openEditor();
  await addSkill(page, 'Skills', 'Rigging', 2);
  await saveProfile(page);
  await expect(page.getByRole('img', { name: 'Level 2 of 5' })).toBeVisible();
  await expectAccessible(page);
});

test('skill suggestions scroll above the pinned footer', async () => {
  const { page } = await openEditor();
  await page.getByRole('textbox', { name: 'Skills', exact: true }).fill('scaf');
  await expect(page.getByRole('button', { name: 'Scaffolding' })).toBeInViewport({ ratio: 1 });
});

test('a certification is saved with its file and marked as expired', async () => {
  const { talent, page } = await openEditor();
  await pressButton(page, 'Add a certification');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('First aid');
  await page.getByLabel('Issuer').fill('Red Cross');
  await page.getByLabel('Expiry date', { exact: true }).fill(day(-1));
  await chooseFile(page, 'Attach a file', 'certificate.pdf', await buildScannedPdf());
  await expect(page.getByRole('button', { name: 'Replace' })).toBeVisible();
  await expectAccessible(page);
  await saveProfile(page);

  await expect(page.getByText('Expired')).toBeVisible();
  expect((await talent.get('/me/profile')).certifications).toMatchObject([{ file_url: expect.any(String) }]);
});

test('a file over the limit is rejected without an upload', async () => {
  const { page } = await openEditor();
  await pressButton(page, 'Add a certification');
  await page.context().setOffline(true);
  await chooseFile(page, 'Attach a file', 'certificate.pdf', Buffer.alloc(10 * MB + 1));
  await expect(page.getByText('A file can have at most 10 MB.')).toBeVisible();
});

test.each([
  ['cv.pdf', buildTextPdf],
  ['cv.docx', DOCX_BUILDERS.paragraphs],
])('the checked suggestions from %s are saved to the profile', async (fileName, buildDocument) => {
  const { talent, page } = await openEditor();
  await chooseFile(page, 'Choose a CV', fileName, await buildDocument(CV_LINES));
  await page.getByRole('checkbox', { name: 'First aid' }).click();
  await page.getByRole('checkbox', { name: 'C++' }).click();
  await page.getByRole('radiogroup', { name: 'Level of Rigging' }).getByRole('radio').last().click();
  await expectAccessible(page);
  await pressButton(page, 'Add to my profile');
  await saveProfile(page);

  const { headline, skills, certifications } = await talent.get('/me/profile');
  expect(headline).toBe('Coded welder for hulls and pipework');
  expect(Object.fromEntries(skills.map(({ name, level }) => [name, level]))).toEqual({
    Welding: 4,
    'TIG welding': 3,
    Rigging: 5,
    AutoCAD: 3,
  });
  expect(certifications).toMatchObject([
    { name: 'First aid', issuer: 'Red Cross', expires_on: '2098-03-01' },
  ]);
});

test('the availability offer on Home sets the date in one tap', async () => {
  const { worker } = await shoal.working({ end_date: day(60) });
  const page = await shoal.open(worker, '/', PHONE);
  await pressButton(page, 'Use this date');
  await expect(page.getByText('You are available from')).toBeVisible();
  expect((await worker.get('/me/profile')).available_from).toBe(day(61));
});

test('the printed work record lists the hours and escapes user text', async () => {
  const { employer, worker, assignment } = await shoal.working({}, { name: 'Douro <b>Marine</b>' });
  const entry = await shoal.logTime(employer, assignment, { hours: '7:30' });
  await employer.post('/approvals', { time_entry_ids: [entry.id], decision: 'approve' });
  const page = await shoal.open(worker, '/profile');
  await pressButton(page, 'Print or save');
  await expect(page.frameLocator('iframe').locator('tr').last()).toHaveText(/Douro <b>Marine<\/b>.*7\.5 h/);
});

test('staff see an expiring certification on the assignment', async () => {
  const { employer, worker, assignment } = await shoal.working();
  const certifications = [{ name: 'First aid', issuer: 'Red Cross', expires_on: day(10) }];
  await worker.put('/me/profile', { ...PROFILE, certifications });
  const page = await shoal.open(employer, `/assignments/${assignment.id}`);
  await expect(page.getByText('First aid expires on')).toBeVisible();
});
