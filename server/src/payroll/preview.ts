import type { payRunRoutes, RunExclusions } from '@shoal/core/contract/payroll';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { lte, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isWaiting } from '../approvals/states';
import { assignmentVisibleTo } from '../assignments/queries';
import type { EntryTable } from '../entries/access';
import { selectMissingWeeks } from '../entries/missing-time';
import { dateColumn } from '../entries/queries';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { readPayeeIdPage } from '../reports/payees';
import {
  buildDrafts,
  buildRunPayeeFilter,
  draftRun,
  isPayableThrough,
  type NewEntries,
  readFirstDates,
  toRunLines,
} from './drafting';

const MAX_LISTED_EXCLUSIONS = 50;

/** Five whole weeks, which cover a monthly run. */
const MISSING_LOOKBACK_DAYS = 35;

/** A run that closes between two of a preview's reads would otherwise show as an adjustment. */
const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** Selects `assignment_id, date` for the company's entries that match `condition`. */
function selectEntries(table: EntryTable, caller: Staff, condition: SQL): SQL {
  return sql`
    select assignment_id, ${dateColumn(table)} as date from ${table}
    where company_id = ${caller.company_id} and ${condition}`;
}

async function findPayableEntries(tx: Db, caller: Staff, through: string): Promise<NewEntries> {
  const isNew = isPayableThrough(through);
  const firstDateByAssignment = await readFirstDates(tx, (table) =>
    selectEntries(table, caller, isNew(table)),
  );
  return { isNew, firstDateByAssignment };
}

/** Groups the rows of `excludedRows`, a query for `assignment_id, date`, by assignment. */
async function listExclusions(db: Db, excludedRows: SQL): Promise<RunExclusions> {
  const { rows } = await db.execute<RunExclusions['items'][number] & { assignment_count: number }>(sql`
    select grouped.*, users.display_name as talent_name, jobs.title as job_title from (
      select assignment_id, count(*)::int, min(date) as earliest_date, (count(*) over ())::int as assignment_count
      from (${excludedRows}) excluded_rows group by 1 order by earliest_date, 1 limit ${MAX_LISTED_EXCLUSIONS}
    ) grouped
    join assignments on assignments.id = assignment_id
    join users on users.id = assignments.talent_id
    join jobs on jobs.id = assignments.job_id
    order by earliest_date, users.name_key`);
  return { assignment_count: rows[0]?.assignment_count ?? 0, items: rows };
}

/** Selects `assignment_id, date` for each recent week without submitted hours that has ended by `through` and by today. */
function selectRecentMissingWeeks(caller: Staff, through: string, now: Date): SQL {
  const today = dateIn(caller.company_zone, now);
  const lastDate = through < today ? through : today;
  const weeks = selectMissingWeeks(
    assignmentVisibleTo(caller),
    addDays(lastDate, 1 - MISSING_LOOKBACK_DAYS),
    lastDate,
  );
  return sql`select assignment_id, week_start as date from (${weeks}) missing_weeks`;
}

export const previewRun: Handler<typeof payRunRoutes.preview> = ({ db, caller, now }, { through }) =>
  db.transaction(async (tx) => {
    const selectUndecided = (table: EntryTable): SQL =>
      selectEntries(table, caller, sql`${isWaiting(table)} and ${lte(dateColumn(table), through)}`);
    const undecided = sql`${selectUndecided(timeEntries)} union all ${selectUndecided(expenses)}`;
    return {
      through,
      ...(await draftRun(tx, caller, await findPayableEntries(tx, caller, through))),
      undecided: await listExclusions(tx, undecided),
      missing: await listExclusions(tx, selectRecentMissingWeeks(caller, through, now)),
    };
  }, ONE_SNAPSHOT);

export const previewLines: Handler<typeof payRunRoutes.previewLines> = (
  { db, caller },
  { through, ...paging },
) =>
  db.transaction(async (tx) => {
    const newEntries = await findPayableEntries(tx, caller, through);
    const { items, next_cursor } = await readPayeeIdPage(tx, buildRunPayeeFilter(caller, newEntries), paging);
    const drafts = await buildDrafts(tx, items, newEntries);
    return { items: drafts.flatMap(toRunLines), next_cursor };
  }, ONE_SNAPSHOT);
