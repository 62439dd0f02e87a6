import { assessFit } from '@shoal/core/rules/fit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { day, PROFILE } from '../support/cast';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const needing = (levels) => Object.entries(levels).map(([name, min_level]) => ({ name, min_level }));
const titles = async (person, query = {}) => (await person.all('/jobs', query)).map(({ title }) => title);

describe('fit', () => {
  test('check 3: one of two skills, available and in the same city, is 65 with the other missing', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    const { id } = await shoal.openJob(employer, pool, { skills: needing({ Welding: 3, Rigging: 2 }) });
    const fit = {
      score: 65,
      matched: [{ name: 'Welding', min_level: 3, level: 4 }],
      missing: [{ name: 'Rigging', min_level: 2, level: null }],
    };
    expect(await worker.get(`/jobs/${id}`)).toMatchObject({ fit });
    expect(await worker.all('/jobs')).toMatchObject([{ id, fit }]);
  });

  test('C is not C++, though case, accents and spaces make no difference', async () => {
    const { employer, pool } = await shoal.sourcing();
    const skills = [
      { name: 'C', level: 5 },
      { name: ' soudure  a l’arc', level: 3 },
    ];
    const coder = await shoal.member(pool, { city: ' montreal', skills });
    await shoal.openJob(employer, pool, { city: 'Montréal', skills: needing({ 'Soudure à l’arc': 3 }) });
    await shoal.openJob(employer, pool, { city: 'Montréal', skills: needing({ 'C++': 1 }) });
    expect(await coder.all('/jobs')).toMatchObject([
      { fit: { score: 100, matched: [{ name: 'Soudure à l’arc' }] } },
      { fit: { score: 30, missing: [{ name: 'C++' }] } },
    ]);
  });

  test("a certificate counts through its expiry day in the zone of the job's company", async () => {
    const [west, east] = await Promise.all(
      ['Pacific/Honolulu', 'Pacific/Auckland'].map((time_zone) => shoal.sourcing({ time_zone })),
    );
    const certifications = [{ name: 'First aid', issuer: 'Red Cross', expires_on: day(1) }];
    const medic = await shoal.member(west.pool, { certifications });
    await medic.post(`/pools/${east.pool.id}/join`);
    const skills = needing({ 'First aid': 5 });
    await shoal.openJob(west.employer, west.pool, { title: 'West', skills });
    const { id } = await shoal.openJob(east.employer, east.pool, { title: 'East', skills });

    shoal.setClock(`${day(1)}T20:00:00Z`);
    expect(await medic.all('/jobs')).toMatchObject([
      { title: 'West', fit: { score: 100 } },
      { title: 'East', fit: { score: 30 } },
    ]);
    expect((await medic.get(`/jobs/${id}`)).fit.score).toBe(30);
  });
});

test('talent search their jobs by words, and filter by pool, city and remote', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const nights = await shoal.pool(employer, { name: 'Nights' });
  await worker.post(`/pools/${nights.id}/join`);
  await shoal.openJob(employer, pool, { title: 'Hull welder', pool_ids: [pool.id, nights.id] });
  await shoal.openJob(employer, pool, {
    title: 'Detailer',
    city: 'Évora',
    remote: true,
    description: '100% from home',
  });

  expect(await titles(worker)).toEqual(['Hull welder', 'Detailer']);
  expect(await titles(worker, { q: 'FERRIES hull' })).toEqual(['Hull welder']);
  expect(await titles(worker, { q: '%' })).toEqual(['Detailer']);
  expect(await titles(worker, { q: '\\' })).toEqual([]);
  expect(await titles(worker, { pool_id: nights.id })).toEqual(['Hull welder']);
  expect(await titles(worker, { city: 'evora' })).toEqual(['Detailer']);
  expect(await titles(worker, { remote: true })).toEqual(['Detailer']);
  expect(await titles(worker, { remote: false })).toEqual(['Hull welder']);
  const cursors = ['nonsense', Buffer.from('["a","b","c"]').toString('base64url')];
  expect(await statuses(cursors.map((cursor) => worker.get('/jobs', { cursor })))).toEqual([422, 422]);
});

test('only members see the jobs of a pool: not those who asked to join, nor those who were removed', async () => {
  const employer = await shoal.admin();
  const pool = await shoal.pool(employer, { is_open: false });
  const person = await shoal.member(pool);
  const job = await shoal.openJob(employer, pool);
  const seen = async () => [
    (await titles(person)).length,
    ...(await statuses([person.get(`/jobs/${job.id}`)])),
  ];

  expect(await seen()).toEqual([0, 404]);
  await employer.put(`/pools/${pool.id}/members/${person.id}`, { status: 'member' });
  expect(await seen()).toEqual([1, 200]);
  await employer.put(`/pools/${pool.id}/members/${person.id}`, { status: 'removed' });
  expect(await seen()).toEqual([0, 404]);
});

test('one skill away: a level counts the jobs that it would complete, and leads to them', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const post = (title, levels, to = pool) => shoal.openJob(employer, to, { title, skills: needing(levels) });
  await post('Slinger', { Welding: 2, Rigging: 2 });
  await post('Rigger', { Rigging: 4 });
  await post('Master welder', { Welding: 5 });
  await post('Already met', { Welding: 4 });
  await post('Two away', { Rigging: 1, Diving: 1 });
  await post('Unseen', { Diving: 1 }, await shoal.pool(employer, { name: 'Divers' }));
  await employer.post(`/jobs/${(await post('Closed', { Diving: 1 })).id}/close`);

  expect(await worker.all('/me/skill-gaps', { limit: 1 })).toEqual([
    { name: 'Rigging', min_level: 4, jobs: 2 },
    { name: 'Rigging', min_level: 2, jobs: 1 },
    { name: 'Welding', min_level: 5, jobs: 1 },
  ]);
  expect(await titles(worker, { gap_skill: 'rigging', gap_level: 4 })).toEqual(['Slinger', 'Rigger']);
  expect(await titles(worker, { gap_skill: 'Rigging', gap_level: 2 })).toEqual(['Slinger']);
  expect(await (await shoal.talent()).all('/me/skill-gaps')).toEqual([]);
});

test('for any profile, the pages hold every job once, best fit first, and the gaps agree with the breakdowns', async () => {
  const names = fc.subarray(['Welding', 'Rigging', 'C', 'C++', 'a:"b",{c}']);
  const withLevels = (key) =>
    names.chain((list) =>
      fc.tuple(
        ...list.map((name) => fc.integer({ min: 1, max: 5 }).map((level) => ({ name, [key]: level }))),
      ),
    );
  const city = fc.constantFrom('Porto', 'Braga');
  const date = fc.constantFrom(day(-5), day(5), day(10));
  const postings = fc.record({
    skills: withLevels('min_level'),
    city,
    remote: fc.boolean(),
    start_date: date,
  });
  const profiles = fc.record({
    skills: withLevels('level'),
    certifications: fc.array(
      date.map((expires_on) => ({ name: 'rigging', issuer: 'Port school', expires_on })),
      { maxLength: 1 },
    ),
    city,
    remote_ok: fc.boolean(),
    available_from: fc.option(date),
  });
  const { employer, pool, worker } = await shoal.sourcing();
  const newestFirst = [];
  for (const posting of fc.sample(postings, 30))
    newestFirst.unshift(await shoal.openJob(employer, pool, posting));

  await fc.assert(
    fc.asyncProperty(profiles, fc.integer({ min: 3, max: 12 }), async (profile, limit) => {
      await worker.put('/me/profile', { ...PROFILE, ...profile });
      const expected = newestFirst
        .map((job) => ({ id: job.id, fit: assessFit(job, profile, day()) }))
        .sort((a, b) => b.fit.score - a.fit.score);
      expect(await worker.all('/jobs', { limit })).toMatchObject(expected);

      const lacking = expected.flatMap(({ fit }) => (fit.missing.length === 1 ? fit.missing : []));
      const completed = (gap) =>
        lacking.filter(({ name, min_level }) => name === gap.name && min_level <= gap.min_level).length;
      const gaps = await worker.all('/me/skill-gaps');
      expect(gaps.map(({ name, min_level, jobs }) => `${name} ${min_level} ${jobs}`).sort()).toEqual(
        [...new Set(lacking.map((gap) => `${gap.name} ${gap.min_level} ${completed(gap)}`))].sort(),
      );
    }),
    { numRuns: 20 },
  );
});
