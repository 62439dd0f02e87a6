import type { QueuedEntry } from '@shoal/core/contract/approvals';
import { LIMITS } from '@shoal/core/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PagesResult, PagesState } from '@/hooks/reads';
import { describeEntries, groupByWeek, hasWarning } from '@/lib/approval-weeks';
import { formatCount, formatEntryCount } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import type { QueueActions } from './DecisionButtons';

type QueueQuery = PagesResult<QueuedEntry>;

interface Batch {
  entries: QueuedEntry[];
  /** The queue has entries after `entries`. */
  hasMore: boolean;
}

/** The loaded entries that fit one request. */
function getBatch({ data = [], hasNextPage }: PagesState<QueuedEntry>): Batch {
  const entries = groupByWeek(data, hasNextPage).flatMap((week) => week.entries);
  return { entries: entries.slice(0, LIMITS.batch), hasMore: hasNextPage || entries.length > LIMITS.batch };
}

/** Loads pages until the queue ends or `LIMITS.batch` is reached. */
async function fetchBatch(queue: QueueQuery): Promise<Batch> {
  let result: PagesState<QueuedEntry> = queue;
  while (result.hasNextPage && (result.data?.length ?? 0) < LIMITS.batch) {
    result = await queue.fetchNextPage();
    if (result.error) throw result.error;
  }
  return getBatch(result);
}

function confirmApproval({ entries, hasMore }: Batch): Promise<boolean> {
  const warningCount = entries.filter(hasWarning).length;
  const sentences = [
    `${describeEntries(entries)}.`,
    warningCount > 0 && `This includes ${formatEntryCount(warningCount)} marked as unusual.`,
    hasMore && 'More are waiting after these.',
  ];
  return confirm({
    title: `Approve ${formatEntryCount(entries.length)}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Approve',
  });
}

/** The queue's footer. Its buttons also cover the pages that are not loaded yet. */
export function BulkDecisions({
  queue,
  actions,
}: {
  queue: QueueQuery;
  actions: QueueActions;
}): ReactElement {
  const { entries, hasMore } = getBatch(queue);

  async function approveAll(): Promise<void> {
    const batch = await fetchBatch(queue);
    if (await confirmApproval(batch)) await actions.onApprove(batch.entries);
  }

  async function rejectAll(): Promise<void> {
    const batch = await fetchBatch(queue);
    actions.onRequestReason(batch.entries);
  }

  return (
    <>
      <Text variant="small" className="hidden flex-1 md:flex">
        {hasMore ? `Over ${describeEntries(entries)}` : describeEntries(entries)}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label="Reject all"
          className="grow px-3 md:grow-0 md:px-5"
          onPress={rejectAll}
        />
        <Button
          label={`Approve all (${formatCount(entries.length)}${hasMore ? '+' : ''})`}
          className="grow-[3] px-3 md:grow-0 md:px-5"
          onPress={approveAll}
        />
      </View>
    </>
  );
}
