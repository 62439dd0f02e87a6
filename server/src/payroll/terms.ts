import { isDeepStrictEqual } from 'node:util';
import type { Assignment } from '@shoal/core/contract/assignments';
import type { payTermRoutes } from '@shoal/core/contract/payroll';
import { invalid } from '@shoal/core/errors';
import { sql } from 'drizzle-orm';
import { TALENT_LINK } from '../assignments/notices';
import { lockAssignments } from '../assignments/queries';
import { type NoticeFor, notify } from '../notices/notify';
import type { Context, Handler } from '../platform/area';
import { only } from '../platform/db/sql';
import { buildOvertimeChange, buildRateAddition, buildRateRemoval, type TermChange } from './term-changes';

type TermsContext = Context<(typeof payTermRoutes)[keyof typeof payTermRoutes]>;
type ChangeBuilder = (assignment: Assignment, crew: Assignment[]) => TermChange;

function buildPayNotice({ assignment, message }: TermChange): NoticeFor {
  return {
    user_id: assignment.talent_id,
    topic: 'assignments',
    title: `Your pay for ${assignment.job_title} has changed`,
    body: message,
    link: TALENT_LINK + assignment.id,
  };
}

/** Applies `buildChange` to all of `ids` or to none. Only talent whose terms differ afterwards are notified. */
function changeCrewTerms(
  { db, caller, now }: TermsContext,
  ids: string[],
  buildChange: ChangeBuilder,
): Promise<{ assignments: Assignment[]; changed: number }> {
  return db.transaction(async (tx) => {
    const crew = await lockAssignments(tx, caller, ids, now);
    const changes = crew.map((assignment) => buildChange(assignment, crew));
    const effectiveChanges = changes.filter(
      ({ assignment }, index) => !isDeepStrictEqual(assignment, crew[index]),
    );
    const rows = effectiveChanges.map(({ assignment: { id, rates, overtime } }) => ({ id, rates, overtime }));
    await tx.execute(sql`
      update assignments set rates = terms.rates, overtime = terms.overtime
      from jsonb_to_recordset(${JSON.stringify(rows)}) as terms(id uuid, rates jsonb, overtime jsonb)
      where assignments.id = terms.id`);
    await notify(tx, effectiveChanges.map(buildPayNotice));
    return { assignments: changes.map(({ assignment }) => assignment), changed: effectiveChanges.length };
  });
}

async function changeTerms(
  context: TermsContext,
  id: string,
  buildChange: ChangeBuilder,
): Promise<Assignment> {
  const { assignments } = await changeCrewTerms(context, [id], buildChange);
  return only(assignments);
}

export const addRate: Handler<typeof payTermRoutes.addRate> = (context, { id, ...rate }) =>
  changeTerms(context, id, (assignment) => buildRateAddition(assignment, rate));

export const removeRate: Handler<typeof payTermRoutes.removeRate> = (context, { id, from_date }) =>
  changeTerms(context, id, (assignment) => buildRateRemoval(assignment, from_date));

export const setOvertime: Handler<typeof payTermRoutes.setOvertime> = (context, { id, ...overtime }) =>
  changeTerms(context, id, (assignment) => buildOvertimeChange(assignment, overtime));

export const removeOvertime: Handler<typeof payTermRoutes.removeOvertime> = (context, { id }) =>
  changeTerms(context, id, (assignment) => buildOvertimeChange(assignment, null));

/** An assignment that starts after `from_date` gets the rate from its own `start_date`. */
export const addCrewRate: Handler<typeof payTermRoutes.addCrewRate> = (
  context,
  { assignment_ids, hourly_rate, from_date },
) =>
  changeCrewTerms(context, assignment_ids, (assignment, crew) => {
    if (assignment.currency !== crew[0]?.currency)
      throw invalid(
        'These assignments are in different currencies. Change one currency at a time.',
        'hourly_rate',
      );
    const firstDate = from_date > assignment.start_date ? from_date : assignment.start_date;
    return buildRateAddition(assignment, { hourly_rate, from_date: firstDate });
  });

export const setCrewOvertime: Handler<typeof payTermRoutes.setCrewOvertime> = (
  context,
  { assignment_ids, ...overtime },
) => changeCrewTerms(context, assignment_ids, (assignment) => buildOvertimeChange(assignment, overtime));

export const removeCrewOvertime: Handler<typeof payTermRoutes.removeCrewOvertime> = (
  context,
  { assignment_ids },
) => changeCrewTerms(context, assignment_ids, (assignment) => buildOvertimeChange(assignment, null));
