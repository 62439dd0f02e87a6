import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { day, photo } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const { working, logTime, logExpense } = shoal;

const timeOf = (person, { id }, query = {}) => person.all('/time-entries', { assignment_id: id, ...query });
const receiptOf = async (person) => (await person.upload('/files', await photo().toBuffer())).url;
const refusedFields = async (call) => Object.keys((await refusal(call)).fields);

describe('hours', () => {
  test('check 5: 20 h and then 5 h on one day is over 24 hours', async () => {
    const { worker, assignment } = await working();
    await logTime(worker, assignment, { hours: 20 });
    expect(await refusal(logTime(worker, assignment, { hours: 5 }))).toMatchObject({
      status: 422,
      fields: { hours: expect.stringContaining('over 24 hours') },
    });
    expect(await timeOf(worker, assignment)).toHaveLength(1);
  });

  test('are read as people type them', async () => {
    const { worker, assignment } = await working();
    for (const hours of ['7:30', '7.5', '7,5']) {
      expect((await logTime(worker, assignment, { hours })).hours).toBe('7.50');
    }
    for (const hours of ['730', 0, -1, '', 'all day']) {
      expect(await refusedFields(logTime(worker, assignment, { hours, work_date: day(-2) }))).toEqual([
        'hours',
      ]);
    }
  });

  test('6.4, 9.8 and 7.8 fill a day exactly', async () => {
    const { worker, assignment } = await working();
    for (const hours of [6.4, 9.8, 7.8]) await logTime(worker, assignment, { hours });
    expect(await refusedFields(logTime(worker, assignment, { hours: 0.01 }))).toEqual(['hours']);
  });

  test('the limit holds when additions and edits arrive together', async () => {
    const { worker, employer, assignment } = await working();
    const elsewhere = await logTime(worker, assignment, { hours: 10, work_date: day(-2) });
    const outcome = await statuses([
      worker.patch(`/time-entries/${elsewhere.id}`, { work_date: day(-1) }),
      ...[worker, employer, worker, employer].map((person) => logTime(person, assignment, { hours: 10 })),
    ]);
    expect(outcome).toEqual([200, 200, 422, 422, 422]);
  });
});

describe('dates', () => {
  test('a date saved and read in Denver stays that date', async () => {
    const { worker, assignment } = await working({ start_date: '2026-03-01', end_date: '2026-03-31' });
    const inDenver = worker.inZone('America/Denver');
    await logTime(inDenver, assignment, { work_date: '2026-03-09' });
    expect(await timeOf(inDenver, assignment)).toMatchObject([{ work_date: '2026-03-09' }]);
  });

  test("the future is judged in the device's zone, else the assignment's", async () => {
    const { worker, assignment } = await working();
    const [today, tomorrow] = [day(0), day(1)];
    shoal.setClock(`${today}T20:00:00Z`);
    expect(await refusedFields(logTime(worker, assignment, { work_date: tomorrow }))).toEqual(['work_date']);
    expect(await refusedFields(logExpense(worker, assignment, { spent_on: tomorrow }))).toEqual(['spent_on']);
    const entry = await logTime(worker.inZone('Asia/Tokyo'), assignment, { work_date: tomorrow });
    expect(entry.work_date).toBe(tomorrow);
  });

  test('an ended assignment takes entries inside its dates only', async () => {
    const { worker, assignment } = await working({ start_date: day(-20), end_date: day(-10) });
    const calls = [-21, -20, -10, -9].map((offset) =>
      logTime(worker, assignment, { work_date: day(offset) }),
    );
    expect(await statuses(calls)).toEqual([200, 200, 422, 422]);
    expect(await timeOf(worker, assignment)).toMatchObject([
      { work_date: day(-10) },
      { work_date: day(-20) },
    ]);
  });
});

describe('expenses', () => {
  test('check 7: an expense of 40 needs a receipt', async () => {
    const { worker, assignment } = await working();
    expect(await refusal(logExpense(worker, assignment, { amount: 40 }))).toMatchObject({
      status: 422,
      fields: { receipt_url: 'A receipt is required above 25 EUR.' },
    });
    const receipt_url = await receiptOf(worker);
    await logExpense(worker, assignment, { amount: 40, receipt_url });
    expect(await worker.all('/expenses')).toMatchObject([{ amount: '40.00', receipt_url }]);
  });

  test('exactly 25 needs no receipt, and another currency always does', async () => {
    const { worker, assignment } = await working();
    expect((await logExpense(worker, assignment, { amount: 25 })).amount).toBe('25.00');
    for (const fields of [{ amount: '25.01' }, { amount: 1, currency: 'USD' }]) {
      expect(await refusedFields(logExpense(worker, assignment, fields))).toEqual(['receipt_url']);
    }
  });

  test.each([
    ['18,40', 'EUR', '18.40'],
    [1200, 'JPY', '1200'],
    ['4.125', 'KWD', '4.125'],
  ])('%s %s is kept as %s', async (amount, currency, kept) => {
    const { worker, assignment } = await working();
    await logExpense(worker, assignment, { amount, currency, receipt_url: await receiptOf(worker) });
    expect(await worker.all('/expenses')).toMatchObject([{ amount: kept, currency }]);
  });

  test('a sideways receipt is upright for the approver', async () => {
    const { worker, employer, assignment } = await working();
    const { url } = await worker.upload(
      '/files',
      await photo(40, 20).withMetadata({ orientation: 6 }).toBuffer(),
    );
    await logExpense(worker, assignment, { amount: 40, receipt_url: url });
    await worker.post(`/assignments/${assignment.id}/submit`, { week_of: day(-1) });
    const served = await (await employer.fetch('GET', url)).arrayBuffer();
    expect(await sharp(served).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  test('an edit meets every rule again', async () => {
    const { worker, employer, assignment } = await working();
    const { id } = await logExpense(worker, assignment, { amount: '12.50' });
    const change = (fields) => worker.patch(`/expenses/${id}`, fields);
    expect(await refusedFields(change({ amount: 40 }))).toEqual(['receipt_url']);
    expect(await refusedFields(change({ currency: 'USD' }))).toEqual(['receipt_url']);
    expect(await refusedFields(change({ currency: 'JPY' }))).toEqual(['amount']);
    expect(await refusedFields(change({ spent_on: day(3) }))).toEqual(['spent_on']);
    expect(await refusedFields(change({ receipt_url: await receiptOf(employer) }))).toEqual(['receipt_url']);

    const changed = await change({ amount: 40, receipt_url: await receiptOf(worker) });
    expect(changed).toMatchObject({ amount: '40.00', currency: 'EUR', category: 'meals' });
    expect(await refusedFields(change({ receipt_url: null }))).toEqual(['receipt_url']);
  });
});

describe.each([
  ['/time-entries', logTime, [{ hours: 20 }, { hours: 'many' }, { work_date: day(9) }]],
  ['/expenses', logExpense, [{ amount: 400 }, { amount: -1 }, { category: 'fun' }]],
])('a repeated client_id on %s', (path, log, differences) => {
  test('gives the stored entry, whatever else the request says', async () => {
    const { worker, assignment } = await working();
    const client_id = randomUUID();
    const stored = await log(worker, assignment, { client_id });
    for (const fields of [{}, { note: 'Other' }, { assignment_id: randomUUID() }, ...differences]) {
      expect(await log(worker, assignment, { ...fields, client_id })).toEqual(stored);
    }
    expect(await worker.all(path)).toEqual([stored]);
  });

  test('makes one entry of requests that arrive together', async () => {
    const { worker, assignment } = await working();
    const client_id = randomUUID();
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => log(worker, assignment, { client_id })),
    );
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await worker.all(path)).toHaveLength(1);
  });

  test('never brings back a deleted entry', async () => {
    const { worker, assignment } = await working();
    const { id, client_id } = await log(worker, assignment);
    await worker.delete(`${path}/${id}`);
    expect(await log(worker, assignment, { client_id })).toMatchObject({ id, deleted: true });
    expect(await worker.all(path)).toEqual([]);
  });

  test("does not give another person's entry", async () => {
    const [one, other] = [await working(), await working()];
    const { client_id } = await log(one.worker, one.assignment);
    expect((await refusal(log(other.worker, one.assignment, { client_id }))).status).toBe(404);
    expect((await log(other.worker, other.assignment, { client_id })).entered_by).toBe(other.worker.id);
  });
});

describe('lists', () => {
  test('page by date within both ends of a range', async () => {
    const { worker, assignment } = await working();
    for (const offset of [-3, -1, -5, -2, -3, -4])
      await logTime(worker, assignment, { work_date: day(offset) });
    const listed = await timeOf(worker, assignment, { from: day(-4), to: day(-2), limit: 2 });
    expect(listed.map(({ work_date }) => work_date)).toEqual([-2, -3, -3, -4].map(day));
  });

  test('hide drafts from staff, and everything from strangers', async () => {
    const { worker, employer, assignment } = await working();
    const strangers = await working();
    const path = `/time-entries/${(await logTime(worker, assignment)).id}`;
    expect(await timeOf(employer, assignment)).toEqual([]);
    for (const person of [employer, strangers.employer, strangers.worker]) {
      const calls = [person.patch(path, { hours: 1 }), person.delete(path), person.get(`${path}/history`)];
      expect(await statuses(calls)).toEqual([404, 404, 404]);
    }
    expect(
      await statuses([timeOf(strangers.employer, assignment), timeOf(strangers.worker, assignment)]),
    ).toEqual([404, 404]);
  });
});
