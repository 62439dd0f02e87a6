import type { LooseEnds, payRunRoutes } from '@shoal/core/contract/payroll';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isWaiting } from '../approvals/states';
import { assignments } from '../assignments/schema';
import type { EntryTable } from '../entries/access';
import { dateColumn } from '../entries/queries';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { pageOfPayees } from '../reports/payees';
import { draftAll, draftFor, dueFor, namedLines, payableThrough, sumUp } from './drafting';

const LOOSE_ENDS_LISTED = 50;

/** A run that closes between two of a preview's reads would otherwise show as an adjustment. */
const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** The `assignment_id` and `date` of such hours and expenses. */
function entriesWhere(picks: (table: EntryTable) => SQL | undefined): SQL {
  const of = (table: EntryTable): SQL =>
    sql`select assignment_id, ${dateColumn(table)} as date from ${table} where ${picks(table)}`;
  return sql`${of(timeEntries)} union all ${of(expenses)}`;
}

function dueThrough(caller: Staff, through: string): SQL | undefined {
  const payable = entriesWhere(payableThrough(caller, through));
  return dueFor(caller, sql`${assignments.id} in (select distinct assignment_id from (${payable}) payable)`);
}

async function looseEnds(db: Db, dated: SQL): Promise<LooseEnds> {
  const { rows } = await db.execute<LooseEnds['first'][number] & { assignments: number }>(sql`
    select loose.*, users.display_name as talent_name, jobs.title as job_title from (
      select assignment_id, count(*)::int, min(date) as earliest, (count(*) over ())::int as assignments
      from (${dated}) dated group by 1 order by earliest, 1 limit ${LOOSE_ENDS_LISTED}
    ) loose
    join assignments on assignments.id = assignment_id
    join users on users.id = assignments.talent_id
    join jobs on jobs.id = assignments.job_id
    order by earliest, users.name_key`);
  return { assignments: rows[0]?.assignments ?? 0, first: rows };
}

export const previewRun: Handler<typeof payRunRoutes.preview> = ({ db, caller }, { through }) =>
  db.transaction(async (tx) => {
    const undecided = entriesWhere((table) =>
      and(eq(table.company_id, caller.company_id), isWaiting(table), lte(dateColumn(table), through)),
    );
    return {
      through,
      ...sumUp(await draftAll(tx, dueThrough(caller, through), payableThrough(caller, through))),
      undecided: await looseEnds(tx, undecided),
      missing: { assignments: 0, first: [] },
    };
  }, ONE_SNAPSHOT);

export const previewLines: Handler<typeof payRunRoutes.previewLines> = (
  { db, caller },
  { through, ...paging },
) =>
  db.transaction(async (tx) => {
    const { items, next_cursor } = await pageOfPayees(tx, dueThrough(caller, through), paging);
    const drafts = await draftFor(tx, items, payableThrough(caller, through));
    return { items: drafts.flatMap(namedLines), next_cursor };
  }, ONE_SNAPSHOT);
