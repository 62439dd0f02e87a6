import type { accountRoutes } from '@shoal/core/contract/accounts';
import { assignmentStatus, getTerminationDates } from '@shoal/core/rules/assignments';
import { and, eq, getTableColumns, ne } from 'drizzle-orm';
import { entrySpans } from '../../assignments/entry-spans';
import { STAFF_LINK } from '../../assignments/notices';
import { assignments } from '../../assignments/schema';
import { countEntries, countRunningAssignments } from '../../assignments/workload';
import { selectLocalToday } from '../../assignments/zones';
import { deletedEntries, expenses, timeEntries, weeksNotWorked } from '../../entries/schema';
import { deleteUnattachedFiles } from '../../files/cleanup';
import { files } from '../../files/schema';
import { jobs } from '../../jobs/schema';
import { notify } from '../../notices/notify';
import type { Handler } from '../../platform/area';
import type { Db } from '../../platform/db/connect';
import { isAnyOf, only } from '../../platform/db/sql';
import { users } from '../schema';

export const previewDeletion: Handler<typeof accountRoutes.previewDeletion> = async ({ db, caller, now }) => {
  const isOwnAssignment = eq(assignments.talent_id, caller.id);
  const counts = {
    running_assignments: countRunningAssignments(isOwnAssignment, await selectLocalToday(db, now)),
    waiting_entries: countEntries(isOwnAssignment, ['submitted']),
    unsubmitted_entries: countEntries(isOwnAssignment, ['draft', 'rejected']),
  };
  return only(await db.select(counts).from(users).where(eq(users.id, caller.id)));
};

async function deleteUnapprovedEntries(tx: Db, assignmentIds: string[]): Promise<void> {
  for (const table of [deletedEntries, weeksNotWorked])
    await tx.delete(table).where(isAnyOf(table.assignment_id, assignmentIds));
  await tx
    .delete(timeEntries)
    .where(and(isAnyOf(timeEntries.assignment_id, assignmentIds), ne(timeEntries.status, 'approved')));
  const deletedExpenses = await tx
    .delete(expenses)
    .where(and(isAnyOf(expenses.assignment_id, assignmentIds), ne(expenses.status, 'approved')))
    .returning();
  // Matched by URL, because staff may have uploaded a receipt for the talent.
  const receipts = deletedExpenses.map(({ receipt_url }) => receipt_url);
  await deleteUnattachedFiles(tx, isAnyOf(files.url, receipts));
}

/** Freezes the assignments of `talentId`, deletes their unapproved entries and ends the running ones. */
export async function terminateAssignments(tx: Db, talentId: string, now: Date): Promise<void> {
  // The row locks wait for in-flight entry writes; `frozen_at` rejects later ones.
  const frozen = await tx
    .update(assignments)
    .set({ frozen_at: now })
    .from(jobs)
    .where(and(eq(assignments.talent_id, talentId), eq(jobs.id, assignments.job_id)))
    .returning({ ...getTableColumns(assignments), job_title: jobs.title });
  const ids = frozen.map(({ id }) => id);
  await deleteUnapprovedEntries(tx, ids);

  const spans = await entrySpans(tx, ids);
  for (const assignment of frozen.filter((row) => assignmentStatus(row, now) !== 'ended')) {
    const { id, approver_id, job_title } = assignment;
    await tx
      .update(assignments)
      .set(getTerminationDates(assignment, spans.get(id), now))
      .where(eq(assignments.id, id));
    await notify(tx, [
      {
        user_id: approver_id,
        topic: 'assignments',
        title: `An assignment has ended early: ${job_title}`,
        body: 'The person deleted their account. Their approved entries stay in your reports.',
        link: STAFF_LINK + id,
        needs_action: true,
      },
    ]);
  }
}
