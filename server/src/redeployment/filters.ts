import { addDays } from '@shoal/core/rules/dates';
import { ROLL_OFF_DAYS } from '@shoal/core/rules/redeployment';
import { and, between, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { assignmentVisibleTo } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { selectLocalDate, type ZoneDate } from '../assignments/zones';
import { type Bindable, deriveParameter } from '../platform/db/placeholders';
import { hideFromPlanner } from '../platform/db/sql';

const { id, company_id, talent_id, end_date } = assignments;

// Of two that end on one day, the id picks which counts as the later, so that nobody is listed twice.
const isFollowed = sql`exists (
  select from assignments later
  where later.talent_id = ${talent_id} and later.company_id = ${company_id}
    and (later.end_date, later.id) > (${end_date}, ${id}))`;

/** Matches the assignments that end from `minOffset` to `maxOffset` days after their zone's date. Excludes deleted talent. */
export function buildEndDateFilter(
  caller: Bindable<Staff>,
  [minOffset, maxOffset]: [number, number],
  zoneDates: Bindable<ZoneDate[]>,
): SQL | undefined {
  // The earliest and the latest of the dates give constant bounds, which can use the index.
  function buildBound(sortedIndex: number, dayOffset: number): SQL {
    const bound = deriveParameter(zoneDates, (entries: ZoneDate[]) => {
      const date = entries
        .map(([, zoneDate]) => zoneDate)
        .sort()
        .at(sortedIndex);
      return date ? addDays(date, dayOffset) : null;
    });
    return hideFromPlanner(bound, 'date');
  }

  return and(
    assignmentVisibleTo(caller),
    isNull(assignments.frozen_at),
    between(end_date, buildBound(0, minOffset), buildBound(-1, maxOffset)),
    // Without `coalesce` the planner expects 0.5% of the rows to match, and sorts them instead of using the index order.
    sql`coalesce(${end_date} - ${selectLocalDate(zoneDates)} between ${minOffset} and ${maxOffset}, false)`,
  );
}

export function buildRollOffFilter(
  caller: Bindable<Staff>,
  zoneDates: Bindable<ZoneDate[]>,
): SQL | undefined {
  return and(buildEndDateFilter(caller, [0, ROLL_OFF_DAYS], zoneDates), not(isFollowed));
}
