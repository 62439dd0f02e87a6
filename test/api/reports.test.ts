import { once } from 'node:events';
import { get } from 'node:http';
import { describe, expect, test, vi } from 'vitest';
import { photo } from '../support/cast';
import { approve, MARCH, march, readCsv, reject, SPRING, timesheet } from '../support/pay';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const withReceipt = async (worker, currency) => ({
  currency,
  receipt_url: (await worker.upload('/files', await photo().toBuffer())).url,
});

/** Another person on another job of the same company, with 8 approved hours. */
async function addColleague({ employer, pool }, display_name) {
  const person = await shoal.member(pool, { display_name });
  const assignment = await shoal.hire(
    employer,
    await shoal.openJob(employer, pool, { title: 'Rigger' }),
    person,
    SPRING,
  );
  await approve(employer, await shoal.logTime(employer, assignment, { work_date: march(9) }));
  return assignment;
}

describe('a report', () => {
  test('counts approved entries on both ends of its range, with submitted hours beside them', async () => {
    const { employer, worker, assignment, submitTime, approveTime, submitExpense } = await timesheet(shoal);
    for (const date of ['2026-02-28', march(1), march(31), '2026-04-01']) await approveTime(date, '2');
    await submitTime(march(10), '3');
    await submitExpense(march(10), '9');
    await reject(employer, 'No', await submitTime(march(11), '5'));
    await shoal.logTime(worker, assignment, { work_date: march(12) });

    expect(await employer.all('/reports', MARCH)).toMatchObject([
      {
        assignment_id: assignment.id,
        talent_name: 'Inês Araújo',
        hours: '4.00',
        submitted_hours: '3.00',
        pay: '80.00',
        currency: 'EUR',
        expenses: [],
      },
    ]);
    expect(await employer.get('/reports/summary', MARCH)).toMatchObject({
      hours: '4.00',
      submitted_hours: '3.00',
      pay: [{ currency: 'EUR', amount: '80.00' }],
      weeks: [
        { week_start: '2026-02-23', hours: '2.00' },
        { week_start: march(30), hours: '2.00' },
      ],
    });
  });

  test.each([
    ['7.5', '10.03', 'EUR', '7.50', '75.23'],
    ['0:50', '90.00', 'EUR', '0.83', '74.70'],
    ['7.5', '1201', 'JPY', '7.50', '9008'],
    ['7.5', '4.125', 'KWD', '7.50', '30.938'],
  ])('%s h at %s %s is %s h and %s', async (typed, hourly_rate, currency, hours, pay) => {
    const { employer, approveTime } = await timesheet(shoal, { hourly_rate, currency });
    await approveTime(march(9), typed);
    expect(await employer.all('/reports', MARCH)).toMatchObject([{ hours, pay, currency }]);
    expect(readCsv(await employer.get('/reports.csv', MARCH))).toMatchObject([{ hours, pay, currency }]);
  });

  test('counts the days before its range towards the overtime of its first week', async () => {
    const { employer, assignment, approveTime } = await timesheet(shoal);
    await employer.put(`/assignments/${assignment.id}/overtime`, { weekly_hours: '10', multiplier: '2' });
    await approveTime(march(9), '8');
    await approveTime(march(10), '8');

    expect(await employer.get('/reports/summary', { from: march(10), to: march(31) })).toMatchObject({
      hours: '8.00',
      overtime_hours: '6.00',
      pay: [{ currency: 'EUR', amount: '280.00' }],
    });
  });

  test('keeps each currency apart, with its own decimals', async () => {
    const { employer, worker, approveExpense } = await timesheet(shoal);
    const spent = { EUR: '20.00', JPY: '1200', KWD: '4.125', USD: '20.00' };
    const expenses = Object.entries(spent).map(([currency, amount]) => ({ currency, amount }));
    for (const { currency, amount } of expenses)
      await approveExpense(march(9), amount, await withReceipt(worker, currency));

    expect(await employer.all('/reports', MARCH)).toMatchObject([{ hours: '0.00', pay: '0.00', expenses }]);
    expect(await employer.get('/reports/summary', MARCH)).toMatchObject({ expenses, categories: expenses });
    expect(readCsv(await employer.get('/reports.csv', MARCH))).toMatchObject([
      { expenses_EUR: '20.00', expenses_JPY: '1200', expenses_KWD: '4.125', expenses_USD: '20.00' },
    ]);
  });

  test('pages by name, and filters by job, person and assignment', async () => {
    const scene = await timesheet(shoal);
    await scene.approveTime(march(9), '1');
    const other = await addColleague(scene, 'Álvaro Dias');
    const names = async (filter) =>
      (await scene.employer.all('/reports', { ...MARCH, ...filter })).map((line) => line.talent_name);

    expect(await names({ limit: 1 })).toEqual(['Álvaro Dias', 'Inês Araújo']);
    for (const filter of [
      { job_id: other.job_id },
      { talent_id: other.talent_id },
      { assignment_id: other.id },
      { name: 'alvaro' },
    ]) {
      expect(await names(filter)).toEqual(['Álvaro Dias']);
      expect(await scene.employer.get('/reports/summary', { ...MARCH, ...filter })).toMatchObject({
        hours: '8.00',
      });
    }
  });

  test("is for the company's own staff, and refuses a range that runs backwards", async () => {
    const { employer, worker, assignment, approveTime } = await timesheet(shoal);
    await approveTime(march(9), '8');
    const stranger = await shoal.admin();
    const prying = { ...MARCH, assignment_id: assignment.id };
    expect(await stranger.all('/reports', prying)).toEqual([]);
    expect(await stranger.get('/reports/summary', prying)).toMatchObject({ hours: '0.00', weeks: [] });
    expect(readCsv(await stranger.get('/reports/entries.csv', prying))).toEqual([]);
    expect(await refusal(worker.get('/reports.csv', MARCH))).toMatchObject({ status: 403 });
    expect(await refusal(employer.get('/reports', { from: march(9), to: march(8) }))).toMatchObject({
      status: 422,
      fields: { to: expect.any(String) },
    });
  });
});

describe('an export', () => {
  test('opens in a spreadsheet with its accents, and runs no name as a formula', async () => {
    const scene = await timesheet(shoal);
    await addColleague(scene, 'Zoë Müller');
    await addColleague(scene, '=1+1');
    const response = await scene.employer.fetch('GET', `/v1/reports.csv?${new URLSearchParams(MARCH)}`);
    const bytes = Buffer.from(await response.arrayBuffer());
    expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(readCsv(bytes).map((row) => row.talent_name)).toEqual(["'=1+1", 'Zoë Müller']);
  });

  test('of entries keeps the date that was saved in Denver, and gives the rate of that day', async () => {
    const { employer, worker, assignment, approveTime, approveExpense } = await timesheet(shoal, {
      time_zone: 'America/Denver',
    });
    await employer.post(`/assignments/${assignment.id}/rates`, { hourly_rate: '22', from_date: march(10) });
    const first = await shoal.logTime(worker.inZone('America/Denver'), assignment, {
      work_date: march(9),
      note: 'Bay 2, "aft"\nthen 3',
    });
    await approveTime(march(11), '7:30');
    await approveExpense(march(10), '18,40');
    await approve(employer, first);

    expect(readCsv(await employer.inZone('America/Denver').get('/reports/entries.csv', MARCH))).toMatchObject(
      [
        {
          date: '2026-03-09',
          type: 'time',
          hours: '8.00',
          hourly_rate: '20.00',
          note: 'Bay 2, "aft"\nthen 3',
        },
        { date: '2026-03-10', type: 'meals', hours: '', hourly_rate: '', amount: '18.40', currency: 'EUR' },
        { date: '2026-03-11', type: 'time', hours: '7.50', hourly_rate: '22.00' },
      ],
    );
  });

  test('holds no database connection for a reader who stalls, and survives one who goes away', async () => {
    const { employer, worker, assignment } = await timesheet(shoal);
    await shoal.query(
      `insert into time_entries (assignment_id, company_id, entered_by, client_id, work_date, hours, status, note)
       select $1, $2, $3, gen_random_uuid(), date '2026-03-01' + n % 31, 0.01, 'approved', repeat('x', 500)
       from generate_series(1, 20000) n`,
      [assignment.id, assignment.company_id, worker.id],
    );
    const address = `${shoal.url}/v1/reports/entries.csv?${new URLSearchParams(MARCH)}`;
    const stalled = get(address, { headers: { Authorization: `Bearer ${employer.token}` } });
    await once(stalled, 'response');

    const { connections } = shoal.runtime;
    expect(await employer.all('/reports', MARCH)).toMatchObject([{ hours: '200.00' }]);
    await vi.waitFor(() => expect(connections.idleCount).toBe(connections.totalCount), { timeout: 20_000 });
    stalled.destroy();
    expect((await employer.get('/reports/entries.csv', MARCH)).trim().split('\r\n')).toHaveLength(20_001);
  });
});
