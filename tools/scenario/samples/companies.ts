import { companyRoutes } from '@shoal/core/contract/companies';
import { homeRoutes } from '@shoal/core/contract/home';
import { COMPANY_FIELDS, createEmail } from '../fields';
import { defineSample } from '../sample';
import { addRecruiter, createAdmin, signIn } from '../users';

export const COMPANY_SAMPLES = [
  defineSample(homeRoutes.get, ({ admin }) => [admin, {}]),

  defineSample(companyRoutes.create, async (scenario) => [await signIn(scenario), COMPANY_FIELDS]),
  defineSample(companyRoutes.get, ({ admin }) => [admin, {}]),
  defineSample(companyRoutes.update, ({ admin }) => [admin, { currency: COMPANY_FIELDS.currency }]),
  defineSample(companyRoutes.close, async (scenario) => [await createAdmin(scenario), {}]),

  defineSample(companyRoutes.staff, ({ admin }) => [admin, {}]),
  defineSample(companyRoutes.setRole, ({ admin, recruiter }) => [
    admin,
    { id: recruiter.id, role: 'recruiter' },
  ]),
  defineSample(companyRoutes.duties, ({ admin, recruiter }) => [admin, { id: recruiter.id }]),
  defineSample(companyRoutes.removeStaff, async (scenario) => {
    const { id } = await addRecruiter(scenario.admin, await signIn(scenario));
    return [scenario.admin, { id }];
  }),

  defineSample(companyRoutes.invitations, ({ admin }) => [admin, {}]),
  defineSample(companyRoutes.invite, ({ admin }) => [admin, { email: createEmail() }]),
  defineSample(companyRoutes.withdrawInvitation, async ({ admin }) => {
    const { id } = await admin.call(companyRoutes.invite, { email: createEmail() });
    return [admin, { id }];
  }),
  defineSample(companyRoutes.myInvitations, ({ newUser }) => [newUser, {}]),
  defineSample(companyRoutes.accept, async (scenario) => {
    const invitee = await signIn(scenario);
    const { id } = await scenario.admin.call(companyRoutes.invite, { email: invitee.email });
    return [invitee, { id, display_name: 'Rui Costa' }];
  }),
];
