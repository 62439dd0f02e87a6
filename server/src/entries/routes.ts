import { entryRoutes } from '@shoal/core/contract/entries';
import { missingTimeRoutes } from '@shoal/core/contract/missing-time';
import { type Area, implement } from '../platform/area';
import { addExpense, addTime } from './capture';
import { changeExpense, changeTime, deleteExpense, deleteTime } from './editing';
import { historyOf } from './history';
import { listMissingTime, sendMissingTimeReminders, sendNudges } from './missing-time';
import { listNotWorked, markNotWorked } from './not-worked';
import { listExpenses, listTime } from './reading';
import { replayExpense, replayTime } from './repeats';
import { entryHistory, expenses, timeEntries } from './schema';
import { recallWeek, submitWeek } from './weeks';

export const entriesArea: Area = {
  endpoints: [
    ...implement(
      entryRoutes,
      {
        listTime,
        listExpenses,
        addTime,
        addExpense,
        changeTime,
        changeExpense,
        deleteTime,
        deleteExpense,
        timeHistory: historyOf(timeEntries, entryHistory.time_entry_id),
        expenseHistory: historyOf(expenses, entryHistory.expense_id),
        submitWeek,
        recallWeek,
      },
      { addTime: replayTime, addExpense: replayExpense },
    ),
    ...implement(missingTimeRoutes, { list: listMissingTime, sendNudges, listNotWorked, markNotWorked }),
  ],
  daily: [sendMissingTimeReminders],
};
