import type { Assignment } from '@shoal/core/contract/assignments';
import type { Page } from '@shoal/core/contract/fields';
import { found, invalid, notFound } from '@shoal/core/errors';
import { assignmentStatus } from '@shoal/core/rules/assignments';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { nameOf } from '../accounts/queries';
import { companies } from '../companies/schema';
import { jobs } from '../jobs/schema';
import type { Db } from '../platform/db/connect';
import { type Keyset, keyset, toPage } from '../platform/db/keyset';
import type { Bindable, Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, type RawRow, select } from '../platform/db/prepared';
import { isAnyOf } from '../platform/db/sql';
import { assignments } from './schema';

export function assignmentVisibleTo(caller: Bindable<Talent | Staff>): SQL {
  return caller.role === 'talent'
    ? eq(assignments.talent_id, caller.id)
    : eq(assignments.company_id, caller.company_id);
}

const latestEndFirst = keyset('desc', assignments.end_date, assignments.id);
export const nextEndFirst = keyset('asc', assignments.end_date, assignments.id);

export async function findAssignmentPage(
  db: Db,
  where: SQL | undefined,
  { cursor, limit }: { cursor?: string | null; limit: number },
  now: Date,
  { position, order, after }: Keyset = latestEndFirst,
): Promise<Page<Assignment>> {
  const rows = await db
    .select({
      ...getTableColumns(assignments),
      job_title: jobs.title,
      company_name: companies.name,
      week_starts_on: companies.week_starts_on,
      talent_name: nameOf(assignments.talent_id),
      approver_name: nameOf(assignments.approver_id),
      position,
    })
    .from(assignments)
    .innerJoin(jobs, eq(jobs.id, assignments.job_id))
    .innerJoin(companies, eq(companies.id, assignments.company_id))
    .where(and(where, after(cursor)))
    .orderBy(...order)
    .limit(limit + 1);
  const withStatus = rows.map((row) => ({
    status: assignmentStatus(row, now),
    is_frozen: row.frozen_at !== null,
    ...row,
  }));
  return toPage(withStatus, limit);
}

export async function findAssignment(
  db: Db,
  caller: Talent | Staff,
  id: string,
  now: Date,
): Promise<Assignment> {
  const { items } = await findAssignmentPage(
    db,
    and(eq(assignments.id, id), assignmentVisibleTo(caller)),
    { limit: 1 },
    now,
  );
  return found(items[0], 'assignment');
}

/** With no access check: for ids that the caller has just locked or made. */
export async function findAssignments(db: Db, ids: string[], now: Date): Promise<Assignment[]> {
  return (await findAssignmentPage(db, isAnyOf(assignments.id, ids), { limit: ids.length }, now)).items;
}

/** Locks the assignments that match `filter` in id order, to avoid a deadlock, and returns their ids. */
export async function lockAssignmentIds(tx: Db, filter: SQL | undefined): Promise<string[]> {
  const rows = await tx
    .select({ id: assignments.id })
    .from(assignments)
    .where(filter)
    .orderBy(assignments.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

/** Throws 404 unless `caller` may see all of `ids`. */
export async function lockAssignments(
  tx: Db,
  caller: Staff,
  ids: string[],
  now: Date,
): Promise<Assignment[]> {
  const lockedIds = await lockAssignmentIds(
    tx,
    and(isAnyOf(assignments.id, ids), assignmentVisibleTo(caller)),
  );
  if (lockedIds.length < ids.length) throw notFound('assignment');
  return findAssignments(tx, ids, now);
}

export type LockedAssignment = RawRow<typeof assignments.$inferSelect>;

const queryLockedAssignment = definePreparedQuery(
  ({ caller, id }: Placeholders<{ caller: Talent | Staff; id: string }>) =>
    select(getTableColumns(assignments))
      .from(assignments)
      .where(and(eq(assignments.id, id), assignmentVisibleTo(caller)))
      .for('no key update'),
);

/** Whatever changes an assignment's entries or dates takes this lock first, so that rules over several rows hold. */
export async function lockAssignment(
  tx: Db,
  caller: Talent | Staff,
  id: string,
  { allowFrozen = false } = {},
): Promise<LockedAssignment> {
  const [assignment] = await queryLockedAssignment(tx, { caller, id });
  if (assignment?.frozen_at && !allowFrozen) {
    const cause =
      caller.role === 'talent' ? 'its company has closed' : 'its talent has deleted their account';
    throw invalid(`This assignment can no longer change, because ${cause}.`);
  }
  return found(assignment, 'assignment');
}
