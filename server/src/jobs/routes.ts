import { jobRoutes } from '@shoal/core/contract/jobs';
import { type Area, implement } from '../platform/area';
import { createJob, publishJob } from './editing';

export const jobsArea: Area = {
  endpoints: implement(jobRoutes, { create: createJob, publish: publishJob }),
};
