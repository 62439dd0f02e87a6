import { expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();

test('check 3: one of two skills, available and local, is a fit of 65', async () => {
  const { employer, pool, worker } = await shoal.sourcing();
  const skills = [
    { name: 'Welding', min_level: 3 },
    { name: 'Rigging', min_level: 2 },
  ];
  const { id } = await shoal.openJob(employer, pool, { skills });
  const fit = { score: 65, matched: [{ name: 'Welding' }], missing: [{ name: 'Rigging' }] };
  expect(await worker.get(`/jobs/${id}`)).toMatchObject({ fit });
  expect(await worker.all('/jobs', { q: 'hull' })).toMatchObject([{ id, fit }]);
  expect(await employer.all('/jobs', { status: 'open', pool_id: pool.id })).toMatchObject([{ id }]);
  expect(await employer.get(`/jobs/${id}`)).toMatchObject({ id, contact: { id: employer.id } });
});
