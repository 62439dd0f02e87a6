import { z } from 'zod';
import { nothing, storedId } from './fields';
import type { Routes } from './route';

/** The upper bound of each count, which keeps the cost of `GET /home` independent of the backlog size. */
export const MAX_PENDING_COUNT = 100;

const pendingCount = z.number().describe(`${MAX_PENDING_COUNT} stands for that many or more`);

const home = z.object({
  requests: pendingCount,
  requests_pool_id: storedId.nullable().describe('The pool whose request to join has waited longest'),
  applicants: pendingCount,
  approvals: pendingCount,
  first_steps: z
    .object({ pool: z.boolean(), members: z.boolean(), job: z.boolean(), hire: z.boolean() })
    .describe('Which of these the company has'),
});
export type Home = z.output<typeof home>;

export const homeRoutes = {
  get: {
    method: 'GET',
    path: '/home',
    summary: 'Count what waits for you: requests to join, new applicants and entries to approve',
    access: 'staff',
    input: nothing,
    output: home,
  },
} satisfies Routes;
