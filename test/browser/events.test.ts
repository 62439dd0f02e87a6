import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { expect, expectAccessible, openShoal, PHONE } from '../support/browser';
import { day } from '../support/cast';
import { createEventFixture, createMemberAt, getCoordinatesAtDistance } from '../support/events';
import { pressButton } from '../support/sign-up';

const shoal = await openShoal();

const getField = (page, label) => page.getByLabel(label, { exact: true });
const getAnswerRadio = (page, name) => page.getByRole('radio', { name, exact: true });

async function chooseMenuItem(page, name) {
  await pressButton(page, 'More for this event');
  await page.getByRole('menuitem', { name }).click();
}

test('check 9: publishing with a 10 km radius alerts a member 5 km away and not one 30 km away', async () => {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  const openInbox = async (km) =>
    shoal.open(await createMemberAt(shoal, pool, getCoordinatesAtDistance(km)), '/inbox', PHONE);
  const [staffPage, nearPage, farPage] = await Promise.all([
    shoal.open(employer, '/events'),
    openInbox(5),
    openInbox(30),
  ]);

  await staffPage.getByRole('link', { name: 'Create an event' }).click();
  await getField(staffPage, 'Title').fill('Open evening');
  await getField(staffPage, 'Start date').fill(day(40));
  await expectAccessible(staffPage);
  await pressButton(staffPage, 'Continue');
  await getField(staffPage, 'Venue').fill('Dock 2');
  await getField(staffPage, 'City').fill('Porto');
  await getField(staffPage, 'Latitude').fill('41,15; -8,61');
  await pressButton(staffPage, 'Continue');
  await staffPage.getByRole('button', { name: /^Pool/ }).click();
  await staffPage.getByRole('radio', { name: 'Yard crew' }).click();
  await getField(staffPage, 'Radius in km').fill('10');
  await expect(staffPage.getByText('Those within 10 km')).toBeVisible();
  await expect(staffPage.getByText('Reaches fewer than 5 members')).toBeVisible();
  await expectAccessible(staffPage);
  await pressButton(staffPage, 'Publish event');
  await expect(staffPage.getByText('Yard crew · members within 10 km')).toBeVisible();

  await expect(nearPage.getByRole('main').getByText('New event: Open evening')).toBeVisible();
  await shoal.settle();
  await farPage.reload();
  await expect(farPage.getByText('Nothing here yet')).toBeVisible();
});

test('the calendar shows a distant event on request, and keeps its filters after a reload', async () => {
  const { pool, event } = await createEventFixture(shoal);
  const farMember = await createMemberAt(shoal, pool, getCoordinatesAtDistance(30));
  const page = await shoal.open(farMember, `/events?month=${event.starts_on.slice(0, 7)}`, PHONE);
  await pressButton(page, 'Look further away');
  const eventDay = page.getByRole('checkbox', { name: /1 event$/ });
  await eventDay.click();
  await expect(page).toHaveURL(/day=/);
  await page.reload();
  await expect(eventDay).toBeChecked();
  await expect(page.getByRole('link', { name: /Open evening/ })).toBeVisible();
  await expectAccessible(page);
});

test('RSVPs show before the response, and the last one is stored', async () => {
  const { worker, path } = await createEventFixture(shoal);
  const page = await shoal.open(worker, path, PHONE);
  const pausedRequests = [];
  await page.route('**/rsvp', (route) => pausedRequests.push(route), { times: 1 });
  await getAnswerRadio(page, 'Maybe').click();
  await expect(getAnswerRadio(page, 'Maybe')).toBeChecked();
  await getAnswerRadio(page, 'Going').click();
  await expect(getAnswerRadio(page, 'Going')).toBeChecked();
  await expectAccessible(page);

  await Promise.all([page.waitForResponse(`**/v1${path}`), pausedRequests[0].continue()]);
  expect(await worker.get(path)).toMatchObject({ answer: 'going' });
});

test('a failed RSVP restores the previous answer', async () => {
  const { worker, path } = await createEventFixture(shoal);
  await worker.put(`${path}/rsvp`, { answer: 'maybe' });
  const page = await shoal.open(worker, path, PHONE);
  await page.route('**/rsvp', (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), getAnswerRadio(page, 'Going').click()]);
  await expect(getAnswerRadio(page, 'Maybe')).toBeChecked();
});

test('"Add to calendar" downloads an .ics file', async () => {
  const { worker, path } = await createEventFixture(shoal);
  const page = await shoal.open(worker, path, PHONE);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Add to calendar')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('SUMMARY:Open evening');
});

test("an edit updates an attendee's open screen", async () => {
  const { employer, worker, path } = await createEventFixture(shoal);
  await worker.put(`${path}/rsvp`, { answer: 'going' });
  const [staffPage, talentPage] = await Promise.all([
    shoal.open(employer, path),
    shoal.open(worker, path, PHONE),
  ]);
  await expect(staffPage.getByRole('link', { name: /Inês Araújo/ })).toBeVisible();
  await expectAccessible(staffPage);

  await staffPage.getByRole('link', { name: 'Edit' }).click();
  await pressButton(staffPage, 'Continue');
  await getField(staffPage, 'Venue').fill('Dock 3');
  await pressButton(staffPage, 'Continue');
  await pressButton(staffPage, 'Save');
  await expect(staffPage.getByText('Dock 3', { exact: true })).toBeVisible();
  await expect(talentPage.getByText('Dock 3', { exact: true })).toBeVisible();
});

test('staff cancel an event after a confirmation', async () => {
  const { employer, path } = await createEventFixture(shoal);
  const page = await shoal.open(employer, path, PHONE);
  await chooseMenuItem(page, 'Cancel event');
  await pressButton(page, 'Cancel event');
  await expect(page.getByText('This event has been cancelled.')).toBeVisible();
});

test("a duplicate takes a new date and the device's coordinates, and leaves the original unchanged", async () => {
  const { employer, event, path } = await createEventFixture(shoal);
  const device = { ...PHONE, permissions: ['geolocation'], geolocation: { latitude: 41.2, longitude: -8.7 } };
  const page = await shoal.open(employer, path, device);
  await chooseMenuItem(page, 'Duplicate');
  await getField(page, 'Start date').fill(day(12));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await expect(getField(page, 'Latitude')).toHaveValue('41.2');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Publish event');
  await expect(page).toHaveURL(({ pathname }) => pathname.startsWith('/events/') && pathname !== path);
  await expect
    .poll(() => employer.all('/events'))
    .toMatchObject([event, { title: event.title, starts_on: day(12), lat: 41.2, lng: -8.7 }]);
});
