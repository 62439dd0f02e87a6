import { earningRoutes, payRunRoutes, payTermRoutes } from '@shoal/core/contract/payroll';
import { type Area, implement } from '../platform/area';
import { closeRun } from './closing';
import { exportEarnings, listEarnings, getEarningTotals } from './earnings';
import { previewLines, previewRun } from './preview';
import { exportRun, listRunLines, listRuns, readRun } from './runs';
import {
  addCrewRate,
  addRate,
  removeCrewOvertime,
  removeOvertime,
  removeRate,
  setCrewOvertime,
  setOvertime,
} from './terms';

export const payrollArea: Area = {
  endpoints: [
    ...implement(payTermRoutes, {
      addRate,
      removeRate,
      setOvertime,
      removeOvertime,
      addCrewRate,
      setCrewOvertime,
      removeCrewOvertime,
    }),
    ...implement(payRunRoutes, {
      list: listRuns,
      close: closeRun,
      preview: previewRun,
      previewLines,
      get: readRun,
      lines: listRunLines,
      linesCsv: exportRun,
    }),
    ...implement(earningRoutes, { list: listEarnings, totals: getEarningTotals, csv: exportEarnings }),
  ],
};
