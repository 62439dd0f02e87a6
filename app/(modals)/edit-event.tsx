import { companyRoutes } from '@shoal/core/contract/companies';
import { eventRoutes } from '@shoal/core/contract/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventEditor } from '@/components/events/EventEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useDefaultPool } from '@/hooks/default-pool';
import { useRead } from '@/hooks/reads';
import { buildDefaultFormValues, toDuplicateFormValues, toFormValues } from '@/lib/events/form';

function EditEvent({ id }: { id: string }): ReactElement {
  const query = useRead(eventRoutes.get, { id });
  // Wait for a fresh read: saving a cached event with a stale `revision` fails with 409.
  if (!query.data || !query.isFetchedAfterMount)
    return <PendingScreen title="Edit event" back="/events" query={query} />;
  return <EventEditor event={query.data} defaultValues={toFormValues(query.data)} />;
}

function DuplicateEvent({ id }: { id: string }): ReactElement {
  const query = useRead(eventRoutes.get, { id });
  if (!query.data) return <PendingScreen title="New event" back="/events" query={query} />;
  return <EventEditor defaultValues={toDuplicateFormValues(query.data)} />;
}

function NewEvent({ poolId, day }: { poolId?: string; day?: string }): ReactElement {
  const companyQuery = useRead(companyRoutes.get, {});
  const poolQuery = useDefaultPool(poolId);
  if (!companyQuery.data || !poolQuery.data)
    return (
      <PendingScreen title="New event" back="/events" query={companyQuery.data ? poolQuery : companyQuery} />
    );
  return (
    <EventEditor
      defaultValues={buildDefaultFormValues(companyQuery.data.time_zone, poolQuery.data.pool?.id, day)}
    />
  );
}

export default function EditEventRoute(): ReactElement {
  const { id, copy, pool, day } = useLocalSearchParams<{
    id?: string;
    copy?: string;
    pool?: string;
    day?: string;
  }>();
  if (id) return <EditEvent id={id} />;
  if (copy) return <DuplicateEvent id={copy} />;
  return <NewEvent poolId={pool} day={day} />;
}
