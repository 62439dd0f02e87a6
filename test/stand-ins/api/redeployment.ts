import { redeploymentRoutes, type RollOff } from '@shoal/core/contract/redeployment';
import { addDays, daysBetween } from '@shoal/core/rules/dates';
import { JobIndex } from '@shoal/core/rules/job-index';
import { ROLL_OFF_DAYS, suggestJobs } from '@shoal/core/rules/redeployment';
import { listAssignments } from './assignments';
import { buildPage, defineEndpoint, isInRange, type RequestContext } from './endpoint';
import { findPipelineEntry } from './jobs';
import { getProfile } from './profiles';
import { createCompanyFilter } from './relationships';

function listRollOffs(context: RequestContext): RollOff[] {
  const { store, caller, today } = context;
  const openJobs = new JobIndex(
    store.jobs
      .listRows(createCompanyFilter(caller))
      .filter(({ status }) => status === 'open')
      .map((job) => ({ ...job, sortKey: job.id })),
  );
  return listAssignments(context)
    .filter(
      ({ end_date, is_frozen }) =>
        !is_frozen && isInRange(end_date, { from: today, to: addDays(today, ROLL_OFF_DAYS) }),
    )
    .map((assignment) => {
      const { id, job_id, talent_id, end_date } = assignment;
      const candidate = { ...getProfile(context, talent_id), available_from: addDays(end_date, 1) };
      const jobs = suggestJobs(openJobs, candidate, today, [job_id]).map(({ job, fit }) => ({
        ...job,
        fit,
        stage: findPipelineEntry(store, job.id, talent_id)?.stage ?? null,
      }));
      return { ...assignment, assignment_id: id, days_left: daysBetween(today, end_date), jobs };
    });
}

export const redeploymentEndpoints = [
  defineEndpoint(redeploymentRoutes.list, (input, context) => buildPage(listRollOffs(context), input)),

  defineEndpoint(redeploymentRoutes.summary, (_input, context) => ({
    rolling_off: listRollOffs(context).length,
    finished: 0,
    placed_again: 0,
  })),
];
