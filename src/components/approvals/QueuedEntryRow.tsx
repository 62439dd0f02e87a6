import type { QueuedEntry } from '@shoal/core/contract/approvals';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EntryRow, entryTitle } from '@/components/entries/EntryRow';
import { StoredFile } from '@/components/files/StoredFile';
import { Pill } from '@/components/ui/Pill';
import { getEntryWarning } from '@/lib/approval-weeks';
import { EntryDecisionButtons, type QueueActions } from './DecisionButtons';

export function QueuedEntryRow({
  entry,
  actions,
}: {
  entry: QueuedEntry;
  actions: QueueActions;
}): ReactElement {
  const warning = getEntryWarning(entry);
  return (
    <View className="border-t border-line px-2">
      <EntryRow
        entry={entry}
        trailing={null}
        actions={
          <>
            {entry.kind === 'expense' && !!entry.receipt_url && (
              <StoredFile url={entry.receipt_url} label={`Receipt for ${entryTitle(entry)}`} size={44} />
            )}
            <EntryDecisionButtons entry={entry} actions={actions} />
          </>
        }
      />
      {warning !== null && <Pill label={warning} tone="warn" icon={TriangleAlert} className="pb-2.5 pl-14" />}
    </View>
  );
}
