import type { Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import { invalid } from '@shoal/core/errors';
import { affectedByEndChange, assignmentStatus, checkDatesHoldEntries } from '@shoal/core/rules/assignments';
import { checkPeriod } from '@shoal/core/rules/dates';
import { and, inArray } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { holdApprover } from '../companies/staff';
import { type NoticeFor, notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf, only } from '../platform/db/sql';
import { entrySpans } from './entry-spans';
import { buildApproverNotices, newDatesNotice } from './notices';
import { assignmentVisibleTo, findAssignment, lockAssignments } from './queries';
import { lockForApproverChange } from './reassigning';
import { assignments } from './schema';

type Changes = Partial<Pick<Assignment, 'start_date' | 'end_date' | 'approver_id'>>;

interface LockedGroup {
  group: Assignment[];
  /** The approvers of `group` who have left the company. */
  formerStaffIds: Set<string>;
}

/** Locks the approvers before the assignments, in the same order as `removeFromCompany`. */
async function lockGroup(tx: Db, caller: Staff, ids: string[], now: Date): Promise<LockedGroup> {
  const isRequested = and(isAnyOf(assignments.id, ids), assignmentVisibleTo(caller));
  const approverIds = tx.select({ id: assignments.approver_id }).from(assignments).where(isRequested);
  const approvers = await tx.select().from(users).where(inArray(users.id, approverIds)).for('share');
  const formerStaff = approvers.filter(({ company_id }) => company_id !== caller.company_id);
  return {
    group: await lockAssignments(tx, caller, ids, now),
    formerStaffIds: new Set(formerStaff.map(({ id }) => id)),
  };
}

async function applyChanges(
  tx: Db,
  { group, formerStaffIds }: LockedGroup,
  changes: Changes,
  caller: Staff,
  now: Date,
): Promise<void> {
  const ids = group.map(({ id }) => id);
  const spans = await entrySpans(tx, ids);
  const notices: NoticeFor[] = [];
  const reassignedGroup: Assignment[] = [];
  for (const before of group) {
    const after = checkPeriod({ ...before, ...changes });
    checkDatesHoldEntries(after, spans.get(after.id));
    if (formerStaffIds.has(after.approver_id) && assignmentStatus(after, now) !== 'ended') {
      throw invalid(`The approver for ${after.talent_name} has left. Choose another first.`, 'approver_id');
    }
    if (after.start_date !== before.start_date || after.end_date !== before.end_date) {
      if (after.is_frozen) {
        throw invalid('The dates cannot change once the talent has deleted their account.', 'end_date');
      }
      notices.push(newDatesNotice(after));
    }
    if (after.approver_id !== before.approver_id) reassignedGroup.push(after);
  }
  if (reassignedGroup.length > 0) await lockForApproverChange(tx, isAnyOf(assignments.id, ids));
  await tx.update(assignments).set(changes).where(isAnyOf(assignments.id, ids));
  await notify(tx, [...notices, ...buildApproverNotices(reassignedGroup, caller)]);
}

export const updateAssignment: Handler<typeof assignmentRoutes.update> = (
  { db, caller, now },
  { id, ...sent },
) =>
  db.transaction(async (tx) => {
    const lockedGroup = await lockGroup(tx, caller, [id], now);
    const before = only(lockedGroup.group);
    const { start_date, end_date, approver_id } = { ...before, ...sent };
    if (approver_id !== before.approver_id) await holdApprover(tx, caller.company_id, approver_id);
    await applyChanges(tx, lockedGroup, { start_date, end_date, approver_id }, caller, now);
    return findAssignment(tx, caller, id, now);
  });

export const changeEnds: Handler<typeof assignmentRoutes.changeEnds> = ({ db, caller, now }, input) =>
  db.transaction(async (tx) => {
    const lockedGroup = await lockGroup(tx, caller, input.assignment_ids, now);
    const group = affectedByEndChange(lockedGroup.group, input.change, input.end_date);
    await applyChanges(tx, { ...lockedGroup, group }, { end_date: input.end_date }, caller, now);
    return { changed: group.length };
  });

export const changeApprovers: Handler<typeof assignmentRoutes.changeApprovers> = (
  { db, caller, now },
  { assignment_ids, approver_id },
) =>
  db.transaction(async (tx) => {
    const lockedGroup = await lockGroup(tx, caller, assignment_ids, now);
    await holdApprover(tx, caller.company_id, approver_id);
    const group = lockedGroup.group.filter((assignment) => assignment.approver_id !== approver_id);
    await applyChanges(tx, { ...lockedGroup, group }, { approver_id }, caller, now);
    return { changed: group.length };
  });
