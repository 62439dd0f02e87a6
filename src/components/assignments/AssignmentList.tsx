import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import { ASSIGNMENT_STATUSES } from '@shoal/core/rules/assignments';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Table } from '@/components/ui/Table';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { useLayout } from '@/hooks/ui/layout';
import { useSelection } from '@/hooks/ui/selection';
import { formatSelectAllLabel } from '@/lib/format';
import { AssignmentFilters, type FilterChanges } from './AssignmentFilters';
import { AssignmentCard, buildAssignmentColumns } from './AssignmentRow';
import { CrewActions } from './CrewActions';

export function AssignmentList(): ReactElement {
  const hasLargeText = useHasLargeText();
  const [filters, changeFilters] = useFilters('status', 'job_id', 'approver_id', 'q');
  const status = ASSIGNMENT_STATUSES.find((name) => name === filters.status);
  const query = usePages(assignmentRoutes.list, { ...filters, status }, { keepPrevious: true });
  const selection = useSelection<Assignment>();
  const { isWide } = useLayout();
  const assignments = query.data ?? [];
  // Not `selection.items`, whose terms are stale after a change.
  const selectedAssignments = assignments.filter((assignment) => selection.checkbox([assignment]).value);

  function applyFilters(changes: FilterChanges): void {
    selection.clear();
    changeFilters(changes);
  }

  const emptyState =
    Object.keys(filters).length > 0 ? (
      <EmptyState
        icon={ClipboardList}
        title="No assignment matches"
        action={{
          label: 'Clear filters',
          onPress: () => applyFilters({ status: null, job_id: null, approver_id: null, q: null }),
        }}
      />
    ) : (
      <EmptyState
        icon={ClipboardList}
        title="No assignments yet"
        message="Hiring someone from a job’s pipeline creates their assignment."
        action={{ label: 'Go to jobs', href: '/jobs' }}
      />
    );

  return (
    <Screen
      title="Assignments"
      width="wide"
      body="list"
      actions={
        assignments.length > 0 && (
          <Checkbox
            label={formatSelectAllLabel(assignments.length, query.hasNextPage)}
            {...selection.checkbox(assignments)}
          />
        )
      }
      footer={
        selectedAssignments.length > 0 && (
          <CrewActions assignments={selectedAssignments} onClear={selection.clear} />
        )
      }
    >
      <Table
        label="Assignments"
        query={query}
        header={<AssignmentFilters filters={filters} onChange={applyFilters} />}
        compact={!isWide || hasLargeText}
        columns={buildAssignmentColumns(selection)}
        renderCard={(assignment) => <AssignmentCard assignment={assignment} selection={selection} />}
        keyOf={({ id }) => id}
        hrefOf={({ id }) => `/assignments/${id}`}
        empty={emptyState}
      />
    </Screen>
  );
}
