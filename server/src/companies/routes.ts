import { companyRoutes } from '@shoal/core/contract/companies';
import { type Area, implement } from '../platform/area';
import { createCompany, readCompany, updateCompany } from './company';
import { closeCompany, removeStaff } from './departure';
import { readDuties } from './duties';
import {
  acceptInvitation,
  clearExpiredInvitations,
  createInvitation,
  listInvitations,
  listMyInvitations,
  mailInvitation,
  withdrawInvitation,
} from './invitations';
import { setRole } from './roles';
import { listStaff } from './staff';

export const companiesArea: Area = {
  endpoints: implement(companyRoutes, {
    create: createCompany,
    get: readCompany,
    update: updateCompany,
    close: closeCompany,
    staff: listStaff,
    setRole,
    duties: readDuties,
    removeStaff,
    invitations: listInvitations,
    withdrawInvitation,
    invite: createInvitation,
    myInvitations: listMyInvitations,
    accept: acceptInvitation,
  }),
  tasks: [mailInvitation],
  daily: [clearExpiredInvitations],
};
