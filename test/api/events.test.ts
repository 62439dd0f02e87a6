import { describe, expect, test } from 'vitest';
import { day } from '../support/cast';
import { createEventFixture, EVENT, listNoticeTitles, getCoordinatesAtDistance } from '../support/events';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

/** Adds a `respondent` who joins after the announcement, and so starts with no event notices. */
async function createRsvpFixture(answer) {
  const fixture = await createEventFixture(shoal);
  await shoal.settle();
  const respondent = await shoal.member(fixture.pool, { display_name: 'Rita Sousa' });
  await respondent.put(`${fixture.path}/rsvp`, { answer });
  return { ...fixture, respondent };
}

describe('validation', async () => {
  const { createEvent } = await createEventFixture(shoal);

  test.each([
    ['ends_at', EVENT.starts_at],
    ['starts_at', 'tomorrow'],
    ['radius_km', 0],
    ['radius_km', 201],
    ['lat', 91],
    ['lng', -181],
    ['title', '  '],
    ['time_zone', 'Europe/Atlantis'],
  ])('%s = %j returns 422 for that field', async (field, value) => {
    const error = await refusal(createEvent({ [field]: value }));
    expect(error.status).toBe(422);
    expect(Object.keys(error.fields)).toEqual([field]);
  });
});

describe('an RSVP', () => {
  test('replaces the previous answer', async () => {
    const { employer, respondent, path } = await createRsvpFixture('maybe');
    await respondent.put(`${path}/rsvp`, { answer: 'going' });
    expect(await employer.get(`${path}/turnout`)).toEqual({ going: 1, maybe: 0, no: 0 });
  });

  test('sent twice concurrently counts once', async () => {
    const { employer, worker, path } = await createEventFixture(shoal);
    const sendRsvp = () => worker.put(`${path}/rsvp`, { answer: 'maybe' });
    await Promise.all([sendRsvp(), sendRsvp()]);
    expect(await employer.get(`${path}/turnout`)).toEqual({ going: 0, maybe: 1, no: 0 });
  });

  test('is listed for staff under its answer only', async () => {
    const { employer, path } = await createRsvpFixture('maybe');
    expect(await employer.all(`${path}/attendees`, { answer: 'maybe' })).toMatchObject([
      { display_name: 'Rita Sousa' },
    ]);
    expect(await employer.all(`${path}/attendees`, { answer: 'going' })).toEqual([]);
  });

  test('keeps the event on the calendar after the member moves out of the radius', async () => {
    const { respondent, event } = await createRsvpFixture('going');
    await respondent.patch('/me', getCoordinatesAtDistance(300));
    expect(await respondent.all('/events')).toMatchObject([{ id: event.id }]);
  });

  test('has no effect after the member is removed from the pool', async () => {
    const { employer, respondent, pool, path } = await createRsvpFixture('going');
    await employer.put(`/pools/${pool.id}/members/${respondent.id}`, { status: 'removed' });
    expect(await employer.all(`${path}/attendees`)).toEqual([]);
    expect(await respondent.all('/events')).toEqual([]);
  });
});

describe('the attendee CSV', () => {
  const downloadLines = async (user, path) => (await user.get(`${path}/attendees.csv`)).trim().split('\r\n');

  test('lists the members who answered going or maybe, by name', async () => {
    const { employer, worker, pool, path } = await createRsvpFixture('going');
    await worker.put(`${path}/rsvp`, { answer: 'maybe' });
    const absentMember = await shoal.member(pool, { display_name: 'Abel Lima' });
    await absentMember.put(`${path}/rsvp`, { answer: 'no' });
    expect(await downloadLines(employer, path)).toEqual([
      'name,city,answer',
      'Inês Araújo,Porto,maybe',
      'Rita Sousa,Porto,going',
    ]);
  });

  test('escapes a name that a spreadsheet would evaluate', async () => {
    const { employer, pool, path } = await createEventFixture(shoal);
    const member = await shoal.member(pool, { display_name: '=1+1' });
    await member.put(`${path}/rsvp`, { answer: 'going' });
    expect(await downloadLines(employer, path)).toContain("'=1+1,Porto,going");
  });
});

describe('an edit', () => {
  test.each([
    ['going', ['Changed: Open evening']],
    ['maybe', ['Changed: Open evening']],
    ['no', []],
  ])('gives a member who answered "%s" the notices %j', async (answer, expectedTitles) => {
    const { employer, respondent, path } = await createRsvpFixture(answer);
    await employer.put(path, { ...EVENT, venue: 'Dock 3' });
    expect(await listNoticeTitles(shoal, respondent, 'events')).toEqual(expectedTitles);
  });

  test('that changes no field sends no notice', async () => {
    const { employer, respondent, path } = await createRsvpFixture('going');
    await employer.put(path, EVENT);
    expect(await listNoticeTitles(shoal, respondent, 'events')).toEqual([]);
  });

  test('returns 409 when a concurrent edit of the same revision commits first', async () => {
    const { employer, path } = await createEventFixture(shoal);
    const requests = ['Dock 3', 'Dock 4'].map((venue) =>
      employer.put(path, { ...EVENT, venue, revision: 0 }),
    );
    expect(await statuses(requests)).toEqual([200, 409]);
  });
});

describe('a cancellation', () => {
  test.each([
    ['going', ['Cancelled: Open evening']],
    ['maybe', ['Cancelled: Open evening']],
    ['no', []],
  ])('sent twice gives a member who answered "%s" the notices %j', async (answer, expectedTitles) => {
    const { employer, respondent, path } = await createRsvpFixture(answer);
    await Promise.all([employer.post(`${path}/cancel`), employer.post(`${path}/cancel`)]);
    expect(await listNoticeTitles(shoal, respondent, 'events')).toEqual(expectedTitles);
  });

  test('keeps the event only on the calendars of members who planned to attend', async () => {
    const { employer, worker, respondent, path } = await createRsvpFixture('going');
    await employer.post(`${path}/cancel`);
    expect(await respondent.all('/events', { from: day(0) })).toMatchObject([
      { cancelled_at: expect.any(String) },
    ]);
    expect(await worker.all('/events', { from: day(0) })).toEqual([]);
  });

  test('makes later RSVPs and edits return 422', async () => {
    const { employer, worker, path } = await createEventFixture(shoal);
    await employer.post(`${path}/cancel`);
    expect(
      await statuses([worker.put(`${path}/rsvp`, { answer: 'going' }), employer.put(path, EVENT)]),
    ).toEqual([422, 422]);
  });
});

describe('access', async () => {
  const { employer, worker, pool, path } = await createEventFixture(shoal);
  const { employer: otherEmployer, worker: nonMember } = await shoal.sourcing();

  test.each([
    ['a non-member reads the event', 404, () => nonMember.get(path)],
    ['a non-member downloads the .ics file', 404, () => nonMember.get(`${path}/calendar.ics`)],
    ['a non-member sends an RSVP', 404, () => nonMember.put(`${path}/rsvp`, { answer: 'going' })],
    ['another company edits the event', 404, () => otherEmployer.put(path, EVENT)],
    ['another company cancels the event', 404, () => otherEmployer.post(`${path}/cancel`)],
    ['another company lists the attendees', 404, () => otherEmployer.get(`${path}/attendees`)],
    [
      'another company creates an event in the pool',
      404,
      () => otherEmployer.post('/events', { ...EVENT, pool_id: pool.id }),
    ],
    ['another company exports the attendees', 404, () => otherEmployer.get(`${path}/attendees.csv`)],
    ['a member lists the attendees', 403, () => worker.get(`${path}/attendees`)],
    ['an admin sends an RSVP', 403, () => employer.put(`${path}/rsvp`, { answer: 'no' })],
  ])('%s: %i', async (_name, status, sendRequest) => {
    expect(await refusal(sendRequest())).toMatchObject({ status });
  });
});
