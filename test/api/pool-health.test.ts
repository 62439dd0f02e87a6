import { assessFit } from '@shoal/core/rules/fit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { day, PROFILE } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

test('pool health sets openings against available members, shortages first', async () => {
  const { employer, pool } = await shoal.sourcing();
  await shoal.member(pool, { available_from: day(5), skills: [{ name: 'Rigging', level: 5 }] });
  await shoal.openJob(employer, pool);
  await shoal.openJob(employer, pool, {
    openings: 2,
    skills: [
      { name: 'Welding', min_level: 3 },
      { name: 'Rigging', min_level: 1 },
    ],
  });
  expect(await employer.get('/pool-health')).toEqual({
    needed: 2,
    skills: [
      { name: 'Rigging', min_level: 1, openings: 2, available: 0 },
      { name: 'Welding', min_level: 3, openings: 3, available: 1 },
    ],
  });
});

test('of very many skills, pool health keeps the scarcest', async () => {
  const { employer, pool } = await shoal.sourcing();
  await shoal.openJob(employer, pool);
  await shoal.openJob(employer, pool, {
    skills: Array.from({ length: 30 }, (_, index) => ({ name: `Zither ${index}`, min_level: 1 })),
  });
  const { needed, skills } = await employer.get('/pool-health');
  expect(needed).toBe(31);
  expect(skills.map(({ available }) => available)).toEqual(Array(30).fill(0));
});

describe('a repeated request', () => {
  /** One available welder and one opening, with the result already cached. */
  async function createCachedFixture() {
    const { employer, pool, worker } = await shoal.sourcing();
    await shoal.openJob(employer, pool);
    const getWeldingSupply = async () => (await employer.get('/pool-health')).skills[0];
    expect(await getWeldingSupply()).toMatchObject({ openings: 1, available: 1 });
    return { employer, pool, worker, getWeldingSupply };
  }

  test('reflects a profile edit', async () => {
    const { worker, getWeldingSupply } = await createCachedFixture();
    await worker.put('/me/profile', { ...PROFILE, skills: [] });
    expect(await getWeldingSupply()).toMatchObject({ available: 0 });
  });

  test('reflects a new job', async () => {
    const { employer, pool, getWeldingSupply } = await createCachedFixture();
    await shoal.openJob(employer, pool);
    expect(await getWeldingSupply()).toMatchObject({ openings: 2 });
  });

  test('reflects a new member', async () => {
    const { pool, getWeldingSupply } = await createCachedFixture();
    await shoal.member(pool);
    expect(await getWeldingSupply()).toMatchObject({ available: 2 });
  });
});

test('the counts agree with the fit rule after any edits, removals and passing days', async () => {
  const SKILL_NAMES = ['Welding', 'First aid'];
  const dateArbitrary = fc.option(fc.integer({ min: -5, max: 15 }).map((offset) => day(offset)));
  const nameArbitrary = fc.constantFrom(...SKILL_NAMES);
  const profileArbitrary = fc.record({
    available_from: dateArbitrary,
    skills: fc.uniqueArray(fc.record({ name: nameArbitrary, level: fc.integer({ min: 1, max: 5 }) }), {
      selector: ({ name }) => name,
    }),
    certifications: fc.array(
      fc.record({ name: nameArbitrary, issuer: fc.constant('A school'), expires_on: dateArbitrary }),
      {
        maxLength: 3,
      },
    ),
  });
  const steps = fc.sample(
    fc.record({
      memberIndex: fc.nat(4),
      profile: profileArbitrary,
      isMember: fc.constantFrom(true, true, false),
    }),
    60,
  );

  const employer = await shoal.admin();
  const pool = await shoal.pool(employer);
  for (const min_level of [1, 3, 5]) {
    await shoal.openJob(employer, pool, { skills: SKILL_NAMES.map((name) => ({ name, min_level })) });
  }
  const members = await Promise.all(Array.from({ length: 5 }, () => shoal.member(pool, { skills: [] })));
  const profilesByMember = new Map();

  for (const [stepIndex, { memberIndex, profile, isMember }] of steps.entries()) {
    const member = members[memberIndex];
    await member.put('/me/profile', { ...PROFILE, ...profile });
    await shoal.query('update pool_members set status = $1 where user_id = $2', [
      isMember ? 'member' : 'removed',
      member.id,
    ]);
    if (isMember) profilesByMember.set(member, { ...PROFILE, ...profile });
    else profilesByMember.delete(member);
    const today = day(Math.floor(stepIndex / 4));
    shoal.setClock(`${today}T12:00:00Z`);

    const { skills } = await employer.get('/pool-health');
    const expectedCounts = skills.map((skill) => {
      const job = { skills: [skill], start_date: today, city: null, remote: false };
      return [...profilesByMember.values()].filter((person) => assessFit(job, person, today).score === 100)
        .length;
    });
    expect(
      skills.map(({ available }) => available),
      `step ${stepIndex}`,
    ).toEqual(expectedCounts);
  }
});

test("the daily job merges past days' supply changes without changing a count", async () => {
  const { employer, pool } = await shoal.sourcing();
  await shoal.member(pool, { available_from: day() });
  await shoal.openJob(employer, pool);
  await employer.get('/pool-health');
  await shoal.query('update search_supply set date = date - 5 where company_id = $1', [pool.company_id]);

  await shoal.runDailyJob();

  expect(
    await shoal.query(`select deltas from search_supply where company_id = $1 and name_key = 'welding'`, [
      pool.company_id,
    ]),
  ).toEqual([{ deltas: [2, 2, 2, 2, 0] }]);
});
