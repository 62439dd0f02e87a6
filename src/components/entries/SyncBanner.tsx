import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useQueue, useQueueState } from '@/hooks/entries/queue';
import { useHasLargeText } from '@/hooks/ui/font-scale';
import { plural } from '@/lib/format';

const FULL_WIDTH_CLASSES = 'rounded-none border-x-0 border-t-0 pl-4 pr-4 md:pl-6 md:pr-6';

/** Shows the pending and failed record counts. The pending count appears only if `isDelayed`, to avoid flicker. */
export function SyncBanner(): ReactElement {
  const queue = useQueue();
  const { records, isDelayed } = useQueueState();
  const hasLargeText = useHasLargeText();
  const failedCount = records?.filter(({ error }) => error).length ?? 0;
  const pendingCount = (records?.length ?? 0) - failedCount;
  return (
    <>
      {isDelayed && pendingCount > 0 && (
        <Banner
          tone="warn"
          icon={CloudOff}
          message={`${plural(pendingCount, 'unsynced entry', 'unsynced entries')}, safe on this device`}
          // With large text the button would add a line to every screen, and the queue also retries by itself.
          action={hasLargeText ? undefined : { label: 'Sync now', onPress: () => queue.syncRecords() }}
          className={FULL_WIDTH_CLASSES}
        />
      )}
      {failedCount > 0 && (
        <Banner
          tone="bad"
          message={`${plural(failedCount, 'entry needs', 'entries need')} attention`}
          action={{ label: 'Review', href: '/work?attention=open' }}
          className={FULL_WIDTH_CLASSES}
        />
      )}
    </>
  );
}
