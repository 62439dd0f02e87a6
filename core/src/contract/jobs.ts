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
  nothing,
  optionalText,
  page,
  paging,
  storedId,
  text,
  wholeNumber,
} from './fields';
import type { Routes } from './route';
import { fit, requiredSkill, requiredSkills, skillLevel, skillName } from './skills';

export const job = z.object({
  id: storedId,
  company_id: storedId,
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
  pool_ids: z.array(storedId),
  revision: z.number().describe('Goes up with each edit'),
});
export type Job = z.output<typeof job>;

export const funnel = z.record(z.enum(STAGES), z.number());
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

const listedJob = job
  .omit({ description: true, pool_ids: true, skills: true, revision: true })
  .extend(forItsReader);
export type ListedJob = z.output<typeof listedJob>;

const named = z.object({ id: storedId, name: z.string() });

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
  applicants: flag.optional().describe('For staff: only jobs with someone at the stage "interested"'),
  exclude_decided: flag.optional().describe('For talent: omit jobs for which they are hired or not selected'),
  gap_skill: skillName
    .optional()
    .describe('For talent: only jobs for which they lack nothing but this skill'),
  gap_level: skillLevel
    .optional()
    .describe('With `gap_skill`: only jobs that need it at this level or lower'),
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

export const jobInput = jobFields.transform(byRule(checkPeriod));

const skillGap = requiredSkill.extend({
  jobs: z.number().describe('How many open jobs this level of the skill would complete'),
});
export type SkillGap = z.output<typeof skillGap>;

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
    input: jobInput,
    output: job,
  },
  update: {
    method: 'PUT',
    path: '/jobs/:id',
    summary: 'Rewrite a job that is not closed',
    access: 'staff',
    input: jobFields
      .extend({ id, revision: z.int().optional().describe('The revision that you edited') })
      .transform(byRule(checkPeriod)),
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
  close: {
    method: 'POST',
    path: '/jobs/:id/close',
    summary: 'Stop showing a job and hiring for it',
    access: 'staff',
    input: byId,
    output: job,
  },
  duplicate: {
    method: 'POST',
    path: '/jobs/:id/duplicate',
    summary: 'Copy a job, without its pipeline, as a new draft',
    access: 'staff',
    input: byId,
    output: job,
  },
  remove: {
    method: 'DELETE',
    path: '/jobs/:id',
    summary: 'Delete a draft',
    access: 'staff',
    input: byId,
    output: nothing,
  },
  skillGaps: {
    method: 'GET',
    path: '/me/skill-gaps',
    summary: 'List each skill or level that is all you lack for some open jobs, most jobs first',
    access: 'talent',
    input: z.object(paging),
    output: page(skillGap),
  },
} satisfies Routes;
