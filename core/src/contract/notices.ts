import { z } from 'zod';
import { id, instant, page, paging } from './fields';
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

export const notice = z.object({
  id,
  topic: z.enum(NOTICE_TOPICS),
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
} satisfies Routes;
