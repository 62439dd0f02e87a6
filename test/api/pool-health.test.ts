import { LIMITS } from '@shoal/core/limits';
import { BLOCK_SIZE } from '@shoal/server/search/schema';
import { range } from 'd3-array';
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

  test('reflects a new member in a new index block', async () => {
    const { pool, getWeldingSupply } = await createCachedFixture();
    await shoal.query(`alter table users alter seq restart with ${BLOCK_SIZE}`);
    await shoal.member(pool);
    expect(await getWeldingSupply()).toMatchObject({ available: 2 });
  });
});

test.each([1, 1001])(
  'with more required skills than it counts exactly, finds the shortage among %i members',
  async (memberCount) => {
    const { employer, pool } = await shoal.sourcing();
    const skills = range(LIMITS.poolHealthSkills + 10).map((index) => ({
      name: `skill ${index}`,
      min_level: 1,
    }));
    for (const start of range(0, skills.length, LIMITS.jobSkills)) {
      await shoal.openJob(employer, pool, {
        skills: skills.slice(start, start + LIMITS.jobSkills),
        openings: 2,
      });
    }
    // Last by name and by openings, so only its supply can select it.
    await shoal.openJob(employer, pool, { skills: [{ name: 'Zither', min_level: 1 }], openings: 1 });
    await shoal.query(
      `with person as (
        insert into users (role, display_name) select 'talent', 'Member' from generate_series(1, $1) returning id, seq
      ), new_profiles as (
        insert into profiles (user_id, employment_status, available_from, hours_per_week, remote_ok, headline)
        select id, 'contracting', '2020-01-01', 40, false, '' from person
      ), new_skills as (
        insert into skills (user_id, name, name_key, level)
        select id, name, name, 3 from person join unnest($2::text[]) with ordinality skill(name) on seq % $1 = ordinality % $1
      )
      insert into pool_members (pool_id, user_id, status, joined_at) select $3, id, 'member', now() from person`,
      [memberCount, skills.map(({ name }) => name), pool.id],
    );
    expect((await employer.get('/pool-health')).skills[0]).toMatchObject({ name: 'Zither', available: 0 });
  },
);
