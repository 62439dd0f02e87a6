import { z } from 'zod';
import { MEMBER_DECISIONS, MEMBER_STATUSES } from '../rules/membership';
import {
  byId,
  city,
  flag,
  id,
  ids,
  instant,
  nothing,
  optionalText,
  page,
  paging,
  storedId,
  text,
} from './fields';
import type { Routes } from './route';

const memberStatus = z.enum(MEMBER_STATUSES);

const publicPool = z.object({
  id: storedId,
  name: z.string(),
  city: z.string(),
  is_open: z.boolean(),
  company_name: z.string(),
});
export type PublicPool = z.output<typeof publicPool>;

const pool = publicPool.extend({
  company_id: storedId,
  logo_url: z.string().nullable(),
  status: memberStatus.nullable().describe("The caller's own membership"),
  member_count: z.number(),
  request_count: z.number().nullable().describe('Null for talent'),
  invited_count: z.number().nullable().describe('Null for talent'),
});
export type Pool = z.output<typeof pool>;

const poolFields = z.object({ name: text(100), city, is_open: z.boolean() });

const membership = z.object({
  pool_id: storedId,
  user_id: storedId,
  status: memberStatus,
  joined_at: instant,
});

const member = membership.extend({
  display_name: z.string(),
  headline: z.string(),
  city: z.string(),
  joined_at: instant.optional().describe('When the person got this status. Only staff see it'),
});
export type Member = z.output<typeof member>;

const decision = byId.extend({ status: z.enum(MEMBER_DECISIONS) });

const byToken = z.object({ token: text(100) });

export const poolRoutes = {
  list: {
    method: 'GET',
    path: '/pools',
    summary: "List your company's pools or, as talent, your own and those in a city",
    access: 'any-role',
    input: z.object({
      city: city.optional(),
      own: flag
        .optional()
        .describe('For talent: only the pools that they are in or asked to join, or only the others'),
      ...paging,
    }),
    output: page(pool),
  },
  get: {
    method: 'GET',
    path: '/pools/:id',
    summary: 'Read a pool',
    access: 'any-role',
    input: byId,
    output: pool,
  },
  create: {
    method: 'POST',
    path: '/pools',
    summary: 'Create a pool',
    access: 'staff',
    input: poolFields,
    output: pool,
  },
  update: {
    method: 'PATCH',
    path: '/pools/:id',
    summary: "Change a pool's name or city, or open or close it",
    access: 'staff',
    input: poolFields.partial().extend({ id }),
    output: pool,
  },
  join: {
    method: 'POST',
    path: '/pools/:id/join',
    summary: 'Join an open pool, or ask to join a closed one',
    access: 'talent',
    input: byId,
    output: membership,
  },
  leave: {
    method: 'POST',
    path: '/pools/:id/leave',
    summary: 'Leave a pool, or withdraw your request to join it',
    access: 'talent',
    input: byId,
    output: nothing,
  },
  members: {
    method: 'GET',
    path: '/pools/:id/members',
    summary: "List a pool's people: of any status for staff, and fellow members for a member",
    access: 'any-role',
    input: byId.extend({ status: memberStatus.optional(), name: optionalText(100).optional(), ...paging }),
    output: page(member),
  },
  setMember: {
    method: 'PUT',
    path: '/pools/:id/members/:user_id',
    summary: 'Approve or decline a request, or remove a member',
    access: 'staff',
    input: decision.extend({ user_id: id }),
    output: membership,
  },
  setMembers: {
    method: 'PATCH',
    path: '/pools/:id/members',
    summary: 'Approve, decline or remove many people, skipping those to whom the decision no longer applies',
    access: 'staff',
    input: decision.extend({
      user_ids: ids().min(1),
      from_status: memberStatus.optional().describe('Skips users whose current status differs'),
    }),
    output: z.object({ changed_count: z.number() }),
  },
  inviteLink: {
    method: 'GET',
    path: '/pools/:id/invite-link',
    summary: "Read a pool's invite link, if it has one",
    access: 'staff',
    input: byId,
    output: z.object({ url: z.string().nullable() }),
  },
  createInviteLink: {
    method: 'POST',
    path: '/pools/:id/invite-link',
    summary: "Create a pool's invite link, or return the existing one",
    access: 'staff',
    input: byId,
    output: z.object({ url: z.string() }),
  },
  withdrawInviteLink: {
    method: 'DELETE',
    path: '/pools/:id/invite-link',
    summary: "Revoke a pool's invite link",
    access: 'staff',
    input: byId,
    output: nothing,
  },
  getByLink: {
    method: 'GET',
    path: '/invite-links/:token',
    summary: 'Read the pool that an invite link leads to',
    access: 'anyone',
    input: byToken,
    output: publicPool,
  },
  joinByLink: {
    method: 'POST',
    path: '/invite-links/:token/join',
    summary: 'Join the pool of an invite link, or ask to if it is closed',
    access: 'talent',
    input: byToken,
    output: membership,
  },
} satisfies Routes;
