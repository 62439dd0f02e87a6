import { applicationRoutes } from '@shoal/core/contract/applications';
import { STAGE_SHOWN } from '@shoal/core/rules/applications';
import { AS_TALENT_SEE_IT, stageAfterInterest } from '@shoal/core/rules/stages';
import { buildPage, defineEndpoint, type RequestContext } from './endpoint';
import { getFit, getVisibleJob } from './jobs';
import { ensurePipelineEntry } from './pipeline';
import type { Row } from './store';

function buildApplicationResponse(context: RequestContext, entry: Row<'pipelineEntries'>) {
  const job = context.store.jobs.getRow(entry.job_id);
  const status = AS_TALENT_SEE_IT[entry.stage];
  return {
    ...entry,
    job,
    status,
    stage: STAGE_SHOWN[status],
    fit_score: getFit(context, job, entry.talent_id).score,
    company_name: context.store.companies.getRow(job.company_id).name,
  };
}

export const applicationEndpoints = [
  defineEndpoint(applicationRoutes.list, (input, context) => {
    const applications = context.store.pipelineEntries
      .listRows(({ talent_id, known_to_talent }) => talent_id === context.caller.id && known_to_talent)
      .filter(({ stage }) => !input.offers || stage === 'offered')
      .map((entry) => buildApplicationResponse(context, entry));
    return buildPage(applications.reverse(), input);
  }),

  defineEndpoint(applicationRoutes.expressInterest, ({ id }, context) => {
    const entry = ensurePipelineEntry(context, getVisibleJob(context, id).id, context.caller.id);
    Object.assign(entry, { stage: stageAfterInterest(entry.stage), known_to_talent: true });
    return buildApplicationResponse(context, entry);
  }),
];
