import { z } from 'zod';
import { ROLES } from '../rules/access';
import { CLOSED_REASONS } from '../rules/messaging';
import { byId, id, instant, page, paging } from './fields';
import type { Routes } from './route';

export const thread = z.object({
  id,
  member_ids: z.array(id),
  other: z.object({
    id,
    display_name: z.string(),
    role: z.enum(ROLES).nullable(),
    company_name: z.string().nullable(),
  }),
  last_message_at: instant.nullable(),
  last_message: z.object({ sender_id: id, excerpt: z.string() }).nullable(),
  unread_count: z.int(),
});
export type Thread = z.output<typeof thread>;

export const threadDetail = thread.extend({
  closed_reason: z.enum(CLOSED_REASONS).nullable().describe('Why you cannot write in it, if you cannot'),
  other_read_seq: z.int().describe('The other person has read up to this message'),
});
export type ThreadDetail = z.output<typeof threadDetail>;

export const threadRoutes = {
  list: {
    method: 'GET',
    path: '/threads',
    summary: 'List your threads, the most recent first',
    access: 'any-role',
    input: z.object(paging),
    output: page(thread),
  },
  open: {
    method: 'POST',
    path: '/threads',
    summary: 'Get your one thread with a person, starting it if there is none',
    access: 'any-role',
    input: z.object({ user_id: id }),
    output: threadDetail,
  },
  read: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'Read a thread of yours',
    access: 'any-role',
    input: byId,
    output: threadDetail,
  },
} satisfies Routes;
