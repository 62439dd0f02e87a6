import { describe, expect, test } from 'vitest';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const employer = await shoal.admin();
const otherEmployer = await shoal.admin({ name: 'Tejo Live' });

const joinPool = async (talent, pool) => (await talent.post(`/pools/${pool.id}/join`)).status;

test('check 2: talent in the city of a new open pool see it and join immediately', async () => {
  const newEmployer = await shoal.admin();
  expect(await newEmployer.all('/pools')).toEqual([]);
  const pool = await newEmployer.post('/pools', { name: 'Riggers', city: 'Montréal', is_open: true });
  const talent = await shoal.talent({ city: ' montreal' });

  expect(await talent.all('/pools')).toMatchObject([{ id: pool.id, status: null, member_count: 0 }]);
  expect(await joinPool(talent, pool)).toBe('member');
  expect(await talent.get(`/pools/${pool.id}`)).toMatchObject({
    status: 'member',
    member_count: 1,
    request_count: null,
  });
});

describe("a talent's pool list", async () => {
  const joinedPool = await shoal.pool(employer, { name: 'Joined', city: 'Faro' });
  await shoal.pool(employer, { name: 'closed', city: 'Évora', is_open: false });
  await shoal.pool(otherEmployer, { name: 'Nearby', city: 'Beja' });
  const talent = await shoal.member(joinedPool, { city: 'Beja' });

  test.each([
    { query: { limit: 1 }, expected: ['Joined', 'Nearby'] },
    { query: { city: 'EVORA' }, expected: ['closed', 'Joined'] },
    { query: { own: true }, expected: ['Joined'] },
    { query: { own: false, city: 'Faro' }, expected: [] },
  ])('returns $expected for $query', async ({ query, expected }) => {
    const pools = await talent.all('/pools', query);
    expect(pools.map(({ name }) => name)).toEqual(expected);
  });
});

describe('editing a pool', () => {
  test('lists it under its new city', async () => {
    const pool = await shoal.pool(employer);
    await employer.patch(`/pools/${pool.id}`, { city: 'Viseu' });
    const talent = await shoal.talent({ city: 'viseu' });
    expect(await talent.all('/pools')).toMatchObject([{ name: 'Yard crew', city: 'Viseu' }]);
  });

  test('to closed turns later joins into requests', async () => {
    const pool = await shoal.pool(employer);
    await employer.patch(`/pools/${pool.id}`, { is_open: false });
    expect(await joinPool(await shoal.talent(), pool)).toBe('requested');
  });

  test('rejects a blank name', async () => {
    const pool = await shoal.pool(employer);
    await expect(employer.patch(`/pools/${pool.id}`, { name: '  ' })).rejects.toHaveProperty('fields.name');
  });
});

test("every route returns 404 for another company's pool", async () => {
  const pool = await shoal.pool(employer);
  const member = await shoal.member(pool);
  const path = `/pools/${pool.id}`;
  const requests = [
    otherEmployer.get(path),
    otherEmployer.patch(path, { name: 'Renamed' }),
    otherEmployer.get(`${path}/members`),
    otherEmployer.put(`${path}/members/${member.id}`, { status: 'removed' }),
    otherEmployer.patch(`${path}/members`, { user_ids: [member.id], status: 'removed' }),
    otherEmployer.get(`${path}/invite-link`),
    otherEmployer.post(`${path}/invite-link`),
    otherEmployer.delete(`${path}/invite-link`),
  ];
  expect(await statuses(requests)).toEqual(requests.map(() => 404));
});

describe('an invite link', () => {
  async function createLinkPath(pool) {
    const { url } = await employer.post(`/pools/${pool.id}/invite-link`);
    return url.replace('https://shoal.example/join/', '/invite-links/');
  }

  test('exposes only the public fields of its pool without a token', async () => {
    const pool = await shoal.pool(employer);
    expect(await shoal.nobody.get(await createLinkPath(pool))).toEqual({
      id: pool.id,
      name: 'Yard crew',
      city: 'Porto',
      is_open: true,
      company_name: 'Douro Marine',
    });
  });

  test.each([
    { is_open: true, status: 'member' },
    { is_open: false, status: 'requested' },
  ])('sets the status $status when is_open is $is_open', async ({ is_open, status }) => {
    const pool = await shoal.pool(employer, { is_open });
    const talent = await shoal.talent({ city: 'Oslo' });
    expect(await talent.post(`${await createLinkPath(pool)}/join`)).toMatchObject({
      pool_id: pool.id,
      status,
    });
  });

  test('does not let a removed member skip approval', async () => {
    const pool = await shoal.pool(employer);
    const talent = await shoal.member(pool);
    await employer.put(`/pools/${pool.id}/members/${talent.id}`, { status: 'removed' });
    expect(await talent.post(`${await createLinkPath(pool)}/join`)).toMatchObject({ status: 'requested' });
  });

  test('is created idempotently', async () => {
    const pool = await shoal.pool(employer);
    const [firstPath, secondPath] = await Promise.all([createLinkPath(pool), createLinkPath(pool)]);
    expect(secondPath).toBe(firstPath);
  });

  test('stays invalid after withdrawal, even when a new link is created', async () => {
    const pool = await shoal.pool(employer);
    const talent = await shoal.talent();
    const withdrawnPath = await createLinkPath(pool);
    await employer.delete(`/pools/${pool.id}/invite-link`);
    await createLinkPath(pool);
    expect(await statuses([shoal.nobody.get(withdrawnPath), talent.post(`${withdrawnPath}/join`)])).toEqual([
      404, 404,
    ]);
  });
});
