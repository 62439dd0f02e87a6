import { randomInt } from 'node:crypto';
import { accountRoutes, CODE_DIGITS } from '@shoal/core/contract/accounts';
import { ApiError } from '@shoal/core/errors';
import { buildPage, defineEndpoint } from './endpoint';

const WRONG_CODE_MESSAGE = 'That code is wrong or has expired.';
const NEW_USER_FIELDS = { role: null, company_id: null, display_name: '', city: '', lat: null, lng: null };

export const accountEndpoints = [
  defineEndpoint(accountRoutes.requestCode, ({ email }, { store }) => {
    store.signInCodesByEmail.set(email, String(randomInt(10 ** (CODE_DIGITS - 1), 10 ** CODE_DIGITS)));
    return {};
  }),

  defineEndpoint(accountRoutes.verifyCode, ({ email, code }, { store, now }) => {
    if (store.signInCodesByEmail.get(email) !== code)
      throw new ApiError(401, WRONG_CODE_MESSAGE, { code: WRONG_CODE_MESSAGE });
    store.signInCodesByEmail.delete(email);
    const user =
      store.users.findRow((row) => row.email === email) ??
      store.users.insertRow({ ...NEW_USER_FIELDS, email, created_at: now.toISOString() });
    return { access_token: store.sessions.insertRow({ user_id: user.id }).id, user };
  }),

  defineEndpoint(accountRoutes.signOut, (_input, { store, sessionId }) => {
    store.sessions.deleteRow(sessionId);
    return {};
  }),

  defineEndpoint(accountRoutes.me, (_input, { caller }) => caller),

  defineEndpoint(accountRoutes.updateMe, (changes, { caller }) => Object.assign(caller, changes)),

  defineEndpoint(accountRoutes.devices, (input, { store, caller, sessionId, now }) => {
    const devices = store.sessions
      .listRows(({ user_id }) => user_id === caller.id)
      .map(({ id }) => ({
        id,
        name: 'Phone',
        is_phone: true,
        is_current: id === sessionId,
        last_used_at: now,
      }));
    return buildPage(devices, input);
  }),
];
