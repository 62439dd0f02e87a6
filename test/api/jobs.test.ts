import { describe, expect, test } from 'vitest';
import { day, JOB } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const titles = async (person, query = {}) => (await person.all('/jobs', query)).map(({ title }) => title);
const editJob = (staff, job, fields) =>
  staff.put(`/jobs/${job.id}`, { ...job, revision: undefined, ...fields });

describe('writing a job', () => {
  test('a draft is unseen by talent, and needs a pool to be published', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const draft = await employer.post('/jobs', { ...JOB, pool_ids: [] });
    expect(draft).toMatchObject({ ...JOB, status: 'draft', filled: 0, end_date: null });
    expect(await refusal(employer.post(`/jobs/${draft.id}/publish`))).toMatchObject({
      status: 422,
      fields: { pool_ids: 'Choose at least one pool to publish to.' },
    });

    await editJob(employer, draft, { pool_ids: [pool.id] });
    expect(await titles(worker, { status: 'draft' })).toEqual([]);
    expect(await statuses([worker.get(`/jobs/${draft.id}`)])).toEqual([404]);

    expect(await employer.post(`/jobs/${draft.id}/publish`)).toMatchObject({ status: 'open' });
    expect(await titles(worker)).toEqual([JOB.title]);
  });

  test('a broken rule names its field', async () => {
    const [{ employer, pool }, other] = await Promise.all([shoal.sourcing(), shoal.sourcing()]);
    const job = await shoal.openJob(employer, pool);
    const skill = (name) => ({ name, min_level: 1 });
    const breaches = [
      { title: '   ' },
      { openings: 0 },
      { end_date: day(6) },
      { skills: [skill('Montagem'), skill(' montágem')] },
      { skills: Array.from({ length: 31 }, (_, index) => skill(`Skill ${index}`)) },
      { pool_ids: [other.pool.id] },
      { contact_id: other.employer.id },
    ];
    for (const breach of breaches) {
      const expected = { status: 422, fields: { [Object.keys(breach)[0]]: expect.any(String) } };
      expect(await refusal(employer.post('/jobs', { ...job, ...breach }))).toMatchObject(expected);
      expect(await refusal(editJob(employer, job, breach))).toMatchObject(expected);
    }
    expect((await refusal(editJob(employer, job, { pool_ids: [] }))).fields).toHaveProperty('pool_ids');
  });

  test('an edit reaches fit and text search at once, and dates may lie in the past', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const job = await shoal.openJob(employer, pool);
    await editJob(employer, job, {
      title: 'Crane hand',
      start_date: day(-30),
      skills: [{ name: 'Rigging', min_level: 2 }],
    });
    expect(await worker.all('/jobs', { q: 'rigging' })).toMatchObject([
      { title: 'Crane hand', fit: { score: 30 } },
    ]);
    expect(await titles(worker, { q: 'welding' })).toEqual([]);
  });

  test('openings never fall under the hires, and the status follows them', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const job = await shoal.openJob(employer, pool, { openings: 3 });
    await shoal.hire(employer, job, worker);
    await shoal.hire(employer, job, await shoal.member(pool));
    expect((await refusal(editJob(employer, job, { openings: 1 }))).fields).toEqual({
      openings: '2 people are hired already, so enter 2 or more.',
    });
    expect(await editJob(employer, job, { openings: 2 })).toMatchObject({ status: 'filled', filled: 2 });
    expect(await editJob(employer, job, { openings: 5 })).toMatchObject({ status: 'open', filled: 2 });
  });

  test('a closed job is final, and its duplicate is a draft with an empty pipeline', async () => {
    const { employer, pool, job } = await shoal.working();
    expect(await employer.post(`/jobs/${job.id}/close`)).toMatchObject({ status: 'closed' });
    const changes = [
      editJob(employer, job, { openings: 4 }),
      employer.post(`/jobs/${job.id}/publish`),
      employer.delete(`/jobs/${job.id}`),
    ];
    expect(await statuses(changes)).toEqual([422, 422, 422]);

    const copy = await employer.post(`/jobs/${job.id}/duplicate`);
    expect(await employer.get(`/jobs/${copy.id}`)).toMatchObject({
      ...JOB,
      pool_ids: [pool.id],
      status: 'draft',
      filled: 0,
      funnel: { hired: 0 },
    });
    expect(await statuses([employer.post(`/jobs/${copy.id}/close`)])).toEqual([422]);
    await employer.delete(`/jobs/${copy.id}`);
    expect(await employer.all('/jobs')).toMatchObject([{ id: job.id }]);
  });

  test("another company's job answers 404", async () => {
    const [{ employer, pool }, other] = await Promise.all([shoal.sourcing(), shoal.sourcing()]);
    const job = await shoal.openJob(employer, pool);
    const path = `/jobs/${job.id}`;
    const calls = [
      other.worker.get(path),
      other.employer.get(path),
      other.employer.delete(path),
      editJob(other.employer, job, {}),
      ...['publish', 'close', 'duplicate'].map((action) => other.employer.post(`${path}/${action}`)),
    ];
    expect(new Set(await statuses(calls))).toEqual(new Set([404]));
    expect(await titles(other.employer, { pool_id: pool.id })).toEqual([]);
    expect(await titles(other.worker, { pool_id: pool.id })).toEqual([]);
  });
});

test('staff list their jobs newest first, each with its funnel', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const wanted = await shoal.openJob(employer, pool, { title: 'First' });
  await shoal.openJob(employer, pool, { title: 'Second' });
  await employer.post('/jobs', { ...JOB, title: 'Third', pool_ids: [] });
  await worker.post(`/jobs/${wanted.id}/interest`);
  await employer.post(`/jobs/${wanted.id}/pipeline`, { talent_id: (await shoal.member(pool)).id });

  expect(await titles(employer, { limit: 1 })).toEqual(['Third', 'Second', 'First']);
  expect(await titles(employer, { status: 'draft' })).toEqual(['Third']);
  expect(await titles(employer, { pool_id: pool.id })).toEqual(['Second', 'First']);
  expect(await employer.all('/jobs', { applicants: true })).toMatchObject([
    {
      title: 'First',
      funnel: { sourced: 1, interested: 1, shortlisted: 0, offered: 0, hired: 0, rejected: 0 },
    },
  ]);
  expect(await worker.get(`/jobs/${wanted.id}`)).not.toHaveProperty('funnel');
});

test('members whom a new job fits well are told once, however many of its pools they are in', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const [second, later] = [
    await shoal.pool(employer, { name: 'Nights' }),
    await shoal.pool(employer, { name: 'Offshore' }),
  ];
  await worker.post(`/pools/${second.id}/join`);
  const unskilled = await shoal.member(pool, { skills: [] });
  const outsider = await shoal.member(later);
  const job = await shoal.openJob(employer, pool, { pool_ids: [pool.id, second.id] });

  async function timesTold() {
    await shoal.settle();
    const inboxes = await Promise.all([worker, unskilled, outsider].map((person) => person.all('/notices')));
    return inboxes.map((inbox) => inbox.filter(({ link }) => link === `/jobs/${job.id}`).length);
  }

  expect(await timesTold()).toEqual([1, 0, 0]);
  await editJob(employer, job, { pool_ids: [pool.id, later.id] });
  expect(await timesTold()).toEqual([1, 0, 1]);
});
