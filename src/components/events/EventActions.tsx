import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { useWrite } from '@/hooks/writes';
import { confirm } from '@/stores/confirm';

export function EventActions({ event: { id, title } }: { event: PoolEvent }): ReactElement {
  const cancelEvent = useWrite(eventRoutes.cancel);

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
      <Button variant="secondary" small label="Edit" icon={Pencil} href={`/edit-event?id=${id}`} />
      <Menu
        label="More for this event"
        items={[{ label: 'Cancel event', icon: CalendarX, destructive: true, onPress: confirmCancellation }]}
      />
    </>
  );
}
