import type { ReportFilter, ReportLine, reportRoutes } from '@shoal/core/contract/reports';
import type { Money } from '@shoal/core/rules/money';
import { rateOn } from '@shoal/core/rules/pay';
import { sql } from 'drizzle-orm';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import { type CsvColumns, createCsvFile, fieldColumns } from '../platform/csv';
import type { Db } from '../platform/db/connect';
import { subquery } from '../platform/db/sql';
import { readInBatches } from './batches';
import { readReportLines } from './lines';
import { listPayeeIds, type Payee, readPayees } from './payees';
import { approvedIn, buildReportPayeeFilter } from './scope';
import { sumExpensesByCategory } from './summary';

/** A column for each currency among `spent`, so that a spreadsheet can sum it and never mixes two. */
export function expenseColumns(spent: readonly Money[]): CsvColumns<{ expenses: readonly Money[] }> {
  const columns: CsvColumns<{ expenses: readonly Money[] }> = {};
  for (const { currency } of spent) {
    columns[`expenses_${currency}`] = (row) =>
      row.expenses.find((money) => money.currency === currency)?.amount;
  }
  return columns;
}

export const exportLines: Handler<typeof reportRoutes.linesCsv> = async ({ db, caller }, filter) => {
  const [assignmentIds, categories] = await Promise.all([
    listPayeeIds(db, buildReportPayeeFilter(caller, filter)),
    sumExpensesByCategory(db, caller, filter),
  ]);
  return createCsvFile<ReportLine>(
    `shoal-report-${filter.from}-to-${filter.to}.csv`,
    {
      ...fieldColumns('assignment_id', 'talent_name', 'job_title', 'hours', 'pay', 'currency'),
      ...expenseColumns(categories),
      ...fieldColumns('regular_hours', 'overtime_hours', 'submitted_hours'),
    },
    readInBatches(assignmentIds, (batchIds) => readReportLines(db, batchIds, filter)),
  );
};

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

function* flattenEntries(payees: (Payee & { entries: Packed[] })[]): Generator<ExportedEntry> {
  for (const payee of payees) for (const entry of payee.entries) yield { payee, entry };
}

async function readEntries(
  db: Db,
  assignmentIds: string[],
  filter: ReportFilter,
): Promise<Iterable<ExportedEntry>> {
  const entries = subquery<Packed[]>(sql`
    select coalesce(json_agg(packed order by date, entry.created_at), '[]') from (
      select work_date as date, created_at, array[work_date::text, note, hours::text] as packed
      from time_entries where assignment_id = assignments.id and ${approvedIn(timeEntries, filter)}
      union all
      select spent_on, created_at, array[spent_on::text, note, null, category::text, amount::text, currency]
      from expenses where assignment_id = assignments.id and ${approvedIn(expenses, filter)}
    ) entry`);
  const payees = await readPayees(db, assignmentIds, { entries });
  return flattenEntries(payees);
}

/** Smaller than the default, because each assignment can have hundreds of entries. */
const ENTRY_EXPORT_BATCH_SIZE = 25;

export const exportEntries: Handler<typeof reportRoutes.entriesCsv> = async ({ db, caller }, filter) => {
  const assignmentIds = await listPayeeIds(db, buildReportPayeeFilter(caller, filter));
  return createCsvFile(
    `shoal-entries-${filter.from}-to-${filter.to}.csv`,
    ENTRY_COLUMNS,
    readInBatches(assignmentIds, (batchIds) => readEntries(db, batchIds, filter), ENTRY_EXPORT_BATCH_SIZE),
  );
};
