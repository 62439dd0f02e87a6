import type { Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import { invalid, notFound } from '@shoal/core/errors';
import { affectedByEndChange, assignmentStatus, checkDatesHoldEntries } from '@shoal/core/rules/assignments';
import { checkPeriod } from '@shoal/core/rules/dates';
import { and } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { holdApprover } from '../companies/staff';
import { type NoticeFor, notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf, only } from '../platform/db/sql';
import { entrySpans } from './entry-spans';
import { approverNotices, newDatesNotice } from './notices';
import { assignmentVisibleTo, findAssignment, findAssignments } from './queries';
import { assignments } from './schema';

type Changes = Partial<Pick<Assignment, 'start_date' | 'end_date' | 'approver_id'>>;

interface Held {
  group: Assignment[];
  /** Talent who have deleted their account, and approvers who have left the company. */
  gone: Set<string>;
}

/** People are locked before assignments, which is the order that deleting an account and leaving a company take. */
async function hold(tx: Db, caller: Staff, ids: string[], now: Date): Promise<Held> {
  const own = and(isAnyOf(assignments.id, ids), assignmentVisibleTo(caller));
  const rows = await tx.select().from(assignments).where(own);
  if (rows.length < ids.length) throw notFound('assignment');
  const peopleIds = rows.flatMap(({ talent_id, approver_id }) => [talent_id, approver_id]);
  const people = await tx.select().from(users).where(isAnyOf(users.id, peopleIds)).for('share');
  await tx
    .select({ id: assignments.id })
    .from(assignments)
    .where(own)
    .orderBy(assignments.id)
    .for('no key update');

  const group = await findAssignments(tx, ids, now);
  if (group.length < ids.length) throw notFound('assignment');
  const gone = people.filter(
    ({ deleted_at, role, company_id }) =>
      deleted_at || (role !== 'talent' && company_id !== caller.company_id),
  );
  return { group, gone: new Set(gone.map(({ id }) => id)) };
}

async function change(
  tx: Db,
  { group, gone }: Held,
  changes: Changes,
  caller: Staff,
  now: Date,
): Promise<void> {
  const ids = group.map(({ id }) => id);
  const spans = await entrySpans(tx, ids);
  const notices: NoticeFor[] = [];
  for (const before of group) {
    const after = checkPeriod({ ...before, ...changes });
    checkDatesHoldEntries(after, spans.get(after.id));
    if (gone.has(after.approver_id) && assignmentStatus(after, now) !== 'ended') {
      throw invalid(`The approver for ${after.talent_name} has left. Choose another first.`, 'approver_id');
    }
    if (after.start_date !== before.start_date || after.end_date !== before.end_date) {
      if (gone.has(after.talent_id)) {
        throw invalid('The dates cannot change once the talent has deleted their account.', 'end_date');
      }
      notices.push(newDatesNotice(after));
    }
    if (after.approver_id !== before.approver_id) notices.push(...approverNotices(after, caller));
  }
  await tx.update(assignments).set(changes).where(isAnyOf(assignments.id, ids));
  await notify(tx, notices);
}

export const updateAssignment: Handler<typeof assignmentRoutes.update> = (
  { db, caller, now },
  { id, ...sent },
) =>
  db.transaction(async (tx) => {
    const held = await hold(tx, caller, [id], now);
    const before = only(held.group);
    const { start_date, end_date, approver_id } = { ...before, ...sent };
    if (approver_id !== before.approver_id) await holdApprover(tx, caller.company_id, approver_id);
    await change(tx, held, { start_date, end_date, approver_id }, caller, now);
    return findAssignment(tx, caller, id, now);
  });

export const changeEnds: Handler<typeof assignmentRoutes.changeEnds> = ({ db, caller, now }, input) =>
  db.transaction(async (tx) => {
    const held = await hold(tx, caller, input.assignment_ids, now);
    const group = affectedByEndChange(held.group, input.change, input.end_date);
    await change(tx, { ...held, group }, { end_date: input.end_date }, caller, now);
    return { changed: group.length };
  });
