import { jobRoutes } from '@shoal/core/contract/jobs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { JobEditor } from '@/components/jobs/JobEditor';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRead } from '@/hooks/reads';

export default function EditJob(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const job = useRead(jobRoutes.get, { id }, { enabled: id !== '' });
  // Wait for a refetch: default values from a stale cache entry would overwrite another user's edits.
  if (id === '' || (job.data && job.isFetchedAfterMount)) return <JobEditor key={id} job={job.data} />;
  return (
    <Screen title="Edit job" back="/jobs">
      <Loadable query={job}>{() => <Skeleton />}</Loadable>
    </Screen>
  );
}
