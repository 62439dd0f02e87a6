import { describe, expect, test } from 'vitest';
import { day, photo, PROFILE } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const FIRST_AID = { name: 'First aid', issuer: 'Red Cross' };
const buildSkills = (names) => names.map((name) => ({ name, level: 3 }));

describe('saving a profile', () => {
  test('the first save sets the talent role', async () => {
    const user = await shoal.signIn();
    await user.put('/me/profile', PROFILE);
    expect((await user.get('/me')).role).toBe('talent');
  });

  test('C, C# and c++ are stored as three skills, as typed', async () => {
    const talent = await shoal.talent({ skills: buildSkills(['C', 'C#', 'c++']) });
    const { skills } = await talent.get('/me/profile');
    expect(skills.map(({ name }) => name).sort()).toEqual(['C', 'C#', 'c++']);
  });

  test.each([
    ['display_name', 'blank', '   '],
    ['headline', 'too long', 'x'.repeat(121)],
    ['hours_per_week', 'above 80', 81],
    ['employment_status', 'unknown', 'retired'],
    ['available_from', 'not a date', '2027-02-30'],
    ['skills', 'above level 5', [{ name: 'Welding', level: 6 }]],
    ['skills', 'duplicated', buildSkills(['Soudure à l’arc', ' soudure  a l’arc'])],
    ['skills', 'over the limit', buildSkills(Array.from({ length: 101 }, (_, index) => `Skill ${index}`))],
    ['certifications', 'missing an issuer', [{ ...FIRST_AID, issuer: '' }]],
  ])('%s gets a field error when %s', async (field, _, value) => {
    const user = await shoal.signIn();
    expect(await refusal(user.put('/me/profile', { ...PROFILE, [field]: value }))).toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });

  test('two concurrent saves store each skill and certification once', async () => {
    const user = await shoal.signIn();
    const profile = { ...PROFILE, certifications: [FIRST_AID] };
    await Promise.all([user.put('/me/profile', profile), user.put('/me/profile', profile)]);
    expect(await user.get('/me/profile')).toMatchObject(profile);
  });

  test('staff get a 403', async () => {
    const admin = await shoal.admin();
    expect(await refusal(admin.put('/me/profile', PROFILE))).toMatchObject({ status: 403 });
  });

  test('omitting certifications keeps the stored ones', async () => {
    const talent = await shoal.talent({ certifications: [FIRST_AID] });
    expect((await talent.put('/me/profile', PROFILE)).certifications).toMatchObject([FIRST_AID]);
  });

  test('an empty certifications array deletes the stored ones', async () => {
    const talent = await shoal.talent({ certifications: [FIRST_AID] });
    expect((await talent.put('/me/profile', { ...PROFILE, certifications: [] })).certifications).toEqual([]);
  });

  test.each([
    ['America/Denver', false],
    ['Asia/Tokyo', true],
  ])('at 23:00 UTC on expires_on, a device in %s reads expired as %s', async (timeZone, expired) => {
    const talent = await shoal.talent({ certifications: [{ ...FIRST_AID, expires_on: day(1) }] });
    shoal.setClock(`${day(1)}T23:00:00Z`);
    expect((await talent.inZone(timeZone).get('/me/profile')).certifications).toMatchObject([{ expired }]);
  });
});

describe('profile access', () => {
  const VISIBLE = { profile: 200, file: 200 };
  const HIDDEN = { profile: 404, file: 404 };

  /** A talent with a certification file, and a pool that they have not joined. */
  async function createFixture(poolFields = {}) {
    const [talent, employer] = await Promise.all([shoal.talent(), shoal.admin()]);
    const pool = await shoal.pool(employer, poolFields);
    const { url } = await talent.upload('/files', await photo().toBuffer());
    const profile = { ...PROFILE, headline: 'Welder', certifications: [{ ...FIRST_AID, file_url: url }] };
    await talent.put('/me/profile', profile);
    return {
      talent,
      employer,
      pool,
      profile,
      joinPool: () => talent.post(`/pools/${pool.id}/join`),
      setMembership: (status) => employer.put(`/pools/${pool.id}/members/${talent.id}`, { status }),
      getStatusCodes: async (reader) => ({
        profile: (await reader.fetch('GET', `/v1/talent/${talent.id}`)).status,
        file: (await reader.fetch('GET', url)).status,
      }),
    };
  }

  test('a request to join makes the profile and its files visible to staff', async () => {
    const { employer, joinPool, getStatusCodes } = await createFixture({ is_open: false });
    expect(await getStatusCodes(employer)).toEqual(HIDDEN);
    await joinPool();
    expect(await getStatusCodes(employer)).toEqual(VISIBLE);
  });

  test("a member is hidden from another company's staff", async () => {
    const { joinPool, getStatusCodes } = await createFixture();
    await joinPool();
    expect(await getStatusCodes(await shoal.admin())).toEqual(HIDDEN);
  });

  test('a removed member is hidden from staff', async () => {
    const { employer, joinPool, setMembership, getStatusCodes } = await createFixture();
    await joinPool();
    await setMembership('removed');
    expect(await getStatusCodes(employer)).toEqual(HIDDEN);
  });

  test('a removed member with a pipeline entry stays visible to staff', async () => {
    const { talent, employer, pool, joinPool, setMembership, getStatusCodes } = await createFixture();
    const job = await shoal.openJob(employer, pool);
    await joinPool();
    await talent.post(`/jobs/${job.id}/interest`);
    await setMembership('removed');
    expect(await getStatusCodes(employer)).toEqual(VISIBLE);
  });

  test('staff receive no coordinates or e-mail address', async () => {
    const { talent, employer, joinPool } = await createFixture();
    await talent.patch('/me', { lat: 41.15, lng: -8.61 });
    await joinPool();
    expect(JSON.stringify(await employer.get(`/talent/${talent.id}`))).not.toMatch(/"lat"|"lng"|@example/);
  });

  test('another member receives only the name, headline and city', async () => {
    const { talent, pool, joinPool, getStatusCodes } = await createFixture();
    const member = await shoal.member(pool);
    await joinPool();
    expect(await getStatusCodes(member)).toEqual({ profile: 200, file: 404 });
    expect(await member.get(`/talent/${talent.id}`)).toEqual({
      user_id: talent.id,
      display_name: 'Inês Araújo',
      headline: 'Welder',
      city: 'Porto',
    });
  });

  test('a member and a pending requester are hidden from each other', async () => {
    const { talent, pool, joinPool, setMembership } = await createFixture({ is_open: false });
    await joinPool();
    await setMembership('member');
    const requester = await shoal.member(pool);
    const requests = [requester.get(`/talent/${talent.id}`), talent.get(`/talent/${requester.id}`)];
    expect(await statuses(requests)).toEqual([404, 404]);
  });

  test("another user's upload cannot be attached to a certification", async () => {
    const [{ profile }, otherTalent] = await Promise.all([createFixture(), shoal.talent()]);
    expect(await refusal(otherTalent.put('/me/profile', profile))).toMatchObject({
      status: 422,
      fields: { certifications: expect.any(String) },
    });
  });
});
