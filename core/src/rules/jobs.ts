import { invalid } from '../errors';
import { validateAudience } from './audience';
import type { JobStatus } from './stages';

/** A published job is filled exactly while it has no opening left, so an edit can fill it or open it again. */
export function getStatusAfterEdit(
  job: { status: JobStatus; filled: number },
  edit: { openings: number; pool_ids: string[] },
): JobStatus {
  if (job.status === 'closed') throw invalid('A closed job cannot be edited. Duplicate it to run it again.');
  if (job.status === 'draft') return 'draft';
  validateAudience(edit);
  if (edit.openings < job.filled) {
    throw invalid(`${job.filled} people are hired already, so enter ${job.filled} or more.`, 'openings');
  }
  return edit.openings === job.filled ? 'filled' : 'open';
}
