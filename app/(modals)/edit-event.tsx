import { companyRoutes } from '@shoal/core/contract/companies';
import { eventRoutes } from '@shoal/core/contract/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventEditor } from '@/components/events/EventEditor';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';
import { buildDefaultFormValues, toFormValues } from '@/lib/event-form';

export default function EditEventRoute(): ReactElement {
  const { id, pool, day } = useLocalSearchParams<{ id?: string; pool?: string; day?: string }>();
  const event = useRead(eventRoutes.get, { id: id ?? '' }, { enabled: !!id });
  const company = useRead(companyRoutes.get, {}, { enabled: !id });
  // Wait for a fresh read: saving a cached event with a stale `revision` fails with 409.
  if (event.data && event.isFetchedAfterMount)
    return <EventEditor event={event.data} defaultValues={toFormValues(event.data)} />;
  if (!id && company.data)
    return <EventEditor defaultValues={buildDefaultFormValues(company.data.time_zone, pool, day)} />;
  return (
    <Screen title={id ? 'Edit event' : 'New event'} back="/events">
      <Loadable query={{ ...(id ? event : company), data: undefined }}>{() => null}</Loadable>
    </Screen>
  );
}
