import { distanceKm, isInRadius } from '@shoal/core/rules/radius';
import { matchKey } from '@shoal/core/rules/text';
import { buildRadiusFilter } from '@shoal/server/events/radius';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMemberAt, EVENT, listNoticeTitles, getCoordinatesAtDistance } from '../support/events';
import { refusal } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();
const employer = await shoal.admin();

async function publishEventToMember(location, eventFields = {}) {
  const pool = await shoal.pool(employer);
  const member = await createMemberAt(shoal, pool, location);
  const event = await employer.post('/events', { ...EVENT, ...eventFields, pool_id: pool.id });
  return { member, event };
}

test('check 9: a 10 km radius notifies a member 5 km away and not one 30 km away', async () => {
  const pool = await shoal.pool(employer);
  const nearMember = await createMemberAt(shoal, pool, getCoordinatesAtDistance(5));
  const farMember = await createMemberAt(shoal, pool, getCoordinatesAtDistance(30));
  await employer.post('/events', { ...EVENT, pool_id: pool.id, radius_km: 10 });
  expect(await listNoticeTitles(shoal, nearMember, 'events')).toEqual(['New event: Open evening']);
  expect(await listNoticeTitles(shoal, farMember, 'events')).toEqual([]);
});

test.each([
  ['just inside the radius', getCoordinatesAtDistance(9.9), {}, 1],
  ['just outside the radius', getCoordinatesAtDistance(10.1), {}, 0],
  ['without coordinates, in the city under another spelling', { city: ' montreal' }, { city: 'Montréal' }, 1],
  ['without coordinates, in another city', { city: 'Laval' }, { city: 'Montréal' }, 0],
  ['at 0, 0 with the venue', { lat: 0, lng: 0, city: 'At sea' }, { lat: 0, lng: 0 }, 1],
  ['at 0, 0 whose city matches', { lat: 0, lng: 0, city: 'Porto' }, {}, 0],
  ['4 km across the date line', { lat: -16.8, lng: -179.98 }, { lat: -16.8, lng: 179.98 }, 1],
  ['34 km across the date line', { lat: -16.8, lng: -179.7 }, { lat: -16.8, lng: 179.98 }, 0],
])(
  'the inbox and the calendar agree for a member %s',
  async (_name, location, eventFields, expectedCount) => {
    const { member } = await publishEventToMember(location, eventFields);
    expect(await listNoticeTitles(shoal, member, 'events')).toHaveLength(expectedCount);
    expect(await member.all('/events')).toHaveLength(expectedCount);
  },
);

test('`everywhere` lists an event for a member outside its radius', async () => {
  const { member, event } = await publishEventToMember(getCoordinatesAtDistance(30));
  expect(await member.all('/events', { everywhere: true })).toMatchObject([{ id: event.id }]);
});

test('a pending join request gives no notice and no calendar entry', async () => {
  const pool = await shoal.pool(employer, { is_open: false });
  const applicant = await shoal.member(pool);
  await employer.post('/events', { ...EVENT, pool_id: pool.id });
  expect(await listNoticeTitles(shoal, applicant, 'events')).toEqual([]);
  expect(await applicant.all('/events', { everywhere: true })).toEqual([]);
});

test.each([5, 30])(
  'after the radius grows from 10 to 50 km, a member %i km away has one notice',
  async (km) => {
    const { member, event } = await publishEventToMember(getCoordinatesAtDistance(km));
    await shoal.settle();
    await employer.put(`/events/${event.id}`, { ...EVENT, radius_km: 50 });
    expect(await listNoticeTitles(shoal, member, 'events')).toEqual(['New event: Open evening']);
  },
);

test('the SQL radius predicate agrees with isInRadius', async () => {
  // `fc.double` favours extreme values, so uniformly distributed ones are mixed in.
  const generateDegrees = (max) =>
    fc.oneof(
      fc.double({ min: -max, max, noNaN: true }),
      fc.integer({ min: -1e6, max: 1e6 }).map((millionths) => (millionths * max) / 1e6),
    );
  const generateOffset = (max) => fc.record({ lat: generateDegrees(max), lng: generateDegrees(max) });
  const cities = fc.constantFrom('Évora', ' evora', 'Faro');
  const circles = fc.record({
    lat: generateDegrees(90),
    lng: generateDegrees(180),
    city: cities,
    radius_km: fc.integer({ min: 1, max: 200 }),
  });
  const offsets = fc.option(fc.oneof({ arbitrary: generateOffset(1.5), weight: 4 }, generateOffset(180)));
  const addCityKey = (location) => ({ ...location, city_key: matchKey(location.city) });
  const clampLatitude = (lat) => Math.max(-90, Math.min(90, lat));
  const wrapLongitude = (lng) => (Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng);
  await fc.assert(
    fc.asyncProperty(circles, offsets, cities, async (circle, offset, city) => {
      const member = offset
        ? { city, lat: clampLatitude(circle.lat + offset.lat), lng: wrapLongitude(circle.lng + offset.lng) }
        : { city, lat: null, lng: null };
      fc.pre(!offset || Math.abs(distanceKm(member, circle) - circle.radius_km) > 1e-6);
      const { rows } = await shoal.runtime.db.execute(
        sql`select ${buildRadiusFilter(addCityKey(member), addCityKey(circle))} as is_inside`,
      );
      expect(rows[0].is_inside).toBe(isInRadius(member, circle));
    }),
    { numRuns: 1000 },
  );
});

describe('the reach estimate', () => {
  async function createPoolWithMembers(memberCount) {
    const pool = await shoal.pool(employer);
    await Promise.all(Array.from({ length: memberCount }, () => shoal.member(pool)));
    return pool;
  }

  async function getReach(pool, circle = {}) {
    const { members } = await employer.post('/events/reach', { ...EVENT, pool_id: pool.id, ...circle });
    return members;
  }

  test.each([
    [4, null],
    [6, 5],
  ])('for %i members is %s', async (memberCount, expected) => {
    expect(await getReach(await createPoolWithMembers(memberCount))).toBe(expected);
  });

  test('does not distinguish two locations in one grid cell', async () => {
    const pool = await createPoolWithMembers(4);
    const fifthMember = await createMemberAt(shoal, pool, { lat: 41.193, lng: -8.6 });
    const latitudes = Array.from({ length: 12 }, (_, index) => 41.09 + index * 0.004);
    const getEstimates = () => Promise.all(latitudes.map((lat) => getReach(pool, { lat })));
    const estimatesBeforeMove = await getEstimates();
    expect(new Set(estimatesBeforeMove)).toEqual(new Set([null, 5]));
    await fifthMember.patch('/me', { lat: 41.207, lng: -8.6 });
    expect(await getEstimates()).toEqual(estimatesBeforeMove);
  });

  test("returns 404 for another company's pool", async () => {
    const otherPool = await shoal.pool(await shoal.admin());
    expect(await refusal(getReach(otherPool))).toMatchObject({ status: 404 });
  });
});
