import { randomUUID } from 'node:crypto';
import { entryRoutes } from '@shoal/core/contract/entries';
import { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import { ENTRY_DATE, EXPENSE_FIELDS, getDate, TIME_FIELDS } from '../fields';
import { createExpense, createTimeEntry } from '../records';
import { defineSample } from '../sample';

export const ENTRY_SAMPLES = [
  defineSample(entryRoutes.listTime, ({ admin }) => [admin, {}]),
  defineSample(entryRoutes.timeHistory, ({ admin, timeEntryId }) => [admin, { id: timeEntryId }]),
  defineSample(entryRoutes.addTime, ({ owner, assignmentId }) => [
    owner,
    { ...TIME_FIELDS, assignment_id: assignmentId, client_id: randomUUID() },
  ]),
  defineSample(entryRoutes.changeTime, async ({ owner, assignmentId }) => [
    owner,
    { ...TIME_FIELDS, id: await createTimeEntry(owner, assignmentId), note: 'Corrected' },
  ]),
  defineSample(entryRoutes.deleteTime, async ({ owner, assignmentId }) => [
    owner,
    { id: await createTimeEntry(owner, assignmentId) },
  ]),

  defineSample(entryRoutes.listExpenses, ({ admin }) => [admin, {}]),
  defineSample(entryRoutes.expenseHistory, ({ admin, expenseId }) => [admin, { id: expenseId }]),
  defineSample(entryRoutes.addExpense, ({ owner, assignmentId }) => [
    owner,
    { ...EXPENSE_FIELDS, assignment_id: assignmentId, client_id: randomUUID() },
  ]),
  defineSample(entryRoutes.changeExpense, async ({ owner, assignmentId }) => [
    owner,
    { ...EXPENSE_FIELDS, id: await createExpense(owner, assignmentId), note: 'Corrected' },
  ]),
  defineSample(entryRoutes.deleteExpense, async ({ owner, assignmentId }) => [
    owner,
    { id: await createExpense(owner, assignmentId) },
  ]),

  defineSample(entryRoutes.submitWeek, async ({ owner, assignmentId }) => {
    await createTimeEntry(owner, assignmentId);
    return [owner, { id: assignmentId, week_of: ENTRY_DATE }];
  }),
  defineSample(entryRoutes.recallWeek, async ({ owner, assignmentId }) => {
    // The week contains none of the scenario's own entries, so their statuses do not change.
    const week = { id: assignmentId, week_of: getDate(-35) };
    await createTimeEntry(owner, assignmentId, { work_date: week.week_of });
    await owner.call(entryRoutes.submitWeek, week);
    return [owner, week];
  }),

  defineSample(missingTimeRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(missingTimeRoutes.sendNudges, ({ admin, assignmentId }) => [
    admin,
    { assignment_ids: [assignmentId] },
  ]),
  defineSample(missingTimeRoutes.listNotWorked, ({ owner }) => [owner, {}]),
  defineSample(missingTimeRoutes.markNotWorked, ({ owner, assignmentId }) => [
    owner,
    { id: assignmentId, week_of: getDate(-49), not_worked: true },
  ]),
];
