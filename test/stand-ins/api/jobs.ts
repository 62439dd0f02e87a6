import { type Funnel, jobRoutes } from '@shoal/core/contract/jobs';
import { isStaff } from '@shoal/core/rules/access';
import { validateAudience } from '@shoal/core/rules/audience';
import { assessFit, type Fit, type Requirements } from '@shoal/core/rules/fit';
import { getStatusAfterEdit } from '@shoal/core/rules/jobs';
import { type ApplicationStatus, applicationStatus, STAGES } from '@shoal/core/rules/stages';
import { buildPage, defineEndpoint, matchesFilter, matchesSearch, type RequestContext } from './endpoint';
import { getProfile } from './profiles';
import { getOwnCompany, listOwnPoolIds, validateOwnPools } from './relationships';
import type { Row, Store } from './store';

export function getFit(context: RequestContext, requirements: Requirements, talentId: string): Fit {
  return assessFit(requirements, getProfile(context, talentId), context.today);
}

export function findPipelineEntry(
  store: Store,
  jobId: string,
  talentId: string,
): Row<'pipelineEntries'> | undefined {
  return store.pipelineEntries.findRow(({ job_id, talent_id }) => job_id === jobId && talent_id === talentId);
}

export function countByStage(store: Store, jobId: string): Funnel {
  const entries = store.pipelineEntries.listRows(({ job_id }) => job_id === jobId);
  return Object.fromEntries(
    STAGES.map((stage) => [stage, entries.filter((entry) => entry.stage === stage).length]),
  ) as Funnel;
}

function getApplicationStatus({ store, caller }: RequestContext, jobId: string): ApplicationStatus | null {
  const entry = findPipelineEntry(store, jobId, caller.id);
  return entry ? applicationStatus(entry) : null;
}

function isListed({ store, caller }: RequestContext, job: Row<'jobs'>): boolean {
  if (isStaff(caller.role)) return job.company_id === caller.company_id;
  return job.status === 'open' && listOwnPoolIds(store, caller).some((id) => job.pool_ids.includes(id));
}

/** Throws a 404 unless the job is in the caller's job list, or the caller has applied to it. */
export function getVisibleJob(context: RequestContext, id: string): Row<'jobs'> {
  return context.store.jobs.getRow(
    id,
    (job) => isListed(context, job) || getApplicationStatus(context, id) !== null,
  );
}

function buildJobResponse(context: RequestContext, job: Row<'jobs'>) {
  const { store, caller } = context;
  const ownPoolIds = listOwnPoolIds(store, caller);
  const isTalent = caller.role === 'talent';
  return {
    ...job,
    company_name: store.companies.getRow(job.company_id).name,
    pools: store.pools.listRows(({ id }) => job.pool_ids.includes(id) && ownPoolIds.includes(id)),
    contact: { id: job.contact_id, name: store.users.getRow(job.contact_id).display_name },
    fit: isTalent ? getFit(context, job, caller.id) : undefined,
    application: isTalent ? getApplicationStatus(context, job.id) : undefined,
    funnel: isTalent ? undefined : countByStage(store, job.id),
  };
}

export const jobEndpoints = [
  defineEndpoint(jobRoutes.list, (input, context) => {
    const jobs = context.store.jobs
      .listRows((job) => isListed(context, job))
      .filter((job) => matchesSearch(job.title, input.q) && matchesSearch(job.city, input.city))
      .filter((job) => matchesFilter(job.remote, input.remote) && matchesFilter(job.status, input.status))
      .filter((job) => !input.pool_id || job.pool_ids.includes(input.pool_id))
      .map((job) => buildJobResponse(context, job))
      .reverse()
      .sort((left, right) => (right.fit?.score ?? 0) - (left.fit?.score ?? 0));
    return buildPage(jobs, input);
  }),

  defineEndpoint(jobRoutes.get, ({ id }, context) => buildJobResponse(context, getVisibleJob(context, id))),

  defineEndpoint(jobRoutes.create, (fields, context) => {
    validateOwnPools(context, fields.pool_ids);
    return context.store.jobs.insertRow({
      ...fields,
      company_id: getOwnCompany(context).id,
      contact_id: fields.contact_id ?? context.caller.id,
      filled: 0,
      revision: 0,
      status: 'draft',
      published_at: null,
    });
  }),

  defineEndpoint(jobRoutes.update, (fields, context) => {
    const job = getVisibleJob(context, fields.id);
    validateOwnPools(context, fields.pool_ids);
    return Object.assign(job, fields, {
      status: getStatusAfterEdit(job, fields),
      revision: job.revision + 1,
    });
  }),

  defineEndpoint(jobRoutes.publish, ({ id }, context) => {
    const job = getVisibleJob(context, id);
    validateAudience(job);
    if (job.status === 'draft') Object.assign(job, { status: 'open', published_at: context.now });
    return job;
  }),
];
