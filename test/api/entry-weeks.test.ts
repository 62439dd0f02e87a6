import { addDays } from '@shoal/core/rules/dates';
import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const { logTime, logExpense } = shoal;

async function timesheet(terms = {}, company = {}) {
  const scene = await shoal.working(terms, company);
  const { worker, employer, assignment } = scene;
  const week =
    (action) =>
    (fields = {}) =>
      worker.post(`/assignments/${assignment.id}/${action}`, { week_of: day(-1), ...fields });
  const decide = ({ id }, decision) =>
    employer.post('/approvals', { time_entry_ids: [id], decision, reason: 'The yard closed at noon.' });
  return { ...scene, submit: week('submit'), recall: week('recall'), decide };
}

const entryNotices = async (person) =>
  (await person.all('/notices')).filter(({ topic }) => topic === 'entries');

describe('submitting', () => {
  test('a week across a clock change has seven days, each once', async () => {
    const terms = { start_date: '2026-03-01', end_date: '2026-04-30' };
    const { worker, assignment, submit } = await timesheet(terms, { time_zone: 'Europe/Berlin' });
    const dates = Array.from({ length: 9 }, (_, index) => addDays('2026-03-22', index));
    for (const work_date of dates) await logTime(worker, assignment, { work_date });
    const { time_entries } = await submit({ week_of: '2026-03-29' });
    expect(time_entries.map(({ work_date }) => work_date).sort()).toEqual(dates.slice(1, -1));
  });

  test('tells the approver once, however often it is sent', async () => {
    const { worker, employer, assignment, submit } = await timesheet();
    await logTime(worker, assignment, { hours: 7.5 });
    await logExpense(worker, assignment);
    await Promise.all([submit(), submit(), submit()]);
    expect(await entryNotices(employer)).toMatchObject([
      {
        title: 'Inês Araújo submitted a week',
        body: expect.stringContaining('7.5 hours and 12.00 EUR in expenses'),
        link: '/approvals',
      },
    ]);
  });

  test('takes only the drafts that it names', async () => {
    const { worker, assignment, submit } = await timesheet();
    const { id, client_id } = await logTime(worker, assignment);
    await logTime(worker, assignment);
    await logExpense(worker, assignment);
    expect(await submit({ client_ids: [client_id] })).toMatchObject({ time_entries: [{ id }], expenses: [] });
  });

  test('a submitted or approved entry can be neither changed nor deleted', async () => {
    const { worker, assignment, submit, decide } = await timesheet();
    const entry = await logTime(worker, assignment);
    const path = `/time-entries/${entry.id}`;
    for (const step of [submit, () => decide(entry, 'approve')]) {
      await step();
      expect(await statuses([worker.patch(path, { hours: 9 }), worker.delete(path)])).toEqual([422, 422]);
    }
  });

  test('rejected hours leave the day, and count again when an edit makes them a draft', async () => {
    const { worker, assignment, submit, decide } = await timesheet();
    const entry = await logTime(worker, assignment, { hours: 20 });
    await submit();
    await decide(entry, 'reject');
    await logTime(worker, assignment, { hours: 10 });

    const path = `/time-entries/${entry.id}`;
    expect((await refusal(worker.patch(path, { note: 'I stayed on.' }))).fields).toHaveProperty('hours');
    expect(await worker.patch(path, { hours: 14 })).toMatchObject({ status: 'draft', reject_reason: null });
  });
});

describe('recalling', () => {
  test('takes back what is undecided, and leaves what staff entered', async () => {
    const { worker, employer, assignment, submit, recall, decide } = await timesheet();
    const [approved, waiting] = [await logTime(worker, assignment), await logTime(worker, assignment)];
    await logExpense(employer, assignment);
    await submit();
    await decide(approved, 'approve');

    expect(await recall()).toMatchObject({
      time_entries: [{ id: waiting.id, status: 'draft' }],
      expenses: [],
    });
    expect(await employer.all('/time-entries')).toMatchObject([{ id: approved.id, status: 'approved' }]);
    expect((await refusal(recall())).status).toBe(409);
  });

  test('either the recall or the approval wins a race', async () => {
    const { worker, assignment, submit, recall, decide } = await timesheet();
    for (let round = 0; round < 6; round++) {
      const week_of = day(-1 - 7 * round);
      const entry = await logTime(worker, assignment, { work_date: week_of });
      await submit({ week_of });
      const [recalled] = await Promise.allSettled([recall({ week_of }), decide(entry, 'approve')]);
      const [{ status }] = await worker.all('/time-entries', { to: week_of });
      expect(status).toBe(recalled.status === 'fulfilled' ? 'draft' : 'approved');
    }
  });
});

describe('what staff enter', () => {
  test('starts as submitted, names its author, and the talent hears of each change', async () => {
    const { worker, employer, assignment } = await timesheet();
    const { id } = await logTime(employer, assignment);
    expect(await worker.all('/time-entries')).toMatchObject([
      { status: 'submitted', entered_by: employer.id, entered_by_name: 'Marta Reis' },
    ]);
    expect(await employer.patch(`/time-entries/${id}`, { hours: 6 })).toMatchObject({
      status: 'submitted',
      hours: '6.00',
    });
    await employer.delete(`/time-entries/${id}`);
    expect((await entryNotices(worker)).map(({ title }) => title)).toEqual(
      ['deleted', 'corrected', 'entered'].map((deed) => `Marta Reis ${deed} hours for you`),
    );
  });

  test('is all that they can change', async () => {
    const { worker, employer, assignment, submit } = await timesheet();
    const path = `/time-entries/${(await logTime(worker, assignment)).id}`;
    await submit();
    expect(await statuses([employer.patch(path, { hours: 1 }), employer.delete(path)])).toEqual([403, 403]);
  });

  test('a correction that races an approval never undoes it', async () => {
    const { employer, assignment, decide } = await timesheet();
    for (let round = 1; round <= 6; round++) {
      const entry = await logTime(employer, assignment, { work_date: day(-round) });
      const [edit] = await Promise.allSettled([
        employer.patch(`/time-entries/${entry.id}`, { hours: 9 }),
        decide(entry, 'approve'),
      ]);
      expect(await employer.all('/time-entries', { to: day(-round) })).toMatchObject([
        { status: 'approved', hours: edit.status === 'fulfilled' ? '9.00' : '8.00' },
      ]);
    }
  });
});

test('the history says who did what, and shows no figures of an unsubmitted draft', async () => {
  const { worker, employer, assignment, submit, recall, decide } = await timesheet();
  const entry = await logTime(worker, assignment, { hours: 3 });
  const path = `/time-entries/${entry.id}`;
  await worker.patch(path, { hours: 8 });
  await submit();
  await recall();
  await submit();
  await decide(entry, 'reject');
  await worker.patch(path, { hours: 4, note: 'Half a day' });
  await worker.patch(path, { hours: 4, note: 'Half a day' });
  await submit();
  await decide(entry, 'approve');

  const [talent, staff] = [{ actor_name: 'Inês Araújo' }, { actor_name: 'Marta Reis' }];
  const steps = await employer.all(`${path}/history`, { limit: 4 });
  expect(steps.toReversed()).toMatchObject([
    { ...talent, action: 'created' },
    { ...talent, action: 'changed', changes: [{ field: 'hours', from: null, to: null }] },
    { ...talent, action: 'submitted' },
    { ...talent, action: 'recalled' },
    { ...talent, action: 'submitted' },
    { ...staff, action: 'rejected', detail: 'The yard closed at noon.' },
    {
      ...talent,
      action: 'changed',
      changes: [
        { field: 'hours', from: '8.00', to: '4.00' },
        { field: 'note', to: null },
      ],
    },
    { ...talent, action: 'submitted' },
    { ...staff, action: 'approved' },
  ]);
  expect(await worker.all(`${path}/history`)).toEqual(steps);
});
