import { describe, expect, test } from 'vitest';
import { day, PROFILE } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

function buildProfile(expiryDatesByName) {
  const certifications = Object.entries(expiryDatesByName).map(([name, expires_on]) => ({
    name,
    issuer: 'Red Cross',
    expires_on,
  }));
  return { ...PROFILE, certifications };
}

describe('expiry notices', () => {
  const getNoticeTitles = async (talent) => (await talent.all('/notices')).map(({ title }) => title);

  test('are sent only for certifications that expire within 30 days', async () => {
    const talent = await shoal.talent(
      buildProfile({ 'First aid': day(30), Forklift: day(31), Diving: day(-1), Rigging: null }),
    );
    await shoal.runDailyJob();
    expect(await getNoticeTitles(talent)).toEqual(['First aid expires soon']);
  });

  test('are sent once, even when the profile is saved again', async () => {
    const profile = buildProfile({ 'First aid': day(30) });
    const talent = await shoal.talent(profile);
    await shoal.runDailyJob();
    await talent.put('/me/profile', profile);
    shoal.advanceClock(24, 'hour');
    await shoal.runDailyJob();
    expect(await getNoticeTitles(talent)).toEqual(['First aid expires soon']);
  });

  test('are not sent for a renewed certification', async () => {
    const talent = await shoal.talent(buildProfile({ 'First aid': day(5), 'first aid': day(700) }));
    await shoal.runDailyJob();
    expect(await getNoticeTitles(talent)).toEqual([]);
  });
});

describe('GET /expiring-certifications', () => {
  const EXPIRING_PROFILE = buildProfile({ 'First aid': day(3) });

  test('pages through recently expired and expiring certifications by date', async () => {
    const { employer, worker } = await shoal.working();
    await worker.put(
      '/me/profile',
      buildProfile({ 'First aid': day(30), Diving: day(-3), Forklift: day(31) }),
    );
    expect(await employer.all('/expiring-certifications', { limit: 1 })).toMatchObject([
      { talent_id: worker.id, name: 'Diving', expires_on: day(-3), expired: true },
      { talent_id: worker.id, name: 'First aid', expires_on: day(30), expired: false },
    ]);
  });

  test('reflects a renewal in the next response', async () => {
    const { employer, worker } = await shoal.working();
    await worker.put('/me/profile', EXPIRING_PROFILE);
    await employer.all('/expiring-certifications');
    await worker.put('/me/profile', buildProfile({ 'First aid': day(20) }));
    expect(await employer.all('/expiring-certifications')).toMatchObject([{ expires_on: day(20) }]);
  });

  test('reflects a hire in the next response', async () => {
    const { employer, pool, worker } = await shoal.sourcing();
    await worker.put('/me/profile', EXPIRING_PROFILE);
    await employer.all('/expiring-certifications');
    await shoal.hire(employer, await shoal.openJob(employer, pool), worker);
    expect(await employer.all('/expiring-certifications')).toMatchObject([{ talent_id: worker.id }]);
  });

  test('filters by assignment_id', async () => {
    const { employer, pool, worker, assignment } = await shoal.working();
    await worker.put('/me/profile', EXPIRING_PROFILE);
    await shoal.hire(
      employer,
      await shoal.openJob(employer, pool),
      await shoal.member(pool, EXPIRING_PROFILE),
    );
    expect(await employer.all('/expiring-certifications', { assignment_id: assignment.id })).toMatchObject([
      { talent_id: worker.id },
    ]);
  });

  test('excludes talent without a current assignment', async () => {
    const { employer, pool, worker } = await shoal.working({ end_date: day(-1) });
    await worker.put('/me/profile', EXPIRING_PROFILE);
    await shoal.member(pool, EXPIRING_PROFILE);
    expect(await employer.all('/expiring-certifications')).toEqual([]);
  });

  test("excludes another company's assignment", async () => {
    const [{ worker, assignment }, otherAdmin] = await Promise.all([shoal.working(), shoal.admin()]);
    await worker.put('/me/profile', EXPIRING_PROFILE);
    expect(await otherAdmin.all('/expiring-certifications', { assignment_id: assignment.id })).toEqual([]);
  });
});
