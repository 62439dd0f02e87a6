import type { Assignment } from '@shoal/core/contract/assignments';
import { LONGEST_NOTE } from '@shoal/core/contract/entries';
import { clampDate } from '@shoal/core/rules/timesheets';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { EntrySaver } from '@/hooks/entries/savers';
import type { QueuedReceipt, LocalEntry } from '@/lib/queue/record';
import { today } from '@/lib/today';

/** The kind and initial date of an entry to create. */
export interface NewEntry {
  kind: 'time' | 'expense';
  date: string;
}

export interface EntryFormProps<Edited extends LocalEntry = LocalEntry> {
  assignment: Assignment;
  date: string;
  entry?: Edited;
  /** The receipt of `entry`, if it has not synced yet. */
  queuedReceipt?: QueuedReceipt | null;
  /** The server's error message, if `entry` failed to sync. */
  syncError?: string;
  saver: EntrySaver;
  onClose: () => void;
}

export const NOTE_FIELD_PROPS = {
  label: 'Note',
  placeholder: 'Optional',
  icon: PenLine,
  maxLength: LONGEST_NOTE,
};

export function getDateBounds(assignment: Assignment): { min: string; max: string } {
  return { min: assignment.start_date, max: clampDate(today(), assignment) };
}
