import type { ListedJob } from '@shoal/core/contract/jobs';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { APPLICATION_STATUS_PILLS } from '@/components/applications/labels';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { FitScore } from './FitScore';
import { FitSummary } from './FitSummary';
import { FunnelBar } from './FunnelBar';
import { JobFacts } from './JobFacts';
import { formatFilledOpenings, JOB_STATUS_PILLS } from './labels';

interface Props {
  job: ListedJob;
  href?: Href;
  selected?: boolean;
}

/** A job with its fit for talent, and with its funnel for staff. */
export function JobCard({ job, href = `/jobs/${job.id}`, selected }: Props): ReactElement {
  const { funnel, application } = job;
  const fit = application === 'hired' ? undefined : job.fit;
  return (
    <Card href={href} selected={selected} className="gap-2.5">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {job.title}
          </Text>
          <View className="min-h-6 flex-row flex-wrap content-center items-center gap-x-2">
            <Text variant="small" tone="soft" numberOfLines={1} className="shrink">
              {funnel ? formatFilledOpenings(job) : job.company_name}
            </Text>
            {application && <Pill {...APPLICATION_STATUS_PILLS[application]} />}
          </View>
        </View>
        {fit && <FitScore score={fit.score} />}
        {funnel && <Pill {...JOB_STATUS_PILLS[job.status]} />}
      </View>
      <JobFacts job={job} />
      {fit && <FitSummary fit={fit} />}
      {funnel && job.status !== 'draft' && <FunnelBar funnel={funnel} />}
    </Card>
  );
}
