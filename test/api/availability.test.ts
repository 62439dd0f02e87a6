import { expect, test } from 'vitest';
import { day, PROFILE } from '../support/cast';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const getOffer = async (talent) => (await talent.get('/me/availability-offer')).offer;

async function createDeclinedOffer() {
  const fixture = await shoal.working({ end_date: day(20) });
  await fixture.worker.delete('/me/availability-offer');
  return fixture;
}

test('talent without an assignment get no offer', async () => {
  expect(await getOffer(await shoal.talent())).toBeNull();
});

test('a hire offers the day after end_date', async () => {
  const { worker } = await shoal.working({ end_date: day(60) });
  expect(await getOffer(worker)).toEqual({
    available_from: day(61),
    reason: 'hired',
    job_title: 'Hull welder',
    end_date: day(60),
  });
});

test('setting the offered date clears the offer', async () => {
  const { worker } = await shoal.working({ end_date: day(60) });
  await worker.patch('/me/profile', { available_from: day(61) });
  expect(await getOffer(worker)).toBeNull();
});

test('patching available_from leaves the other fields unchanged', async () => {
  const talent = await shoal.talent();
  const changes = { available_from: day(61) };
  expect(await talent.patch('/me/profile', changes)).toMatchObject({ ...PROFILE, ...changes });
});

test('a declined offer is not repeated', async () => {
  const { worker } = await createDeclinedOffer();
  expect(await getOffer(worker)).toBeNull();
});

test('an offer declined at the hire is repeated near end_date', async () => {
  const { worker } = await createDeclinedOffer();
  shoal.advanceClock(7, 'day');
  expect(await getOffer(worker)).toMatchObject({ reason: 'ending', available_from: day(21) });
});

test('a declined offer is replaced when end_date changes', async () => {
  const { worker, employer, assignment } = await createDeclinedOffer();
  await employer.patch(`/assignments/${assignment.id}`, { end_date: day(40) });
  expect(await getOffer(worker)).toMatchObject({ available_from: day(41) });
});
