import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { createEventFixture } from '../support/events';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const buildTimes = (firstDay, lastDay = firstDay) => ({
  starts_at: `${firstDay}T09:00:00Z`,
  ends_at: `${lastDay}T17:00:00Z`,
});

async function createMonthFixture() {
  const { createEvent, worker } = await createEventFixture(shoal, buildTimes('2031-05-31', '2031-06-02'));
  await createEvent(buildTimes('2031-04-29', '2031-05-02'));
  await createEvent(buildTimes('2031-05-02'));
  await createEvent(buildTimes('2031-06-10'));
  return { worker };
}

test("an event is listed under its date in the company's time zone", async () => {
  const times = { starts_at: '2031-04-01T02:00:00Z', ends_at: '2031-04-01T06:00:00Z' };
  const { worker } = await createEventFixture(shoal, times, { time_zone: 'America/Denver' });
  expect(await worker.all('/events', { from: '2031-03-31', to: '2031-03-31' })).toHaveLength(1);
  expect(await worker.all('/events', { from: '2031-04-01', to: '2031-04-30' })).toEqual([]);
});

test.each([
  ['Pacific/Kiritimati', '2031-03-31T00:00:00+14:00'],
  ['Etc/GMT+12', '2031-03-31T23:59:00-12:00'],
])('in %s, an event that starts at %s is listed on its local date', async (time_zone, starts_at) => {
  const { worker } = await createEventFixture(shoal, {
    time_zone,
    starts_at,
    ends_at: '2031-04-03T00:00:00Z',
  });
  expect(await worker.all('/events', { from: '2031-03-31', to: '2031-03-31' })).toHaveLength(1);
});

test("the list merges the events of the caller's pools by start time", async () => {
  const { employer, createEvent } = await createEventFixture(shoal, buildTimes('2031-05-02'));
  const { id: pool_id } = await shoal.pool(employer, { name: 'Nights' });
  await createEvent({ pool_id, ...buildTimes('2031-05-01') });
  await createEvent({ pool_id, ...buildTimes('2031-05-03') });
  const events = await employer.all('/events', { from: '2031-05-01', limit: 1 });
  expect(events.map(({ starts_on }) => starts_on)).toEqual(['2031-05-01', '2031-05-02', '2031-05-03']);
});

test('a multi-day event counts on each of its days within the month', async () => {
  const { worker } = await createMonthFixture();
  const { days } = await worker.get('/events/days', { month_of: '2031-05-17' });
  expect(days).toEqual([
    { date: '2031-05-01', events: 1 },
    { date: '2031-05-02', events: 2 },
    { date: '2031-05-31', events: 1 },
  ]);
});

test('the list pages through the events that overlap the range, by start time', async () => {
  const { worker } = await createMonthFixture();
  const events = await worker.all('/events', { from: '2031-05-01', to: '2031-05-31', limit: 1 });
  expect(events.map(({ starts_on }) => starts_on)).toEqual(['2031-04-29', '2031-05-02', '2031-05-31']);
});

test.each([
  ['19:00', 1],
  ['21:00', 0],
])('without `from`, at %s the list has %i event that ends at 20:00', async (time, expectedCount) => {
  const { worker } = await createEventFixture(shoal);
  shoal.setClock(`${day(5)}T${time}:00Z`);
  expect(await worker.all('/events')).toHaveLength(expectedCount);
});

describe('the .ics file', () => {
  const SPECIAL_TEXT = 'Tea, cake; more\\\r\nEND:VEVENT\rATTENDEE:x\nBEGIN:VEVENT';

  async function downloadUnfoldedLines({ worker, path }) {
    const file = await worker.get(`${path}/calendar.ics`);
    return file.replaceAll('\r\n ', '').split(/\r\n|\r|\n/);
  }

  test('has the start time in UTC', async () => {
    const fixture = await createEventFixture(shoal, buildTimes('2031-05-02'), { time_zone: 'Asia/Tokyo' });
    expect(await downloadUnfoldedLines(fixture)).toContain('DTSTART:20310502T090000Z');
  });

  test('escapes special characters in the title', async () => {
    const fixture = await createEventFixture(shoal, { title: `Zoë ${SPECIAL_TEXT}` });
    expect(await downloadUnfoldedLines(fixture)).toContain(
      String.raw`SUMMARY:Zoë Tea\, cake\; more\\\nEND:VEVENT\nATTENDEE:x\nBEGIN:VEVENT`,
    );
  });

  test('gains no property from line breaks in the venue or description', async () => {
    const fixture = await createEventFixture(shoal, { venue: `"${SPECIAL_TEXT}`, description: SPECIAL_TEXT });
    const lines = await downloadUnfoldedLines(fixture);
    expect(lines.filter((line) => /^(BEGIN|END|ATTENDEE)/.test(line))).toEqual([
      'BEGIN:VCALENDAR',
      'BEGIN:VEVENT',
      'END:VEVENT',
      'END:VCALENDAR',
    ]);
  });

  test('of a cancelled event supersedes the earlier file', async () => {
    const fixture = await createEventFixture(shoal);
    await fixture.employer.post(`${fixture.path}/cancel`);
    expect(await downloadUnfoldedLines(fixture)).toEqual(
      expect.arrayContaining([`UID:${fixture.event.id}`, 'SEQUENCE:1', 'STATUS:CANCELLED']),
    );
  });
});

describe('assignment dates for reminders', async () => {
  const { employer, worker, assignment } = await shoal.working({ start_date: day(-9), end_date: day(20) });
  const endDate = { boundary: 'ends', date: day(20), time_zone: 'UTC' };
  const listDates = async (user) => (await user.get('/me/assignment-dates')).dates;

  test('link the talent to the Work tab', async () => {
    expect(await listDates(worker)).toEqual([
      { ...endDate, subject: 'Hull welder', link: `/work?assignment=${assignment.id}` },
    ]);
  });

  test('link the approver to the assignment', async () => {
    expect(await listDates(employer)).toEqual([
      { ...endDate, subject: 'Inês Araújo, Hull welder', link: `/assignments/${assignment.id}` },
    ]);
  });

  test('are empty for staff who are not the approver', async () => {
    expect(await listDates(await shoal.recruiter(employer))).toEqual([]);
  });
});
