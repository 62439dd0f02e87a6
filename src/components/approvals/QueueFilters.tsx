import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MissingTimeButton } from '@/components/entries/MissingTimeButton';
import { Chip } from '@/components/ui/Chip';
import { Segments } from '@/components/ui/Segments';
import { useQueueFilter } from '@/hooks/approvals';
import { useUser } from '@/stores/session';
import { AssignmentFilterChip } from '@/components/reports/AssignmentFilterChip';

const STATUS_OPTIONS = [
  { value: 'submitted', label: 'Waiting' },
  { value: 'approved', label: 'Approved' },
] as const;

export function QueueFilters(): ReactElement {
  const { role } = useUser();
  const [filter, setParams] = useQueueFilter();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Segments
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => setParams({ status })}
        className="w-full md:mr-auto md:w-auto"
      />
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
