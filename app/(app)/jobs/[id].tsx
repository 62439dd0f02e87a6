import { jobRoutes } from '@shoal/core/contract/jobs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InterestActions } from '@/components/applications/InterestActions';
import { JobMenu } from '@/components/jobs/JobMenu';
import { JobView } from '@/components/jobs/JobView';
import { StaffJobActions } from '@/components/jobs/StaffJobActions';
import { isUnavailable } from '@/components/ui/ErrorState';
import { Loadable } from '@/components/ui/Loadable';
import { Screen } from '@/components/ui/Screen';
import { useRead } from '@/hooks/reads';
import { useUser } from '@/stores/session';

export default function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isTalent = useUser().role === 'talent';
  const query = useRead(jobRoutes.get, { id });
  const job = isUnavailable(query.error) ? undefined : query.data;
  return (
    <Screen
      key={id}
      title={job?.title ?? 'Job'}
      subtitle={isTalent ? job?.company_name : undefined}
      maxTitleLines={3}
      back="/jobs"
      onRefresh={() => query.refetch()}
      actions={job && !isTalent && <JobMenu job={job} />}
      footer={job && (isTalent ? <InterestActions job={job} /> : <StaffJobActions job={job} />)}
    >
      <Loadable query={query}>{(loadedJob) => <JobView job={loadedJob} />}</Loadable>
    </Screen>
  );
}
