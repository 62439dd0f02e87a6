import { accountRoutes } from '@shoal/core/contract/accounts';
import { type Area, implement } from '../platform/area';
import { readMe, updateMe } from './me';
import { clearExpiredSessions, signOut } from './sessions';
import { clearExpiredCodes, mailCode, requestCode, verifyCode } from './sign-in';

export const accountsArea: Area = {
  endpoints: implement(accountRoutes, { requestCode, verifyCode, signOut, me: readMe, updateMe }),
  tasks: [mailCode],
  daily: [clearExpiredCodes, clearExpiredSessions],
};
