import { expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();

test("a new company's first steps are ticked off as it takes them", async () => {
  const employer = await shoal.admin();
  const taken = async () => Object.values((await employer.get('/home')).first_steps).filter(Boolean).length;
  expect(await taken()).toBe(0);
  const pool = await shoal.pool(employer);
  expect(await taken()).toBe(1);
  const worker = await shoal.member(pool);
  expect(await taken()).toBe(2);
  const job = await shoal.openJob(employer, pool);
  expect(await taken()).toBe(3);
  await shoal.hire(employer, job, worker);
  expect(await taken()).toBe(4);
});

test("Home counts the company's own requests to join, and the applicants of its open jobs", async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const closed = await shoal.pool(employer, { name: 'Offshore', is_open: false });
  await worker.post(`/pools/${closed.id}/join`);
  const jobs = [await shoal.openJob(employer, pool), await shoal.openJob(employer, pool)];
  for (const { id } of jobs) await worker.post(`/jobs/${id}/interest`);
  await employer.post(`/jobs/${jobs[0].id}/close`);

  expect(await employer.get('/home')).toMatchObject({
    requests: 1,
    requests_pool_id: closed.id,
    applicants: 1,
  });
  expect(await (await shoal.admin()).get('/home')).toMatchObject({
    requests: 0,
    requests_pool_id: null,
    applicants: 0,
  });
});
