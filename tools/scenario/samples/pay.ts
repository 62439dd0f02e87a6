import { approvalRoutes } from '@shoal/core/contract/approvals';
import { earningRoutes, payRunRoutes, payTermRoutes } from '@shoal/core/contract/payroll';
import { reportRoutes } from '@shoal/core/contract/reports';
import type { Sent } from '@shoal/core/contract/route';
import { getDate, PAY_RUN_DATE } from '../fields';
import { createApprovedEntry, createAssignment, createCandidate, createTimeEntry } from '../records';
import { defineSample } from '../sample';
import type { Scenario } from '../scenario';

const REPORT_RANGE = { from: getDate(-30), to: getDate(0) };
const RATE_CHANGE = { hourly_rate: '21.50', from_date: getDate(-7) };

let substitutionCount = 0;

/** Each substitution covers a different future day, because those of one approver cannot overlap. */
function buildSubstitution({ recruiter }: Scenario): Sent<typeof approvalRoutes.addSubstitute> {
  substitutionCount += 1;
  const date = getDate(30 + substitutionCount);
  return { substitute_id: recruiter.id, start_date: date, end_date: date };
}

export const PAY_SAMPLES = [
  defineSample(approvalRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(approvalRoutes.decide, async ({ approver, recruiter, assignmentId }) => [
    approver,
    { time_entry_ids: [await createTimeEntry(recruiter, assignmentId)], decision: 'approve' },
  ]),
  defineSample(approvalRoutes.undo, async ({ approver, assignmentId }) => [
    approver,
    { time_entry_ids: [await createApprovedEntry(approver, assignmentId)], reason: 'Wrong day' },
  ]),
  defineSample(approvalRoutes.substitutes, ({ admin }) => [admin, {}]),
  defineSample(approvalRoutes.removeSubstitute, async (scenario) => {
    const { id } = await scenario.approver.call(approvalRoutes.addSubstitute, buildSubstitution(scenario));
    return [scenario.approver, { id }];
  }),
  defineSample(approvalRoutes.addSubstitute, (scenario) => [
    scenario.approver,
    { ...buildSubstitution(scenario), approver_id: scenario.approver.id },
  ]),

  defineSample(reportRoutes.lines, ({ admin }) => [admin, REPORT_RANGE]),
  defineSample(reportRoutes.summary, ({ admin }) => [admin, REPORT_RANGE]),
  defineSample(reportRoutes.linesCsv, ({ admin }) => [admin, REPORT_RANGE]),
  defineSample(reportRoutes.entriesCsv, ({ admin }) => [admin, REPORT_RANGE]),

  defineSample(payTermRoutes.removeRate, async ({ admin, assignmentId }) => {
    await admin.call(payTermRoutes.addRate, { ...RATE_CHANGE, id: assignmentId });
    return [admin, { id: assignmentId, from_date: RATE_CHANGE.from_date }];
  }),
  defineSample(payTermRoutes.addRate, async (scenario) => {
    const { entryId } = await createCandidate(scenario);
    return [scenario.admin, { ...RATE_CHANGE, id: await createAssignment(scenario, entryId) }];
  }),
  defineSample(payTermRoutes.removeOvertime, ({ admin, assignmentId }) => [admin, { id: assignmentId }]),
  defineSample(payTermRoutes.setOvertime, ({ admin, assignmentId }) => [
    admin,
    { id: assignmentId, daily_hours: '8', weekly_hours: '40', multiplier: '1.5' },
  ]),
  defineSample(payTermRoutes.addCrewRate, async (scenario) => {
    const { entryId } = await createCandidate(scenario);
    return [scenario.admin, { ...RATE_CHANGE, assignment_ids: [await createAssignment(scenario, entryId)] }];
  }),
  defineSample(payTermRoutes.removeCrewOvertime, ({ admin, assignmentId }) => [
    admin,
    { assignment_ids: [assignmentId] },
  ]),
  defineSample(payTermRoutes.setCrewOvertime, ({ admin, assignmentId }) => [
    admin,
    { assignment_ids: [assignmentId], daily_hours: '8', weekly_hours: '40', multiplier: '1.5' },
  ]),

  defineSample(payRunRoutes.list, ({ admin }) => [admin, {}]),
  defineSample(payRunRoutes.preview, ({ admin }) => [admin, { through: getDate(0) }]),
  defineSample(payRunRoutes.previewLines, ({ admin }) => [admin, { through: getDate(0) }]),
  defineSample(payRunRoutes.get, ({ admin, payRunId }) => [admin, { id: payRunId }]),
  defineSample(payRunRoutes.lines, ({ admin, payRunId }) => [admin, { id: payRunId }]),
  defineSample(payRunRoutes.linesCsv, ({ admin, payRunId }) => [admin, { id: payRunId }]),
  defineSample(payRunRoutes.close, async ({ admin, assignmentId }) => {
    await createApprovedEntry(admin, assignmentId, { work_date: PAY_RUN_DATE });
    return [admin, { through: PAY_RUN_DATE }];
  }),

  defineSample(earningRoutes.list, ({ owner }) => [owner, {}]),
  defineSample(earningRoutes.totals, ({ owner }) => [owner, {}]),
  defineSample(earningRoutes.csv, ({ owner }) => [owner, {}]),
];
