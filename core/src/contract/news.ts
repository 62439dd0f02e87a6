import { z } from 'zod';
import { LIMITS } from '../limits';
import { byId, id, ids, instant, nothing, page, paging, storedId, text } from './fields';
import { fileUrl } from './files';
import type { Routes } from './route';

export const LONGEST_POST = 10_000;

const newsPost = z.object({
  id: storedId,
  company_id: storedId,
  company_name: z.string(),
  title: z.string(),
  body: z.string(),
  image_url: z.string().nullable(),
  pool_ids: z.array(storedId).describe('Talent get only the pools that they are in'),
  pool_names: z.array(z.string()),
  pinned: z.boolean(),
  unread: z.boolean().describe('Always false for staff'),
  revision: z.number().describe('Goes up with each edit'),
  published_at: instant.nullable(),
});
export type NewsPost = z.output<typeof newsPost>;

export const postFields = z.object({
  title: text(160),
  body: text(LONGEST_POST),
  image_url: fileUrl.nullable().default(null),
  pool_ids: ids(LIMITS.targetPools),
});

const onePost = { access: 'staff', input: byId, output: newsPost } as const;

export const newsRoutes = {
  list: {
    method: 'GET',
    path: '/news',
    summary: 'List the posts of your pools, pinned and then newest first; staff get drafts too',
    access: 'any-role',
    input: z.object({ pool_id: id.optional(), status: z.enum(['published', 'draft']).optional(), ...paging }),
    output: page(newsPost),
  },
  create: {
    ...onePost,
    method: 'POST',
    path: '/news',
    summary: 'Write a post as a draft',
    input: postFields,
  },
  get: { ...onePost, method: 'GET', path: '/news/:id', summary: 'Read a post', access: 'any-role' },
  update: {
    ...onePost,
    method: 'PUT',
    path: '/news/:id',
    summary: 'Edit a post; nobody who was told of it is told again',
    input: postFields.extend({ id, revision: z.int().optional().describe('The revision that you edited') }),
  },
  publish: {
    ...onePost,
    method: 'POST',
    path: '/news/:id/publish',
    summary: 'Publish a post and tell the members of its pools',
  },
  takeDown: {
    ...onePost,
    method: 'DELETE',
    path: '/news/:id/publish',
    summary: 'Make a post a draft again and withdraw its notices',
  },
  pin: {
    ...onePost,
    method: 'PUT',
    path: '/news/:id/pin',
    summary: 'Pin a published post to the top of the feed, or unpin it',
    input: z.object({ id, pinned: z.boolean() }),
  },
  remove: { ...onePost, method: 'DELETE', path: '/news/:id', summary: 'Delete a draft', output: nothing },
  markRead: {
    method: 'POST',
    path: '/news/:id/read',
    summary: 'Record that you have read a post',
    access: 'talent',
    input: byId,
    output: nothing,
  },
  readership: {
    method: 'GET',
    path: '/news/:id/readership',
    summary: 'Count the members who were told of a post, and those who read it',
    access: 'staff',
    input: byId,
    output: z.object({ reached: z.number(), read: z.number() }),
  },
} satisfies Routes;
