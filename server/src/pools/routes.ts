import { poolRoutes } from '@shoal/core/contract/pools';
import { type Area, implement } from '../platform/area';
import { setMember, setMembers } from './decisions';
import { refreshHeadcounts } from './headcounts';
import {
  createInviteLink,
  joinByLink,
  readInviteLink,
  readPoolByLink,
  withdrawInviteLink,
} from './invite-links';
import { listMembers } from './members';
import { joinPool, leavePool } from './membership';
import { createPool, listPools, readPool, updatePool } from './pools';

export const poolsArea: Area = {
  endpoints: implement(poolRoutes, {
    list: listPools,
    get: readPool,
    create: createPool,
    update: updatePool,
    join: joinPool,
    leave: leavePool,
    members: listMembers,
    setMember,
    setMembers,
    inviteLink: readInviteLink,
    createInviteLink,
    withdrawInviteLink,
    getByLink: readPoolByLink,
    joinByLink,
  }),
  tasks: [refreshHeadcounts],
};
