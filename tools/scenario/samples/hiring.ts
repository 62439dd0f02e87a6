import { applicationRoutes } from '@shoal/core/contract/applications';
import { assignmentRoutes } from '@shoal/core/contract/assignments';
import { jobRoutes } from '@shoal/core/contract/jobs';
import { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { redeploymentRoutes } from '@shoal/core/contract/redeployment';
import { ASSIGNMENT_TERMS, getDate, JOB_FIELDS } from '../fields';
import { createAssignment, createCandidate, createDraftJob, createOpenJob } from '../records';
import { defineSample } from '../sample';

const NOTE_BODY = 'Strong references.';

export const HIRING_SAMPLES = [
  defineSample(jobRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(jobRoutes.get, ({ admin, jobId }) => [admin, { id: jobId }]),
  defineSample(jobRoutes.create, ({ admin, poolId }) => [admin, { ...JOB_FIELDS, pool_ids: [poolId] }]),
  defineSample(jobRoutes.update, async (scenario) => {
    const id = await createOpenJob(scenario);
    return [scenario.admin, { ...JOB_FIELDS, id, pool_ids: [scenario.poolId] }];
  }),
  defineSample(jobRoutes.publish, async (scenario) => [
    scenario.admin,
    { id: await createDraftJob(scenario) },
  ]),
  defineSample(jobRoutes.close, async (scenario) => [scenario.admin, { id: await createOpenJob(scenario) }]),
  defineSample(jobRoutes.duplicate, ({ admin, jobId }) => [admin, { id: jobId }]),
  defineSample(jobRoutes.remove, async (scenario) => [
    scenario.admin,
    { id: await createDraftJob(scenario) },
  ]),
  defineSample(jobRoutes.skillGaps, ({ owner }) => [owner, {}]),

  defineSample(applicationRoutes.list, ({ owner }) => [owner, {}]),
  defineSample(applicationRoutes.expressInterest, async (scenario) => [
    scenario.owner,
    { id: await createOpenJob(scenario) },
  ]),
  defineSample(applicationRoutes.withdraw, async (scenario) => {
    const id = await createOpenJob(scenario);
    await scenario.owner.call(applicationRoutes.expressInterest, { id });
    return [scenario.owner, { id }];
  }),

  defineSample(pipelineRoutes.list, ({ admin, jobId }) => [admin, { id: jobId }]),
  defineSample(pipelineRoutes.counts, ({ admin, jobId }) => [admin, { id: jobId }]),
  defineSample(pipelineRoutes.get, ({ admin, pipelineEntryId }) => [admin, { id: pipelineEntryId }]),
  defineSample(pipelineRoutes.history, ({ admin, pipelineEntryId }) => [admin, { id: pipelineEntryId }]),
  defineSample(pipelineRoutes.add, async (scenario) => [
    scenario.admin,
    { id: await createOpenJob(scenario), talent_id: scenario.owner.id },
  ]),
  defineSample(pipelineRoutes.addMany, async (scenario) => [
    scenario.admin,
    { id: await createOpenJob(scenario), talent_ids: [scenario.owner.id, scenario.peer.id] },
  ]),
  defineSample(pipelineRoutes.move, async (scenario) => {
    const { entryId } = await createCandidate(scenario);
    return [scenario.admin, { id: entryId, from_stage: 'sourced', stage: 'shortlisted' }];
  }),
  defineSample(pipelineRoutes.moveMany, async (scenario) => {
    const { jobId, entryId } = await createCandidate(scenario);
    return [
      scenario.admin,
      { id: jobId, stage: 'offered', entries: [{ id: entryId, from_stage: 'sourced' }] },
    ];
  }),
  defineSample(pipelineRoutes.hire, async (scenario) => {
    const { entryId } = await createCandidate(scenario);
    return [scenario.admin, { ...ASSIGNMENT_TERMS, id: entryId, approver_id: scenario.approver.id }];
  }),
  defineSample(pipelineRoutes.hireMany, async (scenario) => {
    const { jobId, entryId } = await createCandidate(scenario);
    const terms = { ...ASSIGNMENT_TERMS, approver_id: scenario.approver.id };
    return [scenario.admin, { ...terms, id: jobId, entry_ids: [entryId] }];
  }),
  defineSample(pipelineRoutes.undoHire, async (scenario) => {
    const { entryId } = await createCandidate(scenario);
    await createAssignment(scenario, entryId);
    return [scenario.admin, { id: entryId }];
  }),
  defineSample(pipelineRoutes.notes, ({ admin, pipelineEntryId }) => [admin, { id: pipelineEntryId }]),
  defineSample(pipelineRoutes.addNote, ({ admin, pipelineEntryId }) => [
    admin,
    { id: pipelineEntryId, body: NOTE_BODY },
  ]),
  defineSample(pipelineRoutes.deleteNote, async ({ recruiter, pipelineEntryId }) => {
    const { id } = await recruiter.call(pipelineRoutes.addNote, { id: pipelineEntryId, body: NOTE_BODY });
    return [recruiter, { id }];
  }),

  defineSample(assignmentRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(assignmentRoutes.get, ({ admin, assignmentId }) => [admin, { id: assignmentId }]),
  defineSample(assignmentRoutes.update, ({ admin, assignmentId }) => [
    admin,
    { id: assignmentId, end_date: getDate(11) },
  ]),
  defineSample(assignmentRoutes.changeEnds, async ({ admin, assignmentId }) => {
    await admin.call(assignmentRoutes.update, { id: assignmentId, end_date: ASSIGNMENT_TERMS.end_date });
    return [admin, { assignment_ids: [assignmentId], change: 'extend', end_date: getDate(12) }];
  }),
  defineSample(assignmentRoutes.changeApprovers, async (scenario) => {
    const { entryId } = await createCandidate(scenario);
    const assignmentId = await createAssignment(scenario, entryId);
    return [scenario.admin, { assignment_ids: [assignmentId], approver_id: scenario.admin.id }];
  }),
  defineSample(assignmentRoutes.overlaps, ({ admin, owner }) => [
    admin,
    { talent_ids: [owner.id], start_date: getDate(0), end_date: getDate(30) },
  ]),

  defineSample(redeploymentRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(redeploymentRoutes.summary, ({ admin }) => [admin, {}]),
];
