import { z } from 'zod';
import { LIMITS } from '../limits';
import { byId, city, date, id, nothing, optionalText, personName, text, wholeNumber } from './fields';
import { fileUrl } from './files';
import type { Routes } from './route';
import { skillLevel, skillList, skillName } from './skills';

export const EMPLOYMENT_STATUSES = ['employed', 'unemployed', 'contracting', 'student'] as const;

export const profile = z.object({
  user_id: id,
  display_name: z.string(),
  city: z.string(),
  employment_status: z.enum(EMPLOYMENT_STATUSES),
  headline: z.string(),
  available_from: z.string().nullable(),
  hours_per_week: z.number(),
  remote_ok: z.boolean(),
  skills: z.array(z.object({ name: z.string(), level: z.number() })),
  certifications: z.array(
    z.object({
      id,
      name: z.string(),
      issuer: z.string(),
      expires_on: z.string().nullable(),
      file_url: z.string().nullable(),
      expired: z.boolean(),
    }),
  ),
});
export type Profile = z.output<typeof profile>;
export type Certification = Profile['certifications'][number];

/** All that members of a pool see of each other. */
const peer = profile.pick({ user_id: true, display_name: true, headline: true, city: true });
export type Peer = z.output<typeof peer>;

const certificationInput = z.object({
  name: skillName,
  issuer: text(100),
  expires_on: date.nullable().default(null),
  file_url: fileUrl.nullable().default(null),
});

const typedSoFar = z.object({ q: text(100) });
const spellings = z.object({ names: z.array(z.string()) });

export const profileRoutes = {
  mine: {
    method: 'GET',
    path: '/me/profile',
    summary: 'Read your profile',
    access: 'talent',
    input: nothing,
    output: profile,
  },
  save: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Save your profile; the first save makes you talent',
    access: 'signed-in',
    input: z.object({
      display_name: personName,
      city,
      employment_status: z.enum(EMPLOYMENT_STATUSES),
      headline: optionalText(120).default(''),
      available_from: date.nullable().default(null),
      hours_per_week: wholeNumber(0, 80),
      remote_ok: z.boolean(),
      skills: skillList(z.object({ name: skillName, level: skillLevel }), LIMITS.profileSkills),
      certifications: z
        .array(certificationInput)
        .max(LIMITS.certifications)
        .optional()
        .describe('Left out, they stay as they are'),
    }),
    output: profile,
  },
  get: {
    method: 'GET',
    path: '/talent/:id',
    summary:
      'Read what you may see of a person: staff get the profile, pool members the name, headline and city',
    access: 'any-role',
    input: byId,
    output: z.union([profile, peer]),
  },
  suggestSkills: {
    method: 'GET',
    path: '/suggestions/skills',
    summary: 'Complete a skill with spellings that are already in use',
    access: 'signed-in',
    input: typedSoFar,
    output: spellings,
  },
  suggestCities: {
    method: 'GET',
    path: '/suggestions/cities',
    summary: 'Complete a city with spellings that are already in use',
    access: 'signed-in',
    input: typedSoFar,
    output: spellings,
  },
} satisfies Routes;
