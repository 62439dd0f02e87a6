import DataLoader from 'dataloader';
import type { Db } from './connect';

const MAX_BATCH_SIZE = 200;

/**
 * Combines the calls of one event-loop iteration into one `runBatch`, which returns a result for each key, in order.
 * A result is never stale: nothing is cached, and a batch starts after all of its calls were made.
 */
export function defineBatchedQuery<Key, Result>(
  runBatch: (db: Db, keys: readonly Key[]) => Promise<Result[]>,
): (db: Db, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Db, DataLoader<Key, Result>>();
  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
  return (db, key) => {
    const loader = loaders.get(db) ?? new DataLoader<Key, Result>((keys) => runBatch(db, keys), options);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
