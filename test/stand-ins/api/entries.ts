import { entryRoutes } from '@shoal/core/contract/entries';
import type { Parsed } from '@shoal/core/contract/route';
import { found } from '@shoal/core/errors';
import {
  checkAmount,
  checkEntry,
  checkMayEdit,
  dateOf,
  type EntryStatus,
  statusAfterSaving,
} from '@shoal/core/rules/entries';
import { weekOf } from '@shoal/core/rules/periods';
import { findDuplicateOfCopy } from '@shoal/core/rules/timesheets';
import { getAssignment, listAssignments } from './assignments';
import { buildPage, defineEndpoint, isInRange, matchesFilter, type RequestContext } from './endpoint';
import type { EntryFields, Row } from './store';

type EntryRow = Row<'entries'>;
type TimeRow = Extract<EntryRow, { hours: string }>;
type ExpenseRow = Extract<EntryRow, { amount: string }>;

export const isTimeEntry = (entry: EntryRow): entry is TimeRow => 'hours' in entry;
export const isExpense = (entry: EntryRow): entry is ExpenseRow => 'amount' in entry;

interface EntryFilter {
  assignment_id?: string;
  status?: EntryStatus;
  from?: string;
  to?: string;
}

/** The entries that the caller may see, by descending date. Staff see no drafts. */
export function listEntries(context: RequestContext, filter: EntryFilter = {}): EntryRow[] {
  const assignmentIds = listAssignments(context).map(({ id }) => id);
  return context.store.entries
    .listRows(
      ({ assignment_id }) =>
        assignmentIds.includes(assignment_id) && matchesFilter(assignment_id, filter.assignment_id),
    )
    .filter(({ status }) => status !== 'draft' || context.caller.role === 'talent')
    .filter((entry) => matchesFilter(entry.status, filter.status) && isInRange(dateOf(entry), filter))
    .sort((left, right) => dateOf(right).localeCompare(dateOf(left)));
}

function getEditableEntry<Kind extends EntryRow>(
  context: RequestContext,
  entryId: string,
  isKind: (entry: EntryRow) => entry is Kind,
): Kind {
  const entry = found(
    listEntries(context)
      .filter(isKind)
      .find(({ id }) => id === entryId),
    'entry',
  );
  checkMayEdit(entry, context.caller);
  return entry;
}

function validateEntry(context: RequestContext, entry: EntryFields): void {
  const assignment = getAssignment(context, entry.assignment_id);
  const sameDay = context.store.entries
    .listRows((other) => other.assignment_id === assignment.id && other.client_id !== entry.client_id)
    .filter(isTimeEntry)
    .filter(({ work_date }) => work_date === dateOf(entry));
  const hasReceipt = 'receipt_url' in entry && entry.receipt_url !== null;
  checkEntry(entry, { assignment, today: context.today, sameDay, hasReceipt });
}

function buildSavedState({ caller, now }: RequestContext) {
  return { status: statusAfterSaving(found(caller.role, 'role')), reject_reason: null, updated_at: now };
}

/** Returns the stored entry if `input.client_id` has been used before. */
function createEntry(
  context: RequestContext,
  input: Parsed<typeof entryRoutes.addTime> | Parsed<typeof entryRoutes.addExpense>,
): EntryRow {
  const { store, caller } = context;
  const storedEntry = listEntries(context).find(({ client_id }) => client_id === input.client_id);
  if (storedEntry) return storedEntry;
  if ('hours' in input && input.only_if_day_empty) {
    const day = { assignment_id: input.assignment_id, from: input.work_date, to: input.work_date };
    const duplicate = findDuplicateOfCopy(input, listEntries(context, day).filter(isTimeEntry));
    if (duplicate) return duplicate;
  }
  const entry = {
    ...('hours' in input ? input : { ...input, receipt_url: input.receipt_url ?? null }),
    ...buildSavedState(context),
    note: input.note ?? '',
    entered_by: caller.id,
    entered_by_name: caller.role === 'talent' ? null : caller.display_name,
    pay_run_id: null,
  };
  validateEntry(context, entry);
  return store.entries.insertRow(entry);
}

function updateEntry<Kind extends EntryRow>(context: RequestContext, entry: Kind, updated: Kind): Kind {
  validateEntry(context, updated);
  return Object.assign(entry, updated, buildSavedState(context));
}

export const entryEndpoints = [
  defineEndpoint(entryRoutes.listTime, (input, context) =>
    buildPage(listEntries(context, input).filter(isTimeEntry), input),
  ),

  defineEndpoint(entryRoutes.listExpenses, (input, context) =>
    buildPage(listEntries(context, input).filter(isExpense), input),
  ),

  defineEndpoint(entryRoutes.addTime, (input, context) => createEntry(context, input) as TimeRow),

  defineEndpoint(entryRoutes.addExpense, (input, context) => createEntry(context, input) as ExpenseRow),

  defineEndpoint(entryRoutes.changeTime, (changes, context) => {
    const entry = getEditableEntry(context, changes.id, isTimeEntry);
    return updateEntry(context, entry, { ...entry, ...changes });
  }),

  defineEndpoint(entryRoutes.changeExpense, (changes, context) => {
    const entry = getEditableEntry(context, changes.id, isExpense);
    return updateEntry(context, entry, checkAmount({ ...entry, ...changes }));
  }),

  defineEndpoint(entryRoutes.deleteTime, ({ id }, context) => {
    context.store.entries.deleteRow(getEditableEntry(context, id, isTimeEntry).id);
    return {};
  }),

  defineEndpoint(entryRoutes.deleteExpense, ({ id }, context) => {
    context.store.entries.deleteRow(getEditableEntry(context, id, isExpense).id);
    return {};
  }),

  defineEndpoint(entryRoutes.submitWeek, ({ id, week_of, client_ids }, context) => {
    const week = weekOf(week_of, getAssignment(context, id).week_starts_on);
    const entries = listEntries(context, { ...week, assignment_id: id, status: 'draft' }).filter(
      ({ client_id }) => client_ids?.includes(client_id) ?? true,
    );
    for (const entry of entries) Object.assign(entry, { status: 'submitted', updated_at: context.now });
    return { time_entries: entries.filter(isTimeEntry), expenses: entries.filter(isExpense) };
  }),
];
