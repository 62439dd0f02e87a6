import type { PoolEvent } from '@shoal/core/contract/events';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useAddToCalendar } from '@/hooks/device-calendar';

export function AddToCalendar({ event }: { event: PoolEvent }): ReactElement {
  const addToCalendar = useAddToCalendar();
  return (
    <Button
      variant="secondary"
      small
      label="Add to calendar"
      icon={CalendarPlus}
      onPress={() => addToCalendar(event)}
      className="grow md:grow-0"
    />
  );
}
