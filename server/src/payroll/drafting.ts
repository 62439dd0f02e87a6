import { createHash } from 'node:crypto';
import type { RunLine, RunPreview } from '@shoal/core/contract/payroll';
import { totalsByCurrency } from '@shoal/core/rules/money';
import type { PayBand } from '@shoal/core/rules/pay';
import { settle } from '@shoal/core/rules/settlement';
import { addTotals, totalsOf } from '@shoal/core/rules/totals';
import { lte, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isUnpaid } from '../approvals/states';
import type { EntryTable } from '../entries/access';
import { dateColumn } from '../entries/queries';
import { expenses, timeEntries } from '../entries/schema';
import type { Db } from '../platform/db/connect';
import { subquery } from '../platform/db/sql';
import { splitIntoBatches } from '../reports/batches';
import { listPayeeIds, type Payee, type PayeeFilter, readPayees } from '../reports/payees';
import { selectExpenseTotals, selectWork } from '../reports/sums';
import type { Figures, payBalances } from './schema';

/** A condition that applies to both time entries and expenses. */
export type EntryCondition = (table: EntryTable) => SQL;

/** One assignment's part in a run. */
export interface Draft {
  payee: Payee;
  lines: Figures[];
  balance: typeof payBalances.$inferSelect;
}

export function isPayableThrough(through: string): EntryCondition {
  return (table) => sql`(${isUnpaid(table)} and ${lte(dateColumn(table), through)})`;
}

/**
 * Matches the assignments that a run must price: those in `idsWithNewEntries`, a query for assignment ids, and those
 * whose terms have changed since their last run.
 */
export function buildRunPayeeFilter(caller: Staff, idsWithNewEntries: SQL): PayeeFilter {
  const idsWithChangedTerms = sql`
    select assignment_id from pay_balances
    join assignments on assignments.id = assignment_id
    join companies on companies.id = assignments.company_id
    where companies.id = ${caller.company_id} and terms <> jsonb_build_object(
      'hourly_rate', assignments.hourly_rate::text, 'rates', assignments.rates, 'overtime', assignments.overtime,
      'currency', assignments.currency, 'week_starts_on', companies.week_starts_on)`;
  return { scope: sql`assignments.id in (${idsWithNewEntries} union ${idsWithChangedTerms})` };
}

/** `isNew` matches the entries that the run pays. */
export async function buildDrafts(db: Db, assignmentIds: string[], isNew: EntryCondition): Promise<Draft[]> {
  const payees = await readPayees(db, assignmentIds, {
    paidWork: selectWork(sql`${timeEntries.pay_run_id} is not null and not ${isNew(timeEntries)}`),
    paidBands: subquery<PayBand[]>(
      sql`coalesce((select bands from pay_balances where assignment_id = assignments.id), '[]')`,
    ),
    newWork: selectWork(isNew(timeEntries)),
    newExpenses: selectExpenseTotals(isNew(expenses)),
  });

  return payees.map((payee) => {
    const { assignment_id, job_title, hourly_rate, rates, overtime, currency, week_starts_on } = payee;
    const terms = { hourly_rate, rates, overtime, currency, week_starts_on };
    const { work, correction, balance } = settle(terms, payee);
    const expenseTotals = totalsByCurrency(payee.newExpenses);
    const lines: Figures[] = [];
    if (work.bands.length + expenseTotals.length > 0)
      lines.push({ kind: 'work', job_title, currency, expenses: expenseTotals, ...work });
    if (correction) lines.push({ job_title, currency, expenses: [], ...correction });
    return { payee, lines, balance: { assignment_id, terms, bands: balance } };
  });
}

export function toRunLines({ payee: { assignment_id, talent_id, talent_name }, lines }: Draft): RunLine[] {
  return lines.map((figures) => ({ assignment_id, talent_id, talent_name, ...figures }));
}

function hashLine({ assignment_id, kind, bands, expenses }: RunLine): bigint {
  const json = JSON.stringify([assignment_id, kind, bands, expenses]);
  return BigInt(`0x${createHash('sha256').update(json).digest('hex')}`);
}

/** Drafts a whole run, passes each batch to `onBatch`, and retains only the totals. */
export async function draftRun(
  tx: Db,
  filter: PayeeFilter,
  isNew: EntryCondition,
  onBatch?: (drafts: Draft[]) => Promise<void>,
): Promise<Pick<RunPreview, 'people' | 'totals' | 'digest'>> {
  const talentIds = new Set<string>();
  let totals = totalsOf([]);
  let digest = 0n;
  for (const assignmentIds of splitIntoBatches(await listPayeeIds(tx, filter))) {
    const drafts = await buildDrafts(tx, assignmentIds, isNew);
    const lines = drafts.flatMap(toRunLines);
    totals = addTotals([totals, totalsOf(lines)]);
    for (const line of lines) {
      talentIds.add(line.talent_id);
      // XOR makes the digest independent of the line order, which changes when a person is renamed.
      digest ^= hashLine(line);
    }
    await onBatch?.(drafts);
  }
  return { people: talentIds.size, totals, digest: digest.toString(16) };
}
