import type { Assignment } from '@shoal/core/contract/assignments';
import { earningRoutes, payRunRoutes } from '@shoal/core/contract/payroll';
import { type EarningPeriod, computeEarnings, type EarningStage } from '@shoal/core/rules/earnings';
import { groupBy } from '@shoal/core/rules/groups';
import { totalsOf } from '@shoal/core/rules/totals';
import { getAssignment, listAssignments } from './assignments';
import { buildPage, defineEndpoint, type RequestContext } from './endpoint';
import { isExpense, isTimeEntry, listEntries } from './entries';
import { createCompanyFilter, getOwnCompany } from './relationships';
import { buildPayLine } from './reports';
import type { Row } from './store';

const NO_EXCLUSIONS = { assignment_count: 0, items: [] };

function buildNextRun(context: RequestContext, through: string) {
  const entries = listEntries(context, { status: 'approved', to: through }).filter(
    ({ pay_run_id }) => pay_run_id === null,
  );
  const lines = [...groupBy(entries, ({ assignment_id }) => assignment_id)].map(([assignmentId, rows]) => ({
    ...buildPayLine(getAssignment(context, assignmentId), rows),
    kind: 'work' as const,
  }));
  return {
    through,
    entries,
    lines,
    people: new Set(lines.map(({ talent_id }) => talent_id)).size,
    totals: totalsOf(lines),
  };
}

function getEarningStage({ status, pay_run_id }: Row<'entries'>): EarningStage {
  if (pay_run_id) return 'sent';
  return status === 'approved' ? 'approved' : 'submitted';
}

function listAssignmentEarnings(context: RequestContext, assignment: Assignment, period: EarningPeriod) {
  const entries = listEntries(context, { assignment_id: assignment.id }).filter(
    ({ status }) => status === 'submitted' || status === 'approved',
  );
  const work = entries.filter(isTimeEntry).map((entry) => ({ ...entry, stage: getEarningStage(entry) }));
  const expenses = entries.filter(isExpense).map((entry) => ({ ...entry, stage: getEarningStage(entry) }));
  const earnings = computeEarnings({ terms: assignment, sentTerms: assignment, work, expenses }, period);
  return earnings.map((earning) => ({ ...assignment, ...earning, assignment_id: assignment.id }));
}

function listEarnings(context: RequestContext, period: EarningPeriod) {
  return listAssignments(context).flatMap((assignment) =>
    listAssignmentEarnings(context, assignment, period),
  );
}

export const payrollEndpoints = [
  defineEndpoint(payRunRoutes.preview, ({ through }, context) => ({
    ...buildNextRun(context, through),
    digest: '',
    undecided: NO_EXCLUSIONS,
    missing: NO_EXCLUSIONS,
  })),

  defineEndpoint(payRunRoutes.previewLines, (input, context) =>
    buildPage(buildNextRun(context, input.through).lines, input),
  ),

  defineEndpoint(payRunRoutes.close, ({ through }, context) => {
    const { store, caller, now } = context;
    const { entries, ...fields } = buildNextRun(context, through);
    const run = store.payRuns.insertRow({
      ...fields,
      company_id: getOwnCompany(context).id,
      number: store.payRuns.listRows(createCompanyFilter(caller)).length + 1,
      closed_at: now.toISOString(),
      closed_by_name: caller.display_name,
    });
    for (const entry of entries) entry.pay_run_id = run.id;
    return run;
  }),

  defineEndpoint(payRunRoutes.list, (input, { store, caller }) =>
    buildPage(store.payRuns.listRows(createCompanyFilter(caller)).reverse(), input),
  ),

  defineEndpoint(payRunRoutes.get, ({ id }, { store, caller }) =>
    store.payRuns.getRow(id, createCompanyFilter(caller)),
  ),

  defineEndpoint(payRunRoutes.lines, (input, { store, caller }) =>
    buildPage(store.payRuns.getRow(input.id, createCompanyFilter(caller)).lines, input),
  ),

  defineEndpoint(earningRoutes.list, (input, context) => {
    const periods = [...groupBy(listEarnings(context, input.by), ({ from }) => from)]
      .map(([from, lines]) => ({ from, to: lines[0].to, lines }))
      .sort((left, right) => right.from.localeCompare(left.from));
    return buildPage(periods, input);
  }),

  defineEndpoint(earningRoutes.totals, (_input, context) => {
    const earnings = listEarnings(context, 'month');
    const sumStage = (stage: EarningStage) => totalsOf(earnings.filter((earning) => earning.stage === stage));
    return { submitted: sumStage('submitted'), approved: sumStage('approved'), sent: sumStage('sent') };
  }),
];
