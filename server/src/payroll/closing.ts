import { randomUUID } from 'node:crypto';
import type { payRunRoutes } from '@shoal/core/contract/payroll';
import { invalid, stale } from '@shoal/core/errors';
import { spellDate } from '@shoal/core/rules/dates';
import { eq, type SQL, sql } from 'drizzle-orm';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import type { EntryTable } from '../entries/access';
import { expenses, timeEntries } from '../entries/schema';
import { broadcast } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { type Draft, draftAll, dueFor, type NewEntries, payableThrough, sumUp } from './drafting';
import { payRuns } from './schema';

/** Gives the ids of the assignments that had such entries. */
async function claimEntries(tx: Db, runId: string, payable: NewEntries): Promise<string[]> {
  const claim = (table: EntryTable): SQL =>
    sql`update ${table} set pay_run_id = ${runId} where ${payable(table)} returning assignment_id`;
  const { rows } = await tx.execute<{ assignment_id: string }>(sql`
    with worked as (${claim(timeEntries)}), spent as (${claim(expenses)})
    select assignment_id from worked union select assignment_id from spent`);
  return rows.map((row) => row.assignment_id);
}

async function store(tx: Db, runId: string, drafts: Draft[]): Promise<void> {
  const lines = drafts
    .flatMap((draft) => draft.lines.map((figures) => ({ assignment_id: draft.payee.assignment_id, figures })))
    .map((line, index) => ({ ...line, pay_run_id: runId, number: index + 1 }));
  const balances = drafts.map((draft) => draft.balance);
  await tx.execute(sql`
    insert into pay_run_lines select * from json_populate_recordset(null::pay_run_lines, ${JSON.stringify(lines)}::json)`);
  await tx.execute(sql`
    insert into pay_balances select * from json_populate_recordset(null::pay_balances, ${JSON.stringify(balances)}::json)
    on conflict (assignment_id) do update set terms = excluded.terms, bands = excluded.bands`);
}

/**
 * Claims the entries first and then prices only what it claimed. An approval or an undo that arrives meanwhile is so
 * either wholly in the run or wholly outside it.
 */
export const closeRun: Handler<typeof payRunRoutes.close> = ({ db, caller, now }, { through, digest }) =>
  db.transaction(async (tx) => {
    const { company_id } = caller;
    // A second clerk waits here, and then finds nothing left to claim.
    await tx
      .select({ id: companies.id })
      .from(companies)
      .where(eq(companies.id, company_id))
      .for('no key update');

    const id = randomUUID();
    const claimed = await claimEntries(tx, id, payableThrough(caller, through));
    const due = dueFor(caller, sql`${assignments.id} in (select unnest(${sql.param(claimed)}::uuid[]))`);
    const drafts = await draftAll(tx, due, (table) => eq(table.pay_run_id, id));
    const sums = sumUp(drafts);
    if (sums.people === 0)
      throw invalid('There is nothing to pay: no approved entry through this date is unpaid.', 'through');
    if (digest && digest !== sums.digest)
      throw stale('The figures have changed since this preview. Check them and close again.');

    const number = sql`(select coalesce(max(number), 0) + 1 from pay_runs where company_id = ${company_id})`;
    const run = only(
      await tx
        .insert(payRuns)
        .values({
          id,
          company_id,
          number,
          through,
          closed_at: now,
          closed_by: caller.id,
          people: sums.people,
          totals: sums.totals,
        })
        .returning(),
    );
    await store(tx, id, drafts);
    await broadcast(
      tx,
      sql`select distinct talent_id as user_id from pay_run_lines join assignments on assignments.id = assignment_id
        where pay_run_id = ${id}`,
      {
        topic: 'entries',
        title: 'Sent to payroll',
        body: `${drafts[0]?.payee.company_name} sent your approved work through ${spellDate(through)} to payroll.`,
        link: '/earnings',
      },
    );
    return { ...run, closed_by_name: caller.display_name };
  });
