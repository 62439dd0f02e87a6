import type { EntryStatus } from '@shoal/core/rules/entries';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { useQueueState } from '@/hooks/entries/queue';
import type { EntryItem } from '@/lib/queue/overlay';
import { EntryStatusPill } from './EntryStatusPill';

/** Shows `status`, or the sync state if any of `items` is failed or delayed. */
export function SyncPill({
  items,
  status,
}: {
  items: readonly EntryItem[];
  status: EntryStatus;
}): ReactElement {
  const { isDelayed } = useQueueState();
  if (items.some(({ record }) => record?.error)) return <Pill label="Not synced" tone="bad" />;
  if (isDelayed && items.some(({ record }) => record)) {
    return <Pill label={status === 'submitted' ? 'Submitting' : 'On device'} tone="warn" icon={CloudOff} />;
  }
  return <EntryStatusPill status={status} />;
}
