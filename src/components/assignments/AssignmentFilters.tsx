import { companyRoutes } from '@shoal/core/contract/companies';
import { ASSIGNMENT_STATUSES } from '@shoal/core/rules/assignments';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JobBox } from '@/components/jobs/JobBox';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segments } from '@/components/ui/Segments';
import { SelectBox } from '@/components/ui/SelectField';
import type { Filters } from '@/hooks/filters';
import { useWholeList } from '@/hooks/reads';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { ASSIGNMENT_STATUS_PILLS } from './labels';

type FilterName = 'status' | 'job_id' | 'approver_id' | 'q';
export type FilterChanges = Partial<Record<FilterName, string | null>>;

const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  ...ASSIGNMENT_STATUSES.map((value) => ({ value, label: ASSIGNMENT_STATUS_PILLS[value].label })),
];

interface Props {
  filters: Filters<FilterName>;
  onChange: (changes: FilterChanges) => void;
}

export function AssignmentFilters({ filters, onChange }: Props): ReactElement {
  const hasLargeText = useHasLargeText();
  const staff = useWholeList(companyRoutes.staff, {});
  return (
    <View className="gap-2 lg:flex-row lg:items-center">
      <Segments
        label="Status"
        options={STATUS_OPTIONS}
        value={filters.status ?? ''}
        onChange={(status) => onChange({ status })}
      />
      <SearchBox
        label="Search by name"
        value={filters.q ?? ''}
        onChange={(q) => onChange({ q })}
        className="lg:flex-1"
      />
      <View className="flex-row flex-wrap gap-2 lg:flex-[2]">
        <JobBox
          label="Job"
          hideLabel
          clearable
          placeholder="All jobs"
          className="min-w-36 flex-1"
          value={filters.job_id}
          onChange={(job_id) => onChange({ job_id })}
        />
        <SelectBox
          label="Approver"
          hideLabel
          icon={UserCheck}
          placeholder="All approvers"
          className={hasLargeText ? 'w-full' : 'min-w-44 flex-1'}
          options={[
            { value: '', label: 'All approvers' },
            ...staff.map(({ id, display_name }) => ({ value: id, label: display_name })),
          ]}
          value={filters.approver_id}
          onChange={(approver_id) => onChange({ approver_id })}
        />
      </View>
    </View>
  );
}
