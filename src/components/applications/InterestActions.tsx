import { applicationRoutes } from '@shoal/core/contract/applications';
import type { JobDetail } from '@shoal/core/contract/jobs';
import type { ApplicationStatus } from '@shoal/core/rules/stages';
import { router } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useWithdraw } from '@/hooks/applications';
import { useWrite } from '@/hooks/writes';
import { APPLICATION_STATUS_PILLS, isUndecided } from './labels';

const HEADLINES: Record<ApplicationStatus, string> = {
  applied: 'You have applied',
  offered: 'You have an offer',
  hired: 'You are hired',
  not_selected: 'Not selected this time',
};

/** The job screen's footer for talent: the apply button, or the status once `job.application` is set. */
export function InterestActions({ job }: { job: JobDetail }): ReactElement {
  const expressInterest = useWrite(applicationRoutes.expressInterest);
  const withdraw = useWithdraw();
  const { id, application } = job;
  if (!application)
    return <Button label="Express Interest" icon={Hand} onPress={() => expressInterest({ id })} />;

  async function withdrawApplication(): Promise<void> {
    const hasWithdrawn = await withdraw(job);
    // Without an application, a job that is not open returns 404.
    if (hasWithdrawn && job.status !== 'open') router.replace('/applications');
  }

  const { icon, tone } = APPLICATION_STATUS_PILLS[application];
  return (
    <View className="grow flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <Text variant="subheading" aria-live="polite" className="flex-1">
        {HEADLINES[application]}
      </Text>
      {isUndecided(application) && (
        <Button small variant="secondary" label="Withdraw" onPress={withdrawApplication} />
      )}
      {application === 'hired' && <Button small label="Go to Work" href="/work" />}
    </View>
  );
}
