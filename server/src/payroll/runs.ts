import type { Page } from '@shoal/core/contract/fields';
import type { payRunRoutes, RunLine } from '@shoal/core/contract/payroll';
import { found } from '@shoal/core/errors';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { nameOf } from '../accounts/queries';
import { assignments } from '../assignments/schema';
import type { Handler, Result } from '../platform/area';
import { createCsvFile, fieldColumns } from '../platform/csv';
import type { Db } from '../platform/db/connect';
import { everyPage, keyset, type Paging, toPage } from '../platform/db/keyset';
import { type AtOneRate, figureColumns, rowsByRate } from './rows';
import { payRunLines, payRuns } from './schema';

const runFields = { ...getTableColumns(payRuns), closed_by_name: nameOf(payRuns.closed_by) };
const newestFirst = keyset('desc', payRuns.number);
const asClosed = keyset('asc', payRunLines.number);

async function findRun(db: Db, caller: Staff, id: string): Promise<Result<typeof payRunRoutes.get>> {
  const [run] = await db
    .select(runFields)
    .from(payRuns)
    .where(and(eq(payRuns.id, id), eq(payRuns.company_id, caller.company_id)));
  return found(run, 'pay run');
}

async function pageOfRunLines(
  db: Db,
  run: { id: string },
  { cursor, limit }: Paging,
): Promise<Page<RunLine>> {
  const rows = await db
    .select({
      figures: payRunLines.figures,
      assignment_id: assignments.id,
      talent_id: assignments.talent_id,
      talent_name: nameOf(assignments.talent_id),
      position: asClosed.position,
    })
    .from(payRunLines)
    .innerJoin(assignments, eq(assignments.id, payRunLines.assignment_id))
    .where(and(eq(payRunLines.pay_run_id, run.id), asClosed.after(cursor)))
    .orderBy(...asClosed.order)
    .limit(limit + 1);
  const lines = rows.map(({ figures, ...line }) => ({ ...figures, ...line }));
  return toPage(lines, limit);
}

export const listRuns: Handler<typeof payRunRoutes.list> = async ({ db, caller }, { cursor, limit }) => {
  const rows = await db
    .select({ ...runFields, position: newestFirst.position })
    .from(payRuns)
    .where(and(eq(payRuns.company_id, caller.company_id), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

export const readRun: Handler<typeof payRunRoutes.get> = ({ db, caller }, { id }) => findRun(db, caller, id);

export const listRunLines: Handler<typeof payRunRoutes.lines> = async ({ db, caller }, { id, ...paging }) =>
  pageOfRunLines(db, await findRun(db, caller, id), paging);

export const exportRun: Handler<typeof payRunRoutes.linesCsv> = async ({ db, caller }, { id }) => {
  const run = await findRun(db, caller, id);
  return createCsvFile<AtOneRate<RunLine>>(
    `shoal-pay-run-${run.number}-through-${run.through}.csv`,
    {
      ...fieldColumns('assignment_id', 'talent_name', 'job_title', 'kind'),
      ...figureColumns(run.totals.expenses),
    },
    everyPage(async (paging) => {
      const { items, next_cursor } = await pageOfRunLines(db, run, paging);
      return { items: items.flatMap(rowsByRate), next_cursor };
    }),
  );
};
