import { createHash } from 'node:crypto';
import type { RunLine, RunPreview } from '@shoal/core/contract/payroll';
import { totalsByCurrency } from '@shoal/core/rules/money';
import { settle } from '@shoal/core/rules/settlement';
import { totalsOf } from '@shoal/core/rules/totals';
import { and, eq, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { isUnpaid } from '../approvals/states';
import { assignments } from '../assignments/schema';
import type { EntryTable } from '../entries/access';
import { dateColumn } from '../entries/queries';
import { expenses, timeEntries } from '../entries/schema';
import type { Db } from '../platform/db/connect';
import { batchesOfPayees, isAmong, type Payee } from '../reports/payees';
import { sumExpenses, sumWork } from '../reports/sums';
import { type Figures, payBalances } from './schema';

/** Picks the entries that the run pays. */
export type NewEntries = (table: EntryTable) => SQL;

/** One assignment's part in a run. */
export interface Draft {
  payee: Payee;
  lines: Figures[];
  balance: typeof payBalances.$inferSelect;
}

export function payableThrough(caller: Staff, through: string): NewEntries {
  return (table) =>
    sql`${and(eq(table.company_id, caller.company_id), isUnpaid(table), lte(dateColumn(table), through))}`;
}

const TERMS_CHANGED = sql`exists (
  select from pay_balances where assignment_id = assignments.id and terms <> jsonb_build_object(
    'hourly_rate', assignments.hourly_rate::text, 'rates', assignments.rates, 'overtime', assignments.overtime,
    'currency', assignments.currency, 'week_starts_on', companies.week_starts_on))`;

/** A run looks at the assignments with new entries, and at those whose paid work may now have another price. */
export function dueFor(caller: Staff, hasNewEntries: SQL): SQL | undefined {
  return and(eq(assignments.company_id, caller.company_id), or(hasNewEntries, TERMS_CHANGED));
}

export async function balancesOf(db: Db, payees: Payee[]): Promise<Map<string, Draft['balance']>> {
  const rows = await db.select().from(payBalances).where(isAmong(payees, payBalances.assignment_id));
  return new Map(rows.map((row) => [row.assignment_id, row]));
}

export async function draftFor(db: Db, payees: Payee[], isNew: NewEntries): Promise<Draft[]> {
  const paidOrNew = sql`(${timeEntries.pay_run_id} is not null or ${isNew(timeEntries)})`;
  const workOf = await sumWork(db, and(isAmong(payees, assignments.id), paidOrNew), isNew(timeEntries));
  const expensesOf = await sumExpenses(db, and(isAmong(payees, expenses.assignment_id), isNew(expenses)));
  const balances = await balancesOf(db, payees);

  return payees.map((payee) => {
    const { assignment_id, job_title, hourly_rate, rates, overtime, currency, week_starts_on } = payee;
    const { work, correction, balance } = settle(payee, {
      paidWork: workOf(assignment_id).filter(({ marked }) => !marked),
      paidBands: balances.get(assignment_id)?.bands ?? [],
      newWork: workOf(assignment_id).filter(({ marked }) => marked),
    });
    const spent = totalsByCurrency(expensesOf(assignment_id));
    const lines: Figures[] = [];
    if (work.bands.length + spent.length > 0)
      lines.push({ ...work, kind: 'work', job_title, currency, expenses: spent });
    if (correction) lines.push({ ...correction, job_title, currency, expenses: [] });
    const terms = { hourly_rate, rates, overtime, currency, week_starts_on };
    return { payee, lines, balance: { assignment_id, terms, bands: balance } };
  });
}

export async function draftAll(db: Db, due: SQL | undefined, isNew: NewEntries): Promise<Draft[]> {
  const drafts: Draft[] = [];
  for await (const payees of batchesOfPayees(db, due)) drafts.push(...(await draftFor(db, payees, isNew)));
  return drafts;
}

export function namedLines({ payee: { assignment_id, talent_id, talent_name }, lines }: Draft): RunLine[] {
  return lines.map((figures) => ({ ...figures, assignment_id, talent_id, talent_name }));
}

export function sumUp(drafts: Draft[]): Pick<RunPreview, 'people' | 'totals' | 'digest'> {
  const lines = drafts.flatMap(namedLines);
  const amounts = lines.map((line) => JSON.stringify([line.assignment_id, line.bands, line.expenses]));
  return {
    people: new Set(lines.map((line) => line.talent_id)).size,
    totals: totalsOf(lines),
    digest: createHash('sha256').update(amounts.sort().join()).digest('base64url'),
  };
}
