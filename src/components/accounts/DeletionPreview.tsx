import { type accountRoutes, DELETED_NAME } from '@shoal/core/contract/accounts';
import type { Reply } from '@shoal/core/contract/route';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { useQueueState } from '@/hooks/entries/queue';
import { formatEntryCount, plural } from '@/lib/format';

export function DeletionPreview({
  running_assignments,
  waiting_entries,
  unsubmitted_entries,
}: Reply<typeof accountRoutes.previewDeletion>): ReactElement {
  const unsyncedCount = useQueueState().records?.length ?? 0;
  const warnings = [
    waiting_entries > 0 &&
      `${formatEntryCount(waiting_entries)} waiting for approval, for which you may not be paid`,
    unsubmitted_entries > 0 &&
      plural(unsubmitted_entries, 'draft or rejected entry', 'draft or rejected entries'),
    unsyncedCount > 0 && `${formatEntryCount(unsyncedCount)} on this device, not yet synced`,
    running_assignments > 0 && `${plural(running_assignments, 'running assignment')}, whose approver is told`,
  ].filter((warning) => warning !== false);
  return (
    <>
      <Card className="bg-field">
        <Text variant="strong">You also lose</Text>
        <Fact icon={X} tone="soft">
          Your profile, skills and certifications
        </Fact>
        <Fact icon={X} tone="soft">
          Your pools, applications and answers to events
        </Fact>
        {warnings.map((warning) => (
          <Fact key={warning} icon={X} tone="warn">
            {warning}
          </Fact>
        ))}
      </Card>
      <Card className="bg-field">
        <Text variant="strong">Companies keep</Text>
        <Fact
          icon={Check}
          tone="soft"
        >{`Approved time and expenses with their receipts, under “${DELETED_NAME}”`}</Fact>
      </Card>
    </>
  );
}
