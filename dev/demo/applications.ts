import { applicationRoutes } from '@shoal/core/contract/applications';
import type { Job } from '@shoal/core/contract/jobs';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Stage } from '@shoal/core/rules/stages';
import type { Cast } from './cast';

const STAGE_BY_JOB_TITLE: Partial<Record<string, Stage>> = {
  'Stage builder': 'interested',
  'Quayside rigger': 'offered',
};

/** Creates the applications of the talent test login. */
export async function createApplications({ talent, recruiter }: Cast, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    const stage = STAGE_BY_JOB_TITLE[job.title];
    if (!stage) continue;
    const { id } = await talent.call(applicationRoutes.expressInterest, { id: job.id });
    if (stage !== 'interested')
      await recruiter.call(pipelineRoutes.move, { id, from_stage: 'interested', stage });
  }
}
