import { z } from 'zod';
import { EARNING_PERIODS, EARNING_STAGES } from '../rules/earnings';
import { checkOvertime } from '../rules/pay-terms';
import { LINE_KINDS } from '../rules/settlement';
import { assignment, byAssignmentIds, changedCount } from './assignments';
import { byId, byRule, date, id, instant, nothing, page, paging, storedId, typedNumber } from './fields';
import { namedPayLine, payLine, totals } from './reports';
import { csv, type Routes } from './route';

const payRun = z.object({
  id,
  number: z.number(),
  through: z.string(),
  closed_at: instant,
  closed_by_name: z.string(),
  people: z.number(),
  totals,
});
export type PayRun = z.output<typeof payRun>;

const runLine = namedPayLine.extend({ kind: z.enum(LINE_KINDS) });
export type RunLine = z.output<typeof runLine>;

const excludedAssignment = z.object({
  assignment_id: storedId,
  talent_name: z.string(),
  job_title: z.string(),
  count: z.number().describe('The number of undecided entries, or of missing weeks'),
  earliest_date: z.string(),
});
const runExclusions = z.object({
  assignment_count: z.number(),
  items: z.array(excludedAssignment).describe('The first assignments by `earliest_date`'),
});
export type RunExclusions = z.output<typeof runExclusions>;

const runPreview = payRun.pick({ through: true, people: true, totals: true }).extend({
  digest: z.string().describe('Changes whenever a figure of the run would'),
  undecided: runExclusions.describe('Entries through that date that wait for a decision'),
  missing: runExclusions.describe('Recent weeks through that date with no time submitted'),
});
export type RunPreview = z.output<typeof runPreview>;

const earning = payLine.extend({ company_name: z.string(), stage: z.enum(EARNING_STAGES) });
const earningsPeriod = z.object({ from: z.string(), to: z.string(), lines: z.array(earning) });
export type EarningsPeriod = z.output<typeof earningsPeriod>;

const byPeriod = z.object({ by: z.enum(EARNING_PERIODS).default('week') });

const rateFields = { hourly_rate: typedNumber, from_date: date };
const overtimeFields = {
  daily_hours: typedNumber.nullish(),
  weekly_hours: typedNumber.nullish(),
  multiplier: typedNumber,
};

export const payTermRoutes = {
  addRate: {
    method: 'POST',
    path: '/assignments/:id/rates',
    summary: 'Set the rate for work from a date on',
    access: 'staff',
    input: byId.extend(rateFields),
    output: assignment,
  },
  removeRate: {
    method: 'DELETE',
    path: '/assignments/:id/rates/:from_date',
    summary: 'Take back a change of rate',
    access: 'staff',
    input: byId.extend({ from_date: date }),
    output: assignment,
  },
  setOvertime: {
    method: 'PUT',
    path: '/assignments/:id/overtime',
    summary: "Set the overtime terms for all of an assignment's work",
    access: 'staff',
    input: byId
      .extend(overtimeFields)
      .transform(byRule((typed) => ({ id: typed.id, ...checkOvertime(typed) }))),
    output: assignment,
  },
  removeOvertime: {
    method: 'DELETE',
    path: '/assignments/:id/overtime',
    summary: 'Turn overtime off',
    access: 'staff',
    input: byId,
    output: assignment,
  },
  addCrewRate: {
    method: 'POST',
    path: '/assignments/rates',
    summary: 'Set the rate of many assignments in one currency; if one is refused, none changes',
    access: 'staff',
    input: byAssignmentIds.extend(rateFields),
    output: changedCount,
  },
  setCrewOvertime: {
    method: 'POST',
    path: '/assignments/overtime',
    summary: 'Set the overtime terms of many assignments',
    access: 'staff',
    input: byAssignmentIds
      .extend(overtimeFields)
      .transform(byRule((typed) => ({ assignment_ids: typed.assignment_ids, ...checkOvertime(typed) }))),
    output: changedCount,
  },
  removeCrewOvertime: {
    method: 'POST',
    path: '/assignments/overtime/removals',
    summary: 'Turn overtime off for many assignments',
    access: 'staff',
    input: byAssignmentIds,
    output: changedCount,
  },
} satisfies Routes;

export const payRunRoutes = {
  list: {
    method: 'GET',
    path: '/pay-runs',
    summary: 'List closed pay runs, newest first',
    access: 'staff',
    input: z.object(paging),
    output: page(payRun),
  },
  close: {
    method: 'POST',
    path: '/pay-runs',
    summary: 'Close a run of all that is approved and unpaid through a date',
    access: 'staff',
    input: z.object({
      through: date,
      digest: z
        .string()
        .max(100)
        .optional()
        .describe("The preview's: the run is refused if it would now differ"),
    }),
    output: payRun,
  },
  preview: {
    method: 'GET',
    path: '/next-pay-run',
    summary: 'Preview the totals of the next run, and what it would leave out',
    access: 'staff',
    input: z.object({ through: date }),
    output: runPreview,
  },
  previewLines: {
    method: 'GET',
    path: '/next-pay-run/lines',
    summary: "Preview the next run's lines; `limit` counts assignments, which have one or two",
    access: 'staff',
    input: z.object({ through: date, ...paging }),
    output: page(runLine),
  },
  get: {
    method: 'GET',
    path: '/pay-runs/:id',
    summary: 'Read a pay run',
    access: 'staff',
    input: byId,
    output: payRun,
  },
  lines: {
    method: 'GET',
    path: '/pay-runs/:id/lines',
    summary: "List a pay run's lines",
    access: 'staff',
    input: byId.extend(paging),
    output: page(runLine),
  },
  linesCsv: {
    method: 'GET',
    path: '/pay-runs/:id/lines.csv',
    summary: 'Export a pay run, with a row for each rate of each line',
    access: 'staff',
    input: byId,
    output: csv,
  },
} satisfies Routes;

export const earningRoutes = {
  list: {
    method: 'GET',
    path: '/me/earnings',
    summary: 'List your earnings by week or month, the latest first',
    access: 'talent',
    input: byPeriod.extend(paging),
    output: page(earningsPeriod),
  },
  totals: {
    method: 'GET',
    path: '/me/earnings/totals',
    summary: 'Read how much of your earnings is submitted, approved and sent to payroll',
    access: 'talent',
    input: nothing,
    output: z.object({ submitted: totals, approved: totals, sent: totals }),
  },
  csv: {
    method: 'GET',
    path: '/me/earnings.csv',
    summary: 'Export your earnings',
    access: 'talent',
    input: byPeriod,
    output: csv,
  },
} satisfies Routes;
