import { z } from 'zod';
import { LIMITS } from '../limits';
import { checkPeriod } from '../rules/dates';
import { APPLICATION_STATUSES, JOB_STATUSES, STAGES } from '../rules/stages';
import {
  byId,
  byRule,
  city,
  date,
  flag,
  id,
  ids,
  instant,
  optionalText,
  page,
  paging,
  text,
  wholeNumber,
} from './fields';
import type { Routes } from './route';
import { fit, requiredSkill, requiredSkills } from './skills';

export const job = z.object({
  id,
  company_id: id,
  title: z.string(),
  description: z.string(),
  city: z.string(),
  remote: z.boolean(),
  start_date: z.string(),
  end_date: z.string().nullable(),
  openings: z.number(),
  filled: z.number(),
  status: z.enum(JOB_STATUSES),
  skills: z.array(requiredSkill),
  pool_ids: z.array(id),
});
export type Job = z.output<typeof job>;

const funnel = z.record(z.enum(STAGES), z.number());
export type Funnel = z.output<typeof funnel>;

const forItsReader = {
  company_name: z.string(),
  fit: fit.optional().describe('For talent'),
  application: z
    .enum(APPLICATION_STATUSES)
    .nullish()
    .describe('For talent: where they stand, if they applied'),
  funnel: funnel.optional().describe('For staff: how many people are at each stage'),
};

const listedJob = job.omit({ description: true, pool_ids: true, skills: true }).extend(forItsReader);
export type ListedJob = z.output<typeof listedJob>;

const named = z.object({ id, name: z.string() });

const jobDetail = job.extend({
  ...forItsReader,
  published_at: instant.nullable(),
  pools: z.array(named).describe('Those of its pools that the caller is in'),
  contact: named.nullable(),
});
export type JobDetail = z.output<typeof jobDetail>;

const jobFilters = z.object({
  q: optionalText(100).optional().describe('Words of the title, city, skills or description'),
  pool_id: id.optional(),
  city: city.optional(),
  remote: flag.optional(),
  status: z.enum(JOB_STATUSES).optional().describe('For staff; talent see only open jobs'),
});
export type JobFilters = z.output<typeof jobFilters>;

const jobFields = z.object({
  title: text(120),
  description: optionalText(10_000),
  city,
  remote: z.boolean(),
  start_date: date,
  end_date: date.nullable().default(null),
  openings: wholeNumber(1, 10_000),
  skills: requiredSkills,
  pool_ids: ids(LIMITS.targetPools),
  contact_id: id.optional().describe('The colleague whom talent write to; by default the author'),
});

export const jobRoutes = {
  list: {
    method: 'GET',
    path: '/jobs',
    summary: "List your company's jobs, newest first or, as talent, the open jobs of your pools by fit",
    access: 'any-role',
    input: jobFilters.extend(paging),
    output: page(listedJob),
  },
  get: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Read a job',
    access: 'any-role',
    input: byId,
    output: jobDetail,
  },
  create: {
    method: 'POST',
    path: '/jobs',
    summary: 'Write a job as a draft',
    access: 'staff',
    input: jobFields.transform(byRule(checkPeriod)),
    output: job,
  },
  publish: {
    method: 'POST',
    path: '/jobs/:id/publish',
    summary: 'Open a draft to the members of its pools',
    access: 'staff',
    input: byId,
    output: job,
  },
} satisfies Routes;
