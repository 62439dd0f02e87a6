import { expect, test } from 'vitest';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function opening() {
  const scene = await shoal.sourcing();
  const { employer, worker } = scene;
  const job = await shoal.openJob(employer, scene.pool);
  return {
    ...scene,
    job,
    apply: () => worker.post(`/jobs/${job.id}/interest`),
    withdraw: () => worker.delete(`/jobs/${job.id}/interest`),
    source: () => employer.post(`/jobs/${job.id}/pipeline`, { talent_id: worker.id }),
    move: ({ id }, from_stage, stage) => employer.patch(`/pipeline/${id}`, { from_stage, stage }),
    /** The stage of each card on the board. */
    async stages() {
      const { funnel } = await employer.get(`/jobs/${job.id}`);
      return Object.entries(funnel).flatMap(([stage, count]) => Array(count).fill(stage));
    },
  };
}

const jobNotices = async (person) => (await person.all('/notices')).filter(({ topic }) => topic === 'jobs');

test('a double tap on Express Interest gives one entry and one notice', async () => {
  const { employer, worker, job, apply, stages } = await opening();
  const [first, second] = await Promise.all([apply(), apply()]);
  expect(first).toMatchObject({
    job_id: job.id,
    talent_id: worker.id,
    stage: 'interested',
    status: 'applied',
    fit_score: 100,
  });
  expect(second).toEqual(first);
  expect(await stages()).toEqual(['interested']);
  expect(await worker.all('/me/applications')).toEqual([first]);
  expect(await worker.all('/jobs')).toMatchObject([{ application: 'applied' }]);
  expect(await jobNotices(employer)).toMatchObject([
    { title: 'New applicant for Hull welder', body: 'Inês Araújo is interested, with a fit of 100.' },
  ]);
});

test("the job's contact is the one who is told", async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const recruiter = await shoal.recruiter(employer);
  const { id } = await shoal.openJob(employer, pool, { contact_id: recruiter.id });
  await worker.post(`/jobs/${id}/interest`);
  expect((await worker.get(`/jobs/${id}`)).contact).toEqual({ id: recruiter.id, name: 'Rui Costa' });
  expect(await jobNotices(recruiter)).toHaveLength(1);
  expect(await jobNotices(employer)).toHaveLength(0);
});

test('a sourced entry is unseen until the talent shows interest, which moves it on', async () => {
  const { worker, job, source, apply, withdraw, stages } = await opening();
  const { id } = await source();
  expect(await worker.all('/me/applications')).toEqual([]);
  expect(await worker.all('/jobs')).toMatchObject([{ application: null }]);
  expect((await worker.get(`/jobs/${job.id}`)).application).toBeNull();
  await withdraw();
  expect(await stages()).toEqual(['sourced']);

  expect(await apply()).toMatchObject({ id, stage: 'interested' });
  expect(await stages()).toEqual(['interested']);
});

test('nothing that talent can read changes when they are shortlisted', async () => {
  const { worker, apply, move, stages } = await opening();
  const entry = await apply();
  shoal.advanceClock(1, 'hour');
  await move(entry, 'interested', 'shortlisted');
  expect(await worker.all('/me/applications')).toEqual([entry]);
  expect(await apply()).toEqual(entry);
  expect(await stages()).toEqual(['shortlisted']);
});

test('an offer shows to talent who never applied', async () => {
  const { worker, source, move } = await opening();
  await move(await source(), 'sourced', 'offered');
  expect(await worker.all('/me/applications', { offers: true })).toMatchObject([{ status: 'offered' }]);
});

test('talent can withdraw from an offer and apply again, on the same card', async () => {
  const { employer, worker, apply, withdraw, move, stages } = await opening();
  const entry = await apply();
  await move(entry, 'interested', 'offered');
  await Promise.all([withdraw(), withdraw()]);
  expect(await worker.all('/me/applications')).toEqual([]);
  expect(await stages()).toEqual(['rejected']);

  expect(await apply()).toMatchObject({ id: entry.id, status: 'applied' });
  expect(await stages()).toEqual(['interested']);
  expect(await jobNotices(employer)).toMatchObject([
    { title: 'A candidate withdrew from Hull welder' },
    { title: 'New applicant for Hull welder' },
  ]);
});

test('withdrawing and applying again does not undo a rejection', async () => {
  const { apply, withdraw, move } = await opening();
  await move(await apply(), 'interested', 'rejected');
  await withdraw();
  expect(await apply()).toMatchObject({ status: 'not_selected' });
  expect(await apply()).toMatchObject({ status: 'not_selected' });
});

test('a filled job stays readable for those who applied, and only the hired cannot withdraw', async () => {
  const { employer, pool, worker, job, apply, withdraw } = await opening();
  const [winner, bystander] = [await shoal.member(pool), await shoal.member(pool)];
  await apply();
  await shoal.hire(employer, job, winner);

  expect(await worker.all('/jobs')).toEqual([]);
  expect(await worker.get(`/jobs/${job.id}`)).toMatchObject({ status: 'filled', application: 'applied' });
  expect(await refusal(apply())).toMatchObject({ status: 422, message: 'This job is no longer open.' });
  expect(
    await statuses([bystander.get(`/jobs/${job.id}`), bystander.post(`/jobs/${job.id}/interest`)]),
  ).toEqual([404, 404]);
  expect(await statuses([winner.delete(`/jobs/${job.id}/interest`)])).toEqual([422]);
  expect(await statuses([withdraw()])).toEqual([200]);
});

test('applications page with the latest change first', async () => {
  const { employer, pool, worker, apply, move } = await opening();
  const first = await apply();
  const second = await worker.post(`/jobs/${(await shoal.openJob(employer, pool)).id}/interest`);
  expect(await worker.all('/me/applications', { limit: 1 })).toEqual([second, first]);
  await move(first, 'interested', 'offered');
  expect(await worker.all('/me/applications', { limit: 1 })).toMatchObject([
    { id: first.id },
    { id: second.id },
  ]);
});
