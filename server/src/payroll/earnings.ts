import type { earningRoutes } from '@shoal/core/contract/payroll';
import { type Earning, type EarningPeriod, earningsOf, type EarningStage } from '@shoal/core/rules/earnings';
import { groupBy } from '@shoal/core/rules/groups';
import type { Money } from '@shoal/core/rules/money';
import type { Work } from '@shoal/core/rules/pay';
import { type Totals, totalsOf } from '@shoal/core/rules/totals';
import { eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Talent } from '../accounts/caller';
import { isClaimed } from '../approvals/states';
import { assignments } from '../assignments/schema';
import type { EntryTable } from '../entries/access';
import { expenses, timeEntries } from '../entries/schema';
import type { Handler } from '../platform/area';
import { csvFile, fieldColumns } from '../platform/csv';
import type { Db } from '../platform/db/connect';
import { decodeCursor, toPage } from '../platform/db/keyset';
import { batchesOfPayees, isAmong, type Payee } from '../reports/payees';
import { byAssignment } from '../reports/sums';
import { balancesOf } from './drafting';
import { type AtOneRate, figureColumns, rowsByRate } from './rows';

type Line = Payee & Earning;
type Staged<Entry> = Entry & { stage: EarningStage };

async function linesFor(db: Db, payees: Payee[], by: EarningPeriod): Promise<Line[]> {
  const claimed = (table: EntryTable, columns: SQL): SQL => sql`
    select assignment_id, case when pay_run_id is null then status::text else 'sent' end as stage, ${columns}
    from ${table} where ${isAmong(payees, table.assignment_id)} and ${isClaimed(table)}`;
  const [workOf, expensesOf, balances] = await Promise.all([
    byAssignment<Staged<Work>>(db, claimed(timeEntries, sql`work_date, hours`)),
    byAssignment<Staged<Money & { spent_on: string }>>(
      db,
      claimed(expenses, sql`spent_on, amount, currency`),
    ),
    balancesOf(db, payees),
  ]);
  return payees.flatMap((payee) => {
    const id = payee.assignment_id;
    const earned = {
      terms: payee,
      sentTerms: balances.get(id)?.terms ?? payee,
      work: workOf(id),
      expenses: expensesOf(id),
    };
    return earningsOf(earned, by).map((earning) => ({ ...payee, ...earning }));
  });
}

/** All of one person's earnings, the latest first. A working life is some thousands of entries. */
async function allEarnings(db: Db, caller: Talent, by: EarningPeriod): Promise<Line[]> {
  const lines: Line[] = [];
  for await (const payees of batchesOfPayees(db, eq(assignments.talent_id, caller.id))) {
    lines.push(...(await linesFor(db, payees, by)));
  }
  return lines.sort((one, other) => other.from.localeCompare(one.from));
}

export const listEarnings: Handler<typeof earningRoutes.list> = async (
  { db, caller },
  { by, cursor, limit },
) => {
  const before = cursor && decodeCursor(cursor, z.iso.date());
  const remaining = (await allEarnings(db, caller, by)).filter(({ from }) => !before || from < before);
  const periods = [...groupBy(remaining, (line) => line.from)].map(([from, lines]) => ({
    from,
    to: lines[0].to,
    lines,
    position: from,
  }));
  return toPage(periods, limit);
};

export const totalEarnings: Handler<typeof earningRoutes.totals> = async ({ db, caller }) => {
  const lines = await allEarnings(db, caller, 'month');
  const at = (stage: EarningStage): Totals => totalsOf(lines.filter((line) => line.stage === stage));
  return { submitted: at('submitted'), approved: at('approved'), sent: at('sent') };
};

export const exportEarnings: Handler<typeof earningRoutes.csv> = async ({ db, caller }, { by }) => {
  const lines = await allEarnings(db, caller, by);
  return csvFile<AtOneRate<Line>>(
    `shoal-earnings-by-${by}.csv`,
    {
      ...fieldColumns('from', 'to', 'company_name', 'job_title', 'stage'),
      ...figureColumns(totalsOf(lines).expenses),
    },
    [lines.flatMap(rowsByRate)],
  );
};
