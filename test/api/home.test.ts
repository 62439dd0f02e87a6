import { describe, expect, test } from 'vitest';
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

describe('the count of entries to approve', () => {
  async function createSubmittedEntries() {
    const { employer, assignment } = await shoal.working();
    // An entry that staff create starts as submitted.
    await shoal.logTime(employer, assignment);
    await shoal.logExpense(employer, assignment);
    return employer;
  }

  test('includes submitted time entries and expenses', async () => {
    const approver = await createSubmittedEntries();
    expect(await approver.get('/home')).toMatchObject({ approvals: 2 });
  });

  test("excludes another approver's entries", async () => {
    const recruiter = await shoal.recruiter(await createSubmittedEntries());
    expect(await recruiter.get('/home')).toMatchObject({ approvals: 0 });
  });

  test('excludes drafts', async () => {
    const { employer, worker, assignment } = await shoal.working();
    await shoal.logTime(worker, assignment);
    expect(await employer.get('/home')).toMatchObject({ approvals: 0 });
  });
});

describe('the jobs recommended to talent', () => {
  const listRecommendedJobs = async (talent) => (await talent.get('/jobs?exclude_decided=true')).items;

  async function rejectTalent(employer, job, talent) {
    const entry = await employer.post(`/jobs/${job.id}/pipeline`, { talent_id: talent.id });
    await employer.patch(`/pipeline/${entry.id}`, { from_stage: entry.stage, stage: 'rejected' });
  }

  test('exclude an open job that they are hired for', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    await shoal.hire(employer, await shoal.openJob(employer, pool, { openings: 2 }), worker);
    expect(await listRecommendedJobs(worker)).toEqual([]);
  });

  test('exclude a job whose application was rejected', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const job = await shoal.openJob(employer, pool);
    await worker.post(`/jobs/${job.id}/interest`);
    await rejectTalent(employer, job, worker);
    expect(await listRecommendedJobs(worker)).toEqual([]);
  });

  test('do not reveal the rejection of a sourced entry', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const job = await shoal.openJob(employer, pool);
    await rejectTalent(employer, job, worker);
    expect(await listRecommendedJobs(worker)).toMatchObject([{ id: job.id }]);
  });
});
