import { companyRoutes, INVITATION_DAYS } from '@shoal/core/contract/companies';
import { forbidden } from '@shoal/core/errors';
import { MONDAY } from '@shoal/core/rules/dates';
import dayjs from 'dayjs';
import { buildPage, defineEndpoint } from './endpoint';
import { createCompanyFilter, getOwnCompany } from './relationships';
import type { Row } from './store';

function validateHasNoRole(user: Row<'users'>): void {
  if (user.role) throw forbidden('This account already has a role.');
}

export const companyEndpoints = [
  defineEndpoint(
    companyRoutes.create,
    ({ display_name, time_zone = 'UTC', ...fields }, { store, caller }) => {
      validateHasNoRole(caller);
      const company = store.companies.insertRow({
        ...fields,
        time_zone,
        logo_url: null,
        week_starts_on: MONDAY,
        created_by: caller.id,
      });
      Object.assign(caller, { role: 'admin', company_id: company.id, display_name });
      return company;
    },
  ),

  defineEndpoint(companyRoutes.get, (_input, context) => getOwnCompany(context)),

  defineEndpoint(companyRoutes.update, (changes, context) => Object.assign(getOwnCompany(context), changes)),

  defineEndpoint(companyRoutes.staff, (input, { store, caller }) =>
    buildPage(store.users.listRows(createCompanyFilter(caller)), input),
  ),

  defineEndpoint(companyRoutes.invite, ({ email }, context) => {
    const expires_at = dayjs(context.now).add(INVITATION_DAYS, 'day').toISOString();
    return context.store.invitations.insertRow({ company_id: getOwnCompany(context).id, email, expires_at });
  }),

  defineEndpoint(companyRoutes.invitations, (input, { store, caller }) =>
    buildPage(store.invitations.listRows(createCompanyFilter(caller)), input),
  ),

  defineEndpoint(companyRoutes.myInvitations, (input, { store, caller }) => {
    const invitations = store.invitations
      .listRows(({ email }) => email === caller.email)
      .map((row) => ({ ...row, company_name: store.companies.getRow(row.company_id).name }));
    return buildPage(invitations, input);
  }),

  defineEndpoint(companyRoutes.accept, ({ id, display_name }, { store, caller }) => {
    const { company_id } = store.invitations.getRow(id, ({ email }) => email === caller.email);
    validateHasNoRole(caller);
    store.invitations.deleteRow(id);
    Object.assign(caller, { role: 'recruiter', company_id, display_name });
    return caller;
  }),
];
