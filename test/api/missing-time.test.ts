import { addDays, MONDAY, weekStart } from '@shoal/core/rules/dates';
import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { reject } from '../support/pay';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const THIS_MONDAY = weekStart(day(0), MONDAY);
const LAST_MONDAY = addDays(THIS_MONDAY, -7);

const listMissingWeeks = ({ employer }) => employer.all('/missing-time');
const sendNudge = ({ employer, assignment }) =>
  employer.post('/missing-time/nudges', { assignment_ids: [assignment.id] });
const logHours = ({ worker, assignment }, work_date = LAST_MONDAY) =>
  shoal.logTime(worker, assignment, { work_date });
const setNotWorked = ({ worker, assignment }, not_worked, week_of = LAST_MONDAY) =>
  worker.put(`/assignments/${assignment.id}/not-worked`, { week_of, not_worked });

async function submitHours(fixture, date = LAST_MONDAY) {
  const entry = await logHours(fixture, date);
  await fixture.worker.post(`/assignments/${fixture.assignment.id}/submit`, { week_of: date });
  return entry;
}

async function listMissingTimeNotices({ worker }) {
  const notices = await worker.all('/notices');
  return notices.filter(({ title }) => /last week's hours/i.test(title));
}

describe('the missing-time list', () => {
  test('includes an assignment that has only drafts in the previous week', async () => {
    const fixture = await shoal.working();
    await logHours(fixture);
    expect(await listMissingWeeks(fixture)).toMatchObject([
      { assignment_id: fixture.assignment.id, week_start: LAST_MONDAY, nudged_today: false },
    ]);
  });

  test('excludes a submitted week', async () => {
    const fixture = await shoal.working();
    await submitHours(fixture);
    expect(await listMissingWeeks(fixture)).toEqual([]);
  });

  test('includes a week whose hours were all rejected', async () => {
    const fixture = await shoal.working();
    await reject(fixture.employer, 'Wrong day', await submitHours(fixture));
    expect(await listMissingWeeks(fixture)).toHaveLength(1);
  });

  test('excludes an assignment that started this week', async () => {
    expect(await listMissingWeeks(await shoal.working({ start_date: THIS_MONDAY }))).toEqual([]);
  });

  test("determines the previous week in the assignment's time zone", async () => {
    const fixture = await shoal.working({ time_zone: 'Pacific/Auckland' });
    shoal.setClock(`${addDays(THIS_MONDAY, 6)}T20:00:00Z`);
    expect(await listMissingWeeks(fixture)).toMatchObject([{ week_start: THIS_MONDAY }]);
  });
});

describe('a nudge', () => {
  test('notifies the talent once a day, with a link to the week', async () => {
    const fixture = await shoal.working();
    await Promise.all([sendNudge(fixture), sendNudge(fixture)]);
    expect(await listMissingTimeNotices(fixture)).toMatchObject([
      { link: `/work?assignment=${fixture.assignment.id}&week=${LAST_MONDAY}` },
    ]);
  });

  test("returns 404 for another company's assignment", async () => {
    const { assignment } = await shoal.working();
    await expect(sendNudge({ employer: await shoal.admin(), assignment })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('the automatic reminder', () => {
  async function runDailyJobNextWeek(weekdayIndex) {
    shoal.setClock(`${addDays(THIS_MONDAY, 7 + weekdayIndex)}T12:00:00Z`);
    await shoal.runDailyJob();
  }

  test('is sent once for a week', async () => {
    const fixture = await shoal.working();
    await runDailyJobNextWeek(1);
    await runDailyJobNextWeek(2);
    expect(await listMissingTimeNotices(fixture)).toMatchObject([{ title: "Last week's hours are missing" }]);
  });

  test('is not sent for a week marked as not worked', async () => {
    const fixture = await shoal.working();
    await setNotWorked(fixture, true, THIS_MONDAY);
    await runDailyJobNextWeek(1);
    expect(await listMissingTimeNotices(fixture)).toEqual([]);
  });
});

describe('marking a week as not worked', () => {
  test('removes it from the missing-time list', async () => {
    const fixture = await shoal.working();
    await setNotWorked(fixture, true, addDays(LAST_MONDAY, 3));
    expect(await listMissingWeeks(fixture)).toEqual([]);
  });

  test('can be undone', async () => {
    const fixture = await shoal.working();
    await setNotWorked(fixture, true);
    await setNotWorked(fixture, false);
    expect(await fixture.worker.all('/me/weeks-not-worked')).toEqual([]);
  });

  test('has no effect once hours are logged in that week', async () => {
    const fixture = await shoal.working();
    await setNotWorked(fixture, true);
    await logHours(fixture);
    expect(await listMissingWeeks(fixture)).toHaveLength(1);
  });

  test('returns 422 for a week that has hours', async () => {
    const fixture = await shoal.working();
    await logHours(fixture);
    expect(await refusal(setNotWorked(fixture, true))).toMatchObject({
      status: 422,
      message: 'This week has hours. Delete them first.',
    });
  });

  test('returns 422 for a week outside the assignment', async () => {
    const fixture = await shoal.working({ start_date: THIS_MONDAY });
    expect(await refusal(setNotWorked(fixture, true))).toMatchObject({
      status: 422,
      message: 'This week is outside the assignment.',
    });
  });

  test("returns 404 for another talent's assignment", async () => {
    const { assignment } = await shoal.working();
    expect(await refusal(setNotWorked({ worker: await shoal.talent(), assignment }, true))).toMatchObject({
      status: 404,
    });
  });
});
