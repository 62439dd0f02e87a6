import { type ApiError, invalid, stale } from '../errors';

export const JOB_STATUSES = ['draft', 'open', 'filled', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const STAGES = ['sourced', 'interested', 'shortlisted', 'offered', 'hired', 'rejected'] as const;
export type Stage = (typeof STAGES)[number];

export const APPLICATION_STATUSES = ['applied', 'offered', 'hired', 'not_selected'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const AS_TALENT_SEE_IT: Record<Stage, ApplicationStatus> = {
  sourced: 'applied',
  interested: 'applied',
  shortlisted: 'applied',
  offered: 'offered',
  hired: 'hired',
  rejected: 'not_selected',
};

/** An entry that staff made stays unseen until the talent shows interest or gets an offer. */
export function applicationStatus(entry: {
  stage: Stage;
  known_to_talent: boolean;
}): ApplicationStatus | null {
  return entry.known_to_talent ? AS_TALENT_SEE_IT[entry.stage] : null;
}

export function stageAfterInterest(stage: Stage): Stage {
  return stage === 'sourced' ? 'interested' : stage;
}

/** Reaching one of these stages shows the entry to its talent. */
export function isKnownAt(stage: Stage): boolean {
  return stage === 'offered' || stage === 'hired';
}

/** A move to "offered" always notifies the talent; a move to "rejected" only if `entry.known_to_talent`. */
export function isNotifiedOfMove(entry: { known_to_talent: boolean }, stage: Stage): boolean {
  return stage === 'offered' || (stage === 'rejected' && entry.known_to_talent);
}

export const movedBySomeoneElse = (): ApiError => stale('Someone else has moved this card.');

export function checkMove(current: Stage, move: { from_stage: Stage | undefined; stage: Stage }): void {
  if (current !== move.from_stage) throw movedBySomeoneElse();
  if (move.stage === 'hired') throw invalid('To hire someone, create their assignment.', 'stage');
  if (current === 'hired') throw invalid('Undo the hire before moving this card.', 'stage');
}

interface Openings {
  status: JobStatus;
  openings: number;
  filled: number;
}

export function afterHiring(job: Openings, people: number): Pick<Openings, 'status' | 'filled'> {
  if (job.status === 'filled') throw invalid('This job is filled: it has no openings left.');
  if (job.status !== 'open') throw invalid('Only an open job can be hired for.');
  const filled = job.filled + people;
  if (filled > job.openings) throw invalid(`This job has room for only ${job.openings - job.filled} more.`);
  return { filled, status: filled === job.openings ? 'filled' : 'open' };
}

export function afterUndoingHire(job: Openings): Pick<Openings, 'status' | 'filled'> {
  return { filled: job.filled - 1, status: job.status === 'filled' ? 'open' : job.status };
}
