import { BLOCK_SIZE } from '@shoal/server/search/schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plainSearch } from '../../tools/plain-search';
import { day, PROFILE } from '../support/cast';
import { approve, march, timesheet, undo } from '../support/pay';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

async function searchAll(staff, search) {
  const { items, next_cursor } = await staff.post('/talent/search', search);
  return next_cursor ? [...items, ...(await searchAll(staff, { ...search, cursor: next_cursor }))] : items;
}

const namesFound = async (staff, search) =>
  (await searchAll(staff, search)).map((match) => match.display_name);

const skillName = fc.constantFrom(
  'C',
  'C#',
  'C++',
  'Welding',
  'WELDING ',
  'Soudure à l’arc',
  'SQL',
  'First aid',
);
const level = fc.integer({ min: 1, max: 5 });
const city = fc.constantFrom('Montréal', ' montreal', 'Porto', 'Porto Alegre');
const date = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -800, max: 800 })).map(day);
const distinct = (skill) =>
  fc.uniqueArray(skill, { maxLength: 7, selector: ({ name }) => name.trim().toLowerCase() });

const profile = fc.record({
  city,
  available_from: fc.option(date),
  remote_ok: fc.boolean(),
  skills: distinct(fc.record({ name: skillName, level })),
  certifications: fc.array(
    fc.record({ name: skillName, issuer: fc.constant('A school'), expires_on: fc.option(date) }),
    { maxLength: 3 },
  ),
});

const search = fc.record({
  skills: distinct(fc.record({ name: skillName, min_level: level })),
  available_by: fc.option(date),
  city: fc.option(city),
  remote: fc.boolean(),
  limit: fc.integer({ min: 4, max: 30 }),
});

test('every page gives the rows of the plain query, by the next request after an edit', async () => {
  const employer = await shoal.admin();
  const pools = [await shoal.pool(employer), await shoal.pool(employer)];
  const people = [];
  for (const [index, fields] of fc.sample(profile, 24).entries()) {
    // Spreads the people over several blocks, and across their edges.
    if (index % 8 === 0)
      await shoal.query(`alter table users alter seq restart with ${(index + 1) * BLOCK_SIZE - 3}`);
    people.push(await shoal.member(pools[index % 2], fields));
  }
  for (const person of people.slice(0, 8)) await person.post(`/pools/${pools[0].id}/join`);

  await fc.assert(
    fc.asyncProperty(
      fc.nat(23),
      profile,
      fc.boolean(),
      search,
      fc.option(fc.constantFrom(...pools), { freq: 2 }),
      async (index, edit, stays, fields, pool) => {
        await people[index].put('/me/profile', { ...PROFILE, ...edit });
        await shoal.query('update pool_members set status = $1 where user_id = $2 and pool_id = $3', [
          stays ? 'member' : 'removed',
          people[index].id,
          pools[1].id,
        ]);

        const { text, values } = plainSearch({
          ...fields,
          start_date: fields.available_by ?? day(),
          pool_ids: (pool ? [pool] : pools).map(({ id }) => id),
          today: day(),
          limit: 100,
        });
        const found = await searchAll(employer, { ...fields, pool_id: pool?.id });
        expect(found.map(({ talent_id, fit }) => ({ talent_id, score: fit.score }))).toEqual(
          await shoal.query(text, values),
        );
      },
    ),
    { numRuns: 50, endOnFailure: true },
  );
});

test('a search by a job explains each fit and shows who is in its pipeline', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const novice = await shoal.member(pool, { skills: [{ name: 'welding', level: 2 }] });
  const job = await shoal.openJob(employer, pool);
  await employer.post(`/jobs/${job.id}/pipeline`, { talent_id: worker.id });
  expect(await searchAll(employer, { job_id: job.id })).toMatchObject([
    { talent_id: worker.id, stage: 'sourced', fit: { score: 100, missing: [] } },
    {
      talent_id: novice.id,
      stage: null,
      fit: { score: 30, missing: [{ name: 'Welding', level: 2, min_level: 3 }] },
    },
  ]);
});

test("a search covers only the members of the company's own pools", async () => {
  const theirs = await shoal.sourcing();
  const employer = await shoal.admin();
  await shoal.member(await shoal.pool(employer, { is_open: false }));
  expect(await searchAll(employer, {})).toEqual([]);
  expect(await refusal(searchAll(employer, { pool_id: theirs.pool.id }))).toMatchObject({ status: 404 });
  const job = await shoal.openJob(theirs.employer, theirs.pool);
  expect(await refusal(searchAll(employer, { job_id: job.id }))).toMatchObject({ status: 404 });
});

test('a move to another city reaches search', async () => {
  const { employer, worker } = await shoal.sourcing();
  expect(await searchAll(employer, { city: 'Braga' })).toMatchObject([{ fit: { score: 90 } }]);
  await worker.patch('/me', { city: 'Braga' });
  expect(await searchAll(employer, { city: 'Braga' })).toMatchObject([{ fit: { score: 100 } }]);
});

test('a name is found by the beginnings of its words', async () => {
  const { employer, pool } = await shoal.sourcing();
  await shoal.member(pool, { display_name: "Anne-Zoë O'Neil" });
  expect(await namesFound(employer, { name: 'ARAU ines' })).toEqual(['Inês Araújo']);
  expect(await namesFound(employer, { name: "zoe o'n" })).toEqual(["Anne-Zoë O'Neil"]);
  expect(await namesFound(employer, { name: "\\ ' | !a :*" })).toEqual([]);
});

test('the worked_with_us filter follows approvals and their reversal', async () => {
  const { employer, submitTime } = await timesheet(shoal);
  const entry = await submitTime(march(2), '8');
  expect(await namesFound(employer, { worked_with_us: true })).toEqual([]);
  await approve(employer, entry);
  expect(await namesFound(employer, { worked_with_us: true })).toEqual([PROFILE.display_name]);
  await undo(employer, 'Wrong day', entry);
  expect(await namesFound(employer, { worked_with_us: true })).toEqual([]);
});

test.each([
  ['2025-12-31', '2025-12-31', 1],
  ['2025-12-31', '2026-01-01', 0],
  ['2026-01-01', '2026-01-01', 1],
  ['2026-02-28', '2026-03-01', 0],
  ['2026-04-01', '2026-03-15', 1],
])('with expires_on %s and today %s, %i member is certified', async (expires_on, today, expectedCount) => {
  shoal.setClock(`${today}T12:00:00Z`);
  const employer = await shoal.admin();
  await shoal.member(await shoal.pool(employer), {
    certifications: [{ name: 'Rigging', issuer: 'Trade board', expires_on }],
  });
  const skills = [{ name: 'Rigging', min_level: 5 }];
  const { qualified } = await employer.post('/talent/count', { skills });
  expect(qualified).toBe(expectedCount);
});

test('the count is of members who meet every skill, each once', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const other = await shoal.pool(employer);
  await worker.post(`/pools/${other.id}/join`);
  await shoal.member(pool, { skills: [] });
  const count = (min_level, pool_ids) =>
    employer.post('/talent/count', { skills: [{ name: 'Welding', min_level }], pool_ids });
  expect(await count(4, [])).toEqual({ qualified: 1, members: 2 });
  expect(await count(5, [other.id])).toEqual({ qualified: 0, members: 1 });
});
