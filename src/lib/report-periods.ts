import type { ReportSummary } from '@shoal/core/contract/reports';
import { addDays } from '@shoal/core/rules/dates';
import { type DateRange, monthOf, weekOf, yearOf } from '@shoal/core/rules/periods';

export const DEFAULT_PERIOD = 'last-30-days';
export const CUSTOM_PERIOD = 'custom';

export interface PeriodPreset {
  value: string;
  label: string;
  range: DateRange;
}

export function listPeriodPresets(today: string, weekStartsOn: number): PeriodPreset[] {
  const thisMonth = monthOf(today);
  const thisYear = yearOf(today);
  return [
    { value: DEFAULT_PERIOD, label: 'Last 30 days', range: { from: addDays(today, -29), to: today } },
    { value: 'this-week', label: 'This week', range: weekOf(today, weekStartsOn) },
    { value: 'last-week', label: 'Last week', range: weekOf(addDays(today, -7), weekStartsOn) },
    { value: 'this-month', label: 'This month', range: thisMonth },
    { value: 'last-month', label: 'Last month', range: monthOf(addDays(thisMonth.from, -1)) },
    { value: 'this-year', label: 'This year', range: thisYear },
    { value: 'last-year', label: 'Last year', range: yearOf(addDays(thisYear.from, -1)) },
  ];
}

/** Inserts zero-hour weeks between the first and last of `weeks`, so that a chart's time axis is linear. */
export function fillWeekGaps(weeks: ReportSummary['weeks']): ReportSummary['weeks'] {
  return weeks.flatMap((week, index) => {
    const nextStart = weeks[index + 1]?.week_start ?? week.week_start;
    const filled = [week];
    for (let start = addDays(week.week_start, 7); start < nextStart; start = addDays(start, 7)) {
      filled.push({ week_start: start, hours: '0' });
    }
    return filled;
  });
}
