import type { Assignment } from '@shoal/core/contract/assignments';
import type { Entry } from '@shoal/core/contract/entries';
import { changesBetween, checkEntry, dateOf } from '@shoal/core/rules/entries';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { EntryItem } from '@/lib/queue/overlay';
import type { EntryValues, LocalEntry } from '@/lib/queue/record';
import { createEntry, deleteEntry, updateEntry, uploadReceipt } from '@/lib/queue/requests';
import { today } from '@/lib/today';
import { createUuid } from '@/lib/uuid';
import { getTimeEntries } from '@/lib/week';
import type { LocalFile } from '@/services/api-client';
import { useApi } from '../api';
import { refreshAfterWrite } from '../writes';
import { useQueue } from './queue';

export interface ReceiptChange {
  hasReceipt: boolean;
  /** A new receipt; null removes the current one, and undefined keeps it. */
  file?: LocalFile | null;
}

/** Persists the values of an entry form. */
export interface EntrySaver {
  saveEntry: (values: EntryValues, receipt?: ReceiptChange) => Promise<void>;
  /** Undefined for a new entry. */
  deleteEntry?: () => Promise<void>;
}

/** For talent: validates against `items`, the entries known to the device, then writes to the queue. */
export function useQueueSaver(
  assignment: Assignment,
  items: readonly EntryItem[],
  entry?: LocalEntry,
): EntrySaver {
  const queue = useQueue();
  return {
    async saveEntry(values, receipt) {
      const sameDay = getTimeEntries(items, assignment.id).filter(
        (other) => other.work_date === dateOf(values) && other.client_id !== entry?.client_id,
      );
      checkEntry(values, { assignment, today: today(), sameDay, hasReceipt: receipt?.hasReceipt ?? false });
      if (entry) await queue.updateEntry(entry, values, receipt?.file);
      else await queue.addEntry(assignment.id, values, receipt?.file);
    },
    deleteEntry: entry && (() => queue.deleteEntry(entry)),
  };
}

/** For staff: writes directly to the server, because only it can count the talent's drafts in the 24-hour limit. */
export function useServerSaver(assignment: Assignment, entry?: Entry): EntrySaver {
  const api = useApi();
  const cache = useQueryClient();
  // Constant while the form is open, so that saving again after a lost response creates no duplicate.
  const [client_id] = useState(createUuid);
  const invalidateQueries = (): void => refreshAfterWrite(cache);
  return {
    async saveEntry(values, receipt) {
      const fields = { ...values, receipt_url: receipt?.file && (await uploadReceipt(api, receipt.file)) };
      const savedEntry =
        entry ?? (await createEntry(api, { ...fields, assignment_id: assignment.id, client_id }));
      // A repeated create returns the values of the first request, which the user may have changed since.
      const needsUpdate =
        entry !== undefined || changesBetween(savedEntry, { ...savedEntry, ...fields }).length > 0;
      if (needsUpdate) await updateEntry(api, savedEntry, fields);
      invalidateQueries();
    },
    deleteEntry: entry && (() => deleteEntry(api, entry).then(invalidateQueries)),
  };
}
