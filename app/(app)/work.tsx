import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { NeedsAttentionSheet } from '@/components/entries/NeedsAttentionSheet';
import { Timesheet } from '@/components/entries/Timesheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useOwnAssignments } from '@/hooks/entries/timesheet';
import { useFilters } from '@/hooks/filters';

export default function Work(): ReactElement {
  const [filters, setFilters] = useFilters('assignment', 'attention');
  const query = useOwnAssignments();
  const assignments = query.data ?? [];
  const assignment =
    assignments.find(({ id }) => id === filters.assignment) ??
    assignments.find(({ status }) => status === 'active') ??
    assignments[0];
  return (
    <>
      {assignment ? (
        <Timesheet assignment={assignment} assignments={assignments} />
      ) : (
        <Screen title="Work" onRefresh={() => query.refetch()}>
          <Loadable query={query}>
            {() => (
              <EmptyState
                icon={Clock}
                title="No assignments yet"
                message="Once you are hired, you log your hours and expenses here."
                action={{ label: 'See jobs', href: '/jobs' }}
              />
            )}
          </Loadable>
        </Screen>
      )}
      {!!filters.attention && (
        <NeedsAttentionSheet assignments={assignments} onClose={() => setFilters({ attention: null })} />
      )}
    </>
  );
}
