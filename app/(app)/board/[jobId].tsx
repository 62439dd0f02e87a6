import { jobRoutes } from '@shoal/core/contract/jobs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Board } from '@/components/pipeline/Board';
import { isUnavailable } from '@/components/ui/ErrorState';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';

export default function BoardScreen(): ReactElement {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const job = useRead(jobRoutes.get, { id: jobId });
  if (job.data && !isUnavailable(job.error)) return <Board key={jobId} job={job.data} />;
  return (
    <Screen title="Pipeline" back="/jobs" width="full">
      <Loadable query={job}>{() => null}</Loadable>
    </Screen>
  );
}
