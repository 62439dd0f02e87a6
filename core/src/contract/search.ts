import { z } from 'zod';
import { LIMITS } from '../limits';
import { date, id, ids, nothing, optionalText, page, paging, storedId } from './fields';
import type { Routes } from './route';
import { fit, requiredSkill, requiredSkills } from './skills';
import { STAGES } from '../rules/stages';

const match = z.object({
  talent_id: storedId,
  display_name: z.string(),
  headline: z.string(),
  city: z.string(),
  available_from: z.string().nullable(),
  top_skills: z
    .array(z.string())
    .describe('Their highest-level skills, among the required ones if there are any'),
  invited: z.boolean().describe('Imported by the company, and not yet a member'),
  worked_with_us: z.boolean(),
  stage: z.enum(STAGES).nullable().describe("Their stage in the job's pipeline"),
  fit,
});
export type Match = z.output<typeof match>;

const skillSupply = requiredSkill.extend({
  openings: z.number().describe('Unfilled openings of the open jobs that need it'),
  available: z.number().describe('People in the pools who have it and are available today'),
});
export type SkillSupply = z.output<typeof skillSupply>;

export const searchRoutes = {
  search: {
    method: 'POST',
    path: '/talent/search',
    summary: "Rank the people in your company's pools for a job, or for skills, a date and a city",
    access: 'staff',
    input: z.object({
      job_id: id.nullish(),
      skills: requiredSkills.default([]),
      available_by: date.nullish(),
      city: optionalText(100).nullish(),
      remote: z.boolean().default(false),
      pool_id: id.nullish(),
      name: optionalText(100).optional(),
      worked_with_us: z.boolean().default(false),
      ...paging,
    }),
    output: page(match),
  },
  count: {
    method: 'POST',
    path: '/talent/count',
    summary: 'Count the people in some pools, or in all, who meet every skill',
    access: 'staff',
    input: z.object({ skills: requiredSkills, pool_ids: ids(LIMITS.targetPools).default([]) }),
    output: z.object({ qualified: z.number(), members: z.number() }),
  },
  poolHealth: {
    method: 'GET',
    path: '/pool-health',
    summary: 'Compare the skills that open jobs need with the people who have them, shortages first',
    access: 'staff',
    input: nothing,
    output: z.object({
      skills: z.array(skillSupply),
      needed: z.number().describe('How many skills the open jobs need in all; the scarcest are listed'),
    }),
  },
} satisfies Routes;
