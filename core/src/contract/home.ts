import { z } from 'zod';
import { id, nothing } from './fields';
import type { Routes } from './route';

/** Counting stops here, so that Home costs the same however much is waiting. */
export const MOST_COUNTED = 100;

const waiting = z.number().describe(`${MOST_COUNTED} stands for that many or more`);

const home = z.object({
  requests: waiting,
  requests_pool_id: id.nullable().describe('The pool whose request to join has waited longest'),
  applicants: waiting,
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
