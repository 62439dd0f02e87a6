import { entryRoutes } from '@shoal/core/contract/entries';
import { type Area, implement } from '../platform/area';
import { addExpense, addTime } from './capture';
import { submitWeek } from './weeks';

export const entriesArea: Area = {
  endpoints: implement(entryRoutes, { addTime, addExpense, submitWeek }),
};
