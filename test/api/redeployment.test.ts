import { expect, test } from 'vitest';
import { day } from '../support/cast';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** One company, where each named person has assignments that end those many days from today. */
async function company(endsByName) {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  const jobs = [
    await shoal.openJob(employer, pool, { openings: 9 }),
    await shoal.openJob(employer, pool, { openings: 9 }),
  ];
  for (const [display_name, ends] of Object.entries(endsByName)) {
    const worker = await shoal.member(pool, { display_name });
    for (const [index, end] of ends.entries()) {
      await shoal.hire(employer, jobs[index], worker, { start_date: day(end - 20), end_date: day(end) });
    }
  }
  return employer;
}

test('lists once each, the soonest first, those whose last assignment ends within 30 days', async () => {
  const employer = await company({
    Past: [-1],
    Edge: [30],
    Today: [0],
    Far: [31],
    Placed: [5, 60],
    Twice: [9, 9],
  });
  expect(await employer.all('/redeployment', { limit: 2 })).toMatchObject([
    { talent_name: 'Today', end_date: day(0), days_left: 0 },
    { talent_name: 'Twice', end_date: day(9), days_left: 9, jobs: [] },
    { talent_name: 'Edge', end_date: day(30), days_left: 30 },
  ]);
});

test('the summary counts who is rolling off, and who was placed again in the last 90 days', async () => {
  const employer = await company({ Again: [-10, 20], Done: [-10], Both: [-5, -5], Long: [-91], Busy: [50] });
  expect(await employer.get('/redeployment/summary')).toEqual({
    rolling_off: 1,
    finished: 3,
    placed_again: 1,
  });
});

test('the summary does not count a deleted account as finished', async () => {
  const { employer, worker } = await shoal.working({ start_date: day(5), end_date: day(10) });

  await worker.delete('/me');

  expect(await employer.get('/redeployment/summary')).toEqual({
    rolling_off: 0,
    finished: 0,
    placed_again: 0,
  });
});

test('jobs are scored as if the person were free the day after their end, and follow every change', async () => {
  const { employer, pool, worker } = await shoal.working({ end_date: day(10) });
  const suggested = async () => (await employer.all('/redeployment'))[0].jobs;
  expect(await suggested()).toEqual([]);

  const tooSoon = await shoal.openJob(employer, pool, { start_date: day(10) });
  const next = await shoal.openJob(employer, pool, { start_date: day(11) });
  await employer.post(`/jobs/${tooSoon.id}/pipeline`, { talent_id: worker.id });
  expect(await suggested()).toMatchObject([
    { id: next.id, fit: { score: 100 }, stage: null },
    { id: tooSoon.id, fit: { score: 80, availability: 'late' }, stage: 'sourced' },
  ]);

  await shoal.hire(employer, next, await shoal.member(pool));
  const other = await shoal.openJob(employer, pool, { skills: [{ name: 'Rigging', min_level: 1 }] });
  expect(await suggested()).toMatchObject([{ id: tooSoon.id }, { id: other.id, fit: { score: 10 } }]);
});

test("another company's assignments and jobs play no part", async () => {
  const { employer, worker } = await shoal.working({ end_date: day(10) });
  const rival = await shoal.admin();
  const pool = await shoal.pool(rival);
  await worker.post(`/pools/${pool.id}/join`);
  await shoal.hire(rival, await shoal.openJob(rival, pool), worker, { end_date: day(90) });
  await shoal.openJob(rival, pool);

  expect(await employer.all('/redeployment')).toMatchObject([{ talent_id: worker.id, jobs: [] }]);
  expect(await rival.all('/redeployment')).toEqual([]);
  expect(await refusal(worker.get('/redeployment'))).toMatchObject({ status: 403 });
});
