import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';

const shoal = await openShoal();
const { employer, pool } = await shoal.sourcing();
await shoal.member(pool, { display_name: 'Björn Åkesson', skills: [{ name: 'C++', level: 5 }] });
const job = await shoal.openJob(employer, pool, {
  title: 'Firmware engineer',
  openings: 3,
  skills: [{ name: 'C++', min_level: 3 }],
});

const getResultLinks = (page) => page.getByRole('link', { name: /Fit \d+ out of 100/ });

test('a shortage leads to its search, and a person from there to a pipeline', async () => {
  const page = await shoal.open(employer, '/talent');
  await page.getByRole('link', { name: /C\+\+, level 3.*2 short/ }).click();
  await expect(getResultLinks(page)).toHaveText([/Björn.*100/, /Inês.*30/]);
  await expectAccessible(page);

  await getResultLinks(page).first().click();
  await page.reload();
  await expect(getResultLinks(page)).toHaveText([/Björn.*100/, /Inês.*30/]);
  await expect(page.getByLabel('Fit breakdown')).toContainText('C++');
  await page.getByRole('button', { name: 'Add to pipeline' }).click();
  await page.getByRole('button', { name: /Firmware engineer/ }).click();
  await expect(page.getByText('Added 1 person to the pipeline.')).toBeVisible();
});

test('on a phone, people are found by name and by skill, and added together', async () => {
  const other = await shoal.openJob(employer, pool);
  const page = await shoal.open(employer, `/talent?job_id=${job.id}`, PHONE);
  await page.getByLabel('Search by name').fill('akes');
  await expect(getResultLinks(page)).toHaveText([/Björn/]);
  await page.getByLabel('Search by name').first().fill('');

  await page.getByRole('button', { name: 'Skills and filters' }).click();
  await page.getByRole('button', { name: 'Set my own' }).click();
  await page.getByRole('textbox', { name: 'Skills' }).fill('welding');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Show people' }).click();
  await expect(getResultLinks(page)).toHaveText([/Inês.*100/, /Björn.*30/]);

  await page.getByRole('checkbox', { name: 'Select the best 2' }).click();
  await page.getByRole('button', { name: 'Add 2 to pipeline' }).click();
  await page.getByRole('button', { name: /Hull welder/ }).click();
  await expect(page.getByText('Added 2 people to the pipeline.')).toBeVisible();
  expect(await employer.all(`/jobs/${other.id}/pipeline`)).toHaveLength(2);
});
