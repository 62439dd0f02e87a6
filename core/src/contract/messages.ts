import { z } from 'zod';
import { ROLES } from '../rules/access';
import { CLOSED_REASONS } from '../rules/messaging';
import {
  byId,
  flag,
  id,
  instant,
  nothing,
  optionalText,
  page,
  paging,
  storedId,
  unreadCount,
  wholeNumber,
} from './fields';
import type { Routes } from './route';

/** A message's sequence number in its thread, starting at 1. Ordering never uses timestamps. */
export const seq = wholeNumber(0, 2_000_000_000);

export const message = z.object({
  id: storedId,
  thread_id: storedId,
  seq: z.int(),
  sender_id: storedId,
  client_id: z.string().nullable(),
  body: z.string().describe('Empty once an admin has removed it'),
  sent_at: instant,
  read_at: instant.nullable(),
});
export type Message = z.output<typeof message>;

const thread = z.object({
  id: storedId,
  member_ids: z.array(storedId),
  other: z.object({
    id: storedId,
    display_name: z.string(),
    role: z.enum(ROLES).nullable(),
    company_name: z.string().nullable(),
  }),
  last_message_at: instant.nullable(),
  last_message: z.object({ sender_id: storedId, excerpt: z.string() }).nullable(),
  unread_count: z.int(),
});
export type Thread = z.output<typeof thread>;

const threadDetail = thread.extend({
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
    input: z.object({
      ...paging,
      q: optionalText(100).optional().describe("Part of the other person's name"),
      unread: flag.optional(),
    }),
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
  history: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "List a thread's messages, oldest first",
    access: 'any-role',
    input: z.object({
      id,
      after: seq.optional(),
      latest: flag.optional().describe('Begin with the newest page; the cursor then leads to older ones'),
      ...paging,
    }),
    output: page(message),
  },
  countUnread: {
    method: 'GET',
    path: '/messages/unread',
    summary: 'Count your unread messages',
    access: 'any-role',
    input: nothing,
    output: unreadCount,
  },
} satisfies Routes;

const byUser = z.object({ user_id: id });

export const blockRoutes = {
  list: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the people whom you blocked',
    access: 'any-role',
    input: z.object(paging),
    output: page(z.object({ user_id: storedId, display_name: z.string() })),
  },
  add: {
    method: 'PUT',
    path: '/blocks/:user_id',
    summary: 'Block a person, so that neither of you can write to the other',
    access: 'any-role',
    input: byUser,
    output: nothing,
  },
  remove: {
    method: 'DELETE',
    path: '/blocks/:user_id',
    summary: 'Unblock a person',
    access: 'any-role',
    input: byUser,
    output: nothing,
  },
} satisfies Routes;

export const REPORT_OUTCOMES = ['dismissed', 'removed'] as const;

const messageReport = z.object({
  id: storedId,
  body: z.string().describe('The message as it was reported'),
  sent_at: instant,
  sender_id: storedId,
  sender_name: z.string(),
  reporter_id: storedId,
  reporter_name: z.string(),
  reason: z.string(),
  created_at: instant,
  outcome: z.enum(REPORT_OUTCOMES).nullable(),
  handled_by_name: z.string().nullable(),
});
export type MessageReport = z.output<typeof messageReport>;

export const moderationRoutes = {
  report: {
    method: 'POST',
    path: '/messages/:id/report',
    summary: 'Report a message that you received to the admins of the company that connects you',
    access: 'any-role',
    input: z.object({ id, reason: optionalText(500).default('') }),
    output: nothing,
  },
  list: {
    method: 'GET',
    path: '/message-reports',
    summary: "List your company's open or handled reports, newest first",
    access: 'admin',
    input: z.object({ ...paging, handled: flag.default(false) }),
    output: page(messageReport),
  },
  handle: {
    method: 'PATCH',
    path: '/message-reports/:id',
    summary: 'Dismiss a report, or remove its message',
    access: 'admin',
    input: z.object({ id, outcome: z.enum(REPORT_OUTCOMES) }),
    output: messageReport,
  },
} satisfies Routes;
