import type { payRunRoutes } from '@shoal/core/contract/payroll';
import { invalid, stale } from '@shoal/core/errors';
import { spellDate } from '@shoal/core/rules/dates';
import { totalsOf } from '@shoal/core/rules/totals';
import { eq, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { companies } from '../companies/schema';
import { dateColumn } from '../entries/queries';
import { broadcast } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { type Draft, draftRun, isPayableThrough, type NewEntries, readFirstDates } from './drafting';
import { payRuns } from './schema';

type PayRunRow = typeof payRuns.$inferSelect;

/** Claiming a million entries takes longer than the statement timeout of an ordinary request. */
const CLOSE_STATEMENT_TIMEOUT = '10min';

/** Lines reference their run, so its row is inserted before its totals are known. */
async function insertEmptyRun(tx: Db, caller: Staff, through: string, now: Date): Promise<PayRunRow> {
  const { company_id } = caller;
  const number = sql`(select coalesce(max(number), 0) + 1 from pay_runs where company_id = ${company_id})`;
  return only(
    await tx
      .insert(payRuns)
      .values({
        company_id,
        number,
        through,
        closed_at: now,
        closed_by: caller.id,
        people: 0,
        totals: totalsOf([]),
      })
      .returning(),
  );
}

/** Sets `pay_run_id` on the entries that `run` pays. */
async function claimEntries(tx: Db, run: PayRunRow): Promise<NewEntries> {
  const isPayable = isPayableThrough(run.through);
  const firstDateByAssignment = await readFirstDates(
    tx,
    (table) => sql`
      update ${table} set pay_run_id = ${run.id} where company_id = ${run.company_id} and ${isPayable(table)}
      returning assignment_id, ${dateColumn(table)} as date`,
  );
  return { isNew: (table) => eq(table.pay_run_id, run.id), firstDateByAssignment };
}

/** Appends the lines of `drafts` to the run, and updates the balances of their assignments. */
async function storeDrafts(tx: Db, runId: string, drafts: Draft[]): Promise<void> {
  const lines = drafts
    .flatMap((draft) => draft.lines.map((figures) => ({ assignment_id: draft.payee.assignment_id, figures })))
    .map((line, index) => ({ number: index + 1, ...line }));
  const lastLineNumber = sql`(select coalesce(max(number), 0) from pay_run_lines where pay_run_id = ${runId})`;
  const balances = drafts.map((draft) => draft.balance);
  await tx.execute(sql`
    insert into pay_run_lines (pay_run_id, number, assignment_id, figures)
    select ${runId}::uuid, ${lastLineNumber} + number, assignment_id, figures
    from json_populate_recordset(null::pay_run_lines, ${JSON.stringify(lines)}::json)`);
  await tx.execute(sql`
    insert into pay_balances select * from json_populate_recordset(null::pay_balances, ${JSON.stringify(balances)}::json)
    on conflict (assignment_id) do update set terms = excluded.terms, bands = excluded.bands`);
}

function notifyPaidTalent(tx: Db, run: PayRunRow, companyName: string): Promise<number> {
  return broadcast(
    tx,
    sql`select distinct talent_id as user_id from pay_run_lines join assignments on assignments.id = assignment_id
      where pay_run_id = ${run.id} and frozen_at is null`,
    {
      topic: 'entries',
      title: 'Sent to payroll',
      body: `${companyName} sent your approved work through ${spellDate(run.through)} to payroll.`,
      link: '/earnings',
    },
  );
}

/**
 * Claims the entries first and then prices only the claimed ones, so a concurrent approval or undo is either wholly
 * in the run or wholly outside it.
 */
export const closeRun: Handler<typeof payRunRoutes.close> = ({ db, caller, now }, input) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select set_config('statement_timeout', ${CLOSE_STATEMENT_TIMEOUT}, true)`);
    // A concurrent close waits for this lock, and then finds no entry to claim.
    const company = only(
      await tx
        .select({ name: companies.name })
        .from(companies)
        .where(eq(companies.id, caller.company_id))
        .for('no key update'),
    );

    const run = await insertEmptyRun(tx, caller, input.through, now);
    const newEntries = await claimEntries(tx, run);
    const { people, totals, digest } = await draftRun(tx, caller, newEntries, (drafts) =>
      storeDrafts(tx, run.id, drafts),
    );
    if (people === 0)
      throw invalid('There is nothing to pay: no approved entry through this date is unpaid.', 'through');
    if (input.digest && input.digest !== digest)
      throw stale('The figures have changed since this preview. Check them and close again.');

    await tx.update(payRuns).set({ people, totals }).where(eq(payRuns.id, run.id));
    await notifyPaidTalent(tx, run, company.name);
    return { ...run, people, totals, closed_by_name: caller.display_name };
  });
