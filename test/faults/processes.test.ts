import { setTimeout } from 'node:timers/promises';
import { LIMITS } from '@shoal/core/limits';
import { describe, expect, test } from 'vitest';
import journal from '../../server/migrations/meta/_journal.json';
import { day, newAddress } from '../support/cast';
import { createChatFixture, sendMessage } from '../support/chat';
import { createDeployment, runEntryPoint, waitForEmptyQueue } from '../support/deployment';
import { statuses } from '../support/person';

// Every test that needs two servers is in this file, which keeps the suite under PostgreSQL's 100 connections.
const deployment = await createDeployment();
const [first, second] = await Promise.all([deployment.startSharedProcess(), deployment.startSharedProcess()]);

const getReceivedBodies = (socket) => socket.heard('message:new').map(({ body }) => body);

describe('two processes on one database', () => {
  test('apply each migration once when they start together', async () => {
    const appliedMigrations = await deployment.query('select from drizzle.__drizzle_migrations');
    expect(appliedMigrations).toHaveLength(journal.entries.length);
  });

  test.each([
    { description: 'a chat message', body: 'Can you start on Monday?' },
    { description: 'a message too large for NOTIFY', body: '語'.repeat(LIMITS.messageCharacters) },
  ])('deliver $description to a socket on the other process', async ({ body }) => {
    const { employer, worker, thread } = await createChatFixture(first);
    const socket = await worker.connect(second.url);

    await sendMessage(employer, thread, body);

    await expect.poll(() => getReceivedBodies(socket)).toEqual([body]);
  });

  test('deliver a live notice once to a socket on each process', async () => {
    const { employer, worker, pool } = await first.sourcing();
    const sockets = [await worker.connect(first.url), await worker.connect(second.url)];
    const draft = await employer.post('/news', {
      title: 'New gate',
      body: 'Use gate 4.',
      pool_ids: [pool.id],
    });

    await employer.post(`/news/${draft.id}/publish`);
    await waitForEmptyQueue(deployment);

    const countAlerts = (socket) =>
      socket.heard('notice:new').filter(({ title }) => title === 'New gate').length;
    await expect.poll(() => sockets.map(countAlerts)).toEqual([1, 1]);
  });

  test('share a rate limit', async () => {
    const payload = { email: newAddress(), code: '000000' };
    const requests = Array.from({ length: LIMITS.wrongTriesDaily + 2 }, (_, index) =>
      [first, second][index % 2].nobody.post('/auth/verify', payload),
    );
    expect(await statuses(requests)).toEqual([...Array(LIMITS.wrongTriesDaily).fill(401), 429, 429]);
  });

  test('disconnect a socket on one process after a sign-out on the other', async () => {
    const worker = await first.talent();
    const socket = await worker.connect(second.url);

    await worker.post('/auth/sign-out');

    await expect.poll(() => socket.active).toBe(false);
  });

  test('send one notice when both run the daily job at once', async () => {
    const { worker, assignment } = await first.working({ start_date: day(1) });
    await deployment.query('update assignments set start_date = $2 where id = $1', [assignment.id, day()]);
    const settings = { ...deployment.settings, PUBLIC_URL: first.url };

    const results = await Promise.all([runEntryPoint('daily', settings), runEntryPoint('daily', settings)]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    const notices = await worker.all('/notices');
    expect(notices.filter(({ title }) => /starts today/.test(title))).toHaveLength(1);
  });

  test('do not repeat a job that is still running after its first lease period', async () => {
    await waitForEmptyQueue(deployment);
    deployment.stallSmtp();
    await first.nobody.post('/auth/code', { email: newAddress() });
    await expect.poll(deployment.getStalledMailCount).toBe(1);

    // Longer than JOB_LEASE_SECONDS plus one renewal interval.
    await setTimeout(4500);

    expect(
      await deployment.query(`select attempts, locked_at is not null as is_locked from graphile_worker.jobs
                              where task_identifier = 'mail_sign_in_code'`),
    ).toEqual([{ attempts: 1, is_locked: true }]);
  });
});

describe('when events between processes are lost', () => {
  test("a message's recipient is made to reconnect, which triggers its catch-up", async () => {
    const { employer, worker, thread } = await createChatFixture(first);
    const socket = await worker.connect(second.url);
    const reconnected = new Promise((resolve) => socket.once('connect', resolve));
    deployment.databaseProxy.dropRequests(/message:new/);

    await sendMessage(employer, thread, 'Not published');

    await reconnected;
    expect(getReceivedBodies(socket)).toEqual([]);
  });

  test('delivery resumes after a database outage', async () => {
    const { employer, worker, thread } = await createChatFixture(first);
    const socket = await worker.connect(second.url);

    deployment.databaseProxy.startOutage();
    deployment.databaseProxy.restore();

    // Resends until one arrives, because the sockets reconnect an unknown number of times during recovery.
    await expect
      .poll(
        async () => {
          await sendMessage(employer, thread, 'After the outage');
          return getReceivedBodies(socket);
        },
        { interval: 250 },
      )
      .toContain('After the outage');
  });

  test('a sign-out still disconnects the socket', async () => {
    const worker = await first.talent();
    const socket = await worker.connect(second.url);
    deployment.databaseProxy.dropRequests(/socket\.io#\/.*session:/s);

    await worker.post('/auth/sign-out');

    await expect.poll(() => socket.active).toBe(false);
    expect(deployment.databaseProxy.getDroppedCount()).toBe(1);
  });
});
