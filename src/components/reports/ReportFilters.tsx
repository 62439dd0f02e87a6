import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JobBox } from '@/components/jobs/JobBox';
import { DateBox } from '@/components/ui/DateField';
import { SearchBox } from '@/components/ui/SearchBox';
import { SelectBox } from '@/components/ui/SelectField';
import type { ReportFilterState } from '@/hooks/reports';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { CUSTOM_PERIOD } from '@/lib/report-periods';
import { AssignmentFilterChip } from './AssignmentFilterChip';

export function ReportFilters({
  filter,
  period,
  presets,
  dateErrors,
  setParams,
}: ReportFilterState): ReactElement {
  const hasLargeText = useHasLargeText();
  function selectPeriod(selected: string): void {
    if (selected === CUSTOM_PERIOD) setParams({ period: selected, from: filter.from, to: filter.to });
    else setParams({ period: selected, from: null, to: null });
  }

  return (
    <View className="gap-2">
      <View className="gap-2 md:flex-row">
        <View className="flex-row flex-wrap gap-2 md:flex-[2]">
          <SelectBox
            label="Period"
            hideLabel
            icon={CalendarRange}
            options={[...presets, { value: CUSTOM_PERIOD, label: 'Other dates' }]}
            value={period}
            onChange={selectPeriod}
            className={hasLargeText ? 'w-full' : 'min-w-44 flex-1'}
          />
          <JobBox
            label="Job"
            hideLabel
            clearable
            placeholder="All jobs"
            value={filter.job_id}
            onChange={(job) => setParams({ job })}
            className="min-w-36 flex-1"
          />
        </View>
        <SearchBox
          label="Search by name"
          value={filter.name ?? ''}
          onChange={(name) => setParams({ name })}
          className="md:flex-1"
        />
      </View>
      {period === CUSTOM_PERIOD && (
        <View className="flex-row flex-wrap gap-2 md:max-w-lg">
          <DateBox
            label="From"
            value={filter.from}
            error={dateErrors.from}
            onChange={(from) => setParams({ period, from })}
            className="min-w-40 flex-1"
          />
          <DateBox
            label="To"
            value={filter.to}
            error={dateErrors.to}
            onChange={(to) => setParams({ period, to })}
            className="min-w-40 flex-1"
          />
        </View>
      )}
      {!!filter.assignment_id && (
        <View className="flex-row">
          <AssignmentFilterChip
            assignmentId={filter.assignment_id}
            onRemove={() => setParams({ assignment: null })}
          />
        </View>
      )}
    </View>
  );
}
