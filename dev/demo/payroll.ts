import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@shoal/core/contract/approvals';
import { entryRoutes } from '@shoal/core/contract/entries';
import { payRunRoutes, payTermRoutes } from '@shoal/core/contract/payroll';
import { LIMITS } from '@shoal/core/limits';
import { buildSelection } from '@shoal/core/rules/approvals';
import { addDays, MONDAY, weekStart } from '@shoal/core/rules/dates';
import { dateOf } from '@shoal/core/rules/entries';
import type { Cast } from './cast';
import type { Placement } from './jobs';
import { day } from './people';

const OVERTIME_TERMS = { daily_hours: '8', weekly_hours: '40', multiplier: '1.5' };
const RAISED_RATE = '26.00';

function getWeekStart(weeksAgo: number): string {
  return weekStart(day(-7 * weeksAgo), MONDAY);
}

function getWeekEnd(weeksAgo: number): string {
  return addDays(getWeekStart(weeksAgo), 6);
}

async function approveEntriesThrough(
  { recruiter }: Cast,
  { assignment }: Placement,
  through: string,
): Promise<void> {
  const { items } = await recruiter.call(approvalRoutes.list, {
    assignment_id: assignment.id,
    limit: LIMITS.largestPage,
  });
  const entries = items.filter((entry) => dateOf(entry) <= through);
  await recruiter.call(approvalRoutes.decide, { ...buildSelection(entries), decision: 'approve' });
}

/** Submits a second shift on one day of last week, and the same expense twice. */
async function submitUnusualEntries({ worker, assignment }: Placement): Promise<void> {
  const { id, currency } = assignment;
  const date = addDays(getWeekStart(1), 2);
  await worker.call(entryRoutes.addTime, {
    assignment_id: id,
    client_id: randomUUID(),
    work_date: date,
    hours: '5.5',
    note: 'Stayed for the undocking',
  });
  for (const note of ['Parking at the yard', 'Parking']) {
    await worker.call(entryRoutes.addExpense, {
      assignment_id: id,
      client_id: randomUUID(),
      spent_on: date,
      amount: '9.60',
      currency,
      category: 'travel',
      note,
    });
  }
  await worker.call(entryRoutes.submitWeek, { id, week_of: date });
}

/** Creates two closed runs, an approved week and a back-dated raise for the next run. Last week stays undecided. */
export async function seedPayroll(cast: Cast, crew: Placement[]): Promise<void> {
  const { admin, recruiter } = cast;
  const [testLogin, colleague] = crew;
  if (!testLogin || !colleague)
    throw new Error(`Expected at least 2 placements in crew, got ${crew.length}.`);

  for (const { assignment } of [testLogin, colleague]) {
    await recruiter.call(payTermRoutes.setOvertime, { id: assignment.id, ...OVERTIME_TERMS });
  }
  await recruiter.call(payTermRoutes.addRate, {
    id: testLogin.assignment.id,
    hourly_rate: RAISED_RATE,
    from_date: getWeekStart(3),
  });
  for (const placement of crew) await approveEntriesThrough(cast, placement, getWeekEnd(2));

  await admin.call(payRunRoutes.close, { through: getWeekEnd(5) });
  await admin.call(payRunRoutes.close, { through: getWeekEnd(3) });
  await recruiter.call(payTermRoutes.addRate, {
    id: colleague.assignment.id,
    hourly_rate: RAISED_RATE,
    from_date: getWeekStart(3),
  });

  await submitUnusualEntries(colleague);
  await recruiter.call(approvalRoutes.addSubstitute, {
    substitute_id: admin.id,
    start_date: day(14),
    end_date: day(21),
  });
}
