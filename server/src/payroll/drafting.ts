import { createHash } from 'node:crypto';
import type { RunLine, RunPreview } from '@shoal/core/contract/payroll';
import { type Money, totalsByCurrency } from '@shoal/core/rules/money';
import type { PayBand } from '@shoal/core/rules/pay';
import { type Account, settleAccount } from '@shoal/core/rules/settlement';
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
type EntryCondition = (table: EntryTable) => SQL;

/** One assignment's part in a run. */
export interface Draft {
  payee: Payee;
  lines: Figures[];
  balance: typeof payBalances.$inferSelect;
}

export function isPayableThrough(through: string): EntryCondition {
  return (table) => sql`(${isUnpaid(table)} and ${lte(dateColumn(table), through)})`;
}

/** The entries that a run pays. */
export interface NewEntries {
  isNew: EntryCondition;
  /** The date of the earliest new entry of each assignment that has one. */
  firstDateByAssignment: Map<string, string>;
}

/** `buildStatement` returns a select or an update that outputs `assignment_id, date` for each new entry. */
export async function readFirstDates(
  tx: Db,
  buildStatement: (table: EntryTable) => SQL,
): Promise<Map<string, string>> {
  const { rows } = await tx.execute<{ assignment_id: string; first_date: string }>(sql`
    with new_time as (${buildStatement(timeEntries)}), new_expenses as (${buildStatement(expenses)})
    select assignment_id, min(date) as first_date from (table new_time union all table new_expenses) entry group by 1`);
  return new Map(rows.map((row) => [row.assignment_id, row.first_date]));
}

/** Requires `pay_balances`, `assignments` and `companies`. */
const HAS_SAME_TERMS = sql`pay_balances.terms = jsonb_build_object(
  'hourly_rate', assignments.hourly_rate::text, 'rates', assignments.rates, 'overtime', assignments.overtime,
  'currency', assignments.currency, 'week_starts_on', companies.week_starts_on)`;

/** Matches the assignments that have new entries, and those whose terms have changed since their last run. */
export function buildRunPayeeFilter(caller: Staff, { firstDateByAssignment }: NewEntries): PayeeFilter {
  const idsWithNewEntries = sql`select unnest(${sql.param([...firstDateByAssignment.keys()])}::uuid[])`;
  const idsWithChangedTerms = sql`
    select assignment_id from pay_balances
    join assignments on assignments.id = assignment_id
    join companies on companies.id = assignments.company_id
    where companies.id = ${caller.company_id} and not ${HAS_SAME_TERMS}`;
  return { scope: sql`assignments.id in (${idsWithNewEntries} union ${idsWithChangedTerms})` };
}

/** Unless an assignment's terms have changed, reads its paid work only from the week of the first new entry. */
function readAccounts(
  tx: Db,
  assignmentIds: string[],
  { isNew, firstDateByAssignment }: NewEntries,
): Promise<(Payee & Account & { newExpenses: Money[] })[]> {
  const [firstDate = 'infinity'] = assignmentIds.flatMap((id) => firstDateByAssignment.get(id) ?? []).sort();
  const balance = sql`pay_balances where pay_balances.assignment_id = assignments.id`;
  const hasSameTerms = subquery<boolean>(sql`coalesce((select ${HAS_SAME_TERMS} from ${balance}), false)`);
  const firstPaidDate = sql`case when ${hasSameTerms} then ${firstDate}::date - 6 else '-infinity' end`;
  return readPayees(tx, assignmentIds, {
    hasSameTerms,
    paidBands: subquery<PayBand[]>(sql`coalesce((select bands from ${balance}), '[]')`),
    paidWork: selectWork(
      sql`pay_run_id is not null and not ${isNew(timeEntries)} and work_date >= ${firstPaidDate}`,
    ),
    newWork: selectWork(sql`${isNew(timeEntries)} and work_date >= ${firstDate}`),
    newExpenses: selectExpenseTotals(sql`${isNew(expenses)} and spent_on >= ${firstDate}`),
  });
}

export async function buildDrafts(tx: Db, assignmentIds: string[], newEntries: NewEntries): Promise<Draft[]> {
  const payees = await readAccounts(tx, assignmentIds, newEntries);
  return payees.map((payee) => {
    const { assignment_id, job_title, hourly_rate, rates, overtime, currency, week_starts_on } = payee;
    const terms = { hourly_rate, rates, overtime, currency, week_starts_on };
    const { work, correction, balance } = settleAccount(terms, payee);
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
  caller: Staff,
  newEntries: NewEntries,
  onBatch?: (drafts: Draft[]) => Promise<void>,
): Promise<Pick<RunPreview, 'people' | 'totals' | 'digest'>> {
  const payeeFilter = buildRunPayeeFilter(caller, newEntries);
  const talentIds = new Set<string>();
  let totals = totalsOf([]);
  let digest = 0n;
  for (const assignmentIds of splitIntoBatches(await listPayeeIds(tx, payeeFilter))) {
    const drafts = await buildDrafts(tx, assignmentIds, newEntries);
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
