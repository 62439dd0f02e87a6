import { applicationRoutes } from '@shoal/core/contract/applications';
import type { JobDetail } from '@shoal/core/contract/jobs';
import type { ApplicationStatus } from '@shoal/core/rules/stages';
import { router } from 'expo-router';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { useWithdraw } from '@/hooks/applications';
import { useWrite } from '@/hooks/writes';
import { APPLICATION_STATUS_PILLS, isUndecided } from './labels';
import { OfferActions } from './OfferActions';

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

  if (application === 'offered' && job.status === 'open' && job.contact)
    return <OfferActions job={job} contact={job.contact} />;

  const { icon, tone } = APPLICATION_STATUS_PILLS[application];
  return (
    <WrappingRow
      className="grow justify-end"
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <>
          {isUndecided(application) && (
            <Button small variant="secondary" label="Withdraw" onPress={withdrawApplication} />
          )}
          {application === 'hired' && <Button small label="Go to Work" href="/work" />}
        </>
      }
    >
      <Text variant="subheading" aria-live="polite">
        {HEADLINES[application]}
      </Text>
    </WrappingRow>
  );
}
