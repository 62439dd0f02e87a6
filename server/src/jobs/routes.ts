import { jobRoutes } from '@shoal/core/contract/jobs';
import { type Area, implement } from '../platform/area';
import { createJob, publishJob } from './editing';
import { getJob, listJobs } from './reading';

export const jobsArea: Area = {
  endpoints: implement(jobRoutes, { list: listJobs, get: getJob, create: createJob, publish: publishJob }),
};
