import { expect, test } from 'vitest';
import { newAddress } from '../support/cast';
import { createDeployment, waitForEmptyQueue } from '../support/deployment';
import { startLoad } from '../support/load';
import { statuses } from '../support/person';

const deployment = await createDeployment();
const { databaseProxy } = deployment;
const server = await deployment.startSharedProcess();

test('a connection that is lost at the start of a transaction frees its pool slot', async () => {
  const admin = await server.admin();
  const inviteRecruiter = () => admin.post('/company/invitations', { email: newAddress() });

  databaseProxy.dropRequests(/begin\0/);
  // One more than DATABASE_CONNECTIONS.
  expect(await statuses(Array.from({ length: 4 }, inviteRecruiter))).toEqual([503, 503, 503, 503]);
  databaseProxy.restore();

  expect(await inviteRecruiter()).toHaveProperty('id');
});

test('a job whose completion is lost runs again without a second notice', async () => {
  const { employer, worker, pool } = await server.sourcing();
  const draft = await employer.post('/news', { title: 'New gate', body: 'Use gate 4.', pool_ids: [pool.id] });
  await waitForEmptyQueue(deployment);

  databaseProxy.dropRequests(/complete_job/);
  await employer.post(`/news/${draft.id}/publish`);
  await server.waitForLog(/background query failed/);
  databaseProxy.restore();
  await waitForEmptyQueue(deployment);

  const notices = await worker.all('/notices');
  expect(notices.filter(({ title }) => title === 'New gate')).toHaveLength(1);
});

test('a socket is made to reconnect after an outage', async () => {
  const socket = await (await server.signIn()).connect();
  const initialSocketId = socket.id;

  databaseProxy.startOutage();
  databaseProxy.restore();

  await expect.poll(() => socket.connected && socket.id !== initialSocketId).toBe(true);
});

test.each(['/health', '/me'])('GET %s answers 503 during an outage, and 200 after it', async (path) => {
  const person = await server.signIn();
  await waitForEmptyQueue(deployment);

  databaseProxy.startOutage();
  expect(await statuses([person.get(path)])).toEqual([503]);

  databaseProxy.restore();
  await expect.poll(() => statuses([person.get(path)])).toEqual([200]);
});

test('three outages under load lose and duplicate nothing', async () => {
  const load = await startLoad(server);

  for (let outageIndex = 0; outageIndex < 3; outageIndex++) {
    const countUnavailable = () => server.logs.filter(({ status }) => status === 503).length;
    const initialCount = countUnavailable();
    databaseProxy.startOutage();
    await expect.poll(countUnavailable).toBeGreaterThan(initialCount + 3);
    databaseProxy.restore();
    await load.waitForProgress();
  }

  await load.stopAndVerify();
});

test('connections that are cut at commit under load lose and duplicate nothing', async () => {
  const load = await startLoad(server);

  databaseProxy.dropRequests(/commit\0/);
  await expect.poll(databaseProxy.getDroppedCount).toBeGreaterThan(6);
  databaseProxy.restore();

  await load.waitForProgress();
  await load.stopAndVerify();
});
