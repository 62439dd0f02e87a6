import { invalid } from '../errors';
import type { ApplicationStatus, Stage } from './stages';

/** The stage that talent are given for each status, so that they never learn of "sourced" or "shortlisted". */
export const STAGE_SHOWN = {
  applied: 'interested',
  offered: 'offered',
  hired: 'hired',
  not_selected: 'rejected',
} as const satisfies Record<ApplicationStatus, Stage>;

/** The card stays on the board, with its notes and history, among those who are out of the running. */
export function stageAfterWithdrawing(stage: Stage): Stage {
  if (stage === 'hired') throw invalid('You are hired for this job, so talk to the employer instead.');
  return 'rejected';
}
