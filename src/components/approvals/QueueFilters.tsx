import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MissingTimeButton } from '@/components/entries/MissingTimeButton';
import { JobBox } from '@/components/jobs/JobBox';
import { Chip } from '@/components/ui/Chip';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segments } from '@/components/ui/Segments';
import { useQueueFilter } from '@/hooks/approvals';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';
import { useUser } from '@/stores/session';
import { AssignmentFilterChip } from '@/components/reports/AssignmentFilterChip';

const STATUS_OPTIONS = [
  { value: 'submitted', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
] as const;

export function QueueFilters(): ReactElement {
  const { role } = useUser();
  const [filter, setParams] = useQueueFilter();
  const { isPhone } = useLayout();
  const hasLargeText = useHasLargeText();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Segments
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => setParams({ status })}
        className={isPhone ? 'w-full' : 'mr-auto'}
      />
      <View className="w-full flex-row flex-wrap gap-2 md:w-[480px]">
        <SearchBox
          label="Search by name"
          value={filter.name ?? ''}
          onChange={(name) => setParams({ name })}
          className={hasLargeText ? 'w-full' : 'min-w-48 flex-1'}
        />
        <JobBox
          label="Job"
          hideLabel
          clearable
          placeholder="All jobs"
          value={filter.job_id}
          onChange={(job) => setParams({ job })}
          className={filter.job_id ? 'min-w-52 flex-1' : 'min-w-36 flex-1'}
        />
      </View>
      {!!filter.assignment_id && (
        <AssignmentFilterChip
          assignmentId={filter.assignment_id}
          onRemove={() => setParams({ assignment: null })}
        />
      )}
      {role === 'admin' && (
        <Chip
          label="Only mine"
          selected={filter.own}
          onPress={() => setParams({ own: filter.own ? null : 'true' })}
        />
      )}
      <MissingTimeButton />
    </View>
  );
}
