import type { Entry } from '@shoal/core/contract/entries';
import type { ApiClient, LocalFile } from '@/services/api-client';
import type { LocalEntry, QueuedReceipt } from './record';

/** The subset of AsyncStorage that the queue uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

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
