import { ApiError, stale } from '@shoal/core/errors';
import { changesBetween, dateOf, type EntryField } from '@shoal/core/rules/entries';
import type { Work } from '@shoal/core/rules/pay';
import { isInWeek } from '@shoal/core/rules/timesheets';
import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '@/services/api-client';
import type { QueueDependencies } from './dependencies';
import { createKeyedMutex } from './mutex';
import {
  createRecord,
  type EntryValues,
  type LocalEntry,
  pickFields,
  type QueuedReceipt,
  type QueueRecord,
} from './record';
import { SyncScheduler } from './scheduler';
import { Sender, type SyncResult } from './sender';
import { RecordStore } from './store';

const SLOW_SYNC_THRESHOLD_MS = 1500;

export interface QueueState {
  /** Null until storage has been read. */
  records: QueueRecord[] | null;
  /** True if the last sync left records unsent, or the current one is slow. */
  isDelayed: boolean;
}

function throwStorageError(cause: unknown): never {
  if (cause instanceof ApiError) throw cause;
  throw new ApiError(507, 'This could not be saved on your device. Free some space and try again.');
}

/** One user's unsent entries. Each write resolves once it is persisted, and never waits for the network. */
export class EntryQueue {
  readonly state = createStore<QueueState>(() => ({ records: null, isDelayed: false }));
  private readonly store: RecordStore;
  private readonly sender: Sender;
  private readonly scheduler = new SyncScheduler(() => this.sendRecords());
  private readonly runExclusive = createKeyedMutex();

  constructor(private readonly dependencies: QueueDependencies) {
    this.store = new RecordStore(dependencies, () => this.loadRecords());
    this.sender = new Sender(dependencies, this.store);
  }

  start(): Promise<void> {
    this.scheduler.start();
    return this.syncRecords();
  }

  stop(): void {
    this.scheduler.stop();
  }

  /** Rereads storage and sends the pending records, without waiting for the retry delay. */
  async syncRecords(): Promise<void> {
    await this.loadRecords();
    await this.scheduler.requestRun();
  }

  async addEntry(
    assignmentId: string,
    values: EntryValues,
    receiptFile?: LocalFile | null,
  ): Promise<LocalEntry> {
    const entry = this.createDraft(assignmentId, values);
    const receipt = await this.saveReceipt(receiptFile);
    await this.enqueueChanges([entry], () => ({ isCreateAttempted: false, receipt }));
    return entry;
  }

  /** Queues `copies` for days that look empty here. Another device may have filled them, so the server checks again. */
  addCopiedHours(assignmentId: string, copies: Work[]): Promise<void> {
    const entries = copies.map((work) => this.createDraft(assignmentId, { ...work, note: '' }));
    return this.enqueueChanges(entries, () => ({ isCreateAttempted: false, isCopy: true }));
  }

  /** Queues the `values` that differ from `entry`. An undefined `receiptFile` keeps the receipt; null removes it. */
  async updateEntry(entry: LocalEntry, values: EntryValues, receiptFile?: LocalFile | null): Promise<void> {
    const fields: EntryField[] = changesBetween(entry, { ...entry, ...values }).map(({ field }) => field);
    if (receiptFile !== undefined) fields.push('receipt_url');
    const receipt = await this.saveReceipt(receiptFile);
    await this.enqueueChanges([entry], (record) => {
      if (record.isDeleted) throw stale('This entry has been deleted.');
      const updatedEntry = { ...record.entry, ...pickFields({ ...values, receipt_url: null }, fields) };
      const isInSubmittedWeek = record.submit && isInWeek(dateOf(updatedEntry), record.submit.weekStart);
      return {
        entry: updatedEntry,
        editedFields: [...new Set([...(record.editedFields ?? []), ...fields])],
        receipt: receiptFile === undefined ? record.receipt : receipt,
        submit: isInSubmittedWeek ? record.submit : null,
        error: null,
      };
    });
  }

  deleteEntry(entry: LocalEntry): Promise<void> {
    return this.enqueueChanges([entry], () => ({
      isDeleted: true,
      receipt: null,
      editedFields: null,
      submit: null,
      error: null,
    }));
  }

  submitEntries(drafts: LocalEntry[], weekStart: string): Promise<void> {
    return this.enqueueChanges(drafts, ({ submit }) => ({
      submit: submit ?? { weekStart, isAttempted: false },
    }));
  }

  /** Cancels each submit that has not been sent, and returns true if that covered all of `entries`. */
  async cancelSubmits(entries: LocalEntry[]): Promise<boolean> {
    let cancelledCount = 0;
    await this.enqueueChanges(entries, ({ submit }) => {
      if (!submit || submit.isAttempted) return {};
      cancelledCount += 1;
      return { submit: null };
    });
    return cancelledCount === entries.length;
  }

  async retryFailedRecord(record: QueueRecord): Promise<void> {
    await this.store.updateRecord(record, (current) => ({ ...current, error: null }));
    void this.syncRecords();
  }

  /** Does nothing if another tab has already resolved the error. */
  async discardFailedRecord(record: QueueRecord): Promise<void> {
    await this.store.updateRecord(record, (current) => (current.error ? null : current));
  }

  private createDraft(assignmentId: string, values: EntryValues): LocalEntry {
    return {
      ...('hours' in values ? values : { ...values, receipt_url: null }),
      id: null,
      assignment_id: assignmentId,
      client_id: this.dependencies.createUuid(),
      entered_by: this.dependencies.userId,
      entered_by_name: null,
      status: 'draft',
      reject_reason: null,
    };
  }

  private async saveReceipt(file?: LocalFile | null): Promise<QueuedReceipt | null> {
    if (!file) return null;
    const name = `${this.dependencies.createUuid()}.${file.type.split('/')[1]}`;
    await this.dependencies.receiptStore.saveFile(name, file).catch(throwStorageError);
    return { name, type: file.type, url: null };
  }

  private async enqueueChanges(
    entries: LocalEntry[],
    getChanges: (record: QueueRecord) => Partial<QueueRecord>,
  ): Promise<void> {
    const lastSequence = (await this.store.listRecords()).at(-1)?.sequence ?? 0;
    for (const entry of entries) {
      await this.store
        .upsertRecord(entry.client_id, (current) => {
          const record = current ?? createRecord(entry, lastSequence + 1);
          return { ...record, ...getChanges(record), revision: this.dependencies.createUuid() };
        })
        .catch(throwStorageError);
    }
    void this.syncRecords();
  }

  /** Serialized, so that a slow read cannot overwrite the result of a later one. */
  private loadRecords(): Promise<void> {
    return this.runExclusive('load', async () => {
      const records = await this.store.listRecords();
      const hasChanged = JSON.stringify(records) !== JSON.stringify(this.state.getState().records);
      if (hasChanged) this.state.setState({ records });
    });
  }

  private async sendRecords(): Promise<SyncResult> {
    const slowSyncTimer = setTimeout(() => this.state.setState({ isDelayed: true }), SLOW_SYNC_THRESHOLD_MS);
    const result = await this.dependencies
      .runExclusive(this.store.keyPrefix, () => this.sender.sendRecords(() => this.scheduler.isRunning))
      // Only a storage failure rejects here.
      .catch((): SyncResult => 'retry');
    clearTimeout(slowSyncTimer);
    this.state.setState({ isDelayed: result !== 'complete' });
    this.dependencies.listener.onSyncFinished();
    return result;
  }
}
