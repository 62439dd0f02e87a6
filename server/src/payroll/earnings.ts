import type { earningRoutes } from '@shoal/core/contract/payroll';
import {
  type Earning,
  type EarningPeriod,
  computeEarnings,
  type EarningStage,
} from '@shoal/core/rules/earnings';
import { groupBy } from '@shoal/core/rules/groups';
import type { Money } from '@shoal/core/rules/money';
import type { PayTerms, Work } from '@shoal/core/rules/pay';
import { type Totals, totalsOf } from '@shoal/core/rules/totals';
import { eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Talent } from '../accounts/caller';
import { isClaimed } from '../approvals/states';
import { assignments } from '../assignments/schema';
import { companies } from '../companies/schema';
import type { EntryTable } from '../entries/access';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import { createCsvFile, fieldColumns } from '../platform/csv';
import type { Db } from '../platform/db/connect';
import { decodeCursor, toPageBy } from '../platform/db/keyset';
import { rowsOf, subquery } from '../platform/db/sql';
import { listPayeeIds, type Payee, readPayees } from '../reports/payees';
import { type AtOneRate, figureColumns, rowsByRate } from './rows';

type Line = Payee & Earning & { company_name: string };
type Staged<Entry> = Entry & { stage: EarningStage };

/** A column for a query on `assignments`: the submitted and approved entries, each with `columns` and its stage. */
function selectStagedEntries<Entry>(table: EntryTable, columns: SQL): SQL<Staged<Entry>[]> {
  return rowsOf(sql`
    select case when pay_run_id is null then status::text else 'sent' end as stage, ${columns}
    from ${table} where assignment_id = assignments.id and ${isClaimed(table)}`);
}

/** All earnings of `caller`, the latest first. They are not batched, since one person has a few thousand entries at most. */
async function readEarnings(db: Db, caller: Talent, period: EarningPeriod): Promise<Line[]> {
  const assignmentIds = await listPayeeIds(db, { scope: eq(assignments.talent_id, caller.id) });
  const payees = await readPayees(db, assignmentIds, {
    company_name: companies.name,
    work: selectStagedEntries<Work>(timeEntries, sql`work_date, hours::text`),
    expenses: selectStagedEntries<Money & { spent_on: string }>(
      expenses,
      sql`spent_on, amount::text, currency`,
    ),
    sentTerms: subquery<PayTerms | null>(
      sql`select terms from pay_balances where assignment_id = assignments.id`,
    ),
  });
  return payees
    .flatMap((payee) => {
      const earnings = computeEarnings(
        { ...payee, terms: payee, sentTerms: payee.sentTerms ?? payee },
        period,
      );
      return earnings.map((earning) => ({ ...payee, ...earning }));
    })
    .sort((first, second) => second.from.localeCompare(first.from));
}

export const listEarnings: Handler<typeof earningRoutes.list> = async (
  { db, caller },
  { by, cursor, limit },
) => {
  const before = cursor && decodeCursor(cursor, z.iso.date());
  const remaining = (await readEarnings(db, caller, by)).filter(({ from }) => !before || from < before);
  const periods = [...groupBy(remaining, (line) => line.from)].map(([from, lines]) => ({
    from,
    to: lines[0].to,
    lines,
  }));
  return toPageBy(periods, limit, ({ from }) => from);
};

export const getEarningTotals: Handler<typeof earningRoutes.totals> = async ({ db, caller }) => {
  const lines = await readEarnings(db, caller, 'month');
  const sumStage = (stage: EarningStage): Totals => totalsOf(lines.filter((line) => line.stage === stage));
  return { submitted: sumStage('submitted'), approved: sumStage('approved'), sent: sumStage('sent') };
};

export const exportEarnings: Handler<typeof earningRoutes.csv> = async ({ db, caller }, { by }) => {
  const lines = await readEarnings(db, caller, by);
  return createCsvFile<AtOneRate<Line>>(
    `shoal-earnings-by-${by}.csv`,
    {
      ...fieldColumns('from', 'to', 'company_name', 'job_title', 'stage'),
      ...figureColumns(totalsOf(lines).expenses),
    },
    [lines.flatMap(rowsByRate)],
  );
};
