import { z } from 'zod';
import { user } from './accounts';
import { byId, email, id, instant, nothing, page, paging, personName, text, timeZone } from './fields';
import { currency } from './money';
import type { Routes } from './route';

export const INVITATION_DAYS = 14;

export const company = z.object({
  id,
  name: z.string(),
  logo_url: z.string().nullable(),
  time_zone: z.string(),
  currency: z.string(),
  week_starts_on: z.number().describe('0 is Sunday'),
  created_by: id,
});
export type Company = z.output<typeof company>;

const colleague = z.object({
  id,
  display_name: z.string(),
  email: z.string().nullable(),
  role: user.shape.role,
});

const invitation = z.object({ id, company_id: id, email: z.string(), expires_at: instant });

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
  staff: {
    method: 'GET',
    path: '/company/staff',
    summary: "List your company's admins and recruiters",
    access: 'staff',
    input: z.object(paging),
    output: page(colleague),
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
