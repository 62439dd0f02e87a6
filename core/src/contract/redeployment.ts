import { z } from 'zod';
import { PLACED_AGAIN_DAYS, ROLL_OFF_DAYS } from '../rules/redeployment';
import { STAGES } from '../rules/stages';
import { nothing, page, paging, storedId } from './fields';
import type { Routes } from './route';
import { fit } from './skills';

const suggestedJob = z.object({
  id: storedId,
  title: z.string(),
  start_date: z.string(),
  fit: fit.describe('Counts the person as available on the day after their end'),
  stage: z.enum(STAGES).nullable().describe("Where they stand, if they are in the job's pipeline"),
});
export type SuggestedJob = z.output<typeof suggestedJob>;

const rollOff = z.object({
  assignment_id: storedId,
  job_title: z.string(),
  talent_id: storedId,
  talent_name: z.string(),
  end_date: z.string(),
  days_left: z.number().describe("From today in the assignment's own zone"),
  jobs: z.array(suggestedJob),
});
export type RollOff = z.output<typeof rollOff>;

export const redeploymentRoutes = {
  list: {
    method: 'GET',
    path: '/redeployment',
    summary: `List the people whose last assignment with you ends within ${ROLL_OFF_DAYS} days, with their best open jobs`,
    access: 'staff',
    input: z.object(paging),
    output: page(rollOff),
  },
  summary: {
    method: 'GET',
    path: '/redeployment/summary',
    summary: 'Count the people who are rolling off, and those who were placed again',
    access: 'staff',
    input: nothing,
    output: z.object({
      rolling_off: z.number(),
      finished: z
        .number()
        .describe(`People who finished an assignment in the last ${PLACED_AGAIN_DAYS} days`),
      placed_again: z.number().describe('Those of them who have had a later one'),
    }),
  },
} satisfies Routes;
