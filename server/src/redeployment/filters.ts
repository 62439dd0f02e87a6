import { addDays, dateIn } from '@shoal/core/rules/dates';
import { ROLL_OFF_DAYS } from '@shoal/core/rules/redeployment';
import { and, between, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { assignmentVisibleTo } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { type Bindable, deriveParameter } from '../platform/db/placeholders';
import { hideFromPlanner } from '../platform/db/sql';

const { id, company_id, talent_id, end_date } = assignments;

// Of two that end on one day, the id picks which counts as the later, so that nobody is listed twice.
const isFollowed = sql`exists (
  select from assignments later
  where later.talent_id = ${talent_id} and later.company_id = ${company_id}
    and (later.end_date, later.id) > (${end_date}, ${id}))`;

/** Matches the assignments that end from `minOffset` to `maxOffset` days after `today`. Excludes deleted talent. */
export function buildEndDateFilter(
  caller: Bindable<Staff>,
  [minOffset, maxOffset]: [number, number],
  today: SQL,
  now: Bindable<Date>,
): SQL | undefined {
  // A local date is within one day of the UTC date, so these constant bounds can use the index.
  const buildBound = (dayOffset: number): SQL =>
    hideFromPlanner(
      deriveParameter(now, (instant: Date) => addDays(dateIn('UTC', instant), dayOffset)),
      'date',
    );
  return and(
    assignmentVisibleTo(caller),
    isNull(assignments.frozen_at),
    between(end_date, buildBound(minOffset - 1), buildBound(maxOffset + 1)),
    // Without `coalesce` the planner expects 0.5% of the rows to match, and sorts them instead of using the index order.
    sql`coalesce(${end_date} - ${today} between ${minOffset} and ${maxOffset}, false)`,
  );
}

export function buildRollOffFilter(
  caller: Bindable<Staff>,
  today: SQL,
  now: Bindable<Date>,
): SQL | undefined {
  return and(buildEndDateFilter(caller, [0, ROLL_OFF_DAYS], today, now), not(isFollowed));
}
