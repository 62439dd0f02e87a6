import { z } from 'zod';
import { succession, user } from './accounts';
import {
  byId,
  email,
  id,
  instant,
  nothing,
  page,
  paging,
  personName,
  storedId,
  text,
  timeZone,
  wholeNumber,
} from './fields';
import { fileUrl } from './files';
import { currency } from './money';
import type { Routes } from './route';

export const INVITATION_DAYS = 14;

const company = z.object({
  id: storedId,
  name: z.string(),
  logo_url: z.string().nullable(),
  time_zone: z.string(),
  currency: z.string(),
  week_starts_on: z.number().describe('0 is Sunday'),
  created_by: storedId,
});
export type Company = z.output<typeof company>;

const colleague = z.object({
  id: storedId,
  display_name: z.string(),
  email: z.string().nullable(),
  role: user.shape.role,
});
export type Colleague = z.output<typeof colleague>;

const invitation = z.object({ id: storedId, company_id: storedId, email: z.string(), expires_at: instant });
export type StaffInvitation = z.output<typeof invitation>;

export const companyRoutes = {
  create: {
    method: 'POST',
    path: '/companies',
    summary: 'Create a company and become its admin',
    access: 'signed-in',
    input: z.object({
      name: text(100),
      display_name: personName,
      time_zone: timeZone.optional(),
      currency: currency.default('USD'),
    }),
    output: company,
  },
  get: {
    method: 'GET',
    path: '/company',
    summary: 'Read your company',
    access: 'staff',
    input: nothing,
    output: company,
  },
  update: {
    method: 'PATCH',
    path: '/company',
    summary: "Change your company's details",
    access: 'admin',
    input: z
      .object({
        name: text(100),
        logo_url: fileUrl.nullable(),
        time_zone: timeZone,
        currency,
        week_starts_on: wholeNumber(0, 6),
      })
      .partial(),
    output: company,
  },
  close: {
    method: 'DELETE',
    path: '/company',
    summary: 'Close your company, as its last member of staff, once no assignment is running',
    access: 'admin',
    input: nothing,
    output: nothing,
  },
  staff: {
    method: 'GET',
    path: '/company/staff',
    summary: "List your company's admins and recruiters",
    access: 'staff',
    input: z.object(paging),
    output: page(colleague),
  },
  setRole: {
    method: 'PATCH',
    path: '/company/staff/:id',
    summary: 'Make a colleague an admin or a recruiter',
    access: 'admin',
    input: byId.extend({ role: z.enum(['recruiter', 'admin']) }),
    output: colleague,
  },
  duties: {
    method: 'GET',
    path: '/company/staff/:id/duties',
    summary: 'Read what you or, as an admin, a colleague would have to hand over on leaving',
    access: 'staff',
    input: byId,
    output: z.object({
      has_colleagues: z.boolean(),
      is_only_admin: z.boolean(),
      running_assignments: z.number(),
      waiting_entries: z.number(),
    }),
  },
  removeStaff: {
    method: 'DELETE',
    path: '/company/staff/:id',
    summary: 'Leave the company or, as an admin, remove a colleague; the successor takes over their duties',
    access: 'staff',
    input: succession.extend({ id }),
    output: nothing,
  },
  invitations: {
    method: 'GET',
    path: '/company/invitations',
    summary: "List your company's pending invitations",
    access: 'admin',
    input: z.object(paging),
    output: page(invitation),
  },
  withdrawInvitation: {
    method: 'DELETE',
    path: '/company/invitations/:id',
    summary: 'Withdraw an invitation',
    access: 'admin',
    input: byId,
    output: nothing,
  },
  invite: {
    method: 'POST',
    path: '/company/invitations',
    summary: 'Invite a recruiter by e-mail',
    access: 'admin',
    input: z.object({ email }),
    output: invitation,
  },
  myInvitations: {
    method: 'GET',
    path: '/me/invitations',
    summary: 'List the companies that have invited you as a recruiter',
    access: 'signed-in',
    input: z.object(paging),
    output: page(invitation.extend({ company_name: z.string() })),
  },
  accept: {
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Join the company as a recruiter',
    access: 'signed-in',
    input: byId.extend({ display_name: personName }),
    output: user,
  },
} satisfies Routes;
