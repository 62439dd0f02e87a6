import { z } from 'zod';
import { STAGE_SHOWN } from '../rules/applications';
import { APPLICATION_STATUSES } from '../rules/stages';
import { byId, flag, instant, nothing, page, paging, storedId } from './fields';
import { job } from './jobs';
import type { Routes } from './route';

/** A pipeline entry as its talent may see it. */
const application = z.object({
  id: storedId,
  job_id: storedId,
  talent_id: storedId,
  stage: z.enum(STAGE_SHOWN),
  status: z.enum(APPLICATION_STATUSES),
  fit_score: z.number(),
  updated_at: instant.describe('The last change that the talent may know of'),
  company_name: z.string(),
  job: job.pick({ title: true, city: true, remote: true, start_date: true, end_date: true, status: true }),
});
export type Application = z.output<typeof application>;

export const applicationRoutes = {
  list: {
    method: 'GET',
    path: '/me/applications',
    summary: 'List the jobs that you applied to or were offered, latest change first',
    access: 'talent',
    input: z.object({
      offers: flag.optional().describe('Only offers for jobs that are still open'),
      ...paging,
    }),
    output: page(application),
  },
  expressInterest: {
    method: 'POST',
    path: '/jobs/:id/interest',
    summary: "Enter an open job's pipeline as interested",
    access: 'talent',
    input: byId,
    output: application,
  },
  withdraw: {
    method: 'DELETE',
    path: '/jobs/:id/interest',
    summary: 'Withdraw from a job that you are not hired for',
    access: 'talent',
    input: byId,
    output: nothing,
  },
} satisfies Routes;
