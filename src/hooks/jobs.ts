import { type JobDetail, jobInput, jobRoutes } from '@shoal/core/contract/jobs';
import type { Pool } from '@shoal/core/contract/pools';
import { validateAudience } from '@shoal/core/rules/audience';
import { router } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod';
import { today } from '@/lib/today';
import { useUser } from '@/stores/session';
import { toast } from '@/stores/toast';
import { type Form, useCheckedForm } from './form';
import { useLeaveGuard } from './ui/leave-guard';
import { useWrite } from './writes';

export type JobValues = z.input<typeof jobInput>;
export type JobForm = Form<JobValues, z.output<typeof jobInput>>;

export function usePublishJob(): (id: string) => Promise<void> {
  const publish = useWrite(jobRoutes.publish);
  return async (id) => {
    await publish({ id });
    toast('Published. Members who fit it well will be told.', { tone: 'good' });
  };
}

interface JobEditorState {
  form: JobForm;
  saveJob: () => Promise<void>;
  saveAndPublishJob: () => Promise<void>;
}

/** Form state for `job`, or for a new job in `defaultPool`. `saveJob` and `saveAndPublishJob` navigate to the job screen. */
export function useJobEditor(job?: JobDetail, defaultPool?: Pool): JobEditorState {
  const user = useUser();
  const create = useWrite(jobRoutes.create);
  const update = useWrite(jobRoutes.update);
  const publishJob = usePublishJob();
  // A retry after a failed publish updates `savedJob` instead of creating a second draft.
  // A refetch of `job` must not replace its `revision`, or a conflict would go undetected.
  const [savedJob, setSavedJob] = useState(job && { id: job.id, revision: job.revision });
  const emptyValues = {
    title: '',
    description: '',
    city: defaultPool?.city ?? '',
    remote: false,
    start_date: today(),
    end_date: null,
    openings: 1,
    skills: [],
    pool_ids: defaultPool ? [defaultPool.id] : [],
  };
  const form = useCheckedForm(jobInput, { ...(job ?? emptyValues), contact_id: job?.contact?.id ?? user.id });
  const releaseLeaveGuard = useLeaveGuard(form.formState.isDirty);

  const createSubmitHandler = ({ shouldPublish }: { shouldPublish: boolean }): (() => Promise<void>) =>
    form.submit(async (values) => {
      if (shouldPublish) validateAudience(values);
      const { id, revision } = await (savedJob ? update({ ...values, ...savedJob }) : create(values));
      setSavedJob({ id, revision });
      if (shouldPublish) await publishJob(id);
      else toast('Saved.', { tone: 'good' });
      releaseLeaveGuard();
      router.dismissTo(`/jobs/${id}`);
    });

  return {
    form,
    saveJob: createSubmitHandler({ shouldPublish: false }),
    saveAndPublishJob: createSubmitHandler({ shouldPublish: true }),
  };
}
