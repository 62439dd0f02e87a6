import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { useDownload, useWrite } from '@/hooks/writes';
import { isActive } from '@/lib/events/time';
import { confirm } from '@/stores/confirm';

export function EventActions({ event }: { event: PoolEvent }): ReactElement {
  const { id, title } = event;
  const cancelEvent = useWrite(eventRoutes.cancel);
  const downloadAttendees = useDownload(eventRoutes.attendeesCsv);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Cancel “${title}”?`,
      message: 'Everyone who answered going or maybe is told. This cannot be undone.',
      confirmLabel: 'Cancel event',
      cancelLabel: 'Keep event',
      destructive: true,
    });
    if (isConfirmed) await cancelEvent({ id });
  }

  return (
    <>
      {isActive(event) && (
        <Button variant="secondary" small label="Edit" icon={Pencil} href={`/edit-event?id=${id}`} />
      )}
      <Menu
        label="More for this event"
        items={[
          { label: 'Download guest list', icon: Download, onPress: () => downloadAttendees({ id }) },
          { label: 'Duplicate', icon: Copy, href: `/edit-event?copy=${id}` },
          isActive(event) && {
            label: 'Cancel event',
            icon: CalendarX,
            destructive: true,
            onPress: confirmCancellation,
          },
        ]}
      />
    </>
  );
}
