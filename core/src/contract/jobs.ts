import { z } from 'zod';
import { LIMITS } from '../limits';
import { checkPeriod } from '../rules/dates';
import { JOB_STATUSES } from '../rules/stages';
import { byId, byRule, city, date, id, ids, optionalText, text, wholeNumber } from './fields';
import type { Routes } from './route';
import { requiredSkill, requiredSkills } from './skills';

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
});

export const jobRoutes = {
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
