import { z } from 'zod';
import { oneWeek } from './entries';
import { ids, page, paging, storedId } from './fields';
import type { Routes } from './route';

const assignmentWeek = z.object({ assignment_id: storedId, week_start: z.string() });

const missingWeek = assignmentWeek.extend({
  talent_id: storedId,
  talent_name: z.string(),
  job_title: z.string(),
  nudged_today: z.boolean(),
});
export type MissingWeek = z.output<typeof missingWeek>;

export const missingTimeRoutes = {
  list: {
    method: 'GET',
    path: '/missing-time',
    summary: 'List the assignments with no submitted hours in the previous week',
    access: 'staff',
    input: z.object(paging),
    output: page(missingWeek),
  },
  sendNudges: {
    method: 'POST',
    path: '/missing-time/nudges',
    summary: "Ask for last week's hours, at most once a day for an assignment",
    access: 'staff',
    input: z.object({ assignment_ids: ids().min(1) }),
    output: z.object({ sent_count: z.number() }),
  },
  listNotWorked: {
    method: 'GET',
    path: '/me/weeks-not-worked',
    summary: 'List the weeks that you marked as not worked, the latest first',
    access: 'talent',
    input: z.object(paging),
    output: page(assignmentWeek),
  },
  markNotWorked: {
    method: 'PUT',
    path: '/assignments/:id/not-worked',
    summary: 'Mark a week as not worked, or clear the mark',
    access: 'talent',
    input: oneWeek.extend({ not_worked: z.boolean() }),
    output: assignmentWeek.extend({ not_worked: z.boolean() }),
  },
} satisfies Routes;
