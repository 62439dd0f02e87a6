import type { Entry } from '@shoal/core/contract/entries';
import type { ApiClient, LocalFile } from '@/services/api-client';
import type { KeyValueStorage } from '../key-value-storage';
import type { LocalEntry, QueuedReceipt } from './record';

/** Stores receipt files by name, outside any cache that the operating system may clear. */
export interface ReceiptStore {
  saveFile(name: string, file: LocalFile): Promise<void>;
  getFile(receipt: QueuedReceipt): Promise<LocalFile | null>;
  deleteFile(name: string): Promise<void>;
}

/** Runs `task` while holding the exclusive lock `name`. */
export type RunExclusive = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** Receives each confirmed change before its record is removed, so that an entry never disappears from the screen. */
export interface QueueListener {
  onEntrySaved(entry: Entry): Promise<void>;
  onEntryDeleted(entry: LocalEntry): Promise<void>;
  onSyncFinished(): void;
}

export interface QueueDependencies {
  userId: string;
  /** Must be authenticated as `userId`. */
  api: Pick<ApiClient, 'call'>;
  storage: KeyValueStorage;
  receiptStore: ReceiptStore;
  /** Must exclude every other queue on the same `storage`. */
  runExclusive: RunExclusive;
  createUuid: () => string;
  listener: QueueListener;
}
