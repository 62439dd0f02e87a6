import { expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** A company with three open jobs, which the server has cached. */
async function createCachedJobs() {
  const { employer, pool, worker } = await shoal.sourcing();
  const jobs = [];
  for (const title of ['First', 'Second', 'Third']) jobs.push(await shoal.openJob(employer, pool, { title }));
  const listTitles = async () => (await worker.all('/jobs')).map(({ title }) => title);
  const renameJob = (job, title) => employer.put(`/jobs/${job.id}`, { ...job, revision: undefined, title });
  await listTitles();
  return { employer, pool, jobs, listTitles, renameJob };
}

test('the next request shows every change since the last one', async () => {
  const { employer, pool, jobs, listTitles, renameJob } = await createCachedJobs();
  await renameJob(jobs[0], 'Renamed');
  await employer.post(`/jobs/${jobs[1].id}/close`);
  await shoal.openJob(employer, pool, { title: 'Fourth' });
  expect(await listTitles()).toEqual(['Fourth', 'Third', 'Renamed']);
});

test('a change shows even after it has been pruned from the log', async () => {
  const { jobs, listTitles, renameJob } = await createCachedJobs();
  await renameJob(jobs[0], 'Pruned');
  await shoal.query('alter table job_changes alter seq restart with 1000000');
  await renameJob(jobs[1], 'Logged');
  await shoal.runDailyJob();

  expect(await shoal.query('select distinct job_id from job_changes')).toEqual([{ job_id: jobs[1].id }]);
  expect(await listTitles()).toEqual(['Third', 'Logged', 'Pruned']);
});

test('each of several concurrent editors reads their own write', async () => {
  const { jobs, listTitles, renameJob } = await createCachedJobs();
  async function editRepeatedly(job) {
    for (let editNumber = 1; editNumber <= 10; editNumber++) {
      await renameJob(job, `${job.title} ${editNumber}`);
      expect(await listTitles()).toContain(`${job.title} ${editNumber}`);
    }
  }
  await Promise.all(jobs.map(editRepeatedly));
});
