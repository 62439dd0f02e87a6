import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const employer = await shoal.admin();

const getNoticeTitles = async (user) => (await user.all('/notices')).map(({ title }) => title);
const joinPool = async (talent, pool) => (await talent.post(`/pools/${pool.id}/join`)).status;
const leavePool = (talent, pool) => talent.post(`/pools/${pool.id}/leave`);
const setStatus = (pool, talent, status) =>
  employer.put(`/pools/${pool.id}/members/${talent.id}`, { status });

async function createPoolWithTalent(poolFields = {}) {
  const pool = await shoal.pool(employer, poolFields);
  return { pool, talent: await shoal.member(pool) };
}

const insertMemberships = (pool, rowCount, status) =>
  shoal.query(
    `with inserted as (insert into users (role, display_name) select 'talent', 'Person ' || n from generate_series(1, $2) n returning id)
     insert into pool_members (pool_id, user_id, status) select $1, id, $3 from inserted returning user_id as id`,
    [pool.id, rowCount, status],
  );

describe('a request to join', () => {
  test('is counted apart from members', async () => {
    const { pool } = await createPoolWithTalent({ is_open: false });
    expect(await employer.get(`/pools/${pool.id}`)).toMatchObject({ member_count: 0, request_count: 1 });
  });

  test('notifies staff once, even when it is duplicated or withdrawn and repeated', async () => {
    const admin = await shoal.admin();
    const pool = await shoal.pool(admin, { is_open: false });
    const talent = await shoal.talent({ display_name: 'Zoë Müller' });
    await Promise.all([joinPool(talent, pool), joinPool(talent, pool)]);
    await leavePool(talent, pool);
    await joinPool(talent, pool);
    expect(await getNoticeTitles(admin)).toEqual(['Zoë Müller asks to join Yard crew']);
  });

  test('approved twice concurrently notifies the talent once', async () => {
    const { pool, talent } = await createPoolWithTalent({ is_open: false });
    await Promise.all([setStatus(pool, talent, 'member'), setStatus(pool, talent, 'member')]);
    expect(await getNoticeTitles(talent)).toEqual(['You are now a member of Yard crew']);
  });

  test('that is declined notifies the talent', async () => {
    const { pool, talent } = await createPoolWithTalent({ is_open: false });
    await setStatus(pool, talent, 'removed');
    expect(await getNoticeTitles(talent)).toEqual(['Your request to join Yard crew was declined']);
  });

  test('is skipped by a stale bulk decline once it is approved', async () => {
    const pool = await shoal.pool(employer, { is_open: false });
    const applicants = await Promise.all([1, 2, 3].map(() => shoal.member(pool)));
    const userIds = [...applicants.map(({ id }) => id), randomUUID()];
    const decideRequests = (user_ids, status) =>
      employer.patch(`/pools/${pool.id}/members`, { user_ids, status, from_status: 'requested' });

    expect(await decideRequests(userIds.slice(0, 2), 'member')).toEqual({ changed_count: 2 });
    expect(await decideRequests(userIds, 'removed')).toEqual({ changed_count: 1 });
    expect(await employer.get(`/pools/${pool.id}`)).toMatchObject({ member_count: 2, request_count: 0 });
  });
});

describe('a member who left', () => {
  test('can rejoin an open pool immediately', async () => {
    const { pool, talent } = await createPoolWithTalent();
    await leavePool(talent, pool);
    expect(await joinPool(talent, pool)).toBe('member');
  });

  test('cannot be added back by staff', async () => {
    const { pool, talent } = await createPoolWithTalent();
    await leavePool(talent, pool);
    await expect(setStatus(pool, talent, 'member')).rejects.toMatchObject({ status: 404 });
  });
});

describe('a removed member', () => {
  async function createRemovedMember() {
    const { pool, talent } = await createPoolWithTalent();
    await setStatus(pool, talent, 'removed');
    return { pool, talent };
  }

  test('is notified', async () => {
    const { talent } = await createRemovedMember();
    expect(await getNoticeTitles(talent)).toEqual(['You were removed from Yard crew']);
  });

  test("loses access to the pool's jobs", async () => {
    const { pool, talent } = await createRemovedMember();
    const job = await shoal.openJob(employer, pool);
    await expect(talent.get(`/jobs/${job.id}`)).rejects.toMatchObject({ status: 404 });
  });

  test('needs approval to rejoin an open pool', async () => {
    const { pool, talent } = await createRemovedMember();
    expect(await joinPool(talent, pool)).toBe('requested');
  });

  test('cannot reset the removal by leaving', async () => {
    const { pool, talent } = await createRemovedMember();
    await joinPool(talent, pool);
    await leavePool(talent, pool);
    expect(await joinPool(talent, pool)).toBe('requested');
  });

  test('cannot be approved without a new request', async () => {
    const { pool, talent } = await createRemovedMember();
    await expect(setStatus(pool, talent, 'member')).rejects.toMatchObject({ status: 409 });
  });

  test('needs no further approval after being approved again', async () => {
    const { pool, talent } = await createRemovedMember();
    await joinPool(talent, pool);
    await setStatus(pool, talent, 'member');
    await leavePool(talent, pool);
    expect(await joinPool(talent, pool)).toBe('member');
  });
});

test('staff cannot approve an invited person who has not accepted', async () => {
  const pool = await shoal.pool(employer);
  const [invitee] = await insertMemberships(pool, 1, 'invited');
  await expect(setStatus(pool, invitee, 'member')).rejects.toMatchObject({ status: 422 });
});

describe('the member list', async () => {
  const pool = await shoal.pool(employer, { is_open: false });
  const path = `/pools/${pool.id}/members`;
  const member = await shoal.member(pool, { display_name: 'Ana Araújo', headline: 'Welder' });
  const removedMember = await shoal.member(pool, { display_name: 'Bo Lind' });
  const applicant = await shoal.member(pool, { display_name: 'Cy Araujo' });
  await setStatus(pool, member, 'member');
  await setStatus(pool, removedMember, 'removed');

  test.each([
    { query: {}, expected: ['Cy Araujo', 'Ana Araújo', 'Bo Lind'] },
    { query: { status: 'requested' }, expected: ['Cy Araujo'] },
    { query: { name: 'ARAUJ' }, expected: ['Cy Araujo', 'Ana Araújo'] },
    { query: { name: "%'\\" }, expected: [] },
  ])('returns $expected to staff for $query', async ({ query, expected }) => {
    const members = await employer.all(path, { ...query, limit: 1 });
    expect(members.map(({ display_name }) => display_name)).toEqual(expected);
  });

  test('shows a member only the name, headline and city of members', async () => {
    expect(await member.all(path, { status: 'requested' })).toEqual([
      {
        pool_id: pool.id,
        user_id: member.id,
        status: 'member',
        display_name: 'Ana Araújo',
        headline: 'Welder',
        city: 'Porto',
      },
    ]);
  });

  test('returns 404 to talent who are not members', async () => {
    await expect(applicant.get(path)).rejects.toMatchObject({ status: 404 });
    await expect(removedMember.get(path)).rejects.toMatchObject({ status: 404 });
  });
});

test("a member's page cursor contains no join time", async () => {
  const { pool, talent } = await createPoolWithTalent();
  await shoal.member(pool);
  const { items, next_cursor } = await talent.get(`/pools/${pool.id}/members`, { limit: 1 });
  expect(JSON.parse(Buffer.from(next_cursor, 'base64url').toString())).toEqual([items[0].user_id]);
});

describe('a pool of more than 1,000 members', () => {
  test('pages without duplicates when join times are equal', async () => {
    const pool = await shoal.pool(employer);
    await insertMemberships(pool, 1200, 'member');
    const members = await employer.all(`/pools/${pool.id}/members`, { status: 'member', limit: 200 });
    expect(members).toHaveLength(1200);
    expect(new Set(members.map(({ user_id }) => user_id)).size).toBe(1200);
  });

  test('is recounted by one job for all the changes of a minute', async () => {
    const pool = await shoal.pool(employer);
    await insertMemberships(pool, 1200, 'member');
    // The queue uses the database clock, so a future server clock keeps the job pending.
    shoal.advanceClock(1, 'hour');
    await shoal.member(pool);
    await shoal.member(pool);
    const rescheduledJobs = await shoal.query(
      `select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where key = $1), run_at => now())`,
      [`refresh_pool_headcounts:${pool.id}`],
    );
    await shoal.settle();

    expect(rescheduledJobs).toHaveLength(1);
    expect(await employer.get(`/pools/${pool.id}`)).toMatchObject({ member_count: 1202 });
  });
});
