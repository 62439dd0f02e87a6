import type { Assignment } from '@shoal/core/contract/assignments';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Parsed } from '@shoal/core/contract/route';
import { notFound } from '@shoal/core/errors';
import { afterHiring, checkMove, isKnownAt, movedBySomeoneElse, type Stage } from '@shoal/core/rules/stages';
import { buildAssignmentResponse, hasWorkedWithCaller } from './assignments';
import { buildPage, defineEndpoint, matchesFilter, matchesSearch, type RequestContext } from './endpoint';
import { countByStage, findPipelineEntry, getFit, getVisibleJob } from './jobs';
import { getProfile } from './profiles';
import { findSharedCompanyId, getOwnCompany } from './relationships';
import type { Row } from './store';

type PipelineRow = Row<'pipelineEntries'>;

export function ensurePipelineEntry(
  { store, now }: RequestContext,
  job_id: string,
  talent_id: string,
): PipelineRow {
  return (
    findPipelineEntry(store, job_id, talent_id) ??
    store.pipelineEntries.insertRow({
      job_id,
      talent_id,
      stage: 'sourced',
      known_to_talent: false,
      updated_at: now,
    })
  );
}

function getOwnEntry({ store, caller }: RequestContext, id: string): PipelineRow {
  return store.pipelineEntries.getRow(
    id,
    ({ job_id }) => store.jobs.getRow(job_id).company_id === caller.company_id,
  );
}

function buildCandidateResponse(context: RequestContext, entry: PipelineRow) {
  const { job_id, talent_id } = entry;
  const { display_name, headline } = getProfile(context, talent_id);
  const fit = getFit(context, getVisibleJob(context, job_id), talent_id);
  const assignment = context.store.assignments.findRow(
    (row) => row.job_id === job_id && row.talent_id === talent_id,
  );
  return {
    ...entry,
    talent_name: display_name,
    headline,
    fit,
    fit_score: fit.score,
    has_account: true,
    withdrawn: false,
    worked_with_us: hasWorkedWithCaller(context, talent_id),
    note_count: 0,
    assignment_id: assignment?.id ?? null,
  };
}

function addCandidate(context: RequestContext, jobId: string, talentId: string): PipelineRow {
  const job = getVisibleJob(context, jobId);
  if (!findSharedCompanyId(context.store, context.caller.id, talentId)) throw notFound('person');
  return ensurePipelineEntry(context, job.id, talentId);
}

function setStage({ now }: RequestContext, entry: PipelineRow, stage: Stage): void {
  Object.assign(entry, {
    stage,
    known_to_talent: entry.known_to_talent || isKnownAt(stage),
    updated_at: now,
  });
}

function fillOpenings(job: Row<'jobs'>, entries: PipelineRow[]): void {
  if (entries.some(({ stage }) => stage === 'hired')) throw movedBySomeoneElse();
  Object.assign(job, afterHiring(job, entries.length));
}

function createAssignment(
  context: RequestContext,
  entry: PipelineRow,
  terms: Parsed<typeof pipelineRoutes.hire>,
): Assignment {
  const company = getOwnCompany(context);
  setStage(context, entry, 'hired');
  const assignment = context.store.assignments.insertRow({
    ...terms,
    job_id: entry.job_id,
    talent_id: entry.talent_id,
    company_id: company.id,
    time_zone: terms.time_zone ?? company.time_zone,
  });
  return buildAssignmentResponse(context, assignment);
}

export const pipelineEndpoints = [
  defineEndpoint(pipelineRoutes.list, (input, context) => {
    const job = getVisibleJob(context, input.id);
    const candidates = context.store.pipelineEntries
      .listRows(({ job_id, stage }) => job_id === job.id && matchesFilter(stage, input.stage))
      .map((entry) => buildCandidateResponse(context, entry))
      .filter(({ talent_name }) => matchesSearch(talent_name, input.q));
    return buildPage(candidates.reverse(), input);
  }),

  defineEndpoint(pipelineRoutes.counts, ({ id }, context) =>
    countByStage(context.store, getVisibleJob(context, id).id),
  ),

  defineEndpoint(pipelineRoutes.get, ({ id }, context) =>
    buildCandidateResponse(context, getOwnEntry(context, id)),
  ),

  defineEndpoint(pipelineRoutes.add, ({ id, talent_id }, context) =>
    buildCandidateResponse(context, addCandidate(context, id, talent_id)),
  ),

  defineEndpoint(pipelineRoutes.move, (move, context) => {
    const entry = getOwnEntry(context, move.id);
    checkMove(entry.stage, move);
    setStage(context, entry, move.stage);
    return buildCandidateResponse(context, entry);
  }),

  defineEndpoint(pipelineRoutes.moveMany, ({ entries, stage }, context) => {
    for (const { id, from_stage } of entries)
      checkMove(getOwnEntry(context, id).stage, { from_stage, stage });
    for (const { id } of entries) setStage(context, getOwnEntry(context, id), stage);
    return { moved: entries.length };
  }),

  defineEndpoint(pipelineRoutes.hire, (terms, context) => {
    const entry = getOwnEntry(context, terms.id);
    fillOpenings(getVisibleJob(context, entry.job_id), [entry]);
    return createAssignment(context, entry, terms);
  }),

  defineEndpoint(pipelineRoutes.hireMany, ({ entry_ids, ...terms }, context) => {
    const entries = entry_ids.map((id) => getOwnEntry(context, id));
    fillOpenings(getVisibleJob(context, terms.id), entries);
    return { assignment_ids: entries.map((entry) => createAssignment(context, entry, terms).id) };
  }),
];
