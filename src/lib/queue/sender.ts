import type { Entry } from '@shoal/core/contract/entries';
import { type ApiError, invalid } from '@shoal/core/errors';
import { toApiError } from '@/services/api-error';
import { type Batch, getNextBatch } from './batches';
import type { QueueDependencies } from './dependencies';
import {
  createRecord,
  getNextOperation,
  type LocalEntry,
  pickFields,
  type QueuedReceipt,
  type QueueRecord,
} from './record';
import { createEntry, deleteEntry, submitEntries, updateEntry, uploadReceipt } from './requests';
import type { RecordStore } from './store';

export type SyncResult = 'complete' | 'retry' | 'paused';

function getPayload({ entry, receipt }: QueueRecord): LocalEntry {
  return receipt ? { ...entry, receipt_url: receipt.url } : entry;
}

function markSaved(record: QueueRecord, savedEntry: Entry): QueueRecord {
  return { ...record, entry: savedEntry, editedFields: null, receipt: null };
}

/** True if a temporary error may affect only `record`: a 500, or an upload that is too large for a weak signal. */
function isRecordSpecific(error: ApiError, record: QueueRecord): boolean {
  return error.status === 500 || (error.status !== 429 && getNextOperation(record) === 'upload');
}

/** Sends records to the server. Any response may be lost, so every request is safe to repeat. */
export class Sender {
  constructor(
    private readonly dependencies: QueueDependencies,
    private readonly store: RecordStore,
  ) {}

  async sendRecords(isRunning: () => boolean): Promise<SyncResult> {
    const deferredIds = new Set<string>();
    while (isRunning()) {
      const batch = getNextBatch(await this.store.listRecords(), deferredIds);
      if (!batch) return deferredIds.size > 0 ? 'retry' : 'complete';
      try {
        await this.sendBatch(batch);
      } catch (cause) {
        const error = toApiError(cause);
        if (error.status === 401) return 'paused';
        if (error.isTemporary && !isRecordSpecific(error, batch[0])) return 'retry';
        for (const record of batch) {
          if (error.isTemporary) deferredIds.add(record.entry.client_id);
          else await this.markFailed(record, error);
        }
      }
    }
    return 'paused';
  }

  private async sendBatch(batch: Batch): Promise<void> {
    const [record] = batch;
    const { receipt, entry, submit } = record;
    const operation = getNextOperation(record);
    if (operation === 'upload' && receipt) await this.sendUpload(record, receipt);
    else if (operation === 'create') await this.sendCreate(record);
    else if (operation === 'update' && entry.id) await this.sendUpdate(record, entry.id);
    else if (operation === 'delete' && entry.id) await this.sendDelete(record, entry.id);
    else if (operation === 'submit' && submit) await this.sendSubmit(batch, submit.weekStart);
    else throw new Error(`Record ${entry.client_id} lacks the data for operation "${operation}".`);
  }

  private async sendUpload(record: QueueRecord, receipt: QueuedReceipt): Promise<void> {
    const file = await this.dependencies.receiptStore.getFile(receipt);
    if (!file) throw invalid('The receipt is no longer on this device. Attach it again.', 'receipt_url');
    const url = await uploadReceipt(this.dependencies.api, file);
    await this.store.updateRecord(record, (current) =>
      current.receipt?.name === receipt.name ? { ...current, receipt: { ...receipt, url } } : current,
    );
  }

  private async sendCreate(record: QueueRecord): Promise<void> {
    const attempted = await this.store.updateRecord(record, (current) => ({
      ...current,
      isCreateAttempted: true,
    }));
    if (attempted?.revision !== record.revision) return;
    const { deleted, ...savedEntry } = await createEntry(
      this.dependencies.api,
      getPayload(record),
      attempted.isCopy,
    );
    if (!deleted) await this.dependencies.listener.onEntrySaved(savedEntry);
    if (savedEntry.client_id !== record.entry.client_id) return this.mergeCopy(record, savedEntry);
    // A repeated create returns the values of the first request, so later edits must still be sent.
    await this.store.updateRecord(record, (current) =>
      current.editedFields
        ? { ...current, entry: { ...current.entry, id: savedEntry.id } }
        : markSaved(current, savedEntry),
    );
  }

  /** Drops `copy` in favour of the equal `storedEntry` from another device, which inherits its pending submit. */
  private async mergeCopy(copy: QueueRecord, storedEntry: Entry): Promise<void> {
    if (copy.submit && storedEntry.status === 'draft') {
      await this.store.upsertRecord(storedEntry.client_id, (current) => ({
        ...(current ?? createRecord(storedEntry, copy.sequence)),
        submit: copy.submit,
      }));
    }
    await this.store.updateRecord(copy, (current) => (current.revision === copy.revision ? null : current));
  }

  private async sendUpdate(record: QueueRecord, id: string): Promise<void> {
    const fields = pickFields(getPayload(record), record.editedFields ?? []);
    const savedEntry = await updateEntry(this.dependencies.api, { ...record.entry, id }, fields);
    await this.dependencies.listener.onEntrySaved(savedEntry);
    await this.clearDailyLimitErrors(record.entry.assignment_id);
    await this.store.updateRecord(record, (current) =>
      current.revision === record.revision ? markSaved(current, savedEntry) : current,
    );
  }

  private async sendDelete(record: QueueRecord, id: string): Promise<void> {
    await deleteEntry(this.dependencies.api, { ...record.entry, id });
    await this.dependencies.listener.onEntryDeleted(record.entry);
    await this.clearDailyLimitErrors(record.entry.assignment_id);
    await this.store.updateRecord(record, () => null);
  }

  private async sendSubmit(batch: Batch, weekStart: string): Promise<void> {
    for (const record of batch) {
      const attempted = await this.store.updateRecord(record, (current) =>
        current.revision === record.revision
          ? { ...current, submit: { weekStart, isAttempted: true } }
          : current,
      );
      if (attempted?.revision !== record.revision) return;
    }
    const submittedEntries = await submitEntries(this.dependencies.api, {
      id: batch[0].entry.assignment_id,
      week_of: weekStart,
      client_ids: batch.map(({ entry }) => entry.client_id),
    });
    for (const entry of submittedEntries) await this.dependencies.listener.onEntrySaved(entry);
    for (const record of batch) {
      await this.store.updateRecord(record, (current) =>
        current.submit?.weekStart === weekStart ? { ...current, submit: null } : current,
      );
    }
  }

  private async markFailed(record: QueueRecord, { status, message, fields }: ApiError): Promise<void> {
    await this.store.updateRecord(record, (current) => {
      if (current.revision !== record.revision) return current;
      // The server answers a repeated client_id before it validates, so these prove there is nothing to delete.
      if (current.isDeleted && !current.entry.id && (status === 409 || status === 422)) return null;
      // The server deletes unattached uploads, so a retry must upload the receipt again.
      const receipt = current.receipt && { ...current.receipt, url: null };
      // A 409 tells the user that the day has other hours, so a retry adds the copy regardless.
      const isCopy = current.isCopy && status !== 409;
      return { ...current, receipt, isCopy, error: { message, fields } };
    });
  }

  /** An update or a deletion may have freed hours for a record that exceeded the 24-hour limit. */
  private async clearDailyLimitErrors(assignmentId: string): Promise<void> {
    for (const record of await this.store.listRecords()) {
      if (record.entry.assignment_id === assignmentId && record.error?.fields?.hours) {
        await this.store.updateRecord(record, (current) => ({ ...current, error: null }));
      }
    }
  }
}
