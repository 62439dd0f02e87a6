import { jobRoutes } from '@shoal/core/contract/jobs';
import { type Area, implement } from '../platform/area';
import { announceJob } from './announcing';
import { createJob, deleteDraft, duplicateJob, updateJob } from './editing';
import { pruneJobChanges } from './open-jobs';
import { closeJob, publishJob } from './publishing';
import { getJob, listJobs } from './reading';
import { listSkillGaps } from './skill-gaps';

export const jobsArea: Area = {
  endpoints: implement(jobRoutes, {
    list: listJobs,
    get: getJob,
    create: createJob,
    update: updateJob,
    publish: publishJob,
    close: closeJob,
    duplicate: duplicateJob,
    remove: deleteDraft,
    skillGaps: listSkillGaps,
  }),
  tasks: [announceJob],
  daily: [pruneJobChanges],
};
