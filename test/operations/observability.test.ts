import { describe, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../tools/production';
import { newAddress } from '../support/cast';
import { createChatFixture, sendMessage } from '../support/chat';
import { createDeployment } from '../support/deployment';

const METRICS_PORT = String(await freePort());
const deployment = await createDeployment();
const server = await deployment.startSharedProcess({ METRICS_PORT, LOG_LEVEL: 'debug' });

describe('the log', () => {
  /** Omits the numeric and random fields, which could contain a six-digit code by chance. */
  const getLogText = () =>
    JSON.stringify(server.logs.map(({ time, pid, hostname, reqId, ...fields }) => fields));

  /** Makes every insert into `table` fail until the test ends. */
  async function rejectInserts(table) {
    await deployment.query(`alter table ${table} add constraint reject_${table} check (false) not valid`);
    onTestFinished(() => deployment.query(`alter table ${table} drop constraint reject_${table}`));
  }

  async function waitForRequestLog(response) {
    const findLines = () => server.logs.filter(({ reqId }) => reqId === response.headers.get('X-Request-Id'));
    await expect.poll(() => findLines().some((line) => 'status' in line)).toBe(true);
    return findLines();
  }

  const flushLog = async () => waitForRequestLog(await server.nobody.fetch('GET', '/v1/health'));

  test('has one JSON line for a request, under the id in its X-Request-Id header', async () => {
    const response = await server.nobody.fetch('GET', '/v1/jobs/123');
    expect(await waitForRequestLog(response)).toMatchObject([
      { method: 'GET', route: '/jobs/:id', status: 401, ms: expect.any(Number) },
    ]);
  });

  test("has a failed request's stack trace under the same id", async () => {
    const admin = await server.admin();
    await rejectInserts('pools');

    const response = await admin.fetch('POST', '/v1/pools', {
      name: 'Yard crew',
      city: 'Porto',
      is_open: true,
    });

    expect(await waitForRequestLog(response)).toMatchObject([
      { stack: expect.stringContaining('reject_pools') },
      { status: 500 },
    ]);
  });

  test('has no address, code or token of a sign-in', async () => {
    const email = newAddress();
    await server.nobody.post('/auth/code', { email });
    const code = await deployment.mailbox.takeCode(email);
    const { access_token } = await server.nobody.post('/auth/verify', { email, code });
    await fetch(`${server.url}/v1/me`, { headers: { Authorization: `Bearer ${access_token}` } });
    await flushLog();

    for (const secret of [email, code, access_token]) expect(getLogText()).not.toContain(secret);
  });

  test.each(['/v1/invite-links/secret-token', '/join/secret-token', '/unsubscribe?signature=secret-token'])(
    'has no token from the URL %s',
    async (url) => {
      await waitForRequestLog(await server.nobody.fetch('GET', url));
      expect(getLogText()).not.toContain('secret-token');
    },
  );

  test('has no message body when storing the message fails', async () => {
    const { worker, thread } = await createChatFixture(server);
    await rejectInserts('messages');

    await expect(sendMessage(worker, thread, 'Private message body')).rejects.toMatchObject({ status: 500 });

    await expect.poll(getLogText).toContain('reject_messages');
    expect(getLogText()).not.toContain('Private message body');
  });

  test('has no query parameters of a failed job', async () => {
    const { employer, pool } = await server.sourcing();
    const draft = await employer.post('/news', { title: 'Private title', body: 'Text', pool_ids: [pool.id] });
    await rejectInserts('notices');

    await employer.post(`/news/${draft.id}/publish`);

    await server.waitForLog(/reject_notices/);
    expect(getLogText()).not.toContain('Private title');
  });
});

describe('metrics', () => {
  const scrapeMetrics = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();

  test('count requests by route pattern', async () => {
    await server.nobody.fetch('GET', '/v1/events/1');
    await server.nobody.fetch('GET', '/v1/events/2');

    await expect
      .poll(scrapeMetrics)
      .toContain(
        'shoal_http_request_duration_seconds_count{method="GET",route="/events/:id",status="401"} 2\n',
      );
  });

  test('count connected sockets', async () => {
    await (await server.signIn()).connect();
    await expect.poll(scrapeMetrics).toContain('shoal_sockets 1\n');
  });

  test('count jobs by task and state', async () => {
    deployment.stallSmtp();
    await server.nobody.post('/auth/code', { email: newAddress() });

    await expect
      .poll(scrapeMetrics)
      .toContain('shoal_queue_jobs{task="mail_sign_in_code",state="running"} 1\n');
  });

  test.each(['/metrics', '/v1/metrics'])('are not served at %s on the public port', async (path) => {
    const response = await server.nobody.fetch('GET', path);
    expect(await response.text()).not.toContain('# HELP');
  });

  test('report a database outage', async () => {
    expect(await scrapeMetrics()).toContain('shoal_database_up 1\n');
    deployment.databaseProxy.startOutage();
    expect(await scrapeMetrics()).toContain('shoal_database_up 0\n');
  });
});
