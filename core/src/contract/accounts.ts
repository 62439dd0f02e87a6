import { z } from 'zod';
import { ROLES } from '../rules/access';
import { byId, city, email, id, instant, nothing, page, paging, personName, storedId } from './fields';
import type { Routes } from './route';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;

/** Replaces `display_name` when an account is deleted. */
export const DELETED_NAME = 'Deleted user';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A user as only they see themselves. */
export const user = z.object({
  id: storedId,
  email: z.string().nullable(),
  role: z.enum(ROLES).nullable(),
  company_id: storedId.nullable(),
  display_name: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  created_at: instant,
});
export type User = z.output<typeof user>;

export const session = z.object({ access_token: z.string(), user });
export type Session = z.output<typeof session>;

const device = z.object({
  id: storedId,
  name: z.string(),
  is_phone: z.boolean(),
  is_current: z.boolean(),
  last_used_at: instant,
});
export type Device = z.output<typeof device>;

export const succession = z.object({
  successor_id: id.nullish().describe('The colleague who takes over from a member of staff who leaves'),
});
export type Succession = z.output<typeof succession>;

export const accountRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a sign-in code to an address',
    access: 'anyone',
    input: z.object({ email }),
    output: nothing,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a sign-in code for a token, creating the account if it is new',
    access: 'anyone',
    input: z.object({ email, code: z.string().trim().min(1).max(20) }),
    output: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this token',
    access: 'signed-in',
    input: nothing,
    output: nothing,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'Read your account',
    access: 'signed-in',
    input: nothing,
    output: user,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name, city or coordinates; null coordinates erase them',
    access: 'signed-in',
    input: z
      .object({ display_name: personName, city, lat: latitude.nullable(), lng: longitude.nullable() })
      .partial()
      .refine(({ lat, lng }) => typeof lat === typeof lng, {
        path: ['lat'],
        error: 'Give the latitude and the longitude together.',
      }),
    output: user,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account; staff hand over first, and the last of them closes the company',
    access: 'signed-in',
    input: succession,
    output: nothing,
  },
  previewDeletion: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'Count the work that deleting your account would end or lose',
    access: 'talent',
    input: nothing,
    output: z.object({
      running_assignments: z.number(),
      waiting_entries: z.number(),
      unsubmitted_entries: z.number().describe('Drafts and rejected entries'),
    }),
  },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download your data as JSON, with the files that you uploaded',
    access: 'signed-in',
    input: nothing,
    output: { contentType: 'application/zip' },
  },
  devices: {
    method: 'GET',
    path: '/me/devices',
    summary: 'List the devices on which you are signed in',
    access: 'signed-in',
    input: z.object(paging),
    output: page(device),
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'Sign one of your devices out',
    access: 'signed-in',
    input: byId,
    output: nothing,
  },
} satisfies Routes;
