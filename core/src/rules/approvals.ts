import { invalid, stale } from '../errors';
import type { EntryStatus } from './entries';

export const DECISIONS = ['approve', 'reject'] as const;
type Decision = (typeof DECISIONS)[number];

export const OUTCOMES = { approve: 'approved', reject: 'rejected' } as const;

/** A day of more hours than this is marked for the approver. */
export const LONG_DAY_HOURS = 12;
export const REMIND_AFTER_DAYS = 3;

interface Selection {
  time_entry_ids: string[];
  expense_ids: string[];
}

export function buildSelection(entries: readonly { id: string; kind: 'time' | 'expense' }[]): Selection {
  return {
    time_entry_ids: entries.filter(({ kind }) => kind === 'time').map(({ id }) => id),
    expense_ids: entries.filter(({ kind }) => kind === 'expense').map(({ id }) => id),
  };
}

export function checkSelection<T extends Selection>(selection: T): T {
  if (selection.time_entry_ids.length + selection.expense_ids.length === 0) {
    throw invalid('Choose at least one entry.', 'time_entry_ids');
  }
  return selection;
}

export function checkDecision<T extends Selection & { decision: Decision; reason?: string | null }>(
  input: T,
): T {
  if (input.decision === 'reject' && !input.reason)
    throw invalid('A reason is required to reject.', 'reason');
  return checkSelection(input);
}

/** The first decision stands. The same one again changes nothing, so a retry is safe. */
export function checkDecidable(status: EntryStatus, decision: Decision): void {
  if (status !== 'submitted' && status !== OUTCOMES[decision]) {
    throw stale(`An entry here has already been ${status}, so nothing was changed.`);
  }
}

/** An edit resubmits an entry, so a `submitted_at` after `latestSince` means that the decider saw other values. */
export function validateEntryUnchanged(
  entry: { submitted_at: string },
  latestSince: string | undefined,
): void {
  if (latestSince && new Date(entry.submitted_at) > new Date(latestSince))
    throw stale('An entry here has just been edited, so nothing was decided. Check it again.');
}

export function checkUndoable(entry: { status: EntryStatus; pay_run_id: string | null }): void {
  if (entry.pay_run_id) throw stale('An entry here is in a closed pay run, so its approval stands.');
  if (entry.status === 'rejected') throw stale('An entry here has been rejected, so nothing was changed.');
}
