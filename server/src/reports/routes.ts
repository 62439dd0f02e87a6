import { reportRoutes } from '@shoal/core/contract/reports';
import { type Area, implement } from '../platform/area';
import { exportEntries, exportLines } from './exports';
import { listLines } from './lines';
import { getSummary } from './summary';
import { compactDailyHours } from './weekly-hours';

export const reportsArea: Area = {
  endpoints: implement(reportRoutes, {
    lines: listLines,
    summary: getSummary,
    linesCsv: exportLines,
    entriesCsv: exportEntries,
  }),
  daily: [compactDailyHours],
};
