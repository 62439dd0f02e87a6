import { once } from 'node:events';
import { findCaller } from '@shoal/server/accounts/caller';
import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { startShoal } from '../support/server';

const shoal = await startShoal();

const getCurrentDevice = async (user) => (await user.all('/me/devices')).find(({ is_current }) => is_current);

async function signOutRemotely(user) {
  const { id } = await getCurrentDevice(user);
  const secondDevice = await shoal.signIn(user.user.email);
  await secondDevice.delete(`/me/devices/${id}`);
}

describe.each([
  { cause: 'sign-out', endSession: (user) => user.post('/auth/sign-out') },
  { cause: 'sign-out from another device', endSession: signOutRemotely },
  { cause: 'account deletion', endSession: (user) => user.delete('/me') },
  {
    cause: 'removal from the company',
    endSession: (user, admin) => admin.delete(`/company/staff/${user.id}`),
  },
])('$cause', async ({ endSession }) => {
  const admin = await shoal.admin();

  test('invalidates the token', async () => {
    const recruiter = await shoal.recruiter(admin);
    await endSession(recruiter, admin);
    await expect(recruiter.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('disconnects an open socket', async () => {
    const recruiter = await shoal.recruiter(admin);
    const disconnection = once(await recruiter.connect(), 'disconnect');
    await endSession(recruiter, admin);
    const [reason] = await disconnection;
    expect(reason).toBe('io server disconnect');
  });
});

describe('signed-in devices', () => {
  test('signing one out leaves the others signed in', async () => {
    const firstDevice = await shoal.talent();
    const secondDevice = await shoal.signIn(firstDevice.user.email);
    expect(await firstDevice.all('/me/devices')).toMatchObject([{ is_current: false }, { is_current: true }]);
    await secondDevice.post('/auth/sign-out');
    expect(await firstDevice.all('/me/devices')).toMatchObject([{ is_current: true }]);
  });

  test("another user's device returns 404", async () => {
    const [owner, otherUser] = [await shoal.signIn(), await shoal.signIn()];
    const { id } = await getCurrentDevice(owner);
    await expect(otherUser.delete(`/me/devices/${id}`)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['Shoal/1 CFNetwork/1568.100.1 Darwin/24.0.0', { name: 'Shoal for iOS', is_phone: true }],
    ['okhttp/4.12.0', { name: 'Shoal for Android', is_phone: true }],
    [
      'Mozilla/5.0 (Windows NT 10.0; rv:133.0) Gecko/20100101 Firefox/133.0',
      { name: 'Firefox on Windows', is_phone: false },
    ],
    ['', { name: 'Unknown device', is_phone: false }],
  ])('the user agent %j is listed as %j', async (userAgent, expected) => {
    const user = await shoal.signIn();
    await shoal.query('update sessions set user_agent = $1 where user_id = $2', [userAgent, user.id]);
    expect(await getCurrentDevice(user)).toMatchObject(expected);
  });
});

describe('tokens that are checked in one batch', () => {
  const findCallers = (tokens, now) =>
    Promise.all(tokens.map((token) => findCaller(shoal.runtime.db, token, now)));

  test('each give their own user', async () => {
    const [talent, admin] = [await shoal.talent(), await shoal.admin()];
    const callers = await findCallers([admin.token, 'unknown', talent.token, admin.token], new Date());
    expect(callers.map((caller) => caller?.id)).toEqual([admin.id, undefined, talent.id, admin.id]);
  });

  test('each have their use recorded', async () => {
    const tokens = [(await shoal.talent()).token, (await shoal.talent()).token];
    await findCallers(tokens, dayjs().add(20, 'day').toDate());
    expect(await findCallers(tokens, dayjs().add(40, 'day').toDate())).not.toContain(null);
  });
});
