import { z } from 'zod';
import { ASSIGNMENT_STATUSES } from '../rules/assignments';
import { byId, date, decimal, id, page, paging, timeZone, typedNumber } from './fields';
import { currency } from './money';
import { datedRate, overtime } from './pay-terms';
import type { Routes } from './route';

export const assignment = z.object({
  id,
  job_id: id,
  job_title: z.string(),
  company_id: id,
  company_name: z.string(),
  talent_id: id,
  talent_name: z.string(),
  approver_id: id,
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

export const assignmentRoutes = {
  list: {
    method: 'GET',
    path: '/assignments',
    summary: "List your own assignments or your company's, the latest end first",
    access: 'any-role',
    input: z.object(paging),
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
} satisfies Routes;
