import type { Entry } from '@shoal/core/contract/entries';
import { type LocalEntry, pickFields, type QueueRecord } from './record';

/** An entry with its unsent changes applied. */
export interface EntryItem {
  entry: LocalEntry;
  record?: QueueRecord;
  /** False for a new entry that the server refused: it is listed, but excluded from totals. */
  isCounted: boolean;
}

/** Returns null if the entry is about to be deleted. */
function applyRecord(serverEntry: Entry | undefined, record: QueueRecord): EntryItem | null {
  const baseEntry = serverEntry ?? record.entry;
  if (record.error) return { entry: baseEntry, record, isCounted: serverEntry !== undefined };
  if (record.isDeleted) return null;

  const entry: LocalEntry = record.editedFields
    ? { ...baseEntry, ...pickFields(record.entry, record.editedFields), status: 'draft', reject_reason: null }
    : baseEntry;
  const status = record.submit && entry.status === 'draft' ? 'submitted' : entry.status;
  return { entry: { ...entry, status }, record, isCounted: true };
}

/** Merges `records` into `serverEntries` by client id. Entries that exist only on the device come last. */
export function applyRecords(serverEntries: readonly Entry[], records: readonly QueueRecord[]): EntryItem[] {
  const recordsByClientId = new Map(records.map((record) => [record.entry.client_id, record]));
  const serverClientIds = new Set(serverEntries.map(({ client_id }) => client_id));
  const serverItems = serverEntries.map((entry) => {
    const record = recordsByClientId.get(entry.client_id);
    return record ? applyRecord(entry, record) : { entry, isCounted: true };
  });
  const localItems = records
    .filter(({ entry }) => !serverClientIds.has(entry.client_id))
    .map((record) => applyRecord(undefined, record));
  return [...serverItems, ...localItems].filter((item) => item !== null);
}
