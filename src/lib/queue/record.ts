import type { Expense, TimeEntry } from '@shoal/core/contract/entries';
import type { FieldMessages } from '@shoal/core/errors';
import type { EntryField } from '@shoal/core/rules/entries';

/** Increment this when `QueueRecord` changes shape, and convert the older versions in `parseRecord`. */
const FORMAT_VERSION = 1;

type WithNullableId<E> = Omit<E, 'id'> & { id: string | null };
export type LocalTimeEntry = WithNullableId<TimeEntry>;
export type LocalExpense = WithNullableId<Expense>;
/** An entry whose `id` is null until the server has confirmed it. */
export type LocalEntry = LocalTimeEntry | LocalExpense;

export type EntryValues =
  | Pick<TimeEntry, 'work_date' | 'hours' | 'note'>
  | Pick<Expense, 'spent_on' | 'amount' | 'currency' | 'category' | 'note'>;

export interface QueuedReceipt {
  /** A file name and not a path, because iOS moves the documents directory when the app is updated. */
  name: string;
  type: string;
  /** Null until uploaded. The file stays on the device until the server has attached it to the entry. */
  url: string | null;
}

/** Every unsent change to one entry. This is the persisted format. */
export interface QueueRecord {
  formatVersion: typeof FORMAT_VERSION;
  /** Records are sent in ascending order. */
  sequence: number;
  /** Regenerated on each change by the user, to detect a response to an outdated request. */
  revision: string;
  /** The values that the user last saved. */
  entry: LocalEntry;
  /** Set before the create request is sent: from then on the server may hold the entry. */
  isCreateAttempted: boolean;
  /** Set for hours from "Same as last week", which the server adds only to an empty day. Absent in older records. */
  isCopy?: boolean;
  receipt: QueuedReceipt | null;
  /** The fields to update. An empty array is still sent, because an update returns a rejected entry to draft. */
  editedFields: EntryField[] | null;
  isDeleted: boolean;
  submit: { weekStart: string; isAttempted: boolean } | null;
  /** A permanent error from the server. The record is not sent again until the user resolves it. */
  error: { message: string; fields?: FieldMessages } | null;
}

/** Returns a record with no pending changes, for an entry that the server may already hold. */
export function createRecord(entry: LocalEntry, sequence: number): QueueRecord {
  return {
    formatVersion: FORMAT_VERSION,
    sequence,
    revision: '',
    entry,
    isCreateAttempted: true,
    receipt: null,
    editedFields: null,
    isDeleted: false,
    submit: null,
    error: null,
  };
}

/** Returns null if `json` is malformed or was written by a newer release in another tab. */
export function parseRecord(json: string): QueueRecord | null {
  try {
    const record = JSON.parse(json) as QueueRecord;
    return record.formatVersion === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
}

export type Operation = 'upload' | 'create' | 'update' | 'delete' | 'submit';

/** The state machine: the receipt, then the entry, then its update or deletion, then the submit. Null when done. */
export function getNextOperation(record: QueueRecord): Operation | null {
  if (record.isDeleted && !record.isCreateAttempted) return null;
  if (record.receipt && !record.receipt.url) return 'upload';
  // This precedes 'delete': after a lost response, repeating the create request is the only way to get the id.
  if (!record.entry.id) return 'create';
  if (record.isDeleted) return 'delete';
  if (record.editedFields) return 'update';
  return record.submit ? 'submit' : null;
}

export function pickFields(values: object, fields: readonly string[]): Partial<EntryValues> {
  return Object.fromEntries(Object.entries(values).filter(([field]) => fields.includes(field)));
}
