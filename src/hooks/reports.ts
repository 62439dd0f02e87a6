import { companyRoutes } from '@shoal/core/contract/companies';
import { type ReportFilter, reportRoutes } from '@shoal/core/contract/reports';
import { MONDAY } from '@shoal/core/rules/dates';
import { CUSTOM_PERIOD, DEFAULT_PERIOD, listPeriodPresets, type PeriodPreset } from '@/lib/report-periods';
import { today } from '@/lib/today';
import { useFilters } from './filters';
import { useRead } from './reads';

const PARAM_NAMES = ['period', 'from', 'to', 'job', 'name', 'assignment'] as const;

export interface ReportFilterState {
  filter: ReportFilter;
  /** A preset's value, or `CUSTOM_PERIOD`. */
  period: string;
  presets: PeriodPreset[];
  dateErrors: { from?: string; to?: string };
  setParams: (params: Partial<Record<(typeof PARAM_NAMES)[number], string | null>>) => void;
}

/** The company's first day of the week; Monday until the company has loaded. */
export function useWeekStartsOn(): number {
  return useRead(companyRoutes.get, {}).data?.week_starts_on ?? MONDAY;
}

/** The report's filter, read from the URL. A preset is stored by name, so that a bookmark follows the calendar. */
export function useReportFilter(): ReportFilterState {
  const [params, setParams] = useFilters(...PARAM_NAMES);
  const presets = listPeriodPresets(today(), useWeekStartsOn());
  const requestedPeriod = params.period ?? (params.from ? CUSTOM_PERIOD : DEFAULT_PERIOD);
  const preset = presets.find(({ value }) => value === requestedPeriod);
  const range = preset?.range ?? { from: params.from ?? '', to: params.to ?? '' };

  const issues = reportRoutes.summary.input.safeParse(range).error?.issues;
  const findError = (field: string): string | undefined =>
    issues?.find(({ path }) => path[0] === field)?.message;
  return {
    filter: { ...range, job_id: params.job, name: params.name, assignment_id: params.assignment },
    period: preset?.value ?? CUSTOM_PERIOD,
    presets,
    dateErrors: { from: findError('from'), to: findError('to') },
    setParams,
  };
}
