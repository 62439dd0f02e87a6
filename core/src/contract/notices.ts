import { z } from 'zod';
import { byId, id, instant, nothing, page, paging, storedId, text, unreadCount } from './fields';
import type { Routes } from './route';

/** What a notice is about. People turn alerts and e-mail on and off by topic. */
export const NOTICE_TOPICS = [
  'jobs',
  'pools',
  'assignments',
  'entries',
  'events',
  'news',
  'messages',
  'account',
] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

export const TOPIC_NAMES: Record<NoticeTopic, string> = {
  jobs: 'Jobs and offers',
  pools: 'Pools',
  assignments: 'Assignments',
  entries: 'Time and expenses',
  events: 'Events',
  news: 'News',
  messages: 'Messages',
  account: 'Your account',
};

const topic = z.enum(NOTICE_TOPICS);

export const notice = z.object({
  id: storedId,
  topic,
  title: z.string(),
  body: z.string(),
  link: z.string().describe("The address of the notice's subject in the app"),
  created_at: instant,
  read_at: instant.nullable(),
});
export type Notice = z.output<typeof notice>;

export const noticeRoutes = {
  list: {
    method: 'GET',
    path: '/notices',
    summary: 'List your inbox, newest first',
    access: 'signed-in',
    input: z.object(paging),
    output: page(notice),
  },
  countUnread: {
    method: 'GET',
    path: '/notices/unread',
    summary: 'Count your unread notices',
    access: 'signed-in',
    input: nothing,
    output: unreadCount,
  },
  markRead: {
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice read',
    access: 'signed-in',
    input: byId,
    output: notice,
  },
  markAllRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark your whole inbox read',
    access: 'signed-in',
    input: nothing,
    output: nothing,
  },
} satisfies Routes;

/** The ways, beyond the inbox, in which a notice reaches a person. */
export const CHANNELS = ['alert', 'email'] as const;
export type Channel = (typeof CHANNELS)[number];

const alertSettings = z.record(topic, z.record(z.enum(CHANNELS), z.boolean()));
export type AlertChoices = z.output<typeof alertSettings>;

export const alertRoutes = {
  read: {
    method: 'GET',
    path: '/me/alerts',
    summary: 'Read which topics reach you by alert and by e-mail',
    access: 'signed-in',
    input: nothing,
    output: alertSettings,
  },
  set: {
    method: 'PATCH',
    path: '/me/alerts',
    summary: 'Turn alerts or e-mail on or off for one topic',
    access: 'signed-in',
    input: z.object({ topic, channel: z.enum(CHANNELS), enabled: z.boolean() }),
    output: alertSettings,
  },
  unsubscribe: {
    method: 'POST',
    path: '/unsubscribe',
    summary: "Turn off a topic's e-mail with the signed link of one of its mails",
    access: 'anyone',
    input: z.object({ user_id: id, topic, signature: text(100) }),
    output: nothing,
    ignoresBody: true,
  },
  registerPush: {
    method: 'PUT',
    path: '/me/push-token',
    summary: 'Register this device for push until it signs out; null says that push is denied',
    access: 'signed-in',
    input: z.object({ token: text(1000).nullable() }),
    output: nothing,
  },
} satisfies Routes;

const phoneNumber = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/\(0\)|[\s().-]/g, '').replace(/^00/, '+'))
  .regex(z.regexes.e164, 'Enter the number with its country code, like +351 912 345 678.');

const phone = z.object({
  offered: z.boolean().describe('Whether this server can send SMS'),
  number: z.string().nullable().describe('The verified number that also gets your sign-in codes'),
});

export const phoneRoutes = {
  read: {
    method: 'GET',
    path: '/me/phone',
    summary: 'Read the phone number that gets your sign-in codes',
    access: 'signed-in',
    input: nothing,
    output: phone,
  },
  requestCode: {
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Send a code by SMS to a number that you want to add',
    access: 'signed-in',
    input: z.object({ number: phoneNumber }),
    output: nothing,
  },
  verify: {
    method: 'PUT',
    path: '/me/phone',
    summary: 'Add a number with the code that it was sent',
    access: 'signed-in',
    input: z.object({ number: phoneNumber, code: text(20) }),
    output: phone,
  },
  remove: {
    method: 'DELETE',
    path: '/me/phone',
    summary: 'Stop getting sign-in codes by SMS',
    access: 'signed-in',
    input: nothing,
    output: phone,
  },
} satisfies Routes;
