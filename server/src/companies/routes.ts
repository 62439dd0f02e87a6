import { companyRoutes } from '@shoal/core/contract/companies';
import { type Area, implement } from '../platform/area';
import { createCompany, readCompany } from './company';
import { acceptInvitation, invite, listMyInvitations, mailInvitation } from './invitations';
import { listStaff } from './staff';

export const companiesArea: Area = {
  endpoints: implement(companyRoutes, {
    create: createCompany,
    get: readCompany,
    staff: listStaff,
    invite,
    myInvitations: listMyInvitations,
    accept: acceptInvitation,
  }),
  tasks: [mailInvitation],
};
