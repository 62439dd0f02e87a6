import type { Entry, entryRoutes, TimeEntry } from '@shoal/core/contract/entries';
import type { Parsed } from '@shoal/core/contract/route';
import { findDuplicateOfCopy } from '@shoal/core/rules/timesheets';
import { and, eq } from 'drizzle-orm';
import { lockAssignment } from '../assignments/queries';
import { checkAttachable } from '../files/access';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { aliasFields, definePreparedQuery } from '../platform/db/prepared';
import { type EntryTable, entryVisibleTo } from './access';
import { checkWritten, sameDay, savedStatus, type Saving } from './checks';
import { notifyTalent } from './notices';
import { expenseFields, timeEntryFields } from './queries';
import { unlessRepeated, wasDeleted } from './repeats';
import { expenses, timeEntries } from './schema';

type Origin = Pick<
  EntryTable['$inferInsert'],
  'company_id' | 'entered_by' | 'created_at' | 'status' | 'submitted_at'
>;

function addEntry<Added extends Entry>(
  context: Saving & { db: Db },
  assignmentId: string,
  insert: (tx: Db, origin: Origin) => Promise<(Added & { was_deleted: boolean })[]>,
  findDuplicate?: (tx: Db) => Promise<Added | undefined>,
): Promise<Added> {
  const { db, caller, now } = context;
  return db.transaction(async (tx) => {
    const assignment = await lockAssignment(tx, caller, assignmentId);
    const duplicate = await findDuplicate?.(tx);
    if (duplicate) return duplicate;
    const origin = { company_id: assignment.company_id, entered_by: caller.id, created_at: now };
    const entry = unlessRepeated(await insert(tx, { ...origin, ...savedStatus(context) }));
    checkWritten(context, assignment, entry);
    await notifyTalent(tx, caller, assignment, 'entered', entry);
    return entry;
  });
}

type NewTimeEntry = Omit<Parsed<typeof entryRoutes.addTime>, 'only_if_day_empty'> & Origin;

const insertTimeEntry = definePreparedQuery((entry: Placeholders<NewTimeEntry>, db) =>
  db
    .insert(timeEntries)
    .values(entry)
    .onConflictDoNothing()
    .returning(
      aliasFields({
        ...timeEntryFields,
        same_day: sameDay,
        was_deleted: wasDeleted('time', entry.entered_by, entry.client_id),
      }),
    ),
);

export const addTime: Handler<typeof entryRoutes.addTime> = (context, { only_if_day_empty, ...input }) => {
  async function findDuplicate(tx: Db): Promise<TimeEntry | undefined> {
    const dayEntries = await tx
      .select(timeEntryFields)
      .from(timeEntries)
      .where(
        and(
          eq(timeEntries.assignment_id, input.assignment_id),
          eq(timeEntries.work_date, input.work_date),
          entryVisibleTo(context.caller, timeEntries),
        ),
      );
    return findDuplicateOfCopy(input, dayEntries);
  }

  return addEntry<TimeEntry>(
    context,
    input.assignment_id,
    (tx, origin) => insertTimeEntry(tx, { ...input, ...origin }),
    only_if_day_empty ? findDuplicate : undefined,
  );
};

export const addExpense: Handler<typeof entryRoutes.addExpense> = (context, input) =>
  addEntry(context, input.assignment_id, async (tx, origin) => {
    await checkAttachable(tx, context.caller, 'receipt_url', [input.receipt_url]);
    return tx
      .insert(expenses)
      .values({ ...input, ...origin })
      .onConflictDoNothing()
      .returning({
        ...expenseFields,
        was_deleted: wasDeleted('expense', context.caller.id, input.client_id),
      });
  });
