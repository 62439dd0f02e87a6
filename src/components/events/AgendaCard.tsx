import type { PoolEvent } from '@shoal/core/contract/events';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { CalendarFilters } from '@/hooks/events';
import { getMonth } from '@/lib/events/months';
import { formatEventTime, isActive } from '@/lib/events/time';
import { DateTile } from './DateTile';
import { ANSWER_PILLS } from './labels';

interface Props {
  event: PoolEvent;
  selected?: boolean;
  /** Calendar filters to keep in the link. Defaults to the event's month. */
  params?: CalendarFilters;
}

export function AgendaCard({
  event,
  selected,
  params = { month: getMonth(event.starts_on) },
}: Props): ReactElement {
  const status = event.cancelled_at
    ? ({ label: 'Cancelled', tone: 'bad' } as const)
    : event.answer && ANSWER_PILLS[event.answer];
  return (
    <Card
      href={{ pathname: `/events/${event.id}`, params }}
      selected={selected}
      className="flex-row gap-3 p-3"
    >
      <DateTile day={event.starts_on} faded={!isActive(event)} />
      <View className="flex-1 gap-0.5">
        <WrappingRow className="items-start gap-x-2" trailing={status && <Pill {...status} />}>
          <Text variant="subheading" numberOfLines={2}>
            {event.title}
          </Text>
        </WrappingRow>
        <Fact icon={Clock}>{formatEventTime(event)}</Fact>
        <Fact icon={MapPin}>{`${event.venue}, ${event.city}`}</Fact>
      </View>
    </Card>
  );
}
