import { eventRoutes } from '@shoal/core/contract/events';
import { newsRoutes } from '@shoal/core/contract/news';
import { CITY, COORDINATES, EVENT_FIELDS, getDate, POST_FIELDS } from '../fields';
import { createDraftPost, createEvent, createPublishedPost } from '../records';
import { defineSample } from '../sample';

export const EVENT_AND_NEWS_SAMPLES = [
  defineSample(eventRoutes.list, ({ owner }) => [owner, {}]),
  defineSample(eventRoutes.days, ({ owner }) => [owner, { month_of: getDate(5) }]),
  defineSample(eventRoutes.get, ({ owner, eventId }) => [owner, { id: eventId }]),
  defineSample(eventRoutes.calendarFile, ({ owner, eventId }) => [owner, { id: eventId }]),
  defineSample(eventRoutes.rsvp, ({ owner, eventId }) => [owner, { id: eventId, answer: 'going' }]),
  defineSample(eventRoutes.turnout, ({ admin, eventId }) => [admin, { id: eventId }]),
  defineSample(eventRoutes.attendees, ({ admin, eventId }) => [admin, { id: eventId }]),
  defineSample(eventRoutes.attendeesCsv, ({ admin, eventId }) => [admin, { id: eventId }]),
  defineSample(eventRoutes.assignmentDates, ({ recruiter }) => [recruiter, {}]),
  defineSample(eventRoutes.reach, ({ admin, poolId }) => [
    admin,
    { ...COORDINATES, pool_id: poolId, city: CITY, radius_km: EVENT_FIELDS.radius_km },
  ]),
  defineSample(eventRoutes.create, ({ admin, poolId }) => [admin, { ...EVENT_FIELDS, pool_id: poolId }]),
  defineSample(eventRoutes.update, async (scenario) => [
    scenario.admin,
    { ...EVENT_FIELDS, id: await createEvent(scenario), venue: 'Dock 3' },
  ]),
  defineSample(eventRoutes.cancel, async (scenario) => [scenario.admin, { id: await createEvent(scenario) }]),

  defineSample(newsRoutes.list, ({ owner }) => [owner, {}]),
  defineSample(newsRoutes.get, ({ owner, postId }) => [owner, { id: postId }]),
  defineSample(newsRoutes.markRead, ({ owner, postId }) => [owner, { id: postId }]),
  defineSample(newsRoutes.readership, ({ admin, postId }) => [admin, { id: postId }]),
  defineSample(newsRoutes.pin, ({ admin, postId }) => [admin, { id: postId, pinned: true }]),
  defineSample(newsRoutes.create, ({ admin, poolId }) => [admin, { ...POST_FIELDS, pool_ids: [poolId] }]),
  defineSample(newsRoutes.update, async ({ admin, poolId }) => [
    admin,
    { ...POST_FIELDS, id: await createPublishedPost(admin, poolId), pool_ids: [poolId] },
  ]),
  defineSample(newsRoutes.publish, async ({ admin, poolId }) => [
    admin,
    { id: await createDraftPost(admin, poolId) },
  ]),
  defineSample(newsRoutes.takeDown, async ({ admin, poolId }) => [
    admin,
    { id: await createPublishedPost(admin, poolId) },
  ]),
  defineSample(newsRoutes.remove, async ({ admin, poolId }) => [
    admin,
    { id: await createDraftPost(admin, poolId) },
  ]),
];
