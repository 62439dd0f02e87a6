import { and, type SQL } from 'drizzle-orm';
import { isWaiting } from '../approvals/states';
import { expenses, timeEntries } from '../entries/schema';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { lockAssignmentIds } from './queries';

/**
 * Must precede a change of `approver_id` on the assignments that match `filter`. The `update_entry_approvers` trigger
 * updates their waiting entries in no fixed order, which would deadlock with a decision that locks them in id order.
 */
export async function lockForApproverChange(tx: Db, filter: SQL | undefined): Promise<void> {
  const assignmentIds = await lockAssignmentIds(tx, filter);
  for (const table of [timeEntries, expenses]) {
    await tx
      .select({ id: table.id })
      .from(table)
      .where(and(isAnyOf(table.assignment_id, assignmentIds), isWaiting(table)))
      .orderBy(table.id)
      .for('no key update');
  }
}
