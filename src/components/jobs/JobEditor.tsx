import type { JobDetail } from '@shoal/core/contract/jobs';
import type { Pool } from '@shoal/core/contract/pools';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StepButtons } from '@/components/ui/StepButtons';
import { Steps } from '@/components/ui/Steps';
import { type JobValues, useJobEditor } from '@/hooks/jobs';
import { type Step, useSteps } from '@/hooks/ui/steps';
import { RequirementFields, LocationAndDateFields, DescriptionFields } from './JobEditorFields';

const STEPS: Step<JobValues>[] = [
  { title: 'The work', fields: ['title', 'description', 'contact_id'] },
  { title: 'Where and when', fields: ['city', 'remote', 'start_date', 'end_date', 'openings'] },
  { title: 'Who you need', fields: ['skills', 'pool_ids'] },
];

export function JobEditor({ job, defaultPool }: { job?: JobDetail; defaultPool?: Pool }): ReactElement {
  const { form, saveJob, saveAndPublishJob } = useJobEditor(job, defaultPool);
  const stepper = useSteps(form, STEPS);
  const { stepIndex, isLastStep, goToFirstInvalidStep } = stepper;
  const isDraft = !job || job.status === 'draft';
  const submitAction = isDraft
    ? { label: 'Publish', onPress: saveAndPublishJob }
    : { label: 'Save', onPress: saveJob };
  // A new job is valid only from the last step, where a published job already has Save in the footer.
  const hasHeaderSaveButton = isLastStep ? isDraft : !!job;
  return (
    <Screen
      title={job ? 'Edit job' : 'New job'}
      back={job ? `/jobs/${job.id}` : '/jobs'}
      wash
      actions={
        hasHeaderSaveButton && (
          <Button
            small
            variant="secondary"
            label={isDraft ? 'Save draft' : 'Save'}
            onPress={() => saveJob().then(goToFirstInvalidStep)}
          />
        )
      }
      footer={<StepButtons stepper={stepper} submitAction={submitAction} />}
    >
      <Steps steps={STEPS.map(({ title }) => title)} current={stepIndex} />
      {stepIndex === 0 && <DescriptionFields control={form.control} />}
      {stepIndex === 1 && <LocationAndDateFields control={form.control} />}
      {stepIndex === 2 && <RequirementFields control={form.control} />}
    </Screen>
  );
}
