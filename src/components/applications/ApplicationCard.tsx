import type { Application } from '@shoal/core/contract/applications';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FitScore } from '@/components/jobs/FitScore';
import { JobFacts } from '@/components/jobs/JobFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useWithdraw } from '@/hooks/applications';
import { formatRelative } from '@/lib/format';
import { APPLICATION_STATUS_PILLS, isUndecided } from './labels';

export function ApplicationCard({ application }: { application: Application }): ReactElement {
  const withdraw = useWithdraw();
  const { job, job_id, status } = application;
  const canWithdraw = isUndecided(status);
  return (
    <Card aria-label={job.title} className="gap-0 p-0">
      <Tap href={`/jobs/${job_id}`} className="gap-2 rounded-t-2xl p-4 hover:bg-white/5">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={2}>
              {job.title}
            </Text>
            <Text variant="small" tone="soft" numberOfLines={1}>
              {application.company_name}
            </Text>
          </View>
          <FitScore score={application.fit_score} />
        </View>
        <JobFacts job={job} />
      </Tap>
      <WrappingRow
        className="min-h-12 gap-x-2 border-t border-line py-1 pl-4 pr-1.5"
        leading={<Pill {...APPLICATION_STATUS_PILLS[status]} className="py-2" />}
        trailing={
          canWithdraw && (
            <Button
              small
              variant="ghost"
              label="Withdraw"
              onPress={() => withdraw({ ...job, id: job_id })}
              className="-ml-3"
            />
          )
        }
      >
        <Text variant="small">
          {canWithdraw && job.status !== 'open' ? 'No longer open' : formatRelative(application.updated_at)}
        </Text>
      </WrappingRow>
    </Card>
  );
}
