import type { Assignment } from '@shoal/core/contract/assignments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useQueue, useQueueState } from '@/hooks/entries/queue';
import { useOwnEntries } from '@/hooks/entries/timesheet';
import type { QueueRecord } from '@/lib/queue/record';
import { today } from '@/lib/today';
import { confirm } from '@/stores/confirm';
import { EntryRow } from './EntryRow';
import { OwnEntrySheet } from './OwnEntrySheet';

function getOperationLabel({ entry, isDeleted, editedFields }: QueueRecord): string {
  if (isDeleted) return 'Deletion';
  if (!entry.id) return 'New entry';
  return editedFields ? 'Change' : 'Submission';
}

function FailedRecordCard({ record, onFix }: { record: QueueRecord; onFix?: () => void }): ReactElement {
  const queue = useQueue();
  const { entry, error } = record;
  const operationLabel = getOperationLabel(record);

  async function discardRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Discard this ${operationLabel.toLowerCase()}?`,
      message: entry.id
        ? 'The entry stays as it was before.'
        : 'It is only on this device, so it will be gone for good.',
      confirmLabel: `Discard ${operationLabel.toLowerCase()}`,
      destructive: true,
    });
    if (isConfirmed) await queue.discardFailedRecord(record);
  }

  return (
    <Card className="gap-0 bg-field p-2">
      <EntryRow entry={entry} trailing={<Pill label={operationLabel} />} />
      <View className="gap-3 p-2 pt-0">
        <Text variant="small" tone="bad">
          {error?.message}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Button variant="danger" small label="Discard" onPress={discardRecord} className="grow" />
          <Button
            variant="secondary"
            small
            label="Retry"
            onPress={() => queue.retryFailedRecord(record)}
            className="grow"
          />
          {onFix && <Button small label="Fix" onPress={onFix} className="grow" />}
        </View>
      </View>
    </Card>
  );
}

interface Props {
  assignments: Assignment[];
  onClose: () => void;
}

/** Lists the failed queue records. Each stays until the user fixes, retries or discards it. */
export function NeedsAttentionSheet({ assignments, onClose }: Props): ReactElement {
  const failedRecords = useQueueState().records?.filter(({ error }) => error) ?? [];
  const { items } = useOwnEntries(today());
  const [editing, setEditing] = useState<{ record: QueueRecord; assignment: Assignment } | null>(null);
  return (
    <Sheet open title="Needs attention" onClose={onClose}>
      {failedRecords.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title="All sorted"
          action={{ label: 'Done', onPress: onClose }}
        />
      )}
      {failedRecords.map((record) => {
        const assignment = assignments.find(({ id }) => id === record.entry.assignment_id);
        const openEditor =
          assignment && !record.isDeleted ? () => setEditing({ record, assignment }) : undefined;
        return <FailedRecordCard key={record.entry.client_id} record={record} onFix={openEditor} />;
      })}
      {editing && (
        <OwnEntrySheet
          assignment={editing.assignment}
          items={items}
          target={{ entry: editing.record.entry, record: editing.record }}
          onClose={() => setEditing(null)}
        />
      )}
    </Sheet>
  );
}
