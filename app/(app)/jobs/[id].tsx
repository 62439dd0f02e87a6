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
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/reads';
import { useUser } from '@/stores/session';

/** A longer title can overflow three header lines at 320 px, so it is rendered in the scrolling body. */
const MAX_HEADER_TITLE_LENGTH = 40;

export default function JobScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isTalent = useUser().role === 'talent';
  const query = useRead(jobRoutes.get, { id });
  const job = isUnavailable(query.error) ? undefined : query.data;
  const isTitleLong = !!job && job.title.length > MAX_HEADER_TITLE_LENGTH;
  return (
    <Screen
      key={id}
      title={job && !isTitleLong ? job.title : 'Job'}
      subtitle={isTalent ? job?.company_name : undefined}
      maxTitleLines={3}
      back="/jobs"
      onRefresh={() => query.refetch()}
      actions={job && !isTalent && <JobMenu job={job} />}
      footer={job && (isTalent ? <InterestActions job={job} /> : <StaffJobActions job={job} />)}
    >
      {isTitleLong && <Text variant="heading">{job.title}</Text>}
      <Loadable query={query}>{(loadedJob) => <JobView job={loadedJob} />}</Loadable>
    </Screen>
  );
}
