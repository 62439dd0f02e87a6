import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segments } from '@/components/ui/Segments';
import { useFilters } from '@/hooks/filters';
import { JobList } from './JobList';
import { NEW_JOB_ACTION } from './labels';
import { PoolChip } from './PoolChip';

const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'draft', label: 'Drafts' },
  { value: 'filled', label: 'Filled' },
  { value: 'closed', label: 'Closed' },
];

export function StaffJobList(): ReactElement {
  const [filters, setFilters] = useFilters('q', 'status', 'pool_id', 'applicants');
  return (
    <Screen title="Jobs" body="list" actions={<Button small {...NEW_JOB_ACTION} />}>
      <JobList
        filters={filters}
        onChange={setFilters}
        header={
          <>
            <SearchBox label="Search jobs" value={filters.q ?? ''} onChange={(q) => setFilters({ q })} />
            <Segments
              label="Status"
              options={STATUS_OPTIONS}
              value={filters.status ?? ''}
              onChange={(status) => setFilters({ status })}
              className="md:self-stretch"
            />
            {!!(filters.applicants ?? filters.pool_id) && (
              <View className="flex-row flex-wrap gap-2">
                {!!filters.applicants && (
                  <Chip
                    selected
                    label="With new applicants"
                    onRemove={() => setFilters({ applicants: null })}
                  />
                )}
                {!!filters.pool_id && (
                  <PoolChip id={filters.pool_id} onRemove={() => setFilters({ pool_id: null })} />
                )}
              </View>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Briefcase}
            title="No jobs yet"
            message="Say who you need, and Shoal ranks the people in your pools for it."
            action={{ ...NEW_JOB_ACTION, label: 'Write a job' }}
          />
        }
      />
    </Screen>
  );
}
