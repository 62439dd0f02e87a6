import { expect, test } from 'vitest';
import { newAddress } from '../support/cast';
import { refusal, statuses } from '../support/person';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const ask = (email) => shoal.nobody.post('/auth/code', { email });
const verify = (email, code) => shoal.nobody.post('/auth/verify', { email, code });

async function codeFor(email) {
  await ask(email);
  return shoal.mailbox.takeCode(email);
}

test('a new address gets an account with no role', async () => {
  const person = await shoal.signIn();
  expect(await person.get('/me')).toMatchObject({ id: person.id, role: null });
  expect(await refusal(person.get('/pools'))).toMatchObject({ status: 403 });
});

test('an address in another case is the same account', async () => {
  const first = await shoal.signIn('Ana@Example.com ');
  expect((await shoal.signIn('ana@example.com')).id).toBe(first.id);
});

test('a code works once, even when it is sent twice together', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  expect(await statuses([verify(email, code), verify(email, code)])).toEqual([200, 401]);
});

test('a code lasts ten minutes', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  shoal.advanceClock(10, 'minute');
  expect(await refusal(verify(email, code))).toMatchObject({
    status: 401,
    fields: { code: 'That code is wrong or has expired.' },
  });
});

test('five wrong tries end a code', async () => {
  const email = newAddress();
  const code = await codeFor(email);
  await statuses(Array.from({ length: 5 }, () => verify(email, 'wrong')));
  expect(await refusal(verify(email, code))).toMatchObject({ status: 401 });
});

test('an address has twenty wrong tries a day, however they arrive', async () => {
  const email = newAddress();
  const answers = await statuses(Array.from({ length: 23 }, () => verify(email, 'wrong')));
  expect(answers).toEqual([...Array(20).fill(401), 429, 429, 429]);
  expect(await refusal(verify(email, await codeFor(email)))).toMatchObject({ status: 429 });
});

test('another code can be sent after a minute, and ten in an hour', async () => {
  const email = newAddress();
  await ask(email);
  expect(await refusal(ask(email))).toMatchObject({
    status: 429,
    message: expect.stringContaining('60 seconds'),
  });
  for (let sent = 1; sent < 10; sent++) {
    shoal.advanceClock(60, 'second');
    await ask(email);
  }
  shoal.advanceClock(60, 'second');
  expect(await refusal(ask(email))).toMatchObject({
    status: 429,
    message: expect.stringContaining('10 codes an hour'),
  });
});

test('a token lasts thirty days from its last use', async () => {
  const person = await shoal.signIn();
  for (const days of [29, 29]) {
    shoal.advanceClock(days, 'day');
    await person.get('/me');
  }
  shoal.advanceClock(31, 'day');
  expect(await refusal(person.get('/me'))).toMatchObject({ status: 401 });

  await shoal.runDailyJob();
  expect(await shoal.query('select from sessions')).toEqual([]);
});

test('signing out ends the token and its sockets at once', async () => {
  const person = await shoal.signIn();
  const socket = await person.connect();
  await person.post('/auth/sign-out');
  expect(await refusal(person.get('/me'))).toMatchObject({ status: 401 });
  await expect.poll(() => socket.connected).toBe(false);
  await expect(person.connect()).rejects.toThrow('Sign in');
});
