import type { QueuedEntry } from '@shoal/core/contract/approvals';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EntryRow, formatEntryTitle } from '@/components/entries/EntryRow';
import { HistorySheet } from '@/components/entries/HistorySheet';
import { StoredFile } from '@/components/files/StoredFile';
import { Pill } from '@/components/ui/Pill';
import { useLayout } from '@/hooks/ui/layout';
import { getEntryWarning } from '@/lib/approval-weeks';
import { EntryDecisionButtons, type QueueActions } from './DecisionButtons';

interface Props {
  entry: QueuedEntry;
  actions: QueueActions;
}

export function QueuedEntryRow({ entry, actions }: Props): ReactElement {
  const { isPhone } = useLayout();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const warning = getEntryWarning(entry);
  const warningPill = warning !== null && <Pill label={warning} tone="warn" icon={TriangleAlert} />;
  return (
    <View className="border-t border-line px-2">
      <EntryRow
        entry={entry}
        hideIcon={isPhone}
        trailing={!isPhone && warningPill}
        onPress={() => setIsHistoryOpen(true)}
        actions={
          <>
            {entry.kind === 'expense' && !!entry.receipt_url && (
              <StoredFile
                url={entry.receipt_url}
                label={`Receipt for ${formatEntryTitle(entry)}`}
                size={44}
              />
            )}
            <EntryDecisionButtons entry={entry} actions={actions} />
          </>
        }
      />
      {isPhone && warningPill && <View className="px-2 pb-2.5">{warningPill}</View>}
      {isHistoryOpen && <HistorySheet entry={entry} onClose={() => setIsHistoryOpen(false)} />}
    </View>
  );
}
