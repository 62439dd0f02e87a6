import type { Assignment } from '@shoal/core/contract/assignments';
import { type Entry, entryRoutes } from '@shoal/core/contract/entries';
import { mayEdit } from '@shoal/core/rules/entries';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/ui/Card';
import { Loadable } from '@/components/ui/Loadable';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { useServerSaver } from '@/hooks/entries/savers';
import { useFilters } from '@/hooks/filters';
import { usePages } from '@/hooks/reads';
import { useUser } from '@/stores/session';
import { EntryEditor } from './EntryEditor';
import { EntryRow } from './EntryRow';
import { type NewEntry, getDateBounds } from './form-props';
import { HistorySheet } from './HistorySheet';

const ENTRY_KINDS = {
  time: {
    route: entryRoutes.listTime,
    addLabel: 'Add hours',
    emptyMessage: 'No hours have been submitted yet.',
  },
  expense: {
    route: entryRoutes.listExpenses,
    addLabel: 'Add expense',
    emptyMessage: 'No expenses have been submitted yet.',
  },
};

const TABS = [
  { value: 'time', label: 'Hours' },
  { value: 'expense', label: 'Expenses' },
];

const PAGE_SIZE = 15;

interface SheetProps {
  assignment: Assignment;
  target: NewEntry | Entry;
  onClose: () => void;
}

function StaffEntrySheet({ assignment, target, onClose }: SheetProps): ReactElement {
  const user = useUser();
  const entry = 'kind' in target ? undefined : target;
  const saver = useServerSaver(assignment, entry);
  if (entry && !mayEdit(entry, user)) return <HistorySheet entry={entry} onClose={onClose} />;
  return <EntryEditor {...{ assignment, target, saver, onClose }} />;
}

/** The staff view of an assignment's entries, with forms to add entries on the talent's behalf. */
export function AssignmentEntries({ assignment }: { assignment: Assignment }): ReactElement {
  const [filters, setFilters] = useFilters('entries');
  const [target, setTarget] = useState<NewEntry | Entry | null>(null);
  const kind = filters.entries === 'expense' ? 'expense' : 'time';
  const { route, addLabel, emptyMessage } = ENTRY_KINDS[kind];
  const entries = usePages(route, { assignment_id: assignment.id, limit: PAGE_SIZE });
  const addAction = {
    label: addLabel,
    icon: Plus,
    onPress: () => setTarget({ kind, date: getDateBounds(assignment).max }),
  };

  return (
    <Section
      title="Entries"
      action={assignment.status === 'scheduled' || assignment.is_frozen ? undefined : addAction}
    >
      <Segments
        label="Kind of entry"
        options={TABS}
        value={kind}
        onChange={(value) => setFilters({ entries: value })}
      />
      <Loadable query={entries}>
        {(loadedEntries) => (
          <Card className="gap-0 p-2">
            {loadedEntries.length === 0 && (
              <Text variant="small" className="p-2">
                {emptyMessage}
              </Text>
            )}
            {loadedEntries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} onPress={() => setTarget(entry)} />
            ))}
            <NextPageButton label="Show earlier" query={entries} />
          </Card>
        )}
      </Loadable>
      {target && <StaffEntrySheet assignment={assignment} target={target} onClose={() => setTarget(null)} />}
    </Section>
  );
}
