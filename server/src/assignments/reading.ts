import type { assignmentRoutes } from '@shoal/core/contract/assignments';
import type { AssignmentStatus } from '@shoal/core/rules/assignments';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { and, gt, gte, lt, lte, type SQL } from 'drizzle-orm';
import { toNameQuery } from '../accounts/queries';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { buildAssignmentFilter } from './filter';
import { assignmentVisibleTo, findAssignment, nextEndFirst, findAssignmentPage } from './queries';
import { assignments } from './schema';
import { selectLocalToday } from './zones';

const { start_date, end_date } = assignments;

async function hasStatus(db: Db, status: AssignmentStatus, now: Date): Promise<SQL | undefined> {
  const today = await selectLocalToday(db, now);
  // No zone is more than a day from UTC, which gives each status a bound that an index can use.
  const inUtc = dateIn('UTC', now);
  return {
    scheduled: and(gte(start_date, inUtc), gte(end_date, inUtc), gt(start_date, today)),
    active: and(gte(end_date, addDays(inUtc, -1)), lte(start_date, today), gte(end_date, today)),
    ended: and(lte(end_date, inUtc), lt(end_date, today)),
  }[status];
}

export const listAssignments: Handler<typeof assignmentRoutes.list> = async ({ db, caller, now }, input) => {
  const { status, job_id, approver_id, talent_id, q } = input;
  const where = and(
    assignmentVisibleTo(caller),
    status && (await hasStatus(db, status, now)),
    buildAssignmentFilter({ job_id, approver_id, talent_id, nameQuery: toNameQuery(q) }),
  );
  return findAssignmentPage(db, where, input, now, status && status !== 'ended' ? nextEndFirst : undefined);
};

export const readAssignment: Handler<typeof assignmentRoutes.get> = ({ db, caller, now }, { id }) =>
  findAssignment(db, caller, id, now);

export const listOverlaps: Handler<typeof assignmentRoutes.overlaps> = ({ db, caller, now }, input) => {
  const where = and(
    assignmentVisibleTo(caller),
    isAnyOf(assignments.talent_id, input.talent_ids),
    lte(start_date, input.end_date),
    gte(end_date, input.start_date),
  );
  return findAssignmentPage(db, where, input, now);
};
