import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../rules/entries';
import { checkRange } from '../rules/periods';
import { byRule, date, decimal, id, optionalText, page, paging, storedId } from './fields';
import { money } from './money';
import { csv, type Routes } from './route';

const split = { regular_hours: decimal, overtime_hours: decimal };

/** What one assignment earned. Reports, pay runs and earnings are lists of these. */
export const payLine = z.object({
  assignment_id: storedId,
  job_title: z.string(),
  hours: decimal,
  ...split,
  pay: decimal,
  currency: z.string(),
  bands: z
    .array(z.object({ hourly_rate: decimal, ...split, pay: decimal }))
    .describe('The hours and pay at each rate'),
  expenses: z.array(money),
});
export type PayLine = z.output<typeof payLine>;

export const namedPayLine = payLine.extend({ talent_id: storedId, talent_name: z.string() });
export type NamedPayLine = z.output<typeof namedPayLine>;

export const totals = z.object({
  hours: decimal,
  overtime_hours: decimal,
  pay: z.array(money),
  expenses: z.array(money),
});

const reportLine = namedPayLine.extend({ submitted_hours: decimal });
export type ReportLine = z.output<typeof reportLine>;

const reportSummary = totals.extend({
  submitted_hours: decimal,
  weeks: z.array(z.object({ week_start: z.string(), hours: decimal })),
  categories: z.array(money.extend({ category: z.enum(EXPENSE_CATEGORIES) })),
});
export type ReportSummary = z.output<typeof reportSummary>;

const filter = z.object({
  from: date,
  to: date,
  job_id: id.optional(),
  talent_id: id.optional(),
  assignment_id: id.optional(),
  name: optionalText(100).optional().describe("How the words of the person's name begin"),
});
export type ReportFilter = z.output<typeof filter>;

const checkedFilter = filter.transform(byRule(checkRange));

export const reportRoutes = {
  lines: {
    method: 'GET',
    path: '/reports',
    summary: "List each assignment's approved hours, pay and expenses, by the person's name",
    access: 'staff',
    input: filter.extend(paging).transform(byRule(checkRange)),
    output: page(reportLine),
  },
  summary: {
    method: 'GET',
    path: '/reports/summary',
    summary: "Read a report's totals, its hours by week and its expenses by category",
    access: 'staff',
    input: checkedFilter,
    output: reportSummary,
  },
  linesCsv: {
    method: 'GET',
    path: '/reports.csv',
    summary: "Export a report's lines",
    access: 'staff',
    input: checkedFilter,
    output: csv,
  },
  entriesCsv: {
    method: 'GET',
    path: '/reports/entries.csv',
    summary: "Export the approved entries behind a report's lines",
    access: 'staff',
    input: checkedFilter,
    output: csv,
  },
} satisfies Routes;
