import { type Assignment, assignmentRoutes } from '@shoal/core/contract/assignments';
import { ASSIGNMENT_STATUSES, type EndChange } from '@shoal/core/rules/assignments';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { Table } from '@/components/ui/Table';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { useSelection } from '@/hooks/ui/selection';
import { AssignmentFilters, type FilterChanges } from './AssignmentFilters';
import { AssignmentCard, buildAssignmentColumns } from './AssignmentRow';
import { EndDateSheet } from './EndDateSheet';

export function AssignmentList(): ReactElement {
  const [filters, changeFilters] = useFilters('status', 'job_id', 'approver_id', 'q');
  const status = ASSIGNMENT_STATUSES.find((name) => name === filters.status);
  const query = usePages(assignmentRoutes.list, { ...filters, status }, { keepPrevious: true });
  const selection = useSelection<Assignment>();
  const [endChange, setEndChange] = useState<EndChange | null>(null);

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
      actions={!!query.data?.length && <Checkbox label="Select all" {...selection.checkbox(query.data)} />}
      footer={
        selection.items.length > 0 && (
          <SelectionBar selectedCount={selection.items.length} onClear={selection.clear}>
            <Button
              label="End early"
              variant="secondary"
              className="grow px-4"
              onPress={() => setEndChange('end')}
            />
            <Button label="Extend" className="grow px-4" onPress={() => setEndChange('extend')} />
          </SelectionBar>
        )
      }
    >
      <Table
        label="Assignments"
        query={query}
        header={<AssignmentFilters filters={filters} onChange={applyFilters} />}
        columns={buildAssignmentColumns(selection)}
        renderCard={(assignment) => <AssignmentCard assignment={assignment} selection={selection} />}
        keyOf={({ id }) => id}
        hrefOf={({ id }) => `/assignments/${id}`}
        empty={emptyState}
      />
      {endChange && (
        <EndDateSheet
          assignments={selection.items}
          change={endChange}
          onSaved={selection.clear}
          onClose={() => setEndChange(null)}
        />
      )}
    </Screen>
  );
}
