import { describe, expect, test } from 'vitest';
import { JOB } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const newUser = await shoal.signIn();

const getSuggestions = async (user, kind, q) => (await user.get(`/suggestions/${kind}`, { q })).names;
const createTalentWithSkill = (name) => shoal.talent({ skills: [{ name, level: 3 }] });
const createTalentInCity = (city) => shoal.talent({ city });

describe('spellings from profiles', () => {
  test('a skill of three users is suggested in its most frequent spelling', async () => {
    await Promise.all(['Crêpe making', 'Crêpe making', 'crepe MAKING'].map(createTalentWithSkill));
    expect(await getSuggestions(newUser, 'skills', ' CREPE  m')).toEqual(['Crêpe making']);
  });

  test('a city of three users is suggested in its most frequent spelling', async () => {
    await Promise.all(['Évora', 'Évora', 'evora'].map(createTalentInCity));
    expect(await getSuggestions(newUser, 'cities', 'evo')).toEqual(['Évora']);
  });

  test('a skill of only two users is not suggested', async () => {
    await Promise.all(['Falconry', 'Falconry'].map(createTalentWithSkill));
    expect(await getSuggestions(newUser, 'skills', 'falc')).toEqual([]);
  });

  test('the caller does not count towards the three users', async () => {
    const [caller] = await Promise.all(['Thatching', 'Thatching', 'Thatching'].map(createTalentWithSkill));
    expect(await getSuggestions(caller, 'skills', 'thatch')).toEqual([]);
  });
});

describe('spellings from jobs', async () => {
  const [{ employer, pool, worker }, otherCompany] = await Promise.all([shoal.sourcing(), shoal.sourcing()]);
  await shoal.openJob(employer, pool, { skills: [{ name: 'Submarine hulls', min_level: 1 }] });
  await employer.post('/jobs', {
    ...JOB,
    pool_ids: [pool.id],
    skills: [{ name: 'Hull stealth', min_level: 1 }],
  });

  test("staff get the skills of their company's draft and open jobs", async () => {
    expect(await getSuggestions(employer, 'skills', 'hull')).toEqual(['Hull stealth', 'Submarine hulls']);
  });

  test('a pool member gets only the skills of open jobs', async () => {
    expect(await getSuggestions(worker, 'skills', 'hull')).toEqual(['Submarine hulls']);
  });

  test.each([
    ["another company's staff", otherCompany.employer],
    ["another pool's members", otherCompany.worker],
    ['users without a role', newUser],
  ])('%s get none', async (_, user) => {
    expect(await getSuggestions(user, 'skills', 'hull')).toEqual([]);
  });
});

describe('built-in skills', () => {
  test('are suggested when no job or profile has them', async () => {
    expect(await getSuggestions(newUser, 'skills', 'plumb')).toEqual(['Plumbing']);
  });

  test('are replaced by a spelling in use', async () => {
    await Promise.all(['AUTOCAD', 'AUTOCAD', 'AUTOCAD'].map(createTalentWithSkill));
    expect(await getSuggestions(newUser, 'skills', 'autoc')).toEqual(['AUTOCAD']);
  });
});

test("a pool's city is suggested to any user", async () => {
  await shoal.pool(await shoal.admin(), { city: 'Viana do Castelo' });
  expect(await getSuggestions(newUser, 'cities', 'cast')).toEqual(['Viana do Castelo']);
});

test.each(['%', '_', '\\', "'", '\u{10FFFF}'])('the query %j is matched literally', async (query) => {
  expect(await getSuggestions(newUser, 'skills', query)).toEqual([]);
});
