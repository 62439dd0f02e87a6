import { jobRoutes } from '@shoal/core/contract/jobs';
import type { ReactElement, ReactNode } from 'react';
import { useGlobalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { Filters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { JobCard } from './JobCard';

interface Props {
  filters: Filters<string>;
  onChange: (changes: Record<string, null>) => void;
  header: ReactNode;
  /** Rendered when the list is empty and no filter is active. */
  empty: ReactNode;
}

const PAGE_SIZE = 20;

export function JobList({ filters, onChange, header, empty }: Props): ReactElement {
  const selectedId = useGlobalSearchParams<{ id?: string }>().id;
  const jobs = usePages(jobRoutes.list, { ...filters, limit: PAGE_SIZE }, { keepPrevious: true });
  const activeFilterNames = Object.keys(filters);
  const clearFilters = (): void =>
    onChange(Object.fromEntries(activeFilterNames.map((name) => [name, null])));
  return (
    <PagedList
      query={jobs}
      keyOf={({ id }) => id}
      header={header}
      renderItem={(job) => (
        <JobCard
          job={job}
          selected={job.id === selectedId}
          href={{ pathname: '/jobs/[id]', params: { ...filters, id: job.id } }}
        />
      )}
      empty={
        activeFilterNames.length === 0 ? (
          empty
        ) : (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No jobs match"
            action={{ label: 'Show all jobs', onPress: clearFilters }}
          />
        )
      }
    />
  );
}
