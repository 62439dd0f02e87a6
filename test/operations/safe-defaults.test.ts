import { getTlsOptions } from '@shoal/server/platform/mail/smtp';
import { createTransport } from 'nodemailer';
import { describe, expect, test } from 'vitest';
import { newAddress } from '../support/cast';
import { Person } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

test('a request has a statement timeout of 30 seconds', async () => {
  const { rows } = await shoal.runtime.connections.query('show statement_timeout');
  expect(rows).toEqual([{ statement_timeout: '30s' }]);
});

test('X-Forwarded-For does not give a client a new rate limit', async () => {
  for (const address of ['127.0.0.2', '127.0.0.3']) {
    const client = new Person(shoal.url, undefined, { 'X-Forwarded-For': address });
    await client.post('/auth/code', { email: newAddress() });
  }
  expect(await shoal.query("select from rate_limits where key like 'codes_per_network:%'")).toHaveLength(1);
});

test('a socket is disconnected after its session expires', async () => {
  const socket = await (await shoal.signIn()).connect();
  shoal.advanceClock(31, 'day');
  await expect.poll(() => socket.connected).toBe(false);
});

test.each([
  { outcome: 'keeps', ageDays: 13, expectedCount: 1 },
  { outcome: 'deletes', ageDays: 15, expectedCount: 0 },
])('the daily job $outcome a job that failed $ageDays days ago', async ({ ageDays, expectedCount }) => {
  const [{ id }] = await shoal.query(
    "select id from graphile_worker.add_job('unknown_task', run_at => now() - make_interval(days => $1))",
    [ageDays],
  );
  await shoal.query('select from graphile_worker.permanently_fail_jobs($1)', [[id]]);

  await shoal.runDailyJob();

  expect(await shoal.query('select from graphile_worker.jobs where id = $1', [id])).toHaveLength(
    expectedCount,
  );
});

describe('SMTP', () => {
  test.each([
    ['mail.example', true],
    ['localhost.example', true],
    ['127.0.0.1.example', true],
    ['localhost', false],
    ['127.0.0.1', false],
    ['[::1]', false],
  ])('to host %s has requireTLS = %s', (host, requireTLS) => {
    expect(getTlsOptions(`smtp://${host}:587`)).toMatchObject({ requireTLS });
  });

  test("with a remote host's options, nothing is sent to a server without STARTTLS", async () => {
    const transport = createTransport({ url: shoal.mailbox.url, ...getTlsOptions('smtp://mail.example') });
    const mail = { from: 'shoal@example.com', to: newAddress(), text: '123456' };
    await expect(transport.sendMail(mail)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
