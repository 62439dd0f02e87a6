import type { Assignment } from '@shoal/core/contract/assignments';
import { isEditable } from '@shoal/core/rules/entries';
import type { ReactElement } from 'react';
import { useQueueSaver } from '@/hooks/entries/savers';
import type { EntryItem } from '@/lib/queue/overlay';
import type { LocalEntry } from '@/lib/queue/record';
import { EntryEditor } from './EntryEditor';
import type { NewEntry } from './form-props';
import { HistorySheet } from './HistorySheet';

type ExistingEntry = Pick<EntryItem, 'entry' | 'record'>;
export type SheetTarget = NewEntry | ExistingEntry;

interface Props {
  assignment: Assignment;
  /** All the talent's entries, for the 24-hour limit. */
  items: readonly EntryItem[];
  target: SheetTarget;
  onClose: () => void;
}

/** A failed update opens with the values that the user typed, not the server's. */
function getInitialEntry({ entry, record }: ExistingEntry): LocalEntry {
  return record?.error ? record.entry : entry;
}

export function OwnEntrySheet({ assignment, items, target, onClose }: Props): ReactElement {
  const saver = useQueueSaver(assignment, items, 'kind' in target ? undefined : getInitialEntry(target));
  const formProps = { assignment, saver, onClose };
  if ('kind' in target) return <EntryEditor {...formProps} target={target} />;

  const { entry, record } = target;
  const canEdit = record?.error ? !record.isDeleted : !assignment.is_frozen && isEditable(entry.status);
  if (canEdit) {
    return (
      <EntryEditor
        {...formProps}
        target={getInitialEntry(target)}
        queuedReceipt={record?.receipt}
        syncError={record?.error?.message}
      />
    );
  }
  return (
    <HistorySheet
      entry={record?.receipt ? { ...entry, receipt_url: record.receipt } : entry}
      onClose={onClose}
    />
  );
}
