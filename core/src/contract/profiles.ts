import { z } from 'zod';
import { LIMITS } from '../limits';
import { OFFER_REASONS } from '../rules/availability';
import {
  byId,
  city,
  date,
  decimal,
  id,
  nothing,
  optionalText,
  page,
  paging,
  personName,
  storedId,
  text,
  wholeNumber,
} from './fields';
import { fileUrl } from './files';
import type { Routes } from './route';
import { skillLevel, skillList, skillName } from './skills';

export const EMPLOYMENT_STATUSES = ['employed', 'unemployed', 'contracting', 'student'] as const;
export const MAX_HOURS_PER_WEEK = 80;

export const headline = optionalText(LIMITS.headlineCharacters);

export const profile = z.object({
  user_id: storedId,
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
      id: storedId,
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

const workRecord = z.object({
  hours: decimal.describe('The approved hours of the assignments that are listed'),
  assignments: z
    .array(
      z.object({
        id: storedId,
        job_title: z.string(),
        company_name: z.string(),
        start_date: z.string(),
        end_date: z.string(),
        hours: decimal,
      }),
    )
    .describe('For staff, only those with their own company'),
  skills: z.array(z.object({ name: z.string(), hours: decimal })),
  shared: z.boolean().describe('The person lets staff see their totals by skill across all employers'),
});
export type WorkRecord = z.output<typeof workRecord>;

const availabilityOffer = z.object({
  available_from: z.string(),
  reason: z.enum(OFFER_REASONS),
  job_title: z.string(),
  end_date: z.string(),
});

const expiringCertification = z.object({
  id: storedId,
  talent_id: storedId,
  talent_name: z.string(),
  name: z.string(),
  expires_on: z.string(),
  expired: z.boolean(),
});
export type ExpiringCertification = z.output<typeof expiringCertification>;

const cvSuggestions = z.object({
  headline: z.string().nullable(),
  skills: z.array(z.object({ name: z.string() })),
  certifications: z.array(
    profile.shape.certifications.element.pick({ name: true, issuer: true, expires_on: true }),
  ),
});
export type CvSuggestions = z.output<typeof cvSuggestions>;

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
      headline: headline.default(''),
      available_from: date.nullable().default(null),
      hours_per_week: wholeNumber(0, MAX_HOURS_PER_WEEK),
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
  update: {
    method: 'PATCH',
    path: '/me/profile',
    summary: 'Change your available-from date, or whether employers see your total hours by skill',
    access: 'talent',
    input: z.object({ available_from: date.nullable(), shares_work_record: z.boolean() }).partial(),
    output: profile,
  },
  parseCv: {
    method: 'POST',
    path: '/me/cv',
    summary: 'Find a headline, skills and certifications in a PDF or DOCX, which is not kept',
    access: 'signed-in',
    uploadLimit: LIMITS.uploadBytes,
    input: nothing,
    output: cvSuggestions,
  },
  workRecord: {
    method: 'GET',
    path: '/me/work-record',
    summary: 'Read your approved hours, by assignment and by skill',
    access: 'talent',
    input: nothing,
    output: workRecord,
  },
  availabilityOffer: {
    method: 'GET',
    path: '/me/availability-offer',
    summary: 'Read the available-from date that your assignments suggest, if your profile says otherwise',
    access: 'talent',
    input: nothing,
    output: z.object({ offer: availabilityOffer.nullable() }),
  },
  declineAvailabilityOffer: {
    method: 'DELETE',
    path: '/me/availability-offer',
    summary: 'Keep your available-from date as it is',
    access: 'talent',
    input: nothing,
    output: nothing,
  },
  expiringCertifications: {
    method: 'GET',
    path: '/expiring-certifications',
    summary: 'List the certifications of people on your assignments that are about to expire, or just have',
    access: 'staff',
    input: z.object({ assignment_id: id.optional(), ...paging }),
    output: page(expiringCertification),
  },
  get: {
    method: 'GET',
    path: '/talent/:id',
    summary:
      'Read what you may see of a person: staff get the profile, pool members the name, headline and city',
    access: 'any-role',
    input: byId,
    output: z.union([
      profile.extend({
        work_record: workRecord,
        invited: z.boolean().describe('An imported record, whose `employment_status` is a default'),
      }),
      peer,
    ]),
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
