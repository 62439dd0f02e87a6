import { z } from 'zod';
import { MEMBER_STATUSES } from '../rules/membership';
import { byId, city, flag, id, instant, page, paging, text } from './fields';
import type { Routes } from './route';

export const pool = z.object({
  id,
  company_id: id,
  name: z.string(),
  city: z.string(),
  is_open: z.boolean(),
});

const listedPool = pool.extend({
  company_name: z.string(),
  status: z.enum(MEMBER_STATUSES).nullable().describe("The caller's own membership"),
});
export type Pool = z.output<typeof listedPool>;

const membership = z.object({
  pool_id: id,
  user_id: id,
  status: z.enum(MEMBER_STATUSES),
  joined_at: instant,
});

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
    output: page(listedPool),
  },
  get: {
    method: 'GET',
    path: '/pools/:id',
    summary: 'Read a pool',
    access: 'any-role',
    input: byId,
    output: listedPool,
  },
  create: {
    method: 'POST',
    path: '/pools',
    summary: 'Create a pool',
    access: 'staff',
    input: z.object({ name: text(100), city, is_open: z.boolean() }),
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
  setMember: {
    method: 'PUT',
    path: '/pools/:id/members/:user_id',
    summary: 'Approve or decline a request, or remove a member',
    access: 'staff',
    input: byId.extend({ user_id: id, status: z.enum(['member', 'removed']) }),
    output: membership,
  },
} satisfies Routes;
