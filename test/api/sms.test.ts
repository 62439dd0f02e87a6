import { describe, expect, test } from 'vitest';
import { newAddress } from '../support/cast';
import { statuses } from '../support/person';
import { startShoal } from '../support/server';

const sentSms = [];
const shoal = await startShoal({ sms: { send: async (to, text) => void sentSms.push({ to, text }) } });

const INVALID_CODE = { status: 422, fields: { code: expect.any(String) } };

const listCodesSentTo = (number) =>
  sentSms.filter(({ to }) => to === number).map(({ text }) => /\d{6}/.exec(text)[0]);

let nextSubscriberNumber = 912_000_000;

async function createUnverifiedPhone() {
  const worker = await shoal.talent();
  const number = `+351${nextSubscriberNumber++}`;
  await worker.post('/me/phone/code', { number });
  return { worker, number, code: listCodesSentTo(number)[0] };
}

async function createVerifiedPhone() {
  const { worker, number, code } = await createUnverifiedPhone();
  await worker.put('/me/phone', { number, code });
  return { worker, number };
}

describe('verifying a phone number', () => {
  test('the number is normalized to E.164', async () => {
    const worker = await shoal.talent();

    await worker.post('/me/phone/code', { number: '00351 919-345 678' });

    expect(listCodesSentTo('+351919345678')).toHaveLength(1);
  });

  test('a number without a country code gets a field error', async () => {
    const worker = await shoal.talent();

    await expect(worker.post('/me/phone/code', { number: '912000111' })).rejects.toMatchObject({
      fields: { number: expect.stringContaining('country code') },
    });
  });

  test('a code does not verify another number', async () => {
    const { worker, code } = await createUnverifiedPhone();

    await expect(worker.put('/me/phone', { number: '+351919999999', code })).rejects.toMatchObject(
      INVALID_CODE,
    );
  });

  test('a code is invalid after 5 wrong attempts', async () => {
    const { worker, number, code } = await createUnverifiedPhone();
    await statuses(Array.from({ length: 5 }, () => worker.put('/me/phone', { number, code: 'wrong' })));

    await expect(worker.put('/me/phone', { number, code })).rejects.toMatchObject(INVALID_CODE);
  });

  test('a code expires after 10 minutes', async () => {
    const { worker, number, code } = await createUnverifiedPhone();
    shoal.advanceClock(11, 'minute');

    await expect(worker.put('/me/phone', { number, code })).rejects.toMatchObject(INVALID_CODE);
  });

  test('the sixth code request of a day gets a 429', async () => {
    const { worker, number } = await createUnverifiedPhone();

    const requests = Array.from({ length: 5 }, () => worker.post('/me/phone/code', { number }));

    expect(await statuses(requests)).toEqual([200, 200, 200, 200, 429]);
  });
});

describe('sign-in codes', () => {
  /** Returns the sign-in code that was sent to `number`, or undefined. Index 0 is the number's verification code. */
  async function requestSignInCode({ worker, number }) {
    shoal.advanceClock(61, 'second');
    await shoal.nobody.post('/auth/code', { email: worker.user.email });
    await shoal.settle();
    return listCodesSentTo(number)[1];
  }

  test('a code sent to a verified number signs its owner in', async () => {
    const phone = await createVerifiedPhone();

    const code = await requestSignInCode(phone);

    expect(await shoal.nobody.post('/auth/verify', { email: phone.worker.user.email, code })).toMatchObject({
      user: { id: phone.worker.id },
    });
  });

  test('an unverified number gets no code', async () => {
    expect(await requestSignInCode(await createUnverifiedPhone())).toBeUndefined();
  });

  test('a removed number gets no code', async () => {
    const phone = await createVerifiedPhone();
    await phone.worker.delete('/me/phone');

    expect(await requestSignInCode(phone)).toBeUndefined();
  });

  test('the response does not reveal whether an address has a number', async () => {
    const { worker } = await createVerifiedPhone();
    const expectedResponse = await shoal.nobody.post('/auth/code', { email: newAddress() });

    expect(await shoal.nobody.post('/auth/code', { email: worker.user.email })).toEqual(expectedResponse);
  });
});
