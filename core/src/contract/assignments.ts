import { z } from 'zod';
import { ASSIGNMENT_STATUSES, END_CHANGES } from '../rules/assignments';
import {
  byId,
  date,
  decimal,
  id,
  ids,
  optionalText,
  page,
  paging,
  storedId,
  timeZone,
  typedNumber,
} from './fields';
import { currency } from './money';
import { datedRate, overtime } from './pay-terms';
import type { Routes } from './route';

export const assignment = z.object({
  id: storedId,
  job_id: storedId,
  job_title: z.string(),
  company_id: storedId,
  company_name: z.string(),
  talent_id: storedId,
  talent_name: z.string(),
  approver_id: storedId,
  approver_name: z.string(),
  start_date: z.string(),
  end_date: z.string(),
  /** The rate agreed at the hire. `rateOn` gives the one that holds on a date. */
  hourly_rate: decimal,
  rates: z.array(datedRate),
  overtime: overtime.nullable(),
  currency: z.string(),
  time_zone: z.string(),
  week_starts_on: z.number(),
  status: z.enum(ASSIGNMENT_STATUSES),
  is_frozen: z
    .boolean()
    .describe('Its talent was deleted or its company closed, so it accepts no entries or date changes'),
});
export type Assignment = z.output<typeof assignment>;

/** What a hire settles. `checkTerms` holds the rules between these fields. */
export const assignmentTerms = z.object({
  start_date: date,
  end_date: date,
  hourly_rate: typedNumber,
  currency,
  approver_id: id,
  time_zone: timeZone.optional(),
});

export const assignmentChanges = assignmentTerms.pick({
  start_date: true,
  end_date: true,
  approver_id: true,
});

/** The input and the output of a change to many assignments. */
export const byAssignmentIds = z.object({ assignment_ids: ids().min(1) });
export const changedCount = z.object({ changed: z.number() });

export const assignmentRoutes = {
  list: {
    method: 'GET',
    path: '/assignments',
    summary:
      "List your own assignments or your company's, the latest end first or, of those that have not ended, the next",
    access: 'any-role',
    input: z.object({
      status: z.enum(ASSIGNMENT_STATUSES).optional(),
      job_id: id.optional(),
      approver_id: id.optional(),
      talent_id: id.optional(),
      q: optionalText(100).optional().describe("Part of the talent's name"),
      ...paging,
    }),
    output: page(assignment),
  },
  get: {
    method: 'GET',
    path: '/assignments/:id',
    summary: 'Read an assignment',
    access: 'any-role',
    input: byId,
    output: assignment,
  },
  update: {
    method: 'PATCH',
    path: '/assignments/:id',
    summary: "Change an assignment's dates or approver",
    access: 'staff',
    input: assignmentChanges.partial().extend({ id }),
    output: assignment,
  },
  changeEnds: {
    method: 'POST',
    path: '/assignments/ends',
    summary: 'Extend many assignments to a date, or end them by it; if one is refused, none changes',
    access: 'staff',
    input: byAssignmentIds.extend({ change: z.enum(END_CHANGES), end_date: date }),
    output: changedCount,
  },
  changeApprovers: {
    method: 'POST',
    path: '/assignments/approvers',
    summary: 'Give many assignments, with their waiting entries, to one approver',
    access: 'staff',
    input: byAssignmentIds.extend({ approver_id: id }),
    output: changedCount,
  },
  overlaps: {
    method: 'POST',
    path: '/assignments/overlaps',
    summary: 'List the assignments that these people have with your company on any of these days',
    access: 'staff',
    input: z.object({ talent_ids: ids(), start_date: date, end_date: date, ...paging }),
    output: page(assignment),
  },
} satisfies Routes;
