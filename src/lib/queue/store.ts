import { stale } from '@shoal/core/errors';
import { readValuesByPrefix } from '../key-value-storage';
import type { QueueDependencies } from './dependencies';
import { getNextOperation, parseRecord, type QueueRecord } from './record';

export const QUEUE_KEY_PREFIX = 'shoal.queue.';

/** One user's records, one storage key each. Nothing is cached, because another tab may write to the same keys. */
export class RecordStore {
  readonly keyPrefix: string;

  constructor(
    private readonly dependencies: Pick<
      QueueDependencies,
      'userId' | 'storage' | 'receiptStore' | 'runExclusive'
    >,
    private readonly onChange?: () => Promise<void>,
  ) {
    this.keyPrefix = `${QUEUE_KEY_PREFIX}${dependencies.userId}.`;
  }

  async listRecords(): Promise<QueueRecord[]> {
    const values = await readValuesByPrefix(this.dependencies.storage, this.keyPrefix);
    return values
      .map(parseRecord)
      .filter((record) => record !== null)
      .sort((a, b) => a.sequence - b.sequence);
  }

  /**
   * Atomically replaces the record for `clientId` with the result of `transform`, and returns it. Removes a record
   * that has no operation left, and a receipt file that is no longer referenced.
   */
  upsertRecord(
    clientId: string,
    transform: (current: QueueRecord | null) => QueueRecord | null,
  ): Promise<QueueRecord | null> {
    const { storage, receiptStore, runExclusive } = this.dependencies;
    const key = this.keyPrefix + clientId;
    return runExclusive(key, async () => {
      const json = await storage.getItem(key);
      const current = json === null ? null : parseRecord(json);
      if (json !== null && !current)
        throw stale('A newer version of Shoal saved this entry. Reopen the app to change it.');

      const transformed = transform(current);
      const next = transformed && getNextOperation(transformed) ? transformed : null;
      if (next === current) return next;
      await (next ? storage.setItem(key, JSON.stringify(next)) : storage.removeItem(key));
      await this.onChange?.();
      if (current?.receipt && current.receipt.name !== next?.receipt?.name) {
        await receiptStore.deleteFile(current.receipt.name);
      }
      return next;
    });
  }

  /** Applies `transform` to the stored version of `record`. Does nothing if it has been removed. */
  updateRecord(
    record: QueueRecord,
    transform: (current: QueueRecord) => QueueRecord | null,
  ): Promise<QueueRecord | null> {
    return this.upsertRecord(record.entry.client_id, (current) => current && transform(current));
  }

  async deleteAllRecords(): Promise<void> {
    for (const record of await this.listRecords()) await this.updateRecord(record, () => null);
  }
}
