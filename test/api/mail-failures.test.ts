import { createSmtpMailer } from '@shoal/server/platform/mail/smtp';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openMailbox } from '../../tools/mailbox';
import { newAddress } from '../support/cast';
import { createNotice, OFFER_NOTICE } from '../support/notices';
import { startShoal } from '../support/server';

/** Mail to an address in this map goes to `faultyMailbox`, which answers RCPT TO with the address's handler. */
const recipientHandlers = new Map();
const faultyMailbox = await openMailbox({
  onRcptTo: ({ address }, _, callback) => recipientHandlers.get(address)(callback),
});
afterAll(() => faultyMailbox.close());

function sendMail(mail) {
  const mailbox = recipientHandlers.has(mail.to) ? faultyMailbox : shoal.mailbox;
  return createSmtpMailer(mailbox.url, 'shoal@example.com').send(mail);
}

const logLines = [];
const shoal = await startShoal({
  mailer: { send: sendMail },
  log: pino({ level: 'warn' }, { write: (line) => logLines.push(line) }),
});

const createSmtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

async function sendToRejectedRecipient() {
  const worker = await shoal.talent();
  const { email } = worker.user;
  const rejectRecipient = vi.fn((callback) => callback(createSmtpError(550, `No mailbox for ${email}`)));
  recipientHandlers.set(email, rejectRecipient);
  await createNotice(shoal, worker);
  await shoal.settle();
  return { email, rejectRecipient };
}

test('a 550 response is not retried', async () => {
  const { rejectRecipient } = await sendToRejectedRecipient();

  expect(rejectRecipient).toHaveBeenCalledOnce();
  expect(
    await shoal.query("select id from graphile_worker.jobs where task_identifier = 'mail_notice'"),
  ).toEqual([]);
});

test("a 550 response is logged without the recipient's address", async () => {
  const { email } = await sendToRejectedRecipient();

  expect(logLines.join()).toContain('answered 550');
  expect(logLines.join()).not.toContain(email);
});

test('a 451 response is retried', async () => {
  const worker = await shoal.talent();
  const rejectOnce = vi
    .fn((callback) => callback())
    .mockImplementationOnce((callback) => callback(createSmtpError(451, 'Try later')));
  recipientHandlers.set(worker.user.email, rejectOnce);

  await createNotice(shoal, worker);

  expect(await faultyMailbox.take(worker.user.email)).toMatchObject({ subject: OFFER_NOTICE.title });
  expect(rejectOnce).toHaveBeenCalledTimes(2);
});

/** Queues 12 mails to a new talent, whose RCPT TO gets no response until the test ends. */
async function blockMailWorkers() {
  const worker = await shoal.talent();
  let releaseResponses;
  const testFinished = new Promise((resolve) => (releaseResponses = resolve));
  const delayResponse = vi.fn((callback) => testFinished.then(() => callback()));
  recipientHandlers.set(worker.user.email, delayResponse);
  onTestFinished(async () => {
    releaseResponses();
    await shoal.settle();
  });
  await Promise.all(Array.from({ length: 12 }, () => createNotice(shoal, worker)));
  await expect.poll(() => delayResponse.mock.calls.length).toBe(2);
  return worker;
}

test('blocked notice mail does not delay a sign-in code', async () => {
  await blockMailWorkers();
  const email = newAddress();

  await shoal.nobody.post('/auth/code', { email });

  expect(await shoal.mailbox.takeCode(email)).toMatch(/^\d{6}$/);
});

test('blocked notice mail does not delay a live alert', async () => {
  const worker = await blockMailWorkers();
  const socket = await worker.connect();

  await createNotice(shoal, worker, { title: 'Live alert', needs_action: false });

  await expect.poll(() => socket.heard('notice:new').map(({ title }) => title)).toContain('Live alert');
});
