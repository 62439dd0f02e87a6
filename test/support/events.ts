import { day } from './sample-data';

const VENUE_COORDINATES = { lat: 41.15, lng: -8.61 };
const KM_PER_DEGREE = 111.195;

export const EVENT = {
  ...VENUE_COORDINATES,
  title: 'Open evening',
  starts_at: `${day(5)}T18:00:00Z`,
  ends_at: `${day(5)}T20:00:00Z`,
  venue: 'Dock 2',
  city: 'Porto',
  radius_km: 10,
};

/** Returns the coordinates `distanceKm` north of the venue of `EVENT`. */
export function getCoordinatesAtDistance(distanceKm) {
  return { ...VENUE_COORDINATES, lat: VENUE_COORDINATES.lat + distanceKm / KM_PER_DEGREE };
}

/** Creates a member of `pool`. `location` holds `lat` and `lng`, `city`, or all three. */
export async function createMemberAt(shoal, pool, location) {
  const member = await shoal.member(pool);
  await member.patch('/me', location);
  return member.refresh();
}

/** Waits for the job queue to drain, then returns the titles of `user`'s notices on `topic`, newest first. */
export async function listNoticeTitles(shoal, user, topic) {
  await shoal.settle();
  const notices = await user.all('/notices');
  return notices.filter((notice) => notice.topic === topic).map(({ title }) => title);
}

/** Creates a company with one pool, one member and one event. */
export async function createEventFixture(shoal, eventFields = {}, companyFields = {}) {
  const { employer, pool, worker } = await shoal.sourcing(companyFields);
  const createEvent = (fields) => employer.post('/events', { ...EVENT, pool_id: pool.id, ...fields });
  const event = await createEvent(eventFields);
  return { employer, pool, worker, createEvent, event, path: `/events/${event.id}` };
}
