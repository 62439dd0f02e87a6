import { once } from 'node:events';
import { get } from 'node:http';
import { describe, expect, test } from 'vitest';
import { newAddress } from '../support/cast';
import { createChatFixture } from '../support/chat';
import { createDeployment, waitForEmptyQueue } from '../support/deployment';
import { createPdfContent, startLoad } from '../support/load';
import { startPartialUpload } from '../support/partial-upload';

const CLEAN_EXIT = [0, null];

const deployment = await createDeployment();

/** Requests a sign-in code, and returns its address once the job is blocked on the SMTP server. */
async function startStalledJob(server) {
  const email = newAddress();
  await waitForEmptyQueue(deployment);
  deployment.stallSmtp();
  await server.nobody.post('/auth/code', { email });
  await expect.poll(deployment.getStalledMailCount).toBe(1);
  return email;
}

describe('SIGKILL', () => {
  test('under load loses and duplicates nothing', async () => {
    const server = await deployment.startProcess();
    const load = await startLoad(server);

    await server.stop('SIGKILL');
    await server.startReplacement();

    await load.waitForProgress();
    await load.stopAndVerify();
  });

  test('during a job leaves it for the next process', async () => {
    const server = await deployment.startProcess();
    const email = await startStalledJob(server);

    await server.stop('SIGKILL');
    deployment.restoreSmtp();
    const replacement = await server.startReplacement();

    const code = await deployment.mailbox.takeCode(email);
    expect(await replacement.nobody.post('/auth/verify', { email, code })).toHaveProperty('access_token');
  });
});

describe('SIGTERM', () => {
  test('under load exits cleanly, and loses and duplicates nothing', async () => {
    const server = await deployment.startProcess();
    const load = await startLoad(server);

    expect(await server.stop()).toEqual(CLEAN_EXIT);
    await server.startReplacement();

    await load.stopAndVerify();
  });

  test('lets a running request finish', async () => {
    const server = await deployment.startProcess();
    const upload = await startPartialUpload(await server.signIn(), createPdfContent());

    const exited = server.stop();
    await server.waitForLog(/stopping/);

    expect(await upload.sendRemainder()).toBe(200);
    expect(await exited).toEqual(CLEAN_EXIT);
  });

  test('does not keep serving a keep-alive connection', async () => {
    const server = await deployment.startProcess();
    const upload = await startPartialUpload(await server.signIn(), createPdfContent());
    void server.stop();
    await server.waitForLog(/stopping/);
    await upload.sendRemainder();

    // `get` uses the same agent as the upload, and therefore its connection.
    const getHealthStatus = () =>
      once(get(`${server.url}/v1/health`), 'response').then(
        ([response]) => response.resume().statusCode,
        (error) => error.code,
      );
    await expect.poll(getHealthStatus).toBe('ECONNREFUSED');
  });

  test('acknowledges the socket events that it has accepted', async () => {
    const server = await deployment.startProcess();
    const { worker, thread } = await createChatFixture(server);
    const socket = await worker.connect();
    const responses = Array.from({ length: 100 }, () =>
      socket.emitWithAck('message:send', { thread_id: thread.id, body: 'On my way' }),
    );
    await responses[0];

    void server.stop();

    expect((await Promise.all(responses)).at(-1)).toMatchObject({ message: { seq: 100 } });
  });

  test('lets a running job finish', async () => {
    const server = await deployment.startProcess();
    const email = await startStalledJob(server);

    const exited = server.stop();
    await server.waitForLog(/stopping/);
    deployment.restoreSmtp();

    expect(await exited).toEqual(CLEAN_EXIT);
    expect(await deployment.mailbox.takeCode(email)).toMatch(/^\d{6}$/);
    expect(await deployment.query('select id from graphile_worker.jobs where locked_at is not null')).toEqual(
      [],
    );
  });

  test('exits with code 1 when a job outlasts SHUTDOWN_SECONDS', async () => {
    const server = await deployment.startProcess({ SHUTDOWN_SECONDS: '1' });
    await startStalledJob(server);

    expect(await server.stop()).toEqual([1, null]);
  });
});
