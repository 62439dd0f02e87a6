import { pMapIterable } from 'p-map';

// Exports and pay runs list their assignment ids once, and then read one batch of ids at a time. Only the id list
// grows with the company.

/** Small enough that pricing a batch blocks the event loop for only a few milliseconds. */
const DEFAULT_BATCH_SIZE = 250;
/** PostgreSQL reads the next batches while Node processes the current one. */
const BATCH_CONCURRENCY = 3;

export function* splitIntoBatches(ids: string[], batchSize = DEFAULT_BATCH_SIZE): Generator<string[]> {
  for (let start = 0; start < ids.length; start += batchSize) yield ids.slice(start, start + batchSize);
}

/**
 * Yields the result of `readBatch` for each batch of `ids`, in order. It reads ahead by a bounded number of batches,
 * so a slow consumer holds no database connection.
 */
export function readInBatches<Result>(
  ids: string[],
  readBatch: (batchIds: string[]) => Promise<Result>,
  batchSize?: number,
): AsyncIterable<Result> {
  return pMapIterable(splitIntoBatches(ids, batchSize), readBatch, { concurrency: BATCH_CONCURRENCY });
}
