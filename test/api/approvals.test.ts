import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { approve, march, reject, timesheet, undo } from '../support/pay';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const stored = async (worker) => (await worker.all('/time-entries')).map(({ status }) => status);
const titled = async (person, pattern) =>
  (await person.all('/notices')).filter(({ title }) => pattern.test(title));

describe('deciding', () => {
  test('check 8: a rejection needs a reason, and then the talent sees it and can edit the entry', async () => {
    const { employer, worker, submitTime } = await timesheet(shoal);
    const entry = await submitTime(march(9), '8');
    for (const reason of [undefined, '   ']) {
      expect(await refusal(reject(employer, reason, entry))).toMatchObject({
        status: 422,
        fields: { reason: expect.any(String) },
      });
    }

    await reject(employer, 'The gate log says 6', entry);
    expect(await worker.all('/time-entries')).toMatchObject([
      { status: 'rejected', reject_reason: 'The gate log says 6' },
    ]);
    expect(await titled(worker, /rejected/)).toMatchObject([
      { body: expect.stringContaining('The gate log says 6') },
    ]);
    expect(await worker.patch(`/time-entries/${entry.id}`, { hours: 6 })).toMatchObject({
      status: 'draft',
      hours: '6.00',
    });
  });

  test('a week of hours and expenses is approved at once, with one notice', async () => {
    const { employer, worker, submitTime, submitExpense } = await timesheet(shoal);
    const week = [
      await submitTime(march(9), '8'),
      await submitTime(march(10), '8'),
      await submitExpense(march(11), '12'),
    ];
    expect(await approve(employer, ...week)).toEqual({ changed: 3 });
    expect(await approve(employer, ...week)).toEqual({ changed: 0 });
    expect(await employer.all('/approvals')).toEqual([]);
    expect(await titled(worker, /approved/)).toMatchObject([
      { title: '3 entries approved', body: expect.stringContaining('9 Mar 2026 to 11 Mar 2026') },
    ]);
  });

  test('the first decision stands, and a request with one stale entry changes nothing', async () => {
    const { employer, worker, submitTime, approveTime } = await timesheet(shoal);
    const entries = [await approveTime(march(9), '8'), await submitTime(march(10), '8')];
    expect(await refusal(reject(employer, 'No', ...entries))).toMatchObject({ status: 409 });
    expect(await stored(worker)).toEqual(['submitted', 'approved']);
    expect(await statuses([approve(employer, entries[1]), reject(employer, 'No', entries[1])])).toEqual([
      200, 409,
    ]);
  });

  test('only the approver and admins decide, and waiting entries follow a new approver', async () => {
    const { employer, worker, assignment, submitTime } = await timesheet(shoal);
    const [colleague, stranger] = [await shoal.recruiter(employer), await shoal.admin()];
    const [one, other] = [await submitTime(march(9), '8'), await submitTime(march(10), '8')];
    const draft = await shoal.logTime(worker, assignment, { work_date: march(11) });

    expect(await refusal(approve(worker, one))).toMatchObject({ status: 403 });
    expect(await refusal(approve(colleague, one))).toMatchObject({ status: 403 });
    expect(await refusal(approve(stranger, one))).toMatchObject({ status: 404 });
    expect(await refusal(approve(employer, draft))).toMatchObject({ status: 404 });
    expect(await refusal(approve(employer))).toMatchObject({ status: 422 });
    expect(await colleague.all('/approvals')).toEqual([]);
    expect(await stranger.all('/approvals')).toEqual([]);

    await employer.patch(`/assignments/${assignment.id}`, { approver_id: colleague.id });
    expect(await colleague.all('/approvals')).toHaveLength(2);
    expect(await employer.all('/approvals', { own: true })).toEqual([]);
    expect(await statuses([approve(colleague, one), approve(employer, other)])).toEqual([200, 200]);
  });
});

describe('the queue', () => {
  test('filters by the start of a name, ignoring accents', async () => {
    const { employer, submitTime, submitExpense } = await timesheet(shoal);
    await submitTime(march(9), '8');
    await submitExpense(march(9), '12');
    expect(await employer.all('/approvals', { name: 'arau' })).toHaveLength(2);
    expect(await employer.all('/approvals', { name: 'bruno' })).toEqual([]);
  });

  test.each([true, false])('filters by job when own is %s', async (own) => {
    const { employer, assignment, submitTime } = await timesheet(shoal);
    const otherJob = await shoal.openJob(employer, await shoal.pool(employer));
    await submitTime(march(9), '8');
    expect(await employer.all('/approvals', { own, job_id: assignment.job_id })).toHaveLength(1);
    expect(await employer.all('/approvals', { own, job_id: otherJob.id })).toEqual([]);
  });

  test('pages through hours and expenses, the longest wait first', async () => {
    const { employer, submitTime, submitExpense } = await timesheet(shoal);
    const sent = [
      await submitTime(march(16), '8'),
      await submitExpense(march(9), '12'),
      await submitTime(march(2), '8'),
    ];
    const queue = await employer.all('/approvals', { limit: 1 });
    expect(queue).toMatchObject(
      sent.map(({ id }) => ({ id, talent_name: 'Inês Araújo', job_title: 'Hull welder' })),
    );
  });

  test('marks a day of over 12 hours and a likely duplicate, and counts no draft', async () => {
    const { employer, worker, assignment, submitTime, approveTime, submitExpense, approveExpense } =
      await timesheet(shoal);
    await approveTime(march(9), '8');
    await submitTime(march(9), '4.5');
    await approveExpense(march(9), '18.40');
    await submitExpense(march(9), '18,40');
    await submitExpense(march(10), '18.40');
    await shoal.logTime(worker, assignment, { work_date: march(9), hours: '1' });
    await shoal.logExpense(worker, assignment, { spent_on: march(10), amount: '18.40' });
    expect(await employer.all('/approvals')).toMatchObject([
      { day_hours: '12.50' },
      { likely_duplicate: true },
      { likely_duplicate: false },
    ]);
  });
});

test('an approval can be undone, with a reason, until its entry is in a run', async () => {
  const { employer, worker, approveTime } = await timesheet(shoal);
  const entry = await approveTime(march(9), '8');
  expect(await employer.all('/approvals', { status: 'approved' })).toMatchObject([{ id: entry.id }]);
  expect(await refusal(undo(employer, ' ', entry))).toMatchObject({
    status: 422,
    fields: { reason: expect.any(String) },
  });

  await undo(employer, 'Wrong person', entry);
  expect(await stored(worker)).toEqual(['submitted']);
  expect(await titled(worker, /undone/)).toMatchObject([{ body: expect.stringContaining('Wrong person') }]);

  await approve(employer, entry);
  await employer.post('/pay-runs', { through: march(31) });
  expect(await refusal(undo(employer, 'Too late', entry))).toMatchObject({ status: 409 });
  expect(await employer.all('/approvals', { status: 'approved' })).toEqual([]);
});

describe('a substitute', () => {
  test('decides only within their dates', async () => {
    const { employer, submitTime } = await timesheet(shoal);
    const colleague = await shoal.recruiter(employer);
    const [one, other] = [await submitTime(march(9), '8'), await submitTime(march(10), '8')];
    await employer.post('/substitutes', {
      substitute_id: colleague.id,
      start_date: day(2),
      end_date: day(3),
    });
    expect(await refusal(approve(colleague, one))).toMatchObject({ status: 403 });

    shoal.setClock(`${day(3)}T23:00:00Z`);
    expect(await colleague.all('/approvals')).toHaveLength(2);
    await approve(colleague, one);

    shoal.advanceClock(2, 'hour');
    expect(await refusal(approve(colleague, other))).toMatchObject({ status: 403 });
  });

  test.each([
    ['is notified of a week submitted within their dates', 0, 1],
    ['is not notified of a week submitted before their dates', 2, 0],
  ])('%s', async (_, startOffset, expectedNoticeCount) => {
    const { employer, submitTime } = await timesheet(shoal);
    const colleague = await shoal.recruiter(employer);
    await employer.post('/substitutes', {
      substitute_id: colleague.id,
      start_date: day(startOffset),
      end_date: day(3),
    });

    await submitTime(march(9), '8');

    expect(await titled(colleague, /submitted a week/)).toHaveLength(expectedNoticeCount);
  });

  test('is a colleague, on dates that overlap no other, and is arranged by the approver or an admin', async () => {
    const [employer, stranger] = [await shoal.admin(), await shoal.admin()];
    const colleague = await shoal.recruiter(employer);
    const cover = { substitute_id: colleague.id, start_date: day(0), end_date: day(5) };
    const { id } = await employer.post('/substitutes', cover);
    const refusedField = async (change) =>
      Object.keys((await refusal(employer.post('/substitutes', { ...cover, ...change }))).fields);

    expect(await refusedField({ start_date: day(5), end_date: day(9) })).toEqual(['start_date']);
    expect(await refusedField({ start_date: day(9) })).toEqual(['end_date']);
    expect(await refusedField({ substitute_id: employer.id })).toEqual(['substitute_id']);
    expect(await refusedField({ substitute_id: stranger.id })).toEqual(['substitute_id']);
    expect(
      await refusal(colleague.post('/substitutes', { ...cover, approver_id: employer.id })),
    ).toMatchObject({ status: 403 });
    expect(await refusal(colleague.delete(`/substitutes/${id}`))).toMatchObject({ status: 403 });
    expect(await refusal(stranger.delete(`/substitutes/${id}`))).toMatchObject({ status: 404 });

    expect(await colleague.all('/substitutes')).toMatchObject([
      { approver_name: 'Marta Reis', substitute_name: 'Rui Costa' },
    ]);
    await employer.delete(`/substitutes/${id}`);
    expect(await colleague.all('/substitutes')).toEqual([]);
  });
});

test('the approver and their substitute are reminded once, after three days', async () => {
  const { employer, submitTime } = await timesheet(shoal);
  const colleague = await shoal.recruiter(employer);
  await employer.post('/substitutes', { substitute_id: colleague.id, start_date: day(0), end_date: day(9) });
  shoal.setClock(`${day(1)}T09:00:00Z`);
  await submitTime(march(9), '8');
  await submitTime(march(16), '8');

  const counts = [];
  for (const days of [2, 1.1, 2]) {
    shoal.advanceClock(days * 24, 'hour');
    await shoal.runDailyJob();
    counts.push([
      (await titled(employer, /still waiting/)).length,
      (await titled(colleague, /still waiting/)).length,
    ]);
  }
  expect(counts).toEqual([
    [0, 0],
    [1, 1],
    [1, 1],
  ]);
});
