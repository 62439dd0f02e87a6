import { accountRoutes } from '@shoal/core/contract/accounts';
import { type Area, implement } from '../platform/area';
import { deleteMe } from './deletion/account';
import { erasePersonalDataTask } from './deletion/personal-data';
import { previewDeletion } from './deletion/assignments';
import { listDevices, signOutDevice } from './devices';
import { exportMe } from './export/archive';
import { readMe, updateMe } from './me';
import { clearExpiredSessions, signOut } from './sessions';
import { clearExpiredCodes, mailCode, requestCode, verifyCode } from './sign-in';

export const accountsArea: Area = {
  endpoints: implement(accountRoutes, {
    requestCode,
    verifyCode,
    signOut,
    me: readMe,
    updateMe,
    deleteMe,
    previewDeletion,
    exportMe,
    devices: listDevices,
    signOutDevice,
  }),
  tasks: [mailCode, erasePersonalDataTask],
  daily: [clearExpiredCodes, clearExpiredSessions],
};
