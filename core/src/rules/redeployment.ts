import { assessIndexedFit, type Candidate, type Fit, indexSkills } from './fit';
import type { JobIndex } from './job-index';
import type { IndexableJob } from './job-postings';

/** Someone is rolling off once their last assignment ends within this many days. */
export const ROLL_OFF_DAYS = 30;
/** The share who were placed again looks back this many days. */
export const PLACED_AGAIN_DAYS = 90;
export const SUGGESTED_JOBS = 3;

export function suggestJobs<Job extends IndexableJob>(
  openJobs: JobIndex<Job>,
  person: Candidate,
  today: string,
  excludedJobIds: readonly string[],
): { job: Job; fit: Fit }[] {
  const skillIndex = indexSkills(person, today);
  return openJobs
    .findBestJobs(person, skillIndex, SUGGESTED_JOBS, ({ id }) => !excludedJobIds.includes(id))
    .map(({ job }) => ({ job, fit: assessIndexedFit(job, person, skillIndex) }));
}
