import { eventRoutes, type PoolEvent } from '@shoal/core/contract/events';
import { isStaff } from '@shoal/core/rules/access';
import Clock from 'lucide-react-native/icons/clock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { isUnavailable } from '@/components/ui/ErrorState';
import { Fact } from '@/components/ui/Fact';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';
import { formatEventTime, hasEnded, isActive } from '@/lib/events/time';
import { useUser } from '@/stores/session';
import { AddToCalendar } from './AddToCalendar';
import { AttendeeList } from './AttendeeList';
import { DateTile } from './DateTile';
import { EventActions } from './EventActions';
import { RsvpChoice } from './RsvpChoice';
import { VenuePanel } from './VenuePanel';

function EventBody({ event, isStaffUser }: { event: PoolEvent; isStaffUser: boolean }): ReactElement {
  const audienceLabel = isStaffUser ? `members within ${event.radius_km} km` : event.company_name;
  return (
    <>
      <View className="flex-row gap-4">
        <DateTile day={event.starts_on} faded={!isActive(event)} />
        <View className="flex-1 gap-1">
          <Text variant="title" level={2}>
            {event.title}
          </Text>
          <Fact icon={Clock} tone="soft">
            {formatEventTime(event)}
          </Fact>
          <Fact icon={Users}>{`${event.pool_name} · ${audienceLabel}`}</Fact>
        </View>
      </View>
      {!!event.cancelled_at && <Banner tone="bad" message="This event has been cancelled." />}
      {!event.cancelled_at && hasEnded(event) && <Banner tone="neutral" message="This event is over." />}
      {!!event.description && (
        <Text tone="soft" selectable>
          {event.description}
        </Text>
      )}
      <Section title="Venue">
        <VenuePanel event={event}>{isActive(event) && <AddToCalendar event={event} />}</VenuePanel>
      </Section>
      {isStaffUser && <AttendeeList id={event.id} />}
    </>
  );
}

export function EventView({ id }: { id: string }): ReactElement {
  const isStaffUser = isStaff(useUser().role);
  const query = useRead(eventRoutes.get, { id });
  const loadedEvent = isUnavailable(query.error) ? undefined : query.data;
  return (
    <Screen
      title="Event"
      back="/events"
      onRefresh={() => query.refetch()}
      actions={loadedEvent && isStaffUser && <EventActions event={loadedEvent} />}
      footer={loadedEvent && !isStaffUser && isActive(loadedEvent) && <RsvpChoice event={loadedEvent} />}
    >
      <Loadable query={query}>{(event) => <EventBody event={event} isStaffUser={isStaffUser} />}</Loadable>
    </Screen>
  );
}
