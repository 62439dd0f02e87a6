import { describe, expect, test } from 'vitest';
import { approve, MARCH, march, readCsv, timesheet, undo } from '../support/pay';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function payroll(terms = {}) {
  const scene = await timesheet(shoal, terms);
  const { employer, assignment } = scene;
  return {
    ...scene,
    addRate: (hourly_rate, from_date) =>
      employer.post(`/assignments/${assignment.id}/rates`, { hourly_rate, from_date }),
    setOvertime: (overtime) =>
      employer.put(`/assignments/${assignment.id}/overtime`, { multiplier: '1.5', ...overtime }),
    async close(through = march(31)) {
      const run = await employer.post('/pay-runs', { through });
      return { ...run, lines: await employer.all(`/pay-runs/${run.id}/lines`, { limit: 1 }) };
    },
  };
}

const refusedField = async (call) => {
  const { status, fields } = await refusal(call);
  return `${status} ${Object.keys(fields ?? {})}`;
};

describe('terms', () => {
  test('a new rate applies from its date, and earlier work keeps its pay', async () => {
    const { employer, worker, assignment, approveTime, addRate } = await payroll();
    await approveTime(march(9), '8');
    await approveTime(march(10), '8');
    expect(await addRate(25, march(10))).toMatchObject({
      rates: [{ from_date: march(10), hourly_rate: '25.00' }],
    });
    expect(await employer.all('/reports', MARCH)).toMatchObject([{ pay: '360.00' }]);
    expect((await worker.all('/notices'))[0].body).toBe('From 10 Mar 2026 your rate is 25.00 EUR an hour.');

    await employer.delete(`/assignments/${assignment.id}/rates/${march(10)}`);
    expect(await employer.all('/reports', MARCH)).toMatchObject([{ pay: '320.00' }]);
  });

  test('bad terms are refused by their cause', async () => {
    const { worker, assignment, addRate, setOvertime } = await payroll();
    expect(await statuses([addRate('25', march(10)), addRate('26', march(10))])).toEqual([200, 422]);
    expect(await refusedField(addRate('25', '2026-01-31'))).toBe('422 from_date');
    expect(await refusedField(addRate('25', '2026-05-01'))).toBe('422 from_date');
    expect(await refusedField(addRate('0', march(11)))).toBe('422 hourly_rate');
    expect(await refusedField(setOvertime({ daily_hours: 8, multiplier: '0.9' }))).toBe('422 multiplier');
    expect(await refusedField(setOvertime({}))).toBe('422 daily_hours');
    expect(await refusedField(setOvertime({ weekly_hours: 200 }))).toBe('422 weekly_hours');

    const raise = (person) =>
      person.post(`/assignments/${assignment.id}/rates`, { hourly_rate: 99, from_date: march(1) });
    expect(await statuses([raise(worker), shoal.admin().then(raise)])).toEqual([403, 404]);
  });

  test('talent and staff see the same split of a week that straddles two months', async () => {
    const { employer, worker, approveTime, setOvertime } = await payroll();
    await setOvertime({ daily_hours: 8, weekly_hours: 20 });
    for (const date of [march(30), march(31), '2026-04-01']) await approveTime(date, '10');

    const april = { from: '2026-04-01', to: '2026-04-30' };
    const split = { regular_hours: '4.00', overtime_hours: '6.00', pay: '260.00' };
    expect(await employer.all('/reports', april)).toMatchObject([split]);
    expect(await employer.get('/reports/summary', april)).toMatchObject({
      overtime_hours: '6.00',
      pay: [{ amount: '260.00' }],
    });
    expect(await worker.all('/me/earnings', { by: 'month', limit: 1 })).toMatchObject([
      { ...april, lines: [split] },
      { ...MARCH, lines: [{ regular_hours: '16.00', overtime_hours: '4.00' }] },
    ]);
  });
});

describe("a preview's missing time", () => {
  const getMissing = async (employer, through) => (await employer.get('/next-pay-run', { through })).missing;

  test('lists the whole weeks without submitted hours', async () => {
    const { employer, submitTime } = await payroll({ start_date: march(2) });
    await submitTime(march(3), '8');
    expect(await getMissing(employer, march(31))).toMatchObject({
      assignment_count: 1,
      items: [{ talent_name: 'Inês Araújo', count: 3, earliest_date: march(9) }],
    });
  });

  test('excludes weeks that have not ended yet', async () => {
    const { employer } = await payroll({ start_date: march(2) });
    shoal.setClock(`${march(11)}T12:00:00Z`);
    expect((await getMissing(employer, march(31))).items).toMatchObject([{ count: 1 }]);
  });

  test('looks back five weeks', async () => {
    const { employer } = await payroll();
    expect((await getMissing(employer, march(31))).items).toMatchObject([
      { count: 5, earliest_date: '2026-02-23' },
    ]);
  });
});

describe('a pay run', () => {
  test('takes what its preview showed, and a late approval goes into the next one', async () => {
    const { employer, assignment, submitTime, approveTime, approveExpense, close } = await payroll();
    await approveTime(march(31), '8');
    await approveExpense(march(9), '12');
    await approveTime('2026-04-01', '1');
    const late = await submitTime(march(10), '4');

    const preview = await employer.get('/next-pay-run', { through: march(31) });
    const previewed = await employer.all('/next-pay-run/lines', { through: march(31) });
    expect(preview.undecided).toMatchObject({
      assignment_count: 1,
      items: [{ talent_name: 'Inês Araújo', count: 1, earliest_date: march(10) }],
    });
    const first = await close();
    expect(first).toMatchObject({ number: 1, totals: preview.totals, lines: previewed });
    expect(first.lines).toMatchObject([
      {
        assignment_id: assignment.id,
        hours: '8.00',
        pay: '160.00',
        currency: 'EUR',
        expenses: [{ currency: 'EUR', amount: '12.00' }],
      },
    ]);

    await approve(employer, late);
    expect(await close()).toMatchObject({
      number: 2,
      lines: [{ hours: '4.00', pay: '80.00', expenses: [] }],
    });
    expect(await refusedField(close())).toBe('422 through');
    expect(await employer.all('/pay-runs', { limit: 1 })).toMatchObject([{ number: 2 }, { number: 1 }]);
  });

  test('is refused if its figures have changed since the preview', async () => {
    const { employer, approveTime } = await payroll();
    const preview = () => employer.get('/next-pay-run', { through: march(31) });
    await approveTime(march(9), '8');
    const seen = await preview();
    await approveTime(march(10), '8');
    expect(await refusal(employer.post('/pay-runs', seen))).toMatchObject({ status: 409 });
    expect(await employer.post('/pay-runs', await preview())).toMatchObject({ totals: { hours: '16.00' } });
  });

  test('never changes: a back-dated rate is an adjustment in the next one', async () => {
    const { employer, worker, approveTime, addRate, close } = await payroll();
    await approveTime(march(9), '8');
    await approveTime(march(10), '8');
    const exported = ({ id }) => employer.get(`/pay-runs/${id}/lines.csv`);
    const first = await close();
    const before = await exported(first);

    await addRate('18', march(10));
    expect(await worker.get('/me/earnings/totals')).toMatchObject({
      sent: { pay: [{ amount: '320.00' }] },
      approved: { pay: [{ amount: '-16.00' }] },
    });
    const second = await close();
    expect(second.lines).toMatchObject([{ kind: 'adjustment', hours: '0.00', pay: '-16.00' }]);
    expect(readCsv(await exported(second))).toMatchObject([
      { regular_hours: '-8.00', hourly_rate: '20.00', pay: '-160.00' },
      { regular_hours: '8.00', hourly_rate: '18.00', pay: '144.00' },
    ]);
    expect(await exported(first)).toBe(before);
    expect(await refusedField(close())).toBe('422 through');
  });

  test('adjusts paid hours that a late entry turns into overtime', async () => {
    const { approveTime, setOvertime, close } = await payroll();
    await setOvertime({ weekly_hours: 40 });
    for (const dayOfMonth of [10, 11, 12, 13]) await approveTime(march(dayOfMonth), '10');
    await close();
    await approveTime(march(9), '6');
    expect((await close()).lines).toMatchObject([
      { kind: 'work', regular_hours: '6.00', overtime_hours: '0.00', pay: '120.00' },
      { kind: 'adjustment', hours: '0.00', regular_hours: '-6.00', overtime_hours: '6.00', pay: '60.00' },
    ]);
  });

  test('is made once by two clerks who close together', async () => {
    const { employer, approveTime } = await payroll();
    const clerks = [employer, await shoal.recruiter(employer)];
    await approveTime(march(9), '8');
    expect(await statuses(clerks.map((clerk) => clerk.post('/pay-runs', { through: march(31) })))).toEqual([
      200, 422,
    ]);
    expect(await employer.all('/pay-runs')).toHaveLength(1);
  });

  test('and an undo that race for one entry cannot both win', async () => {
    const { employer, approveTime, close } = await payroll();
    for (const dayOfMonth of [9, 10, 11, 12]) {
      const entry = await approveTime(march(dayOfMonth), '8');
      expect([
        [200, 409],
        [200, 422],
      ]).toContainEqual(await statuses([close(), undo(employer, 'Wrong day', entry)]));
    }
  });

  test("keeps a deleted person's lines, without their name", async () => {
    const { employer, worker, approveTime, close } = await payroll();
    await approveTime(march(9), '8');
    const { id } = await close();
    await worker.delete('/me');
    expect(readCsv(await employer.get(`/pay-runs/${id}/lines.csv`))).toMatchObject([
      { talent_name: 'Deleted user', pay: '160.00' },
    ]);
  });

  test('is hidden from other companies and from talent', async () => {
    const { worker, approveTime, close } = await payroll();
    await approveTime(march(9), '8');
    const [{ id }, stranger] = [await close(), await shoal.admin()];
    const readAll = (person) =>
      statuses(['', '/lines', '/lines.csv'].map((part) => person.get(`/pay-runs/${id}${part}`)));
    expect(await readAll(stranger)).toEqual([404, 404, 404]);
    expect(await readAll(worker)).toEqual([403, 403, 403]);
    expect(await stranger.all('/pay-runs')).toEqual([]);
  });
});

test('earnings show a week as sent to payroll, approved and submitted, and export the same', async () => {
  const { worker, assignment, submitTime, approveTime, approveExpense, close } = await payroll();
  await approveTime(march(9), '8');
  await close();
  await approveTime(march(10), '4');
  await approveExpense(march(10), '12');
  await submitTime(march(11), '2');
  await shoal.logTime(worker, assignment, { work_date: march(12) });

  const lines = [
    { stage: 'sent', pay: '160.00' },
    { stage: 'approved', pay: '80.00' },
    { stage: 'submitted', pay: '40.00' },
  ];
  expect(await worker.all('/me/earnings')).toMatchObject([{ from: march(9), to: march(15), lines }]);
  const rows = readCsv(await worker.get('/me/earnings.csv'));
  expect(rows).toMatchObject(lines);
  expect(rows.map((row) => row.expenses_EUR)).toEqual(['', '12.00', '']);
});
