import { entryRoutes } from '@shoal/core/contract/entries';
import { type Area, implement } from '../platform/area';
import { addExpense, addTime } from './capture';
import { listExpenses, listTime } from './reading';
import { submitWeek } from './weeks';

export const entriesArea: Area = {
  endpoints: implement(entryRoutes, { listTime, listExpenses, addTime, addExpense, submitWeek }),
};
