import type { ReportFilter, ReportLine, reportRoutes } from '@shoal/core/contract/reports';
import type { Money } from '@shoal/core/rules/money';
import { rateOn } from '@shoal/core/rules/pay';
import { sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import { type CsvColumns, csvFile, fieldColumns } from '../platform/csv';
import type { Db } from '../platform/db/connect';
import { everyPage } from '../platform/db/keyset';
import { pageOfLines } from './lines';
import { batchesOfPayees, type Payee } from './payees';
import { approvedIn, assignmentsIn } from './scope';
import { expensesByCategory } from './summary';

/** A column for each currency among `spent`, so that a spreadsheet can sum it and never mixes two. */
export function expenseColumns(spent: readonly Money[]): CsvColumns<{ expenses: readonly Money[] }> {
  const columns: CsvColumns<{ expenses: readonly Money[] }> = {};
  for (const { currency } of spent) {
    columns[`expenses_${currency}`] = (row) =>
      row.expenses.find((money) => money.currency === currency)?.amount;
  }
  return columns;
}

export const exportLines: Handler<typeof reportRoutes.linesCsv> = async ({ db, caller }, filter) =>
  csvFile<ReportLine>(
    `shoal-report-${filter.from}-to-${filter.to}.csv`,
    {
      ...fieldColumns('assignment_id', 'talent_name', 'job_title', 'hours', 'pay', 'currency'),
      ...expenseColumns(await expensesByCategory(db, caller, filter)),
      ...fieldColumns('regular_hours', 'overtime_hours', 'submitted_hours'),
    },
    everyPage((paging) => pageOfLines(db, caller, filter, paging)),
  );

/** An array, because a million objects cost PostgreSQL and Node several times as much. */
type Packed = [
  date: string,
  note: string,
  hours: string | null,
  category?: string,
  amount?: string,
  currency?: string,
];

interface ExportedEntry {
  payee: Payee;
  entry: Packed;
}

const ENTRY_COLUMNS: CsvColumns<ExportedEntry> = {
  assignment_id: ({ payee }) => payee.assignment_id,
  talent_name: ({ payee }) => payee.talent_name,
  job_title: ({ payee }) => payee.job_title,
  date: ({ entry: [date] }) => date,
  type: ({ entry: [, , , category] }) => category ?? 'time',
  hours: ({ entry: [, , hours] }) => hours,
  hourly_rate: ({ payee, entry: [date, , hours] }) => hours && rateOn(payee, date),
  amount: ({ entry: [, , , , amount] }) => amount,
  currency: ({ payee, entry: [, , , , , currency] }) => currency ?? payee.currency,
  note: ({ entry: [, note] }) => note,
};

async function entriesOf(db: Db, payees: Payee[], filter: ReportFilter): Promise<ExportedEntry[]> {
  const ids = payees.map((payee) => payee.assignment_id);
  const { rows } = await db.execute<{ entries: Packed[] | null }>(sql`
    select (
      select json_agg(packed order by date, created_at) from (
        select work_date as date, created_at, array[work_date::text, note, hours::text] as packed
        from time_entries where assignment_id = payee.id and ${approvedIn(timeEntries, filter)}
        union all
        select spent_on, created_at, array[spent_on::text, note, null, category::text, amount::text, currency]
        from expenses where assignment_id = payee.id and ${approvedIn(expenses, filter)}
      ) entry
    ) as entries
    from unnest(${sql.param(ids)}::uuid[]) with ordinality payee(id, place) order by place`);
  return payees.flatMap((payee, index) => rows[index]?.entries?.map((entry) => ({ payee, entry })) ?? []);
}

const ASSIGNMENTS_AT_ONCE = 25;

/** Each batch is a query of its own, so a slow reader holds no database connection. */
async function* batchesOfEntries(
  db: Db,
  caller: Staff,
  filter: ReportFilter,
): AsyncGenerator<ExportedEntry[]> {
  for await (const payees of batchesOfPayees(db, assignmentsIn(caller, filter))) {
    for (let start = 0; start < payees.length; start += ASSIGNMENTS_AT_ONCE) {
      yield await entriesOf(db, payees.slice(start, start + ASSIGNMENTS_AT_ONCE), filter);
    }
  }
}

export const exportEntries: Handler<typeof reportRoutes.entriesCsv> = ({ db, caller }, filter) =>
  Promise.resolve(
    csvFile(
      `shoal-entries-${filter.from}-to-${filter.to}.csv`,
      ENTRY_COLUMNS,
      batchesOfEntries(db, caller, filter),
    ),
  );
