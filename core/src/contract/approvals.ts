import { z } from 'zod';
import { checkDecision, checkSelection, DECISIONS } from '../rules/approvals';
import { checkPeriod } from '../rules/dates';
import { expense, timeEntry } from './entries';
import {
  byId,
  byRule,
  date,
  decimal,
  flag,
  id,
  ids,
  instant,
  nothing,
  optionalText,
  page,
  paging,
  sentInstant,
  storedId,
} from './fields';
import type { Routes } from './route';

const inQueue = {
  talent_id: storedId,
  talent_name: z.string(),
  job_title: z.string(),
  week_starts_on: z.number(),
  since: instant.describe('When it was submitted or, if it is approved, when that was'),
};

const queuedEntry = z.discriminatedUnion('kind', [
  timeEntry.extend({
    ...inQueue,
    kind: z.literal('time'),
    day_hours: decimal.describe("The person's submitted and approved hours for the company on that day"),
  }),
  expense.extend({
    ...inQueue,
    kind: z.literal('expense'),
    likely_duplicate: z
      .boolean()
      .describe('The person has claimed the same amount on that day, or with that receipt'),
  }),
]);
export type QueuedEntry = z.output<typeof queuedEntry>;

const substitute = z.object({
  id: storedId,
  approver_id: storedId,
  approver_name: z.string(),
  substitute_id: storedId,
  substitute_name: z.string(),
  start_date: z.string(),
  end_date: z.string(),
});
export type Substitute = z.output<typeof substitute>;

const selection = z.object({ time_entry_ids: ids().default([]), expense_ids: ids().default([]) });
export type Selection = z.output<typeof selection>;

const reason = optionalText(500);
export const withReason = z.object({ reason: reason.min(1, 'A reason is required.') });

const changed = z.object({ changed: z.number().describe('How many entries were not in that state already') });

export const approvalRoutes = {
  list: {
    method: 'GET',
    path: '/approvals',
    summary:
      'List the entries that you may decide, the longest wait first, or the approvals that you may still undo',
    access: 'staff',
    input: z.object({
      status: z.enum(['submitted', 'approved']).default('submitted'),
      own: flag.default(false).describe('For an admin: only where they are the approver or the substitute'),
      assignment_id: id.optional(),
      job_id: id.optional(),
      name: optionalText(100).optional().describe("How the words of the person's name begin"),
      ...paging,
    }),
    output: page(queuedEntry),
  },
  decide: {
    method: 'POST',
    path: '/approvals',
    summary: 'Approve or reject entries, all of them or none',
    access: 'staff',
    input: selection
      .extend({
        decision: z.enum(DECISIONS),
        reason: reason.nullish(),
        latest_since: sentInstant
          .optional()
          .describe(
            'The latest `since` of the entries as you saw them: one that has changed after it answers 409',
          ),
      })
      .transform(byRule(checkDecision)),
    output: changed,
  },
  undo: {
    method: 'POST',
    path: '/approvals/undo',
    summary: 'Put approved entries that are in no pay run back to submitted',
    access: 'staff',
    input: selection.extend(withReason.shape).transform(byRule(checkSelection)),
    output: changed,
  },
  substitutes: {
    method: 'GET',
    path: '/substitutes',
    summary: "List your company's present and coming substitute approvers",
    access: 'staff',
    input: z.object(paging),
    output: page(substitute),
  },
  addSubstitute: {
    method: 'POST',
    path: '/substitutes',
    summary: 'Let a colleague decide your entries for a range of dates; an admin may do so for any approver',
    access: 'staff',
    input: z
      .object({ approver_id: id.optional(), substitute_id: id, start_date: date, end_date: date })
      .transform(byRule(checkPeriod)),
    output: substitute,
  },
  removeSubstitute: {
    method: 'DELETE',
    path: '/substitutes/:id',
    summary: 'End a substitution',
    access: 'staff',
    input: byId,
    output: nothing,
  },
} satisfies Routes;
