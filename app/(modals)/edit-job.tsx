import { jobRoutes } from '@shoal/core/contract/jobs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JobEditor } from '@/components/jobs/JobEditor';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { useDefaultPool } from '@/hooks/default-pool';
import { useRead } from '@/hooks/reads';

function EditJob({ id }: { id: string }): ReactElement {
  const query = useRead(jobRoutes.get, { id });
  // Wait for a refetch: default values from a stale cache entry would overwrite another user's edits.
  if (!query.data || !query.isFetchedAfterMount)
    return <PendingScreen title="Edit job" back="/jobs" query={query} />;
  return <JobEditor job={query.data} />;
}

function NewJob({ poolId }: { poolId?: string }): ReactElement {
  const query = useDefaultPool(poolId);
  if (!query.data) return <PendingScreen title="New job" back="/jobs" query={query} />;
  return <JobEditor defaultPool={query.data.pool} />;
}

export default function EditJobRoute(): ReactElement {
  const { id, pool } = useLocalSearchParams<{ id?: string; pool?: string }>();
  return id ? <EditJob key={id} id={id} /> : <NewJob poolId={pool} />;
}
