import type { approvalRoutes, QueuedEntry } from '@shoal/core/contract/approvals';
import { dateIn } from '@shoal/core/rules/dates';
import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { toNameQuery } from '../accounts/queries';
import { buildAssignmentFilter } from '../assignments/filter';
import { assignmentVisibleTo } from '../assignments/queries';
import type { EntryTable } from '../entries/access';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { buildCappedCount } from '../platform/db/sql';
import { selectApproverIds } from './deciders';
import { isUnpaid, isWaiting } from './states';

interface QueueFilter {
  caller: Staff;
  /** In the company's time zone. */
  today: string;
  /** False lists the approved entries that are not paid yet. */
  isSubmitted: boolean;
  own?: boolean;
  assignment_id?: string;
  job_id?: string;
  nameQuery?: string;
}

/** Matches the entries of `job_id` and `nameQuery`. Undefined if the filter has neither. */
function buildJobAndNameCondition(
  table: EntryTable,
  { caller, job_id, nameQuery }: Placeholders<QueueFilter>,
): SQL | undefined {
  const isMatch = buildAssignmentFilter({ job_id, nameQuery });
  if (!isMatch) return undefined;
  return sql`${table.assignment_id} in (select id from assignments where ${assignmentVisibleTo(caller)} and ${isMatch})`;
}

/**
 * A `from` list that yields the caller's queue as `entry`. `selectEntries` runs for each table and approver, so that
 * each part is one ordered index range, however many entries wait for other approvers.
 */
function buildQueueSource(
  filter: Placeholders<QueueFilter>,
  selectEntries: (table: EntryTable, condition: SQL | undefined) => SQL,
): SQL {
  const { caller, today, isSubmitted } = filter;
  const isOwnQueue = filter.own || caller.role !== 'admin';
  const hasApprover = isSubmitted
    ? sql`approver_id = approver.id`
    : sql`assignment_id in (select id from assignments where approver_id = approver.id)`;
  const selects = [timeEntries, expenses].map((table) =>
    selectEntries(
      table,
      and(
        eq(table.company_id, caller.company_id),
        isSubmitted ? isWaiting(table) : isUnpaid(table),
        filter.assignment_id ? eq(table.assignment_id, filter.assignment_id) : undefined,
        buildJobAndNameCondition(table, filter),
        hasApprover.if(isOwnQueue),
      ),
    ),
  );
  const entries = sql`(${sql.join(selects, sql` union all `)}) entry`;
  return isOwnQueue
    ? sql`unnest(${selectApproverIds(caller, today)}) approver(id), lateral ${entries}`
    : entries;
}

/** The number of entries that wait for the caller, as a column. Counts no further than `maxCount`. */
export function selectWaitingCount(
  caller: Placeholders<Staff>,
  today: Placeholder,
  maxCount: number,
): SQL<number> {
  const entries = buildQueueSource(
    { caller, today, isSubmitted: true },
    (table, condition) => sql`(select from ${table} where ${condition} limit ${maxCount})`,
  );
  return buildCappedCount(sql`select from ${entries}`, maxCount);
}

const TIME_COLUMNS = sql`'time' as kind, work_date, hours, null::date as spent_on, null::numeric as amount,
  null as currency, null::expense_category as category, null as receipt_url`;
const EXPENSE_COLUMNS = sql`'expense', null, null, spent_on, amount, currency, category, receipt_url`;

/** The person's other claims on this company, whichever assignment they are on. */
const claimsIn = (table: EntryTable): SQL => sql`
  from assignments theirs join ${table} other on other.assignment_id = theirs.id
  where theirs.talent_id = assignments.talent_id and theirs.company_id = assignments.company_id
    and other.status in ('submitted', 'approved')`;

const MARKS = sql`
  case when kind = 'time' then (select sum(other.hours) ${claimsIn(timeEntries)} and other.work_date = entry.work_date) end as day_hours,
  kind = 'expense' and exists (select ${claimsIn(expenses)} and other.id <> entry.id and (other.receipt_url = entry.receipt_url
    or (other.spent_on, other.amount, other.currency) = (entry.spent_on, entry.amount, entry.currency))) as likely_duplicate`;

/** A week is submitted at one instant, so in this order its hours and expenses come together. */
const queryQueue = definePreparedQuery(({ cursor, limit, ...filter }: Placeholders<QueueFilter & Paging>) => {
  const { caller, isSubmitted } = filter;
  const direction = isSubmitted ? 'asc' : 'desc';
  const mergedKeyset = keyset(direction, sql`entry.since`, sql`entry.assignment_id`, sql`entry.id`);
  const rowLimit = limit + 1;
  const mergedOrder = sql.join(mergedKeyset.order, sql`, `);

  function selectFirstRows(table: EntryTable, condition: SQL | undefined): SQL {
    const columns = table === timeEntries ? TIME_COLUMNS : EXPENSE_COLUMNS;
    const since = isSubmitted ? table.submitted_at : table.decided_at;
    const { after, order } = keyset(direction, since, table.assignment_id, table.id);
    return sql`(
      select id, assignment_id, client_id, entered_by, note, status, reject_reason, ${since} as since, ${columns}
      from ${table} where ${and(condition, after(cursor))}
      order by ${sql.join(order, sql`, `)} limit ${rowLimit})`;
  }

  return sql<QueuedEntry & { position: string }>`
    select entry.*, assignments.talent_id, talent.display_name as talent_name, jobs.title as job_title,
      (select week_starts_on from companies where id = ${caller.company_id}),
      (select display_name from users where id = entry.entered_by and entry.entered_by <> talent.id) as entered_by_name,
      ${MARKS}, ${mergedKeyset.position} as position
    from (
      select entry.* from ${buildQueueSource(filter, selectFirstRows)} order by ${mergedOrder} limit ${rowLimit}
    ) entry
    join assignments on assignments.id = entry.assignment_id
    join users talent on talent.id = assignments.talent_id
    join jobs on jobs.id = assignments.job_id
    order by ${mergedOrder}`;
});

export const listQueue: Handler<typeof approvalRoutes.list> = async (
  { db, caller, now },
  { status, name, ...input },
) => {
  const rows = await queryQueue(db, {
    caller,
    today: dateIn(caller.company_zone, now),
    isSubmitted: status === 'submitted',
    nameQuery: toNameQuery(name),
    ...input,
  });
  return toPage(rows, input.limit);
};
