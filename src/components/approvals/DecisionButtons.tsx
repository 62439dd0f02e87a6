import type { QueuedEntry } from '@shoal/core/contract/approvals';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatEntryTitle } from '@/components/entries/EntryRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { QueueStatus } from '@/hooks/approvals';
import { dateOf } from '@shoal/core/rules/entries';
import { formatDate } from '@/lib/format';

export interface QueueActions {
  status: QueueStatus;
  onApprove: (entries: QueuedEntry[]) => Promise<void>;
  /** Starts a rejection or an undo, depending on `status`. */
  onRequestReason: (entries: QueuedEntry[]) => void;
}

export function EntryDecisionButtons({
  entry,
  actions,
}: {
  entry: QueuedEntry;
  actions: QueueActions;
}): ReactElement {
  const subject = `${formatEntryTitle(entry)} on ${formatDate(dateOf(entry), 'short')}`;
  const requestReason = (): void => actions.onRequestReason([entry]);
  if (actions.status === 'approved')
    return <IconButton label={`Undo approval of ${subject}`} icon={Undo2} onPress={requestReason} />;
  return (
    <View className="flex-row">
      <IconButton label={`Reject ${subject}`} icon={X} tone="bad" onPress={requestReason} />
      <IconButton
        label={`Approve ${subject}`}
        icon={Check}
        tone="good"
        onPress={() => actions.onApprove([entry])}
      />
    </View>
  );
}

interface Props {
  entries: QueuedEntry[];
  actions: QueueActions;
}

export function WeekDecisionButtons({ entries, actions }: Props): ReactElement {
  const requestReason = (): void => actions.onRequestReason(entries);
  if (actions.status === 'approved')
    return <Button small variant="secondary" label="Undo week" icon={Undo2} onPress={requestReason} />;
  return (
    <View className="ml-auto max-w-full flex-row flex-wrap justify-end gap-2">
      <Button small variant="secondary" label="Reject" aria-label="Reject week" onPress={requestReason} />
      <Button
        small
        variant="secondary"
        label="Approve"
        aria-label="Approve week"
        icon={Check}
        className="border-good/30 bg-good/15 hover:bg-good/25"
        onPress={() => actions.onApprove(entries)}
      />
    </View>
  );
}
