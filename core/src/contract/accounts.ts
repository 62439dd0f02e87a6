import { z } from 'zod';
import { ROLES } from '../rules/access';
import { city, email, id, instant, nothing, personName } from './fields';
import type { Routes } from './route';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const RESEND_SECONDS = 60;

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A user as only they see themselves. */
export const user = z.object({
  id,
  email: z.string().nullable(),
  role: z.enum(ROLES).nullable(),
  company_id: id.nullable(),
  display_name: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  created_at: instant,
});
export type User = z.output<typeof user>;

export const session = z.object({ access_token: z.string(), user });
export type Session = z.output<typeof session>;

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
} satisfies Routes;
